import {nativeStorage} from './mocks/nativeModules.js';
import {keyValueStore} from '../../src/adapters/keyValueStore.js';

it('writes to the snugpoint database', async () => {
  await keyValueStore.setItem('units', 'Nm');

  expect(nativeStorage.setValues.mock.calls).toEqual([
    ['snugpoint', [{key: 'units', value: 'Nm'}]],
  ]);
});

it('returns a stored value', async () => {
  nativeStorage.getValues.mockResolvedValue([{key: 'units', value: 'Nm'}]);

  expect(await keyValueStore.getItem('units')).toBe('Nm');
});

it('returns null for a missing key', async () => {
  nativeStorage.getValues.mockResolvedValue([{key: 'units', value: null}]);

  expect(await keyValueStore.getItem('units')).toBeNull();
});

it('reports a failed read as FILE_READ_FAILED', async () => {
  nativeStorage.getValues.mockRejectedValue(new Error('database disk image is malformed'));

  await expect(keyValueStore.getItem('units')).rejects.toMatchObject({code: 'FILE_READ_FAILED'});
});

it('reports a failed write as FILE_WRITE_FAILED', async () => {
  nativeStorage.setValues.mockRejectedValue(new Error('database or disk is full'));

  await expect(keyValueStore.setItem('units', 'Nm')).rejects.toMatchObject({
    code: 'FILE_WRITE_FAILED',
  });
});
