import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import {BleErrorCode, ScanMode} from 'react-native-ble-plx';

import {COMPANY_ID, SERVICE_UUID} from './gattProfile.js';
import {AppError} from '../../domain/appError.js';

const SCAN_OPTIONS = {allowDuplicates: true, scanMode: ScanMode.LowLatency};
// Android rejects the sixth scan start within 30 s, and silently degrades a scan after 10 minutes.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31_000;
const RESTART_INTERVAL_MS = 4 * 60_000;

const parseSerial = manufacturerData => {
  const bytes = Buffer.from(manufacturerData ?? '', 'base64');
  return bytes.length > 2 && bytes.readUInt16LE(0) === COMPANY_ID
    ? bytes.toString('ascii', 2)
    : null;
};

const parseAdvertisement = ({id, localName, name, manufacturerData, rssi}) => ({
  id,
  localName,
  cachedName: name,
  serial: parseSerial(manufacturerData),
  // iOS reports 127 when the RSSI is unavailable.
  rssi: rssi < 0 ? rssi : null,
});

const convertScanError = ({errorCode, message}) =>
  new AppError(
    errorCode === BleErrorCode.LocationServicesDisabled ? 'LOCATION_OFF' : 'SCAN_FAILED',
    `scan failed with errorCode=${errorCode}: ${message}`,
  );

/** Returns ToolLink's startScan. The library has one scan, which concurrent callers share. */
export const createScanStarter = getManager => {
  const subscribers = new Set();
  let startTimesMs = [];
  let timeoutId = null;

  const getStartDelayMs = () =>
    Platform.OS === 'android' && startTimesMs.length === MAX_START_COUNT
      ? startTimesMs[0] + START_WINDOW_MS - Date.now()
      : 0;

  const stopNativeScan = () => {
    clearTimeout(timeoutId);
    // Rejects only when the manager is destroyed, which also ends the scan.
    getManager()
      .stopDeviceScan()
      .catch(() => {});
  };

  const reportDevice = device =>
    [...subscribers].forEach(({onAdvertisement}) => onAdvertisement(parseAdvertisement(device)));

  // An error ends the native scan, and with it every subscription.
  const reportError = error => {
    const endedSubscribers = [...subscribers];
    subscribers.clear();
    stopNativeScan();
    endedSubscribers.forEach(({onError}) => onError(convertScanError(error)));
  };

  const startNativeScan = () => {
    const delayMs = getStartDelayMs();
    if (delayMs > 0) {
      timeoutId = setTimeout(startNativeScan, delayMs);
      return;
    }
    startTimesMs = [...startTimesMs, Date.now()].slice(-MAX_START_COUNT);
    timeoutId = setTimeout(restartNativeScan, RESTART_INTERVAL_MS);
    getManager()
      .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, device) =>
        error ? reportError(error) : reportDevice(device),
      )
      .catch(reportError);
  };

  const restartNativeScan = () => {
    stopNativeScan();
    startNativeScan();
  };

  return ({onAdvertisement, onError}) => {
    const subscriber = {onAdvertisement, onError};
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      startNativeScan();
    }
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        stopNativeScan();
      }
    };
  };
};
