import {z} from 'zod';

import {readCollection} from './collections.js';
import {getToolKey} from './toolRecordStorage.js';
import {sortNewestFirst} from '../domain/dates.js';
import {psetSchema, slotSchema} from '../domain/pset.js';
import {settingValueSchema} from '../domain/toolSettings.js';

const valueChangesSchema = z.array(
  z.object({key: z.string(), oldValue: settingValueSchema, newValue: settingValueSchema}),
);

const historyEntrySchema = z.object({
  id: z.uuid(),
  type: z.string(),
  sourceName: z.string().nullable(),
  since: z.iso.datetime().nullable(),
  recordedAt: z.iso.datetime(),
  isIncomplete: z.boolean(),
  slotChanges: z.array(
    z.object({slot: slotSchema, oldPset: psetSchema.nullable(), newPset: psetSchema.nullable()}),
  ),
  settingChanges: valueChangesSchema,
  infoChanges: valueChangesSchema,
});

const getDirectory = serial => `${getToolKey(serial)}/history`;

export const writeHistoryEntry = (documentStore, serial, entry) =>
  documentStore.writeDocument(`${getDirectory(serial)}/${entry.id}`, entry);

export const readHistoryEntry = (documentStore, serial, id) =>
  documentStore.readDocument(`${getDirectory(serial)}/${id}`, historyEntrySchema);

/** Resolves with `{items, damagedCount}`, newest first. */
export const readHistory = async (documentStore, serial) => {
  const history = await readCollection(documentStore, getDirectory(serial), historyEntrySchema);
  return {...history, items: sortNewestFirst(history.items, entry => entry.recordedAt)};
};
