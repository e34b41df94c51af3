import {z} from 'zod';

import {timestampSchema} from './dates.js';
import {slotSchema} from './pset.js';

const MAX_CLOCK_OFFSET_SECONDS = 120;
const MIN_UPGRADE_BATTERY_PCT = 30;

export const toolInfoSchema = z.object({
  serial: z.string().min(1),
  model: z.string().min(1),
  firmwareVersion: z.string(),
  softwareVersion: z.string(),
  batteryPct: z.number().min(0).max(100),
  wifiCapable: z.boolean(),
  calibrationFactor: z.number().positive(),
  calibrationDate: z.iso.date(),
  totalCycles: z.int().nonnegative(),
  activeSlot: slotSchema.nullable(),
  torqueMin: z.number().nonnegative(),
  torqueMax: z.number().positive(),
  maxRpm: z.number().positive(),
  currentTimestamp: timestampSchema,
  utcOffsetMinutes: z.int(),
  locked: z.boolean(),
});

export const isBatteryLow = ({batteryPct}) => batteryPct < MIN_UPGRADE_BATTERY_PCT;

export const isClockWrong = ({clockOffsetSeconds}) =>
  Math.abs(clockOffsetSeconds) > MAX_CLOCK_OFFSET_SECONDS;
