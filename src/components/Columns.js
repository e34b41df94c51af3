import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../assets/theme.js';
import {useLayout} from '../hooks/useLayout.js';

/** Shows its children side by side on a wide window, and stacked on a narrow one. */
const Columns = ({children}) => {
  const {isWide} = useLayout();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={[styles.stack, isWide && styles.column]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {gap: SPACING.medium},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {flex: 1},
});

export default Columns;
