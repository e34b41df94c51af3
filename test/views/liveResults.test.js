import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  advanceTime,
  leaveRange,
  pressButton,
  renderConnectedApp,
  returnToRange,
  runAndAdvance,
} from '../support/appDriver.js';

const renderWithOkResult = async () => {
  const app = await renderConnectedApp({tileName: 'Live Results'});
  await runAndAdvance(() => app.tool.emitResult());
  return app;
};

const getCounts = () => screen.getAllByLabelText(/^N?OK: /).map(tile => tile.props['aria-label']);

it('vibrates for a NOK and not for an OK', async () => {
  const {tool, services} = await renderWithOkResult();

  await runAndAdvance(() => tool.emitResult({status: 'NOK'}));

  expect(services.device.vibrationCount).toBe(1);
});

it('announces a NOK to screen readers', async () => {
  const {tool} = await renderWithOkResult();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await runAndAdvance(() => tool.emitResult({status: 'NOK'}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Rundown not OK');
});

it('freezes the view on Pause and keeps counting', async () => {
  const {tool} = await renderWithOkResult();
  await pressButton('Pause');
  await runAndAdvance(() => tool.emitResult({status: 'NOK'}));
  expect(screen.getAllByTestId('resultRow')).toHaveLength(1);

  await pressButton('Resume');

  expect(getCounts()).toEqual(['OK: 1', 'NOK: 1']);
});

it('keeps the stale mark after a reconnect until the missed results are read', async () => {
  const {tool} = await renderWithOkResult();
  await leaveRange(tool);
  tool.emitResult({status: 'NOK'});
  tool.addFault({op: 'readLog', type: 'dropResponse'});

  await returnToRange(tool);
  expect(screen.queryByText('Reconnecting…')).toBeNull();
  expect(screen.getByText('May be outdated')).toBeOnTheScreen();
  await advanceTime(5000);

  expect(screen.queryByText('May be outdated')).toBeNull();
  expect(getCounts()).toEqual(['OK: 1', 'NOK: 1']);
});

it('fills a gap in seq and counts each rundown once', async () => {
  const {tool} = await renderWithOkResult();

  await runAndAdvance(() => {
    tool.emitResult({status: 'NOK', isEventLost: true});
    tool.emitResult();
  });

  expect(getCounts()).toEqual(['OK: 2', 'NOK: 1']);
});

it('reads missed results on return to the foreground', async () => {
  const {tool, services} = await renderWithOkResult();
  tool.emitResult({status: 'NOK', isEventLost: true});

  await runAndAdvance(services.device.returnToForeground);

  expect(getCounts()).toEqual(['OK: 1', 'NOK: 1']);
});

it('says so when missed results cannot be read', async () => {
  const {tool, services} = await renderWithOkResult();
  tool.addFault({op: 'readLogRange', type: 'error', err: 'BUSY'});

  await runAndAdvance(services.device.returnToForeground);

  expect(screen.getByText(/Missed results could not be read/)).toBeOnTheScreen();
});

it('does not re-render an existing row for a new result', async () => {
  const {tool} = await renderWithOkResult();
  const propsBefore = screen.getByTestId('resultRow').props;

  await runAndAdvance(() => tool.emitResult());

  // A render gives an element a new props object.
  expect(screen.getAllByTestId('resultRow')[1].props).toBe(propsBefore);
});

it('keeps the screen on only while it is shown', async () => {
  const {services} = await renderWithOkResult();
  expect(services.device.isKeptAwake).toBe(true);

  await pressButton('Back');

  expect(services.device.isKeptAwake).toBe(false);
});
