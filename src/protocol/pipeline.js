import {runInAbortScope} from './cancellation.js';
import {WINDOW_SIZE} from './requestQueue.js';

// One request beyond the window waits in the queue and is sent as soon as the window has room.
const PIPELINE_DEPTH = WINDOW_SIZE + 1;

/**
 * Calls `startRequest(item, signal)` for each of `items`, keeping the request window full, and
 * awaits `onResponse(data, item)` in the order of `items`. When a request or `onResponse` fails,
 * or `signal` is aborted, the remaining requests and their retries are discarded.
 */
export const runPipeline = ({items, startRequest, onResponse, signal}) =>
  runInAbortScope(signal, async scopeSignal => {
    const pendingResponses = [];
    let startedCount = 0;

    const fillPipeline = () => {
      while (startedCount < items.length && pendingResponses.length < PIPELINE_DEPTH) {
        const response = startRequest(items[startedCount++], scopeSignal);
        // Marks the rejection as handled; the loop below rethrows it in order.
        response.catch(() => {});
        pendingResponses.push(response);
      }
    };

    fillPipeline();
    for (const item of items) {
      const data = await pendingResponses.shift();
      fillPipeline();
      await onResponse(data, item);
    }
  });

/** Splits `start` (inclusive) to `end` (exclusive) into `{start, count}` pages. */
export const splitRange = (start, end, pageSize) =>
  Array.from({length: Math.ceil((end - start) / pageSize)}, (_, index) => {
    const pageStart = start + index * pageSize;
    return {start: pageStart, count: Math.min(pageSize, end - pageStart)};
  });
