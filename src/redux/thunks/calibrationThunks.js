import {v4 as createUuid} from 'uuid';

import {
  readConnectedTool,
  refreshToolState,
  runRecordedWrite,
  writeToTool,
} from './toolWriteThunks.js';
import {AppError} from '../../domain/appError.js';
import {
  FACTOR_DECIMAL_COUNT,
  READING_COUNT,
  areFactorsEqual,
  evaluateCalibration,
  reconcileDraft,
} from '../../domain/calibration.js';
import {formatIsoDate, getIsoDateTime} from '../../domain/dates.js';
import {roundToDecimals} from '../../domain/decimal.js';
import {verifyInfo} from '../../protocol/verifiedWrites.js';
import {readCalibrationRuns, updateCalibrationDraft} from '../../storage/calibrationStorage.js';

export const listCalibrationRuns =
  serial =>
  (dispatch, getState, {documentStore}) =>
    readCalibrationRuns(documentStore, serial);

const updateDraft =
  (draft, getNewRun) =>
  (dispatch, getState, {documentStore}) =>
    updateCalibrationDraft(documentStore, draft, getNewRun);

/** Stores an empty draft for the connected tool's active Pset. */
export const startCalibration = () => async dispatch => {
  const {info, psets} = await dispatch(readConnectedTool());
  if (!psets[info.activeSlot - 1]) {
    throw new AppError('NO_ACTIVE_PSET', `activeSlot=${info.activeSlot} holds no Pset`);
  }
  const draft = {
    id: createUuid(),
    toolSerial: info.serial,
    toolModel: info.model,
    slot: info.activeSlot,
    pset: psets[info.activeSlot - 1],
    readings: Array(READING_COUNT).fill({tool: null, reference: null}),
    transducerSerial: '',
    oldFactor: info.calibrationFactor,
    newFactor: null,
    date: getIsoDateTime(),
    state: 'draft',
    failureReason: null,
  };
  await dispatch(updateDraft(draft, () => draft));
};

/** `entries` are `{readings, transducerSerial}`. They are frozen once Apply has started. */
export const saveCalibrationEntries = (draft, entries) =>
  updateDraft(draft, run => (run.newFactor === null ? {...run, ...entries} : run));

export const discardCalibration = draft =>
  updateDraft(draft, run => ({...run, state: 'failed', failureReason: 'discarded'}));

const writeFactor = async (client, {newFactor: calibrationFactor, date}) => {
  const calibrationDate = formatIsoDate(Date.parse(date));
  await client.writeCalibration({calibrationFactor, calibrationDate});
  const isExpected = info =>
    areFactorsEqual(info.calibrationFactor, calibrationFactor) &&
    info.calibrationDate === calibrationDate;
  return {info: await verifyInfo(client, `calibrationFactor=${calibrationFactor}`, isExpected)};
};

/** The factor comes from the draft's oldFactor and is absolute, so a retry cannot apply it twice. */
export const applyCalibration = (draft, entries) => dispatch =>
  dispatch(
    writeToTool(async client => {
      const {newFactor, errorCode} = evaluateCalibration(draft.oldFactor, entries.readings);
      if (errorCode) {
        throw new AppError(errorCode, `readings of id=${draft.id} are rejected`);
      }
      const toolState = await dispatch(refreshToolState(client));
      const {state} = await dispatch(updateDraft(draft, run => reconcileDraft(run, toolState)));
      if (state === 'failed') {
        throw new AppError('CALIBRATION_OUTDATED', `factor or Pset changed during id=${draft.id}`);
      }
      if (state === 'applied') {
        return;
      }
      const changes = {
        ...entries,
        newFactor: roundToDecimals(newFactor, FACTOR_DECIMAL_COUNT),
        date: getIsoDateTime(),
      };
      await dispatch(updateDraft(draft, run => ({...run, ...changes})));
      // Recording the new tool state reconciles the draft, which marks it applied.
      const intent = {type: 'calibration', info: {calibrationFactor: changes.newFactor}};
      await dispatch(runRecordedWrite(intent, () => writeFactor(client, changes)));
    }),
  );
