import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  createPhone,
  createTool,
  pressButton,
  renderApp,
  runAndAdvance,
} from '../support/appDriver.js';

const PROBLEMS = [
  [
    'Permission needed',
    (services, isPresent) => Object.assign(services.permissions, {isGranted: !isPresent}),
  ],
  [
    'Bluetooth is off',
    (services, isPresent) => services.toolLink.setBluetoothState(isPresent ? 'off' : 'on'),
  ],
  [
    'Location services are off',
    (services, isPresent) => services.toolLink.setLocationEnabled(!isPresent),
  ],
];

it('lists the serial, name, last-seen time and signal strength of a tool', async () => {
  await renderApp(createPhone([createTool()]));

  expect(screen.getByRole('button', {name: /SP400101/})).toHaveTextContent(
    /SP400101CT-40ASeen just now.*-48 dBm/,
  );
});

it.each(PROBLEMS)('clears "%s" on return from the system settings', async (title, setProblem) => {
  const services = createPhone([createTool()]);
  setProblem(services, true);
  await renderApp(services);
  expect(screen.getByText(title)).toBeOnTheScreen();

  await runAndAdvance(() => {
    setProblem(services, false);
    services.device.returnToForeground();
  });

  expect(screen.queryByText(title)).toBeNull();
  expect(screen.getByText('SP400101')).toBeOnTheScreen();
});

it('does not prompt for the permission again on return to the foreground', async () => {
  const services = createPhone();
  services.permissions.isGranted = false;
  await renderApp(services);

  await runAndAdvance(services.device.returnToForeground);

  expect(services.permissions.requestCount).toBe(1);
});

it('stops scanning under another screen', async () => {
  const services = await renderApp(createPhone());

  await pressButton('Settings');

  expect(services.toolLink.isScanning()).toBe(false);
});

it('removes a tool that has not advertised for a minute', async () => {
  const tool = createTool();
  await renderApp(createPhone([tool]));

  tool.isInRange = false;
  await advanceTime(62_000);

  expect(screen.queryByText('SP400101')).toBeNull();
});
