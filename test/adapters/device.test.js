import {AppState, DeviceEventEmitter, Vibration} from 'react-native';

import {nativeKeepAwake, nativeLocalize} from './mocks/nativeModules.js';
import {device} from '../../src/adapters/device.js';

AppState.addEventListener.mockImplementation((name, listener) =>
  DeviceEventEmitter.addListener(name, listener),
);

it('returns the version of the native app', () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

it('returns the language tags in order of preference', () => {
  nativeLocalize.getLocales.mockReturnValue([
    {languageCode: 'zh', languageTag: 'zh-Hans-CN'},
    {languageCode: 'de', languageTag: 'de-AT'},
  ]);

  expect(device.getLanguageTags()).toEqual(['zh-Hans-CN', 'de-AT']);
});

it('vibrates for 600 ms', () => {
  device.vibrate();

  expect(Vibration.vibrate.mock.calls).toEqual([[600]]);
});

it.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('maps setKeepAwake(%s) to %s', (enabled, methodName) => {
  device.setKeepAwake(enabled);

  expect(nativeKeepAwake[methodName]).toHaveBeenCalledTimes(1);
});

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('for the state %s calls a foreground listener %i times', (state, expectedCount) => {
  const listener = jest.fn();
  device.addForegroundListener(listener);

  DeviceEventEmitter.emit('change', state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('does not call a removed foreground listener', () => {
  const listener = jest.fn();
  const removeListener = device.addForegroundListener(listener);

  removeListener();
  DeviceEventEmitter.emit('change', 'active');

  expect(listener).not.toHaveBeenCalled();
});
