import {AppError} from '../../domain/appError.js';
import {LOG_KINDS, parseEventRow, parseResultRow} from '../../domain/logRows.js';
import {
  appendLogRows,
  deleteStoredLog,
  readLogFile,
  readLogFiles,
  readLogPages,
  skipLogRows,
} from '../../storage/logStorage.js';
import {selectToolInfo, selectToolPsets} from '../slices/connectionSlice.js';

export const listLogFiles =
  serial =>
  (dispatch, getState, {documentStore}) =>
    readLogFiles(documentStore, serial);

export const deleteLogFile =
  logFile =>
  (dispatch, getState, {documentStore}) =>
    deleteStoredLog(documentStore, logFile);

/** Stores the connected tool's rows that the phone lacks. Resolves with the log file, if any. */
const retrieveLog =
  (kind, {signal, onProgress}) =>
  async (dispatch, getState, {documentStore, toolSession}) => {
    const client = toolSession.getClient();
    const toolSerial = selectToolInfo(getState()).serial;
    const log = {toolSerial, kind};

    const range = await client.readLog({
      kind,
      fromSeq: (await readLogFile(documentStore, log))?.nextSeq,
      signal,
      onRows: async (rows, {readCount, totalCount}) => {
        await appendLogRows(documentStore, log, rows);
        onProgress?.({kind, readCount, totalCount});
      },
    });
    const logFile = await readLogFile(documentStore, log);
    return logFile?.nextSeq < range.nextSeq
      ? skipLogRows(documentStore, logFile, range.nextSeq)
      : logFile;
  };

/** `options` are `signal` and `onProgress({kind, readCount, totalCount})`. */
export const retrieveLogs =
  (options = {}) =>
  async dispatch => {
    for (const kind of LOG_KINDS) {
      await dispatch(retrieveLog(kind, options));
    }
  };

/** Retrieves the log `kind`. Resolves with `{items, damagedCount}`: `selectItems(rows)` of each page. */
const collectFromLog =
  (kind, selectItems, options) =>
  async (dispatch, getState, {documentStore}) => {
    const logFile = await dispatch(retrieveLog(kind, options));
    const items = [];
    const damagedCount = logFile
      ? await readLogPages(documentStore, logFile, rows => items.push(...selectItems(rows)))
      : 0;
    return {items, damagedCount};
  };

/** Like retrieveLogs, but rejects unless every stored page can be read back. */
export const retrieveAndVerifyLogs = options => async dispatch => {
  for (const kind of LOG_KINDS) {
    const {damagedCount} = await dispatch(collectFromLog(kind, () => [], options));
    if (damagedCount > 0) {
      throw new AppError('LOG_DAMAGED', `kind=${kind} has damagedCount=${damagedCount}`);
    }
  }
};

export const readErrorEvents = options =>
  collectFromLog('events', rows => rows.map(parseEventRow), options);

export const readToolStats =
  () =>
  async (dispatch, getState, {toolSession}) =>
    toolSession.getClient().readStats();

/** Resolves with the `pset` that `slot` holds now, and its results, oldest first, as `items`. */
export const readPsetResults = (slot, options) => async (dispatch, getState) => {
  const firstSeq = (await dispatch(readToolStats())).firstSeqBySlot[slot - 1] ?? Infinity;
  const pset = selectToolPsets(getState())[slot - 1];
  const selectResults = rows =>
    rows.map(parseResultRow).filter(result => result.slot === slot && result.seq >= firstSeq);
  return {pset, ...(await dispatch(collectFromLog('results', selectResults, options)))};
};
