import Share from 'react-native-share';

import {AppError} from '../domain/appError.js';

/** `path` must be in the cache directory, the only one that Android exposes. Cancel is no error. */
const shareFile = async ({path, mimeType}) => {
  try {
    await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
  } catch (error) {
    throw new AppError('SHARE_FAILED', `share of path=${path} failed: ${error.message}`);
  }
};

export const shareSheet = {shareFile};
