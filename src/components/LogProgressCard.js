import ProgressCard from './ProgressCard.js';
import {useFormatters} from '../hooks/useFormatters.js';

/** `progress` is a report of retrieveLogs, or `{}` before the first. */
const LogProgressCard = ({progress: {kind, readCount, totalCount}, onCancel}) => {
  const {t, formatCount, formatLabelled} = useFormatters();
  return (
    <ProgressCard
      title={t('logs.retrieving')}
      fraction={kind && readCount / totalCount}
      detail={
        kind &&
        formatLabelled(
          t(`logs.kinds.${kind}`),
          `${formatCount(readCount)} / ${formatCount(totalCount)}`,
        )
      }
      onCancel={onCancel}
    />
  );
};

export default LogProgressCard;
