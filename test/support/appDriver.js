import {act, fireEvent, render, screen, waitFor, within} from '@testing-library/react-native';
import {Platform} from 'react-native';

import App from '../../App.js';
import {createFakeServices} from '../fakes/fakeServices.js';
import {createSimulatedTool} from '../fakes/simulatedTool.js';

export const SERIAL = 'SP400101';

export const createTool = options => createSimulatedTool({serial: SERIAL, ...options});

export const createPhone = (tools = []) => createFakeServices({tools, platform: Platform.OS});

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `runAction`, which changes a fake, and lets the app react for `durationMs`. */
export const runAndAdvance = async (runAction, durationMs = 1000) => {
  await act(async () => {
    runAction();
  });
  await advanceTime(durationMs);
};

/** Queries the open dialog, or else the whole screen. */
const getTopLayer = () => {
  const dialog = screen.queryByTestId('dialog');
  return dialog ? within(dialog) : screen;
};

const pressControl = async (role, name) => {
  const control = await waitFor(() => getTopLayer().getByRole(role, {name, disabled: false}), {
    interval: 250,
  });
  await runAndAdvance(() => fireEvent.press(control), 0);
};

/** Presses a button, and leaves the time at that instant. */
export const startPress = name => pressControl('button', name);

/** Presses a button, and allows 1 s for its transition or request. */
export const pressButton = async name => {
  await startPress(name);
  await advanceTime(1000);
};

export const chooseOption = name => pressControl('radio', name);

export const toggleCheckbox = name => pressControl('checkbox', name);

export const fillField = (label, text) =>
  act(async () => fireEvent.changeText(getTopLayer().getByLabelText(label), text));

/** Fills the fields of the step `number`; `values` maps a label such as "Min (Nm)" to its text. */
export const fillStep = async (number, values) => {
  for (const [label, text] of Object.entries(values)) {
    await fillField(`Step ${number} · ${label}`, text);
  }
};

export const fillTorqueStep = (number, {min = '22', target = '25', max = '28'} = {}) =>
  fillStep(number, {'Min (Nm)': min, 'Target (Nm)': target, 'Max (Nm)': max, 'Speed (rpm)': '300'});

export const typeConfirmation = text => fillField(/^Type .* to confirm$/, text);

export const renderApp = async services => {
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(1500);
  return services;
};

export const restartApp = async services => {
  screen.unmount();
  await renderApp(services);
};

export const connectToTool = async (serial = SERIAL) => {
  await pressButton(new RegExp(serial));
  await screen.findByText('Connected');
};

/** Starts the app, connects to a new tool made from `toolOptions` and opens the tile `tileName`. */
export const renderConnectedApp = async ({tileName, ...toolOptions} = {}) => {
  const tool = toolOptions.tool ?? createTool(toolOptions);
  const services = await renderApp(createPhone([tool]));
  await connectToTool(tool.state.info.serial);
  if (tileName) {
    await pressButton(tileName);
  }
  return {tool, services};
};

export const renderPsetEditor = async ({slot = 1, ...toolOptions} = {}) => {
  const app = await renderConnectedApp({tileName: 'Psets', ...toolOptions});
  await pressButton(`Actions for Pset ${slot}`);
  await pressButton('Edit');
  return app;
};

export const leaveRange = tool =>
  runAndAdvance(() => {
    tool.isInRange = false;
    tool.dropConnection();
  });

export const returnToRange = tool =>
  runAndAdvance(() => {
    tool.isInRange = true;
  }, 3000);

/** Presses `buttonName`, and answers the file picker with `content`. */
export const importFile = (services, content, {buttonName = 'Import', name = 'file'} = {}) => {
  services.filePicker.chooseFile = async () => ({name, content});
  return pressButton(buttonName);
};

/** Confirms the write that the review screen shows. */
export const confirmWrite = async (serial = SERIAL) => {
  await pressButton(`Write to ${serial}`);
  await typeConfirmation(serial);
  await pressButton('Write');
  await advanceTime(1000);
};
