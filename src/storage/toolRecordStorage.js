import {Buffer} from 'buffer';
import {z} from 'zod';

import {readCollection} from './collections.js';
import {psetSchema, slotPsetsSchema, slotSchema} from '../domain/pset.js';
import {toolInfoSchema} from '../domain/toolInfo.js';
import {settingValueSchema, toolSettingsSchema} from '../domain/toolSettings.js';

const DIRECTORY = 'tools';

const writeFields = {
  type: z.string(),
  sourceName: z.string().nullable(),
  slots: z.array(z.object({slot: slotSchema, pset: psetSchema.nullable()})),
  toolSettings: toolSettingsSchema,
};

const toolStateFields = {
  info: toolInfoSchema,
  psets: slotPsetsSchema,
  toolSettings: toolSettingsSchema,
};

const toolRecordSchema = z.object({
  ...toolStateFields,
  stationLabel: z.string(),
  lastSeen: z.iso.datetime(),
  hasUnseenChange: z.boolean(),
  writeIntent: z
    .object({...writeFields, info: z.record(z.string(), settingValueSchema)})
    .nullable(),
  pendingWrite: z
    .object({
      target: z.object({
        ...writeFields,
        toolModel: z.string(),
        keepsLock: z.boolean().optional(),
        validation: z.enum(['full', 'rating']),
      }),
      snapshot: z.object(toolStateFields),
      snapshotId: z.string(),
    })
    .nullable(),
});

/** A serial can hold any character and file systems can ignore case, so the key is hexadecimal. */
export const getToolKey = serial => `${DIRECTORY}/${Buffer.from(serial).toString('hex')}`;

export const readToolRecords = documentStore =>
  readCollection(documentStore, DIRECTORY, toolRecordSchema);

export const updateStoredToolRecord = (documentStore, serial, getNewRecord) =>
  documentStore.updateDocument(getToolKey(serial), toolRecordSchema, getNewRecord);

/** Deletes the record with the tool's history, logs and calibration runs. */
export const deleteToolRecord = (documentStore, serial) =>
  documentStore.deleteDocument(getToolKey(serial));
