import {AppRegistry} from 'react-native';

import App from '../../App.js';
import {SAMPLE_FIRMWARE_FILES} from '../sampleFirmware.js';
import {createSampleTools} from '../sampleTools.js';
import {createSimulatorControls} from '../simulatorControls.js';
import {createBrowserServices, downloadFile} from './browserServices.js';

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

  for (const [name, createFile] of Object.entries(SAMPLE_FIRMWARE_FILES)) {
    addControlButton({label: `Get ${name}`, runControl: () => downloadFile(name, createFile())});
  }
  addControlButton({
    label: 'Open a file as a mail attachment',
    runControl: async () => {
      const file = await services.filePicker.chooseFile();
      if (file) {
        services.filePicker.openAttachment(file.content);
      }
    },
  });

  AppRegistry.registerComponent('Snugpoint', () => App);
  AppRegistry.runApplication('Snugpoint', {
    rootTag: document.getElementById('phone'),
    initialProps: {services},
  });
};

startPreview();
