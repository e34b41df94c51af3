import {Buffer} from 'buffer';

import {createFirmwareFile} from '../test/fakes/fileFixtures.js';

const createSampleFile = headerFields =>
  createFirmwareFile({image: Buffer.alloc(200_000, 'sample image'), ...headerFields});

/** Functions that return a file's bytes, by file name. Only simulated tools can run them. */
export const SAMPLE_FIRMWARE_FILES = {
  'CT-40A-firmware-2.5.0.toolfw': () => createSampleFile(),
  'CT-40A-software-1.9.0.toolfw': () => createSampleFile({kind: 'software', version: '1.9.0'}),
  'CT-18P-firmware-2.5.0.toolfw': () => createSampleFile({targetModel: 'CT-18P'}),
};
