import {startForegroundTimeout} from './cancellation.js';
import {isLinkError} from './toolSession.js';
import {AppError} from '../domain/appError.js';

const MAX_RECONNECT_COUNT = 3;
const RECONNECT_TIMEOUT_MS = 120_000;
const VERIFY_TIMEOUT_MS = 120_000;

/** Adds `secondsLeft`, from the rate since the first report, to the reports of one connection. */
const addTimeEstimate = onProgress => {
  let firstReport = null;
  return ({sentBytes, sizeBytes}) => {
    firstReport ??= {sentBytes, timeMs: Date.now()};
    const bytesPerMs = (sentBytes - firstReport.sentBytes) / (Date.now() - firstReport.timeMs);
    onProgress({
      sentBytes,
      secondsLeft: bytesPerMs > 0 ? Math.ceil((sizeBytes - sentBytes) / bytesPerMs / 1000) : null,
    });
  };
};

/**
 * Uploads and commits `image`, resuming from the tool's offset after each of up to 3 reconnects.
 * Resolves with the client on which the commit succeeded.
 */
export const transferImage = async (toolSession, firstClient, {image, onProgress, signal}) => {
  let client = firstClient;
  for (let reconnectCount = 0; ; reconnectCount++) {
    try {
      await client.uploadFile({...image, onProgress: addTimeEstimate(onProgress), signal});
      return client;
    } catch (error) {
      if (error.code === 'CANCELLED') {
        // An uncommitted upload never becomes active, so a failure to discard it is harmless.
        await client.abortUpload().catch(() => {});
      }
      if (!isLinkError(error)) {
        throw error;
      }
      await client.closeConnection();
    }
    if (reconnectCount === MAX_RECONNECT_COUNT) {
      throw new AppError('RECONNECT_LIMIT', `link was lost after reconnectCount=${reconnectCount}`);
    }
    client = await toolSession.waitForReconnect(client, {timeoutMs: RECONNECT_TIMEOUT_MS, signal});
  }
};

/** Resolves with whether the tool acknowledged; the reboot's disconnect can come before that. */
const requestReboot = async client => {
  try {
    await client.rebootTool();
    return true;
  } catch (error) {
    if (!isLinkError(error)) {
      throw error;
    }
    await client.closeConnection();
    return false;
  }
};

/** With `isSameVersion` the version proves nothing, so an unacknowledged reboot is repeated. */
const rebootUntilActive = async (
  toolSession,
  firstClient,
  {isSameVersion, hasNewVersion, onBeforeReboot, signal},
) => {
  await onBeforeReboot();
  const isAcknowledged = await requestReboot(firstClient);
  let client = await toolSession.waitForReconnect(firstClient, {signal});
  if (hasNewVersion() && (isAcknowledged || !isSameVersion)) {
    return;
  }
  await onBeforeReboot();
  await requestReboot(client);
  do {
    client = await toolSession.waitForReconnect(client, {signal});
  } while (!hasNewVersion());
};

/** Reboots the tool, at most twice, and resolves when `hasNewVersion()` holds after a reconnect. */
export const activateImage = async (toolSession, client, options) => {
  const controller = new AbortController();
  const stopTimeout = startForegroundTimeout(() => controller.abort(), VERIFY_TIMEOUT_MS);
  try {
    await rebootUntilActive(toolSession, client, {...options, signal: controller.signal});
  } catch (error) {
    throw controller.signal.aborted
      ? new AppError('UPGRADE_UNVERIFIED', `no new version within ${VERIFY_TIMEOUT_MS} ms`)
      : error;
  } finally {
    stopTimeout();
  }
};
