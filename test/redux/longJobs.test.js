import {createVirtualContent} from '../../src/domain/libraryItem.js';
import {openToolSession} from '../../src/redux/thunks/connectionThunks.js';
import {loadFirmware, upgradeTool} from '../../src/redux/thunks/firmwareThunks.js';
import {addLibraryItem} from '../../src/redux/thunks/libraryThunks.js';
import {compareRolloutTools, createRollout} from '../../src/redux/thunks/rolloutThunks.js';
import {createFakeServices} from '../fakes/fakeServices.js';
import {createFirmwareFile} from '../fakes/fileFixtures.js';
import {createSimulatedTool} from '../fakes/simulatedTool.js';
import {startConnectedStore, startStore} from '../support/storeDriver.js';
import {runUntilSettled} from '../support/virtualTime.js';

it('does not resume an upgrade on the tool of a later session', async () => {
  const tools = ['SP1', 'SP2'].map(serial => createSimulatedTool({serial}));
  const {store, runThunk} = await startConnectedStore(tools[0], createFakeServices({tools}));
  await runThunk(loadFirmware('file', createFirmwareFile().toString('base64')));
  const upgrade = store.dispatch(upgradeTool());
  await jest.advanceTimersByTimeAsync(1500);

  store.dispatch(openToolSession({id: tools[1].id, serial: 'SP2'}));
  await runUntilSettled(upgrade);

  expect(tools.map(tool => tool.getRequests('beginUpload').length)).toEqual([1, 0]);
});

it('does not replace a rollout whose pass is running', async () => {
  const tool = createSimulatedTool({serial: 'SP1'});
  const {store, runThunk} = await startStore(createFakeServices({tools: [tool]}));
  const {id: itemId} = await runThunk(
    addLibraryItem(createVirtualContent({name: 'Line', toolModel: 'CT-40A'})),
  );
  const options = {itemId, tools: [{id: tool.id, serial: 'SP1'}]};
  await runThunk(createRollout(options));

  store.dispatch(compareRolloutTools());

  await expect(runThunk(createRollout(options))).rejects.toMatchObject({code: 'WRITE_IN_PROGRESS'});
});
