import {createPset} from './psetFixtures.js';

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
