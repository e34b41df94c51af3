import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'toolRecords',
  initialState: {recordsBySerial: {}, hasSaveFailed: false},
  reducers: {
    toolRecordsLoaded: (state, {payload: records}) => {
      for (const record of records) {
        // A record that was saved during the load is newer.
        state.recordsBySerial[record.info.serial] ??= record;
      }
    },
    toolRecordSaved: (state, {payload: record}) => {
      state.recordsBySerial[record.info.serial] = record;
      state.hasSaveFailed = false;
    },
    toolRecordSaveFailed: state => {
      state.hasSaveFailed = true;
    },
    toolRecordDeleted: (state, {payload: serial}) => {
      delete state.recordsBySerial[serial];
    },
  },
});

export const {toolRecordsLoaded, toolRecordSaved, toolRecordSaveFailed, toolRecordDeleted} =
  slice.actions;
export const toolRecordsReducer = slice.reducer;

export const selectToolRecordsBySerial = state => state.toolRecords.recordsBySerial;
export const selectToolRecord = (state, serial) => state.toolRecords.recordsBySerial[serial];
export const selectStationLabel = (state, serial) =>
  selectToolRecord(state, serial)?.stationLabel ?? '';
export const selectPendingWrite = (state, serial) =>
  selectToolRecord(state, serial)?.pendingWrite ?? null;
export const selectHasRecordSaveFailed = state => state.toolRecords.hasSaveFailed;
