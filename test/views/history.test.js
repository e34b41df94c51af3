import {screen} from '@testing-library/react-native';

import {createPset, createTorquePset} from '../fakes/psetFixtures.js';
import {
  advanceTime,
  confirmWrite,
  connectToTool,
  createPhone,
  createTool,
  fillField,
  fillStep,
  pressButton,
  renderApp,
  renderConnectedApp,
  restartApp,
  runAndAdvance,
} from '../support/appDriver.js';
import {renderLoadedFirmware, startUpgrade} from '../support/serviceDriver.js';

const renderDashboard = () => renderConnectedApp({psetsBySlot: {7: createPset()}});

const changeTarget = async text => {
  await pressButton('Psets');
  await pressButton(/Hub bolt/);
  await fillStep(1, {'Target (Nm)': text});
  await pressButton('Save');
  await pressButton('Overwrite');
};

const openKnownTool = async services => {
  await restartApp(services);
  await pressButton('Known tools');
  await pressButton(/SP400101/);
};

describe('entries', () => {
  it('shows the old and new value of an edit with no tool connected', async () => {
    const {services} = await renderDashboard();
    await changeTarget('27');

    await openKnownTool(services);
    await pressButton('History');

    expect(screen.getByText('Pset edited')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1 · Target: 25.00 Nm → 27.00 Nm')).toBeOnTheScreen();
  });

  it('reports a change that a second phone made', async () => {
    const {tool, services: firstPhone} = await renderDashboard();
    await restartApp(createPhone([tool]));
    await connectToTool();
    await changeTarget('23');

    await restartApp(firstPhone);
    await connectToTool();
    expect(screen.getByText(/changed since this phone last saw it/)).toBeOnTheScreen();
    await pressButton('Show');

    expect(screen.getByText(/^Between .* and /)).toBeOnTheScreen();
    expect(screen.getByText('25.00 Nm → 23.00 Nm')).toBeOnTheScreen();
  });

  it('attributes its own write to itself when the link dropped before the response', async () => {
    const {tool, services} = await renderDashboard();
    tool.addFault({op: 'writePset', type: 'disconnectAfter'});
    await changeTarget('27');

    await openKnownTool(services);
    await pressButton('History');

    expect(screen.getByText('Pset edited')).toBeOnTheScreen();
    expect(screen.queryByText('Changed elsewhere')).toBeNull();
  });

  it('records an upgrade', async () => {
    await renderLoadedFirmware();
    await startUpgrade();
    await advanceTime(15_000);

    await pressButton('Back');
    await pressButton('History');

    expect(screen.getByText('Upgrade · file')).toBeOnTheScreen();
    expect(screen.getByLabelText('Firmware: 2.4.1 → 2.5.0')).toBeOnTheScreen();
  });

  it('shares one CSV row for each changed field', async () => {
    const {services} = await renderDashboard();
    await changeTarget('27.5');
    await pressButton('Back');
    await pressButton('History');

    await pressButton('Share');

    expect(services.shareSheet.sharedFiles[0].text.split('\r\n').slice(1)).toEqual([
      expect.stringMatching(
        /^SP400101,2027-\S+\+01:00,,Pset edited,,7,Step 1 · Target,25,Nm,27\.5,Nm$/,
      ),
      '',
    ]);
  });
});

describe('undo', () => {
  it('restores the earlier Pset after the confirmation', async () => {
    const {tool} = await renderDashboard();
    await changeTarget('27');
    await pressButton('Back');
    await pressButton('History');

    await pressButton('Undo');
    await confirmWrite();

    expect(tool.state.psets[6]).toEqual(createPset());
  });

  it('restores only the slot of the filter', async () => {
    const {tool} = await renderDashboard();
    tool.state.psets.fill(createTorquePset('Other', 30), 6, 8);
    await runAndAdvance(tool.dropConnection);
    await pressButton('History');
    await pressButton('All changes');
    await pressButton('Pset 7');

    await pressButton('Undo');
    await confirmWrite();

    expect(tool.state.psets.slice(6, 8).map(pset => pset.name)).toEqual(['Hub bolt', 'Other']);
  });
});

describe('known tools', () => {
  it('replaces a failed tool that has no backup', async () => {
    const deadTool = createTool({psetsBySlot: {7: createPset()}});
    const spareTool = createTool({serial: 'SP400102'});
    const services = await renderApp(createPhone([deadTool, spareTool]));
    await connectToTool();
    deadTool.isInRange = false;
    await openKnownTool(services);
    await pressButton('Save as backup');

    await restartApp(services);
    await connectToTool('SP400102');
    await pressButton('Backup / Restore');
    await pressButton(/^SP400101/);
    await confirmWrite('SP400102');

    expect(spareTool.state.psets).toEqual(deadTool.state.psets);
  });

  it('shows the station label in the scan list and on the Dashboard', async () => {
    const {services} = await renderDashboard();
    await pressButton('Edit station label');
    await fillField('Station label (optional)', 'Front axle');
    await pressButton('Save');

    await restartApp(services);
    await pressButton(/Front axle/);

    expect(screen.getByRole('heading', {name: 'Front axle'})).toBeOnTheScreen();
  });

  it('shares a log with no tool connected', async () => {
    const {tool, services} = await renderConnectedApp({tileName: 'Logs'});
    tool.logResults(1, {timestamp: 1_783_000_000, torque: 24.618});
    await pressButton('Retrieve logs');
    await openKnownTool(services);
    await pressButton('Logs');

    await pressButton('Share');

    expect(services.shareSheet.sharedFiles[0].text).toBe(
      '\uFEFFSerial,No.,Time,Pset,Torque (Nm),Angle (°),Status,NOK reason\r\n' +
        'SP400101,1,2026-07-02T15:46:40+02:00,1,24.618,120,OK,\r\n',
    );
  });

  it('deletes every file of a forgotten tool', async () => {
    const {services} = await renderDashboard();
    await changeTarget('27');
    await openKnownTool(services);

    await pressButton('Forget tool');
    await pressButton('Forget tool');

    expect(screen.getByText(/Tools appear here/)).toBeOnTheScreen();
    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });
});
