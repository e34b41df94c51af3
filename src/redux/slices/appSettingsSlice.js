import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'appSettings',
  // null until the stored settings are read.
  initialState: null,
  reducers: {
    appSettingsChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {appSettingsChanged} = slice.actions;
export const appSettingsReducer = slice.reducer;

export const selectAppSettings = state => state.appSettings;
