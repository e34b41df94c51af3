import {DeviceEventEmitter, Linking, Platform} from 'react-native';

import {nativePicker} from './mocks/nativeModules.js';
import {createFilePicker} from '../../src/adapters/filePicker.js';

const ATTACHMENT = Platform.select({
  android: {uri: 'content://mail/attachment%3A7', name: null, sizeBytes: null},
  ios: {uri: 'file:///Inbox/Line%204.json', name: 'Line 4.json', sizeBytes: null},
});

let filePicker;
beforeEach(() => {
  DeviceEventEmitter.removeAllListeners('url');
  Linking.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
  Linking.getInitialURL.mockResolvedValue(null);
  filePicker = createFilePicker();
});

describe('pickFile', () => {
  const rejectPick = code =>
    nativePicker.pick.mockRejectedValue(Object.assign(new Error(code), {code}));

  beforeEach(() => {
    nativePicker.pick.mockResolvedValue([
      {uri: 'content://files/1', name: 'a.json', size: 12, type: null},
    ]);
  });

  it('returns the URI, name and size', async () => {
    expect(await filePicker.pickFile()).toEqual({
      uri: 'content://files/1',
      name: 'a.json',
      sizeBytes: 12,
    });
  });

  it('offers files of every type in import mode', async () => {
    await filePicker.pickFile();

    expect(nativePicker.pick.mock.calls).toMatchObject([
      [{mode: 'import', type: [Platform.select({android: '*/*', ios: 'public.item'})]}],
    ]);
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null after %s', async code => {
    rejectPick(code);

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('reports any other error as IMPORT_UNREADABLE', async () => {
    rejectPick('UNABLE_TO_OPEN_FILE_TYPE');

    await expect(filePicker.pickFile()).rejects.toMatchObject({code: 'IMPORT_UNREADABLE'});
  });
});

describe('copyToCache', () => {
  beforeEach(() => {
    nativePicker.keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///app%20caches/1/import'},
    ]);
  });

  it('passes the URI undecoded, with a constant file name', async () => {
    await filePicker.copyToCache('content://files/a%3A1');

    expect(nativePicker.keepLocalCopy).toHaveBeenCalledWith({
      files: [{uri: 'content://files/a%3A1', fileName: 'import'}],
      destination: 'cachesDirectory',
    });
  });

  it('returns the decoded path of the copy', async () => {
    expect(await filePicker.copyToCache(ATTACHMENT.uri)).toBe('/app caches/1/import');
  });

  it('rejects when the library resolves with the status error', async () => {
    nativePicker.keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No data was copied'},
    ]);

    await expect(filePicker.copyToCache(ATTACHMENT.uri)).rejects.toMatchObject({
      code: 'IMPORT_UNREADABLE',
    });
  });
});

describe('addOpenedFileListener', () => {
  const openUrl = url => DeviceEventEmitter.emit('url', {url});

  const collectOpenedFiles = async () => {
    const files = [];
    const removeListener = filePicker.addOpenedFileListener(file => files.push(file));
    await jest.advanceTimersByTimeAsync(0);
    return {files, removeListener};
  };

  it('reports the file that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(ATTACHMENT.uri);

    expect((await collectOpenedFiles()).files).toEqual([ATTACHMENT]);
  });

  it('does not repeat the launch file for a later listener', async () => {
    Linking.getInitialURL.mockResolvedValue(ATTACHMENT.uri);
    (await collectOpenedFiles()).removeListener();

    expect((await collectOpenedFiles()).files).toEqual([]);
  });

  it('keeps the launch file when the first listener is removed before it arrives', async () => {
    Linking.getInitialURL.mockResolvedValue(ATTACHMENT.uri);
    const removeListener = filePicker.addOpenedFileListener(() => {});
    removeListener();
    await jest.advanceTimersByTimeAsync(0);

    expect((await collectOpenedFiles()).files).toEqual([ATTACHMENT]);
  });

  it('reports a file each time that the user opens it', async () => {
    const {files} = await collectOpenedFiles();

    openUrl(ATTACHMENT.uri);
    openUrl(ATTACHMENT.uri);

    expect(files).toEqual([ATTACHMENT, ATTACHMENT]);
  });

  it('keeps a file that arrives between two listeners', async () => {
    (await collectOpenedFiles()).removeListener();

    openUrl(ATTACHMENT.uri);

    expect((await collectOpenedFiles()).files).toEqual([ATTACHMENT]);
  });

  it('ignores a URL with a scheme that attachments do not use', async () => {
    const {files} = await collectOpenedFiles();

    openUrl(Platform.select({android: 'file:///data/a.json', ios: 'snugpoint://a.json'}));

    expect(files).toEqual([]);
  });
});
