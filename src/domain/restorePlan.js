/*
 * A target is what a multi-slot write should leave on a tool: `slots` ({slot, pset}, where null
 * clears) and `toolSettings`. Slots that it does not list stay as they are.
 */
import {diffPrograms} from './diff.js';
import {SLOT_COUNT, listSlots} from './pset.js';
import {UNKNOWN_RATING, validatePset, validateRatedValues} from './psetValidation.js';

const VALIDATORS = {full: validatePset, rating: validateRatedValues, none: () => []};

/** A backup's empty slots are always cleared; a virtual configuration's only on request. */
export const createRestoreTarget = (item, {type = 'restore', clearsEmptySlots = false} = {}) => {
  const isVirtual = item.type === 'virtual';
  return {
    type,
    sourceName: item.name,
    toolModel: item.toolModel,
    validation: isVirtual ? 'full' : 'rating',
    slots: listSlots(item.psets).filter(
      ({pset}) => pset !== null || !isVirtual || clearsEmptySlots,
    ),
    toolSettings: item.toolSettings,
    keepsLock: item.wasLocked === true,
  };
};

export const createRollbackTarget = ({info, psets, toolSettings}) => ({
  type: 'rollback',
  sourceName: null,
  toolModel: info.model,
  validation: 'none',
  slots: listSlots(psets),
  toolSettings,
  activeSlot: info.activeSlot,
});

export const createUndoTarget = ({slotChanges, settingChanges}, toolModel) => ({
  type: 'undo',
  sourceName: null,
  toolModel,
  validation: 'full',
  slots: slotChanges.map(({slot, oldPset}) => ({slot, pset: oldPset})),
  toolSettings: Object.fromEntries(settingChanges.map(({key, oldValue}) => [key, oldValue])),
});

/** Returns the first validation issue of each invalid slot, with its `slot`. */
export const findTargetIssues = ({slots, validation}, rating) =>
  slots
    .filter(({pset}) => pset !== null)
    .flatMap(({slot, pset}) =>
      VALIDATORS[validation](pset, rating)
        .slice(0, 1)
        .map(issue => ({...issue, slot})),
    );

/** Returns whether recovering `pendingWrite` to `psets` leaves slots of another unfinished write. */
const leavesForeignSlots = ({snapshot}, {toolState, target, psets}) => {
  if (target.type === 'rollback') {
    return snapshot.info.locked;
  }
  const isForeignChange = ({slot}) => !target.slots.some(write => write.slot === slot);
  return (
    toolState.info.locked &&
    diffPrograms(snapshot, {psets, toolSettings: {}}).slotChanges.some(isForeignChange)
  );
};

/**
 * Compares `target` with `toolState`. `isRecovery` marks the finish or the rollback of this phone's
 * `pendingWrite`, which keeps that write's snapshot.
 */
export const planRestore = (toolState, target, {isRecovery = false, pendingWrite = null} = {}) => {
  const psets = [...toolState.psets];
  for (const {slot, pset} of target.slots) {
    psets[slot - 1] = pset;
  }
  const isPartial = target.slots.length < SLOT_COUNT;
  return {
    toolState,
    target,
    isRecovery,
    psets,
    ...diffPrograms(toolState, {psets, toolSettings: target.toolSettings}),
    skippedSettingKeys: Object.keys(target.toolSettings).filter(
      key => !Object.hasOwn(toolState.toolSettings, key),
    ),
    issues: findTargetIssues(target, toolState.info),
    // A backup is written verbatim even where it breaks the editor's rules.
    warnings:
      target.validation === 'rating'
        ? findTargetIssues({...target, validation: 'full'}, UNKNOWN_RATING)
        : [],
    // A write ends by unlocking, which must not release a partially written tool.
    isBlockedByLock: toolState.info.locked && !isRecovery && (isPartial || pendingWrite !== null),
    staysLocked:
      target.keepsLock ||
      (isRecovery &&
        pendingWrite !== null &&
        leavesForeignSlots(pendingWrite, {toolState, target, psets})),
  };
};
