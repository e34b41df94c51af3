import {saveSnapshot} from './libraryThunks.js';
import {retrieveAndVerifyLogs, retrieveLogs} from './logThunks.js';
import {clearPendingWrite} from './toolRecordThunks.js';
import {refreshToolState, runRecordedWrite, writeToTool} from './toolWriteThunks.js';
import {throwIfAborted} from '../../domain/appError.js';
import {getUnixSeconds, getUtcOffsetMinutes} from '../../domain/dates.js';
import {SLOTS, countPsets} from '../../domain/pset.js';
import {isClockWrong} from '../../domain/toolInfo.js';
import {assertReadBack, readToolState, verifyInfo} from '../../protocol/verifiedWrites.js';
import {toolStateRead} from '../slices/connectionSlice.js';

export const readToolInfo =
  () =>
  async (dispatch, getState, {toolSession}) =>
    toolSession.getClient().readInfo();

export const setToolClock = () => dispatch =>
  dispatch(
    writeToTool(async client => {
      await client.setClock({
        currentTimestamp: getUnixSeconds(),
        utcOffsetMinutes: getUtcOffsetMinutes(),
      });
      const info = await verifyInfo(client, 'currentTimestamp', newInfo => !isClockWrong(newInfo));
      dispatch(toolStateRead({info}));
    }),
  );

/** Saves a snapshot and the logs, then resets. `options` are those of retrieveLogs. */
export const resetTool = options => dispatch =>
  dispatch(
    writeToTool(async (client, serial) => {
      await dispatch(saveSnapshot(await dispatch(refreshToolState(client)), 'reset'));
      await dispatch(retrieveAndVerifyLogs(options));
      // The first retrieval can take minutes, during which the tool still runs.
      await dispatch(retrieveLogs(options));
      throwIfAborted(options.signal);
      options.onProgress({isResetting: true});

      const resetAndReadBack = async () => {
        await client.resetToFactory();
        const toolState = await readToolState(client);
        assertReadBack(countPsets(toolState.psets) === 0, 'psets after resetToFactory');
        return toolState;
      };
      await dispatch(
        runRecordedWrite(
          {type: 'reset', slots: SLOTS.map(slot => ({slot, pset: null}))},
          resetAndReadBack,
        ),
      );
      await dispatch(clearPendingWrite(serial));
    }),
  );
