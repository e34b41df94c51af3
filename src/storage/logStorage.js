import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {readCollection} from './collections.js';
import {getToolKey} from './toolRecordStorage.js';
import {addLogPage, createLogFile, logFileSchema, skipToSeq} from '../domain/logFile.js';

// Rows were validated when the tool sent them.
const pageSchema = z.array(z.unknown());

const getDirectory = serial => `${getToolKey(serial)}/logs`;
const getLogKey = ({toolSerial, kind}) => `${getDirectory(toolSerial)}/${kind}`;

/** Resolves with `{items, damagedCount}`. A tool has at most one log file of each kind. */
export const readLogFiles = (documentStore, serial) =>
  readCollection(documentStore, getDirectory(serial), logFileSchema);

/** Resolves with null when the file is missing or damaged; the next append then starts a new one. */
export const readLogFile = (documentStore, log) =>
  documentStore.readDocument(getLogKey(log), logFileSchema).catch(error => {
    if (error.code !== 'FILE_DAMAGED') {
      throw error;
    }
    return null;
  });

/** Appends a page to `log` ({toolSerial, kind}). The page is written before the file counts it. */
export const appendLogRows = (documentStore, log, rows) =>
  documentStore.updateDocument(getLogKey(log), logFileSchema, async storedFile => {
    const id = storedFile?.id ?? createUuid();
    const logFile =
      storedFile ?? createLogFile({...log, id, path: `${getLogKey(log)}/${id}`}, rows[0]);
    // Two retrievals can overlap.
    const newRows = rows.filter(([seq]) => seq >= logFile.nextSeq);
    if (newRows.length === 0) {
      return logFile;
    }
    await documentStore.writeDocument(`${logFile.path}/${logFile.pageCount}`, newRows);
    return addLogPage(logFile, newRows);
  });

/** Records that the tool holds no row of the stored `logFile`'s log below `seq`. */
export const skipLogRows = (documentStore, logFile, seq) =>
  documentStore.updateDocument(getLogKey(logFile), logFileSchema, storedFile =>
    skipToSeq(storedFile, seq),
  );

/** Awaits `onRows(rows)` for each page, oldest first. Resolves with the count of damaged pages. */
export const readLogPages = async (documentStore, {path, pageCount}, onRows) => {
  let damagedCount = 0;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const rows = await documentStore
      .readDocument(`${path}/${pageIndex}`, pageSchema)
      .catch(() => null);
    if (rows === null) {
      damagedCount += 1;
    } else {
      await onRows(rows);
    }
  }
  return damagedCount;
};

export const deleteStoredLog = (documentStore, log) => documentStore.deleteDocument(getLogKey(log));
