import {runUntilSettled} from './virtualTime.js';
import {selectIsConnected} from '../../src/redux/slices/connectionSlice.js';
import {createAppStore} from '../../src/redux/store.js';
import {loadStoredData, startApp} from '../../src/redux/thunks/appThunks.js';
import {openToolSession} from '../../src/redux/thunks/connectionThunks.js';
import {createFakeServices} from '../fakes/fakeServices.js';

/** Starts the app's store without its screens. `runThunk` runs a thunk to its end. */
export const startStore = async (services = createFakeServices({tools: []})) => {
  const store = createAppStore(services);
  const runThunk = thunk => runUntilSettled(store.dispatch(thunk));
  await runThunk(startApp());
  await runThunk(loadStoredData());
  return {store, services, runThunk};
};

export const startConnectedStore = async (tool, services = createFakeServices({tools: [tool]})) => {
  const app = await startStore(services);
  const closeSession = app.store.dispatch(
    openToolSession({id: tool.id, serial: tool.state.info.serial}),
  );
  await jest.advanceTimersByTimeAsync(3000);
  expect(selectIsConnected(app.store.getState())).toBe(true);
  return {...app, closeSession};
};
