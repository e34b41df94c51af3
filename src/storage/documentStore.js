import {Buffer} from 'buffer';

import {AppError} from '../domain/appError.js';

const FORMAT_VERSION = 1;
const DOCUMENT_NAME_PATTERN = /^(.+)\.json(\.old)?$/;

const parseDocument = (key, base64, schema) => {
  try {
    const {formatVersion, content} = JSON.parse(Buffer.from(base64, 'base64').toString('utf8'));
    if (formatVersion !== FORMAT_VERSION) {
      throw new RangeError(`formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`);
    }
    return schema.parse(content);
  } catch (error) {
    throw new AppError('FILE_DAMAGED', `key=${key} is invalid: ${error.message}`);
  }
};

/** Returns a function that runs the tasks of one key one after another. */
const createKeyedMutex = () => {
  const lastTasks = new Map();
  return async (key, runTask) => {
    const task = (lastTasks.get(key) ?? Promise.resolve()).then(runTask, runTask);
    lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTasks.get(key) === task) {
        lastTasks.delete(key);
      }
    }
  };
};

/**
 * Stores versioned JSON documents by key, a relative path without an extension. The platforms have
 * no common atomic replace, so a write goes to `.new`, moves the current file to `.old` and moves
 * `.new` in. A read takes `.old` when the current file is missing.
 */
export const createDocumentStore = fileSystem => {
  const runExclusively = createKeyedMutex();
  const getPath = key => `${fileSystem.documentDirectory}/snugpoint/${key}`;
  const getFilePath = key => `${getPath(key)}.json`;

  const findFilePath = async key => {
    for (const path of [getFilePath(key), `${getFilePath(key)}.old`]) {
      if (await fileSystem.hasPath(path)) {
        return path;
      }
    }
    return null;
  };

  const readContent = async (key, schema) => {
    const path = await findFilePath(key);
    return path && parseDocument(key, await fileSystem.readBase64(path), schema);
  };

  const replaceFile = async (path, text) => {
    await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
    await fileSystem.writeText(`${path}.new`, text);
    if (await fileSystem.hasPath(path)) {
      await fileSystem.deletePath(`${path}.old`);
      await fileSystem.moveFile(path, `${path}.old`);
    }
    await fileSystem.moveFile(`${path}.new`, path);
  };

  // The outcome of the write is already decided, and its next write removes what is left.
  const deleteTemporaryFile = path => fileSystem.deletePath(path).catch(() => {});

  const writeContent = async (key, content) => {
    const path = getFilePath(key);
    try {
      await replaceFile(path, JSON.stringify({formatVersion: FORMAT_VERSION, content}));
    } catch (error) {
      await deleteTemporaryFile(`${path}.new`);
      throw error;
    }
    await deleteTemporaryFile(`${path}.old`);
    return content;
  };

  const readOrQuarantine = (key, schema) =>
    readContent(key, schema).catch(async error => {
      if (error.code !== 'FILE_DAMAGED') {
        throw error;
      }
      await fileSystem.moveFile(
        await findFilePath(key),
        getFilePath(`${key}.damaged-${Date.now()}`),
      );
      return null;
    });

  return {
    /** Resolves with the content, or null when it does not exist. Rejects with FILE_DAMAGED. */
    readDocument: (key, schema) => runExclusively(key, () => readContent(key, schema)),

    writeDocument: (key, content) => runExclusively(key, () => writeContent(key, content)),

    /**
     * Stores and resolves with `await getNewContent(content)`. A damaged document is kept under
     * another name, and `content` is then null.
     */
    updateDocument: (key, schema, getNewContent) =>
      runExclusively(key, async () =>
        writeContent(key, await getNewContent(await readOrQuarantine(key, schema))),
      ),

    /** Deletes the document, and every document whose key starts with `key/`. */
    deleteDocument: key =>
      runExclusively(key, async () => {
        // `.old` is deleted first, or process termination would restore the previous content.
        for (const path of [`${getFilePath(key)}.old`, getFilePath(key), getPath(key)]) {
          await fileSystem.deletePath(path);
        }
      }),

    /** Resolves with a Map from each key in `directory` to a revision that changes with its file. */
    listRevisions: async directory => {
      const path = getPath(directory);
      const entries = (await fileSystem.hasPath(path)) ? await fileSystem.listDirectory(path) : [];
      const revisions = new Map();
      for (const {name, sizeBytes, modifiedAtMs} of entries) {
        const [, baseName, oldSuffix] = name.match(DOCUMENT_NAME_PATTERN) ?? [];
        const key = `${directory}/${baseName}`;
        if (baseName && !(oldSuffix && revisions.has(key))) {
          revisions.set(key, `${sizeBytes}:${modifiedAtMs}`);
        }
      }
      return revisions;
    },
  };
};
