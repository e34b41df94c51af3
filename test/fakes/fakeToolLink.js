import {LINK_PROFILES} from './simulatedLink.js';
import {AppError} from '../../src/domain/appError.js';
import {createListenerSet} from '../../src/domain/listenerSet.js';
import {waitForDelay} from '../../src/protocol/cancellation.js';

const ADVERTISING_INTERVAL_MS = 250;
const CONNECT_TIMEOUT_MS = 10_000;

const createAdvertisement = (tool, index) => ({
  id: tool.id,
  localName: tool.state.info.model,
  cachedName: null,
  serial: tool.state.info.serial,
  rssi: -48 - ((index * 11) % 45),
});

/** Creates a ToolLink to the simulated `tools`. */
export const createFakeToolLink = ({tools, profile = LINK_PROFILES.typical, connectMs = 100}) => {
  const stateListeners = createListenerSet();
  let bluetoothState = 'on';
  let isLocationEnabled = true;
  let isScanning = false;

  const addStateListener = listener => {
    const timeoutId = setTimeout(() => listener(bluetoothState), 0);
    const removeListener = stateListeners.addListener(listener);
    return () => {
      clearTimeout(timeoutId);
      removeListener();
    };
  };

  const startScan = ({onAdvertisement, onError}) => {
    if (isScanning || bluetoothState !== 'on') {
      throw new Error(`startScan with isScanning=${isScanning}, bluetoothState=${bluetoothState}`);
    }
    isScanning = true;
    const intervalId = setInterval(() => {
      if (!isLocationEnabled) {
        clearInterval(intervalId);
        onError(new AppError('LOCATION_OFF', 'isLocationEnabled=false'));
        return;
      }
      tools.forEach((tool, index) => {
        if (tool.isAdvertising()) {
          onAdvertisement(createAdvertisement(tool, index));
        }
      });
    }, ADVERTISING_INTERVAL_MS);
    return () => {
      isScanning = false;
      clearInterval(intervalId);
    };
  };

  const connect = async (id, {signal} = {}) => {
    for (let elapsedMs = 0; elapsedMs < CONNECT_TIMEOUT_MS; elapsedMs += connectMs) {
      await waitForDelay(connectMs, signal);
      if (bluetoothState !== 'on') {
        throw new AppError('BLUETOOTH_OFF', `connect with bluetoothState=${bluetoothState}`);
      }
      const tool = tools.find(candidate => candidate.id === id && candidate.isAdvertising());
      if (tool) {
        return tool.openConnection(profile);
      }
    }
    throw new AppError('CONNECT_FAILED', `id=${id} did not advertise in ${CONNECT_TIMEOUT_MS} ms`);
  };

  return {
    addStateListener,
    startScan,
    connect,

    isScanning: () => isScanning,
    setBluetoothState: state => {
      bluetoothState = state;
      if (state !== 'on') {
        tools.forEach(tool => tool.dropConnection());
      }
      stateListeners.notifyListeners(state);
    },
    setLocationEnabled: enabled => {
      isLocationEnabled = enabled;
    },
  };
};
