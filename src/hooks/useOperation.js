import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {showErrorToast, showSuccessToast} from '../components/ToastHost.js';
import {AppError, serializeError} from '../domain/appError.js';

/** Returns what a screen shows for `error`: null for a cancellation. Logs a defect. */
export const convertToScreenError = error => {
  if (!(error instanceof AppError)) {
    console.error(error);
  }
  return error.code === 'CANCELLED' ? null : serializeError(error);
};

/**
 * Runs a screen's actions one at a time, so that a double tap starts one. Pass the result to
 * Screen, which shows the progress and the error.
 */
export const useOperation = () => {
  const dispatch = useDispatch();
  const isMountedRef = useRef(false);
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [finishedCount, setFinishedCount] = useState(0);
  const [error, setError] = useState(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const runOperation = useCallback(async runTask => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await runTask();
    } catch (taskError) {
      const screenError = convertToScreenError(taskError);
      setError(screenError);
      if (screenError && !isMountedRef.current) {
        showErrorToast(screenError);
      }
    }
    isRunningRef.current = false;
    setIsPending(false);
    setFinishedCount(count => count + 1);
  }, []);

  const runThunk = (thunk, successMessage) =>
    runOperation(async () => {
      await dispatch(thunk);
      if (successMessage) {
        showSuccessToast(successMessage);
      }
    });

  return {
    runOperation,
    runThunk,
    isPending,
    finishedCount,
    error,
    showError: shownError => setError(convertToScreenError(shownError)),
    clearError: () => setError(null),
  };
};
