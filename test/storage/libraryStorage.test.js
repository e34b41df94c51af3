import {createPsetContent} from '../../src/domain/libraryItem.js';
import {selectItemSummaries, selectLibrary} from '../../src/redux/slices/librarySlice.js';
import {addLibraryItem, renameLibraryItem} from '../../src/redux/thunks/libraryThunks.js';
import {createPset} from '../fakes/psetFixtures.js';
import {startStore} from '../support/storeDriver.js';

const addPset = name =>
  addLibraryItem(createPsetContent(createPset({name}), {toolModel: 'CT-40A', origin: 'virtual'}));

const reopenLibrary = async services => {
  const state = (await startStore(services)).store.getState();
  return {
    names: selectItemSummaries(state).map(summary => summary.name),
    damagedCount: selectLibrary(state).damagedCount,
  };
};

/** Renames "Old" to "New" while `isFailing(callIndex)` selects the file system calls that fail. */
const renameWithFailures = async isFailing => {
  const {services, runThunk} = await startStore();
  const {id} = await runThunk(addPset('Old'));
  await reopenLibrary(services);
  let callCount = 0;
  services.fileSystem.shouldFail = () => isFailing(callCount++);
  const [{status}] = await Promise.allSettled([runThunk(renameLibraryItem(id, 'New'))]);
  services.fileSystem.shouldFail = () => false;
  return {callCount, isSaved: status === 'fulfilled', library: await reopenLibrary(services)};
};

it.each([
  ['one call fails', (callIndex, failedIndex) => callIndex === failedIndex],
  ['the app is killed at a call', (callIndex, failedIndex) => callIndex >= failedIndex],
])(
  'reopens with the item that the save reported when %s, for each call',
  async (_description, isFailing) => {
    const {callCount} = await renameWithFailures(() => false);
    expect(callCount).toBeGreaterThan(5);

    for (let failedIndex = 0; failedIndex < callCount; failedIndex++) {
      const {isSaved, library} = await renameWithFailures(callIndex =>
        isFailing(callIndex, failedIndex),
      );

      expect(library).toEqual({names: [isSaved ? 'New' : 'Old'], damagedCount: 0});
    }
  },
);

it.each([
  ['truncated', '{"formatVersion":1,"cont'],
  ['of a newer version', '{"formatVersion":2,"content":{}}'],
])('keeps and reports a file that is %s, and opens the others', async (_description, text) => {
  const {services, runThunk} = await startStore();
  await runThunk(addPset('Intact'));
  const path = `/documents/snugpoint/library/${(await runThunk(addPset('Damaged'))).id}.json`;
  await reopenLibrary(services);

  services.fileSystem.putFile(path, text);

  expect(await reopenLibrary(services)).toEqual({names: ['Intact'], damagedCount: 1});
  expect(services.fileSystem.getFileBytes(path).toString()).toBe(text);
});

it('rebuilds a damaged index from the items', async () => {
  const {services, runThunk} = await startStore();
  const {id} = await runThunk(addPset('Intact'));

  services.fileSystem.putFile(`/documents/snugpoint/libraryIndex/${id[0]}.json`, '{');

  expect(await reopenLibrary(services)).toEqual({names: ['Intact'], damagedCount: 0});
});
