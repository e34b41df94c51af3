import {Platform} from 'react-native';
import {BleErrorCode, BleManager, State} from 'react-native-ble-plx';

import {connectDevice, runCancellableAttempt} from './bleConnectAttempt.js';
import {openBleConnection} from './bleConnection.js';
import {createScanStarter} from './bleScan.js';
import {AppError, throwIfAborted} from '../../domain/appError.js';
import {createListenerSet} from '../../domain/listenerSet.js';
import {waitForEvent} from '../../protocol/cancellation.js';

const PRECONDITION_TIMEOUT_MS = 10_000;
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

const getConnectErrorCode = ({iosErrorCode, attErrorCode}, managerState) => {
  if (Platform.OS === 'ios' && [iosErrorCode, attErrorCode].includes(IOS_PAIRING_REMOVED)) {
    return 'PAIRING_REMOVED';
  }
  // Only iOS checks the radio when it connects, so errorCode does not show this on Android.
  return managerState === State.PoweredOff ? 'BLUETOOTH_OFF' : 'CONNECT_FAILED';
};

const waitForPrecondition = (signal, subscribe) =>
  waitForEvent(subscribe, {signal, timeoutMs: PRECONDITION_TIMEOUT_MS});

/** Creates the ToolLink of docs/architecture.md on react-native-ble-plx. */
export const createBleToolLink = () => {
  const defaultMtuIds = new Set();
  const lockedIds = new Set();
  const unlockListeners = createListenerSet();
  let manager = null;

  // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
  const getManager = () => (manager ??= new BleManager());
  const startScan = createScanStarter(getManager);

  const readManagerState = () =>
    getManager()
      .state()
      .catch(() => State.Unknown);

  const addStateListener = listener => {
    let isInitialStateDue = true;
    const reportState = state => {
      isInitialStateDue = false;
      listener(BLUETOOTH_STATES[state]);
    };
    // onStateChange(listener, true) can leave an unhandled rejection.
    const subscription = getManager().onStateChange(reportState);
    readManagerState().then(state => isInitialStateDue && reportState(state));
    return () => {
      isInitialStateDue = false;
      subscription.remove();
    };
  };

  // iOS gives a second caller the same link, on which the frames of two clients would interleave.
  const lockId = async (id, signal) => {
    while (lockedIds.has(id)) {
      await waitForPrecondition(signal, unlockListeners.addListener);
    }
    lockedIds.add(id);
  };

  const unlockId = id => {
    lockedIds.delete(id);
    unlockListeners.notifyListeners();
  };

  // A new iOS manager starts in the state Unknown, in which every operation fails.
  const waitForPoweredOn = signal =>
    waitForPrecondition(signal, (resolve, reject) =>
      addStateListener(state => {
        if (state === 'on') {
          resolve();
        } else if (state !== 'unknown') {
          reject(new Error(`Bluetooth state=${state}, expected on`));
        }
      }),
    );

  const waitForAdvertisement = (id, signal) =>
    waitForPrecondition(signal, (resolve, reject) =>
      startScan({
        onAdvertisement: advertisement => advertisement.id === id && resolve(),
        onError: reject,
      }),
    );

  // iOS connects only to an id that the OS still knows, which a restart of Bluetooth can change.
  const findAndConnectDevice = async (id, signal) => {
    try {
      await connectDevice(getManager(), id, signal);
    } catch (error) {
      if (error.errorCode !== BleErrorCode.DeviceNotFound) {
        throw error;
      }
      await waitForAdvertisement(id, signal);
      await connectDevice(getManager(), id, signal);
    }
  };

  const openConnection = (id, signal) =>
    runCancellableAttempt(getManager(), {id, signal}, async () => {
      await waitForPoweredOn(signal);
      await findAndConnectDevice(id, signal);
      return openBleConnection(getManager(), id, {
        requestsMtu: !defaultMtuIds.has(id),
        onLongWriteFailure: () => defaultMtuIds.add(id),
      });
    });

  const openExclusiveConnection = async (id, signal) => {
    await lockId(id, signal);
    try {
      const {connection, closePromise} = await openConnection(id, signal);
      closePromise.then(() => unlockId(id));
      return connection;
    } catch (error) {
      unlockId(id);
      throw error;
    }
  };

  /** Rejects with CANCELLED, BLUETOOTH_OFF, PAIRING_REMOVED or CONNECT_FAILED. */
  const connect = async (id, {signal} = {}) => {
    try {
      return await openExclusiveConnection(id, signal);
    } catch (error) {
      throwIfAborted(signal);
      const message = `connect to id=${id} failed with errorCode=${error.errorCode}: ${error.message}`;
      throw new AppError(getConnectErrorCode(error, await readManagerState()), message);
    }
  };

  return {addStateListener, startScan, connect};
};
