import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import {SPACING} from '../assets/theme.js';

export const TONE_ICONS = {
  primary: 'information',
  secondary: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'close-circle',
};

const StatusBadge = ({label, tone, icon = TONE_ICONS[tone], isFilled = false}) => {
  const {colors} = useTheme();
  const contentTone = isFilled ? 'surface' : tone;
  return (
    <View style={[styles.badge, {backgroundColor: colors[isFilled ? tone : `${tone}Container`]}]}>
      <AppIcon icon={icon} tone={contentTone} size={18} />
      <AppText variant="labelLarge" tone={contentTone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: {flexShrink: 1},
});

export default StatusBadge;
