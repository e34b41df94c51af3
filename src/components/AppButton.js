import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import ButtonSurface from './ButtonSurface.js';
import {SPACING} from '../assets/theme.js';

/** Unlike Paper's Button, its label wraps in long languages and at large font scales. */
const AppButton = ({
  label,
  icon,
  tone = 'primary',
  isFilled = false,
  disabled = false,
  onPress,
}) => {
  const {colors} = useTheme();
  const enabledTones = {
    border: tone,
    fill: isFilled ? tone : 'surface',
    label: isFilled ? 'surface' : tone,
  };
  const tones = disabled ? DISABLED_TONES : enabledTones;

  return (
    <ButtonSurface
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[tones.fill], borderColor: colors[tones.border]},
      ]}>
      <View style={styles.content}>
        {icon && <AppIcon icon={icon} tone={tones.label} size={22} />}
        <AppText variant="labelLarge" tone={tones.label} style={styles.label}>
          {label}
        </AppText>
      </View>
    </ButtonSurface>
  );
};

const DISABLED_TONES = {border: 'outlineVariant', fill: 'surfaceDisabled', label: 'secondary'};

const styles = StyleSheet.create({
  button: {borderWidth: 1.5},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});

export default AppButton;
