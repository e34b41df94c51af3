import {waitForDelay, waitForEvent} from './cancellation.js';
import {MAX_ATTEMPT_COUNT} from './requestQueue.js';
import {createToolClient} from './toolClient.js';
import {AppError, throwIfAborted} from '../domain/appError.js';
import {createListenerSet} from '../domain/listenerSet.js';

const PAIRING_TIMEOUT_MS = 30_000;
const RECONNECT_DELAY_MS = 1000;
const LINK_ERROR_CODES = ['DISCONNECTED', 'TIMEOUT', 'CONNECT_FAILED', 'BLUETOOTH_OFF'];

/** Returns whether reconnecting can resolve `error`. */
export const isLinkError = error => LINK_ERROR_CODES.includes(error.code);

/**
 * Connects to the BLE `id`, checks that the tool has `serial` (null accepts any), runs
 * `runTask(client, info)` and disconnects. Aborting `signal` disconnects at once.
 */
export const runWithToolClient = async (toolLink, {id, serial, signal}, runTask) => {
  const client = createToolClient(await toolLink.connect(id, {signal}));
  signal?.addEventListener('abort', client.closeConnection);
  try {
    throwIfAborted(signal);
    // The OS pairing dialog can delay the first response.
    const info = await client.readInfo({timeoutMs: PAIRING_TIMEOUT_MS / MAX_ATTEMPT_COUNT});
    if (serial !== null && info.serial !== serial) {
      const message = `id=${id} has serial=${info.serial}, expected ${serial}`;
      throw new AppError('SERIAL_MISMATCH', message, {expected: serial, actual: info.serial});
    }
    return await runTask(client, info);
  } finally {
    signal?.removeEventListener('abort', client.closeConnection);
    await client.closeConnection();
  }
};

/** Owns the connection to the tool on the Dashboard, and its reconnection. */
export const createToolSession = toolLink => {
  const clientListeners = createListenerSet();
  const serialsByClient = new WeakMap();
  let readyClient = null;
  let sessionOptions = null;
  // The serial of the first complete connection, which every later one must report.
  let verifiedSerial = null;
  let sessionController = null;
  let sessionLoop = Promise.resolve();

  const runSessionLoop = async ({id, serial, prepareClient, onStatus}, signal) => {
    const runConnection = async (client, info) => {
      await prepareClient(client, info);
      throwIfAborted(signal);
      verifiedSerial = info.serial;
      serialsByClient.set(client, info.serial);
      readyClient = client;
      onStatus({status: 'connected'});
      clientListeners.notifyListeners(client);
      await client.waitForDisconnect();
      throwIfAborted(signal);
      onStatus({status: 'reconnecting'});
    };

    const handleConnectionError = error => {
      if (signal.aborted || verifiedSerial === null || !isLinkError(error)) {
        throw error;
      }
      onStatus({status: 'reconnecting', error});
      return waitForDelay(RECONNECT_DELAY_MS, signal);
    };

    try {
      while (!signal.aborted) {
        const address = {id, serial: verifiedSerial ?? serial, signal};
        await runWithToolClient(toolLink, address, runConnection).catch(handleConnectionError);
      }
    } catch (error) {
      if (!signal.aborted) {
        onStatus({status: 'failed', error});
      }
    }
  };

  const closeSession = () => sessionController?.abort();

  /** Drops the present connection, if any, and connects again; also after the status failed. */
  const restartSession = () => {
    closeSession();
    sessionController = new AbortController();
    const {signal} = sessionController;
    const options = sessionOptions;
    options.onStatus({status: verifiedSerial === null ? 'connecting' : 'reconnecting'});
    // The previous loop must end first, or its disconnect would close the new connection.
    sessionLoop = sessionLoop.then(() => runSessionLoop(options, signal));
  };

  /**
   * Connects to `id` and reconnects after each link loss until closeSession. Every connection is
   * passed to `prepareClient(client, info)` before getClient returns it. `onStatus` receives
   * `{status, error?}` with the status connecting, connected, reconnecting or failed.
   */
  const openSession = options => {
    sessionOptions = options;
    verifiedSerial = null;
    restartSession();
  };

  const getClient = () => {
    if (!readyClient?.isConnected()) {
      throw new AppError('NOT_CONNECTED', 'session has no connected client');
    }
    return readyClient;
  };

  /** Resolves with the client of the next connection to the tool of `previousClient`. */
  const waitForReconnect = async (previousClient, {timeoutMs, signal}) => {
    const hasReconnected = readyClient !== previousClient && readyClient.isConnected();
    const client = hasReconnected
      ? readyClient
      : await waitForEvent(clientListeners.addListener, {signal, timeoutMs});
    if (serialsByClient.get(client) !== serialsByClient.get(previousClient)) {
      throw new AppError('DISCONNECTED', `session moved to serial=${serialsByClient.get(client)}`);
    }
    return client;
  };

  return {openSession, restartSession, closeSession, getClient, waitForReconnect};
};
