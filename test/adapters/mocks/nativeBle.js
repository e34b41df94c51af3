// Replaces the native module of react-native-ble-plx. Import it before the library.
import {Buffer} from 'buffer';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

export const TOOL_ID = 'tool-1';
const CONNECT_MS = 100;
const IOS_DISCONNECT_MS = 50;
const isIos = Platform.OS === 'ios';

const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  unknownState: 103,
  disconnected: 201,
  notFound: 204,
  notConnected: 205,
  serviceNotFound: 302,
};

/** The state of the phone's radio and of the one tool in range. Tests set and read its fields. */
export const radio = {};

const resetRadio = () => {
  DeviceEventEmitter.removeAllListeners();
  Object.assign(radio, {
    state: 'PoweredOn',
    isToolInRange: true,
    isToolKnown: true,
    isConnected: false,
    isDiscovered: false,
    isScanning: false,
    mtu: 185,
    cancelAttempt: null,
    monitor: null,
    writes: [],
  });
};

const serializeError = fields =>
  JSON.stringify({
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
    ...fields,
  });

export const createNativeError = (errorCode, fields) =>
  new Error(serializeError({errorCode, ...fields}));

export const emitDisconnection = () =>
  DeviceEventEmitter.emit('DisconnectionEvent', [null, {id: TOOL_ID}]);

const endMonitor = errorCode => {
  radio.monitor?.reject(createNativeError(errorCode));
  radio.monitor = null;
};

export const dropLink = () => {
  Object.assign(radio, {isConnected: false, isDiscovered: false});
  endMonitor(ERROR_CODES.disconnected);
  emitDisconnection();
};

export const setRadioState = state => {
  radio.state = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
  if (state !== 'PoweredOn') {
    radio.cancelAttempt?.(isIos ? ERROR_CODES.poweredOff : ERROR_CODES.disconnected);
  }
};

export const emitAdvertisement = fields => {
  if (radio.isScanning) {
    const device = {
      id: TOOL_ID,
      name: null,
      localName: null,
      manufacturerData: null,
      rssi: -60,
      ...fields,
    };
    radio.isToolKnown ||= device.id === TOOL_ID;
    DeviceEventEmitter.emit('ScanEvent', [null, device]);
  }
};

export const emitScanError = errorCode => {
  radio.isScanning = false;
  DeviceEventEmitter.emit('ScanEvent', [serializeError({errorCode}), null]);
};

export const emitNotification = (bytes, transactionId = radio.monitor.transactionId) => {
  const value = bytes && Buffer.from(bytes).toString('base64');
  DeviceEventEmitter.emit('ReadEvent', [null, {value}, transactionId]);
};

const assertCondition = (condition, errorCode) => {
  if (!condition) {
    throw createNativeError(errorCode);
  }
};

const getConnectedDevice = async id => {
  assertCondition(radio.isConnected, ERROR_CODES.notConnected);
  return {id, mtu: radio.mtu};
};

const connectToDevice = async (id, {timeout}) => {
  assertCondition(radio.state !== 'Unknown', ERROR_CODES.unknownState);
  assertCondition(
    radio.state === 'PoweredOn',
    isIos ? ERROR_CODES.poweredOff : ERROR_CODES.disconnected,
  );
  assertCondition(radio.isToolKnown, ERROR_CODES.notFound);
  await new Promise((resolve, reject) => {
    const failAttempt = errorCode => {
      clearTimeout(timeoutId);
      radio.cancelAttempt = null;
      reject(createNativeError(errorCode));
      emitDisconnection();
    };
    const completeAttempt = () => {
      Object.assign(radio, {isConnected: true, cancelAttempt: null});
      resolve();
    };
    const timeoutId = radio.isToolInRange
      ? setTimeout(completeAttempt, CONNECT_MS)
      : setTimeout(failAttempt, timeout, isIos ? ERROR_CODES.timedOut : ERROR_CODES.cancelled);
    radio.cancelAttempt = failAttempt;
  });
  return {id, mtu: 23};
};

const cancelDeviceConnection = async id => {
  // A native module never emits an event during the call.
  await Promise.resolve();
  if (radio.isConnected) {
    if (isIos) {
      await new Promise(resolve => setTimeout(resolve, IOS_DISCONNECT_MS));
    }
    dropLink();
    return {id};
  }
  const hasAttempt = radio.cancelAttempt !== null;
  radio.cancelAttempt?.(ERROR_CODES.cancelled);
  // iOS rejects even when it has cancelled an attempt.
  assertCondition(!isIos, ERROR_CODES.cancelled);
  assertCondition(hasAttempt, ERROR_CODES.notConnected);
  return {id};
};

const IMPLEMENTATIONS = {
  addListener: () => {},
  removeListeners: () => {},
  createClient: () => {},
  destroyClient: async () => {},
  state: async () => radio.state,
  startDeviceScan: async () => {
    radio.isScanning = true;
  },
  stopDeviceScan: async () => {
    radio.isScanning = false;
  },
  isDeviceConnected: async () => radio.isConnected,
  connectToDevice,
  cancelDeviceConnection,
  discoverAllServicesAndCharacteristicsForDevice: id => {
    radio.isDiscovered = radio.isConnected;
    return getConnectedDevice(id);
  },
  servicesForDevice: async () => [],
  requestMTUForDevice: getConnectedDevice,
  requestConnectionPriorityForDevice: getConnectedDevice,
  // Settles only when monitoring ends.
  monitorCharacteristicForDevice: (id, serviceUuid, characteristicUuid, transactionId) =>
    new Promise((resolve, reject) => {
      assertCondition(radio.isDiscovered, ERROR_CODES.serviceNotFound);
      radio.monitor = {serviceUuid, characteristicUuid, transactionId, reject};
    }),
  cancelTransaction: async transactionId => {
    if (radio.monitor?.transactionId === transactionId) {
      endMonitor(ERROR_CODES.cancelled);
    }
  },
  writeCharacteristicForDevice: async (
    id,
    serviceUuid,
    characteristicUuid,
    value,
    withResponse,
  ) => {
    assertCondition(radio.isDiscovered, ERROR_CODES.serviceNotFound);
    radio.writes.push({serviceUuid, characteristicUuid, value, withResponse});
    return {value};
  },
};

export const nativeBle = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
};
NativeModules.BlePlx = nativeBle;

beforeEach(() => {
  jest.clearAllTimers();
  resetRadio();
  for (const [name, implementation] of Object.entries(IMPLEMENTATIONS)) {
    nativeBle[name] = jest.fn(implementation);
  }
});

// BleManager is a singleton until it is destroyed.
afterEach(() => {
  const {BleManager} = require('react-native-ble-plx');
  return new BleManager().destroy();
});
