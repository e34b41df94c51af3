// Replaces the native modules of the libraries other than ble-plx and fs, whose JavaScript runs
// unchanged. Import it before those libraries.
import {NativeModules} from 'react-native';

const registerModule = (name, methodNames, constants = {}) => {
  const nativeModule = {...constants, getConstants: () => constants};
  for (const methodName of methodNames) {
    nativeModule[methodName] = jest.fn();
  }
  beforeEach(() => methodNames.forEach(methodName => nativeModule[methodName].mockReset()));
  NativeModules[name] = nativeModule;
  return nativeModule;
};

export const nativeKeepAwake = registerModule('ReactNativeKCKeepAwake', ['activate', 'deactivate']);
export const nativeLocalize = registerModule('RNLocalize', ['getLocales']);
export const nativePermissions = registerModule('RNPermissions', [
  'check',
  'checkMultiple',
  'request',
  'requestMultiple',
  'openSettings',
]);
export const nativePicker = registerModule('RNDocumentPicker', ['pick', 'keepLocalCopy']);
export const nativeShare = registerModule('RNShare', ['open', 'isBase64File']);
export const nativeStorage = registerModule('RNAsyncStorage', ['getValues', 'setValues']);
registerModule('RNDeviceInfo', ['addListener', 'removeListeners'], {appVersion: '1.2.3'});
