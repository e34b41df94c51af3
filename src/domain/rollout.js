/*
 * A rollout has one entry per tool. Comparing gives it the status matches, differs, incompatible,
 * locked or unreachable. Programming turns differs into programmed, changed or failed.
 */
import {hasChanges} from './diff.js';

export const createRolloutEntry = ({id, serial}) => ({
  id,
  serial,
  status: 'waiting',
  plan: null,
  error: null,
  // The snapshot of a write that this rollout left unfinished; the tool may be locked.
  snapshotId: null,
  verifiedAt: null,
});

export const getComparisonStatus = plan => {
  if (plan.toolState.info.locked) {
    return 'locked';
  }
  if (plan.issues.length > 0) {
    return 'incompatible';
  }
  return hasChanges(plan) ? 'differs' : 'matches';
};

/** A programmed or failed entry keeps its plan, which is the record of what was confirmed. */
export const canCompareAgain = ({status}) => status !== 'programmed' && status !== 'failed';

export const hasUnfinishedWrite = ({snapshotId}) => snapshotId !== null;

export const filterByStatus = (entries, status) => entries.filter(entry => entry.status === status);
