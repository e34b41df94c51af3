import {parseResultRow} from '../domain/logRows.js';

/**
 * Delivers each result of one tool from `firstSeq` on exactly once, across connections. Calls
 * `onResults(results, {isLive})`, and `onSyncStatus` with syncing, current or failed. Results can
 * be missing unless the status is current.
 */
export const createResultFeed = ({firstSeq, onResults, onSyncStatus}) => {
  // Every result below nextSeq has been delivered, and so have those in outOfOrderSeqs.
  let nextSeq = firstSeq;
  let outOfOrderSeqs = new Set();

  const advanceNextSeq = minimumSeq => {
    nextSeq = Math.max(nextSeq, minimumSeq);
    while (outOfOrderSeqs.has(nextSeq)) {
      nextSeq += 1;
    }
    outOfOrderSeqs = new Set([...outOfOrderSeqs].filter(seq => seq > nextSeq));
  };

  const deliverResults = (results, {isLive}) => {
    const newResults = results.filter(({seq}) => seq >= nextSeq && !outOfOrderSeqs.has(seq));
    if (newResults.length > 0) {
      newResults.forEach(({seq}) => outOfOrderSeqs.add(seq));
      advanceNextSeq(nextSeq);
      onResults(newResults, {isLive});
    }
  };

  const readMissedResults = async client => {
    const latestSeq = Math.max(0, ...outOfOrderSeqs);
    const onRows = rows => deliverResults(rows.map(parseResultRow), {isLive: false});
    const range = await client.readLog({kind: 'results', fromSeq: nextSeq, onRows});
    // Skips the results that the tool no longer holds.
    advanceNextSeq(Math.max(range.nextSeq, latestSeq));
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
        isSyncDue = true;
        onSyncStatus('failed');
      }
      isSyncing = false;
    };

    client.addResultListener(result => {
      deliverResults([result], {isLive: true});
      if (isSyncDue || outOfOrderSeqs.size > 0) {
        syncResults();
      }
    });
    return syncResults;
  };

  return {attachClient};
};
