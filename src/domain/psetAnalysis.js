import {computeCapability} from './capability.js';

const BIN_COUNT = 40;
const MAX_BUCKET_COUNT = 100;

const computeHistogram = (values, {min, max}) => {
  const lowest = values.reduce((bound, value) => Math.min(bound, value), min);
  const highest = values.reduce((bound, value) => Math.max(bound, value), max);
  // The margin keeps the limits off the edges, and gives equal bounds a width.
  const margin = (highest - lowest) * 0.05 || 1;
  const start = lowest - margin;
  const end = highest + margin;
  const counts = Array(BIN_COUNT).fill(0);
  for (const value of values) {
    counts[Math.floor(((value - start) / (end - start)) * BIN_COUNT)] += 1;
  }
  return {start, end, counts};
};

/** Returns the indexes of each bucket's lowest and highest value, so that no peak is lost. */
const selectChartIndexes = values => {
  const bucketSize = Math.ceil(values.length / MAX_BUCKET_COUNT);
  const indexes = new Set();
  for (let start = 0; start < values.length; start += bucketSize) {
    const bucket = values.slice(start, start + bucketSize);
    indexes.add(start + bucket.indexOf(Math.min(...bucket)));
    indexes.add(start + bucket.indexOf(Math.max(...bucket)));
  }
  return [...indexes].sort((first, second) => first - second);
};

const countNokReasons = results => {
  const counts = new Map();
  for (const {nokReason} of results.filter(result => result.status === 'NOK')) {
    counts.set(nokReason, (counts.get(nokReason) ?? 0) + 1);
  }
  return [...counts]
    .map(([nokReason, count]) => ({nokReason, count}))
    .sort((first, second) => second.count - first.count);
};

/** Analyses the last `sampleSize` of `results` on the quantity and the limits of `finalStep`. */
export const analyzeResults = (
  results,
  finalStep,
  {sampleSize = Infinity, isOkOnly = false} = {},
) => {
  const sample = results.slice(-sampleSize);
  const quantity = finalStep.type === 'angle' ? 'angle' : 'torque';
  const values = sample
    .filter(result => !isOkOnly || result.status === 'OK')
    .map(result => result[quantity]);
  const capability = computeCapability(values, finalStep);
  const {lowerControlLimit, upperControlLimit} = capability;
  const isOutlier = value =>
    lowerControlLimit !== null && (value < lowerControlLimit || value > upperControlLimit);

  return {
    quantity,
    capability,
    histogram: computeHistogram(values, finalStep),
    chartPoints: selectChartIndexes(values).map(index => ({
      index,
      value: values[index],
      isMarked: isOutlier(values[index]),
    })),
    outlierCount: values.filter(isOutlier).length,
    nokReasons: countNokReasons(sample),
  };
};
