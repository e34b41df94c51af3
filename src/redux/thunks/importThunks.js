import {addLibraryItem} from './libraryThunks.js';
import {AppError} from '../../domain/appError.js';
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

/** Opens the picker and dispatches `importCopy(copy)`. Resolves with null when it is cancelled. */
const pickAndImport = (maxBytes, importCopy) => async (dispatch, getState, services) => {
  const source = await services.filePicker.pickFile();
  return (
    source &&
    readImportedFile(services, source, {maxBytes, readCopy: copy => dispatch(importCopy(copy))})
  );
};

export const pickLibraryFile = () => pickAndImport(MAX_LIBRARY_FILE_BYTES, importLibraryCopy);

/** Imports a file that another app opened in this one. Resolves with `{item}`. */
export const importOpenedFile = source => (dispatch, getState, services) =>
  readImportedFile(services, source, {
    maxBytes: MAX_LIBRARY_FILE_BYTES,
    readCopy: async copy => ({item: await dispatch(importLibraryCopy(copy))}),
  });

export const addOpenedFileListener =
  listener =>
  (dispatch, getState, {filePicker}) =>
    filePicker.addOpenedFileListener(listener);
