import {z} from 'zod';

import {formatIsoDate} from './dates.js';
import {SLOTS, countPsets, normalizePset, psetSchema, slotPsetsSchema} from './pset.js';
import {UNKNOWN_RATING, validatePset} from './psetValidation.js';
import {createRestoreTarget, findTargetIssues} from './restorePlan.js';
import {toolSettingsSchema} from './toolSettings.js';

export const MAX_CONFIGURATION_NAME_LENGTH = 60;
/** A snapshot is a backup that the app made by itself before it changed a tool. */
export const ITEM_TYPES = ['pset', 'virtual', 'backup', 'snapshot'];

const commonFields = {
  id: z.uuid(),
  name: z.string(),
  toolModel: z.string(),
  origin: z.enum(['tool', 'virtual', 'imported']),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
};

export const libraryItemSchema = z.discriminatedUnion('type', [
  z.object({...commonFields, type: z.literal('pset'), pset: psetSchema}),
  z.object({
    ...commonFields,
    type: z.enum(['virtual', 'backup', 'snapshot']),
    psets: slotPsetsSchema,
    toolSettings: toolSettingsSchema,
    toolSerial: z.string().optional(),
    snapshotCause: z.string().optional(),
    // A locked tool may have been half-programmed.
    wasLocked: z.boolean().optional(),
  }),
]);

/** Returns what lists need of `item`: everything but the 32 slots and the tool settings. */
export const summarizeItem = ({psets, toolSettings, ...summary}) =>
  psets ? {...summary, psetCount: countPsets(psets)} : summary;

// These functions return an item without id, createdAt and updatedAt, which saving adds.

export const createPsetContent = (pset, {toolModel, origin}) => ({
  type: 'pset',
  name: pset.name,
  toolModel,
  origin,
  pset: normalizePset(pset),
});

export const createVirtualContent = ({name, toolModel}) => ({
  type: 'virtual',
  name,
  toolModel,
  origin: 'virtual',
  psets: SLOTS.map(() => null),
  toolSettings: {},
});

export const createBackupContent = ({info, psets, toolSettings}, readAtMs = Date.now()) => ({
  type: 'backup',
  name: `${info.serial} ${formatIsoDate(readAtMs)}`,
  toolModel: info.model,
  toolSerial: info.serial,
  wasLocked: info.locked,
  origin: 'tool',
  psets,
  toolSettings,
});

/** A snapshot that the user has named becomes a backup, which is never pruned. */
export const renameItem = (item, name) =>
  item.type === 'pset'
    ? {...item, name, pset: {...item.pset, name}}
    : {
        ...item,
        name,
        type: item.type === 'snapshot' ? 'backup' : item.type,
        snapshotCause: undefined,
      };

export const getModelRating = (toolModels, model) =>
  Object.hasOwn(toolModels, model) ? toolModels[model] : UNKNOWN_RATING;

/** Returns the validation issues of `item` on its own model. */
export const findItemIssues = (item, toolModels) => {
  const rating = getModelRating(toolModels, item.toolModel);
  return item.type === 'pset'
    ? validatePset(item.pset, rating)
    : findTargetIssues(createRestoreTarget(item), rating);
};

/** A backup is kept verbatim, so only Psets and virtual configurations must be valid in a file. */
export const findFileIssue = (item, toolModels) =>
  item.type === 'pset' || item.type === 'virtual' ? findItemIssues(item, toolModels)[0] : undefined;
