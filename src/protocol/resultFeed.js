import {parseResultRow} from '../domain/logRows.js';

/**
 * Delivers each result of one tool exactly once, across connections, starting at the first
 * attachClient. Calls `onResults(results, {isLive})`, and `onSyncStatus` with syncing, current or
 * failed. Results can be missing unless the status is current.
 */
export const createResultFeed = ({onResults, onSyncStatus}) => {
  // Every result below nextSeq has been delivered, and so have those in outOfOrderSeqs.
  let nextSeq = null;
  let outOfOrderSeqs = new Set();
  let highestSeq = 0;

  const advanceNextSeq = minimumSeq => {
    nextSeq = Math.max(nextSeq ?? 0, minimumSeq);
    while (outOfOrderSeqs.has(nextSeq)) {
      nextSeq += 1;
    }
    outOfOrderSeqs = new Set([...outOfOrderSeqs].filter(seq => seq > nextSeq));
  };

  const deliverResults = (results, {isLive}) => {
    const newResults = results.filter(({seq}) => seq >= (nextSeq ?? 0) && !outOfOrderSeqs.has(seq));
    for (const {seq} of newResults) {
      outOfOrderSeqs.add(seq);
      highestSeq = Math.max(highestSeq, seq);
    }
    if (nextSeq !== null) {
      advanceNextSeq(nextSeq);
    }
    if (newResults.length > 0) {
      onResults(newResults, {isLive});
    }
  };

  const readMissedResults = async client => {
    const seqAfterLatestResult = highestSeq + 1;
    const onRows = rows => deliverResults(rows.map(parseResultRow), {isLive: false});
    const range =
      nextSeq === null
        ? await client.readLogRange('results')
        : await client.readLog({kind: 'results', fromSeq: nextSeq, onRows});
    advanceNextSeq(Math.max(range.nextSeq, seqAfterLatestResult));
  };

  /** Subscribes to `client`. Returns the function that reads missed results from its log. */
  const attachClient = client => {
    let isSyncing = false;
    let isSyncDue = false;

    const syncResults = async () => {
      isSyncDue = true;
      if (isSyncing) {
        return;
      }
      isSyncing = true;
      onSyncStatus('syncing');
      try {
        while (isSyncDue) {
          isSyncDue = false;
          await readMissedResults(client);
        }
        onSyncStatus('current');
      } catch {
        onSyncStatus('failed');
      }
      isSyncing = false;
    };

    client.addResultListener(result => {
      deliverResults([result], {isLive: true});
      if (outOfOrderSeqs.size > 0) {
        syncResults();
      }
    });
    return syncResults;
  };

  return {attachClient};
};
