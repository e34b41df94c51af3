import {configureStore} from '@reduxjs/toolkit';

import {createToolSession} from '../protocol/toolSession.js';
import {createDocumentStore} from '../storage/documentStore.js';
import {appSettingsReducer} from './slices/appSettingsSlice.js';
import {connectionReducer} from './slices/connectionSlice.js';
import {deviceReducer} from './slices/deviceSlice.js';
import {firmwareJobReducer} from './slices/firmwareSlice.js';
import {libraryReducer} from './slices/librarySlice.js';
import {liveResultsReducer} from './slices/liveResultsSlice.js';
import {rolloutReducer} from './slices/rolloutSlice.js';
import {toolRecordsReducer} from './slices/toolRecordsSlice.js';

/** Thunks receive `services`, and the objects that are built on them, as their third argument. */
export const createAppStore = services => {
  const extraArgument = {
    ...services,
    toolSession: createToolSession(services.toolLink),
    documentStore: createDocumentStore(services.fileSystem),
    // What a long job needs and Redux must not hold.
    jobContext: {controller: null, firmwareBytes: null},
  };
  return configureStore({
    reducer: {
      appSettings: appSettingsReducer,
      connection: connectionReducer,
      device: deviceReducer,
      firmwareJob: firmwareJobReducer,
      library: libraryReducer,
      liveResults: liveResultsReducer,
      rollout: rolloutReducer,
      toolRecords: toolRecordsReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk the whole state for each result. Immer freezes it, and actions are checked.
        immutableCheck: false,
        serializableCheck: {ignoreState: true},
      }),
  });
};
