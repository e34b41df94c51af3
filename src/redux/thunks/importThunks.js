import {Buffer} from 'buffer';

import {loadFirmware} from './firmwareThunks.js';
import {addLibraryItem} from './libraryThunks.js';
import {AppError} from '../../domain/appError.js';
import {MAX_CERTIFICATE_BYTES, isCertificate} from '../../domain/certificate.js';
import {MAX_FIRMWARE_FILE_BYTES, isFirmwareFile} from '../../domain/firmwareFile.js';
import {assertFileSize} from '../../domain/importChecks.js';
import {
  MAX_LIBRARY_FILE_BYTES,
  convertFileToContent,
  parseLibraryFile,
} from '../../domain/libraryFile.js';
import {readImportedFile} from '../../storage/fileExchange.js';
import {selectToolModels} from '../slices/librarySlice.js';

const importLibraryCopy =
  ({path, sizeBytes}) =>
  async (dispatch, getState, {fileSystem}) => {
    assertFileSize(sizeBytes, MAX_LIBRARY_FILE_BYTES);
    const text = await fileSystem.readText(path).catch(error => {
      throw new AppError('IMPORT_NOT_UTF8', error.message);
    });
    const file = parseLibraryFile(text, selectToolModels(getState()));
    return dispatch(addLibraryItem(convertFileToContent(file)));
  };

const importFirmwareCopy =
  ({name, path}) =>
  async (dispatch, getState, {fileSystem}) =>
    dispatch(loadFirmware(name, await fileSystem.readBase64(path)));

const importCertificateCopy =
  ({name, path}) =>
  async (dispatch, getState, {fileSystem}) => {
    const bytes = Buffer.from(await fileSystem.readBase64(path), 'base64');
    if (!isCertificate(bytes)) {
      throw new AppError('IMPORT_NOT_CERTIFICATE', `name=${name} is not PEM, DER or PKCS #12`);
    }
    return {name: name ?? 'certificate', bytes};
  };

/** Opens the picker and dispatches `importCopy(copy)`. Resolves with null when it is cancelled. */
const pickAndImport = (maxBytes, importCopy) => async (dispatch, getState, services) => {
  const source = await services.filePicker.pickFile();
  return (
    source &&
    readImportedFile(services, source, {maxBytes, readCopy: copy => dispatch(importCopy(copy))})
  );
};

export const pickLibraryFile = () => pickAndImport(MAX_LIBRARY_FILE_BYTES, importLibraryCopy);

export const pickFirmwareFile = () => pickAndImport(MAX_FIRMWARE_FILE_BYTES, importFirmwareCopy);

export const pickCertificate = () => pickAndImport(MAX_CERTIFICATE_BYTES, importCertificateCopy);

/**
 * Imports a file that another app opened in this one; its content decides its kind. Resolves with
 * `{isFirmware}`, and the library `item` when that is false.
 */
export const importOpenedFile = source => (dispatch, getState, services) =>
  readImportedFile(services, source, {
    maxBytes: MAX_FIRMWARE_FILE_BYTES,
    readCopy: async copy => {
      const base64 = await services.fileSystem.readBase64(copy.path);
      if (isFirmwareFile(base64)) {
        await dispatch(loadFirmware(copy.name, base64));
        return {isFirmware: true};
      }
      return {isFirmware: false, item: await dispatch(importLibraryCopy(copy))};
    },
  });

export const addOpenedFileListener =
  listener =>
  (dispatch, getState, {filePicker}) =>
    filePicker.addOpenedFileListener(listener);
