import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import {TONE_ICONS} from './StatusBadge.js';
import {CARD_RADIUS, SPACING} from '../assets/theme.js';

const StatTile = ({label, value, tone}) => {
  const {colors} = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, {backgroundColor: colors.surface}]}>
      <View style={styles.labelRow}>
        {tone && <AppIcon icon={TONE_ICONS[tone]} tone={tone} size={20} />}
        <AppText tone="secondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="headlineMedium" tone={tone}>
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    borderRadius: CARD_RADIUS,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
  label: {flexShrink: 1},
});

export default StatTile;
