import {screen} from '@testing-library/react-native';

import {createFirmwareFile} from '../fakes/fileFixtures.js';
import {
  advanceTime,
  connectToTool,
  createPhone,
  createTool,
  pressButton,
  renderApp,
  runAndAdvance,
} from '../support/appDriver.js';
import {renderLoadedFirmware, startUpgrade} from '../support/serviceDriver.js';

const DONE = {title: 'Upgrade done', version: '2.5.0'};
const FAILED = {title: 'Upgrade failed', version: '2.4.1'};

const getOutcome = async tool => {
  await advanceTime(40_000);
  return {
    title: screen.getByText(/^Upgrade (done|failed)$/).props.children,
    version: tool.state.info.firmwareVersion,
  };
};

it.each([
  [3, DONE],
  [4, FAILED],
])('after %d disconnects ends with %j', async (disconnectCount, expectedOutcome) => {
  const {tool} = await renderLoadedFirmware();
  for (let index = 0; index < disconnectCount; index++) {
    tool.addFault({op: 'writeChunk', type: 'disconnectAfter', skipCount: 2});
  }

  await startUpgrade();

  expect(await getOutcome(tool)).toEqual(expectedOutcome);
});

it.each([
  [{op: 'writeChunk', type: 'error', err: 'BUSY', skipCount: 3}, FAILED],
  [{op: 'commitUpload', type: 'disconnectAfter'}, DONE],
  [{op: 'rebootTool', type: 'disconnectAfter'}, DONE],
  [{op: 'rebootTool', type: 'disconnectBefore'}, DONE],
])('with the fault %j ends with %j', async (fault, expectedOutcome) => {
  const {tool} = await renderLoadedFirmware();
  tool.addFault(fault);

  await startUpgrade();

  expect(await getOutcome(tool)).toEqual(expectedOutcome);
});

it('finishes despite a lost frame', async () => {
  const {tool} = await renderLoadedFirmware();
  let frameCount = 0;
  tool.isFrameLost = direction => direction === 'toTool' && ++frameCount === 100;

  await startUpgrade();

  expect(await getOutcome(tool)).toEqual(DONE);
});

it('fails when the image is corrupted on its way', async () => {
  const {tool} = await renderLoadedFirmware();
  await startUpgrade();

  tool.state.upload.bytes[0] ^= 0xff;

  expect(await getOutcome(tool)).toEqual(FAILED);
});

it('finishes when the link was silent in the background and the app returns', async () => {
  const {tool, services} = await renderLoadedFirmware();
  await startUpgrade();
  tool.isFrameLost = () => true;
  await advanceTime(12_000);

  tool.isFrameLost = () => false;
  await runAndAdvance(services.device.returnToForeground);

  expect(await getOutcome(tool)).toEqual(DONE);
});

it('says after 120 s that it could not verify a tool that keeps its old version', async () => {
  const {tool} = await renderLoadedFirmware();
  tool.addFault({op: 'commitUpload', type: 'ignoreWrite'});

  await startUpgrade();
  await advanceTime(125_000);

  expect(screen.getByText(/could not be verified/)).toBeOnTheScreen();
  expect(tool.getRequests('rebootTool')).toHaveLength(2);
});

it('discards the upload on Cancel', async () => {
  const {tool} = await renderLoadedFirmware();
  await startUpgrade();

  await pressButton('Cancel');

  expect(tool.state).toMatchObject({upload: null, committedImage: null});
  expect(screen.getByRole('button', {name: 'Start upgrade'})).toBeEnabled();
});

it('shows the time left with the screen kept on', async () => {
  const {services} = await renderLoadedFirmware();

  await startUpgrade();

  expect(screen.getByText(/About \d s left/)).toBeOnTheScreen();
  expect(services.device.isKeptAwake).toBe(true);
});

it('continues on the Dashboard, which cannot be left meanwhile', async () => {
  const {tool} = await renderLoadedFirmware();
  await startUpgrade();

  await pressButton('Back');
  await pressButton('Back');

  expect(await getOutcome(tool)).toEqual(DONE);
});

it.each([
  [29, FAILED],
  [30, DONE],
])('with a freshly read battery of %d %% ends with %j', async (batteryPct, expectedOutcome) => {
  const {tool} = await renderLoadedFirmware();
  tool.state.info.batteryPct = batteryPct;

  await startUpgrade();

  expect(await getOutcome(tool)).toEqual(expectedOutcome);
});

it('blocks a file for another model', async () => {
  await renderLoadedFirmware({model: 'CT-18P'});

  expect(screen.getByText(/This file is for a CT-40A, but the tool is a CT-18P/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start upgrade'})).toBeDisabled();
});

it('refuses a file with a bad checksum', async () => {
  await renderLoadedFirmware({file: createFirmwareFile({crc32: 1})});

  expect(screen.getByText(/checksum is wrong/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Start upgrade'})).toBeNull();
});

it.each([
  ['2.4.1', /already has this version/],
  ['2.3.10', /older than the installed/],
])('warns about version %s', async (version, expectedWarning) => {
  await renderLoadedFirmware({file: createFirmwareFile({version})});

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it('installs a software file that was opened from mail before connecting', async () => {
  const tool = createTool();
  const services = await renderApp(createPhone([tool]));
  await runAndAdvance(() =>
    services.filePicker.openAttachment(createFirmwareFile({kind: 'software', version: '1.9.0'})),
  );
  await connectToTool();
  await pressButton('Firmware');

  await startUpgrade();
  await advanceTime(15_000);

  expect(screen.getByLabelText('Software: 1.9.0')).toBeOnTheScreen();
});
