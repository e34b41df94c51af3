import {BleErrorCode} from 'react-native-ble-plx';

import {ANDROID_GATT_ERROR, cancelNativeConnection} from './bleConnection.js';
import {throwIfAborted} from '../../domain/appError.js';
import {waitForDelay} from '../../protocol/cancellation.js';

const CONNECT_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 500;
const MAX_ATTEMPT_COUNT = 3;

// Android reports the two library codes while it is still closing the previous connection.
const isTransientError = ({errorCode, androidErrorCode}) =>
  androidErrorCode === ANDROID_GATT_ERROR ||
  errorCode === BleErrorCode.DeviceAlreadyConnected ||
  errorCode === BleErrorCode.DeviceNotConnected;

/** Connects the device `id`, and retries after a transient error. */
export const connectDevice = async (manager, id, signal) => {
  for (let attemptCount = 1; ; attemptCount++) {
    throwIfAborted(signal);
    try {
      return await manager.connectToDevice(id, {timeout: CONNECT_TIMEOUT_MS});
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isTransientError(error)) {
        throw error;
      }
    }
    await waitForDelay(RETRY_DELAY_MS, signal);
  }
};

/**
 * Runs `runAttempt()`, and cancels the native connection of `id` when `signal` is aborted. Settles
 * only after that cancellation, which would otherwise end the next attempt.
 */
export const runCancellableAttempt = async (manager, {id, signal}, runAttempt) => {
  let cancellation = null;
  const cancelAttempt = () => {
    // On Android, connectToDevice awaits isDeviceConnected before it starts the native attempt.
    // The second call cancels an attempt that started after the first.
    cancellation = cancelNativeConnection(manager, id).then(() =>
      cancelNativeConnection(manager, id),
    );
  };
  signal?.addEventListener('abort', cancelAttempt);
  try {
    return await runAttempt();
  } finally {
    signal?.removeEventListener('abort', cancelAttempt);
    await cancellation;
  }
};
