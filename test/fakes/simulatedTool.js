import {simulateRundown} from './rundown.js';
import {createSeededRandom} from './seededRandom.js';
import {LINK_PROFILES, createSimulatedLink} from './simulatedLink.js';
import {executeRequest} from './toolOperations.js';
import {appendLogRow, createToolState, getToolTimestamp, recordResult} from './toolState.js';
import {createFrameDecoder, createFrameEncoder} from '../../src/protocol/frameCodec.js';

const REBOOT_DURATION_MS = 4000;

/**
 * Creates a tool that speaks docs/protocol.md in frames. `options` are those of createToolState,
 * and `seed`. Tests read and change `state`, `isInRange` and `isFrameLost` directly.
 */
export const createSimulatedTool = ({seed = 1, ...options}) => {
  const state = createToolState(options);
  const random = createSeededRandom(seed);
  const requests = [];
  const faults = [];
  let session = null;
  let rebootEndMs = 0;

  const dropConnection = () => session?.link.closeLink();
  const sendEvent = (op, data) => session?.hasRequest && session.sendMessage({t: 'evt', op, data});

  const takeFault = request => {
    const fault = faults.find(({op, count}) => count > 0 && (op ?? request.op) === request.op);
    if (!fault || fault.skipCount-- > 0) {
      return {};
    }
    fault.count -= 1;
    return fault;
  };

  const handleRequest = (request, {sendMessage}) => {
    requests.push(request);
    const {type, err, delayMs} = takeFault(request);
    const sendResponse = outcome => sendMessage({t: 'res', id: request.id, ...outcome});
    if (type === 'disconnectBefore') {
      return dropConnection();
    }
    if (type === 'dropRequest') {
      return undefined;
    }
    if (type === 'error' || type === 'ignoreWrite') {
      return sendResponse(type === 'error' ? {ok: false, err} : {ok: true, data: {}});
    }
    const outcome = executeRequest(state, request);
    if (request.op === 'rebootTool') {
      rebootEndMs = Date.now() + REBOOT_DURATION_MS;
      setTimeout(dropConnection, 200);
    }
    if (type === 'disconnectAfter') {
      return dropConnection();
    }
    if (type === 'delayResponse') {
      return setTimeout(sendResponse, delayMs, JSON.parse(JSON.stringify(outcome)));
    }
    return type === 'dropResponse' ? undefined : sendResponse(outcome);
  };

  const openConnection = (profile = LINK_PROFILES.typical) => {
    const encoder = createFrameEncoder();
    const decoder = createFrameDecoder();
    const link = createSimulatedLink({
      profile,
      isFrameLost: direction => tool.isFrameLost(direction),
      onToolFrame: frame => {
        const message = decoder.decodeFrame(frame);
        if (message?.t === 'req') {
          session.hasRequest = true;
          handleRequest(message, session);
        }
      },
    });
    const sendMessage = message =>
      link.sendToPhone(encoder.encodeMessage(message, profile.frameBytes));
    session = {link, sendMessage, hasRequest: false};
    link.connection.addDisconnectListener(() => {
      session = null;
    });
    return link.connection;
  };

  /** Logs a result and, unless `isEventLost`, sends its event. */
  const emitResult = ({isEventLost = false, ...fields} = {}) => {
    const result = {
      timestamp: getToolTimestamp(state),
      slot: state.info.activeSlot ?? 1,
      torque: 25,
      angle: 120,
      status: 'OK',
      nokReason: null,
      ...fields,
    };
    const seq = recordResult(state, result);
    if (!isEventLost) {
      sendEvent('result', {seq, ...result});
    }
  };

  const tool = {
    id: `ble-${options.serial}`,
    state,
    isInRange: true,
    isFrameLost: () => false,
    isConnected: () => session !== null,
    isAdvertising: () => tool.isInRange && session === null && Date.now() >= rebootEndMs,
    openConnection,
    dropConnection,
    sendMessage: message => session.sendMessage(message),
    getRequests: op => requests.filter(request => (op ?? request.op) === request.op),

    /**
     * Applies a fault to the next `count` requests of `op` (any op when omitted), after
     * `skipCount` of them. `type` is error (with `err`), dropRequest, dropResponse, delayResponse
     * (with `delayMs`), disconnectBefore, disconnectAfter, or ignoreWrite, which answers ok
     * without executing.
     */
    addFault: fault => faults.push({skipCount: 0, count: 1, ...fault}),
    clearFaults: () => faults.splice(0),

    emitResult,
    /** Logs `count` results without events, as if they were run while no phone was connected. */
    logResults: (count, fields) => {
      for (let index = 0; index < count; index++) {
        emitResult({isEventLost: true, ...fields});
      }
    },
    /** Runs the active Pset. Does nothing when the tool is locked or has no active Pset. */
    pullTrigger: ({status = 'OK', ...fields} = {}) => {
      const {activeSlot, locked} = state.info;
      if (activeSlot !== null && !locked) {
        emitResult({...simulateRundown(state.psets[activeSlot - 1], status, random), ...fields});
      }
    },
    emitErrorEvent: ({code, severity = 'fault', timestamp = getToolTimestamp(state)}) => {
      const seq = appendLogRow(state, 'events', [timestamp, code, severity]);
      sendEvent('error', {seq, timestamp, code, severity});
    },
    emitStatus: changes => {
      const {batteryPct, activeSlot, locked} = Object.assign(state.info, changes);
      sendEvent('status', {batteryPct, activeSlot, locked});
    },
  };
  return tool;
};
