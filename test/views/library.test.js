import {fireEvent, screen} from '@testing-library/react-native';

import {createConfigurationFile, createPsetFile} from '../fakes/fileFixtures.js';
import {createPset, createTorquePset} from '../fakes/psetFixtures.js';
import {
  chooseOption,
  createPhone,
  fillField,
  fillTorqueStep,
  importFile,
  pressButton,
  renderApp,
  renderConnectedApp,
  restartApp,
  runAndAdvance,
  toggleCheckbox,
} from '../support/appDriver.js';

const renderLibrary = async (...files) => {
  const services = await renderApp(createPhone());
  await pressButton('Library');
  for (const file of files) {
    await importFile(services, file);
  }
  return services;
};

const createNamedFile = name => createPsetFile({pset: createPset({name})});

const getListedNames = () =>
  screen
    .queryAllByRole('button', {name: /^Actions for /})
    .map(button => button.props.accessibilityLabel.replace('Actions for ', ''));

describe('list', () => {
  it('filters by type', async () => {
    await renderLibrary(createPsetFile(), createConfigurationFile());

    await chooseOption('Configurations');

    expect(getListedNames()).toEqual(['Line 4']);
  });

  it('searches by name, ignoring case and accents', async () => {
    await renderLibrary(createNamedFile('Écrou'), createNamedFile('Bolt'));

    await fillField('Search by name', 'ecr');

    expect(getListedNames()).toEqual(['Écrou']);
  });

  it.each([
    ['Rename', ['Flange']],
    ['Duplicate', ['Flange', 'Hub bolt']],
  ])('stores the result of %s', async (actionName, expectedNames) => {
    const services = await renderLibrary(createPsetFile());
    await pressButton('Actions for Hub bolt');
    await pressButton(actionName);
    await fillField('Name', 'Flange');
    await pressButton('Save');

    await restartApp(services);
    await pressButton('Library');

    expect(getListedNames()).toEqual(expectedNames);
  });

  it('deletes several items after a long press and a confirmation', async () => {
    await renderLibrary(...['First', 'Second', 'Third'].map(createNamedFile));
    await runAndAdvance(() => fireEvent(screen.getByText('First'), 'longPress'));
    await toggleCheckbox(/Second/);

    await pressButton('Delete');
    expect(screen.getByText('Delete 2 items?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Third']);
  });

  it('shares under a file name without path or URI syntax', async () => {
    const services = await renderLibrary(createNamedFile('../Öl #3?'));

    await pressButton('Actions for ../Öl #3?');
    await pressButton('Share');

    expect(services.shareSheet.sharedFiles[0].name).toBe('Ol-3-pset.json');
  });
});

describe('import', () => {
  it.each([
    ['empty', '', /file is empty/],
    ['truncated', createPsetFile().slice(0, 99), /cut off/],
    ['oversized', ' '.repeat(1024 * 1024 + 1), /larger than 1 MiB/],
    ['newer', createPsetFile({formatVersion: 2}), /newer version/],
    ['binary', Buffer.from([0x89, 0x50, 0x4e, 0x47]), /not UTF-8 text/],
    [
      'out-of-range',
      createPsetFile({pset: createTorquePset('Wheel', 90)}),
      /Target: Must be from 8.00 to 40.00 Nm/,
    ],
  ])(
    'names the cause and keeps nothing of a file that is %s',
    async (_description, content, expectedCause) => {
      const services = await renderLibrary(content);

      expect(screen.getByText('File not recognised')).toBeOnTheScreen();
      expect(screen.getByText(expectedCause)).toBeOnTheScreen();
      expect(services.fileSystem.listFilePaths()).toEqual([]);
    },
  );

  it('shows no error when the picker is cancelled', async () => {
    await renderLibrary();

    await pressButton('Import');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a full disk and keeps the stored items', async () => {
    const services = await renderLibrary(createPsetFile());
    services.fileSystem.shouldFail = operationName => operationName === 'writeText';

    await importFile(services, createNamedFile('Second'));

    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Hub bolt']);
  });

  it('opens the Library with a mail attachment in it', async () => {
    const services = await renderApp(createPhone());

    await runAndAdvance(() => services.filePicker.openAttachment(createPsetFile()));

    expect(getListedNames()).toEqual(['Hub bolt']);
  });

  it('reports a mail attachment that it cannot read', async () => {
    const services = await renderApp(createPhone());

    await runAndAdvance(() => services.filePicker.openAttachment('%PDF-1.7'));

    expect(screen.getByText('File not recognised')).toBeOnTheScreen();
  });
});

describe('virtual configuration', () => {
  it('shares the Psets and the settings that were entered', async () => {
    const services = await renderLibrary();
    await pressButton('New configuration');
    await fillField('Name', 'Line 9');
    await pressButton('Save');
    await pressButton('Add Pset');
    await fillField('Name', 'Hub bolt');
    await fillTorqueStep(1);
    await pressButton('Save');
    await pressButton('Tool settings');
    await fillField('Headlight (s)', '30');
    await pressButton('Save');

    await pressButton('Share');

    expect(JSON.parse(services.shareSheet.sharedFiles[0].text).configuration).toEqual({
      name: 'Line 9',
      kind: 'virtual',
      createdAt: expect.any(String),
      settings: {headlightSeconds: 30},
      psets: [createPset({slot: 1})],
    });
  });

  it('validates its Psets again when the model changes', async () => {
    await renderLibrary(createConfigurationFile());
    await pressButton(/^Line 4/);

    await chooseOption('CT-18P');

    expect(screen.getByText(/These Psets do not fit a CT-18P: 1\./)).toBeOnTheScreen();
  });
});

describe('Pset list of a tool', () => {
  const chooseFileForSlot = async file => {
    const app = await renderConnectedApp({tileName: 'Psets'});
    await pressButton('Actions for Pset 1');
    await pressButton('Load from library');
    await importFile(app.services, file);
    await pressButton(/^Wheel/);
    return app;
  };

  it('copies a Pset through the library, and asks before overwriting', async () => {
    const {tool} = await renderConnectedApp({
      tileName: 'Psets',
      psetsBySlot: {1: createPset(), 2: createTorquePset('Flange', 30)},
    });
    await pressButton('Actions for Pset 1');
    await pressButton('Save to library');

    await pressButton('Actions for Pset 2');
    await pressButton('Load from library');
    await pressButton(/^Hub bolt/);
    await pressButton('Overwrite');

    expect(tool.state.psets[1]).toEqual(createPset());
  });

  it('warns of a model mismatch and allows the load', async () => {
    await chooseFileForSlot(
      createPsetFile({toolModel: 'CT-80A', pset: createTorquePset('Wheel', 30)}),
    );

    expect(screen.getByText(/Made for a CT-80A, not a CT-40A/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Load'})).toBeEnabled();
  });

  it("blocks a torque outside the tool's range", async () => {
    await chooseFileForSlot(
      createPsetFile({toolModel: 'CT-80A', pset: createTorquePset('Wheel', 70)}),
    );

    expect(screen.getByText('Cannot be used on a CT-40A')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Load'})).toBeNull();
  });
});
