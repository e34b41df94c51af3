import {Buffer} from 'buffer';

import {AppError} from '../../src/domain/appError.js';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/caches';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

const assertCondition = (condition, message) => {
  if (!condition) {
    throw new Error(message);
  }
};

const encodeText = text => {
  // Throws on a lone surrogate, as the real library's encoder does.
  encodeURIComponent(text);
  return Buffer.from(text);
};

/**
 * Creates an in-memory fileSystem service with the stricter behaviour of Android and iOS.
 * Tests set `shouldFail(operationName, path)`; a failed writeText leaves a truncated file.
 * `onChange(path, bytes)` reports each changed file, with null for a deleted one.
 */
export const createFakeFileSystem = ({onChange} = {}) => {
  const files = new Map();
  const directories = new Set([DOCUMENT_DIRECTORY, CACHE_DIRECTORY]);
  let lastModifiedAtMs = 0;

  const addDirectory = path => {
    for (let parent = path; parent !== ''; parent = getParentPath(parent)) {
      directories.add(parent);
    }
  };

  const getBytes = path => {
    assertCondition(files.has(path), 'no such file');
    return files.get(path).bytes;
  };

  const setBytes = (path, bytes) => {
    assertCondition(directories.has(getParentPath(path)), 'no such parent directory');
    lastModifiedAtMs = Math.max(lastModifiedAtMs + 1, Date.now());
    files.set(path, {bytes, modifiedAtMs: lastModifiedAtMs});
    onChange?.(path, bytes);
  };

  const deleteEntry = path => {
    directories.delete(path);
    if (files.delete(path)) {
      onChange?.(path, null);
    }
  };

  const listPaths = () => [...directories, ...files.keys()];

  const readOperations = {
    hasPath: path => files.has(path) || directories.has(path),
    getFileSize: path => getBytes(path).length,
    listDirectory: directory => {
      assertCondition(directories.has(directory), 'no such directory');
      return listPaths()
        .filter(path => getParentPath(path) === directory)
        .map(path => ({
          name: path.slice(directory.length + 1),
          sizeBytes: files.get(path)?.bytes.length ?? 0,
          modifiedAtMs: files.get(path)?.modifiedAtMs ?? 0,
        }));
    },
    readText: path => {
      const text = getBytes(path).toString('utf8');
      const isUtf8 = !text.includes('\uFFFD') || Buffer.from(text).equals(getBytes(path));
      assertCondition(isUtf8, 'invalid UTF-8');
      return text;
    },
    readBase64: path => getBytes(path).toString('base64'),
  };

  const writeOperations = {
    createDirectory: addDirectory,
    writeText: (path, text) => setBytes(path, encodeText(text)),
    appendText: (path, text) => setBytes(path, Buffer.concat([getBytes(path), encodeText(text)])),
    moveFile: (path, destinationPath) => {
      assertCondition(!files.has(destinationPath), 'destination exists');
      setBytes(destinationPath, getBytes(path));
      deleteEntry(path);
    },
    deletePath: path => {
      if (directories.has(path)) {
        listPaths()
          .filter(other => other.startsWith(`${path}/`))
          .forEach(deleteEntry);
      }
      deleteEntry(path);
    },
  };

  const wrapOperation = (name, runOperation, code) => async (path, argument) => {
    // Native calls never complete synchronously.
    await Promise.resolve();
    try {
      assertCondition(/^\/[\w./-]+$/.test(path) && !path.includes('/../'), 'unsafe path');
      const isFailing = fileSystem.shouldFail(name, path);
      if (isFailing && name === 'writeText') {
        runOperation(path, argument.slice(0, argument.length / 2));
      }
      assertCondition(!isFailing, 'injected failure');
      return runOperation(path, argument);
    } catch (error) {
      throw new AppError(code, `${name} path=${path}: ${error.message}`);
    }
  };

  const wrapOperations = (operations, code) =>
    Object.fromEntries(
      Object.entries(operations).map(([name, run]) => [name, wrapOperation(name, run, code)]),
    );

  const fileSystem = {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    ...wrapOperations(readOperations, 'FILE_READ_FAILED'),
    ...wrapOperations(writeOperations, 'FILE_WRITE_FAILED'),

    shouldFail: () => false,
    listFilePaths: () => [...files.keys()],
    getFileBytes: getBytes,
    putFile: (path, content) => {
      addDirectory(getParentPath(path));
      setBytes(path, Buffer.from(content));
    },
  };
  return fileSystem;
};
