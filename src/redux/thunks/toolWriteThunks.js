import {acquireWakeLock} from './appThunks.js';
import {recordToolState, recordWriteIntent} from './toolRecordThunks.js';
import {AppError} from '../../domain/appError.js';
import {readToolState} from '../../protocol/verifiedWrites.js';
import {
  selectIsWriting,
  selectToolInfo,
  selectToolState,
  toolStateRead,
  writingChanged,
} from '../slices/connectionSlice.js';

/** Reads the connected tool into the store and its record. Resolves with the tool state. */
export const refreshToolState = (client, writeOutcome) => async dispatch => {
  const toolState = await readToolState(client);
  dispatch(toolStateRead(toolState));
  await dispatch(recordToolState(toolState, writeOutcome));
  return toolState;
};

/** Runs `runWrite` with the screen kept on, or rejects when another write is running. */
const runExclusiveWrite = runWrite => async (dispatch, getState) => {
  if (selectIsWriting(getState())) {
    throw new AppError('WRITE_IN_PROGRESS', 'isWriting=true');
  }
  dispatch(writingChanged(true));
  const releaseWakeLock = dispatch(acquireWakeLock());
  try {
    return await runWrite();
  } finally {
    releaseWakeLock();
    dispatch(writingChanged(false));
  }
};

/** Runs `runJob(signal)` as the exclusive write. It outlives its screen, and cancelJob aborts it. */
export const runCancellableJob =
  runJob =>
  (dispatch, getState, {jobContext}) =>
    dispatch(
      runExclusiveWrite(() => {
        jobContext.controller = new AbortController();
        return runJob(jobContext.controller.signal);
      }),
    );

export const cancelJob =
  () =>
  (dispatch, getState, {jobContext}) =>
    jobContext.controller?.abort();

/** Like refreshToolState, but rejects during a write, when the tool's state is transient. */
export const readConnectedTool =
  () =>
  (dispatch, getState, {toolSession}) =>
    dispatch(runExclusiveWrite(() => dispatch(refreshToolState(toolSession.getClient()))));

/**
 * Runs `runWrite(client, serial)` on the connected tool. A failure leaves the tool's state unknown,
 * so it is read again: at once if the tool answers, otherwise by the reconnect.
 */
export const writeToTool =
  runWrite =>
  (dispatch, getState, {toolSession}) =>
    dispatch(
      runExclusiveWrite(async () => {
        const client = toolSession.getClient();
        try {
          return await runWrite(client, selectToolInfo(getState()).serial);
        } catch (error) {
          await (error.code === 'TIMEOUT'
            ? client.closeConnection()
            : dispatch(refreshToolState(client, 'failed')).catch(client.closeConnection));
          throw error;
        }
      }),
    );

/**
 * Records `intent`, runs `runWrite`, and stores the parts of the tool state that it resolves with.
 * Call inside writeToTool.
 */
export const runRecordedWrite = (intent, runWrite) => async (dispatch, getState) => {
  await dispatch(recordWriteIntent(selectToolInfo(getState()).serial, intent));
  dispatch(toolStateRead(await runWrite()));
  await dispatch(recordToolState(selectToolState(getState()), 'complete'));
};
