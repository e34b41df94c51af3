/** Runs the fake timers until `promise` settles, and returns it. Throws when it never would. */
export const runUntilSettled = async (promise, {timeoutMs = 3_600_000} = {}) => {
  const deadlineMs = Date.now() + timeoutMs;
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) {
      throw new Error(`promise is still pending with timerCount=${jest.getTimerCount()}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
};
