import {sumValues} from './arrays.js';

// d2 for moving ranges of two values.
const D2 = 1.128;

export const MIN_CAPABILITY_INDEX = 1.33;
export const MIN_SAMPLE_COUNT = 30;

const computeMoments = values => {
  // Offsets from the first value stay accurate for large values, and are exactly 0 for equal ones.
  const offsets = values.map(value => value - values[0]);
  const meanOffset = sumValues(offsets) / values.length;
  const squaredDeviations = offsets.map(offset => (offset - meanOffset) ** 2);
  const movingRanges = values.slice(1).map((value, index) => Math.abs(value - values[index]));
  return {
    mean: values[0] + meanOffset,
    standardDeviation: Math.sqrt(sumValues(squaredDeviations) / (values.length - 1)),
    withinSigma: sumValues(movingRanges) / movingRanges.length / D2,
  };
};

/**
 * Returns the capability of `values`, in time order, against the limits `min` and `max`. Cp and Cpk
 * use the mean moving range; Pp and Ppk the sample standard deviation. An undefined figure is null.
 */
export const computeCapability = (values, {min, max}) => {
  const hasSpread = values.length >= 2;
  const {mean, standardDeviation, withinSigma} = hasSpread
    ? computeMoments(values)
    : {mean: values[0] ?? null, standardDeviation: null, withinSigma: null};
  const hasLimits = Number.isFinite(min) && Number.isFinite(max);
  const computePotentialIndex = sigma =>
    hasLimits && sigma > 0 ? (max - min) / (6 * sigma) : null;
  const computeCriticalIndex = sigma =>
    hasLimits && sigma > 0 ? Math.min(max - mean, mean - min) / (3 * sigma) : null;

  return {
    sampleCount: values.length,
    mean,
    standardDeviation,
    cp: computePotentialIndex(withinSigma),
    cpk: computeCriticalIndex(withinSigma),
    pp: computePotentialIndex(standardDeviation),
    ppk: computeCriticalIndex(standardDeviation),
    lowerControlLimit: hasSpread ? mean - 3 * withinSigma : null,
    upperControlLimit: hasSpread ? mean + 3 * withinSigma : null,
  };
};

/** Returns tooFew, noSpread, capable or notCapable. */
export const getCapabilityVerdict = ({sampleCount, cpk, ppk}) => {
  if (sampleCount < MIN_SAMPLE_COUNT) {
    return 'tooFew';
  }
  if (cpk === null || ppk === null) {
    return 'noSpread';
  }
  return Math.min(cpk, ppk) >= MIN_CAPABILITY_INDEX ? 'capable' : 'notCapable';
};
