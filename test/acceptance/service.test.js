import {screen} from '@testing-library/react-native';

import {advanceTime} from '../support/appDriver.js';
import {
  renderCalibrationDraft,
  renderLoadedFirmware,
  startUpgrade,
} from '../support/serviceDriver.js';

describe('acceptance 9: calibration rejected', () => {
  it('blocks Apply with the range message for a ratio of 1.2', async () => {
    await renderCalibrationDraft(['25', '25', '30', '25', '25']);

    expect(
      screen.getByText(/ratio of reference to tool must be from 0.9 to 1.1/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Apply'})).toBeDisabled();
  });
});

describe('acceptance 10: firmware resume', () => {
  it('resumes after a dropped connection and finishes', async () => {
    const {tool} = await renderLoadedFirmware();
    tool.addFault({op: 'writeChunk', type: 'disconnectAfter', skipCount: 5});

    await startUpgrade();
    await advanceTime(15_000);

    expect(screen.getByText('Upgrade done')).toBeOnTheScreen();
    expect(tool.state.info.firmwareVersion).toBe('2.5.0');
    expect(tool.getRequests('beginUpload')).toHaveLength(2);
    expect(tool.getRequests('writeChunk').filter(({offset}) => offset === 0)).toHaveLength(1);
  });
});
