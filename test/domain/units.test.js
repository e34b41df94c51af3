import fc from 'fast-check';

import {parseDecimal} from '../../src/domain/decimal.js';
import {TORQUE_UNITS, convertRangeFromNm, convertToNm} from '../../src/domain/units.js';

it.each([
  ['Nm', 100],
  ['ftLb', 135.582],
  ['inLb', 11.299],
])('converts 100 %s to %d Nm', (units, expectedNm) => {
  expect(convertToNm(100, units)).toBe(expectedNm);
});

it('converts a range to limits that are inside it when typed', () => {
  const property = fc.property(
    fc.integer({min: 1, max: 200_000}),
    fc.constantFrom(...TORQUE_UNITS),
    (minMilliNm, units) => {
      const range = {min: minMilliNm / 1000, max: (minMilliNm + 500) / 1000};
      const {min, max} = convertRangeFromNm(range, units);

      expect(convertToNm(parseDecimal(min.toFixed(2)), units)).toBeGreaterThanOrEqual(range.min);
      expect(convertToNm(parseDecimal(max.toFixed(2)), units)).toBeLessThanOrEqual(range.max);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 500});
});
