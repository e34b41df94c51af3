import {createSlice} from '@reduxjs/toolkit';

import {libraryItemSaved} from './librarySlice.js';
import {toolRecordSaved} from './toolRecordsSlice.js';
import {createRolloutEntry} from '../../domain/rollout.js';

const slice = createSlice({
  name: 'rollout',
  // Otherwise `{itemId, target, entries, pass, isOutdated}`. `pass` is null between passes.
  initialState: null,
  reducers: {
    rolloutCreated: (rollout, {payload}) => ({...payload, pass: null, isOutdated: false}),
    rolloutClosed: () => null,
    rolloutPassChanged: (rollout, {payload}) => {
      rollout.pass = payload;
    },
    rolloutEntryChanged: (rollout, {payload}) => {
      Object.assign(
        rollout.entries.find(entry => entry.serial === payload.serial),
        payload,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(libraryItemSaved, (rollout, {payload: summary}) =>
        rollout?.itemId === summary.id ? {...rollout, isOutdated: true} : rollout,
      )
      .addCase(toolRecordSaved, (rollout, {payload: {info, pendingWrite}}) => {
        const entry = rollout?.entries.find(({serial}) => serial === info.serial);
        // The user has resolved the write on the tool's Dashboard, and a retry must not reverse that.
        if (entry?.snapshotId && !rollout.pass && entry.snapshotId !== pendingWrite?.snapshotId) {
          Object.assign(entry, createRolloutEntry(entry));
        }
      }),
});

export const {rolloutCreated, rolloutClosed, rolloutPassChanged, rolloutEntryChanged} =
  slice.actions;
export const rolloutReducer = slice.reducer;

export const selectRollout = state => state.rollout;
export const selectIsRollingOut = state => Boolean(state.rollout?.pass);
