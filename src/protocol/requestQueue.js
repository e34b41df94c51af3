import {AppError, throwIfAborted} from '../domain/appError.js';

export const WINDOW_SIZE = 3;
export const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_TIMEOUT_MS = 5000;

// Every other operation runs alone, so that its retry cannot overtake a later write or a read-back.
const canShareWindow = ({op}) => op.startsWith('read') || op === 'writeChunk';

/** Orders, times out and retries the requests of one connection. */
export const createRequestQueue = sendMessage => {
  let nextId = 1;
  let closeError = null;
  let isSending = false;
  let queuedRequests = [];
  // Requests that occupy the tool's buffer, in the order of their latest attempt.
  let activeRequests = [];

  const releaseRequest = request => {
    stopTimeout(request);
    request.signal?.removeEventListener('abort', request.handleAbort);
    queuedRequests = queuedRequests.filter(other => other !== request);
    activeRequests = activeRequests.filter(other => other !== request);
  };

  const failRequest = (request, error) => {
    releaseRequest(request);
    request.reject(error);
  };

  const stopTimeout = request => {
    clearTimeout(request.timeoutId);
    request.timeoutId = null;
  };

  const startTimeout = request => {
    stopTimeout(request);
    request.timeoutId = setTimeout(() => handleTimeout(request), request.timeoutMs);
  };

  const restartTimeouts = requests =>
    requests.filter(request => request.timeoutId !== null).forEach(startTimeout);

  const handleTimeout = request => {
    const {op, id, attemptCount, signal} = request;
    stopTimeout(request);
    if (attemptCount < MAX_ATTEMPT_COUNT && !signal?.aborted) {
      request.isRetryDue = true;
    } else {
      const message = `op=${op} id=${id} got no response in ${attemptCount} attempts`;
      failRequest(request, new AppError('TIMEOUT', message));
    }
    sendDueRequests();
  };

  const abortRequest = request => {
    request.reject(new AppError('CANCELLED', `op=${request.op} id=${request.id} was aborted`));
    // A transmitted request stays in the window until the tool answers it or it times out.
    if (request.attemptCount === 0 || request.isRetryDue) {
      releaseRequest(request);
      sendDueRequests();
    }
  };

  const fitsWindow = request =>
    activeRequests.length === 0 ||
    (activeRequests.length < WINDOW_SIZE && [...activeRequests, request].every(canShareWindow));

  const findDueRequest = () => {
    const isLive = request => !request.signal?.aborted;
    const retry = activeRequests.find(request => request.isRetryDue && isLive(request));
    const firstQueued = queuedRequests.find(isLive);
    return retry ?? (firstQueued && fitsWindow(firstQueued) ? firstQueued : undefined);
  };

  const sendAttempt = async request => {
    queuedRequests = queuedRequests.filter(other => other !== request);
    activeRequests = [...activeRequests.filter(other => other !== request), request];
    request.isRetryDue = false;
    request.attemptCount += 1;
    try {
      await sendMessage({t: 'req', id: request.id, op: request.op, ...request.params});
      if (activeRequests.includes(request)) {
        startTimeout(request);
      }
    } catch (error) {
      const message = `op=${request.op} id=${request.id} was not written: ${error.message}`;
      failRequest(
        request,
        error instanceof AppError ? error : new AppError('DISCONNECTED', message),
      );
    }
  };

  const sendDueRequests = async () => {
    if (isSending) {
      return;
    }
    isSending = true;
    for (let request = findDueRequest(); request; request = findDueRequest()) {
      await sendAttempt(request);
    }
    isSending = false;
  };

  /** Resolves with the response's `data`. Aborting `signal` rejects and discards the retries. */
  const sendRequest = (op, params, {signal, timeoutMs = DEFAULT_TIMEOUT_MS} = {}) =>
    new Promise((resolve, reject) => {
      throwIfAborted(signal);
      if (closeError) {
        throw closeError;
      }
      const request = {
        id: nextId++,
        op,
        params,
        signal,
        timeoutMs,
        resolve,
        reject,
        attemptCount: 0,
        isRetryDue: false,
        timeoutId: null,
        handleAbort: () => abortRequest(request),
      };
      signal?.addEventListener('abort', request.handleAbort);
      queuedRequests.push(request);
      sendDueRequests();
    });

  const handleResponse = ({id, ok, data, err}) => {
    const index = activeRequests.findIndex(request => request.id === id);
    if (index === -1) {
      return;
    }
    const request = activeRequests[index];
    restartTimeouts(activeRequests.slice(index + 1));
    releaseRequest(request);
    if (ok) {
      request.resolve(data);
    } else {
      request.reject(new AppError(err, `op=${request.op} id=${id} failed with err=${err}`));
    }
    sendDueRequests();
  };

  /** Rejects every pending and future request with `error`. */
  const closeQueue = error => {
    closeError = error;
    [...activeRequests, ...queuedRequests].forEach(request => failRequest(request, error));
  };

  return {
    sendRequest,
    handleResponse,
    closeQueue,
    restartTimeouts: () => restartTimeouts(activeRequests),
  };
};
