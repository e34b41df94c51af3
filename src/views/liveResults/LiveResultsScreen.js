import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ResultRow from './ResultRow.js';
import TorqueSparkline from './TorqueSparkline.js';
import Columns from '../../components/Columns.js';
import ItemList from '../../components/ItemList.js';
import LatestResultCard from '../../components/LatestResultCard.js';
import Notice from '../../components/Notice.js';
import ResultCounts from '../../components/ResultCounts.js';
import ToolScreen from '../../components/ToolScreen.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {selectLiveResults} from '../../redux/slices/liveResultsSlice.js';
import {acquireWakeLock} from '../../redux/thunks/appThunks.js';

const PausedNotice = ({pausedState, liveState}) => {
  const {t} = useFormatters();
  const nokCount = liveState.nokCount - pausedState.nokCount;
  return (
    <Notice
      tone={nokCount > 0 ? 'error' : 'warning'}
      icon="pause-circle"
      message={t('results.paused', {okCount: liveState.okCount - pausedState.okCount, nokCount})}
    />
  );
};

const LiveResultsScreen = () => {
  const {t} = useFormatters();
  const dispatch = useDispatch();
  const liveState = useSelector(selectLiveResults);
  const [pausedState, setPausedState] = useState(null);
  const {results, okCount, nokCount} = pausedState ?? liveState;

  useFocusEffect(useCallback(() => dispatch(acquireWakeLock()), [dispatch]));

  const pauseAction = pausedState
    ? {label: t('results.resume'), onPress: () => setPausedState(null)}
    : {label: t('results.pause'), onPress: () => setPausedState(liveState)};

  return (
    <ToolScreen title={t('screens.LiveResults')} headerActions={[pauseAction]}>
      <ItemList
        items={results}
        getKey={result => result.seq}
        renderItem={result => <ResultRow result={result} />}
        header={
          <>
            {pausedState && <PausedNotice pausedState={pausedState} liveState={liveState} />}
            <Columns>
              <>
                <LatestResultCard result={results[0]} isPaused={pausedState !== null} />
                <ResultCounts okCount={okCount} nokCount={nokCount} />
              </>
              {results.length > 1 && <TorqueSparkline results={results} />}
            </Columns>
          </>
        }
      />
    </ToolScreen>
  );
};

export default LiveResultsScreen;
