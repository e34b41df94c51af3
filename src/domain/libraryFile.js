import {z} from 'zod';

import {AppError} from './appError.js';
import {assertSupportedVersion, parseImportedJson, parseWithSchema} from './importChecks.js';
import {MAX_CONFIGURATION_NAME_LENGTH, createPsetContent, findFileIssue} from './libraryItem.js';
import {SLOTS, SLOT_COUNT, normalizePset, psetSchema, slotSchema} from './pset.js';
import {isValidName} from './text.js';
import {findInvalidSettingKey, toolSettingsSchema} from './toolSettings.js';
import {TOOL_MODELS} from '../assets/toolModels.js';

export const MAX_LIBRARY_FILE_BYTES = 1024 * 1024;

const PSET_FORMAT = 'snugpoint.pset';
const CONFIGURATION_FORMAT = 'snugpoint.configuration';
const FORMAT_VERSION = 1;

const headerFields = {
  format: z.string(),
  formatVersion: z.literal(FORMAT_VERSION),
  toolModel: z.string().trim().min(1).max(60),
};

const FILE_SCHEMAS = new Map([
  [
    PSET_FORMAT,
    z.object({...headerFields, pset: psetSchema.transform(pset => ({slot: null, ...pset}))}),
  ],
  [
    CONFIGURATION_FORMAT,
    z.object({
      ...headerFields,
      configuration: z.object({
        name: z.string().refine(name => isValidName(name, MAX_CONFIGURATION_NAME_LENGTH)),
        kind: z.enum(['backup', 'virtual']),
        createdAt: z.iso.datetime({offset: true}),
        settings: toolSettingsSchema,
        psets: z.array(psetSchema.extend({slot: slotSchema})).max(SLOT_COUNT),
      }),
    }),
  ],
]);

/** Returns the library item, without id and updatedAt, of a result of parseLibraryFile. */
export const convertFileToContent = ({toolModel, pset, configuration}) => {
  if (pset) {
    return createPsetContent(pset, {toolModel, origin: 'imported'});
  }
  const psetsBySlot = new Map(configuration.psets.map(entry => [entry.slot, normalizePset(entry)]));
  return {
    type: configuration.kind,
    name: configuration.name,
    toolModel,
    origin: 'imported',
    createdAt: new Date(configuration.createdAt).toISOString(),
    psets: SLOTS.map(slot => psetsBySlot.get(slot) ?? null),
    toolSettings: configuration.settings,
  };
};

const assertConfiguration = ({kind, psets, settings}) => {
  const slots = psets.map(({slot}) => slot);
  const slot = slots.find((candidate, index) => slots.indexOf(candidate) !== index);
  if (slot) {
    throw new AppError('IMPORT_DUPLICATE_SLOT', `slot=${slot} occurs twice`, {slot});
  }
  const key = kind === 'virtual' && findInvalidSettingKey(settings);
  if (key) {
    throw new AppError('IMPORT_INVALID_FIELD', `settings.${key}=${settings[key]} is invalid`, {
      path: `configuration.settings.${key}`,
    });
  }
};

/** Returns the content of a Pset or configuration file, or throws an IMPORT_ error. */
export const parseLibraryFile = (text, toolModels = TOOL_MODELS) => {
  const json = parseImportedJson(text);
  const schema = FILE_SCHEMAS.get(json?.format);
  if (!schema) {
    throw new AppError(
      'IMPORT_WRONG_FORMAT',
      `format is not ${PSET_FORMAT} or ${CONFIGURATION_FORMAT}`,
    );
  }
  assertSupportedVersion(json.formatVersion, FORMAT_VERSION);
  const file = parseWithSchema(json, schema);
  if (file.configuration) {
    assertConfiguration(file.configuration);
  }
  const issue = findFileIssue(convertFileToContent(file), toolModels);
  if (issue) {
    throw new AppError('IMPORT_INVALID_PSET', `path=${issue.path} code=${issue.code}`, {issue});
  }
  return file;
};

const convertItemToFile = ({type, name, toolModel, createdAt, pset, psets, toolSettings}) => {
  if (type === 'pset') {
    return {
      format: PSET_FORMAT,
      formatVersion: FORMAT_VERSION,
      toolModel,
      pset: {slot: null, ...pset},
    };
  }
  return {
    format: CONFIGURATION_FORMAT,
    formatVersion: FORMAT_VERSION,
    toolModel,
    configuration: {
      name,
      kind: type === 'virtual' ? 'virtual' : 'backup',
      createdAt,
      settings: toolSettings,
      psets: SLOTS.filter(slot => psets[slot - 1]).map(slot => ({slot, ...psets[slot - 1]})),
    },
  };
};

export const serializeLibraryItem = item => `${JSON.stringify(convertItemToFile(item), null, 2)}\n`;
