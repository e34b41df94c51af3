import {FlatList, StyleSheet, View} from 'react-native';

import {SPACING} from '../assets/theme.js';
import {useLayout} from '../hooks/useLayout.js';

/** A screen's virtualized list. With `isGrid` it has two columns on a wide window. */
const ItemList = ({items, getKey, renderItem, header, footer, emptyState, isGrid = false}) => {
  const {contentStyle, isWide} = useLayout();
  const columnCount = isGrid && isWide ? 2 : 1;

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={item => String(getKey(item))}
      renderItem={({item}) => (
        <View style={[styles.item, columnCount > 1 && styles.gridItem]}>{renderItem(item)}</View>
      )}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      columnWrapperStyle={columnCount > 1 ? styles.gridRow : undefined}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.section}>{footer}</View> : null}
      ListEmptyComponent={emptyState || null}
    />
  );
};

const styles = StyleSheet.create({
  item: {paddingBottom: SPACING.small},
  gridItem: {width: '50%', paddingHorizontal: SPACING.tiny},
  gridRow: {marginHorizontal: -SPACING.tiny},
  section: {gap: SPACING.medium, paddingBottom: SPACING.medium},
});

export default ItemList;
