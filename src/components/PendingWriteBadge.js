import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import BadgeRow from './BadgeRow.js';
import StatusBadge from './StatusBadge.js';
import {selectPendingWrite} from '../redux/slices/toolRecordsSlice.js';

/** Marks the tool `serial` in a list when this phone left a write on it unfinished. */
const PendingWriteBadge = ({serial}) => {
  const {t} = useTranslation();
  const hasPendingWrite = useSelector(state => selectPendingWrite(state, serial) !== null);
  return (
    hasPendingWrite && (
      <BadgeRow>
        <StatusBadge tone="error" icon="lock-alert" label={t('lock.unfinished')} />
      </BadgeRow>
    )
  );
};

export default PendingWriteBadge;
