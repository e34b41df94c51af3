import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {convertToScreenError} from './screenError.js';
import {showErrorToast, showSuccessToast} from '../components/ToastHost.js';
import {AppError, serializeError} from '../domain/appError.js';

const DOUBLE_TAP_MS = 500;

/**
 * Runs a screen's actions one at a time: a double tap starts one, and a later action is refused
 * with an error. Pass the result to Screen, which shows the progress and the error.
 */
export const useOperation = () => {
  const dispatch = useDispatch();
  const isMountedRef = useRef(false);
  const startMsRef = useRef(null);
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
    if (startMsRef.current !== null) {
      if (Date.now() - startMsRef.current > DOUBLE_TAP_MS) {
        setError(serializeError(new AppError('OPERATION_PENDING', 'isPending=true')));
      }
      return;
    }
    startMsRef.current = Date.now();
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
    startMsRef.current = null;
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
