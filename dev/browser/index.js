import {AppRegistry} from 'react-native';

import App from '../../App.js';
import {createSampleTools} from '../sampleTools.js';
import {createSimulatorControls} from '../simulatorControls.js';
import {createBrowserServices} from './browserServices.js';

const addControlButton = ({label, runControl}) => {
  const button = Object.assign(document.createElement('button'), {
    textContent: label,
    onclick: runControl,
  });
  document.getElementById('simulator').append(button);
};

const startPreview = async () => {
  const tools = createSampleTools();
  const services = await createBrowserServices(tools);
  const {returnToForeground} = services.device;

  createSimulatorControls({tools, ...services, returnToForeground}).forEach(addControlButton);

  AppRegistry.registerComponent('Snugpoint', () => App);
  AppRegistry.runApplication('Snugpoint', {
    rootTag: document.getElementById('phone'),
    initialProps: {services},
  });
};

startPreview();
