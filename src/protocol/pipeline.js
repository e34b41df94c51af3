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
    let reportFailure;
    const firstFailure = new Promise((resolve, reject) => {
      reportFailure = reject;
    });

    const fillPipeline = () => {
      while (startedCount < items.length && pendingResponses.length < PIPELINE_DEPTH) {
        const response = startRequest(items[startedCount++], scopeSignal);
        response.catch(reportFailure);
        pendingResponses.push(response);
      }
    };

    fillPipeline();
    for (const item of items) {
      const data = await Promise.race([pendingResponses.shift(), firstFailure]);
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
