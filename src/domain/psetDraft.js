/*
 * A draft is a Pset while it is being edited. Each of its number fields holds either a number, the
 * exact value (torque in Nm), or a string, the text that the user typed in the draft's units.
 */
import {parseDecimal} from './decimal.js';
import {getMonitoredQuantity} from './pset.js';
import {TORQUE_UNITS, convertToNm} from './units.js';

const EMPTY_MONITOR_WINDOW = {min: '', max: ''};
const EMPTY_PREVAILING_WINDOW = {angleStart: '', angleEnd: '', torqueMin: '', torqueMax: ''};

export const hasFixedSteps = strategy => strategy === 'single' || strategy === 'torqueAngle';

export const createStepDraft = (type, direction = 'cw') => ({
  type,
  target: '',
  min: '',
  max: '',
  speedRpm: '',
  direction,
  monitorWindow: {...EMPTY_MONITOR_WINDOW},
});

const convertStepToDraft = ({type, target, min, max, speedRpm, direction, monitorWindow}) => ({
  type,
  target,
  min,
  max,
  speedRpm,
  direction,
  monitorWindow: {...EMPTY_MONITOR_WINDOW, ...monitorWindow},
});

/** Creates the draft of `pset`, or of a new Pset in `defaultUnits` when `pset` is null. */
export const createPsetDraft = (pset, defaultUnits) => ({
  name: pset?.name ?? '',
  strategy: pset?.strategy ?? 'single',
  units: TORQUE_UNITS.includes(pset?.units) ? pset.units : defaultUnits,
  steps: pset?.steps.map(convertStepToDraft) ?? [createStepDraft('torque')],
  prevailing: {...EMPTY_PREVAILING_WINDOW, ...pset?.prevailing},
});

/** Returns the value of a number field (torque in Nm), or null when its text is not a number. */
export const resolveNumberField = (field, quantity, units) => {
  if (typeof field === 'number') {
    return field;
  }
  const value = parseDecimal(field);
  return value !== null && quantity === 'torque' ? convertToNm(value, units) : value;
};

const mapNumberFields = ({steps, prevailing}, mapField) => ({
  steps: steps.map(({type, target, min, max, speedRpm, direction, monitorWindow}) => ({
    type,
    target: mapField(target, type),
    min: mapField(min, type),
    max: mapField(max, type),
    speedRpm: mapField(speedRpm, 'speed'),
    direction,
    monitorWindow: {
      min: mapField(monitorWindow.min, getMonitoredQuantity(type)),
      max: mapField(monitorWindow.max, getMonitoredQuantity(type)),
    },
  })),
  prevailing: {
    angleStart: mapField(prevailing.angleStart, 'angle'),
    angleEnd: mapField(prevailing.angleEnd, 'angle'),
    torqueMin: mapField(prevailing.torqueMin, 'torque'),
    torqueMax: mapField(prevailing.torqueMax, 'torque'),
  },
});

export const isBlankField = field => typeof field === 'string' && field.trim() === '';

export const hasMonitorWindow = ({monitorWindow}) =>
  ![monitorWindow.min, monitorWindow.max].every(isBlankField);

export const hasStepValues = step =>
  hasMonitorWindow(step) || ![step.target, step.min, step.max, step.speedRpm].every(isBlankField);

/** Returns the Pset of `draft`, with null for each number that cannot be parsed. */
export const resolvePsetDraft = draft => {
  const {name, strategy, units} = draft;
  const {steps, prevailing} = mapNumberFields(draft, (field, quantity) =>
    resolveNumberField(field, quantity, units),
  );
  return {
    name: name.trim(),
    strategy,
    units,
    steps: steps.map(({monitorWindow, ...step}, index) => ({
      order: index + 1,
      ...step,
      ...(hasMonitorWindow(draft.steps[index]) && {monitorWindow}),
    })),
    prevailing: strategy === 'prevailing' ? prevailing : null,
  };
};

/** Changes the units, and keeps the Nm value of every torque field. */
export const changeDraftUnits = (draft, units) => ({
  ...draft,
  ...mapNumberFields(
    draft,
    (field, quantity) => resolveNumberField(field, quantity, draft.units) ?? field,
  ),
  units,
});

/** Returns the step drafts that `strategy` needs, reusing those of `steps` that fit. */
export const getStepsForStrategy = (steps, strategy) => {
  if (!hasFixedSteps(strategy)) {
    return steps;
  }
  const torqueStep = steps.findLast(step => step.type === 'torque') ?? createStepDraft('torque');
  // An angle step before the torque step is a run-in or a back-off, not a final angle.
  const laterSteps = steps.slice(steps.indexOf(torqueStep) + 1);
  const angleStep =
    laterSteps.findLast(step => step.type === 'angle') ??
    createStepDraft('angle', torqueStep.direction);
  return strategy === 'single' ? [torqueStep] : [torqueStep, angleStep];
};
