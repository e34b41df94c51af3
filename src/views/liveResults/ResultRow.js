import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {CARD_RADIUS, SPACING} from '../../assets/theme.js';
import AppText from '../../components/AppText.js';
import ResultBadge from '../../components/ResultBadge.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {joinDetails} from '../../i18n/valueFormatters.js';

const ResultRow = ({result: {occurredAtMs, slot, torque, angle, status, nokReason}}) => {
  const {t, formatOption, formatQuantity, formatTime} = useFormatters();
  const {colors} = useTheme();
  const isNok = status === 'NOK';

  return (
    <View
      accessible
      testID="resultRow"
      style={[styles.row, {backgroundColor: isNok ? colors.errorContainer : colors.surface}]}>
      <View style={styles.text}>
        <AppText variant="titleLarge" tone={isNok ? 'error' : 'onSurface'}>
          {joinDetails(formatQuantity(torque, 'torque'), formatQuantity(angle, 'angle'))}
        </AppText>
        <AppText tone="secondary">
          {joinDetails(formatTime(occurredAtMs), t('psets.slot', {slot}))}
        </AppText>
        {Boolean(nokReason) && (
          <AppText tone="error">{formatOption('nokReason', nokReason)}</AppText>
        )}
      </View>
      <ResultBadge status={status} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderRadius: CARD_RADIUS,
  },
  text: {flex: 1},
});

export default memo(ResultRow);
