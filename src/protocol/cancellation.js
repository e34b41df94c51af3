import {AppError, throwIfAborted} from '../domain/appError.js';

const TICK_MS = 1000;

/**
 * Calls `onTimeout` after `timeoutMs`, and returns the function that prevents it. It counts ticks,
 * so that time in the background, where timers are suspended, does not use up the timeout.
 */
export const startForegroundTimeout = (onTimeout, timeoutMs) => {
  let remainingMs = timeoutMs;
  const intervalId = setInterval(() => {
    remainingMs -= TICK_MS;
    if (remainingMs <= 0) {
      clearInterval(intervalId);
      onTimeout();
    }
  }, TICK_MS);
  return () => clearInterval(intervalId);
};

/** Runs `runTask(scopeSignal)`. `scopeSignal` is aborted with `signal`, and when the task ends. */
export const runInAbortScope = async (signal, runTask) => {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortScope = () => controller.abort();
  signal?.addEventListener('abort', abortScope);
  try {
    return await runTask(controller.signal);
  } finally {
    signal?.removeEventListener('abort', abortScope);
    abortScope();
  }
};

/**
 * Calls `subscribe(resolve, reject)`, and the unsubscribe function that it returns once the
 * promise has settled. Rejects with CANCELLED on `signal`, and with TIMEOUT after `timeoutMs`.
 */
export const waitForEvent = (subscribe, {signal, timeoutMs}) =>
  runInAbortScope(
    signal,
    scopeSignal =>
      new Promise((resolve, reject) => {
        const handleTimeout = () =>
          reject(new AppError('TIMEOUT', `no event within timeoutMs=${timeoutMs}`));
        const stopTimeout = timeoutMs && startForegroundTimeout(handleTimeout, timeoutMs);
        const unsubscribe = subscribe(resolve, reject);
        scopeSignal.addEventListener('abort', () => {
          stopTimeout?.();
          unsubscribe();
          reject(new AppError('CANCELLED', 'signal was aborted before the event'));
        });
      }),
  );

export const waitForDelay = (delayMs, signal) => {
  const startTimer = resolve => {
    const timeoutId = setTimeout(resolve, delayMs);
    return () => clearTimeout(timeoutId);
  };
  return waitForEvent(startTimer, {signal});
};
