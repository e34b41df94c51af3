import {useDispatch} from 'react-redux';

import Notice from './Notice.js';
import ProgressCard from './ProgressCard.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {cancelJob} from '../redux/thunks/toolWriteThunks.js';

/** Shows the progress or the outcome of a firmware `job`. Renders nothing while it is ready. */
const UpgradeStatus = ({job, onDismiss}) => {
  const {t, formatDuration, formatError, formatImageName} = useFormatters();
  const dispatch = useDispatch();
  const {state, sentBytes, sizeBytes, secondsLeft, error} = job;

  if (state === 'transferring') {
    return (
      <ProgressCard
        title={t('common.transferring')}
        fraction={sentBytes / sizeBytes}
        detail={
          secondsLeft === null
            ? t('firmware.stayClose')
            : t('firmware.timeLeft', {duration: formatDuration(secondsLeft)})
        }
        onCancel={() => dispatch(cancelJob())}
      />
    );
  }
  if (state === 'verifying') {
    return <ProgressCard title={t('firmware.verifying')} detail={t('firmware.verifyingHint')} />;
  }
  if (state === 'done') {
    return (
      <Notice
        tone="success"
        title={t('firmware.done')}
        message={t('firmware.doneHint', {image: formatImageName(job)})}
        onDismiss={onDismiss}
      />
    );
  }
  if (state === 'failed') {
    // Once every byte is sent, the tool may hold a committed image, which its next start activates.
    const keepsOldImage = sentBytes < sizeBytes || error.code === 'CHECKSUM';
    const outcome = keepsOldImage ? t('firmware.keepsOldImage') : t('firmware.checkVersion');
    return (
      <Notice
        tone="error"
        title={t('firmware.failed')}
        message={`${formatError(error)} ${outcome}`}
        onDismiss={onDismiss}
      />
    );
  }
  return null;
};

export default UpgradeStatus;
