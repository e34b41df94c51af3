import {screen} from '@testing-library/react-native';

import {createPset} from '../fakes/psetFixtures.js';
import {
  advanceTime,
  chooseOption,
  createTool,
  pressButton,
  renderConnectedApp,
  typeConfirmation,
} from '../support/appDriver.js';

describe('factory reset', () => {
  const renderFactoryReset = () => {
    const tool = createTool({psetsBySlot: {1: createPset()}});
    tool.logResults(20);
    return renderConnectedApp({tool, tileName: 'Factory Reset'});
  };

  const confirmReset = async () => {
    await pressButton('Reset SP400101');
    await typeConfirmation('reset');
    await pressButton('Reset');
    await advanceTime(2000);
  };

  it('erases the tool and returns to Tool Scan', async () => {
    const {tool} = await renderFactoryReset();

    await confirmReset();

    expect(tool.state.psets).toEqual(Array(32).fill(null));
    expect(screen.getByText('Nearby tools')).toBeOnTheScreen();
  });

  it('saves a snapshot first', async () => {
    await renderFactoryReset();
    await confirmReset();

    await pressButton('Library');
    await chooseOption('Snapshots');

    expect(screen.getByText('Before: Factory reset · 1 Pset')).toBeOnTheScreen();
  });

  it('does not start when a stored log page is damaged', async () => {
    const {tool, services} = await renderFactoryReset();
    for (const name of ['Back', 'Logs', 'Retrieve logs', 'Back', 'Factory Reset']) {
      await pressButton(name);
    }
    const {fileSystem} = services;
    fileSystem.putFile(
      fileSystem.listFilePaths().find(path => path.endsWith('/0.json')),
      '{',
    );

    await confirmReset();

    expect(screen.getByText(/stored log is damaged/)).toBeOnTheScreen();
    expect(tool.getRequests('resetToFactory')).toEqual([]);
  });

  it.each(['/library', '/logs'])('does not start when %s cannot be written', async directory => {
    const {tool, services} = await renderFactoryReset();
    services.fileSystem.shouldFail = (operationName, path) =>
      operationName === 'writeText' && path.includes(directory);

    await confirmReset();

    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(tool.getRequests('resetToFactory')).toEqual([]);
  });
});

describe('clock', () => {
  const renderWithClockOffset = clockOffsetSeconds => {
    const tool = createTool();
    tool.state.clockOffsetSeconds = clockOffsetSeconds;
    return renderConnectedApp({tool});
  };

  it('accepts an offset under 2 minutes', async () => {
    await renderWithClockOffset(115);

    expect(screen.queryByRole('button', {name: 'Set clock'})).toBeNull();
  });

  it("sets a wrong clock to the phone's time and zone", async () => {
    const {tool} = await renderWithClockOffset(-125);

    await pressButton('Set clock');

    expect(Math.abs(tool.state.clockOffsetSeconds)).toBeLessThanOrEqual(1);
    expect(tool.state.info.utcOffsetMinutes).toBe(60);
  });
});

it('shows the rated range and the present cycle count on Tool Info', async () => {
  const {tool} = await renderConnectedApp();
  tool.logResults(3);

  await pressButton('Tool Info');

  expect(
    screen.getByLabelText('Rated range: 8.00–\u206040.00 Nm · 50–\u2060545 rpm'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total cycles: 3')).toBeOnTheScreen();
});
