import {
  TOOL_ID,
  createNativeError,
  dropLink,
  emitNotification,
  nativeBle,
  radio,
} from './mocks/nativeBle.js';
import {describeOnPlatform, getOutcomeAfter} from './platformTests.js';
import {createBleToolLink} from '../../src/adapters/ble/bleToolLink.js';

const FRAME = Uint8Array.of(3, 0, 255);

const openConnection = async (toolLink = createBleToolLink()) => {
  const connection = await getOutcomeAfter(1000, toolLink.connect(TOOL_ID));
  const frames = [];
  const onDisconnect = jest.fn();
  connection.addFrameListener(frame => frames.push([...frame]));
  connection.addDisconnectListener(onDisconnect);
  return {toolLink, connection, frames, onDisconnect};
};

describe('frame size', () => {
  it.each([
    [23, 20],
    [100, 97],
    [517, 180],
  ])('at MTU %i is %i bytes', async (mtu, expectedBytes) => {
    radio.mtu = mtu;

    const {connection} = await openConnection();

    expect(connection.getMaxFrameBytes()).toBe(expectedBytes);
  });

  it('is 20 bytes when the MTU request fails', async () => {
    nativeBle.requestMTUForDevice.mockRejectedValue(createNativeError(206));

    const {connection} = await openConnection();

    expect(connection.getMaxFrameBytes()).toBe(20);
  });
});

describe('writeFrame', () => {
  it('writes base64 to the write characteristic', async () => {
    const {connection} = await openConnection();

    await connection.writeFrame(FRAME);

    expect(radio.writes).toMatchObject([
      {
        serviceUuid: 'd6390001-b7de-41f9-bf18-d5f442599047',
        characteristicUuid: 'd6390002-b7de-41f9-bf18-d5f442599047',
        value: 'AwD/',
      },
    ]);
  });

  it('writes with response until the tool has sent a frame', async () => {
    const {connection} = await openConnection();

    await connection.writeFrame(FRAME);
    emitNotification([3, 0, 0]);
    await connection.writeFrame(FRAME);

    expect(radio.writes.map(write => write.withResponse)).toEqual([true, false]);
  });

  it('refuses an oversized frame', async () => {
    radio.mtu = 23;
    const {connection} = await openConnection();

    await expect(connection.writeFrame(new Uint8Array(21))).rejects.toThrow(RangeError);
    expect(radio.writes).toEqual([]);
  });

  it('does not write through a closed connection to the next one', async () => {
    const {toolLink, connection} = await openConnection();
    dropLink();
    await openConnection(toolLink);

    await expect(connection.writeFrame(FRAME)).rejects.toMatchObject({code: 'DISCONNECTED'});
    expect(radio.writes).toEqual([]);
  });

  it('disconnects after a failed write', async () => {
    const {connection} = await openConnection();
    nativeBle.writeCharacteristicForDevice.mockRejectedValue(createNativeError(401));

    expect(await getOutcomeAfter(100, connection.writeFrame(FRAME))).toMatchObject({
      code: 'DISCONNECTED',
    });
    expect(radio.isConnected).toBe(false);
  });

  it('allows the first write 30 s for pairing', async () => {
    const {connection} = await openConnection();
    nativeBle.writeCharacteristicForDevice.mockReturnValue(new Promise(() => {}));

    const write = connection.writeFrame(FRAME);

    expect(await getOutcomeAfter(29_999, write)).toBe('pending');
    expect(await getOutcomeAfter(1, write)).toMatchObject({code: 'DISCONNECTED'});
  });

  it('times out after 10 s once the tool has sent a frame', async () => {
    const {connection} = await openConnection();
    emitNotification([3, 0, 0]);
    nativeBle.writeCharacteristicForDevice.mockReturnValue(new Promise(() => {}));

    expect(await getOutcomeAfter(10_000, connection.writeFrame(FRAME))).toMatchObject({
      code: 'DISCONNECTED',
    });
  });

  it('rejects a pending write at a link loss', async () => {
    const {connection} = await openConnection();
    nativeBle.writeCharacteristicForDevice.mockReturnValue(new Promise(() => {}));

    const write = connection.writeFrame(FRAME);
    dropLink();

    expect(await getOutcomeAfter(0, write)).toMatchObject({code: 'DISCONNECTED'});
  });
});

describe('notifications', () => {
  it('monitors the notify characteristic', async () => {
    await openConnection();

    expect(radio.monitor.characteristicUuid).toBe('d6390003-b7de-41f9-bf18-d5f442599047');
  });

  it('delivers the bytes of each value that is not null', async () => {
    const {frames} = await openConnection();

    [[1, 200], null, [2, 255]].forEach(bytes => emitNotification(bytes));

    expect(frames).toEqual([
      [1, 200],
      [2, 255],
    ]);
  });

  it('ignores a notification of the previous connection', async () => {
    const {toolLink} = await openConnection();
    const {transactionId} = radio.monitor;
    dropLink();
    const {frames} = await openConnection(toolLink);

    emitNotification([3, 0, 0], transactionId);

    expect(frames).toEqual([]);
  });

  it('disconnects when monitoring fails', async () => {
    await openConnection();

    radio.monitor.reject(createNativeError(403));
    await jest.advanceTimersByTimeAsync(100);

    expect(radio.isConnected).toBe(false);
  });
});

describe('disconnect', () => {
  it.each([
    ['a link loss', () => dropLink()],
    ['a local disconnect', connection => connection.disconnect()],
  ])('reports %s once', async (_, endConnection) => {
    const {connection, onDisconnect} = await openConnection();

    endConnection(connection);
    await jest.advanceTimersByTimeAsync(1000);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('of a closed connection leaves the next one open', async () => {
    const {toolLink, connection} = await openConnection();
    dropLink();
    await openConnection(toolLink);

    await getOutcomeAfter(1000, connection.disconnect());

    expect(radio.isConnected).toBe(true);
  });

  it('resolves after 10 s when the OS never confirms it', async () => {
    const {connection} = await openConnection();
    nativeBle.cancelDeviceConnection.mockReturnValue(new Promise(() => {}));

    expect(await getOutcomeAfter(10_000, connection.disconnect())).toBeUndefined();
  });
});

describe('setHighPriority', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with %s requests priority %i', async (enabled, expectedPriority) => {
    const {connection} = await openConnection();

    await connection.setHighPriority(enabled);

    expect(nativeBle.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
      'tool-1',
      expectedPriority,
      expect.any(String),
    );
  });

  it('ignores a failure', async () => {
    const {connection, onDisconnect} = await openConnection();
    nativeBle.requestConnectionPriorityForDevice.mockRejectedValue(createNativeError(4));

    await connection.setHighPriority(true);

    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  const reconnectAfterStatus133 = async ({toolLink, connection}) => {
    nativeBle.writeCharacteristicForDevice.mockRejectedValueOnce(
      createNativeError(401, {androidErrorCode: 133}),
    );
    await getOutcomeAfter(0, connection.writeFrame(FRAME));
    return (await openConnection(toolLink)).connection;
  };

  it('uses 20-byte frames after the first write failed with status 133', async () => {
    const connection = await reconnectAfterStatus133(await openConnection());

    expect(connection.getMaxFrameBytes()).toBe(20);
  });

  it('keeps 180-byte frames when status 133 follows a received frame', async () => {
    const opened = await openConnection();
    emitNotification([3, 0, 0]);

    const connection = await reconnectAfterStatus133(opened);

    expect(connection.getMaxFrameBytes()).toBe(180);
  });
});

describeOnPlatform('ios', () => {
  it('adopts an MTU that is exchanged after discovery', async () => {
    radio.mtu = 23;
    const {connection} = await openConnection();

    radio.mtu = 185;
    emitNotification([3, 0, 0]);
    await jest.advanceTimersByTimeAsync(0);

    expect(connection.getMaxFrameBytes()).toBe(180);
  });
});
