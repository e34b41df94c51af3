import {Buffer} from 'buffer';

import {AppError} from '../../src/domain/appError.js';
import {createListenerSet} from '../../src/domain/listenerSet.js';

/**
 * Creates a filePicker service. `chooseFile` resolves with the user's `{name, content}`, or null
 * for Cancel. `rejectsEmptyFiles` is Android's behaviour.
 */
export const createFakeFilePicker = (fileSystem, {rejectsEmptyFiles = false} = {}) => {
  const openedFileListeners = createListenerSet();
  const bytesByUri = new Map();
  let fileCount = 0;

  const registerFile = content => {
    const uri = `content://files/${++fileCount}`;
    bytesByUri.set(uri, Buffer.from(content));
    return uri;
  };

  const filePicker = {
    pickFile: async () => {
      const file = await filePicker.chooseFile();
      // Providers may report no size.
      return file && {uri: registerFile(file.content), name: file.name, sizeBytes: null};
    },
    copyToCache: async uri => {
      const bytes = bytesByUri.get(uri);
      // iOS moves the source, so a URI can be copied once.
      bytesByUri.delete(uri);
      if (!bytes || (rejectsEmptyFiles && bytes.length === 0)) {
        throw new AppError('IMPORT_UNREADABLE', `copy of uri=${uri} failed`);
      }
      const path = `${fileSystem.cacheDirectory}/copy-${++fileCount}/import`;
      fileSystem.putFile(path, bytes);
      return path;
    },
    addOpenedFileListener: openedFileListeners.addListener,

    chooseFile: async () => null,
    /** Opens `content` in the app as a mail client does. */
    openAttachment: content =>
      openedFileListeners.notifyListeners({
        uri: registerFile(content),
        name: null,
        sizeBytes: null,
      }),
  };
  return filePicker;
};
