import fc from 'fast-check';

import {compareVersions, parseFirmwareFile} from '../../src/domain/firmwareFile.js';
import {createFirmwareFile, createPsetFile} from '../fakes/fileFixtures.js';
import {runUntilSettled} from '../support/virtualTime.js';

const parseFile = content =>
  runUntilSettled(parseFirmwareFile(Buffer.from(content).toString('base64')));

it('accepts the IEEE check value as the CRC of "123456789"', async () => {
  const {header} = await parseFile(
    createFirmwareFile({image: Buffer.from('123456789'), crc32: 0xcbf43926}),
  );

  expect(header).toMatchObject({
    kind: 'firmware',
    version: '2.5.0',
    targetModel: 'CT-40A',
    sizeBytes: 9,
  });
});

it('decodes an image of several slices', async () => {
  const image = Buffer.alloc(300_001, 'line\r\n\0');

  const {bytes} = await parseFile(createFirmwareFile({image}));

  expect(image.equals(bytes)).toBe(true);
});

it.each([
  ['a Pset file', 'IMPORT_NOT_FIRMWARE', createPsetFile()],
  ['a newer version', 'IMPORT_NEWER_VERSION', createFirmwareFile({formatVersion: 2})],
  ['an unknown kind', 'IMPORT_INVALID_FIELD', createFirmwareFile({kind: 'bootloader'})],
])('rejects %s with %s', async (_description, code, content) => {
  await expect(parseFile(content)).rejects.toMatchObject({code});
});

it('rejects any truncation with an IMPORT_ error', async () => {
  const file = createFirmwareFile({image: Buffer.alloc(200, 7)});
  const property = fc.asyncProperty(fc.nat(file.length - 1), length =>
    expect(parseFile(file.subarray(0, length))).rejects.toMatchObject({
      code: expect.stringMatching(/^IMPORT_/),
    }),
  );
  await fc.assert(property, {seed: 1});
});

it('rejects any flipped bit of any image', async () => {
  const property = fc.asyncProperty(
    fc.uint8Array({minLength: 1}),
    fc.nat(),
    async (image, bitIndex) => {
      const file = createFirmwareFile({image});
      file[file.length - 1 - (bitIndex % image.length)] ^= 1 << (bitIndex % 8);

      await expect(parseFile(file)).rejects.toMatchObject({code: 'IMPORT_CHECKSUM'});
    },
  );
  await fc.assert(property, {seed: 2});
});

it.each([
  ['2.10.0', 'newer', '2.9.0'],
  ['2.4', 'same', '2.4.0'],
  ['1.99', 'older', '2.0'],
])('finds %s %s against %s', (version, expected, installedVersion) => {
  expect(compareVersions(version, installedVersion)).toBe(expected);
});
