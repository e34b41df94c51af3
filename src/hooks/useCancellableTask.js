import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

/**
 * `runTask(createThunk)` dispatches `createThunk({signal, onProgress})`. `progress` is null while
 * idle, and `{}` before the first report. Leaving the screen cancels the task.
 */
export const useCancellableTask = () => {
  const dispatch = useDispatch();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask = async createThunk => {
    controllerRef.current = new AbortController();
    setProgress({});
    try {
      await dispatch(createThunk({signal: controllerRef.current.signal, onProgress: setProgress}));
    } finally {
      setProgress(null);
    }
  };

  return {progress, runTask, cancelTask: () => controllerRef.current.abort()};
};
