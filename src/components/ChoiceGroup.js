import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';

import AppText from './AppText.js';
import {CARD_RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../assets/theme.js';

/** Radio buttons for `options`. With `isLabelHidden` only screen readers get `label`. */
const ChoiceGroup = ({label, isLabelHidden = false, options, getOptionLabel, value, onChange}) => {
  const {colors} = useTheme();
  const selectedStyle = {backgroundColor: colors.primary, borderColor: colors.primary};
  const unselectedStyle = {backgroundColor: colors.surface, borderColor: colors.outline};

  return (
    <View style={styles.group}>
      {!isLabelHidden && <AppText tone="secondary">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isSelected = option === value;
          return (
            <TouchableRipple
              key={String(option)}
              borderless
              role="radio"
              aria-checked={isSelected}
              accessibilityHint={label}
              onPress={() => !isSelected && onChange(option)}
              style={[styles.option, isSelected ? selectedStyle : unselectedStyle]}>
              <AppText tone={isSelected ? 'onPrimary' : 'onSurface'} style={styles.optionLabel}>
                {getOptionLabel(option)}
              </AppText>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: {gap: SPACING.tiny},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  optionLabel: {textAlign: 'center', fontWeight: '500'},
});

export default ChoiceGroup;
