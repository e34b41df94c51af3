import {screen} from '@testing-library/react-native';

import {createConfigurationFile} from '../fakes/fileFixtures.js';
import {createPset, createTorqueAnglePset, fillSlots} from '../fakes/psetFixtures.js';
import {
  confirmWrite,
  connectToTool,
  createPhone,
  createTool,
  fillField,
  fillTorqueStep,
  importFile,
  pressButton,
  renderApp,
} from '../support/appDriver.js';

describe('acceptance 3: slot 33 refused', () => {
  it('disables Add Pset in a configuration of 32 Psets', async () => {
    const services = await renderApp(createPhone());
    await pressButton('Library');
    await importFile(
      services,
      createConfigurationFile({psetsBySlot: fillSlots(32, () => createPset())}),
    );

    await pressButton(/^Line 4/);

    expect(screen.getByRole('button', {name: 'Add Pset'})).toBeDisabled();
    expect(screen.getByText('Maximum 32 Psets')).toBeOnTheScreen();
  });
});

describe('acceptance 5: clone', () => {
  it("gives tool B all 32 slots of tool A after B's serial is typed", async () => {
    const toolA = createTool({
      psetsBySlot: fillSlots(30, slot => createTorqueAnglePset(`Joint ${slot}`)),
    });
    const toolB = createTool({
      serial: 'SP400102',
      psetsBySlot: {1: createPset(), 32: createPset()},
    });
    await renderApp(createPhone([toolA, toolB]));
    await connectToTool('SP400101');
    await pressButton('Backup / Restore');
    await pressButton('Back up this tool');
    await pressButton('Back');
    await pressButton('Back');

    await connectToTool('SP400102');
    await pressButton('Backup / Restore');
    await pressButton(/SP400101 2027/);
    await confirmWrite('SP400102');

    await screen.findByText('Written and verified');
    expect(toolB.state.psets).toEqual(toolA.state.psets);
  });
});

describe('acceptance 11: virtual Pset offline', () => {
  it('shows a Pset that one phone created and shared in the Library of another', async () => {
    const firstPhone = await renderApp(createPhone());
    await pressButton('Library');
    await pressButton('New Pset');
    await fillField('Name', 'Rückwand 締め #3');
    await fillTorqueStep(1, {target: '24,6'});
    await pressButton('Save');
    await pressButton('Actions for Rückwand 締め #3');
    await pressButton('Share');
    screen.unmount();

    const secondPhone = await renderApp(createPhone());
    await pressButton('Library');
    await importFile(secondPhone, firstPhone.shareSheet.sharedFiles[0].text);

    expect(screen.getByRole('button', {name: /^Rückwand 締め #3/})).toHaveTextContent(/24\.60 Nm/);
  });
});
