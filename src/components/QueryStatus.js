import {useTranslation} from 'react-i18next';

import EmptyState from './EmptyState.js';
import ErrorNotice from './ErrorNotice.js';

/** Shows the error, loading or disconnected state of a `query` from useThunkData. */
const QueryStatus = ({query: {data, error, isEnabled, reloadData}}) => {
  const {t} = useTranslation();
  if (error) {
    return <ErrorNotice error={error} onRetry={reloadData} />;
  }
  return (
    data === undefined && (
      <EmptyState
        icon="bluetooth-off"
        isLoading={isEnabled}
        message={isEnabled ? t('common.loading') : t('connection.waiting')}
      />
    )
  );
};

export default QueryStatus;
