import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import CalibrationIntervalCard from './CalibrationIntervalCard.js';
import AppText from '../../components/AppText.js';
import ChoiceGroup from '../../components/ChoiceGroup.js';
import Columns from '../../components/Columns.js';
import Screen from '../../components/Screen.js';
import ScrollContent from '../../components/ScrollContent.js';
import SectionCard from '../../components/SectionCard.js';
import ValueRow from '../../components/ValueRow.js';
import {ERROR_CATALOGUE_VERSION, LANGUAGES} from '../../domain/appSettings.js';
import {TORQUE_UNITS, UNIT_SYMBOLS} from '../../domain/units.js';
import {useOperation} from '../../hooks/useOperation.js';
import {LANGUAGE_NAMES} from '../../i18n/createI18n.js';
import {selectAppSettings} from '../../redux/slices/appSettingsSlice.js';
import {selectDevice} from '../../redux/slices/deviceSlice.js';
import {changeAppSettings} from '../../redux/thunks/appThunks.js';

const SettingsScreen = () => {
  const {t, i18n} = useTranslation();
  const operation = useOperation();
  const appSettings = useSelector(selectAppSettings);
  const {appVersion} = useSelector(selectDevice);
  const saveSettings = changes => operation.runThunk(changeAppSettings(changes));

  return (
    <Screen title={t('screens.Settings')} operation={operation}>
      <ScrollContent>
        <Columns>
          <>
            <SectionCard title={t('settings.language')}>
              <ChoiceGroup
                isLabelHidden
                label={t('settings.language')}
                options={LANGUAGES}
                getOptionLabel={language => LANGUAGE_NAMES[language]}
                value={i18n.language}
                onChange={language => saveSettings({language})}
              />
            </SectionCard>
            <SectionCard title={t('fields.units')}>
              <ChoiceGroup
                isLabelHidden
                label={t('fields.units')}
                options={TORQUE_UNITS}
                getOptionLabel={units => UNIT_SYMBOLS[units]}
                value={appSettings.units}
                onChange={units => saveSettings({units})}
              />
            </SectionCard>
          </>
          <>
            <CalibrationIntervalCard appSettings={appSettings} onChange={saveSettings} />
            <SectionCard title={t('settings.about')}>
              <ValueRow label={t('settings.appVersion')} value={appVersion} />
              <ValueRow label={t('settings.catalogueVersion')} value={ERROR_CATALOGUE_VERSION} />
              <AppText tone="secondary">{t('settings.privacy')}</AppText>
            </SectionCard>
          </>
        </Columns>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
