import {useTranslation} from 'react-i18next';

import BadgeRow from './BadgeRow.js';
import StatusBadge from './StatusBadge.js';

const UnfinishedWriteBadge = () => {
  const {t} = useTranslation();
  return (
    <BadgeRow>
      <StatusBadge tone="error" icon="lock-alert" label={t('lock.unfinished')} />
    </BadgeRow>
  );
};

export default UnfinishedWriteBadge;
