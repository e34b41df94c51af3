import {readAllPsets, readLog} from './bulkReads.js';
import {createMessageChannel} from './messageChannel.js';
import {RESPONSE_DATA_SCHEMAS, eventSchema, responseSchema} from './messageSchemas.js';
import {createRequestQueue} from './requestQueue.js';
import {uploadFile} from './upload.js';
import {AppError} from '../domain/appError.js';
import {getUnixSeconds} from '../domain/dates.js';
import {createListenerSet} from '../domain/listenerSet.js';
import {normalizePset} from '../domain/pset.js';

const parseResponseData = (op, data, schema) => {
  const parsed = schema.safeParse(data);
  if (!parsed.success) {
    throw new AppError('BAD_RESPONSE', `op=${op} returned invalid data: ${parsed.error.message}`);
  }
  return parsed.data;
};

/**
 * Creates the client of one `connection`; see docs/protocol.md. A rejection has a `code`: the
 * tool's `err`, TIMEOUT, DISCONNECTED, BAD_RESPONSE or CANCELLED.
 */
export const createToolClient = connection => {
  const channel = createMessageChannel(connection);
  const queue = createRequestQueue(channel.sendMessage);
  const eventListeners = {
    result: createListenerSet(),
    error: createListenerSet(),
    status: createListenerSet(),
  };
  let isConnected = true;
  let transferCount = 0;
  let resolveDisconnect;
  const disconnectPromise = new Promise(resolve => {
    resolveDisconnect = resolve;
  });

  channel.addMessageListener(message => {
    const response = message.t === 'res' && responseSchema.safeParse(message).data;
    const event = message.t === 'evt' && eventSchema.safeParse(message).data;
    if (response) {
      queue.handleResponse(response);
    } else if (event && isConnected) {
      eventListeners[event.op].notifyListeners(event.data);
    }
  });

  const handleDisconnect = () => {
    isConnected = false;
    queue.closeQueue(new AppError('DISCONNECTED', 'connection is closed'));
    resolveDisconnect();
  };
  connection.addDisconnectListener(handleDisconnect);

  const sendRequest = async (op, params, {schema = RESPONSE_DATA_SCHEMAS[op], ...options} = {}) => {
    const data = await queue.sendRequest(op, params, options);
    return schema && parseResponseData(op, data, schema);
  };

  const runBulkTransfer = async (transferData, options) => {
    transferCount += 1;
    try {
      await connection.setHighPriority(true);
      return await transferData({sendRequest, connection}, options);
    } finally {
      transferCount -= 1;
      if (isConnected && transferCount === 0) {
        await connection.setHighPriority(false);
      }
    }
  };

  return {
    /** Adds `clockOffsetSeconds`: how far the tool's clock is ahead of the phone's. */
    readInfo: async options => {
      const info = await sendRequest('readInfo', {}, options);
      return {...info, clockOffsetSeconds: info.currentTimestamp - getUnixSeconds()};
    },
    readPset: (slot, options) => sendRequest('readPset', {slot}, options),
    readAllPsets: () => readAllPsets({sendRequest, connection}),
    writePset: (slot, pset) => sendRequest('writePset', {slot, pset: normalizePset(pset)}),
    clearPset: slot => sendRequest('clearPset', {slot}),
    selectPset: slot => sendRequest('selectPset', {slot}),
    readSettings: async () => (await sendRequest('readSettings')).settings,
    writeSettings: toolSettings => sendRequest('writeSettings', {settings: toolSettings}),
    setLocked: locked => sendRequest('setLocked', {locked}),
    setClock: clock => sendRequest('setClock', clock),
    identifyTool: () => sendRequest('identifyTool'),
    readLogRange: kind => sendRequest('readLogRange', {kind}),
    readLog: options => runBulkTransfer(readLog, options),
    readStats: () => sendRequest('readStats'),
    writeCalibration: calibration => sendRequest('writeCalibration', calibration),
    uploadFile: options => runBulkTransfer(uploadFile, options),
    abortUpload: () => sendRequest('abortUpload'),
    rebootTool: () => sendRequest('rebootTool'),
    readWifi: () => sendRequest('readWifi'),
    writeWifi: profile => sendRequest('writeWifi', profile),
    resetToFactory: () => sendRequest('resetToFactory'),

    addResultListener: listener =>
      eventListeners.result.addListener(result =>
        listener({...result, timestamp: result.timestamp ?? getUnixSeconds()}),
      ),
    addErrorEventListener: eventListeners.error.addListener,
    addStatusListener: eventListeners.status.addListener,
    isConnected: () => isConnected,
    waitForDisconnect: () => disconnectPromise,
    restartTimeouts: queue.restartTimeouts,
    closeConnection: () => {
      handleDisconnect();
      return connection.disconnect();
    },
  };
};
