import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import ChangeList from '../components/ChangeList.js';
import DamagedFilesNotice from '../components/DamagedFilesNotice.js';
import MenuDialog from '../components/dialogs/MenuDialog.js';
import EmptyState from '../components/EmptyState.js';
import ItemList from '../components/ItemList.js';
import QueryStatus from '../components/QueryStatus.js';
import RecordScreen from '../components/RecordScreen.js';
import SectionCard from '../components/SectionCard.js';
import UnfinishedWriteBadge from '../components/UnfinishedWriteBadge.js';
import {filterHistoryBySlot} from '../domain/history.js';
import {SLOTS} from '../domain/pset.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useOperation} from '../hooks/useOperation.js';
import {useThunkData} from '../hooks/useThunkData.js';
import {createHistoryTable} from '../i18n/csvTables.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {selectIsSessionTool} from '../redux/slices/connectionSlice.js';
import {selectToolRecord} from '../redux/slices/toolRecordsSlice.js';
import {shareTable} from '../redux/thunks/exportThunks.js';
import {openHistory} from '../redux/thunks/toolRecordThunks.js';

/** With `slot`, the entry shows and undoes that slot only. */
const HistoryEntryCard = ({entry, slot, canUndo}) => {
  const {t, formatDateTime, formatOption} = useFormatters();
  const navigation = useNavigation();
  const {id, type, sourceName, since, recordedAt, slotChanges} = entry;
  const time = formatDateTime(recordedAt);

  return (
    <SectionCard title={joinDetails(formatOption('historyType', type), sourceName)}>
      <AppText tone="secondary">
        {since ? t('history.between', {start: formatDateTime(since), end: time}) : time}
      </AppText>
      {entry.isIncomplete && <UnfinishedWriteBadge />}
      <ChangeList key={slot} changes={entry} />
      {canUndo && slotChanges.length > 0 && (
        <AppButton
          icon="undo"
          label={t('history.undo')}
          onPress={() => navigation.navigate('RestoreReview', {historyEntryId: id, slot})}
        />
      )}
    </SectionCard>
  );
};

const SlotFilter = ({entries, slot, onChange}) => {
  const {t} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = option =>
    option === null ? t('history.allChanges') : t('psets.slot', {slot: option});
  const changedSlots = new Set(
    entries.flatMap(entry => entry.slotChanges.map(change => change.slot)),
  );
  const options = [null, ...SLOTS.filter(option => changedSlots.has(option))];

  return (
    <>
      <AppButton
        icon="filter-variant"
        tone="secondary"
        label={getLabel(slot)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuDialog
          title={t('common.show')}
          actions={options.map(option => ({
            label: getLabel(option),
            icon: option === slot ? 'radiobox-marked' : 'radiobox-blank',
            onPress: () => onChange(option),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const HistoryScreen = ({route}) => {
  const {serial} = route.params;
  const formatters = useFormatters();
  const {t} = formatters;
  const operation = useOperation();
  const isSessionTool = useSelector(state => selectIsSessionTool(state, serial));
  const lastSeen = useSelector(state => selectToolRecord(state, serial)?.lastSeen);
  const query = useThunkData(
    useCallback(() => openHistory(serial), [serial]),
    {revision: lastSeen},
  );
  const [slot, setSlot] = useState(null);
  const entries = query.data?.items ?? [];

  const shareAction = {
    label: t('common.share'),
    icon: 'share-variant',
    disabled: entries.length === 0,
    onPress: () => operation.runThunk(shareTable(createHistoryTable(formatters, serial), entries)),
  };

  return (
    <RecordScreen
      serial={serial}
      title={t('screens.History')}
      headerActions={[shareAction]}
      operation={operation}>
      <ItemList
        items={filterHistoryBySlot(entries, slot)}
        getKey={entry => entry.id}
        renderItem={entry => <HistoryEntryCard entry={entry} slot={slot} canUndo={isSessionTool} />}
        header={
          <>
            <QueryStatus query={query} />
            <DamagedFilesNotice count={query.data?.damagedCount} />
            {entries.length > 0 && <SlotFilter entries={entries} slot={slot} onChange={setSlot} />}
            {entries.length > 0 && !isSessionTool && (
              <AppText tone="secondary">{t('history.connectToUndo')}</AppText>
            )}
          </>
        }
        emptyState={query.data && <EmptyState icon="history" message={t('history.empty')} />}
      />
    </RecordScreen>
  );
};

export default HistoryScreen;
