import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {SPACING} from '../../assets/theme.js';
import AppIconButton from '../../components/AppIconButton.js';
import AppText from '../../components/AppText.js';
import FieldError from '../../components/FieldError.js';
import QuantityField from '../../components/QuantityField.js';
import StatusBadge from '../../components/StatusBadge.js';
import WrapRow from '../../components/WrapRow.js';
import {computeRatio, isRatioInRange} from '../../domain/calibration.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {joinDetails} from '../../i18n/valueFormatters.js';

const SOURCES = ['tool', 'reference'];

/** `row` holds the fields of one rundown, and `reading` their values in Nm. */
const ReadingRow = ({number, row, reading, isEditable, onChange}) => {
  const {t, formatFixed} = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const title = t('calibration.rundown', {number});
  const ratio = computeRatio(reading);
  const isOutOfRange = ratio !== null && !isRatioInRange(ratio);
  const isUnparsable = source => row[source] !== '' && reading[source] === null;

  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="labelLarge">{title}</AppText>
          {ratio !== null && (
            <StatusBadge
              tone={isOutOfRange ? 'error' : 'success'}
              label={`${t('calibration.ratio')} ${formatFixed(ratio, 3)}`}
            />
          )}
        </View>
        <AppIconButton
          icon="refresh"
          label={t('calibration.redo', {number})}
          disabled={!isEditable}
          onPress={() => onChange({tool: '', reference: ''})}
        />
      </View>
      <WrapRow minItemWidth={110}>
        {SOURCES.map(source => (
          <QuantityField
            key={source}
            quantity="torque"
            label={t(`calibration.sources.${source}`)}
            accessibleName={joinDetails(title, t(`calibration.sources.${source}`))}
            editable={isEditable}
            value={row[source]}
            hasError={isUnparsable(source)}
            onChangeText={text => onChange({[source]: text})}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        ))}
      </WrapRow>
      <FieldError message={SOURCES.some(isUnparsable) && t('issues.notANumber')} />
      <FieldError message={isOutOfRange && !isFocused && t('calibration.checkReading')} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.tiny},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
  },
});

export default ReadingRow;
