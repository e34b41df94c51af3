import {nanoid} from '@reduxjs/toolkit';

import {refreshToolState} from './toolWriteThunks.js';
import {serializeError} from '../../domain/appError.js';
import {createResultFeed} from '../../protocol/resultFeed.js';
import {
  connectionStatusChanged,
  selectSessionId,
  selectToolInfo,
  sessionClosed,
  sessionOpened,
  toolStatusReceived,
} from '../slices/connectionSlice.js';
import {
  errorEventReceived,
  resultsReceived,
  syncStatusChanged,
} from '../slices/liveResultsSlice.js';

/** Adds `occurredAtMs` on the phone's clock, so that an age is right when the tool's clock is not. */
const storeResults =
  (results, {isLive}) =>
  (dispatch, getState) => {
    const {clockOffsetSeconds} = selectToolInfo(getState());
    const getTimeMs = ({timestamp}) =>
      isLive ? Date.now() : (timestamp - clockOffsetSeconds) * 1000;
    dispatch(
      resultsReceived(
        results.map(result => ({...result, isLive, occurredAtMs: getTimeMs(result)})),
      ),
    );
  };

/** Connects to `address` ({id, serial}) and stays connected until the returned function is called. */
export const openToolSession =
  address =>
  (dispatch, getState, {toolSession, device}) => {
    const sessionId = nanoid();
    const isCurrentSession = () => selectSessionId(getState()) === sessionId;
    const dispatchInSession = action => isCurrentSession() && dispatch(action);

    let resultFeed = null;

    const startResultFeed = async client =>
      createResultFeed({
        firstSeq: (await client.readLogRange('results')).nextSeq,
        onResults: (results, options) => dispatchInSession(storeResults(results, options)),
        onSyncStatus: syncStatus => dispatchInSession(syncStatusChanged(syncStatus)),
      });

    const prepareClient = async client => {
      client.addStatusListener(status => dispatch(toolStatusReceived(status)));
      client.addErrorEventListener(errorEvent => dispatch(errorEventReceived(errorEvent)));
      resultFeed ??= await startResultFeed(client);
      await dispatch(refreshToolState(client));
      const syncResults = resultFeed.attachClient(client);
      // Both platforms can suspend timers and notifications while the app is in the background.
      const removeForegroundListener = device.addForegroundListener(() => {
        client.restartTimeouts();
        syncResults();
      });
      client.waitForDisconnect().then(removeForegroundListener);
      syncResults();
    };

    const onStatus = ({status, error}) =>
      dispatch(connectionStatusChanged({status, error: error ? serializeError(error) : null}));

    dispatch(sessionOpened({sessionId, toolId: address.id}));
    toolSession.openSession({...address, prepareClient, onStatus});

    return () => {
      if (isCurrentSession()) {
        toolSession.closeSession();
        dispatch(sessionClosed());
      }
    };
  };

export const reconnectTool =
  () =>
  (dispatch, getState, {toolSession}) =>
    toolSession.restartSession();

export const identifyTool =
  () =>
  async (dispatch, getState, {toolSession}) =>
    toolSession.getClient().identifyTool();
