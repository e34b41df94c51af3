import fs from 'node:fs';

import {nativeFileSystem, rootDirectory} from './mocks/nativeFileSystem.js';
import {fileSystem} from '../../src/adapters/fileSystem.js';

const directory = `${rootDirectory}/documents`;
const path = `${directory}/file`;

it('exposes the document and cache directories', () => {
  expect(fileSystem).toMatchObject({
    documentDirectory: directory,
    cacheDirectory: `${rootDirectory}/caches`,
  });
});

it('writes text as UTF-8', async () => {
  await fileSystem.writeText(path, 'ä締🔧');

  expect(fs.readFileSync(path, 'hex')).toBe('c3a4e7b7a0f09f94a7');
});

it('appends text as UTF-8', async () => {
  fs.writeFileSync(path, '90');

  await fileSystem.appendText(path, '°');

  expect(fs.readFileSync(path, 'utf8')).toBe('90°');
});

it('reads UTF-8 and keeps a BOM', async () => {
  fs.writeFileSync(path, 'efbbbfc3a4', 'hex');

  expect(await fileSystem.readText(path)).toBe('\uFEFFä');
});

it('refuses to read Latin-1 as text', async () => {
  fs.writeFileSync(path, 'Räder', 'latin1');

  await expect(fileSystem.readText(path)).rejects.toMatchObject({code: 'FILE_READ_FAILED'});
});

it('refuses to write a lone surrogate', async () => {
  await expect(fileSystem.writeText(path, '\uD83D')).rejects.toMatchObject({
    code: 'FILE_WRITE_FAILED',
  });
});

it('reads binary content as base64', async () => {
  fs.writeFileSync(path, '00ff80', 'hex');

  expect(await fileSystem.readBase64(path)).toBe('AP+A');
});

it('returns the file size in bytes', async () => {
  fs.writeFileSync(path, 'ää');

  expect(await fileSystem.getFileSize(path)).toBe(4);
});

it('lists entries with their size and modification time in milliseconds', async () => {
  fs.writeFileSync(path, 'abc');
  fs.utimesSync(path, 0, 1_700_000_000.5);

  expect(await fileSystem.listDirectory(directory)).toEqual([
    {name: 'file', sizeBytes: 3, modifiedAtMs: 1_700_000_000_500},
  ]);
});

it('reports whether a path exists', async () => {
  expect([await fileSystem.hasPath(directory), await fileSystem.hasPath(path)]).toEqual([
    true,
    false,
  ]);
});

it('excludes a new directory from iCloud backups', async () => {
  await fileSystem.createDirectory(path);

  expect(nativeFileSystem.mkdir).toHaveBeenCalledWith(path, {NSURLIsExcludedFromBackupKey: true});
});

it('moves a file', async () => {
  fs.writeFileSync(path, 'abc');

  await fileSystem.moveFile(path, `${directory}/moved`);

  expect(fs.readdirSync(directory)).toEqual(['moved']);
});

it('deletes a directory with its content', async () => {
  fs.writeFileSync(path, 'abc');

  await fileSystem.deletePath(directory);

  expect(fs.existsSync(directory)).toBe(false);
});

it('accepts the deletion of a missing path', async () => {
  await expect(fileSystem.deletePath(path)).resolves.toBeUndefined();
});

it.each([
  ['getFileSize', 'FILE_READ_FAILED'],
  ['listDirectory', 'FILE_READ_FAILED'],
  ['readText', 'FILE_READ_FAILED'],
  ['readBase64', 'FILE_READ_FAILED'],
  ['writeText', 'FILE_WRITE_FAILED'],
  ['appendText', 'FILE_WRITE_FAILED'],
  ['moveFile', 'FILE_WRITE_FAILED'],
])('rejects %s in a missing directory with %s', async (operationName, code) => {
  await expect(fileSystem[operationName](`${directory}/missing/file`, path)).rejects.toMatchObject({
    code,
  });
});
