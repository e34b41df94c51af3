import {Platform} from 'react-native';
import {BleErrorCode, BleManager, State} from 'react-native-ble-plx';

import {openBleConnection} from './bleConnection.js';
import {createScanStarter} from './bleScan.js';
import {AppError, throwIfAborted} from '../../domain/appError.js';

const CONNECT_TIMEOUT_MS = 10_000;
// CBError.peerRemovedPairingInformation, which the library passes through without a name.
const IOS_PAIRING_REMOVED = 14;

const BLUETOOTH_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

const getConnectErrorCode = ({errorCode, iosErrorCode, attErrorCode}) => {
  if (Platform.OS === 'ios' && [iosErrorCode, attErrorCode].includes(IOS_PAIRING_REMOVED)) {
    return 'PAIRING_REMOVED';
  }
  return errorCode === BleErrorCode.BluetoothPoweredOff ? 'BLUETOOTH_OFF' : 'CONNECT_FAILED';
};

/** Creates the ToolLink of docs/architecture.md on react-native-ble-plx. */
export const createBleToolLink = () => {
  const defaultMtuIds = new Set();
  let manager = null;

  // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
  const getManager = () => (manager ??= new BleManager());

  const addStateListener = listener => {
    let isInitialStateDue = true;
    const reportState = state => {
      isInitialStateDue = false;
      listener(BLUETOOTH_STATES[state]);
    };
    // onStateChange(listener, true) can leave an unhandled rejection.
    const subscription = getManager().onStateChange(reportState);
    getManager()
      .state()
      .catch(() => State.Unknown)
      .then(state => isInitialStateDue && reportState(state));
    return () => {
      isInitialStateDue = false;
      subscription.remove();
    };
  };

  const connect = async (id, {signal} = {}) => {
    throwIfAborted(signal);
    // Rejects when the attempt has already ended.
    const cancelAttempt = () =>
      getManager()
        .cancelDeviceConnection(id)
        .catch(() => {});
    signal?.addEventListener('abort', cancelAttempt);
    try {
      await getManager().connectToDevice(id, {timeout: CONNECT_TIMEOUT_MS});
      return await openBleConnection(getManager(), id, {
        requestsMtu: !defaultMtuIds.has(id),
        onLongWriteFailure: () => defaultMtuIds.add(id),
      });
    } catch (error) {
      const message = `connect to id=${id} failed with errorCode=${error.errorCode}: ${error.message}`;
      throw new AppError(getConnectErrorCode(error), message);
    } finally {
      signal?.removeEventListener('abort', cancelAttempt);
    }
  };

  return {addStateListener, startScan: createScanStarter(getManager), connect};
};
