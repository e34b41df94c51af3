import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Returns the text of every module under src/. */
export const readAppSource = () =>
  readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js'))
    .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
