import {validatePset, validateRatedValues} from '../../src/domain/psetValidation.js';
import {createAngleStep, createPset, createTorqueStep} from '../fakes/psetFixtures.js';

const RATING = {torqueMin: 8, torqueMax: 40, maxRpm: 545};
const WINDOW = {angleStart: 0, angleEnd: 360, torqueMin: 0, torqueMax: 5};

const createMultiStepPset = (...steps) => createPset({strategy: 'multiStep', steps});
const createPrevailingPset = (window, steps) =>
  createPset({strategy: 'prevailing', prevailing: {...WINDOW, ...window}, steps});

it.each([
  [
    'limits at the ends of the rated range',
    createMultiStepPset(createTorqueStep({min: 8, max: 40, speedRpm: 545})),
  ],
  [
    'min, target and max that are equal',
    createMultiStepPset(createTorqueStep({min: 25, max: 25, speedRpm: 50})),
  ],
  ['an angle target of 9999', createMultiStepPset(createAngleStep({target: 9999, max: 10_005}))],
  ['a prevailing window from 0, below the rated minimum', createPrevailingPset()],
  ['a name of 20 code points', createPset({name: '🔩'.repeat(20)})],
])('accepts %s', (_description, pset) => {
  expect(validatePset(pset, RATING)).toEqual([]);
});

it.each([
  ['a blank name', 'name', createPset({name: ' '})],
  ['a name of 21 characters', 'name', createPset({name: 'x'.repeat(21)})],
  ['min above target', 'steps.0.min', createMultiStepPset(createTorqueStep({min: 26}))],
  ['max below target', 'steps.0.max', createMultiStepPset(createTorqueStep({max: 24}))],
  ['min below the rated range', 'steps.0.min', createMultiStepPset(createTorqueStep({min: 7.999}))],
  [
    'max above the rated range',
    'steps.0.max',
    createMultiStepPset(createTorqueStep({max: 40.001})),
  ],
  ['49 rpm', 'steps.0.speedRpm', createMultiStepPset(createTorqueStep({speedRpm: 49}))],
  [
    'a speed above maxRpm',
    'steps.0.speedRpm',
    createMultiStepPset(createTorqueStep({speedRpm: 546})),
  ],
  [
    'a fractional speed',
    'steps.0.speedRpm',
    createMultiStepPset(createTorqueStep({speedRpm: 100.5})),
  ],
  [
    'an unknown direction',
    'steps.0.direction',
    createMultiStepPset(createTorqueStep({direction: 'left'})),
  ],
  [
    'an angle target of 10000',
    'steps.0.target',
    createMultiStepPset(createAngleStep({target: 10_000, max: 10_000})),
  ],
  ['an angle min of 0', 'steps.0.min', createMultiStepPset(createAngleStep({min: 0}))],
  [
    'an empty monitor window',
    'steps.0.monitorWindow.max',
    createMultiStepPset(createTorqueStep({monitorWindow: {min: 5, max: 5}})),
  ],
  [
    'a torque window above the rated maximum',
    'steps.0.monitorWindow.max',
    createMultiStepPset(createAngleStep({monitorWindow: {min: 0, max: 41}})),
  ],
  ['no steps', 'strategy', createMultiStepPset()],
  ['9 steps', 'strategy', createMultiStepPset(...Array(9).fill(createTorqueStep()))],
  ['single with an angle step', 'strategy', createPset({steps: [createAngleStep()]})],
  ['torqueAngle with one step', 'strategy', createPset({strategy: 'torqueAngle'})],
  ['prevailing without a window', 'strategy', createPset({strategy: 'prevailing'})],
  [
    'prevailing with a final angle step',
    'steps.0.type',
    createPrevailingPset({}, [createAngleStep()]),
  ],
  ['angleEnd equal to angleStart', 'prevailing.angleEnd', createPrevailingPset({angleStart: 360})],
  [
    "torqueMax equal to the final step's min",
    'prevailing.torqueMax',
    createPrevailingPset({torqueMax: 22}),
  ],
])('reports %s at %s', (_description, expectedPath, pset) => {
  expect(validatePset(pset, RATING).map(issue => issue.path)).toEqual([expectedPath]);
});

it('validateRatedValues reports the rating and no other rule', () => {
  const pset = createPset({name: '', steps: [createTorqueStep({min: 30, max: 45})]});

  expect(validateRatedValues(pset, RATING).map(issue => issue.path)).toEqual(['steps.0.max']);
});
