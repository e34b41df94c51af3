import {AppError, throwIfAborted} from '../domain/appError.js';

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
 * promise has settled. Aborting `signal` rejects with CANCELLED.
 */
export const waitForEvent = (subscribe, signal) =>
  runInAbortScope(
    signal,
    scopeSignal =>
      new Promise((resolve, reject) => {
        const unsubscribe = subscribe(resolve, reject);
        scopeSignal.addEventListener('abort', () => {
          unsubscribe();
          reject(new AppError('CANCELLED', 'signal was aborted before the event'));
        });
      }),
  );

export const waitForDelay = (delayMs, signal) =>
  waitForEvent(resolve => {
    const timeoutId = setTimeout(resolve, delayMs);
    return () => clearTimeout(timeoutId);
  }, signal);
