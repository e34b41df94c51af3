import fc from 'fast-check';

import {AppError} from '../../src/domain/appError.js';
import {createBackupContent} from '../../src/domain/libraryItem.js';
import {SLOTS} from '../../src/domain/pset.js';
import {createRestoreTarget, planRestore} from '../../src/domain/restorePlan.js';
import {selectToolPsets, selectToolState} from '../../src/redux/slices/connectionSlice.js';
import {selectLiveResults} from '../../src/redux/slices/liveResultsSlice.js';
import {
  applyCalibration,
  listCalibrationRuns,
  startCalibration,
} from '../../src/redux/thunks/calibrationThunks.js';
import {reconnectTool} from '../../src/redux/thunks/connectionThunks.js';
import {loadFirmware, upgradeTool} from '../../src/redux/thunks/firmwareThunks.js';
import {activatePset, clearPset, savePset} from '../../src/redux/thunks/psetThunks.js';
import {restoreTool, unlockTool} from '../../src/redux/thunks/restoreThunks.js';
import {createFakeServices} from '../fakes/fakeServices.js';
import {createFirmwareFile} from '../fakes/fileFixtures.js';
import {createPset, createTorquePset, fillSlots} from '../fakes/psetFixtures.js';
import {createSeededRandom} from '../fakes/seededRandom.js';
import {createSimulatedTool} from '../fakes/simulatedTool.js';
import {startConnectedStore} from '../support/storeDriver.js';

/** Each resolves with the part of the tool's state that the app has reported as written. */
const OPERATIONS = {
  savePset: async ({runThunk}, {slot, torque}) => {
    await runThunk(savePset(slot, createTorquePset('Saved', torque)));
    return {[`psets.${slot - 1}`]: createTorquePset('Saved', torque)};
  },
  clearPset: async ({runThunk}, {slot}) => {
    await runThunk(clearPset(slot));
    return {[`psets.${slot - 1}`]: null};
  },
  activatePset: async ({runThunk}, {slot}) => {
    await runThunk(activatePset(slot));
    return {'info.activeSlot': slot};
  },
  unlockTool: async ({runThunk}) => {
    await runThunk(unlockTool());
    return {'info.locked': false};
  },
  restoreTool: async ({runThunk, store}, {slot, torque}) => {
    const toolState = selectToolState(store.getState());
    const psets = SLOTS.map(other => (other <= slot ? createTorquePset('Restored', torque) : null));
    await runThunk(
      restoreTool(
        planRestore(toolState, createRestoreTarget(createBackupContent({...toolState, psets}))),
      ),
    );
    return {psets, 'info.locked': false};
  },
  calibrateTool: async ({runThunk}) => {
    await runThunk(startCalibration());
    const [draft] = (await runThunk(listCalibrationRuns('SP1'))).items;
    await runThunk(
      applyCalibration(draft, {
        readings: Array(5).fill({tool: 25, reference: 25.5}),
        transducerSerial: '',
      }),
    );
    return {'info.calibrationFactor': expect.closeTo(draft.oldFactor * 1.02, 5)};
  },
  upgradeTool: async ({runThunk, store}, {torque}) => {
    const version = `3.${torque}`;
    await runThunk(
      loadFirmware(
        'file',
        createFirmwareFile({version, image: Buffer.alloc(4000, torque)}).toString('base64'),
      ),
    );
    await runThunk(upgradeTool());
    return store.getState().firmwareJob.state === 'done' ? {'info.firmwareVersion': version} : {};
  },
};

const faultArbitrary = fc.record({
  type: fc.constantFrom(
    'error',
    'dropRequest',
    'dropResponse',
    'delayResponse',
    'disconnectBefore',
    'disconnectAfter',
    'ignoreWrite',
  ),
  err: fc.constant('BUSY'),
  delayMs: fc.integer({min: 100, max: 20_000}),
  skipCount: fc.nat(8),
  count: fc.integer({min: 1, max: 3}),
});

const scenarioArbitrary = fc.record({
  seed: fc.integer({min: 1, max: 1_000_000}),
  frameLossRate: fc.constantFrom(0, 0.01, 0.05),
  steps: fc.array(
    fc.record({
      operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
      slot: fc.integer({min: 1, max: 3}),
      torque: fc.integer({min: 10, max: 38}),
      faults: fc.array(faultArbitrary, {maxLength: 2}),
      // The next connection to the same BLE id reaches a tool with another serial.
      isIdReassigned: fc.nat(5).map(value => value === 0),
    }),
    {minLength: 3, maxLength: 8},
  ),
});

/** Runs `scenario`, and calls `onReport(toolState, reportedValues)` after each reported success. */
const runScenario = async ({seed, frameLossRate, steps}, onReport) => {
  const tool = createSimulatedTool({serial: 'SP1', psetsBySlot: fillSlots(2, () => createPset())});
  const otherTool = Object.assign(createSimulatedTool({serial: 'SP2'}), {
    id: tool.id,
    isInRange: false,
  });
  const app = await startConnectedStore(tool, createFakeServices({tools: [otherTool, tool]}));
  const random = createSeededRandom(seed);

  for (const {operationName, faults, isIdReassigned, ...values} of steps) {
    tool.isFrameLost = () => random.getUniform() < frameLossRate;
    faults.forEach(tool.addFault);
    otherTool.isInRange = isIdReassigned;
    tool.emitResult();
    // runThunk throws a plain Error for a promise that would stay pending.
    await OPERATIONS[operationName](app, values).then(
      reportedValues => onReport?.(tool.state, reportedValues),
      error => expect(error).toBeInstanceOf(AppError),
    );
    await jest.advanceTimersByTimeAsync(1000);
    if (app.store.getState().connection.status === 'failed') {
      app.store.dispatch(reconnectTool());
    }
  }

  tool.clearFaults();
  tool.isFrameLost = () => false;
  otherTool.isInRange = false;
  app.store.dispatch(reconnectTool());
  await jest.advanceTimersByTimeAsync(30_000);
  const finalState = app.store.getState();
  app.closeSession();
  return {tool, otherTool, finalState};
};

const checkScenarios = (seed, checkScenario) =>
  fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), {seed, numRuns: 40});

beforeEach(() => jest.clearAllTimers());

it('never reports a write that the tool does not hold', async () => {
  let reportCount = 0;

  await checkScenarios(1, async scenario => {
    await runScenario(scenario, (toolState, reportedValues) => {
      for (const [path, value] of Object.entries(reportedValues)) {
        reportCount += 1;
        expect(toolState).toHaveProperty(path, value);
      }
    });
  });

  expect(reportCount).toBeGreaterThan(40);
});

it('sends only readInfo to a tool with another serial', async () => {
  const ops = new Set();

  await checkScenarios(2, async scenario => {
    const {otherTool} = await runScenario(scenario);
    otherTool.getRequests().forEach(({op}) => ops.add(op));
  });

  expect([...ops]).toEqual(['readInfo']);
});

it('leaves no promise or timer pending', () =>
  checkScenarios(3, async scenario => {
    await runScenario(scenario);

    expect(jest.getTimerCount()).toBe(0);
  }));

it("ends with the tool's Psets, and with each rundown counted once", () =>
  checkScenarios(4, async scenario => {
    const {tool, finalState} = await runScenario(scenario);

    expect(selectToolPsets(finalState)).toEqual(tool.state.psets);
    expect(selectLiveResults(finalState).okCount).toBe(scenario.steps.length);
  }));
