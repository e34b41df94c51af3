import {useNavigation} from '@react-navigation/native';

import DamagedFilesNotice from './DamagedFilesNotice.js';
import LogProgressCard from './LogProgressCard.js';
import QueryStatus from './QueryStatus.js';

/** A QueryStatus for a screen that first retrieves a log. Cancel leaves the screen. */
const LogQueryStatus = ({query, progress}) => {
  const navigation = useNavigation();
  const isRetrieving = !query.data || progress.readCount !== progress.totalCount;
  if (query.isEnabled && isRetrieving && !query.error) {
    return <LogProgressCard progress={progress} onCancel={navigation.goBack} />;
  }
  return (
    <>
      <QueryStatus query={query} />
      <DamagedFilesNotice count={query.data?.damagedCount} />
    </>
  );
};

export default LogQueryStatus;
