import {shareLibraryItem} from '../../src/redux/thunks/libraryThunks.js';
import {backUpTool} from '../../src/redux/thunks/restoreThunks.js';
import {writeWifiProfile} from '../../src/redux/thunks/wifiThunks.js';
import {createSimulatedTool} from '../fakes/simulatedTool.js';
import {startConnectedStore} from '../support/storeDriver.js';

const PROFILE = {
  region: 'DE',
  ssid: 'Line',
  security: 'wpa2psk',
  eapIdentity: null,
  certFileName: null,
  password: 'correct horse',
};

const mockActions = [];

// A reducer sees every action, including those that thunks dispatch.
jest.mock('../../src/redux/slices/deviceSlice.js', () => {
  const slice = jest.requireActual('../../src/redux/slices/deviceSlice.js');
  const deviceReducer = (state, action) => {
    mockActions.push(action);
    return slice.deviceReducer(state, action);
  };
  return {...slice, deviceReducer};
});

it('keeps the WiFi password out of state, actions, stored files and exports', async () => {
  const tool = createSimulatedTool({serial: 'SP1', info: {wifiCapable: true}});
  const {store, services, runThunk} = await startConnectedStore(tool);
  const {fileSystem, shareSheet} = services;

  await runThunk(writeWifiProfile(PROFILE, {}));
  await runThunk(shareLibraryItem((await runThunk(backUpTool())).id));

  expect(tool.state.wifi.password).toBe('correct horse');
  const storedFiles = fileSystem
    .listFilePaths()
    .map(path => fileSystem.getFileBytes(path).toString());
  for (const data of [store.getState(), mockActions, storedFiles, shareSheet.sharedFiles]) {
    expect(JSON.stringify(data)).toContain('SP1');
    expect(JSON.stringify(data)).not.toContain('correct horse');
  }
});
