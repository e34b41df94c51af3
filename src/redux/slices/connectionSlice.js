import {createSelector, createSlice} from '@reduxjs/toolkit';

const closedState = {
  sessionId: null,
  toolId: null,
  // closed, connecting, connected, reconnecting or failed.
  status: 'closed',
  error: null,
  // The last state read from the tool; it stays while the link is down.
  info: null,
  psets: null,
  toolSettings: null,
};

const slice = createSlice({
  name: 'connection',
  initialState: {...closedState, isWriting: false, restoreProgress: null},
  reducers: {
    sessionOpened: (state, {payload}) => ({
      ...state,
      ...closedState,
      ...payload,
      status: 'connecting',
    }),
    sessionClosed: state => ({...state, ...closedState}),
    connectionStatusChanged: (state, {payload}) => ({...state, ...payload}),
    toolStateRead: (state, {payload}) => ({...state, ...payload}),
    toolStatusReceived: (state, {payload}) => {
      if (state.info) {
        Object.assign(state.info, payload);
      }
    },
    writingChanged: (state, {payload}) => {
      state.isWriting = payload;
      state.restoreProgress = null;
    },
    restoreProgressed: (state, {payload}) => {
      state.restoreProgress = payload;
    },
  },
});

export const {
  sessionOpened,
  sessionClosed,
  connectionStatusChanged,
  toolStateRead,
  toolStatusReceived,
  writingChanged,
  restoreProgressed,
} = slice.actions;
export const connectionReducer = slice.reducer;

export const selectSessionId = state => state.connection.sessionId;
export const selectToolId = state => state.connection.toolId;
export const selectConnectionStatus = state => state.connection.status;
export const selectConnectionError = state => state.connection.error;
export const selectIsConnected = state => state.connection.status === 'connected';
export const selectIsWriting = state => state.connection.isWriting;
export const selectRestoreProgress = state => state.connection.restoreProgress;
export const selectCanWrite = state => selectIsConnected(state) && !selectIsWriting(state);
export const selectToolInfo = state => state.connection.info;
export const selectIsSessionTool = (state, serial) => selectToolInfo(state)?.serial === serial;
export const selectToolPsets = state => state.connection.psets;

export const selectToolState = createSelector(
  [selectToolInfo, selectToolPsets, state => state.connection.toolSettings],
  (info, psets, toolSettings) => ({info, psets, toolSettings}),
);

export const selectToolRating = createSelector(
  [
    state => selectToolInfo(state)?.torqueMin,
    state => selectToolInfo(state)?.torqueMax,
    state => selectToolInfo(state)?.maxRpm,
  ],
  (torqueMin, torqueMax, maxRpm) => ({torqueMin, torqueMax, maxRpm}),
);
