const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Creates a deterministic Lehmer random number generator from the positive integer `seed`. */
export const createSeededRandom = seed => {
  let state = (seed * MULTIPLIER) % MODULUS;

  /** Returns a value between 0 and 1, both exclusive. */
  const getUniform = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };

  const getNormal = (mean, standardDeviation) =>
    mean +
    standardDeviation *
      Math.sqrt(-2 * Math.log(getUniform())) *
      Math.cos(2 * Math.PI * getUniform());

  return {getUniform, getNormal};
};
