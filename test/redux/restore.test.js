import {isDeepStrictEqual} from 'node:util';

import {createBackupContent} from '../../src/domain/libraryItem.js';
import {createRestoreTarget, planRestore} from '../../src/domain/restorePlan.js';
import {selectToolState} from '../../src/redux/slices/connectionSlice.js';
import {selectItemSummaries} from '../../src/redux/slices/librarySlice.js';
import {selectPendingWrite} from '../../src/redux/slices/toolRecordsSlice.js';
import {saveSnapshot, shareLibraryItem} from '../../src/redux/thunks/libraryThunks.js';
import {backUpTool, prepareRestore, restoreTool} from '../../src/redux/thunks/restoreThunks.js';
import {createTorquePset} from '../fakes/psetFixtures.js';
import {createSimulatedTool} from '../fakes/simulatedTool.js';
import {createToolState} from '../fakes/toolState.js';
import {startConnectedStore} from '../support/storeDriver.js';

const OLD_TOOL = {
  serial: 'SP2',
  psetsBySlot: {
    1: createTorquePset('Cleared', 12),
    2: createTorquePset('Changed', 14),
    3: createTorquePset('Same', 16),
  },
};
const SOURCE_STATE = createToolState({
  serial: 'SP1',
  psetsBySlot: {
    2: createTorquePset('Changed', 30),
    3: createTorquePset('Same', 16),
    32: createTorquePset('Added', 20),
  },
  settings: {buzzerEnabled: false},
});
const TARGET = createRestoreTarget(
  createBackupContent({...SOURCE_STATE, toolSettings: SOURCE_STATE.settings}),
);

const getProgram = ({psets, settings}) => JSON.parse(JSON.stringify({psets, settings}));
const OLD_PROGRAM = getProgram(createToolState(OLD_TOOL));
const NEW_PROGRAM = getProgram(SOURCE_STATE);

const writeTarget = ({store, runThunk}, target = TARGET, options = {}) =>
  runThunk(restoreTool(planRestore(selectToolState(store.getState()), target, options)));

const connectOldTool = async () => {
  const tool = createSimulatedTool(OLD_TOOL);
  return {tool, app: await startConnectedStore(tool)};
};

const classifyState = state => {
  if (state.info.locked) {
    return 'locked';
  }
  return [OLD_PROGRAM, NEW_PROGRAM].some(program => isDeepStrictEqual(getProgram(state), program))
    ? 'consistent'
    : 'half-programmed';
};

const countRestoreRequests = async () => {
  const {tool, app} = await connectOldTool();
  const earlierCount = tool.getRequests().length;
  await writeTarget(app);
  return tool.getRequests().length - earlierCount;
};

/** Interrupts a restore at each request in turn, and restarts the app after each. */
const interruptAtEachRequest = async faultType => {
  const requestCount = await countRestoreRequests();
  const outcomes = [];
  for (let skipCount = 0; skipCount < requestCount; skipCount++) {
    const {tool, app} = await connectOldTool();
    tool.addFault({type: faultType, skipCount});
    await expect(writeTarget(app)).rejects.toMatchObject({code: 'DISCONNECTED'});
    app.closeSession();
    outcomes.push({tool, app: await startConnectedStore(tool, app.services)});
  }
  return outcomes;
};

describe.each(['disconnectBefore', 'disconnectAfter'])('%s at each request', faultType => {
  it('leaves the tool unchanged, fully restored or locked', async () => {
    const outcomes = await interruptAtEachRequest(faultType);

    expect(new Set(outcomes.map(({tool}) => classifyState(tool.state)))).toEqual(
      new Set(['consistent', 'locked']),
    );
  });

  it.each([
    ['finish', NEW_PROGRAM, null],
    ['rollback', OLD_PROGRAM, 1],
  ])(
    'gives exactly the expected 32 slots after %s',
    async (recovery, expectedProgram, activeSlot) => {
      const outcomes = await interruptAtEachRequest(faultType);
      const startedOutcomes = outcomes.filter(({tool}) => tool.getRequests('setLocked').length > 0);
      expect(startedOutcomes.length).toBeGreaterThan(10);

      for (const {tool, app} of startedOutcomes) {
        const {target} = await app.runThunk(prepareRestore({recovery}));
        await writeTarget(app, target, {isRecovery: true});

        expect(getProgram(tool.state)).toEqual(expectedProgram);
        expect(tool.state.info).toMatchObject({locked: false, activeSlot});
      }
    },
  );
});

it('writes only the slots and settings that differ', async () => {
  const {tool, app} = await connectOldTool();

  await writeTarget(app);

  expect(tool.getRequests('writePset').map(({slot}) => slot)).toEqual([2, 32]);
  expect(tool.getRequests('writeSettings')[0].settings).toEqual({buzzerEnabled: false});
});

it.each(['writePset', 'clearPset', 'writeSettings'])(
  'stays locked when the tool ignores %s',
  async op => {
    const {tool, app} = await connectOldTool();
    tool.addFault({op, type: 'ignoreWrite'});

    await expect(writeTarget(app)).rejects.toMatchObject({code: 'VERIFY_FAILED'});

    expect(tool.state.info.locked).toBe(true);
  },
);

it('does not start when the snapshot cannot be saved', async () => {
  const {tool, app} = await connectOldTool();
  app.services.fileSystem.shouldFail = operationName => operationName === 'writeText';

  await expect(writeTarget(app)).rejects.toMatchObject({code: 'FILE_WRITE_FAILED'});

  expect(tool.getRequests('setLocked')).toEqual([]);
});

it('does not start when the tool has changed since the review', async () => {
  const {tool, app} = await connectOldTool();
  tool.state.psets[9] = createTorquePset('Unreviewed', 20);

  await expect(writeTarget(app)).rejects.toMatchObject({code: 'TOOL_CHANGED'});
});

it('does not let a write of some slots unlock a tool that another phone left locked', async () => {
  const {tool, app} = await connectOldTool();
  tool.state.info.locked = true;

  await expect(
    writeTarget(app, {...TARGET, slots: TARGET.slots.slice(0, 2)}),
  ).rejects.toMatchObject({code: 'TOOL_LOCKED'});
});

it("prunes to the newest 10 snapshots, and keeps the user's backup and that of an unfinished write", async () => {
  const {tool, app} = await connectOldTool();
  const backup = await app.runThunk(backUpTool());
  tool.addFault({op: 'writePset', type: 'error', err: 'BUSY'});
  await Promise.allSettled([writeTarget(app)]);
  const {snapshotId} = selectPendingWrite(app.store.getState(), 'SP2');

  const laterIds = [];
  for (let index = 0; index < 12; index++) {
    jest.advanceTimersByTime(1000);
    const toolState = {
      ...selectToolState(app.store.getState()),
      toolSettings: {headlightSeconds: index},
    };
    laterIds.unshift((await app.runThunk(saveSnapshot(toolState, 'upgrade'))).id);
  }

  expect(selectItemSummaries(app.store.getState()).map(({id}) => id)).toEqual([
    ...laterIds.slice(0, 10),
    snapshotId,
    backup.id,
  ]);
});

it('keeps one snapshot of repeated attempts on an unchanged tool', async () => {
  const {tool, app} = await connectOldTool();
  tool.addFault({op: 'setLocked', type: 'error', err: 'BUSY', count: 3});

  for (let attempt = 0; attempt < 3; attempt++) {
    await Promise.allSettled([writeTarget(app)]);
  }

  expect(selectItemSummaries(app.store.getState())).toHaveLength(1);
});

it('keeps the pending write when the lock took effect and only its retry was refused', async () => {
  const {tool, app} = await connectOldTool();
  tool.addFault({op: 'setLocked', type: 'dropResponse'});
  tool.addFault({op: 'setLocked', type: 'error', err: 'BUSY'});

  await Promise.allSettled([writeTarget(app)]);

  expect(selectPendingWrite(app.store.getState(), 'SP2')).toMatchObject({target: TARGET});
});

it('does not back up a locked tool', async () => {
  const {tool, app} = await connectOldTool();
  tool.state.info.locked = true;

  await expect(app.runThunk(backUpTool())).rejects.toMatchObject({code: 'TOOL_LOCKED'});
});

describe("recovery beside another phone's unfinished write", () => {
  const interruptWrite = async ({tool, app}, target) => {
    tool.addFault({op: 'writePset', type: 'error', err: 'BUSY'});
    await Promise.allSettled([writeTarget(app, target)]);
  };

  const recoverWrite = async (app, recovery) =>
    writeTarget(app, (await app.runThunk(prepareRestore({recovery}))).target, {isRecovery: true});

  it('keeps the lock after a rollback to a locked snapshot', async () => {
    const {tool, app} = await connectOldTool();
    tool.state.info.locked = true;
    await interruptWrite({tool, app}, TARGET);

    await recoverWrite(app, 'rollback');

    expect(tool.state.info.locked).toBe(true);
  });

  it('keeps the lock after a finish that does not cover a slot changed meanwhile', async () => {
    const {tool, app} = await connectOldTool();
    await interruptWrite({tool, app}, {...TARGET, slots: TARGET.slots.slice(0, 2)});
    tool.state.psets[9] = createTorquePset('Foreign', 20);

    await recoverWrite(app, 'finish');

    expect(tool.state.info.locked).toBe(true);
  });
});

describe('snapshot of a locked tool', () => {
  const saveLockedSnapshot = ({store, runThunk}) => {
    const toolState = selectToolState(store.getState());
    return runThunk(saveSnapshot({...toolState, info: {...toolState.info, locked: true}}, 'reset'));
  };

  it('leaves the tool that it is restored to locked', async () => {
    const {tool, app} = await connectOldTool();

    await writeTarget(app, createRestoreTarget(await saveLockedSnapshot(app)));

    expect(tool.state.info.locked).toBe(true);
  });

  it('cannot be shared', async () => {
    const {app} = await connectOldTool();
    const {id} = await saveLockedSnapshot(app);

    await expect(app.runThunk(shareLibraryItem(id))).rejects.toMatchObject({
      code: 'LOCKED_SNAPSHOT',
    });
  });
});
