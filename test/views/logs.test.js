import {screen} from '@testing-library/react-native';

import {advanceTime, createTool, pressButton, renderConnectedApp} from '../support/appDriver.js';

const renderLogs = (resultCount, toolOptions) => {
  const tool = createTool(toolOptions);
  tool.logResults(resultCount);
  return renderConnectedApp({tool, tileName: 'Logs'});
};

const retrieveLogs = async () => {
  await pressButton('Retrieve logs');
  await advanceTime(3000);
};

it('reads only the rows that the phone lacks', async () => {
  const {tool} = await renderLogs(100);
  await retrieveLogs();
  tool.logResults(50);

  await retrieveLogs();

  expect(tool.getRequests('readLog')).toMatchObject([
    {fromSeq: 1, rowCount: 100},
    {fromSeq: 101, rowCount: 50},
  ]);
  expect(screen.getByLabelText('Rows: 150')).toBeOnTheScreen();
});

it('keeps the rows that arrived before a disconnect', async () => {
  const {tool} = await renderLogs(2000);
  tool.addFault({op: 'readLog', type: 'disconnectBefore', skipCount: 4});

  await retrieveLogs();

  expect(screen.getByLabelText('Rows: 400')).toBeOnTheScreen();
});

it('stops reading on Cancel, without an error', async () => {
  const {tool} = await renderLogs(5000);
  await pressButton('Retrieve logs');

  await pressButton('Cancel');
  await advanceTime(15_000);

  expect(tool.getRequests('readLog').length).toBeLessThan(10);
  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['overwritten', () => {}, 30],
  ['erased', tool => tool.state.logs.results.rows.splice(0), 130],
])(
  'reports rows that were %s on the tool as a gap',
  async (_description, changeLog, expectedCount) => {
    const {tool} = await renderLogs(100, {logCapacity: 100});
    await retrieveLogs();
    tool.logResults(130);
    changeLog(tool);

    await retrieveLogs();

    expect(
      screen.getByText(new RegExp(`^Rows missing after .*: ${expectedCount}$`)),
    ).toBeOnTheScreen();
  },
);

it('says that an export is incomplete when a stored page is damaged', async () => {
  const {services} = await renderLogs(300);
  await retrieveLogs();
  services.fileSystem.putFile(
    services.fileSystem.listFilePaths().find(path => path.endsWith('/0.json')),
    '{',
  );

  await pressButton('Share');

  expect(screen.getByText(/rows are missing from the shared file/)).toBeOnTheScreen();
});

it('deletes a log with its pages', async () => {
  const {services} = await renderLogs(300);
  await retrieveLogs();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText(/No logs of this tool/)).toBeOnTheScreen();
  expect(services.fileSystem.listFilePaths().filter(path => path.includes('/logs/'))).toEqual([]);
});
