import {screen} from '@testing-library/react-native';

import {createPset, createTorquePset, createTorqueStep} from '../fakes/psetFixtures.js';
import {pressButton, renderConnectedApp} from '../support/appDriver.js';

const renderPsetList = (psetsBySlot = {1: createPset(), 2: createTorquePset('Flange', 30)}) =>
  renderConnectedApp({tileName: 'Psets', psetsBySlot});

it('makes a slot active', async () => {
  const {tool} = await renderPsetList();

  await pressButton('Actions for Pset 2');
  await pressButton('Make active');

  expect(tool.state.info.activeSlot).toBe(2);
  expect(screen.getByRole('button', {name: /Flange/})).toHaveTextContent(/Active/);
});

it('clears a slot after a confirmation', async () => {
  const {tool} = await renderPsetList();
  await pressButton('Actions for Pset 2');
  await pressButton('Clear');
  expect(tool.getRequests('clearPset')).toEqual([]);

  await pressButton('Clear');

  expect(tool.state.psets[1]).toBeNull();
  expect(screen.queryByText('Flange')).toBeNull();
});

it('flags a Pset that the editor would reject', async () => {
  await renderPsetList({1: createPset({steps: [createTorqueStep({max: 45})]})});

  expect(screen.getByText('Step 1 · Max: Must be from 25.00 to 40.00 Nm.')).toBeOnTheScreen();
});

it('opens a Pset with an unknown strategy and no steps', async () => {
  await renderPsetList({1: createPset({strategy: 'yield', units: 'kgcm', steps: []})});

  await pressButton(/Hub bolt/);

  expect(screen.getByText('Must be one of the available options.')).toBeOnTheScreen();
});

it('says that it did not start an action while another is pending', async () => {
  const {tool} = await renderPsetList();
  tool.addFault({op: 'selectPset', type: 'dropResponse'});
  await pressButton('Actions for Pset 2');
  await pressButton('Make active');

  await pressButton('Actions for Pset 1');
  await pressButton('Save to library');

  expect(screen.getByText(/was not started/)).toBeOnTheScreen();
});
