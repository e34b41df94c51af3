import {createFakeFilePicker} from './fakeFilePicker.js';
import {createFakeFileSystem} from './fakeFileSystem.js';
import {createFakeToolLink} from './fakeToolLink.js';
import {AppError} from '../../src/domain/appError.js';
import {createListenerSet} from '../../src/domain/listenerSet.js';

export const createFakePermissions = (platform = 'ios') => {
  const permissions = {
    getPermissionKind: () => (platform === 'android' ? 'nearbyDevices' : 'bluetooth'),
    checkPermission: async () => permissions.isGranted,
    requestPermission: async () => {
      permissions.requestCount += 1;
      return permissions.isGranted;
    },
    openSystemSettings: async page => {
      permissions.openedPages.push(page);
    },

    isGranted: true,
    requestCount: 0,
    openedPages: [],
  };
  return permissions;
};

const createFakeDevice = () => {
  const foregroundListeners = createListenerSet();
  const device = {
    getAppVersion: () => '1.0.0',
    getLanguageTags: () => device.languageTags,
    vibrate: () => {
      device.vibrationCount += 1;
    },
    setKeepAwake: enabled => {
      device.isKeptAwake = enabled;
    },
    addForegroundListener: foregroundListeners.addListener,

    languageTags: ['en-US'],
    vibrationCount: 0,
    isKeptAwake: false,
    returnToForeground: foregroundListeners.notifyListeners,
  };
  return device;
};

const createFakeKeyValueStore = () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (typeof value !== 'string') {
        throw new TypeError(`value of key=${key} has type ${typeof value}, expected string`);
      }
      values.set(key, value);
    },
  };
};

const createFakeShareSheet = fileSystem => {
  const sharedFiles = [];
  return {
    shareFile: async ({path, mimeType}) => {
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new AppError('SHARE_FAILED', `path=${path} is outside the cache directory`);
      }
      const text = fileSystem.getFileBytes(path).toString('utf8');
      sharedFiles.push({name: path.split('/').pop(), mimeType, text});
    },

    sharedFiles,
  };
};

/** Returns the `services` prop of App for one fake phone. `linkOptions` go to its ToolLink. */
export const createFakeServices = ({
  platform,
  fileSystem = createFakeFileSystem(),
  ...linkOptions
}) => ({
  toolLink: createFakeToolLink(linkOptions),
  permissions: createFakePermissions(platform),
  device: createFakeDevice(),
  keyValueStore: createFakeKeyValueStore(),
  fileSystem,
  filePicker: createFakeFilePicker(fileSystem, {rejectsEmptyFiles: platform === 'android'}),
  shareSheet: createFakeShareSheet(fileSystem),
});
