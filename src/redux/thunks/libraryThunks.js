import {v4 as createUuid} from 'uuid';

import {AppError, serializeError} from '../../domain/appError.js';
import {getIsoDateTime} from '../../domain/dates.js';
import {diffPrograms, hasChanges} from '../../domain/diff.js';
import {serializeLibraryItem} from '../../domain/libraryFile.js';
import {
  createBackupContent,
  findFileIssue,
  renameItem,
  summarizeItem,
} from '../../domain/libraryItem.js';
import {normalizePset, replaceSlot} from '../../domain/pset.js';
import {exportFile} from '../../storage/fileExchange.js';
import {
  addLearnedModel,
  deleteStoredItem,
  readLearnedModels,
  readLibrarySummaries,
  readStoredItem,
  writeStoredItem,
} from '../../storage/libraryStorage.js';
import {
  libraryItemDeleted,
  libraryItemSaved,
  libraryLoadFailed,
  libraryLoaded,
  selectItemSummaries,
  selectToolModels,
  toolModelsLearned,
} from '../slices/librarySlice.js';
import {selectPendingWrite} from '../slices/toolRecordsSlice.js';

const MAX_SNAPSHOTS_PER_TOOL = 10;

export const loadLibrary =
  () =>
  async (dispatch, getState, {documentStore}) => {
    try {
      dispatch(libraryLoaded(await readLibrarySummaries(documentStore)));
    } catch (error) {
      dispatch(libraryLoadFailed(serializeError(error)));
    }
  };

export const loadToolModels =
  () =>
  async (dispatch, getState, {documentStore}) => {
    dispatch(toolModelsLearned(await readLearnedModels(documentStore)));
  };

export const learnToolModel =
  ({model, torqueMin, torqueMax, maxRpm}) =>
  async (dispatch, getState, {documentStore}) => {
    const rating = {torqueMin, torqueMax, maxRpm};
    const knownRating = selectToolModels(getState())[model];
    if (Object.keys(rating).some(key => rating[key] !== knownRating?.[key])) {
      dispatch(toolModelsLearned(await addLearnedModel(documentStore, model, rating)));
    }
  };

export const readLibraryItem =
  id =>
  (dispatch, getState, {documentStore}) =>
    readStoredItem(documentStore, id);

const saveLibraryItem =
  content =>
  async (dispatch, getState, {documentStore}) => {
    const item = await writeStoredItem(documentStore, {...content, updatedAt: getIsoDateTime()});
    dispatch(libraryItemSaved(summarizeItem(item)));
    return item;
  };

/** Stores `content` under a new id and resolves with the item. */
export const addLibraryItem = content =>
  saveLibraryItem({createdAt: getIsoDateTime(), ...content, id: createUuid()});

export const updateLibraryItem = (id, getChanges) => async dispatch => {
  const item = await dispatch(readLibraryItem(id));
  return dispatch(saveLibraryItem({...item, ...getChanges(item)}));
};

export const setConfigurationSlot = (id, slot, pset) =>
  updateLibraryItem(id, ({psets}) => ({
    psets: replaceSlot(psets, slot, pset && normalizePset(pset)),
  }));

export const renameLibraryItem = (id, name) =>
  updateLibraryItem(id, item => renameItem(item, name));

export const duplicateLibraryItem = (id, name) => async dispatch =>
  dispatch(addLibraryItem(renameItem(await dispatch(readLibraryItem(id)), name)));

export const deleteLibraryItems =
  ids =>
  async (dispatch, getState, {documentStore}) => {
    for (const id of ids) {
      await deleteStoredItem(documentStore, id);
      dispatch(libraryItemDeleted(id));
    }
  };

/** Reads an item for a file or a rollout, neither of which can mark it as half-programmed. */
export const readDistributableItem = id => async dispatch => {
  const item = await dispatch(readLibraryItem(id));
  if (item.wasLocked) {
    throw new AppError('LOCKED_SNAPSHOT', `id=${id} has wasLocked=true`);
  }
  return item;
};

/** Refuses an item that the receiving phone would not import. */
export const shareLibraryItem = id => async (dispatch, getState, services) => {
  const item = await dispatch(readDistributableItem(id));
  const issue = findFileIssue(item, selectToolModels(getState()));
  if (issue) {
    throw new AppError('SHARE_INVALID', `id=${id} path=${issue.path} code=${issue.code}`, {issue});
  }
  await exportFile(services, {
    nameParts: [item.name, item.type === 'pset' ? 'pset' : 'configuration'],
    extension: 'json',
    writeContent: appendText => appendText(serializeLibraryItem(item)),
  });
};

/**
 * Saves `toolState` before a write of the history type `snapshotCause`, and prunes old snapshots.
 * It replaces an equal predecessor, so that repeated attempts do not push out earlier states.
 */
export const saveSnapshot = (toolState, snapshotCause) => async (dispatch, getState) => {
  const {serial} = toolState.info;
  const earlierIds = selectItemSummaries(getState())
    .filter(({type, toolSerial}) => type === 'snapshot' && toolSerial === serial)
    .map(({id}) => id);
  const snapshot = await dispatch(
    addLibraryItem({...createBackupContent(toolState), type: 'snapshot', snapshotCause}),
  );

  const predecessor = earlierIds.length > 0 && (await dispatch(readLibraryItem(earlierIds[0])));
  const distinctIds =
    predecessor && !hasChanges(diffPrograms(predecessor, snapshot))
      ? earlierIds.slice(1)
      : earlierIds;
  const keptIds = [
    ...distinctIds.slice(0, MAX_SNAPSHOTS_PER_TOOL - 1),
    selectPendingWrite(getState(), serial)?.snapshotId,
  ];
  await dispatch(deleteLibraryItems(earlierIds.filter(id => !keptIds.includes(id))));
  return snapshot;
};
