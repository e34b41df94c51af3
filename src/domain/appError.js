/**
 * An expected failure. Screens show the translation of `code`, interpolated with `params`;
 * `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

/** Returns the serializable part of `error` that a screen needs to describe it. */
export const serializeError = error =>
  error instanceof AppError
    ? {code: error.code, params: error.params}
    : {code: 'UNEXPECTED', params: {}};

/** Throws CANCELLED when the optional AbortSignal `signal` is aborted. */
export const throwIfAborted = signal => {
  if (signal?.aborted) {
    throw new AppError('CANCELLED', 'signal is aborted');
  }
};
