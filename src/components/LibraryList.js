import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import DamagedFilesNotice from './DamagedFilesNotice.js';
import EmptyState from './EmptyState.js';
import ErrorNotice from './ErrorNotice.js';
import FilterBar from './FilterBar.js';
import ItemList from './ItemList.js';
import ListRow from './ListRow.js';
import RowAvatar from './RowAvatar.js';
import SearchField from './SearchField.js';
import UnfinishedWriteBadge from './UnfinishedWriteBadge.js';
import {filterByQuery} from '../domain/text.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {selectItemSummaries, selectLibrary} from '../redux/slices/librarySlice.js';
import {loadLibrary} from '../redux/thunks/libraryThunks.js';

const ITEM_ICONS = {
  pset: 'tune-vertical',
  virtual: 'view-grid-outline',
  backup: 'content-save-outline',
  snapshot: 'history',
};

// Snapshots appear under their own filter only, so that they do not crowd the user's items.
const matchesFilter = (type, filter) => (filter === 'all' ? type !== 'snapshot' : type === filter);

const LibraryRow = ({summary, ...rowProps}) => {
  const {t, formatDateTime, formatOption, formatPsetSummary} = useFormatters();
  const {type, name, toolModel, pset, psetCount, snapshotCause, createdAt, updatedAt} = summary;
  const typeLabel = t(`library.types.${type}`, {
    cause: snapshotCause && formatOption('historyType', snapshotCause),
  });
  const isToolCopy = type === 'backup' || type === 'snapshot';

  return (
    <ListRow
      leading={
        <RowAvatar
          icon={rowProps.isChecked ? 'check' : ITEM_ICONS[type]}
          isFilled={rowProps.isChecked}
        />
      }
      title={name}
      details={[
        pset
          ? formatPsetSummary(pset)
          : joinDetails(typeLabel, t('psets.count', {count: psetCount})),
        joinDetails(toolModel, formatDateTime(isToolCopy ? createdAt : updatedAt)),
      ]}
      {...rowProps}>
      {summary.wasLocked && <UnfinishedWriteBadge />}
    </ListRow>
  );
};

/** A searchable list of the library items of `types`. `getRowProps(summary)` returns ListRow props. */
const LibraryList = ({types, header, emptyMessage, getRowProps, onFilterChange}) => {
  const {t} = useFormatters();
  const dispatch = useDispatch();
  const {isLoaded, loadError, damagedCount} = useSelector(selectLibrary);
  const allSummaries = useSelector(selectItemSummaries);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const summaries = allSummaries.filter(
    ({type}) => types.includes(type) && matchesFilter(type, filter),
  );
  const noItemsMessage = filter === 'snapshot' ? t('library.noSnapshots') : emptyMessage;
  const loadedMessage = summaries.length === 0 ? noItemsMessage : t('common.noMatches');

  const changeQuery = newQuery => {
    setQuery(newQuery);
    onFilterChange?.();
  };

  const changeFilter = newFilter => {
    setFilter(newFilter);
    onFilterChange?.();
  };

  return (
    <ItemList
      isGrid
      items={isLoaded ? filterByQuery(summaries, query, summary => summary.name) : []}
      getKey={summary => summary.id}
      renderItem={summary => <LibraryRow summary={summary} {...getRowProps(summary)} />}
      header={
        <>
          {header}
          {loadError && <ErrorNotice error={loadError} onRetry={() => dispatch(loadLibrary())} />}
          <DamagedFilesNotice count={damagedCount} />
          {allSummaries.length > 0 && (
            <>
              <SearchField label={t('library.search')} query={query} onChange={changeQuery} />
              {types.length > 1 && (
                <FilterBar
                  label={t('fields.type')}
                  options={['all', ...types]}
                  getOptionLabel={option => t(`library.filters.${option}`)}
                  value={filter}
                  onChange={changeFilter}
                />
              )}
            </>
          )}
        </>
      }
      emptyState={
        !loadError && (
          <EmptyState
            icon="bookshelf"
            isLoading={!isLoaded}
            message={isLoaded ? loadedMessage : t('common.loading')}
          />
        )
      }
    />
  );
};

export default LibraryList;
