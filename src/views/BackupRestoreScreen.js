import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import LibraryList from '../components/LibraryList.js';
import SectionCard from '../components/SectionCard.js';
import ToolScreen from '../components/ToolScreen.js';
import {useImportAction} from '../hooks/useImportAction.js';
import {useOperation} from '../hooks/useOperation.js';
import {selectCanWrite} from '../redux/slices/connectionSlice.js';
import {backUpTool} from '../redux/thunks/restoreThunks.js';

const BackupRestoreScreen = ({navigation}) => {
  const {t} = useTranslation();
  const operation = useOperation();
  const importAction = useImportAction(operation);
  const canWrite = useSelector(selectCanWrite);

  return (
    <ToolScreen
      title={t('screens.BackupRestore')}
      headerActions={[importAction]}
      operation={operation}>
      <LibraryList
        types={['virtual', 'backup', 'snapshot']}
        emptyMessage={t('restore.empty')}
        getRowProps={({id}) => ({
          onPress: () => navigation.navigate('RestoreReview', {itemId: id}),
        })}
        header={
          <>
            <SectionCard>
              <AppText>{t('restore.backupHint')}</AppText>
              <AppButton
                isFilled
                icon="content-save-outline"
                label={t('restore.backUp')}
                disabled={!canWrite}
                onPress={() => operation.runThunk(backUpTool(), t('restore.backedUp'))}
              />
            </SectionCard>
            <AppText variant="titleMedium" role="heading">
              {t('restore.choose')}
            </AppText>
          </>
        }
      />
    </ToolScreen>
  );
};

export default BackupRestoreScreen;
