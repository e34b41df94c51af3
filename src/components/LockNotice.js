import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ConfirmDialog from './dialogs/ConfirmDialog.js';
import Notice from './Notice.js';
import ProgressCard from './ProgressCard.js';
import {
  selectIsConnected,
  selectRestoreProgress,
  selectToolInfo,
} from '../redux/slices/connectionSlice.js';
import {selectPendingWrite} from '../redux/slices/toolRecordsSlice.js';
import {unlockTool} from '../redux/thunks/restoreThunks.js';

/** Shows a running multi-slot write, or the recovery actions for an interrupted one or a lock. */
const LockNotice = ({operation}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {serial, locked} = useSelector(selectToolInfo);
  const isConnected = useSelector(selectIsConnected);
  const restoreProgress = useSelector(selectRestoreProgress);
  const hasPendingWrite = useSelector(state => selectPendingWrite(state, serial) !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  if (restoreProgress !== null) {
    return (
      <ProgressCard
        title={t('restore.writing')}
        fraction={restoreProgress}
        detail={t('restore.writingHint')}
      />
    );
  }
  if (!locked && !hasPendingWrite) {
    return null;
  }
  const unlockLabel = locked || !isConnected ? t('lock.unlock') : t('lock.keep');
  const recoveryActions = ['finish', 'rollback'].map(recovery => ({
    label: t(`lock.recoveries.${recovery}`),
    tone: 'primary',
    onPress: () => navigation.navigate('RestoreReview', {recovery}),
  }));
  const actions = [
    ...(hasPendingWrite ? recoveryActions : []),
    {label: unlockLabel, onPress: () => setIsConfirming(true)},
  ];

  return (
    <>
      <Notice
        tone="error"
        icon="lock-alert"
        title={locked ? t('lock.locked') : t('lock.interrupted')}
        message={hasPendingWrite ? t('lock.interruptedHint') : t('lock.lockedHint')}
        actions={actions.map(action => ({...action, disabled: !isConnected}))}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('lock.unlockTitle', {serial})}
          message={t('lock.unlockWarning')}
          confirmLabel={unlockLabel}
          onConfirm={() => operation.runThunk(unlockTool())}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default LockNotice;
