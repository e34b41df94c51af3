import {screen} from '@testing-library/react-native';

import {createPset} from '../fakes/psetFixtures.js';
import {
  advanceTime,
  chooseOption,
  createTool,
  pressButton,
  renderConnectedApp,
} from '../support/appDriver.js';

const renderStatistics = async logResults => {
  const tool = createTool({psetsBySlot: {1: createPset()}});
  logResults(tool);
  await renderConnectedApp({tool, tileName: 'Statistics'});
  await advanceTime(1000);
  return tool;
};

const renderPsetStatistics = async logResults => {
  await renderStatistics(logResults);
  await pressButton(/Hub bolt/);
  await advanceTime(2000);
};

const logMixedResults = tool => {
  tool.logResults(20, {torque: 20, status: 'NOK', nokReason: 'torqueLow'});
  tool.logResults(30, {torque: 24.9});
  tool.logResults(30, {torque: 25.1});
};

it('shows the counters without reading a log', async () => {
  const tool = await renderStatistics(logMixedResults);

  expect(screen.getByLabelText('OK rate: 75.00%')).toBeOnTheScreen();
  expect(tool.getRequests('readLog')).toEqual([]);
});

it('shows a dash for the OK rate without cycles', async () => {
  await renderStatistics(() => {});

  expect(screen.getByLabelText('OK rate: —')).toBeOnTheScreen();
});

it('includes NOK results in the capability by default', async () => {
  await renderPsetStatistics(logMixedResults);

  expect(screen.getByText('Not capable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Torque too low: 20')).toBeOnTheScreen();
});

it('labels the OK-only view', async () => {
  await renderPsetStatistics(logMixedResults);

  await chooseOption('OK only');

  expect(screen.getByText('Capable')).toBeOnTheScreen();
  expect(screen.getByText('NOK results left out')).toBeOnTheScreen();
});

it('limits the sample to the last 50 results', async () => {
  await renderPsetStatistics(logMixedResults);

  await chooseOption('Last 50');

  expect(screen.getByLabelText('Mean: 25.020 Nm')).toBeOnTheScreen();
});

it("leaves out other slots and the slot's earlier Pset", async () => {
  await renderPsetStatistics(tool => {
    tool.logResults(45);
    tool.logResults(7, {slot: 2});
    tool.state.firstSeqBySlot[0] = 41;
  });

  expect(screen.getByLabelText('Results: 5')).toBeOnTheScreen();
});

it.each([
  [0, /no results since/],
  [1, /Too few results/],
  [40, /No variation/],
])('shows no NaN or Infinity for %d equal results', async (resultCount, expectedText) => {
  await renderPsetStatistics(tool => tool.logResults(resultCount));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|Infinity|Cpk/)).toBeNull();
});
