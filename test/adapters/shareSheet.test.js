import {Platform} from 'react-native';

import {nativeShare} from './mocks/nativeModules.js';
import {shareSheet} from '../../src/adapters/shareSheet.js';

const FILE = {path: '/caches/log.csv', mimeType: 'text/csv'};

it('shares a file URL with its MIME type and no message', async () => {
  nativeShare.open.mockResolvedValue({success: true, message: 'OK'});

  await shareSheet.shareFile(FILE);

  const expectedUrlOption = Platform.select({
    android: {url: 'file:///caches/log.csv'},
    ios: {urls: ['file:///caches/log.csv']},
  });
  expect(nativeShare.open.mock.calls).toEqual([
    [{...expectedUrlOption, type: 'text/csv', failOnCancel: false}],
  ]);
});

it('resolves when the user cancels', async () => {
  nativeShare.open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

it('reports a native error as SHARE_FAILED', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile(FILE)).rejects.toMatchObject({code: 'SHARE_FAILED'});
});
