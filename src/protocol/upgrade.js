import {isLinkError} from './toolSession.js';
import {AppError} from '../domain/appError.js';

const MAX_RECONNECT_COUNT = 3;
const RECONNECT_TIMEOUT_MS = 120_000;
const VERIFY_TIMEOUT_MS = 120_000;
const MAX_REBOOT_COUNT = 2;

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

// The reboot's disconnect can come before its response.
const requestReboot = client =>
  client.rebootTool().catch(error => {
    if (!isLinkError(error)) {
      throw error;
    }
    return client.closeConnection();
  });

/** Reboots the tool, at most twice, and resolves when `isActive()` holds after a reconnect. */
export const activateImage = async (toolSession, firstClient, {onBeforeReboot, isActive}) => {
  const deadlineMs = Date.now() + VERIFY_TIMEOUT_MS;
  let client = firstClient;
  let rebootCount = 0;
  do {
    if (rebootCount < MAX_REBOOT_COUNT) {
      rebootCount += 1;
      await onBeforeReboot();
      await requestReboot(client);
    }
    client = await toolSession
      .waitForReconnect(client, {timeoutMs: deadlineMs - Date.now()})
      .catch(() => {
        throw new AppError(
          'UPGRADE_UNVERIFIED',
          `new version not reported in ${VERIFY_TIMEOUT_MS} ms`,
        );
      });
  } while (!isActive());
};
