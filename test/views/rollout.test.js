import {screen} from '@testing-library/react-native';

import {createConfigurationFile} from '../fakes/fileFixtures.js';
import {createTorquePset} from '../fakes/psetFixtures.js';
import {
  advanceTime,
  confirmWrite,
  createPhone,
  createTool,
  importFile,
  pressButton,
  renderApp,
  startPress,
  typeConfirmation,
} from '../support/appDriver.js';

const NEW_PSETS = {1: createTorquePset('Flange', 30), 2: createTorquePset('Cover', 15)};

/** Selects one tool for each of `toolOptions`, with the serials SP1, SP2 and so on. */
const renderSelection = async (...toolOptions) => {
  const tools = toolOptions.map((options, index) =>
    createTool({
      serial: `SP${index + 1}`,
      psetsBySlot: {1: createTorquePset('Flange', 12)},
      ...options,
    }),
  );
  const services = await renderApp(createPhone(tools));
  await pressButton('Library');
  await importFile(services, createConfigurationFile({psetsBySlot: NEW_PSETS}));
  await pressButton('Actions for Line 4');
  await pressButton('Roll out to tools');
  await pressButton('Select all');
  return {tools, services};
};

const compareTools = async () => {
  await pressButton('Compare');
  await advanceTime(15_000);
};

const startProgramming = async () => {
  await pressButton(/^Program \d+ tools?$/);
  await typeConfirmation('program');
  await startPress('Program');
};

const programTools = async () => {
  await startProgramming();
  await advanceTime(15_000);
};

/** Returns "serial outcome slotCount" for each row of the shared report. */
const shareOutcomes = async services => {
  await pressButton('Share');
  const rows = services.shareSheet.sharedFiles
    .pop()
    .text.trimEnd()
    .split('\r\n')
    .slice(1)
    .map(line => line.split(','));
  return rows.map(([serial, , outcome, slotCount]) => `${serial} ${outcome} ${slotCount}`.trim());
};

const renderFaultyLine = async () => {
  const app = await renderSelection({}, {model: 'CT-18P'}, {}, {}, {});
  const [outOfRangeTool, , busyTool, disconnectingTool] = app.tools;
  outOfRangeTool.isInRange = false;
  busyTool.addFault({op: 'setLocked', type: 'error', err: 'BUSY'});
  disconnectingTool.addFault({op: 'writePset', type: 'disconnectAfter'});
  await compareTools();
  await programTools();
  return app;
};

it('audits a line without writing', async () => {
  const {tools, services} = await renderSelection(
    {},
    {psetsBySlot: NEW_PSETS},
    {info: {locked: true}},
  );

  await compareTools();

  expect(await shareOutcomes(services)).toEqual(['SP1 Differs 0', 'SP2 Matches 0', 'SP3 Locked 0']);
  expect(
    tools.flatMap(tool => tool.getRequests()).filter(({op}) => !op.startsWith('read')),
  ).toEqual([]);
});

it('opens the diff of a tool that differs', async () => {
  await renderSelection({});
  await compareTools();

  await pressButton(/SP1/);
  await pressButton(/Flange/);

  expect(screen.getByText('12.00 Nm → 30.00 Nm')).toBeOnTheScreen();
});

it('continues past tools that are out of range, incompatible, busy or disconnect', async () => {
  const {services} = await renderFaultyLine();

  expect(await shareOutcomes(services)).toEqual([
    'SP1 Unreachable 0',
    'SP2 Incompatible 0',
    'SP3 Failed 0',
    'SP4 Failed · Unfinished write',
    'SP5 Programmed 2',
  ]);
});

it('names only the tool that was left locked', async () => {
  await renderFaultyLine();

  expect(screen.getByText('Unfinished, may be locked: SP4')).toBeOnTheScreen();
});

it('finishes the failed tools on a retry', async () => {
  const {tools} = await renderFaultyLine();

  await pressButton('Retry failed tools');
  await advanceTime(5000);

  for (const {state} of tools.slice(2)) {
    expect(state.psets.slice(0, 2)).toEqual(Object.values(NEW_PSETS));
    expect(state.info.locked).toBe(false);
  }
  expect(
    screen.getByText(/Run a test rundown on each changed tool: SP3, SP4, SP5/),
  ).toBeOnTheScreen();
});

it('skips a tool that changed since it was compared', async () => {
  const {tools, services} = await renderSelection({}, {});
  await compareTools();
  tools[0].state.psets[9] = createTorquePset('Unreviewed', 20);

  await programTools();

  expect(await shareOutcomes(services)).toEqual(['SP1 Skipped 0', 'SP2 Programmed 2']);
});

it('stops between tools on Cancel', async () => {
  const {services} = await renderSelection({}, {});
  await compareTools();
  await startProgramming();

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(await shareOutcomes(services)).toEqual(['SP1 Programmed 2', 'SP2 Differs 0']);
});

it('continues after its screen is left', async () => {
  const {tools} = await renderSelection({}, {}, {});
  await compareTools();
  await startProgramming();

  await pressButton('Back');
  await advanceTime(5000);

  expect(tools[2].state.psets[0]).toEqual(NEW_PSETS[1]);
});

it('offers no retry for a tool that was rolled back on its Dashboard', async () => {
  const {tools} = await renderSelection({});
  tools[0].addFault({op: 'writePset', type: 'disconnectAfter'});
  await compareTools();
  await programTools();
  for (const name of ['Back', 'Back', /SP1/, 'Roll back']) {
    await pressButton(name);
  }
  await confirmWrite('SP1');

  for (const name of ['Done', 'Back', 'Show']) {
    await pressButton(name);
  }

  expect(screen.getByText('Not compared')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry failed tools'})).toBeNull();
});
