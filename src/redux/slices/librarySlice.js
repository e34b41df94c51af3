import {createSelector, createSlice} from '@reduxjs/toolkit';

import {TOOL_MODELS} from '../../assets/toolModels.js';
import {sortNewestFirst} from '../../domain/dates.js';

const slice = createSlice({
  name: 'library',
  initialState: {
    isLoaded: false,
    loadError: null,
    summariesById: {},
    damagedCount: 0,
    toolModels: TOOL_MODELS,
  },
  reducers: {
    libraryLoaded: (state, {payload: {items, damagedCount}}) => ({
      ...state,
      isLoaded: true,
      loadError: null,
      // An item that was saved during the load is newer. Immer does not walk a frozen summary.
      summariesById: {
        ...Object.fromEntries(items.map(summary => [summary.id, Object.freeze(summary)])),
        ...state.summariesById,
      },
      damagedCount,
    }),
    libraryLoadFailed: (state, {payload}) => {
      state.loadError = payload;
    },
    libraryItemSaved: (state, {payload: summary}) => {
      state.summariesById[summary.id] = summary;
    },
    libraryItemDeleted: (state, {payload: id}) => {
      delete state.summariesById[id];
    },
    toolModelsLearned: (state, {payload}) => {
      state.toolModels = {...state.toolModels, ...payload};
    },
  },
});

export const {
  libraryLoaded,
  libraryLoadFailed,
  libraryItemSaved,
  libraryItemDeleted,
  toolModelsLearned,
} = slice.actions;
export const libraryReducer = slice.reducer;

export const selectLibrary = state => state.library;
export const selectItemSummary = (state, id) => state.library.summariesById[id];
export const selectToolModels = state => state.library.toolModels;

/** Most recently changed first. */
export const selectItemSummaries = createSelector(
  [state => state.library.summariesById],
  summariesById => sortNewestFirst(Object.values(summariesById), summary => summary.updatedAt),
);

/** The model that a new item starts with: that of the newest item. */
export const selectDefaultModel = state => selectItemSummaries(state)[0]?.toolModel ?? 'CT-40A';
