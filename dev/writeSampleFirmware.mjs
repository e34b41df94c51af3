import {mkdirSync, writeFileSync} from 'node:fs';

import {SAMPLE_FIRMWARE_FILES} from './sampleFirmware.js';

const OUTPUT_DIRECTORY = 'build/sample-firmware';

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const [name, createFile] of Object.entries(SAMPLE_FIRMWARE_FILES)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}`, createFile());
  console.log(`Wrote ${OUTPUT_DIRECTORY}/${name}`);
}
