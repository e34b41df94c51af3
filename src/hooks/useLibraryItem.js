import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import {useThunkData} from './useThunkData.js';
import {selectItemSummary} from '../redux/slices/librarySlice.js';
import {readLibraryItem} from '../redux/thunks/libraryThunks.js';

/** Reads the whole item, and again after each save. Returns a query of useThunkData. */
export const useLibraryItem = itemId => {
  const summary = useSelector(state => selectItemSummary(state, itemId));
  return useThunkData(
    useCallback(() => readLibraryItem(itemId), [itemId]),
    {revision: summary},
  );
};
