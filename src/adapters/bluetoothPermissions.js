import {Linking, Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const getPermissionKind = () => {
  if (Platform.OS === 'ios') {
    return 'bluetooth';
  }
  return Platform.Version >= ANDROID_12_API_LEVEL ? 'nearbyDevices' : 'location';
};

const PERMISSIONS_BY_KIND = {
  bluetooth: [PERMISSIONS.IOS.BLUETOOTH],
  nearbyDevices: [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT],
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION],
};

const checkPermission = async () => {
  const statuses = await checkMultiple(PERMISSIONS_BY_KIND[getPermissionKind()]);
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
};

const requestPermission = async () => {
  if (await checkPermission()) {
    return true;
  }
  // On iOS the request reports `unavailable` while the radio is off, so only the check counts.
  await requestMultiple(PERMISSIONS_BY_KIND[getPermissionKind()]);
  return checkPermission();
};

/** Opens the system settings `page`: app, bluetooth or location. iOS has a link to app only. */
const openSystemSettings = page =>
  Platform.OS === 'android' && page !== 'app'
    ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]).catch(() => openSettings())
    : openSettings();

export const bluetoothPermissions = {
  getPermissionKind,
  checkPermission,
  requestPermission,
  openSystemSettings,
};
