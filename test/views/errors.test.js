import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  chooseOption,
  createTool,
  renderConnectedApp,
  runAndAdvance,
} from '../support/appDriver.js';

const renderErrors = async () => {
  const tool = createTool();
  tool.emitErrorEvent({code: 202, severity: 'fault'});
  tool.emitErrorEvent({code: 401, severity: 'warning'});
  await renderConnectedApp({tool, tileName: 'Errors'});
  await advanceTime(1000);
  return tool;
};

const getListedCodes = () =>
  screen.getAllByText(/^Code /).map(text => text.props.children.split(' ')[1]);

it('lists stored and live error events, newest first', async () => {
  const tool = await renderErrors();

  await runAndAdvance(() => tool.emitErrorEvent({code: 101}));

  expect(getListedCodes()).toEqual(['101', '401', '202']);
});

it('lists a live error event once after the log is read again', async () => {
  const tool = await renderErrors();
  await runAndAdvance(() => tool.emitErrorEvent({code: 101}));

  await runAndAdvance(tool.dropConnection);
  await advanceTime(1000);

  expect(getListedCodes()).toEqual(['101', '401', '202']);
});

it('filters by severity', async () => {
  await renderErrors();

  await chooseOption('Warning');

  expect(getListedCodes()).toEqual(['401']);
});

it('reads an error event whose notification was lost', async () => {
  const tool = await renderErrors();
  tool.isFrameLost = () => true;
  await runAndAdvance(() => tool.emitErrorEvent({code: 101}));
  tool.isFrameLost = () => false;

  await runAndAdvance(() => tool.emitErrorEvent({code: 301}));
  await advanceTime(1000);

  expect(getListedCodes()).toEqual(['301', '101', '401', '202']);
});
