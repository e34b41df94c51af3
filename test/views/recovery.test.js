import {screen} from '@testing-library/react-native';

import {createPhone, pressButton, renderApp} from '../support/appDriver.js';

jest.mock('../../src/views/settings/SettingsScreen.js', () => () => {
  throw new Error('injected render error');
});

it('shows a recovery screen after a render error, from which the app restarts', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(createPhone());
  await pressButton('Settings');

  await pressButton('Back to start');

  expect(screen.getByText('Nearby tools')).toBeOnTheScreen();
});
