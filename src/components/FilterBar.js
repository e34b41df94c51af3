import {ScrollView, StyleSheet} from 'react-native';

import ChoiceGroup from './ChoiceGroup.js';
import {SPACING} from '../assets/theme.js';

/** A ChoiceGroup on one line above a list. It scrolls sideways, up to the screen's edges. */
const FilterBar = choiceProps => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.content}>
    <ChoiceGroup isLabelHidden {...choiceProps} />
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {marginHorizontal: -SPACING.medium},
  content: {paddingHorizontal: SPACING.medium},
});

export default FilterBar;
