import {screen} from '@testing-library/react-native';

import {createConfigurationFile} from '../fakes/fileFixtures.js';
import {createTorquePset} from '../fakes/psetFixtures.js';
import {
  chooseOption,
  confirmWrite,
  connectToTool,
  importFile,
  pressButton,
  renderConnectedApp,
  restartApp,
  typeConfirmation,
} from '../support/appDriver.js';

const renderReview = async fileFields => {
  const app = await renderConnectedApp({
    tileName: 'Backup / Restore',
    psetsBySlot: {1: createTorquePset('Flange', 20), 3: createTorquePset('Local', 12)},
  });
  const psetsBySlot = {1: createTorquePset('Flange', 30), 2: createTorquePset('Cover', 15)};
  await importFile(app.services, createConfigurationFile({psetsBySlot, ...fileFields}));
  await pressButton(/^Line 4/);
  return app;
};

const getTargets = tool => tool.state.psets.slice(0, 3).map(pset => pset?.steps[0].target ?? null);

it('opens a changed slot into its old and new values', async () => {
  await renderReview();

  await pressButton(/Pset 1 · Flange/);

  expect(screen.getByText('20.00 Nm → 30.00 Nm')).toBeOnTheScreen();
});

it('lists a setting that the tool lacks as skipped', async () => {
  await renderReview({settings: {gyroEnabled: true}});

  expect(screen.getByLabelText('gyroEnabled: Skipped: not on this tool')).toBeOnTheScreen();
});

it.each([
  ['SP400102', true],
  [' sp400101 ', false],
])('with %j typed, Write has disabled=%s', async (text, disabled) => {
  await renderReview();
  await pressButton('Write to SP400101');

  await typeConfirmation(text);

  expect(screen.getByRole('button', {name: 'Write', disabled})).toBeOnTheScreen();
});

it.each([
  ['Keep on tool', [30, 15, 12]],
  ['Clear on tool', [30, 15, null]],
])(
  'applies "%s" to the empty slots of a virtual configuration',
  async (optionName, expectedTargets) => {
    const {tool} = await renderReview();
    await chooseOption(optionName);

    await confirmWrite();

    expect(getTargets(tool)).toEqual(expectedTargets);
  },
);

it("blocks a backup with a torque outside the tool's range", async () => {
  await renderReview({
    kind: 'backup',
    toolModel: 'CT-80A',
    psetsBySlot: {4: createTorquePset('Wheel', 70)},
  });

  expect(
    screen.getByText('Pset 4 · Step 1 · Target: Must be from 8.00 to 40.00 Nm.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Write to SP400101'})).toBeDisabled();
});

it.each([
  ['Finish', [30, 15, 12]],
  ['Roll back', [20, null, 12]],
])(
  'offers "%s" on the Dashboard after an interruption and a restart',
  async (actionName, expectedTargets) => {
    const {tool, services} = await renderReview();
    tool.addFault({op: 'writePset', type: 'disconnectAfter'});
    await confirmWrite();
    await restartApp(services);
    await connectToTool();

    await pressButton(actionName);
    await confirmWrite();

    expect(getTargets(tool)).toEqual(expectedTargets);
    expect(tool.state.info.locked).toBe(false);
  },
);

it('unlocks a tool that another phone left locked, after a warning', async () => {
  const {tool} = await renderConnectedApp({info: {locked: true}});
  await pressButton('Unlock as it is');
  expect(screen.getByText(/tighten to a wrong torque/)).toBeOnTheScreen();

  await pressButton('Unlock as it is');

  expect(tool.state.info.locked).toBe(false);
});
