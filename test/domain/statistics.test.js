import {computeCapability, getCapabilityVerdict} from '../../src/domain/capability.js';
import {analyzeResults} from '../../src/domain/psetAnalysis.js';
import {fillIdleDays} from '../../src/domain/usageStatistics.js';

const LIMITS = {min: 0, max: 12};

describe('computeCapability', () => {
  it('gives the control limits of NIST/SEMATECH e-Handbook 6.3.2.2', () => {
    const flowRates = [49.6, 47.6, 49.9, 51.3, 47.8, 51.2, 52.6, 52.4, 53.6, 52.1];

    expect(computeCapability(flowRates, LIMITS)).toMatchObject({
      mean: expect.closeTo(50.81, 6),
      lowerControlLimit: expect.closeTo(45.8159, 4),
      upperControlLimit: expect.closeTo(55.8041, 4),
    });
  });

  it('uses the moving range for Cp and Cpk, and the standard deviation for Pp and Ppk', () => {
    expect(computeCapability([2, 3, 4], LIMITS)).toMatchObject({
      cp: expect.closeTo(2.256, 6),
      cpk: expect.closeTo(1.128, 6),
      pp: 2,
      ppk: 1,
    });
  });

  it.each([
    ['no values', [], {mean: null, standardDeviation: null, upperControlLimit: null}],
    ['one value', [5], {mean: 5, standardDeviation: null, upperControlLimit: null}],
    [
      'constant values',
      Array(50).fill(0.1),
      {mean: 0.1, standardDeviation: 0, upperControlLimit: 0.1},
    ],
  ])('has no indices for %s', (_description, values, expected) => {
    expect(computeCapability(values, LIMITS)).toMatchObject({
      ...expected,
      cp: null,
      cpk: null,
      pp: null,
      ppk: null,
    });
  });

  it('stays accurate for large values with a small spread', () => {
    expect(computeCapability([1e9 + 0.25, 1e9 + 0.5, 1e9 + 0.75], LIMITS).standardDeviation).toBe(
      0.25,
    );
  });
});

it.each([
  [{sampleCount: 29, cpk: 2, ppk: 2}, 'tooFew'],
  [{sampleCount: 30, cpk: 1.33, ppk: 1.33}, 'capable'],
  [{sampleCount: 30, cpk: 2, ppk: 1.32}, 'notCapable'],
])('gives %j the verdict %s', (capability, expectedVerdict) => {
  expect(getCapabilityVerdict(capability)).toBe(expectedVerdict);
});

describe('analyzeResults', () => {
  const results = Array.from({length: 5000}, (_, index) => ({
    torque: index === 1234 ? 11 : 5 + (index % 2) / 10,
    angle: 90,
    status: 'OK',
  }));

  it('keeps a single outlier in the reduced chart points', () => {
    const {chartPoints} = analyzeResults(results, {type: 'torque', ...LIMITS});

    expect(chartPoints.filter(point => point.isMarked)).toEqual([
      {index: 1234, value: 11, isMarked: true},
    ]);
  });

  it('analyses the angle when the final step is an angle step', () => {
    expect(analyzeResults(results, {type: 'angle', min: 85, max: 95}).capability.mean).toBe(90);
  });
});

describe('fillIdleDays', () => {
  const dailyCycles = [
    ['2026-12-31', 5],
    ['2027-01-02', 7],
  ];
  const getCounts = toolDate => fillIdleDays(dailyCycles, toolDate).map(day => day.cycleCount);

  it("includes idle days up to the tool's date", () => {
    expect(getCounts('2027-01-03')).toEqual([5, 0, 7, 0]);
  });

  it('ends at the last active day of a tool that has been idle for months', () => {
    expect(getCounts('2027-06-01')).toEqual([5, 0, 7]);
  });
});
