import {
  DIRECTIONS,
  MAX_PSET_NAME_LENGTH,
  MAX_STEP_COUNT,
  STEP_TYPES,
  STRATEGIES,
  getFinalStep,
  getMonitoredQuantity,
} from './pset.js';
import {isValidName} from './text.js';
import {TORQUE_UNITS, roundTorque} from './units.js';

const MIN_SPEED_RPM = 50;
const MAX_TARGET_ANGLE = 9999;
// The smallest difference between two values; turns an exclusive limit into an inclusive one.
const RESOLUTION = 0.001;

/** The rating of an unknown model: every positive torque and every speed from 50 rpm. */
export const UNKNOWN_RATING = {torqueMin: RESOLUTION, torqueMax: Infinity, maxRpm: Infinity};

const getValueAbove = value => roundTorque(value + RESOLUTION);
const getValueBelow = value => roundTorque(value - RESOLUTION);
const isInRange = (value, {min, max}) => value !== null && value >= min && value <= max;

const checkRange = (path, value, range) =>
  isInRange(value, range) ? [] : [{path, code: value === null ? 'notANumber' : 'range', range}];

const checkOption = (path, value, options) =>
  options.includes(value) ? [] : [{path, code: 'unknownOption'}];

const checkName = name =>
  isValidName(name, MAX_PSET_NAME_LENGTH) ? [] : [{path: 'name', code: 'psetName'}];

export const getTorqueRange = ({torqueMin, torqueMax}) => ({
  quantity: 'torque',
  min: Math.max(torqueMin, RESOLUTION),
  max: torqueMax,
});

export const getSpeedRange = ({maxRpm}) => ({quantity: 'speed', min: MIN_SPEED_RPM, max: maxRpm});

const checkLimits = (path, {type, target, min, max}, rating) => {
  const isTorque = type === 'torque';
  const range = isTorque
    ? getTorqueRange(rating)
    : {quantity: 'angle', min: RESOLUTION, max: Infinity};
  const targetRange = isTorque ? range : {...range, max: MAX_TARGET_ANGLE};
  const isTargetValid = isInRange(target, targetRange);
  return [
    ...checkRange(`${path}.target`, target, targetRange),
    ...checkRange(`${path}.min`, min, isTargetValid ? {...range, max: target} : range),
    ...checkRange(`${path}.max`, max, isTargetValid ? {...range, min: target} : range),
  ];
};

/** Checks 0 <= lower.value < upper.value <= max. `lower` and `upper` are `{path, value}`. */
const checkWindow = (lower, upper, {quantity, max}) => {
  const lowerRange = {quantity, min: 0, max: getValueBelow(max)};
  const validLowerValue = isInRange(lower.value, lowerRange) ? lower.value : 0;
  return [
    ...checkRange(lower.path, lower.value, lowerRange),
    ...checkRange(upper.path, upper.value, {quantity, min: getValueAbove(validLowerValue), max}),
  ];
};

const checkMonitorWindow = (path, {type, monitorWindow}, rating) => {
  if (!monitorWindow) {
    return [];
  }
  const quantity = getMonitoredQuantity(type);
  return checkWindow(
    {path: `${path}.min`, value: monitorWindow.min},
    {path: `${path}.max`, value: monitorWindow.max},
    {quantity, max: quantity === 'torque' ? rating.torqueMax : Infinity},
  );
};

const checkSpeed = (path, speedRpm, rating) =>
  speedRpm === null || Number.isInteger(speedRpm)
    ? checkRange(path, speedRpm, getSpeedRange(rating))
    : [{path, code: 'notAnInteger', range: getSpeedRange(rating)}];

const checkStep = (path, step, rating) => [
  ...checkOption(`${path}.type`, step.type, STEP_TYPES),
  ...checkLimits(path, step, rating),
  ...checkSpeed(`${path}.speedRpm`, step.speedRpm, rating),
  ...checkOption(`${path}.direction`, step.direction, DIRECTIONS),
  ...checkMonitorWindow(`${path}.monitorWindow`, step, rating),
];

const checkStepSequence = ({strategy, steps}) => {
  const stepTypes = steps.map(step => step.type).join(',');
  if (steps.length < 1 || steps.length > MAX_STEP_COUNT) {
    return [{path: 'strategy', code: 'stepCount'}];
  }
  if (steps.some((step, index) => step.order !== index + 1)) {
    return [{path: 'strategy', code: 'stepOrder'}];
  }
  if (strategy === 'single' && stepTypes !== 'torque') {
    return [{path: 'strategy', code: 'singleSteps'}];
  }
  if (strategy === 'torqueAngle' && stepTypes !== 'torque,angle') {
    return [{path: 'strategy', code: 'torqueAngleSteps'}];
  }
  if (strategy === 'prevailing' && !stepTypes.endsWith('torque')) {
    return [{path: `steps.${steps.length - 1}.type`, code: 'finalStepType'}];
  }
  return [];
};

const checkPrevailingWindow = (pset, rating) => {
  const {strategy, prevailing} = pset;
  if ((strategy === 'prevailing') !== (prevailing !== null)) {
    return [{path: 'strategy', code: 'prevailingWindow'}];
  }
  if (prevailing === null) {
    return [];
  }
  const finalStep = getFinalStep(pset);
  const hasFinalMin =
    finalStep?.type === 'torque' && isInRange(finalStep.min, getTorqueRange(rating));
  const getField = key => ({path: `prevailing.${key}`, value: prevailing[key]});
  return [
    ...checkWindow(getField('angleStart'), getField('angleEnd'), {
      quantity: 'angle',
      max: Infinity,
    }),
    ...checkWindow(getField('torqueMin'), getField('torqueMax'), {
      quantity: 'torque',
      max: hasFinalMin ? getValueBelow(finalStep.min) : rating.torqueMax,
    }),
  ];
};

/**
 * Returns the rule violations of `pset` on a tool with `rating` ({torqueMin, torqueMax, maxRpm}),
 * each as `{path, code, range?}`. `range` is `{quantity, min, max}`, inclusive, torque in Nm.
 * A number that is null stands for an input that could not be parsed.
 */
export const validatePset = (pset, rating) => [
  ...checkName(pset.name),
  ...checkOption('strategy', pset.strategy, STRATEGIES),
  ...checkOption('units', pset.units, TORQUE_UNITS),
  ...checkStepSequence(pset),
  ...pset.steps.flatMap((step, index) => checkStep(`steps.${index}`, step, rating)),
  ...checkPrevailingWindow(pset, rating),
];

const checkRatedStep = (path, step, rating) => {
  const torqueRange = getTorqueRange(rating);
  // The values of an unknown step type may be torques.
  const torqueKeys = step.type === 'angle' ? [] : ['target', 'min', 'max'];
  const monitorKeys = step.type === 'angle' && step.monitorWindow ? ['min', 'max'] : [];
  return [
    ...torqueKeys.flatMap(key => checkRange(`${path}.${key}`, step[key], torqueRange)),
    ...monitorKeys.flatMap(key =>
      checkRange(`${path}.monitorWindow.${key}`, step.monitorWindow[key], {...torqueRange, min: 0}),
    ),
    ...checkRange(`${path}.speedRpm`, step.speedRpm, getSpeedRange(rating)),
  ];
};

/** Returns only the violations of `rating`: the check for a Pset that a tool has already held. */
export const validateRatedValues = (pset, rating) => [
  ...pset.steps.flatMap((step, index) => checkRatedStep(`steps.${index}`, step, rating)),
  ...(pset.prevailing ? ['torqueMin', 'torqueMax'] : []).flatMap(key =>
    checkRange(`prevailing.${key}`, pset.prevailing[key], {...getTorqueRange(rating), min: 0}),
  ),
];
