import {z} from 'zod';

import {roundTorque} from './units.js';

export const SLOT_COUNT = 32;
export const SLOTS = Array.from({length: SLOT_COUNT}, (_, index) => index + 1);
export const MAX_STEP_COUNT = 8;
export const MAX_PSET_NAME_LENGTH = 20;
export const STRATEGIES = ['single', 'torqueAngle', 'prevailing', 'multiStep'];
export const STEP_TYPES = ['torque', 'angle'];
export const DIRECTIONS = ['cw', 'ccw'];

export const slotSchema = z.int().min(1).max(SLOT_COUNT);

/** Checks shape only, because a tool may hold a Pset that validatePset rejects. */
export const psetSchema = z.object({
  name: z.string(),
  strategy: z.string(),
  units: z.string(),
  steps: z.array(
    z.object({
      order: z.number(),
      type: z.string(),
      target: z.number(),
      min: z.number(),
      max: z.number(),
      speedRpm: z.number(),
      direction: z.string(),
      monitorWindow: z.object({min: z.number(), max: z.number()}).nullish(),
    }),
  ),
  prevailing: z
    .object({
      angleStart: z.number(),
      angleEnd: z.number(),
      torqueMin: z.number(),
      torqueMax: z.number(),
    })
    .nullable()
    .default(null),
});

/** The Psets of a tool or a configuration: index `slot - 1` holds a Pset or null. */
export const slotPsetsSchema = z.array(psetSchema.nullable()).length(SLOT_COUNT);

/** Returns the quantity that the monitor window of a step of `stepType` limits. */
export const getMonitoredQuantity = stepType => (stepType === 'torque' ? 'angle' : 'torque');

export const getFinalStep = pset => pset.steps[pset.steps.length - 1];

export const listSlots = psets => SLOTS.map(slot => ({slot, pset: psets[slot - 1]}));

export const countPsets = psets => psets.filter(pset => pset !== null).length;

export const replaceSlot = (psets, slot, newPset) =>
  psets.map((pset, index) => (index === slot - 1 ? newPset : pset));

const roundQuantity = (value, quantity) => (quantity === 'torque' ? roundTorque(value) : value);

const normalizeStep = ({order, type, target, min, max, speedRpm, direction, monitorWindow}) => ({
  order,
  type,
  target: roundQuantity(target, type),
  min: roundQuantity(min, type),
  max: roundQuantity(max, type),
  speedRpm,
  direction,
  ...(monitorWindow && {
    monitorWindow: {
      min: roundQuantity(monitorWindow.min, getMonitoredQuantity(type)),
      max: roundQuantity(monitorWindow.max, getMonitoredQuantity(type)),
    },
  }),
});

/** Returns the Pset as it is transmitted: protocol fields only, torque rounded to 0.001 Nm. */
export const normalizePset = ({name, strategy, units, steps, prevailing}) => ({
  name,
  strategy,
  units,
  steps: steps.map(normalizeStep),
  prevailing: prevailing
    ? {
        angleStart: prevailing.angleStart,
        angleEnd: prevailing.angleEnd,
        torqueMin: roundTorque(prevailing.torqueMin),
        torqueMax: roundTorque(prevailing.torqueMax),
      }
    : null,
});
