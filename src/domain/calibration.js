import {z} from 'zod';

import {sumValues} from './arrays.js';
import {addMonths, formatIsoDate} from './dates.js';
import {arePsetsEqual} from './diff.js';
import {psetSchema, slotSchema} from './pset.js';

export const READING_COUNT = 5;
export const FACTOR_DECIMAL_COUNT = 6;

const MAX_RATIO_DEVIATION = 0.1;
const MAX_SPREAD = 0.05;
// Keeps the limits inclusive: 18.09 / 20.1 evaluates to just below 0.9.
const FLOAT_TOLERANCE = 1e-9;
// A tool may store the factor as a 32-bit float.
const FACTOR_TOLERANCE = 5e-7;

export const calibrationRunSchema = z.object({
  id: z.uuid(),
  toolSerial: z.string(),
  toolModel: z.string(),
  slot: slotSchema,
  pset: psetSchema,
  readings: z
    .array(z.object({tool: z.number().nullable(), reference: z.number().nullable()}))
    .length(READING_COUNT),
  transducerSerial: z.string(),
  oldFactor: z.number(),
  // In a draft, a number means that Apply has started and its outcome is not known yet.
  newFactor: z.number().nullable(),
  date: z.iso.datetime(),
  state: z.enum(['draft', 'applied', 'failed']),
  failureReason: z.enum(['toolChanged', 'discarded']).nullable(),
});

export const areFactorsEqual = (first, second) => Math.abs(first - second) < FACTOR_TOLERANCE;

const computeMean = values => sumValues(values) / values.length;

const isSpreadTooWide = values =>
  (Math.max(...values) - Math.min(...values)) / computeMean(values) > MAX_SPREAD + FLOAT_TOLERANCE;

/** Returns reference / tool, or null unless both are positive numbers. */
export const computeRatio = ({tool, reference}) =>
  [tool, reference].every(value => Number.isFinite(value) && value > 0) ? reference / tool : null;

export const isRatioInRange = ratio => Math.abs(ratio - 1) <= MAX_RATIO_DEVIATION + FLOAT_TOLERANCE;

const findErrorCode = readings => {
  const ratios = readings.map(computeRatio);
  if (ratios.some(ratio => ratio !== null && !isRatioInRange(ratio))) {
    return 'RATIO_OUT_OF_RANGE';
  }
  if (readings.length !== READING_COUNT || ratios.includes(null)) {
    return 'READINGS_INCOMPLETE';
  }
  return isSpreadTooWide(readings.map(reading => reading.reference)) || isSpreadTooWide(ratios)
    ? 'SPREAD_TOO_WIDE'
    : null;
};

/** `readings` are `{tool, reference}`. Exactly one of `newFactor` and `errorCode` is null. */
export const evaluateCalibration = (oldFactor, readings) => {
  const errorCode = findErrorCode(readings);
  return {
    newFactor: errorCode ? null : oldFactor * computeMean(readings.map(computeRatio)),
    errorCode,
  };
};

/** Reconciles the draft `run` with a freshly read tool state. */
export const reconcileDraft = (run, {info, psets}) => {
  const holdsOldFactor = areFactorsEqual(info.calibrationFactor, run.oldFactor);
  const holdsNewFactor =
    run.newFactor !== null && areFactorsEqual(info.calibrationFactor, run.newFactor);
  // When both factors are equal, only the date shows whether the write arrived.
  if (
    holdsNewFactor &&
    (!holdsOldFactor || info.calibrationDate === formatIsoDate(Date.parse(run.date)))
  ) {
    return {...run, state: 'applied'};
  }
  if (!holdsOldFactor || !arePsetsEqual(psets[run.slot - 1], run.pset)) {
    return {...run, state: 'failed', failureReason: 'toolChanged', newFactor: null};
  }
  return {...run, newFactor: null};
};

export const getCalibrationDueDate = (calibrationDate, appSettings) =>
  addMonths(calibrationDate, appSettings.calibrationIntervalMonths);

export const isCalibrationDue = ({calibrationDate, cyclesSinceCalibration}, appSettings) =>
  formatIsoDate(Date.now()) >= getCalibrationDueDate(calibrationDate, appSettings) ||
  cyclesSinceCalibration >= appSettings.calibrationIntervalCycles;
