import {del, entries, set} from 'idb-keyval';

import {createFakeFileSystem} from '../../test/fakes/fakeFileSystem.js';
import {createFakeServices} from '../../test/fakes/fakeServices.js';

export const downloadFile = (name, bytes) => {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), {href, download: name}).click();
};

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const [file] = input.files;
      resolve({name: file.name, content: await file.arrayBuffer()});
    };
    input.click();
  });

/** Mirrors the document directory into IndexedDB, so that it survives a reload. */
const createPersistentFileSystem = async () => {
  const fileSystem = createFakeFileSystem({
    onChange: (path, bytes) => {
      if (path.startsWith(fileSystem.documentDirectory)) {
        return bytes ? set(path, new Uint8Array(bytes)) : del(path);
      }
    },
  });
  for (const [path, bytes] of await entries()) {
    fileSystem.putFile(path, bytes);
  }
  return fileSystem;
};

export const createBrowserServices = async tools => {
  const fileSystem = await createPersistentFileSystem();
  const services = createFakeServices({tools, fileSystem});
  services.device.languageTags = [...navigator.languages];
  services.filePicker.chooseFile = chooseFile;
  return {
    ...services,
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    shareSheet: {
      shareFile: async ({path}) =>
        downloadFile(path.split('/').pop(), fileSystem.getFileBytes(path)),
    },
  };
};
