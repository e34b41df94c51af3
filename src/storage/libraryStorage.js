import {z} from 'zod';

import {readEachDocument} from './collections.js';
import {AppError} from '../domain/appError.js';
import {libraryItemSchema, summarizeItem} from '../domain/libraryItem.js';

const DIRECTORY = 'library';
const INDEX_DIRECTORY = 'libraryIndex';
const TOOL_MODELS_KEY = 'toolModels';

// Summaries were validated as part of their items.
const indexSchema = z.array(
  z.object({key: z.string(), revision: z.string(), summary: z.unknown()}),
);
const toolModelsSchema = z.record(
  z.string(),
  z.object({torqueMin: z.number(), torqueMax: z.number(), maxRpm: z.number()}),
);

const getItemKey = id => `${DIRECTORY}/${id}`;
const getFirstIdDigit = key => key[DIRECTORY.length + 1];

/** Reads the summaries of `keys` through the index `indexKey`, and brings that index up to date. */
const readIndexedSummaries = async (documentStore, {indexKey, keys, revisions}) => {
  const index = (await documentStore.readDocument(indexKey, indexSchema).catch(() => null)) ?? [];
  const cachedEntries = index.filter(({key, revision}) => revisions.get(key) === revision);
  const cachedKeys = new Set(cachedEntries.map(({key}) => key));

  const {items: newEntries, damagedCount} = await readEachDocument(
    keys.filter(key => !cachedKeys.has(key)),
    async key => {
      const item = await documentStore.readDocument(key, libraryItemSchema);
      return item && {key, revision: revisions.get(key), summary: summarizeItem(item)};
    },
  );

  const entries = [...cachedEntries, ...newEntries];
  if (newEntries.length > 0 || entries.length !== index.length) {
    // Without the index the next start is only slower.
    await documentStore.writeDocument(indexKey, entries).catch(() => {});
  }
  return {items: entries.map(({summary}) => summary), damagedCount};
};

/**
 * Resolves with `{items, damagedCount}`, where `items` are summaries. They come from indexes that
 * are only caches. There is one for each first digit of an id, so that none blocks the screen.
 */
export const readLibrarySummaries = async documentStore => {
  const revisions = await documentStore.listRevisions(DIRECTORY);
  const allKeys = [...revisions.keys()];
  const library = {items: [], damagedCount: 0};
  for (const digit of new Set(allKeys.map(getFirstIdDigit))) {
    const keys = allKeys.filter(key => getFirstIdDigit(key) === digit);
    const indexKey = `${INDEX_DIRECTORY}/${digit}`;
    const {items, damagedCount} = await readIndexedSummaries(documentStore, {
      indexKey,
      keys,
      revisions,
    });
    library.items.push(...items);
    library.damagedCount += damagedCount;
  }
  return library;
};

export const readStoredItem = async (documentStore, id) => {
  const item = await documentStore.readDocument(getItemKey(id), libraryItemSchema);
  if (item === null) {
    throw new AppError('FILE_READ_FAILED', `library item id=${id} does not exist`);
  }
  return item;
};

export const writeStoredItem = (documentStore, item) =>
  documentStore.writeDocument(getItemKey(item.id), item);

export const deleteStoredItem = (documentStore, id) => documentStore.deleteDocument(getItemKey(id));

/** Resolves with the ratings, by model, that were read from tools. */
export const readLearnedModels = async documentStore =>
  (await documentStore.readDocument(TOOL_MODELS_KEY, toolModelsSchema)) ?? {};

export const addLearnedModel = (documentStore, model, rating) =>
  documentStore.updateDocument(TOOL_MODELS_KEY, toolModelsSchema, toolModels => ({
    ...toolModels,
    [model]: rating,
  }));
