export const createTorqueStep = fields => ({
  type: 'torque',
  target: 25,
  min: 22,
  max: 28,
  speedRpm: 300,
  direction: 'cw',
  ...fields,
});

export const createAngleStep = fields => ({
  type: 'angle',
  target: 90,
  min: 85,
  max: 95,
  speedRpm: 60,
  direction: 'cw',
  ...fields,
});

/** Creates a Pset that is valid on a CT-40A, and numbers its steps. */
export const createPset = ({steps = [createTorqueStep()], ...fields} = {}) => ({
  name: 'Hub bolt',
  strategy: 'single',
  units: 'Nm',
  prevailing: null,
  steps: steps.map((step, index) => ({order: index + 1, ...step})),
  ...fields,
});

/** Creates a one-step Pset with limits 2 Nm around `target`. */
export const createTorquePset = (name, target) =>
  createPset({name, steps: [createTorqueStep({target, min: target - 2, max: target + 2})]});

export const createTorqueAnglePset = name =>
  createPset({
    name,
    strategy: 'torqueAngle',
    steps: [
      createTorqueStep({target: 15, min: 13.5, max: 16.5}),
      createAngleStep({monitorWindow: {min: 22, max: 38}}),
    ],
  });

/** Returns `psetsBySlot` with `createSlotPset(slot)` in slots 1 to `slotCount`. */
export const fillSlots = (slotCount, createSlotPset) =>
  Object.fromEntries(
    Array.from({length: slotCount}, (_, index) => [index + 1, createSlotPset(index + 1)]),
  );
