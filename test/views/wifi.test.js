import {screen} from '@testing-library/react-native';

import {CERTIFICATE_DER} from '../fakes/certificateFixtures.js';
import {
  advanceTime,
  chooseOption,
  fillField,
  importFile,
  pressButton,
  renderConnectedApp,
} from '../support/appDriver.js';

const renderFilledForm = async () => {
  const app = await renderConnectedApp({tileName: 'WiFi', info: {wifiCapable: true}});
  await pressButton('Choose country');
  await fillField('Search countries', 'germ');
  await pressButton('Germany (DE)');
  await fillField('Network name (SSID)', 'Halle 3');
  await fillField('Password', 'correct horse');
  return app;
};

it('has no tile for a tool without WiFi', async () => {
  await renderConnectedApp();

  expect(screen.queryByRole('button', {name: 'WiFi'})).toBeNull();
});

it("sends a profile and shows it as the tool's", async () => {
  const {tool} = await renderFilledForm();

  await pressButton('Send to tool');
  await advanceTime(1000);

  expect(tool.state.wifi).toEqual({
    region: 'DE',
    ssid: 'Halle 3',
    security: 'wpa2psk',
    password: 'correct horse',
    eapIdentity: null,
    certFileName: null,
  });
  expect(screen.getByLabelText('Network name (SSID): Halle 3')).toBeOnTheScreen();
});

it('sends a certificate byte for byte', async () => {
  const {tool, services} = await renderFilledForm();
  await chooseOption('WPA2-Enterprise');
  await fillField('EAP identity', 'tool-101');
  await importFile(services, CERTIFICATE_DER, {buttonName: 'Choose file', name: 'plant.der'});

  await pressButton('Send to tool');

  expect(Buffer.from(tool.state.certificateBytes)).toEqual(CERTIFICATE_DER);
  expect(tool.state.wifi).toMatchObject({eapIdentity: 'tool-101', certFileName: 'plant.der'});
});

it('refuses a file that is not a certificate', async () => {
  const {services} = await renderFilledForm();

  await importFile(services, 'hello', {buttonName: 'Choose file'});

  expect(screen.getByText(/not a certificate in PEM, DER or PKCS#12/)).toBeOnTheScreen();
});

it.each([
  ['Network name (SSID)', '工'.repeat(11), /1 to 32 bytes/],
  ['Password', '1234567', /8 to 63/],
])('sends nothing when %s is %s', async (label, text, expectedMessage) => {
  const {tool} = await renderFilledForm();
  await fillField(label, text);

  await pressButton('Send to tool');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(tool.getRequests('writeWifi')).toEqual([]);
});
