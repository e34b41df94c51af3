import {v4 as createUuid} from 'uuid';

import {BYTE_ORDER_MARK, formatCsvRows} from '../domain/csv.js';
import {formatIsoDate} from '../domain/dates.js';
import {assertFileSize} from '../domain/importChecks.js';
import {removeAccents} from '../domain/text.js';

const MIME_TYPES = {csv: 'text/csv', json: 'application/json'};

const getExportDirectory = fileSystem => `${fileSystem.cacheDirectory}/exports`;

// The native libraries parse a path as a URI, so only these characters are safe.
const createFileName = (nameParts, extension) => {
  const words = removeAccents(nameParts.join(' ')).match(/[A-Za-z0-9_]+/g);
  return `${words.join('-')}.${extension}`;
};

/**
 * Writes a file through `writeContent(appendText)` and opens the share sheet. Its name is made of
 * `nameParts`, of which at least one must be ASCII.
 */
export const exportFile = async (
  {fileSystem, shareSheet},
  {nameParts, extension, writeContent},
) => {
  const directory = `${getExportDirectory(fileSystem)}/${createUuid()}`;
  const path = `${directory}/${createFileName(nameParts, extension)}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeText(path, '');
  await writeContent(text => fileSystem.appendText(path, text));
  await shareSheet.shareFile({path, mimeType: MIME_TYPES[extension]});
};

/**
 * Shares a CSV file whose items `writeItems(appendItems)` supplies page by page. `table` is
 * `{nameParts, decimalMark, header, getRows(item)}`.
 */
export const exportCsv = (services, {nameParts, decimalMark, header, getRows}, writeItems) =>
  exportFile(services, {
    nameParts: [...nameParts, formatIsoDate(Date.now())],
    extension: 'csv',
    writeContent: async appendText => {
      await appendText(BYTE_ORDER_MARK + formatCsvRows([header], decimalMark));
      await writeItems(items => appendText(formatCsvRows(items.flatMap(getRows), decimalMark)));
    },
  });

/** Call at start: the receiving app can still be reading a file when the share sheet closes. */
export const deleteExports = fileSystem => fileSystem.deletePath(getExportDirectory(fileSystem));

/**
 * Copies `source`, a picked or opened file, into the cache, checks its size against `maxBytes`,
 * resolves with `readCopy({name, path, sizeBytes})` and deletes the copy.
 */
export const readImportedFile = async ({fileSystem, filePicker}, source, {maxBytes, readCopy}) => {
  assertFileSize(source.sizeBytes, maxBytes);
  const path = await filePicker.copyToCache(source.uri);
  try {
    const sizeBytes = await fileSystem.getFileSize(path);
    assertFileSize(sizeBytes, maxBytes);
    return await readCopy({name: source.name, path, sizeBytes});
  } finally {
    // The system clears the cache directory if this fails.
    await fileSystem.deletePath(path.slice(0, path.lastIndexOf('/'))).catch(() => {});
  }
};
