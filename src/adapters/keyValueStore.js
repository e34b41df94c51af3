import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {AppError} from '../domain/appError.js';

const storage = createAsyncStorage('snugpoint');

const createErrorHandler = (code, key) => error => {
  throw new AppError(code, `key=${key}: ${error.message}`);
};

export const keyValueStore = {
  getItem: key => storage.getItem(key).catch(createErrorHandler('FILE_READ_FAILED', key)),
  setItem: (key, value) =>
    storage.setItem(key, value).catch(createErrorHandler('FILE_WRITE_FAILED', key)),
};
