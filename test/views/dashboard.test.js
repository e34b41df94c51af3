import {screen} from '@testing-library/react-native';

import {createPset, createTorquePset} from '../fakes/psetFixtures.js';
import {
  advanceTime,
  createPhone,
  createTool,
  leaveRange,
  pressButton,
  renderApp,
  renderConnectedApp,
  returnToRange,
  runAndAdvance,
} from '../support/appDriver.js';

it("shows the tool's model, firmware, battery and active Pset", async () => {
  await renderConnectedApp({psetsBySlot: {3: createPset()}});

  for (const text of ['SP400101', 'CT-40A', 'Firmware 2.4.1', 'Battery 86%', '3 · Hub bolt']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('follows status events', async () => {
  const {tool} = await renderConnectedApp();

  await runAndAdvance(() => tool.emitStatus({batteryPct: 12}));

  expect(screen.getByText('Battery 12%')).toBeOnTheScreen();
});

it("flashes the tool's lights", async () => {
  const {tool} = await renderConnectedApp();

  await pressButton('Flash the tool’s lights');

  expect(tool.state.identifyCount).toBe(1);
});

it('reads the tool again after a reconnect', async () => {
  const {tool} = await renderConnectedApp({psetsBySlot: {1: createPset()}});
  await leaveRange(tool);
  await advanceTime(60_000);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  tool.state.psets[0] = createTorquePset('Flange', 30);
  await returnToRange(tool);

  expect(screen.getByText('1 · Flange')).toBeOnTheScreen();
});

it('refuses another serial that answers at the same BLE id', async () => {
  const {tool} = await renderConnectedApp();
  await leaveRange(tool);

  tool.state.info.serial = 'SP999999';
  await returnToRange(tool);

  expect(screen.getByText(/Tool SP999999 answered instead of SP400101/)).toBeOnTheScreen();
  expect(tool.isConnected()).toBe(false);
});

it('offers another attempt when the first connection fails', async () => {
  const tool = createTool();
  await renderApp(createPhone([tool]));
  tool.isInRange = false;
  await pressButton(/SP400101/);
  await screen.findByText(/Could not connect/);

  tool.isInRange = true;
  await pressButton('Try again');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('disconnects when the user goes back', async () => {
  const {tool} = await renderConnectedApp();

  await pressButton('Back');

  expect(tool.isConnected()).toBe(false);
});
