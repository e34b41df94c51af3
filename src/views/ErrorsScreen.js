import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import AppText from '../components/AppText.js';
import BadgeRow from '../components/BadgeRow.js';
import EmptyState from '../components/EmptyState.js';
import FilterBar from '../components/FilterBar.js';
import ItemList from '../components/ItemList.js';
import ListRow from '../components/ListRow.js';
import LogQueryStatus from '../components/LogQueryStatus.js';
import StatusBadge from '../components/StatusBadge.js';
import ToolScreen from '../components/ToolScreen.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useToolData} from '../hooks/useToolData.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {selectAreResultsStale, selectLiveErrorEvents} from '../redux/slices/liveResultsSlice.js';
import {readErrorEvents} from '../redux/thunks/logThunks.js';

const SEVERITY_TONES = new Map([
  ['fault', 'error'],
  ['warning', 'warning'],
  ['info', 'secondary'],
]);

const mergeNewestFirst = (storedEvents, liveEvents) =>
  [
    ...new Map(
      [...storedEvents, ...liveEvents].map(errorEvent => [errorEvent.seq, errorEvent]),
    ).values(),
  ].sort((first, second) => second.seq - first.seq);

const ErrorEventRow = ({errorEvent: {timestamp, code, severity}}) => {
  const {t, describeErrorCode, formatDateTime, formatOption} = useFormatters();
  const {description, remedy} = describeErrorCode(code);
  return (
    <ListRow
      title={description}
      details={[joinDetails(t('errorEvents.code', {code}), formatDateTime(timestamp * 1000))]}>
      <AppText>{remedy}</AppText>
      <BadgeRow>
        <StatusBadge
          tone={SEVERITY_TONES.get(severity) ?? 'secondary'}
          label={formatOption('severity', severity)}
        />
      </BadgeRow>
    </ListRow>
  );
};

const ErrorsScreen = () => {
  const {t, formatOption} = useFormatters();
  const [severity, setSeverity] = useState(null);
  const [progress, setProgress] = useState({});
  const liveEvents = useSelector(selectLiveErrorEvents);
  const areResultsStale = useSelector(selectAreResultsStale);
  // An event can be lost, so the log is read again after each event and whenever results resync.
  const revision = `${liveEvents[0]?.seq}:${areResultsStale}`;
  const query = useToolData(
    useCallback(signal => readErrorEvents({signal, onProgress: setProgress}), []),
    revision,
  );

  const errorEvents = useMemo(
    () => mergeNewestFirst(query.data?.items ?? [], liveEvents),
    [query.data, liveEvents],
  );

  return (
    <ToolScreen title={t('screens.Errors')}>
      <ItemList
        items={errorEvents.filter(
          errorEvent => severity === null || errorEvent.severity === severity,
        )}
        getKey={errorEvent => errorEvent.seq}
        renderItem={errorEvent => <ErrorEventRow errorEvent={errorEvent} />}
        header={
          <>
            <FilterBar
              label={t('errorEvents.severity')}
              options={[null, ...SEVERITY_TONES.keys()]}
              getOptionLabel={option =>
                option === null ? t('common.all') : formatOption('severity', option)
              }
              value={severity}
              onChange={setSeverity}
            />
            <LogQueryStatus query={query} progress={progress} />
          </>
        }
        emptyState={
          query.data && (
            <EmptyState
              icon="check-circle-outline"
              message={severity === null ? t('errorEvents.empty') : t('errorEvents.emptyFilter')}
            />
          )
        }
      />
    </ToolScreen>
  );
};

export default ErrorsScreen;
