// Replaces the native module of react-native-fs with one that works in a temporary directory.
// Import it before the library.
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {NativeModules, Platform} from 'react-native';

export const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'snugpoint-'));

const getAttributes = path => {
  const {size, mtimeMs} = fs.statSync(path);
  return {size, mtime: mtimeMs / 1000};
};

export const nativeFileSystem = {
  RNFSDocumentDirectoryPath: `${rootDirectory}/documents`,
  RNFSCachesDirectoryPath: `${rootDirectory}/caches`,
  addListener: () => {},
  removeListeners: () => {},
  exists: async path => fs.existsSync(path),
  stat: async path => getAttributes(path),
  readDir: async path =>
    fs.readdirSync(path).map(name => ({name, ...getAttributes(join(path, name))})),
  readFile: async path => fs.readFileSync(path, 'base64'),
  mkdir: jest.fn(async path => fs.mkdirSync(path, {recursive: true})),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  appendFile: async (path, base64) => fs.appendFileSync(path, base64, 'base64'),
  moveFile: async (path, destinationPath) => {
    if (Platform.OS === 'ios' && fs.existsSync(destinationPath)) {
      throw new Error(`destinationPath=${destinationPath} exists`);
    }
    fs.renameSync(path, destinationPath);
  },
  unlink: async path => fs.rmSync(path, {recursive: true}),
};
NativeModules.RNFSManager = nativeFileSystem;

beforeEach(() => {
  fs.mkdirSync(nativeFileSystem.RNFSDocumentDirectoryPath, {recursive: true});
});

afterEach(() => fs.rmSync(rootDirectory, {recursive: true}));
