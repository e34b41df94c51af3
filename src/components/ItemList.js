import {FlatList, StyleSheet, View} from 'react-native';

import {SPACING} from '../assets/theme.js';
import {splitIntoChunks} from '../domain/arrays.js';
import {useLayout} from '../hooks/useLayout.js';

/** A screen's virtualized list. With `isGrid` it has two columns on a wide window. */
const ItemList = ({items, getKey, renderItem, header, footer, emptyState, isGrid = false}) => {
  const {contentStyle, isWide} = useLayout();
  const columnCount = isGrid && isWide ? 2 : 1;

  const renderRow = ({item: rowItems}) => (
    <View style={styles.row}>
      {rowItems.map(item => (
        <View key={getKey(item)} style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );

  return (
    <FlatList
      // Changing numColumns needs a remount, which would close the header's dialogs on rotation.
      data={splitIntoChunks(items, columnCount)}
      keyExtractor={([firstItem]) => String(getKey(firstItem))}
      renderItem={renderRow}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.section}>{footer}</View> : null}
      ListEmptyComponent={emptyState || null}
    />
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginHorizontal: -SPACING.tiny},
  cell: {paddingHorizontal: SPACING.tiny, paddingBottom: SPACING.small},
  section: {gap: SPACING.medium, paddingBottom: SPACING.medium},
});

export default ItemList;
