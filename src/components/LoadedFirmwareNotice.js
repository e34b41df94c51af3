import {useDispatch, useSelector} from 'react-redux';

import Notice from './Notice.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {selectFirmwareJob} from '../redux/slices/firmwareSlice.js';
import {unloadFirmware} from '../redux/thunks/firmwareThunks.js';

/** Says that a firmware file is loaded and waits for a tool. */
const LoadedFirmwareNotice = () => {
  const {t, formatImageName} = useFormatters();
  const dispatch = useDispatch();
  const job = useSelector(selectFirmwareJob);

  return (
    job?.state === 'ready' && (
      <Notice
        tone="primary"
        icon="chip"
        title={formatImageName(job)}
        message={t('firmware.loadedHint', {model: job.targetModel})}
        onDismiss={() => dispatch(unloadFirmware())}
      />
    )
  );
};

export default LoadedFirmwareNotice;
