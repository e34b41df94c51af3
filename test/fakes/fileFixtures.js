import {Buffer} from 'buffer';

import {createPset} from './psetFixtures.js';
import {computeCrc32} from '../../src/domain/checksum.js';

export const createPsetFile = ({pset = createPset(), ...fields} = {}) =>
  JSON.stringify(
    {
      format: 'snugpoint.pset',
      formatVersion: 1,
      toolModel: 'CT-40A',
      pset: {slot: null, ...pset},
      ...fields,
    },
    null,
    2,
  );

export const createConfigurationFile = ({
  psetsBySlot = {1: createPset()},
  toolModel = 'CT-40A',
  ...fields
} = {}) =>
  JSON.stringify({
    format: 'snugpoint.configuration',
    formatVersion: 1,
    toolModel,
    configuration: {
      name: 'Line 4',
      kind: 'virtual',
      createdAt: '2027-01-05T08:00:00.000Z',
      settings: {},
      psets: Object.entries(psetsBySlot).map(([slot, pset]) => ({slot: Number(slot), ...pset})),
      ...fields,
    },
  });

/** Returns the bytes of a .toolfw file. `headerFields` replace those of a valid header. */
export const createFirmwareFile = ({
  image = Buffer.alloc(60_000, 'sample image'),
  ...headerFields
} = {}) => {
  const header = {
    format: 'snugpoint.firmware',
    formatVersion: 1,
    kind: 'firmware',
    version: '2.5.0',
    targetModel: 'CT-40A',
    sizeBytes: image.length,
    crc32: computeCrc32(image),
    ...headerFields,
  };
  return Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), image]);
};
