import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {createRestoreTarget, planRestore} from '../../domain/restorePlan.js';
import {useThunkData} from '../../hooks/useThunkData.js';
import {selectToolState} from '../../redux/slices/connectionSlice.js';
import {selectPendingWrite} from '../../redux/slices/toolRecordsSlice.js';
import {prepareRestore} from '../../redux/thunks/restoreThunks.js';

/** Plans the write that the route's `params` name. The plan follows the tool's state. */
export const useRestorePlan = ({itemId, historyEntryId, slot, recovery}) => {
  const toolState = useSelector(selectToolState);
  const pendingWrite = useSelector(state => selectPendingWrite(state, toolState.info.serial));
  const [clearsEmptySlots, setClearsEmptySlots] = useState(false);
  const query = useThunkData(
    useCallback(
      () => prepareRestore({itemId, historyEntryId, slot, recovery}),
      [itemId, historyEntryId, slot, recovery],
    ),
  );
  const source = query.data;

  const plan = useMemo(() => {
    if (!source) {
      return null;
    }
    const target = source.target ?? createRestoreTarget(source.item, {clearsEmptySlots});
    return planRestore(toolState, target, {isRecovery: recovery !== undefined, pendingWrite});
  }, [source, toolState, clearsEmptySlots, recovery, pendingWrite]);

  return {
    query,
    plan,
    isVirtual: source?.item?.type === 'virtual',
    clearsEmptySlots,
    setClearsEmptySlots,
  };
};
