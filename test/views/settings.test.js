import {screen} from '@testing-library/react-native';

import {createPset} from '../fakes/psetFixtures.js';
import {
  chooseOption,
  connectToTool,
  createPhone,
  createTool,
  pressButton,
  renderApp,
  restartApp,
} from '../support/appDriver.js';

it('starts in the first device language that the app has', async () => {
  const services = createPhone();
  services.device.languageTags = ['pl-PL', 'de-AT'];

  await renderApp(services);

  expect(screen.getByText('Werkzeuge in der Nähe')).toBeOnTheScreen();
});

it('keeps the chosen language across a restart', async () => {
  const services = await renderApp(createPhone());
  await pressButton('Settings');
  await chooseOption('Deutsch');

  await restartApp(services);

  expect(screen.getByText('Werkzeuge in der Nähe')).toBeOnTheScreen();
});

it('shows torque in the chosen unit after a restart', async () => {
  const services = await renderApp(createPhone([createTool({psetsBySlot: {1: createPset()}})]));
  await pressButton('Settings');
  await chooseOption('ft·lb');

  await restartApp(services);
  await connectToTool();

  expect(screen.getByText('Single step · 18.44 ft·lb')).toBeOnTheScreen();
});

it('starts with the defaults when the stored settings are damaged', async () => {
  const services = createPhone();
  await services.keyValueStore.setItem('appSettings', '{"language":');

  await renderApp(services);

  expect(screen.getByText('Nearby tools')).toBeOnTheScreen();
});
