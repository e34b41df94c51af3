import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

import {startToolScan} from '../redux/thunks/appThunks.js';

/** Scans while the screen is focused and not `isPaused`. Returns `{status, tools}`. */
export const useToolScan = ({isPaused = false} = {}) => {
  const dispatch = useDispatch();
  const [scan, setScan] = useState({status: 'starting', tools: []});
  useFocusEffect(
    useCallback(
      () => (isPaused ? undefined : dispatch(startToolScan(setScan))),
      [dispatch, isPaused],
    ),
  );
  return isPaused ? {status: 'paused', tools: []} : scan;
};
