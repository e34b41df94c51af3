import {addLibraryItem, readLibraryItem, saveSnapshot} from './libraryThunks.js';
import {
  changeToolRecord,
  clearPendingWrite,
  recordToolState,
  recordWriteIntent,
} from './toolRecordThunks.js';
import {readConnectedTool, refreshToolState, writeToTool} from './toolWriteThunks.js';
import {AppError} from '../../domain/appError.js';
import {diffPrograms, hasChanges} from '../../domain/diff.js';
import {filterHistoryBySlot} from '../../domain/history.js';
import {createBackupContent} from '../../domain/libraryItem.js';
import {createRollbackTarget, createUndoTarget, planRestore} from '../../domain/restorePlan.js';
import {writeRestorePlan} from '../../protocol/restoreWrite.js';
import {isLinkError} from '../../protocol/toolSession.js';
import {readToolState, writeLocked} from '../../protocol/verifiedWrites.js';
import {readHistoryEntry} from '../../storage/historyStorage.js';
import {restoreProgressed, toolStateRead} from '../slices/connectionSlice.js';
import {selectPendingWrite} from '../slices/toolRecordsSlice.js';

/** Refuses a locked tool, which may be half-programmed; a clone of it would not be locked. */
export const backUpTool = () => async dispatch => {
  const toolState = await dispatch(readConnectedTool());
  if (toolState.info.locked) {
    throw new AppError('TOOL_LOCKED', `serial=${toolState.info.serial} has locked=true`);
  }
  return dispatch(addLibraryItem(createBackupContent(toolState)));
};

/**
 * Reads the connected tool afresh. Resolves with the library `{item}`, or with the `{target}` that
 * undoes `historyEntryId` (in `slot` only, if given) or performs `recovery` (finish or rollback).
 */
export const prepareRestore =
  ({itemId, historyEntryId, slot = null, recovery}) =>
  async (dispatch, getState, {documentStore}) => {
    const {serial, model} = (await dispatch(readConnectedTool())).info;
    if (itemId) {
      return {item: await dispatch(readLibraryItem(itemId))};
    }
    if (historyEntryId) {
      const entry = await readHistoryEntry(documentStore, serial, historyEntryId);
      return {target: createUndoTarget(filterHistoryBySlot([entry], slot)[0], model)};
    }
    const {target, snapshot} = selectPendingWrite(getState(), serial);
    return {target: recovery === 'finish' ? target : createRollbackTarget(snapshot)};
  };

const assertPlanIsWritable = ({toolState, issues: [issue], isBlockedByLock}) => {
  if (issue) {
    throw new AppError('INVALID_PSET', `slot=${issue.slot} path=${issue.path} code=${issue.code}`);
  }
  if (isBlockedByLock) {
    throw new AppError('TOOL_LOCKED', `serial=${toolState.info.serial} has locked=true`);
  }
};

/** Resolves with true when the tool is unlocked and still holds `snapshot`, as after a refused lock. */
const isToolUntouched = (client, snapshot) =>
  readToolState(client).then(
    toolState => !toolState.info.locked && !hasChanges(diffPrograms(snapshot, toolState)),
    () => false,
  );

/**
 * Writes `plan`, which must come from a read on the same `client`. The snapshot and the target are
 * stored first, so that an interrupted write can be finished or rolled back after a restart.
 */
export const applyRestorePlan =
  (client, plan, {onProgress, onWritten} = {}) =>
  async dispatch => {
    const {toolState, target, isRecovery} = plan;
    const {serial} = toolState.info;
    assertPlanIsWritable(plan);
    if (!isRecovery) {
      const {id: snapshotId} = await dispatch(saveSnapshot(toolState, target.type));
      await dispatch(
        changeToolRecord(serial, {pendingWrite: {target, snapshot: toolState, snapshotId}}),
      );
    }
    await dispatch(recordWriteIntent(serial, target));
    const newToolState = await writeRestorePlan(client, plan, onProgress).catch(async error => {
      if (!isRecovery && !isLinkError(error) && (await isToolUntouched(client, toolState))) {
        await dispatch(clearPendingWrite(serial));
      }
      throw error;
    });
    onWritten?.(newToolState);
    await dispatch(recordToolState(newToolState, 'complete'));
    await dispatch(clearPendingWrite(serial));
  };

/** Writes `reviewedPlan` to the connected tool, unless the tool has changed since the review. */
export const restoreTool = reviewedPlan => (dispatch, getState) =>
  dispatch(
    writeToTool(async (client, serial) => {
      const {target, isRecovery} = reviewedPlan;
      const onProgress = fraction => dispatch(restoreProgressed(fraction));
      onProgress(0);
      const toolState = await dispatch(refreshToolState(client));
      if (
        serial !== reviewedPlan.toolState.info.serial ||
        hasChanges(diffPrograms(reviewedPlan.toolState, toolState))
      ) {
        throw new AppError('TOOL_CHANGED', `serial=${serial} differs from the reviewed state`);
      }
      const pendingWrite = selectPendingWrite(getState(), serial);
      const plan = planRestore(toolState, target, {isRecovery, pendingWrite});
      const onWritten = newToolState => dispatch(toolStateRead(newToolState));
      await dispatch(applyRestorePlan(client, plan, {onProgress, onWritten}));
    }),
  );

/** Unlocks the connected tool as it is, and abandons its interrupted write. */
export const unlockTool = () => dispatch =>
  dispatch(
    writeToTool(async (client, serial) => {
      dispatch(toolStateRead({info: await writeLocked(client, false)}));
      await dispatch(clearPendingWrite(serial));
    }),
  );
