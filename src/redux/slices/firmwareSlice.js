import {createSlice} from '@reduxjs/toolkit';

import {sessionOpened} from './connectionSlice.js';

const READY_FIELDS = {state: 'ready', sentBytes: 0, secondsLeft: null, error: null};

const resetJob = job => job && {...job, ...READY_FIELDS};

const slice = createSlice({
  name: 'firmwareJob',
  // null until a file is loaded. The image's bytes stay outside the store.
  initialState: null,
  reducers: {
    firmwareLoaded: (job, {payload}) => resetJob(payload),
    firmwareUnloaded: () => null,
    firmwareJobChanged: (job, {payload}) => ({...job, ...payload}),
    firmwareJobReset: resetJob,
  },
  // The file stays loaded for the next tool.
  extraReducers: builder => builder.addCase(sessionOpened, resetJob),
});

export const {firmwareLoaded, firmwareUnloaded, firmwareJobChanged, firmwareJobReset} =
  slice.actions;
export const firmwareJobReducer = slice.reducer;

export const selectFirmwareJob = state => state.firmwareJob;
export const selectIsUpgrading = state =>
  ['transferring', 'verifying'].includes(state.firmwareJob?.state);
