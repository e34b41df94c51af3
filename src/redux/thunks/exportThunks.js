import {AppError} from '../../domain/appError.js';
import {splitIntoChunks} from '../../domain/arrays.js';
import {exportCsv} from '../../storage/fileExchange.js';
import {readLogPages} from '../../storage/logStorage.js';

// One history entry can have hundreds of rows, so a small page keeps the screen responsive.
const PAGE_SIZE = 10;

/** Shares `items` as CSV. `table` is from csvTables.js. */
export const shareTable = (table, items) => (dispatch, getState, services) =>
  exportCsv(services, table, async appendItems => {
    for (const page of splitIntoChunks(items, PAGE_SIZE)) {
      await appendItems(page);
    }
  });

/** Shares the readable rows of `logFile`, and then rejects if some pages were damaged. */
export const shareLogFile = (table, logFile) => async (dispatch, getState, services) => {
  let damagedCount = 0;
  await exportCsv(services, table, async appendItems => {
    damagedCount = await readLogPages(services.documentStore, logFile, appendItems);
  });
  if (damagedCount > 0) {
    throw new AppError(
      'EXPORT_INCOMPLETE',
      `path=${logFile.path} has damagedCount=${damagedCount}`,
    );
  }
};
