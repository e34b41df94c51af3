import {evaluateCalibration} from '../../src/domain/calibration.js';

/** Returns five readings: `pairs` of [tool, reference], with the last one repeated. */
const createReadings = (...pairs) =>
  Array.from({length: 5}, (_, index) => pairs[index] ?? pairs.at(-1)).map(([tool, reference]) => ({
    tool,
    reference,
  }));

it('multiplies the old factor by the mean ratio', () => {
  expect(evaluateCalibration(1.05, createReadings([20, 20], [20, 20.5]))).toEqual({
    newFactor: expect.closeTo(1.071, 9),
    errorCode: null,
  });
});

it.each([
  ['a ratio of exactly 0.9', null, createReadings([20.1, 18.09])],
  ['a ratio of exactly 1.1', null, createReadings([20.1, 22.11])],
  ['a ratio of 0.899', 'RATIO_OUT_OF_RANGE', createReadings([20, 17.98])],
  ['a spread of exactly 5 %', null, createReadings([19.5, 19.5], [20.5, 20.5], [20, 20])],
  ['references that spread by 6 %', 'SPREAD_TOO_WIDE', createReadings([21.2, 21.2], [20, 20])],
  ['ratios that spread by 6 %', 'SPREAD_TOO_WIDE', createReadings([21.3, 20], [20, 20])],
  ['a missing reference', 'READINGS_INCOMPLETE', createReadings([20, null], [20, 20])],
  ['a tool reading of 0', 'READINGS_INCOMPLETE', createReadings([0, 0], [20, 20])],
  ['four readings', 'READINGS_INCOMPLETE', createReadings([20, 20]).slice(1)],
])('gives %s the errorCode %s', (_description, expectedCode, readings) => {
  expect(evaluateCalibration(1, readings).errorCode).toBe(expectedCode);
});
