import {v4 as createUuid} from 'uuid';

import {saveSnapshot} from './libraryThunks.js';
import {recordWriteIntent} from './toolRecordThunks.js';
import {refreshToolState, runCancellableJob, runRecordedWrite} from './toolWriteThunks.js';
import {AppError, serializeError} from '../../domain/appError.js';
import {findUpgradeBlocker, getVersionKey, parseFirmwareFile} from '../../domain/firmwareFile.js';
import {activateImage, transferImage} from '../../protocol/upgrade.js';
import {selectToolInfo} from '../slices/connectionSlice.js';
import {
  firmwareJobChanged,
  firmwareJobReset,
  firmwareLoaded,
  firmwareUnloaded,
  selectFirmwareJob,
  selectIsUpgrading,
} from '../slices/firmwareSlice.js';

export const loadFirmware =
  (fileName, base64) =>
  async (dispatch, getState, {jobContext}) => {
    const {header, bytes} = await parseFirmwareFile(base64);
    if (selectIsUpgrading(getState())) {
      throw new AppError('WRITE_IN_PROGRESS', `fileName=${fileName} was opened during an upgrade`);
    }
    jobContext.firmwareBytes = bytes;
    dispatch(firmwareLoaded({...header, id: createUuid(), fileName}));
  };

export const unloadFirmware =
  () =>
  (dispatch, getState, {jobContext}) => {
    jobContext.firmwareBytes = null;
    dispatch(firmwareUnloaded());
  };

const installImage =
  signal =>
  async (dispatch, getState, {toolSession, jobContext}) => {
    const job = selectFirmwareJob(getState());
    const {kind, version, crc32, sizeBytes} = job;
    const versionKey = getVersionKey(kind);
    const firstClient = toolSession.getClient();
    const toolState = await dispatch(refreshToolState(firstClient));
    const blocker = findUpgradeBlocker(job, toolState.info);
    if (blocker) {
      throw blocker;
    }
    await dispatch(saveSnapshot(toolState, 'upgrade'));

    const client = await transferImage(toolSession, firstClient, {
      image: {kind, version, crc32, bytes: jobContext.firmwareBytes},
      signal,
      onProgress: progress =>
        dispatch(
          firmwareJobChanged({
            ...progress,
            state: progress.sentBytes === sizeBytes ? 'verifying' : 'transferring',
          }),
        ),
    });

    const intent = {type: 'upgrade', sourceName: job.fileName, info: {[versionKey]: version}};
    const isSameVersion = toolState.info[versionKey] === version;
    await activateImage(toolSession, client, {
      // Each reconnect reads the tool and consumes the intent.
      onBeforeReboot: () => dispatch(recordWriteIntent(toolState.info.serial, intent)),
      isSameVersion,
      hasNewVersion: () => selectToolInfo(getState())[versionKey] === version,
    });
    // Installing the same version leaves no difference from which the history would get an entry.
    if (isSameVersion) {
      await dispatch(runRecordedWrite(intent, () => ({})));
    }
  };

/** Installs the loaded file. The outcome goes to the job's state, since it outlives its screen. */
export const upgradeTool = () => dispatch =>
  dispatch(
    runCancellableJob(async signal => {
      dispatch(firmwareJobReset());
      dispatch(firmwareJobChanged({state: 'transferring'}));
      try {
        await dispatch(installImage(signal));
        dispatch(firmwareJobChanged({state: 'done'}));
      } catch (error) {
        dispatch(
          error.code === 'CANCELLED'
            ? firmwareJobReset()
            : firmwareJobChanged({state: 'failed', error: serializeError(error)}),
        );
      }
    }),
  );
