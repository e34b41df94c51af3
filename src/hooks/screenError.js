import {AppError, serializeError} from '../domain/appError.js';

/** Returns what a screen shows for `error`: null for a cancellation. Logs a defect. */
export const convertToScreenError = error => {
  if (!(error instanceof AppError)) {
    console.error(error);
  }
  return error.code === 'CANCELLED' ? null : serializeError(error);
};
