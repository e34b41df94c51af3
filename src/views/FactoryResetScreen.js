import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import Columns from '../components/Columns.js';
import ConfirmDialog from '../components/dialogs/ConfirmDialog.js';
import LogProgressCard from '../components/LogProgressCard.js';
import Notice from '../components/Notice.js';
import ProgressCard from '../components/ProgressCard.js';
import ScrollContent from '../components/ScrollContent.js';
import SectionCard from '../components/SectionCard.js';
import {showSuccessToast} from '../components/ToastHost.js';
import ToolScreen from '../components/ToolScreen.js';
import {useCancellableTask} from '../hooks/useCancellableTask.js';
import {useOperation} from '../hooks/useOperation.js';
import {selectCanWrite} from '../redux/slices/connectionSlice.js';
import {resetTool} from '../redux/thunks/maintenanceThunks.js';

const CONFIRMATION_TEXT = 'RESET';

const FactoryResetScreen = ({navigation, route}) => {
  const {serial} = route.params;
  const {t} = useTranslation();
  const operation = useOperation();
  const {progress, runTask, cancelTask} = useCancellableTask();
  const canWrite = useSelector(selectCanWrite);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDone, setIsDone] = useState(false);

  // Runs after the render in which the Dashboard stops blocking its removal.
  useEffect(() => {
    if (isDone) {
      navigation.popToTop();
    }
  }, [isDone, navigation]);

  const startReset = () =>
    operation.runOperation(async () => {
      await runTask(resetTool);
      showSuccessToast(t('reset.done', {serial}));
      setIsDone(true);
    });

  return (
    <ToolScreen title={t('screens.FactoryReset')} operation={operation}>
      <ScrollContent>
        <Notice
          tone="error"
          icon="alert"
          title={t('reset.erasedTitle')}
          message={t('reset.erased')}
        />
        <Columns>
          <SectionCard title={t('reset.keptTitle')}>
            <AppText>{t('reset.kept')}</AppText>
          </SectionCard>
          <SectionCard title={t('reset.savedTitle')}>
            <AppText>{t('reset.saved')}</AppText>
          </SectionCard>
        </Columns>
        {progress?.isResetting && <ProgressCard title={t('restore.writing')} />}
        {progress && !progress.isResetting && (
          <LogProgressCard progress={progress} onCancel={cancelTask} />
        )}
        {!progress && (
          <AppButton
            isFilled
            tone="error"
            label={t('reset.start', {serial})}
            disabled={!canWrite}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          title={t('reset.start', {serial})}
          message={t('reset.confirmMessage')}
          requiredText={CONFIRMATION_TEXT}
          confirmLabel={t('reset.confirm')}
          onConfirm={startReset}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ToolScreen>
  );
};

export default FactoryResetScreen;
