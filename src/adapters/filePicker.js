import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';

import {AppError} from '../domain/appError.js';

const SILENT_ERROR_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
// An explicit Android intent bypasses the intent filter, so its URI can have any scheme.
const OPENED_FILE_SCHEME = Platform.OS === 'android' ? 'content://' : 'file://';

/** Resolves with `{uri, name, sizeBytes}`, or null when cancelled. Only `uri` is never null. */
const pickFile = async () => {
  try {
    // Android providers report JSON and unknown extensions under arbitrary MIME types.
    const [{uri, name, size}] = await pick({mode: 'import', type: [types.allFiles]});
    return {uri, name, sizeBytes: size};
  } catch (error) {
    if (SILENT_ERROR_CODES.includes(error.code)) {
      return null;
    }
    throw new AppError(
      'IMPORT_UNREADABLE',
      `pick failed with code=${error.code}: ${error.message}`,
    );
  }
};

/** Copies `uri` into a new cache directory of its own and resolves with the copy's path. */
const copyToCache = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new AppError('IMPORT_UNREADABLE', `copy of uri=${uri} failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
};

// A content:// URI carries no file name.
const getFileName = uri =>
  uri.startsWith('file://') ? decodeURIComponent(uri.split('/').pop()) : null;

export const createFilePicker = () => {
  const listeners = new Set();
  const pendingFiles = [];
  let isSubscribed = false;

  const deliverPendingFiles = () => {
    if (listeners.size > 0) {
      pendingFiles.splice(0).forEach(file => [...listeners].forEach(listener => listener(file)));
    }
  };

  const handleUri = uri => {
    if (uri?.startsWith(OPENED_FILE_SCHEME)) {
      pendingFiles.push({uri, name: getFileName(uri), sizeBytes: null});
      deliverPendingFiles();
    }
  };

  // Runs once and is never undone: getInitialURL returns the same URI on every call, and on
  // Android the JavaScript runtime outlives the activity that mounts App.
  const subscribeToLinking = () => {
    isSubscribed = true;
    Linking.addEventListener('url', ({url}) => handleUri(url));
    // Rejects when the launch intent is unreadable, which leaves no file to open.
    Linking.getInitialURL().then(handleUri, () => {});
  };

  /**
   * Calls `listener`, as pickFile resolves, for each file that another app opens in this one. A
   * file that arrives while there is no listener goes to the next one, asynchronously.
   */
  const addOpenedFileListener = listener => {
    listeners.add(listener);
    if (!isSubscribed) {
      subscribeToLinking();
    }
    Promise.resolve().then(deliverPendingFiles);
    return () => {
      listeners.delete(listener);
    };
  };

  return {pickFile, copyToCache, addOpenedFileListener};
};
