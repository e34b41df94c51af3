import {Buffer} from 'buffer';
import {z} from 'zod';

import {AppError} from './appError.js';
import {computeCrc32} from './checksum.js';
import {assertSupportedVersion, parseImportedJson, parseWithSchema} from './importChecks.js';
import {isBatteryLow} from './toolInfo.js';

export const MAX_FIRMWARE_FILE_BYTES = 16 * 1024 * 1024;

const FORMAT_VERSION = 1;
const FORMAT_PATTERN = /^[^\n]*"format"\s*:\s*"snugpoint\.firmware"/;
// Both are multiples of 4, so that a slice of base64 decodes by itself.
const MAX_HEADER_BASE64_LENGTH = 4096;
const SLICE_BASE64_LENGTH = 128 * 1024;

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  kind: z.enum(['firmware', 'software']),
  version: z.string().min(1),
  targetModel: z.string().min(1),
  sizeBytes: z.int().positive(),
  crc32: z.uint32(),
});

const decodeStart = base64 => Buffer.from(base64.slice(0, MAX_HEADER_BASE64_LENGTH), 'base64');

export const isFirmwareFile = base64 => FORMAT_PATTERN.test(decodeStart(base64).toString('latin1'));

/** Decodes `base64` after its first `skipBytes`, in slices between which the screen can update. */
const decodeImage = async (base64, skipBytes) => {
  const bytes = new Uint8Array(Math.ceil(base64.length / 4) * 3);
  let byteCount = 0;
  let crc32 = 0;
  for (let start = 0; start < base64.length; start += SLICE_BASE64_LENGTH) {
    // atob is native in Hermes, unlike the decoder of `buffer`.
    const binary = atob(base64.slice(start, start + SLICE_BASE64_LENGTH));
    const sliceStart = byteCount;
    for (let index = start === 0 ? skipBytes : 0; index < binary.length; index++) {
      bytes[byteCount++] = binary.charCodeAt(index);
    }
    crc32 = computeCrc32(bytes.subarray(sliceStart, byteCount), crc32);
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  return {bytes: bytes.subarray(0, byteCount), crc32};
};

/** Resolves with the `{header, bytes}` of a .toolfw file, or rejects with an IMPORT_ error. */
export const parseFirmwareFile = async base64 => {
  const fileStart = decodeStart(base64);
  const lineFeedIndex = fileStart.indexOf('\n');
  if (!isFirmwareFile(base64) || lineFeedIndex === -1) {
    throw new AppError('IMPORT_NOT_FIRMWARE', 'file does not start with a firmware header line');
  }
  const json = parseImportedJson(fileStart.toString('utf8', 0, lineFeedIndex));
  assertSupportedVersion(json.formatVersion, FORMAT_VERSION);
  const header = parseWithSchema(json, headerSchema);
  const {bytes, crc32} = await decodeImage(base64, lineFeedIndex + 1);
  if (bytes.length !== header.sizeBytes || crc32 !== header.crc32) {
    throw new AppError(
      'IMPORT_CHECKSUM',
      `image has sizeBytes=${bytes.length} crc32=${crc32}, expected ${header.sizeBytes} and ${header.crc32}`,
    );
  }
  return {header, bytes};
};

/** Returns the field of the tool's info that holds the version of an image of `kind`. */
export const getVersionKey = kind => `${kind}Version`;

/** Returns same, older or newer. Numeric parts compare as numbers, so 2.10 is newer than 2.9. */
export const compareVersions = (version, installedVersion) => {
  const [parts, installedParts] = [version, installedVersion].map(text => text.match(/\d+/g) ?? []);
  for (let index = 0; index < Math.max(parts.length, installedParts.length); index++) {
    const difference = Number(parts[index] ?? 0) - Number(installedParts[index] ?? 0);
    if (difference !== 0) {
      return difference < 0 ? 'older' : 'newer';
    }
  }
  return 'same';
};

/** Returns the AppError that forbids installing an image for `targetModel`, or null. */
export const findUpgradeBlocker = ({targetModel}, info) => {
  const {model, batteryPct} = info;
  if (targetModel !== model) {
    return new AppError('WRONG_MODEL', `targetModel=${targetModel}, model=${model}`, {
      targetModel,
      model,
    });
  }
  return isBatteryLow(info)
    ? new AppError('UPGRADE_BATTERY', `batteryPct=${batteryPct}`, {batteryPct})
    : null;
};
