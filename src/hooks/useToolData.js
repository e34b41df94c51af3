import {useSelector} from 'react-redux';

import {useThunkData} from './useThunkData.js';
import {selectIsConnected} from '../redux/slices/connectionSlice.js';

/** Like useThunkData, for data from the tool: it loads again after each reconnect. */
export const useToolData = (createThunk, revision) =>
  useThunkData(createThunk, {isEnabled: useSelector(selectIsConnected), revision});
