import {useState} from 'react';

import AppText from '../../components/AppText.js';
import ChoiceGroup from '../../components/ChoiceGroup.js';
import DialogFrame from '../../components/dialogs/DialogFrame.js';
import DialogPortal from '../../components/dialogs/DialogPortal.js';
import TextField from '../../components/TextField.js';
import {parseDecimal} from '../../domain/decimal.js';
import {
  BOOLEAN_SETTING_KEYS,
  INTEGER_SETTING_KEYS,
  findInvalidSettingKey,
} from '../../domain/toolSettings.js';
import {useFormatters} from '../../hooks/useFormatters.js';

// A setting with this value is left out, so that the tool keeps its own.
const UNSET = '';

const parseDraft = draft =>
  Object.fromEntries(
    Object.entries(draft)
      .filter(([, value]) => value !== UNSET)
      .map(([key, value]) => [
        key,
        INTEGER_SETTING_KEYS.includes(key) ? parseDecimal(String(value)) : value,
      ]),
  );

const ToolSettingsForm = ({toolSettings, onSubmit, onDismiss}) => {
  const {t, formatOption, formatSettingValue} = useFormatters();
  const [draft, setDraft] = useState(toolSettings);
  const newToolSettings = parseDraft(draft);
  const invalidKey = findInvalidSettingKey(newToolSettings);

  const saveAction = {
    label: t('common.save'),
    disabled: invalidKey !== undefined,
    onPress: () => {
      onDismiss();
      onSubmit(newToolSettings);
    },
  };

  return (
    <DialogFrame title={t('configuration.toolSettings')} action={saveAction} onDismiss={onDismiss}>
      <AppText>{t('configuration.toolSettingsHint')}</AppText>
      {BOOLEAN_SETTING_KEYS.map(key => (
        <ChoiceGroup
          key={key}
          label={formatOption('setting', key)}
          options={[UNSET, true, false]}
          getOptionLabel={value =>
            value === UNSET ? t('configuration.unset') : formatSettingValue(value)
          }
          value={draft[key] ?? UNSET}
          onChange={value => setDraft({...draft, [key]: value})}
        />
      ))}
      {INTEGER_SETTING_KEYS.map(key => (
        <TextField
          key={key}
          label={formatOption('setting', key)}
          inputMode="numeric"
          placeholder={t('configuration.unset')}
          value={String(draft[key] ?? UNSET)}
          onChangeText={text => setDraft({...draft, [key]: text.trim()})}
          errorMessage={key === invalidKey ? t('issues.notAnInteger') : null}
        />
      ))}
    </DialogFrame>
  );
};

const ToolSettingsDialog = props => (
  <DialogPortal>
    <ToolSettingsForm {...props} />
  </DialogPortal>
);

export default ToolSettingsDialog;
