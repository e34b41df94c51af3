import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import RolloutActions from './RolloutActions.js';
import RolloutEntryRow from './RolloutEntryRow.js';
import ItemList from '../../components/ItemList.js';
import Notice from '../../components/Notice.js';
import ProgressCard from '../../components/ProgressCard.js';
import Screen from '../../components/Screen.js';
import {filterByStatus, hasUnfinishedWrite} from '../../domain/rollout.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import {createRolloutTable} from '../../i18n/csvTables.js';
import {selectRollout} from '../../redux/slices/rolloutSlice.js';
import {selectToolRecordsBySerial} from '../../redux/slices/toolRecordsSlice.js';
import {shareTable} from '../../redux/thunks/exportThunks.js';
import {cancelJob} from '../../redux/thunks/toolWriteThunks.js';

const joinSerials = entries => entries.map(entry => entry.serial).join(', ');

const PassProgress = ({pass: {kind, serial, fraction}}) => {
  const {t} = useFormatters();
  const dispatch = useDispatch();
  const [isCancelled, setIsCancelled] = useState(false);

  const cancelPass = () => {
    setIsCancelled(true);
    dispatch(cancelJob());
  };

  return (
    <ProgressCard
      title={t(`rollout.passes.${kind}`, {serial})}
      fraction={fraction}
      detail={isCancelled && t('rollout.cancelling')}
      onCancel={isCancelled ? undefined : cancelPass}
    />
  );
};

const RolloutNotices = ({rollout: {entries, pass, isOutdated}}) => {
  const {t} = useFormatters();
  const unfinishedEntries = entries.filter(hasUnfinishedWrite);
  const programmedEntries = filterByStatus(entries, 'programmed');
  return (
    <>
      {unfinishedEntries.length > 0 && (
        <Notice
          tone="error"
          icon="lock-alert"
          title={t('rollout.leftLocked', {serials: joinSerials(unfinishedEntries)})}
          message={t('rollout.leftLockedHint')}
        />
      )}
      {isOutdated && <Notice message={t('rollout.outdated')} />}
      {!pass && programmedEntries.length > 0 && (
        <Notice
          tone="success"
          message={t('rollout.testReminder', {serials: joinSerials(programmedEntries)})}
        />
      )}
    </>
  );
};

const RolloutScreen = () => {
  const formatters = useFormatters();
  const {t} = formatters;
  const operation = useOperation();
  const rollout = useSelector(selectRollout);
  const recordsBySerial = useSelector(selectToolRecordsBySerial);
  // Tool Scan can close the rollout while this screen animates out.
  if (!rollout) {
    return null;
  }
  const {target, entries, pass} = rollout;

  const shareAction = {
    label: t('common.share'),
    icon: 'share-variant',
    disabled: pass !== null,
    onPress: () =>
      operation.runThunk(
        shareTable(createRolloutTable(formatters, target, recordsBySerial), entries),
      ),
  };

  return (
    <Screen
      title={t('screens.Rollout')}
      subtitle={target.sourceName}
      headerActions={[shareAction]}
      operation={operation}>
      <ItemList
        isGrid
        items={entries}
        getKey={entry => entry.serial}
        renderItem={entry => <RolloutEntryRow entry={entry} />}
        header={
          <>
            <RolloutNotices rollout={rollout} />
            {pass ? (
              <PassProgress pass={pass} />
            ) : (
              <RolloutActions rollout={rollout} operation={operation} />
            )}
          </>
        }
      />
    </Screen>
  );
};

export default RolloutScreen;
