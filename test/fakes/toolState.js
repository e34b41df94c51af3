import {TOOL_MODELS} from '../../src/assets/toolModels.js';
import {addDays, formatIsoDate, getUnixSeconds} from '../../src/domain/dates.js';
import {SLOTS} from '../../src/domain/pset.js';

export const DEFAULT_TOOL_SETTINGS = {
  buzzerEnabled: true,
  headlightSeconds: 10,
  sleepTimeoutMinutes: 15,
  reverseEnabled: true,
};

/** Creates the memory of a simulated tool. `psetsBySlot` maps a slot to its Pset. */
export const createToolState = ({
  serial,
  model = 'CT-40A',
  psetsBySlot = {},
  settings,
  info,
  logCapacity = 100_000,
}) => ({
  info: {
    serial,
    model,
    firmwareVersion: '2.4.1',
    softwareVersion: '1.8.0',
    batteryPct: 86,
    wifiCapable: false,
    calibrationFactor: 1,
    calibrationDate: addDays(formatIsoDate(Date.now()), -60),
    totalCycles: 0,
    activeSlot: SLOTS.find(slot => psetsBySlot[slot]) ?? null,
    ...TOOL_MODELS[model],
    utcOffsetMinutes: 0,
    locked: false,
    ...info,
  },
  psets: SLOTS.map(slot => psetsBySlot[slot] ?? null),
  firstSeqBySlot: SLOTS.map(slot => (psetsBySlot[slot] ? 1 : null)),
  settings: {...DEFAULT_TOOL_SETTINGS, ...settings},
  clockOffsetSeconds: 0,
  logs: {results: {rows: [], nextSeq: 1}, events: {rows: [], nextSeq: 1}},
  logCapacity,
  counters: {okCount: 0, nokCount: 0, cyclesSinceCalibration: 0},
  cyclesByDate: {},
  upload: null,
  committedImage: null,
  certificateBytes: null,
  wifi: null,
  identifyCount: 0,
});

export const getToolTimestamp = state => getUnixSeconds() + state.clockOffsetSeconds;

/** Appends a row of `columns` to the ring buffer `kind` and returns its seq. */
export const appendLogRow = (state, kind, columns) => {
  const log = state.logs[kind];
  const seq = log.nextSeq++;
  log.rows.push([seq, ...columns]);
  if (log.rows.length > state.logCapacity) {
    log.rows.shift();
  }
  return seq;
};

/** Logs and counts a result, and returns its seq. */
export const recordResult = (state, {timestamp, slot, torque, angle, status, nokReason}) => {
  const date = formatIsoDate(timestamp * 1000, state.info.utcOffsetMinutes);
  state.cyclesByDate[date] = (state.cyclesByDate[date] ?? 0) + 1;
  state.info.totalCycles += 1;
  state.counters.cyclesSinceCalibration += 1;
  state.counters[status === 'OK' ? 'okCount' : 'nokCount'] += 1;
  return appendLogRow(state, 'results', [timestamp, slot, torque, angle, status, nokReason]);
};
