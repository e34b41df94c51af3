import {Platform} from 'react-native';

/** Declares the tests of `declareTests` only in the Jest project of `platform`. */
export const describeOnPlatform = (platform, declareTests) => {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
};

/** Advances the fake timers by `elapsedMs` and returns the value or error of `promise`, or 'pending'. */
export const getOutcomeAfter = async (elapsedMs, promise) => {
  let outcome = 'pending';
  const setOutcome = value => {
    outcome = value;
  };
  promise.then(setOutcome, setOutcome);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return outcome;
};
