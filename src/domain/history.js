import {areFactorsEqual} from './calibration.js';
import {arePsetsEqual, diffPrograms} from './diff.js';

const TRACKED_INFO_KEYS = ['calibrationFactor', 'firmwareVersion', 'softwareVersion'];

/**
 * Describes a write before it is sent: its history `type`, and the `slots` ({slot, pset}),
 * `toolSettings` and `info` values that it stores.
 */
export const createWriteIntent = ({
  type,
  sourceName = null,
  slots = [],
  toolSettings = {},
  info = {},
}) => ({
  type,
  sourceName,
  slots,
  toolSettings,
  info,
});

const diffToolStates = (oldState, newState) => ({
  ...diffPrograms(oldState, newState),
  infoChanges: TRACKED_INFO_KEYS.map(key => ({
    key,
    oldValue: oldState.info[key],
    newValue: newState.info[key],
  })).filter(({oldValue, newValue}) => oldValue !== newValue),
});

const isSlotIntended = (intent, {slot, newPset}) =>
  intent.slots.some(write => write.slot === slot && arePsetsEqual(write.pset, newPset));

// The app does not know the values that a factory reset gives the settings.
const isSettingIntended = (intent, {key, newValue}) =>
  intent.type === 'reset' || intent.toolSettings[key] === newValue;

const isInfoIntended = (intent, {key, newValue}) =>
  key === 'calibrationFactor'
    ? areFactorsEqual(intent.info[key], newValue)
    : intent.info[key] === newValue;

const countChanges = ({slotChanges, settingChanges, infoChanges}) =>
  slotChanges.length + settingChanges.length + infoChanges.length;

/** Splits the changes between two tool states into those that `intent` explains and the others. */
export const attributeChanges = (oldState, newState, intent) => {
  const {slotChanges, settingChanges, infoChanges} = diffToolStates(oldState, newState);
  const selectChanges = isOwn => ({
    slotChanges: slotChanges.filter(change => isSlotIntended(intent, change) === isOwn),
    settingChanges: settingChanges.filter(change => isSettingIntended(intent, change) === isOwn),
    infoChanges: infoChanges.filter(change => isInfoIntended(intent, change) === isOwn),
  });
  return {ownChanges: selectChanges(true), externalChanges: selectChanges(false)};
};

/**
 * Returns the history entries that lead from `record`, the last known state, to `toolState`. A
 * write that reached the tool just before a disconnect matches `record.writeIntent`, and so is not
 * mistaken for a change made elsewhere. `writeOutcome` is complete or failed when `toolState` was
 * read on the connection of that write, and null otherwise.
 */
export const createHistoryEntries = (record, toolState, writeOutcome) => {
  const intent = record.writeIntent ?? createWriteIntent({type: 'edit'});
  const {type, sourceName} = intent;
  const heldSlots = intent.slots.map(({slot}) => ({slot, pset: toolState.psets[slot - 1]}));
  const isIncomplete = intent.slots.some(
    ({pset}, index) => !arePsetsEqual(pset, heldSlots[index].pset),
  );
  // A value that the tool stored wrongly is still this write's doing.
  const ownWrite = writeOutcome === 'failed' ? {...intent, slots: heldSlots} : intent;
  const {ownChanges, externalChanges} = attributeChanges(record, toolState, ownWrite);

  const entries = [];
  if (countChanges(externalChanges) > 0) {
    entries.push({
      type: 'external',
      sourceName: null,
      since: record.lastSeen,
      isIncomplete: false,
      ...externalChanges,
    });
  }
  if (countChanges(ownChanges) > 0 || (writeOutcome === 'complete' && type !== 'edit')) {
    entries.push({type, sourceName, since: null, isIncomplete, ...ownChanges});
  }
  return entries;
};

/** Returns the entries that changed `slot`, reduced to that change. A null `slot` keeps all. */
export const filterHistoryBySlot = (entries, slot) =>
  slot === null
    ? entries
    : entries
        .map(entry => ({
          ...entry,
          slotChanges: entry.slotChanges.filter(change => change.slot === slot),
          settingChanges: [],
          infoChanges: [],
        }))
        .filter(entry => entry.slotChanges.length > 0);
