import {createSlice, original} from '@reduxjs/toolkit';

import {selectIsConnected, sessionOpened} from './connectionSlice.js';

const MAX_RESULT_COUNT = 200;
const MAX_ERROR_EVENT_COUNT = 200;

const initialState = {
  // Newest first. The counts also include the results that no longer fit.
  results: [],
  okCount: 0,
  nokCount: 0,
  syncStatus: 'syncing',
  errorEvents: [],
};

const slice = createSlice({
  name: 'liveResults',
  initialState,
  reducers: {
    resultsReceived: (state, {payload: newResults}) => {
      const okCount = newResults.filter(result => result.status === 'OK').length;
      state.okCount += okCount;
      state.nokCount += newResults.length - okCount;
      // `original` avoids creating an Immer draft for every stored result.
      state.results = [...newResults, ...original(state.results)]
        .sort((first, second) => second.seq - first.seq)
        .slice(0, MAX_RESULT_COUNT);
    },
    errorEventReceived: (state, {payload}) => {
      state.errorEvents = [payload, ...state.errorEvents].slice(0, MAX_ERROR_EVENT_COUNT);
    },
    syncStatusChanged: (state, {payload}) => {
      state.syncStatus = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionOpened, () => initialState),
});

export const {resultsReceived, errorEventReceived, syncStatusChanged} = slice.actions;
export const liveResultsReducer = slice.reducer;

export const selectLiveResults = state => state.liveResults;
export const selectRecentResults = state => state.liveResults.results;
export const selectLatestResult = state => state.liveResults.results[0];
export const selectLiveErrorEvents = state => state.liveResults.errorEvents;
export const selectNokCount = state => state.liveResults.nokCount;
export const selectHasSyncFailed = state => state.liveResults.syncStatus === 'failed';
export const selectAreResultsStale = state =>
  !selectIsConnected(state) || state.liveResults.syncStatus !== 'current';
