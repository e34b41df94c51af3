import {readCollection} from './collections.js';
import {getToolKey} from './toolRecordStorage.js';
import {calibrationRunSchema, reconcileDraft} from '../domain/calibration.js';
import {sortNewestFirst} from '../domain/dates.js';

const getDirectory = serial => `${getToolKey(serial)}/calibrations`;
const getRunKey = ({toolSerial, id}) => `${getDirectory(toolSerial)}/${id}`;

/** Resolves with `{items, damagedCount}`, newest first. */
export const readCalibrationRuns = async (documentStore, serial) => {
  const runs = await readCollection(documentStore, getDirectory(serial), calibrationRunSchema);
  return {...runs, items: sortNewestFirst(runs.items, run => run.date)};
};

/** Stores `getNewRun(storedRun)`, unless the run is no longer a draft. Resolves with the run. */
export const updateCalibrationDraft = (documentStore, run, getNewRun) =>
  documentStore.updateDocument(getRunKey(run), calibrationRunSchema, storedRun => {
    const currentRun = storedRun ?? run;
    return currentRun.state === 'draft' ? getNewRun(currentRun) : currentRun;
  });

export const reconcileStoredDrafts = async (documentStore, toolState) => {
  const {items: runs} = await readCalibrationRuns(documentStore, toolState.info.serial);
  for (const draft of runs.filter(run => run.state === 'draft')) {
    await updateCalibrationDraft(documentStore, draft, run => reconcileDraft(run, toolState));
  }
};
