import {SLOTS, getMonitoredQuantity, normalizePset} from './pset.js';

const listStepFields = (step, index) => {
  const createField = (key, kind, value) => [`steps.${index}.${key}`, {kind, value}];
  const monitoredQuantity = getMonitoredQuantity(step.type);
  return [
    ...(step.order === index + 1 ? [] : [createField('order', 'text', step.order)]),
    createField('type', 'stepType', step.type),
    createField('target', step.type, step.target),
    createField('min', step.type, step.min),
    createField('max', step.type, step.max),
    createField('speedRpm', 'speed', step.speedRpm),
    createField('direction', 'direction', step.direction),
    ...Object.entries(step.monitorWindow ?? {}).map(([key, value]) =>
      createField(`monitorWindow.${key}`, monitoredQuantity, value),
    ),
  ];
};

/** Returns a Map from field path to `{kind, value}`; `kind` selects the display format. */
const flattenPset = pset => {
  if (pset === null) {
    return new Map();
  }
  const {name, strategy, units, steps, prevailing} = normalizePset(pset);
  return new Map([
    ['name', {kind: 'text', value: name}],
    ['strategy', {kind: 'strategy', value: strategy}],
    ['units', {kind: 'units', value: units}],
    ...steps.flatMap(listStepFields),
    ...Object.entries(prevailing ?? {}).map(([key, value]) => [
      `prevailing.${key}`,
      {kind: key.startsWith('torque') ? 'torque' : 'angle', value},
    ]),
  ]);
};

/** Orders the general fields first, then each step, then the prevailing window. */
const getSectionRank = path => {
  const [section, stepIndex] = path.split('.');
  if (section === 'steps') {
    return Number(stepIndex);
  }
  return section === 'prevailing' ? Number.MAX_SAFE_INTEGER : -1;
};

/**
 * Returns `{path, oldField, newField}` for each field in which `oldPset` and `newPset` differ.
 * A Pset is null for an empty slot, and a field is null where its Pset lacks it.
 */
export const diffPsets = (oldPset, newPset) => {
  const oldFields = flattenPset(oldPset);
  const newFields = flattenPset(newPset);
  return [...new Set([...newFields.keys(), ...oldFields.keys()])]
    .sort((first, second) => getSectionRank(first) - getSectionRank(second))
    .map(path => ({
      path,
      oldField: oldFields.get(path) ?? null,
      newField: newFields.get(path) ?? null,
    }))
    .filter(
      ({oldField, newField}) =>
        oldField?.value !== newField?.value || oldField?.kind !== newField?.kind,
    );
};

export const arePsetsEqual = (firstPset, secondPset) =>
  diffPsets(firstPset, secondPset).length === 0;

/**
 * Returns the changes from `oldProgram` to `newProgram`. A program is `{psets, toolSettings}`.
 * Only the settings that both programs have are compared.
 */
export const diffPrograms = (oldProgram, newProgram) => ({
  slotChanges: SLOTS.map(slot => ({
    slot,
    oldPset: oldProgram.psets[slot - 1],
    newPset: newProgram.psets[slot - 1],
  })).filter(({oldPset, newPset}) => !arePsetsEqual(oldPset, newPset)),
  settingChanges: Object.entries(newProgram.toolSettings)
    .filter(([key]) => Object.hasOwn(oldProgram.toolSettings, key))
    .map(([key, newValue]) => ({key, oldValue: oldProgram.toolSettings[key], newValue}))
    .filter(({oldValue, newValue}) => oldValue !== newValue),
});

export const hasChanges = ({slotChanges, settingChanges}) =>
  slotChanges.length + settingChanges.length > 0;
