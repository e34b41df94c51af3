import {z} from 'zod';

import {timestampSchema as timestamp} from '../domain/dates.js';
import {SLOT_COUNT, psetSchema} from '../domain/pset.js';
import {toolInfoSchema} from '../domain/toolInfo.js';
import {toolSettingsSchema} from '../domain/toolSettings.js';

const count = z.int().nonnegative();
const {batteryPct, activeSlot, locked} = toolInfoSchema.shape;
// Any number, so that one odd slot neither hides a NOK nor makes its log page unreadable.
const resultSlot = z.int();
const status = z.enum(['OK', 'NOK']);
const optionalText = z.string().nullable().default(null);
const uploadOffset = z.object({offset: count});

export const responseSchema = z.discriminatedUnion('ok', [
  z.object({id: z.int(), ok: z.literal(true), data: z.unknown().optional()}),
  z.object({id: z.int(), ok: z.literal(false), err: z.string().catch('BAD_RESPONSE')}),
]);

/** The schema of `data` by op. An op that is missing here returns no data. */
export const RESPONSE_DATA_SCHEMAS = {
  readInfo: toolInfoSchema,
  readPset: psetSchema.nullable(),
  readAll: z.object({psets: z.array(psetSchema.nullable())}),
  readSettings: z.object({settings: toolSettingsSchema}),
  readLogRange: z
    .object({firstSeq: count, nextSeq: count})
    .refine(({firstSeq, nextSeq}) => firstSeq <= nextSeq),
  readStats: z.object({
    totalCycles: count,
    okCount: count,
    nokCount: count,
    cyclesSinceCalibration: count,
    dailyCycles: z.array(z.tuple([z.iso.date(), count])),
    firstSeqBySlot: z.array(count.nullable()).length(SLOT_COUNT),
  }),
  beginUpload: uploadOffset,
  writeChunk: uploadOffset,
  readWifi: z
    .object({
      region: z.string(),
      ssid: z.string(),
      security: z.string(),
      eapIdentity: optionalText,
      certFileName: optionalText,
    })
    .nullable(),
};

const createLogPageSchema = columns => z.object({rows: z.array(z.tuple(columns, z.unknown()))});

/** The schema of a readLog response's `data` by log kind. */
export const LOG_PAGE_SCHEMAS = {
  results: createLogPageSchema([
    count,
    timestamp,
    resultSlot,
    z.number(),
    z.number(),
    status,
    z.string().nullable(),
  ]),
  events: createLogPageSchema([count, timestamp, z.int(), z.string()]),
};

const createEventSchema = (op, fields) => z.object({op: z.literal(op), data: z.object(fields)});

export const eventSchema = z.discriminatedUnion('op', [
  createEventSchema('result', {
    seq: count,
    torque: z.number(),
    angle: z.number(),
    status,
    slot: resultSlot,
    timestamp: timestamp.nullish(),
    nokReason: optionalText,
  }),
  createEventSchema('error', {seq: count, timestamp, code: z.int(), severity: z.string()}),
  createEventSchema('status', {batteryPct, activeSlot, locked}),
]);
