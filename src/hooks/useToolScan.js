import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

import {startToolScan} from '../redux/thunks/appThunks.js';

/** Scans while the screen is focused and `isEnabled`. Returns `{status, tools}`. */
export const useToolScan = (isEnabled = true) => {
  const dispatch = useDispatch();
  const [scan, setScan] = useState({status: 'starting', tools: []});
  useFocusEffect(
    useCallback(
      () => (isEnabled ? dispatch(startToolScan(setScan)) : undefined),
      [dispatch, isEnabled],
    ),
  );
  return scan;
};
