// formatVersion1.json holds files as version 1.0.0 stored them. Never regenerate it.
import storedFiles from './formatVersion1.json';
import {selectItemSummaries, selectToolModels} from '../../src/redux/slices/librarySlice.js';
import {selectToolRecord} from '../../src/redux/slices/toolRecordsSlice.js';
import {listCalibrationRuns} from '../../src/redux/thunks/calibrationThunks.js';
import {shareLogFile} from '../../src/redux/thunks/exportThunks.js';
import {listLogFiles} from '../../src/redux/thunks/logThunks.js';
import {openHistory} from '../../src/redux/thunks/toolRecordThunks.js';
import {createFakeServices} from '../fakes/fakeServices.js';
import {startStore} from '../support/storeDriver.js';

const startWithStoredFiles = () => {
  const services = createFakeServices({tools: []});
  for (const [path, text] of Object.entries(storedFiles)) {
    services.fileSystem.putFile(path, text);
  }
  return startStore(services);
};

it('opens each type of library item', async () => {
  const {store} = await startWithStoredFiles();

  expect(
    selectItemSummaries(store.getState())
      .map(({type}) => type)
      .sort(),
  ).toEqual(['backup', 'pset', 'snapshot', 'virtual']);
});

it('opens a learned model', async () => {
  const {store} = await startWithStoredFiles();

  expect(selectToolModels(store.getState())['CT-50X']).toEqual({
    torqueMin: 10,
    torqueMax: 50,
    maxRpm: 400,
  });
});

it('opens a tool record with an unfinished write', async () => {
  const {store} = await startWithStoredFiles();

  expect(selectToolRecord(store.getState(), 'SP1').pendingWrite.target.slots).toMatchObject([
    {slot: 2, pset: {name: 'Flange'}},
  ]);
});

it('opens the history', async () => {
  const {runThunk} = await startWithStoredFiles();

  expect((await runThunk(openHistory('SP1'))).items).toMatchObject([
    {type: 'calibration'},
    {type: 'edit'},
  ]);
});

it('opens a calibration run', async () => {
  const {runThunk} = await startWithStoredFiles();

  expect((await runThunk(listCalibrationRuns('SP1'))).items).toMatchObject([
    {state: 'applied', newFactor: 1.02},
  ]);
});

it('opens the rows of a log', async () => {
  const {services, runThunk} = await startWithStoredFiles();
  const [logFile] = (await runThunk(listLogFiles('SP1'))).items;
  const table = {
    nameParts: ['log'],
    decimalMark: '.',
    header: ['seq'],
    getRows: ([seq]) => [[seq]],
  };

  await runThunk(shareLogFile(table, logFile));

  expect(services.shareSheet.sharedFiles[0].text).toBe('\uFEFFseq\r\n1\r\n2\r\n');
});
