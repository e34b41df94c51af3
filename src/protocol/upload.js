import {Buffer} from 'buffer';

import {runInAbortScope} from './cancellation.js';
import {FRAME_HEADER_BYTES} from './frameCodec.js';
import {WINDOW_SIZE} from './requestQueue.js';
import {AppError, throwIfAborted} from '../domain/appError.js';
import {computeCrc32} from '../domain/checksum.js';

const MAX_CHUNK_BASE64_LENGTH = 4096;
const MAX_STALLED_PASS_COUNT = 3;
// The JSON around the base64 text, with the longest id and offset that an upload reaches.
const ENVELOPE_BYTES = JSON.stringify({
  t: 'req',
  id: 99999,
  op: 'writeChunk',
  offset: 99999999,
  chunkBase64: '',
}).length;

/** Returns the largest chunk size whose request leaves no partly filled frame. */
const getChunkBytes = maxFrameBytes => {
  const payloadBytes = maxFrameBytes - FRAME_HEADER_BYTES;
  const frameCount = Math.floor((MAX_CHUNK_BASE64_LENGTH + ENVELOPE_BYTES) / payloadBytes);
  return Math.floor((frameCount * payloadBytes - ENVELOPE_BYTES) / 4) * 3;
};

/**
 * Sends chunks from `startOffset` until the end of `bytes`, or until the tool answers with an
 * unexpected offset and the window has drained. Resolves with the tool's offset.
 */
const sendChunks = async ({sendRequest, connection}, {bytes, startOffset, onOffset, signal}) => {
  const chunkBytes = getChunkBytes(connection.getMaxFrameBytes());
  let nextOffset = startOffset;
  let toolOffset = startOffset;
  let isInSequence = true;

  const runSendLoop = async () => {
    while (isInSequence && nextOffset < bytes.length) {
      const offset = nextOffset;
      const endOffset = Math.min(offset + chunkBytes, bytes.length);
      nextOffset = endOffset;
      const chunk = Buffer.from(bytes.buffer, bytes.byteOffset + offset, endOffset - offset);
      const params = {offset, chunkBase64: chunk.toString('base64')};
      // Responses arrive in the order in which the tool sent them, so the latest one is current.
      toolOffset = (await sendRequest('writeChunk', params, {signal})).offset;
      isInSequence &&= toolOffset === endOffset;
      onOffset(toolOffset);
    }
  };

  await Promise.all(Array.from({length: WINDOW_SIZE}, runSendLoop));
  return toolOffset;
};

const sendAllChunks = async (transport, {bytes, startOffset, onOffset, signal}) => {
  let offset = startOffset;
  let highestOffset = startOffset;
  let stalledPassCount = 0;
  while (offset !== bytes.length) {
    if (offset > bytes.length || stalledPassCount === MAX_STALLED_PASS_COUNT) {
      throw new AppError('BAD_RESPONSE', `upload is stuck at offset=${offset} of ${bytes.length}`);
    }
    offset = await sendChunks(transport, {bytes, startOffset: offset, onOffset, signal});
    stalledPassCount = offset > highestOffset ? 0 : stalledPassCount + 1;
    highestOffset = Math.max(highestOffset, offset);
  }
};

/**
 * Begins or resumes the upload of `bytes` (a Uint8Array), sends its chunks and commits it.
 * `onProgress({sentBytes, sizeBytes})` reports the offset that the tool has acknowledged.
 * `signal` has no effect once the commit has started. Passing a known `crc32` saves computing it.
 */
export const uploadFile = async (
  transport,
  {kind, version = null, bytes, crc32 = computeCrc32(bytes), onProgress, signal},
) => {
  const sizeBytes = bytes.length;
  const onOffset = sentBytes => onProgress?.({sentBytes, sizeBytes});
  const params = {kind, sizeBytes, crc32, version};
  const {offset: startOffset} = await transport.sendRequest('beginUpload', params, {signal});
  onOffset(startOffset);
  await runInAbortScope(signal, scopeSignal =>
    sendAllChunks(transport, {bytes, startOffset, onOffset, signal: scopeSignal}),
  );
  throwIfAborted(signal);
  await transport.sendRequest('commitUpload');
};
