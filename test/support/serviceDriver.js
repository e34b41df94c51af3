import {
  SERIAL,
  fillField,
  importFile,
  pressButton,
  renderConnectedApp,
  runAndAdvance,
  typeConfirmation,
} from './appDriver.js';
import {createFirmwareFile} from '../fakes/fileFixtures.js';
import {createPset} from '../fakes/psetFixtures.js';

/** Starts a calibration, runs five rundowns of 25 Nm and types `referenceTexts`. */
export const renderCalibrationDraft = async (referenceTexts = Array(5).fill('25.5')) => {
  const app = await renderConnectedApp({tileName: 'Calibration', psetsBySlot: {1: createPset()}});
  await pressButton('Start calibration');
  for (const [index, text] of referenceTexts.entries()) {
    await runAndAdvance(() => app.tool.emitResult({torque: 25}));
    await fillField(`Rundown ${index + 1} · Reference (Nm)`, text);
  }
  return app;
};

export const renderLoadedFirmware = async ({file = createFirmwareFile(), ...toolOptions} = {}) => {
  const app = await renderConnectedApp({tileName: 'Firmware', ...toolOptions});
  await importFile(app.services, file, {buttonName: 'Choose file'});
  return app;
};

export const startUpgrade = async () => {
  await pressButton('Start upgrade');
  await typeConfirmation(SERIAL);
  await pressButton('Install');
};
