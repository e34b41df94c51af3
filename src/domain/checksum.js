import CRC32 from 'crc-32';

/** Returns the unsigned IEEE CRC-32 of `bytes`, continuing from `previousCrc32`. */
export const computeCrc32 = (bytes, previousCrc32 = 0) => CRC32.buf(bytes, previousCrc32) >>> 0;
