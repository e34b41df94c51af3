import {splitIntoChunks} from '../domain/arrays.js';

const READ_BATCH_SIZE = 16;

/**
 * Calls `readItem(key)` for each of `keys`. Resolves with `{items, damagedCount}`, so that one
 * unreadable document does not hide the others.
 */
export const readEachDocument = async (keys, readItem) => {
  const items = [];
  let damagedCount = 0;
  const countDamagedDocument = () => {
    damagedCount += 1;
    return null;
  };
  for (const batchKeys of splitIntoChunks(keys, READ_BATCH_SIZE)) {
    const batch = await Promise.all(
      batchKeys.map(key => readItem(key).catch(countDamagedDocument)),
    );
    items.push(...batch.filter(item => item !== null));
  }
  return {items, damagedCount};
};

/** Reads every document in `directory`. Resolves with `{items, damagedCount}`. */
export const readCollection = async (documentStore, directory, schema) => {
  const revisions = await documentStore.listRevisions(directory);
  return readEachDocument([...revisions.keys()], key => documentStore.readDocument(key, schema));
};
