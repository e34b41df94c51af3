import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../assets/theme.js';
import {useLayout} from '../hooks/useLayout.js';

/**
 * Lays its children out in a row that wraps. With `minItemWidth` they are equally wide; without
 * it each starts from the width of its content.
 */
const WrapRow = ({minItemWidth, gap = SPACING.small, children}) => {
  const {fontScale} = useLayout();
  const itemStyle = [styles.item, minItemWidth && {flexBasis: minItemWidth * fontScale}];
  return (
    <View style={[styles.row, {gap}]}>
      {Children.map(children, child => child && <View style={[itemStyle, {gap}]}>{child}</View>)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  item: {flexGrow: 1, flexShrink: 1},
});

export default WrapRow;
