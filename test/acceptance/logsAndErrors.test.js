import {screen} from '@testing-library/react-native';

import {
  chooseOption,
  createPhone,
  createTool,
  pressButton,
  renderApp,
  renderConnectedApp,
} from '../support/appDriver.js';

describe('acceptance 7: log export', () => {
  it('shares a CSV file with rowCount rows', async () => {
    const tool = createTool();
    tool.logResults(450);
    const {services} = await renderConnectedApp({tool, tileName: 'Logs'});
    await pressButton('Retrieve logs');
    await screen.findByLabelText('Rows: 450');

    await pressButton('Share');

    const [{mimeType, text}] = services.shareSheet.sharedFiles;
    expect(mimeType).toBe('text/csv');
    expect(text.trimEnd().split('\r\n').slice(1)).toHaveLength(450);
  });
});

describe('acceptance 8: unknown error code', () => {
  it('shows "Description unavailable" for code 9999', async () => {
    const tool = createTool();
    tool.emitErrorEvent({code: 9999});

    await renderConnectedApp({tool, tileName: 'Errors'});

    expect(await screen.findByText('Description unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/Code 9999/)).toBeOnTheScreen();
  });
});

describe('acceptance 12: language switch', () => {
  it('changes the UI and the error descriptions to German without a restart', async () => {
    const tool = createTool();
    tool.emitErrorEvent({code: 202});
    await renderApp(createPhone([tool]));
    await pressButton('Settings');

    await chooseOption('Deutsch');

    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
    await pressButton('Zurück');
    await pressButton(/SP400101/);
    await pressButton('Fehler');
    expect(await screen.findByText('Motor blockiert')).toBeOnTheScreen();
  });
});
