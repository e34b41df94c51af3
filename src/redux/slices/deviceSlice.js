import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'device',
  initialState: {
    appVersion: '',
    languageTags: [],
    permissionKind: null,
    hasRequestedPermission: false,
    wakeLockCount: 0,
  },
  reducers: {
    deviceChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {deviceChanged} = slice.actions;
export const deviceReducer = slice.reducer;

export const selectDevice = state => state.device;
export const selectLanguageTags = state => state.device.languageTags;
