import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Linking} from 'react-native';

import {AppError} from '../domain/appError.js';

const SILENT_ERROR_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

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
  let handledInitialUri = null;

  /** Calls `listener`, as pickFile resolves, for each file that another app opens in this one. */
  const addOpenedFileListener = listener => {
    const reportUri = uri => listener({uri, name: getFileName(uri), sizeBytes: null});
    // getInitialURL returns the same URI on every call.
    Linking.getInitialURL().then(uri => {
      if (uri && uri !== handledInitialUri) {
        handledInitialUri = uri;
        reportUri(uri);
      }
    });
    const subscription = Linking.addEventListener('url', ({url}) => reportUri(url));
    return () => subscription.remove();
  };

  return {pickFile, copyToCache, addOpenedFileListener};
};
