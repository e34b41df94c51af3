import {FRAME_HEADER_BYTES, MAX_MESSAGE_BYTES} from './frameCodec.js';
import {LOG_PAGE_SCHEMAS} from './messageSchemas.js';
import {runPipeline, splitRange} from './pipeline.js';
import {AppError} from '../domain/appError.js';
import {SLOT_COUNT} from '../domain/pset.js';

// A slow link carries 100 frames per second, so this many arrive in half of the 5 s timeout.
const MAX_RESPONSE_FRAME_COUNT = 250;
const PSET_PAGE = {maxItemBytes: 1400, maxItemCount: 8};
const LOG_PAGE = {maxItemBytes: 70, maxItemCount: 200};

const getPageSize = (connection, {maxItemBytes, maxItemCount}) => {
  const payloadBytes = connection.getMaxFrameBytes() - FRAME_HEADER_BYTES;
  const responseBytes = Math.min(MAX_RESPONSE_FRAME_COUNT * payloadBytes, MAX_MESSAGE_BYTES);
  return Math.min(Math.floor(responseBytes / maxItemBytes), maxItemCount);
};

/** Resolves with 32 entries; index `slot - 1` holds a Pset or null. */
export const readAllPsets = async ({sendRequest, connection}) => {
  const allPsets = [];
  await runPipeline({
    items: splitRange(1, SLOT_COUNT + 1, getPageSize(connection, PSET_PAGE)),
    startRequest: ({start, count}, signal) =>
      sendRequest('readAll', {fromSlot: start, slotCount: count}, {signal}),
    onResponse: ({psets}, {start, count}) => {
      if (psets.length !== count) {
        const message = `readAll fromSlot=${start} slotCount=${count} returned ${psets.length} entries`;
        throw new AppError('BAD_RESPONSE', message);
      }
      allPsets.push(...psets);
    },
  });
  return allPsets;
};

const assertRowsInPage = (rows, {start, count}) => {
  const isInOrder = ([seq], index) =>
    seq < start + count && seq > (index === 0 ? start - 1 : rows[index - 1][0]);
  if (!rows.every(isInOrder)) {
    const message = `readLog fromSeq=${start} rowCount=${count} returned a seq out of order or range`;
    throw new AppError('BAD_RESPONSE', message);
  }
};

/**
 * Reads the log `kind` from `fromSeq` to its end. Awaits `onRows(rows, {readCount, totalCount})`
 * for each page that has rows, in order. Resolves with the log's `{firstSeq, nextSeq}`.
 */
export const readLog = async ({sendRequest, connection}, {kind, fromSeq = 1, onRows, signal}) => {
  const range = await sendRequest('readLogRange', {kind}, {signal});
  const startSeq = Math.max(fromSeq, range.firstSeq);
  await runPipeline({
    items: splitRange(startSeq, range.nextSeq, getPageSize(connection, LOG_PAGE)),
    signal,
    startRequest: ({start, count}, pageSignal) =>
      sendRequest(
        'readLog',
        {kind, fromSeq: start, rowCount: count},
        {signal: pageSignal, schema: LOG_PAGE_SCHEMAS[kind]},
      ),
    onResponse: async ({rows}, page) => {
      assertRowsInPage(rows, page);
      if (rows.length > 0) {
        await onRows(rows, {
          readCount: page.start + page.count - startSeq,
          totalCount: range.nextSeq - startSeq,
        });
      }
    },
  });
  return range;
};
