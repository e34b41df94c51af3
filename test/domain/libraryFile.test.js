import fc from 'fast-check';

import {
  convertFileToContent,
  parseLibraryFile,
  serializeLibraryItem,
} from '../../src/domain/libraryFile.js';
import {createConfigurationFile, createPsetFile} from '../fakes/fileFixtures.js';
import {createPset, createTorquePset, createTorqueStep} from '../fakes/psetFixtures.js';

const INVALID_PSET = createPset({steps: [createTorqueStep({min: 30})]});

const getErrorCode = text => {
  try {
    parseLibraryFile(text);
    return 'none';
  } catch (error) {
    return error.code;
  }
};

it.each([
  ['a BOM', `\uFEFF${createPsetFile()}`],
  ['CRLF', createPsetFile().replaceAll('\n', '\r\n')],
  ['unknown keys', createPsetFile({author: 'x', pset: createPset({note: 'y'})})],
])('reads a file with %s as the clean one', (_description, text) => {
  expect(parseLibraryFile(text)).toEqual(JSON.parse(createPsetFile()));
});

it.each([
  ['blank text', 'IMPORT_EMPTY', ' \n'],
  ['a CSV file', 'IMPORT_WRONG_FORMAT', 'a,b\n1,2'],
  ['other JSON', 'IMPORT_WRONG_FORMAT', 'null'],
  ['a truncated file', 'IMPORT_MALFORMED', createPsetFile().slice(0, 200)],
  ['a newer version', 'IMPORT_NEWER_VERSION', createPsetFile({formatVersion: 2})],
  [
    'a torque in quotes',
    'IMPORT_INVALID_FIELD',
    createPsetFile({pset: createPset({steps: [createTorqueStep({target: '25'})]})}),
  ],
  ['min above target', 'IMPORT_INVALID_PSET', createPsetFile({pset: INVALID_PSET})],
  [
    "a torque outside the model's range",
    'IMPORT_INVALID_PSET',
    createPsetFile({toolModel: 'CT-4P'}),
  ],
  ['slot 33', 'IMPORT_INVALID_FIELD', createConfigurationFile({psetsBySlot: {33: createPset()}})],
  [
    'a repeated slot',
    'IMPORT_DUPLICATE_SLOT',
    createConfigurationFile({psets: Array(2).fill(createPset({slot: 4}))}),
  ],
  [
    'a setting of the wrong type',
    'IMPORT_INVALID_FIELD',
    createConfigurationFile({settings: {buzzerEnabled: 'no'}}),
  ],
])('rejects %s with %s', (_description, expectedCode, text) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

it.each(['CT-900X', 'constructor'])(
  'leaves the range of the unknown model %s unchecked',
  toolModel => {
    expect(getErrorCode(createPsetFile({toolModel, pset: createTorquePset('Wheel', 600)}))).toBe(
      'none',
    );
  },
);

it("keeps a backup's invalid Pset verbatim", () => {
  const file = parseLibraryFile(
    createConfigurationFile({kind: 'backup', psetsBySlot: {2: INVALID_PSET}}),
  );

  expect(convertFileToContent(file).psets[1]).toEqual(INVALID_PSET);
});

it('drops a calibration factor from the settings', () => {
  const file = parseLibraryFile(
    createConfigurationFile({settings: {calibrationFactor: 1.1, buzzerEnabled: false}}),
  );

  expect(file.configuration.settings).toEqual({buzzerEnabled: false});
});

it('exports any imported configuration unchanged', () => {
  const nameArbitrary = fc.string({unit: 'binary', maxLength: 19}).map(text => `x${text}`);
  const property = fc.property(
    nameArbitrary,
    fc.integer({min: 1, max: 32}),
    fc.integer({min: 22_000, max: 28_000}),
    (name, slot, milliNm) => {
      const text = createConfigurationFile({
        name,
        psetsBySlot: {
          [slot]: createPset({name, steps: [createTorqueStep({target: milliNm / 1000})]}),
        },
      });

      expect(
        JSON.parse(serializeLibraryItem(convertFileToContent(parseLibraryFile(text)))),
      ).toEqual(JSON.parse(text));
    },
  );
  fc.assert(property, {seed: 1});
});

it('throws only IMPORT_ errors when any field holds any JSON value', () => {
  const file = JSON.parse(createConfigurationFile());
  const keys = createConfigurationFile().match(/\w+(?=":)/g);
  const property = fc.property(
    fc.constantFrom(...keys),
    fc.jsonValue({maxDepth: 2}),
    (replacedKey, replacement) => {
      const text = JSON.stringify(file, (key, value) =>
        key === replacedKey ? replacement : value,
      );

      expect(getErrorCode(text)).toMatch(/^(none|IMPORT_\w+)$/);
    },
  );
  fc.assert(property, {seed: 2, numRuns: 1000});
});
