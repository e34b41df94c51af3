import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {convertToScreenError} from './screenError.js';

/**
 * Dispatches `createThunk(signal)` while `isEnabled`, and again when `createThunk` or `revision`
 * changes. `data` is undefined until the first load, and stays during later ones.
 */
export const useThunkData = (createThunk, {isEnabled = true, revision} = {}) => {
  const dispatch = useDispatch();
  const [data, setData] = useState();
  const [error, setError] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    setError(null);
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    dispatch(createThunk(signal)).then(
      newData => !signal.aborted && setData(newData),
      loadError => !signal.aborted && setError(convertToScreenError(loadError)),
    );
    return () => controller.abort();
  }, [dispatch, createThunk, isEnabled, revision, reloadCount]);

  return {data, error, isEnabled, reloadData: () => setReloadCount(count => count + 1)};
};
