import {useState} from 'react';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import PromptDialog from '../../components/dialogs/PromptDialog.js';
import SectionCard from '../../components/SectionCard.js';
import WrapRow from '../../components/WrapRow.js';
import {CALIBRATION_INTERVAL_SCHEMAS} from '../../domain/appSettings.js';
import {parseDecimal} from '../../domain/decimal.js';
import {useFormatters} from '../../hooks/useFormatters.js';

const CalibrationIntervalCard = ({appSettings, onChange}) => {
  const {t, formatCount, formatLabelled} = useFormatters();
  const [editedKey, setEditedKey] = useState(null);

  const getErrorMessage = text => {
    const schema = CALIBRATION_INTERVAL_SCHEMAS[editedKey];
    return schema.safeParse(parseDecimal(text)).success
      ? null
      : t('settings.intervalRange', {min: schema.minValue, max: schema.maxValue});
  };

  return (
    <SectionCard title={t('settings.calibrationInterval')}>
      <AppText tone="secondary">{t('settings.calibrationIntervalHint')}</AppText>
      <WrapRow>
        {Object.keys(CALIBRATION_INTERVAL_SCHEMAS).map(key => (
          <AppButton
            key={key}
            icon="pencil-outline"
            tone="secondary"
            label={formatLabelled(t(`settings.intervals.${key}`), formatCount(appSettings[key]))}
            onPress={() => setEditedKey(key)}
          />
        ))}
      </WrapRow>
      {editedKey && (
        <PromptDialog
          title={t('settings.calibrationInterval')}
          label={t(`settings.intervals.${editedKey}`)}
          inputMode="numeric"
          initialText={String(appSettings[editedKey])}
          getErrorMessage={getErrorMessage}
          onSubmit={text => onChange({[editedKey]: parseDecimal(text)})}
          onDismiss={() => setEditedKey(null)}
        />
      )}
    </SectionCard>
  );
};

export default CalibrationIntervalCard;
