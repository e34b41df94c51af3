import {v4 as createUuid} from 'uuid';

import {learnToolModel} from './libraryThunks.js';
import {AppError} from '../../domain/appError.js';
import {getIsoDateTime} from '../../domain/dates.js';
import {createHistoryEntries, createWriteIntent} from '../../domain/history.js';
import {reconcileStoredDrafts} from '../../storage/calibrationStorage.js';
import {readHistory, writeHistoryEntry} from '../../storage/historyStorage.js';
import {
  deleteToolRecord,
  readToolRecords,
  updateStoredToolRecord,
} from '../../storage/toolRecordStorage.js';
import {
  selectToolRecord,
  toolRecordDeleted,
  toolRecordSaveFailed,
  toolRecordSaved,
  toolRecordsLoaded,
} from '../slices/toolRecordsSlice.js';

const NEW_RECORD_FIELDS = {stationLabel: '', hasUnseenChange: false, pendingWrite: null};

export const loadToolRecords =
  () =>
  async (dispatch, getState, {documentStore}) => {
    const {items: records, damagedCount} = await readToolRecords(documentStore);
    dispatch(toolRecordsLoaded(records));
    return {damagedCount};
  };

const saveToolRecord =
  (serial, getNewRecord) =>
  async (dispatch, getState, {documentStore}) => {
    dispatch(toolRecordSaved(await updateStoredToolRecord(documentStore, serial, getNewRecord)));
  };

export const changeToolRecord = (serial, changes) =>
  saveToolRecord(serial, record => {
    if (record === null) {
      throw new AppError('FILE_WRITE_FAILED', `serial=${serial} has no stored record`);
    }
    return {...record, ...changes};
  });

/** A full disk must not stop work on the tool, so a failure of `thunk` only raises a notice. */
const saveOptionalRecord = thunk => dispatch =>
  dispatch(thunk).catch(() => dispatch(toolRecordSaveFailed()));

/** Call before a write, with the arguments of createWriteIntent. */
export const recordWriteIntent = (serial, intent) =>
  saveOptionalRecord(changeToolRecord(serial, {writeIntent: createWriteIntent(intent)}));

export const clearPendingWrite = serial =>
  saveOptionalRecord(changeToolRecord(serial, {pendingWrite: null}));

/**
 * Makes `toolState` the last known state, adds its differences to the history, and reconciles any
 * calibration draft against it. `writeOutcome` is that of createHistoryEntries.
 */
export const recordToolState =
  (toolState, writeOutcome = null) =>
  async (dispatch, getState, {documentStore}) => {
    const {serial} = toolState.info;
    const recordedAt = getIsoDateTime();

    const getNewRecord = async record => {
      const entries = record ? createHistoryEntries(record, toolState, writeOutcome) : [];
      for (const entry of entries) {
        await writeHistoryEntry(documentStore, serial, {...entry, id: createUuid(), recordedAt});
      }
      return {
        ...NEW_RECORD_FIELDS,
        ...record,
        ...toolState,
        ...(entries.some(entry => entry.type === 'external') && {hasUnseenChange: true}),
        lastSeen: recordedAt,
        writeIntent: null,
      };
    };

    await dispatch(saveOptionalRecord(saveToolRecord(serial, getNewRecord)));
    await dispatch(saveOptionalRecord(() => reconcileStoredDrafts(documentStore, toolState)));
    await dispatch(saveOptionalRecord(learnToolModel(toolState.info)));
  };

/** Resolves with the history of `serial`, and marks a change made elsewhere as seen. */
export const openHistory =
  serial =>
  async (dispatch, getState, {documentStore}) => {
    const history = await readHistory(documentStore, serial);
    if (selectToolRecord(getState(), serial)?.hasUnseenChange) {
      await dispatch(saveOptionalRecord(changeToolRecord(serial, {hasUnseenChange: false})));
    }
    return history;
  };

export const forgetTool =
  serial =>
  async (dispatch, getState, {documentStore}) => {
    await deleteToolRecord(documentStore, serial);
    dispatch(toolRecordDeleted(serial));
  };
