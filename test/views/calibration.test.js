import {screen} from '@testing-library/react-native';

import {createTorquePset} from '../fakes/psetFixtures.js';
import {
  SERIAL,
  advanceTime,
  connectToTool,
  createPhone,
  createTool,
  fillField,
  leaveRange,
  returnToRange,
  pressButton,
  renderApp,
  renderConnectedApp,
  restartApp,
  runAndAdvance,
  typeConfirmation,
} from '../support/appDriver.js';
import {renderCalibrationDraft} from '../support/serviceDriver.js';

const applyDraft = async () => {
  await pressButton('Apply');
  await typeConfirmation(SERIAL);
  await pressButton('Apply');
  await advanceTime(2000);
};

it('writes the new factor and keeps the run as applied', async () => {
  const {tool} = await renderCalibrationDraft();

  await applyDraft();

  expect(tool.state.info).toMatchObject({calibrationFactor: 1.02, calibrationDate: '2027-01-05'});
  expect(screen.getByText('1.0000 → 1.0200')).toBeOnTheScreen();
});

it("fills a redone reading from the next rundown of the draft's Pset", async () => {
  const {tool} = await renderCalibrationDraft();
  await pressButton('Redo rundown 2');

  await runAndAdvance(() => {
    tool.emitResult({slot: 2, torque: 12});
    tool.emitResult({slot: 1, torque: 24.8});
  });

  expect(screen.getByLabelText('Rundown 2 · Tool (Nm)')).toHaveDisplayValue('24.80');
});

it('keeps the draft across a disconnect and a restart', async () => {
  const {services} = await renderCalibrationDraft();

  await restartApp(services);
  await connectToTool();
  await pressButton('Calibration');

  expect(screen.getByLabelText('Rundown 5 · Reference (Nm)')).toHaveDisplayValue('25.50');
});

it('marks the run applied when the factor arrived just before a disconnect', async () => {
  const {tool} = await renderCalibrationDraft();
  tool.addFault({op: 'writeCalibration', type: 'disconnectAfter'});

  await applyDraft();

  expect(screen.getByText('Applied')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Apply'})).toBeNull();
});

it('applies the correction once when Apply is retried', async () => {
  const {tool} = await renderCalibrationDraft();
  tool.addFault({op: 'writeCalibration', type: 'disconnectBefore'});
  await applyDraft();

  await applyDraft();

  expect(tool.state.info.calibrationFactor).toBe(1.02);
});

it.each([
  ['factor', state => Object.assign(state.info, {calibrationFactor: 1.05})],
  ['Pset', state => state.psets.splice(0, 1, createTorquePset('Other', 30))],
])('invalidates the readings when the %s has changed', async (_description, changeState) => {
  const {tool} = await renderCalibrationDraft();
  changeState(tool.state);

  await applyDraft();

  expect(screen.getByText('Not applied')).toBeOnTheScreen();
  expect(tool.getRequests('writeCalibration')).toEqual([]);
});

it('shares a record with the reference transducer serial', async () => {
  const {services} = await renderCalibrationDraft();
  await fillField('Reference transducer serial (optional)', 'RT-77');
  await applyDraft();

  await pressButton('Share');

  expect(services.shareSheet.sharedFiles[0].text.split('\r\n')[1]).toMatch(
    /^SP400101,CT-40A,2027-01-05T\S+\+01:00,Applied,RT-77,1,Hub bolt,1,25,25\.5,1\.02,1,1\.02$/,
  );
});

describe('due notice', () => {
  it.each([
    ['2026-01-06', 249_999, false],
    ['2026-01-05', 0, true],
    ['2026-12-01', 250_000, true],
  ])(
    'for a calibration on %s and %d cycles since: %s',
    async (calibrationDate, cycleCount, isExpected) => {
      const tool = createTool({info: {calibrationDate}});
      tool.state.counters.cyclesSinceCalibration = cycleCount;

      await renderConnectedApp({tool});
      await advanceTime(1000);

      expect(screen.queryByText('Calibration due') !== null).toBe(isExpected);
    },
  );

  it('follows the interval from Settings', async () => {
    await renderApp(createPhone([createTool({info: {calibrationDate: '2026-06-01'}})]));
    await pressButton('Settings');
    await pressButton('Months: 12');
    await fillField('Months', '6');
    await pressButton('Save');
    await pressButton('Back');

    await connectToTool();

    expect(screen.getByText('Calibration due')).toBeOnTheScreen();
  });
});

describe('pairing of readings', () => {
  it('does not add a rundown again that was typed during a disconnect', async () => {
    const {tool} = await renderCalibrationDraft([]);
    await leaveRange(tool);
    tool.emitResult({torque: 24.6});
    await fillField('Rundown 1 · Tool (Nm)', '24.6');

    await returnToRange(tool);

    expect(screen.getByLabelText('Rundown 2 · Tool (Nm)')).toHaveDisplayValue('');
  });

  it('does not pair a rundown with a reference that was typed before it', async () => {
    const {tool} = await renderCalibrationDraft([]);
    await fillField('Rundown 1 · Reference (Nm)', '24.6');

    await runAndAdvance(() => tool.emitResult({torque: 25.3}));

    expect(screen.getByLabelText('Rundown 2 · Tool (Nm)')).toHaveDisplayValue('25.30');
  });
});

it('says that a rundown was missed', async () => {
  const {tool} = await renderCalibrationDraft([]);
  tool.logResults(1);

  await runAndAdvance(() => tool.emitResult());

  expect(screen.getByText(/A rundown was not filled in/)).toBeOnTheScreen();
});
