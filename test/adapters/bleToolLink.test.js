import {
  TOOL_ID,
  createNativeError,
  dropLink,
  emitAdvertisement,
  emitDisconnection,
  nativeBle,
  radio,
  setRadioState,
} from './mocks/nativeBle.js';
import {describeOnPlatform, getOutcomeAfter} from './platformTests.js';
import {createBleToolLink} from '../../src/adapters/ble/bleToolLink.js';

const CONNECTION = {writeFrame: expect.any(Function)};

let toolLink;
beforeEach(() => {
  toolLink = createBleToolLink();
});

const connectWithin = elapsedMs => getOutcomeAfter(elapsedMs, toolLink.connect(TOOL_ID));

const abortConnectAfter = async elapsedMs => {
  const controller = new AbortController();
  const attempt = toolLink.connect(TOOL_ID, {signal: controller.signal});
  await jest.advanceTimersByTimeAsync(elapsedMs);
  controller.abort();
  return getOutcomeAfter(200, attempt);
};

describe('Bluetooth state', () => {
  it('creates the native client at the first use', () => {
    expect(nativeBle.createClient).toHaveBeenCalledTimes(0);
    toolLink.addStateListener(() => {});
    expect(nativeBle.createClient).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
    ['Resetting', 'unknown'],
    ['Unknown', 'unknown'],
  ])('reports the initial state %s as %s', async (state, expectedState) => {
    radio.state = state;

    expect(await new Promise(toolLink.addStateListener)).toBe(expectedState);
  });

  it('discards an initial state that arrives after a change', async () => {
    const listener = jest.fn();
    toolLink.addStateListener(listener);

    setRadioState('PoweredOff');
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['off']]);
  });

  it('does not call a removed listener', async () => {
    const listener = jest.fn();
    const removeListener = toolLink.addStateListener(listener);

    removeListener();
    await jest.advanceTimersByTimeAsync(0);
    setRadioState('PoweredOff');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('connect', () => {
  it('waits while the state is Unknown', async () => {
    radio.state = 'Unknown';
    setTimeout(() => setRadioState('PoweredOn'), 300);

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
  });

  it('fails when the state stays Unknown', async () => {
    radio.state = 'Unknown';

    expect(await connectWithin(10_000)).toMatchObject({code: 'CONNECT_FAILED'});
  });

  it('rejects with BLUETOOTH_OFF at once when the radio is off', async () => {
    radio.state = 'PoweredOff';

    expect(await connectWithin(0)).toMatchObject({code: 'BLUETOOTH_OFF'});
  });

  it('rejects with BLUETOOTH_OFF when the radio is turned off during the attempt', async () => {
    setTimeout(() => setRadioState('PoweredOff'), 50);

    expect(await connectWithin(1000)).toMatchObject({code: 'BLUETOOTH_OFF'});
  });

  it('fails after 10 s when the tool is out of range', async () => {
    radio.isToolInRange = false;

    expect(await connectWithin(10_000)).toMatchObject({code: 'CONNECT_FAILED'});
  });

  it('connects after a failed attempt', async () => {
    nativeBle.connectToDevice.mockRejectedValueOnce(createNativeError(200));
    await connectWithin(1000);

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
  });

  it('connects after a link loss', async () => {
    await connectWithin(1000);
    dropLink();

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
  });

  it('closes the link when discovery never completes', async () => {
    nativeBle.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(() => {}));

    expect(await connectWithin(31_000)).toMatchObject({code: 'CONNECT_FAILED'});
    expect(radio.isConnected).toBe(false);
  });

  it('refuses a second connection to a connected tool and keeps the first', async () => {
    const onDisconnect = jest.fn();
    (await connectWithin(1000)).addDisconnectListener(onDisconnect);

    expect(await connectWithin(10_000)).toMatchObject({code: 'CONNECT_FAILED'});
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('starts the native attempt only after a pending disconnect', async () => {
    const connection = await connectWithin(1000);
    nativeBle.cancelDeviceConnection.mockImplementationOnce(() =>
      new Promise(resolve => setTimeout(resolve, 2000)).then(dropLink),
    );
    connection.disconnect();

    const attempt = toolLink.connect(TOOL_ID);

    expect(await getOutcomeAfter(1999, attempt)).toBe('pending');
    expect(await getOutcomeAfter(1000, attempt)).toMatchObject(CONNECTION);
  });

  it('ignores a disconnect event of the previous connection during the attempt', async () => {
    setTimeout(emitDisconnection, 50);

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
    expect(radio.isConnected).toBe(true);
  });
});

describe('aborting connect', () => {
  it('starts no attempt when the signal is already aborted', async () => {
    const attempt = toolLink.connect(TOOL_ID, {signal: AbortSignal.abort()});

    expect(await getOutcomeAfter(0, attempt)).toMatchObject({code: 'CANCELLED'});
    expect(nativeBle.connectToDevice).not.toHaveBeenCalled();
  });

  it('cancels the pending native attempt', async () => {
    expect(await abortConnectAfter(50)).toMatchObject({code: 'CANCELLED'});
    expect(radio.isConnected).toBe(false);
  });

  it('closes the link during discovery', async () => {
    nativeBle.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(() => {}));

    expect(await abortConnectAfter(500)).toMatchObject({code: 'CANCELLED'});
    expect(radio.isConnected).toBe(false);
  });

  it('leaves the next attempt intact', async () => {
    const controller = new AbortController();
    await getOutcomeAfter(50, toolLink.connect(TOOL_ID, {signal: controller.signal}));

    controller.abort();

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
  });
});

describeOnPlatform('android', () => {
  it('cancels an attempt that the library starts after the abort', async () => {
    radio.isToolInRange = false;
    // Native calls settle in call order.
    nativeBle.isDeviceConnected.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 10, false)),
    );
    nativeBle.cancelDeviceConnection.mockImplementationOnce(
      () => new Promise((resolve, reject) => setTimeout(reject, 10, createNativeError(205))),
    );

    expect(await abortConnectAfter(5)).toMatchObject({code: 'CANCELLED'});
  });

  it.each([
    ['GATT status 133', createNativeError(201, {androidErrorCode: 133})],
    ['DeviceAlreadyConnected', createNativeError(203)],
  ])('retries after %s', async (_, error) => {
    nativeBle.connectToDevice.mockRejectedValueOnce(error);

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
  });

  it('retries while the library still reports a closed connection as open', async () => {
    nativeBle.isDeviceConnected.mockResolvedValueOnce(true);

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
  });

  it('fails after three attempts with GATT status 133', async () => {
    nativeBle.connectToDevice.mockRejectedValue(createNativeError(201, {androidErrorCode: 133}));

    expect(await connectWithin(5000)).toMatchObject({code: 'CONNECT_FAILED'});
    expect(nativeBle.connectToDevice).toHaveBeenCalledTimes(3);
  });
});

describeOnPlatform('ios', () => {
  it.each(['iosErrorCode', 'attErrorCode'])('reports %s 14 as PAIRING_REMOVED', async field => {
    nativeBle.connectToDevice.mockRejectedValue(createNativeError(200, {[field]: 14}));

    expect(await connectWithin(1000)).toMatchObject({code: 'PAIRING_REMOVED'});
  });

  it('scans until an id that the OS no longer knows is advertised', async () => {
    radio.isToolKnown = false;
    setTimeout(() => emitAdvertisement({id: 'tool-2'}), 200);
    setTimeout(() => emitAdvertisement({id: TOOL_ID}), 400);

    expect(await connectWithin(1000)).toMatchObject(CONNECTION);
    expect(radio.isScanning).toBe(false);
  });

  it('ends the scan for an unknown id after 10 s', async () => {
    radio.isToolKnown = false;

    expect(await connectWithin(10_000)).toMatchObject({code: 'CONNECT_FAILED'});
    expect(radio.isScanning).toBe(false);
  });
});
