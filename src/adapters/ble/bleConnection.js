import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import {ConnectionPriority} from 'react-native-ble-plx';

import {
  NOTIFY_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
} from './gattProfile.js';
import {AppError} from '../../domain/appError.js';
import {createListenerSet} from '../../domain/listenerSet.js';
import {MAX_FRAME_BYTES} from '../../protocol/frameCodec.js';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
export const ANDROID_GATT_ERROR = 133;
const PAIRING_TIMEOUT_MS = 30_000;
const NATIVE_CALL_TIMEOUT_MS = 10_000;

/**
 * Ends the connection or the pending attempt of `id`, and always resolves. The library rejects
 * when there is no connection, and on iOS waits for the OS without a timeout.
 */
export const cancelNativeConnection = (manager, id) =>
  new Promise(resolve => {
    const timeoutId = setTimeout(resolve, NATIVE_CALL_TIMEOUT_MS);
    const handleSettled = () => {
      clearTimeout(timeoutId);
      resolve();
    };
    manager.cancelDeviceConnection(id).then(handleSettled, handleSettled);
  });

/**
 * Sets up the connected device `id` and resolves with `{connection, closePromise}`: its ToolLink
 * connection, and a promise of the completed disconnect. With `requestsMtu` false the frames stay
 * at 20 bytes. `onLongWriteFailure` reports a phone that accepted a large MTU but cannot write at it.
 */
export const openBleConnection = async (manager, id, {requestsMtu, onLongWriteFailure}) => {
  const frameListeners = createListenerSet();
  const disconnectListeners = createListenerSet();
  const subscriptions = [];
  let mtu = DEFAULT_MTU;
  let hasReceivedFrame = false;
  let disconnectPromise = null;

  const disconnect = () => {
    if (disconnectPromise === null) {
      disconnectPromise = cancelNativeConnection(manager, id);
      subscriptions.forEach(subscription => subscription.remove());
      disconnectListeners.notifyListeners();
    }
    return disconnectPromise;
  };

  const closePromise = new Promise(disconnectListeners.addListener).then(() => disconnectPromise);

  // iOS has no timeout for writes or discovery, and can leave them pending after a link loss.
  const limitNativeCall = (name, nativePromise) =>
    new Promise((resolve, reject) => {
      const timeoutMs = hasReceivedFrame ? NATIVE_CALL_TIMEOUT_MS : PAIRING_TIMEOUT_MS;
      const timeoutId = setTimeout(disconnect, timeoutMs);
      const removeListener = disconnectListeners.addListener(() => {
        clearTimeout(timeoutId);
        reject(new AppError('DISCONNECTED', `${name} on id=${id} was pending at disconnect`));
      });
      nativePromise.then(resolve, reject).finally(() => {
        clearTimeout(timeoutId);
        removeListener();
      });
    });

  // Negotiates on Android, and reads the current value on iOS. A failure leaves `mtu` unchanged.
  const updateMtu = async () => {
    const request = manager.requestMTUForDevice(id, MAX_FRAME_BYTES + ATT_HEADER_BYTES);
    const device = await limitNativeCall('requestMTU', request).catch(() => null);
    mtu = device?.mtu ?? mtu;
  };

  const handleNotification = (error, characteristic) => {
    if (error) {
      disconnect();
    } else if (characteristic.value !== null && disconnectPromise === null) {
      // The automatic MTU exchange of iOS can finish after service discovery.
      if (!hasReceivedFrame && Platform.OS === 'ios' && mtu === DEFAULT_MTU) {
        updateMtu();
      }
      hasReceivedFrame = true;
      frameListeners.notifyListeners(Buffer.from(characteristic.value, 'base64'));
    }
  };

  const getMaxFrameBytes = () => Math.min(MAX_FRAME_BYTES, mtu - ATT_HEADER_BYTES);

  const assertConnected = () => {
    if (disconnectPromise !== null) {
      throw new AppError('DISCONNECTED', `id=${id} is disconnected`);
    }
  };

  // Only a write with response makes the OS pair, so it is used until the tool has answered.
  const writeValue = base64 => {
    const args = [id, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID, base64];
    return hasReceivedFrame
      ? manager.writeCharacteristicWithoutResponseForDevice(...args)
      : manager.writeCharacteristicWithResponseForDevice(...args);
  };

  const writeFrame = async bytes => {
    assertConnected();
    // Android truncates an oversized value without an error.
    if (bytes.length > getMaxFrameBytes()) {
      throw new RangeError(`frame has ${bytes.length} bytes; the maximum is ${getMaxFrameBytes()}`);
    }
    try {
      await limitNativeCall('write', writeValue(Buffer.from(bytes).toString('base64')));
    } catch (error) {
      // After the first response, status 133 is an ordinary link loss.
      if (error.androidErrorCode === ANDROID_GATT_ERROR && !hasReceivedFrame && mtu > DEFAULT_MTU) {
        onLongWriteFailure();
      }
      disconnect();
      throw new AppError('DISCONNECTED', `write on id=${id} failed: ${error.message}`);
    }
  };

  // The priority is a hint that only Android takes, so a failure is ignored.
  const setHighPriority = async enabled => {
    const priority = enabled ? ConnectionPriority.High : ConnectionPriority.Balanced;
    const request = manager.requestConnectionPriorityForDevice(id, priority);
    await limitNativeCall('requestConnectionPriority', request).catch(() => {});
  };

  try {
    subscriptions.push(manager.onDeviceDisconnected(id, disconnect));
    await limitNativeCall('discovery', manager.discoverAllServicesAndCharacteristicsForDevice(id));
    if (requestsMtu) {
      await updateMtu();
    }
    assertConnected();
    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        id,
        SERVICE_UUID,
        NOTIFY_CHARACTERISTIC_UUID,
        handleNotification,
      ),
    );
  } catch (error) {
    await disconnect();
    throw error;
  }

  const connection = {
    getMaxFrameBytes,
    writeFrame,
    addFrameListener: frameListeners.addListener,
    addDisconnectListener: disconnectListeners.addListener,
    setHighPriority,
    disconnect,
  };
  return {connection, closePromise};
};
