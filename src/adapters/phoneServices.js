import {createBleToolLink} from './ble/bleToolLink.js';
import {bluetoothPermissions} from './bluetoothPermissions.js';
import {device} from './device.js';
import {createFilePicker} from './filePicker.js';
import {fileSystem} from './fileSystem.js';
import {keyValueStore} from './keyValueStore.js';
import {shareSheet} from './shareSheet.js';

/** Returns the `services` prop of App on a phone. */
export const createPhoneServices = () => ({
  toolLink: createBleToolLink(),
  permissions: bluetoothPermissions,
  device,
  keyValueStore,
  fileSystem,
  filePicker: createFilePicker(),
  shareSheet,
});
