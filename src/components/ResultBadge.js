import StatusBadge from './StatusBadge.js';
import {useFormatters} from '../hooks/useFormatters.js';

export const RESULT_TONES = {OK: 'success', NOK: 'error'};

const ResultBadge = ({status, isStale = false}) => {
  const {formatOption} = useFormatters();
  return (
    <StatusBadge
      isFilled
      label={formatOption('status', status)}
      icon={status === 'OK' ? 'check-circle' : 'close-circle'}
      // An OK that may be outdated must not look like a fresh one.
      tone={isStale && status === 'OK' ? 'secondary' : RESULT_TONES[status]}
    />
  );
};

export default ResultBadge;
