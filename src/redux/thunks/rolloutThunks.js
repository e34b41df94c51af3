import {readDistributableItem} from './libraryThunks.js';
import {applyRestorePlan} from './restoreThunks.js';
import {recordToolState} from './toolRecordThunks.js';
import {runCancellableJob} from './toolWriteThunks.js';
import {AppError, serializeError} from '../../domain/appError.js';
import {getIsoDateTime} from '../../domain/dates.js';
import {hasChanges} from '../../domain/diff.js';
import {attributeChanges, createWriteIntent} from '../../domain/history.js';
import {createRestoreTarget, planRestore} from '../../domain/restorePlan.js';
import {canCompareAgain, createRolloutEntry, getComparisonStatus} from '../../domain/rollout.js';
import {runWithToolClient} from '../../protocol/toolSession.js';
import {readProgram} from '../../protocol/verifiedWrites.js';
import {selectIsWriting} from '../slices/connectionSlice.js';
import {
  rolloutCreated,
  rolloutEntryChanged,
  rolloutPassChanged,
  selectRollout,
} from '../slices/rolloutSlice.js';
import {selectPendingWrite} from '../slices/toolRecordsSlice.js';

/** Connects to the tool of `entry`, reads it, and resolves with `runTask(client, toolState)`. */
const visitTool =
  ({id, serial}, runTask) =>
  (dispatch, getState, {toolLink, device}) =>
    runWithToolClient(toolLink, {id, serial}, async (client, info) => {
      const removeForegroundListener = device.addForegroundListener(client.restartTimeouts);
      client.waitForDisconnect().then(removeForegroundListener);
      const toolState = {info, ...(await readProgram(client))};
      await dispatch(recordToolState(toolState));
      return runTask(client, toolState);
    });

/** Updates each of `entries` with the result of `processEntry`. Cancel stops between two tools. */
const runPass = (kind, entries, processEntry) => dispatch =>
  dispatch(
    runCancellableJob(async signal => {
      for (const [index, entry] of entries.entries()) {
        if (signal.aborted) {
          break;
        }
        const {serial} = entry;
        dispatch(rolloutPassChanged({kind, serial, fraction: index / entries.length}));
        dispatch(
          rolloutEntryChanged({
            serial,
            error: null,
            verifiedAt: null,
            ...(await dispatch(processEntry(entry))),
          }),
        );
      }
      dispatch(rolloutPassChanged(null));
    }),
  );

const compareEntry = entry => async (dispatch, getState) => {
  const {target} = selectRollout(getState());
  try {
    const plan = await dispatch(
      visitTool(entry, (client, toolState) => planRestore(toolState, target)),
    );
    const status = getComparisonStatus(plan);
    return {status, plan, ...(status === 'matches' && {verifiedAt: getIsoDateTime()})};
  } catch (error) {
    return {status: 'unreachable', plan: null, error: serializeError(error)};
  }
};

const programEntry = entry => async (dispatch, getState) => {
  const {target, toolState: comparedState} = entry.plan;
  const getSnapshotId = () => selectPendingWrite(getState(), entry.serial)?.snapshotId ?? null;
  const earlierSnapshotId = getSnapshotId();
  // An earlier attempt of this rollout stored the write, and nobody has resolved it since.
  const isRecovery = entry.snapshotId !== null && entry.snapshotId === earlierSnapshotId;

  const writeTarget = async (client, toolState) => {
    const explainedWrite = createWriteIntent(isRecovery ? target : {type: target.type});
    if (hasChanges(attributeChanges(comparedState, toolState, explainedWrite).externalChanges)) {
      return {status: 'changed', snapshotId: toolState.info.locked ? entry.snapshotId : null};
    }
    if (toolState.info.locked && !isRecovery) {
      return {status: 'locked'};
    }
    const pendingWrite = selectPendingWrite(getState(), entry.serial);
    await dispatch(
      applyRestorePlan(client, planRestore(toolState, target, {isRecovery, pendingWrite})),
    );
    return {status: 'programmed', snapshotId: null, verifiedAt: getIsoDateTime()};
  };

  try {
    return await dispatch(visitTool(entry, writeTarget));
  } catch (error) {
    const isOwnWrite = isRecovery || getSnapshotId() !== earlierSnapshotId;
    return {
      status: 'failed',
      error: serializeError(error),
      snapshotId: isOwnWrite ? getSnapshotId() : null,
    };
  }
};

export const compareRolloutTools = () => (dispatch, getState) =>
  dispatch(
    runPass('compare', selectRollout(getState()).entries.filter(canCompareAgain), compareEntry),
  );

/** Replaces the present rollout with one of the library item `itemId` to `tools` ({id, serial}). */
export const createRollout =
  ({itemId, tools, clearsEmptySlots}) =>
  async (dispatch, getState) => {
    const target = createRestoreTarget(await dispatch(readDistributableItem(itemId)), {
      type: 'rollout',
      clearsEmptySlots,
    });
    if (selectIsWriting(getState())) {
      throw new AppError('WRITE_IN_PROGRESS', `itemId=${itemId} would replace a running rollout`);
    }
    dispatch(rolloutCreated({itemId, target, entries: tools.map(createRolloutEntry)}));
  };

/** Programs `entries` that differ, or finishes those that failed. */
export const programRolloutTools = entries => runPass('program', entries, programEntry);
