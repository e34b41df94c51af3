import {useState} from 'react';

import ToolSettingRows from './ToolSettingRows.js';
import ToolSettingsDialog from './ToolSettingsDialog.js';
import AppButton from '../../components/AppButton.js';
import ModelChoice from '../../components/ModelChoice.js';
import SectionCard from '../../components/SectionCard.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {updateLibraryItem} from '../../redux/thunks/libraryThunks.js';

/** The model and the tool settings of a virtual configuration. */
const ConfigurationOptions = ({item, operation}) => {
  const {t} = useFormatters();
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const saveChanges = changes => operation.runThunk(updateLibraryItem(item.id, () => changes));

  return (
    <SectionCard>
      <ModelChoice value={item.toolModel} onChange={toolModel => saveChanges({toolModel})} />
      <ToolSettingRows toolSettings={item.toolSettings} />
      <AppButton
        icon="cog-outline"
        tone="secondary"
        label={t('configuration.toolSettings')}
        onPress={() => setIsEditingSettings(true)}
      />
      {isEditingSettings && (
        <ToolSettingsDialog
          toolSettings={item.toolSettings}
          onSubmit={toolSettings => saveChanges({toolSettings})}
          onDismiss={() => setIsEditingSettings(false)}
        />
      )}
    </SectionCard>
  );
};

export default ConfigurationOptions;
