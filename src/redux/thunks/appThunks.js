import {loadLibrary, loadToolModels} from './libraryThunks.js';
import {loadToolRecords} from './toolRecordThunks.js';
import {startToolScanner} from '../../protocol/toolScanner.js';
import {readAppSettings, writeAppSettings} from '../../storage/appSettingsStorage.js';
import {deleteExports} from '../../storage/fileExchange.js';
import {appSettingsChanged, selectAppSettings} from '../slices/appSettingsSlice.js';
import {deviceChanged, selectDevice} from '../slices/deviceSlice.js';

/** The first screen waits for the app settings only. */
export const startApp =
  () =>
  async (dispatch, getState, {device, permissions, keyValueStore}) => {
    dispatch(
      deviceChanged({
        appVersion: device.getAppVersion(),
        languageTags: device.getLanguageTags(),
        permissionKind: permissions.getPermissionKind(),
      }),
    );
    dispatch(appSettingsChanged(await readAppSettings(keyValueStore)));
  };

/** The screens that list records or library items report a failure to read them. */
export const loadStoredData =
  () =>
  (dispatch, getState, {fileSystem}) =>
    Promise.allSettled([
      dispatch(loadToolRecords()),
      dispatch(loadToolModels()),
      dispatch(loadLibrary()),
      deleteExports(fileSystem),
    ]);

export const changeAppSettings =
  changes =>
  async (dispatch, getState, {keyValueStore}) => {
    dispatch(appSettingsChanged(changes));
    await writeAppSettings(keyValueStore, selectAppSettings(getState()));
  };

/** Returns the function that stops the scan. The permission prompt shows once per app start. */
export const startToolScan = onChange => (dispatch, getState, services) => {
  const getPermission = () => {
    if (selectDevice(getState()).hasRequestedPermission) {
      return services.permissions.checkPermission();
    }
    dispatch(deviceChanged({hasRequestedPermission: true}));
    return services.permissions.requestPermission();
  };
  return startToolScanner(services, {getPermission, onChange});
};

export const openSystemSettings =
  page =>
  (dispatch, getState, {permissions}) =>
    permissions.openSystemSettings(page);

export const vibrateDevice =
  () =>
  (dispatch, getState, {device}) =>
    device.vibrate();

/** Keeps the screen on until every caller has called the returned function. */
export const acquireWakeLock =
  () =>
  (dispatch, getState, {device}) => {
    const addToCount = increment => {
      const wakeLockCount = selectDevice(getState()).wakeLockCount + increment;
      dispatch(deviceChanged({wakeLockCount}));
      device.setKeepAwake(wakeLockCount > 0);
    };
    addToCount(1);
    return () => addToCount(-1);
  };
