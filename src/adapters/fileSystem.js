import RNFS from 'react-native-fs';

import {AppError} from '../domain/appError.js';

// The library's error codes differ by platform, and iOS reports a full disk as ENOENT.
const convertErrors =
  (code, callLibrary) =>
  async (path, ...args) => {
    try {
      return await callLibrary(path, ...args);
    } catch (error) {
      throw new AppError(code, `path=${path}: ${error.message}`);
    }
  };

const wrapRead = callLibrary => convertErrors('FILE_READ_FAILED', callLibrary);
const wrapWrite = callLibrary => convertErrors('FILE_WRITE_FAILED', callLibrary);

const convertEntry = ({name, size, mtime}) => ({
  name,
  sizeBytes: Number(size),
  modifiedAtMs: mtime?.getTime() ?? 0,
});

/** Paths are absolute and must not contain `#`, `?` or `%`, which Android parses as URI syntax. */
export const fileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  hasPath: wrapRead(path => RNFS.exists(path)),
  getFileSize: wrapRead(async path => Number((await RNFS.stat(path)).size)),
  listDirectory: wrapRead(async path => (await RNFS.readDir(path)).map(convertEntry)),
  /** Rejects when the content is not UTF-8. Keeps a BOM. */
  readText: wrapRead(path => RNFS.readFile(path, 'utf8')),
  readBase64: wrapRead(path => RNFS.readFile(path, 'base64')),
  /** Creates the parents too, and keeps the directory out of iCloud backups. */
  createDirectory: wrapWrite(path => RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true})),
  /** Is not atomic, and needs an existing parent directory. */
  writeText: wrapWrite((path, text) => RNFS.writeFile(path, text, 'utf8')),
  appendText: wrapWrite((path, text) => RNFS.appendFile(path, text, 'utf8')),
  /** `destinationPath` must not exist: iOS rejects it, and Android overwrites it. */
  moveFile: wrapWrite((path, destinationPath) => RNFS.moveFile(path, destinationPath)),
  /** Is recursive, and accepts a missing path. */
  deletePath: wrapWrite(async path => {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  }),
};
