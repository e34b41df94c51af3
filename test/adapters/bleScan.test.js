import {emitAdvertisement, emitScanError, nativeBle, radio} from './mocks/nativeBle.js';
import {describeOnPlatform} from './platformTests.js';
import {createBleToolLink} from '../../src/adapters/ble/bleToolLink.js';

const startScan = (toolLink = createBleToolLink()) => {
  const listeners = {onAdvertisement: jest.fn(), onError: jest.fn()};
  return {...listeners, toolLink, stopScan: toolLink.startScan(listeners)};
};

const startSixScans = () => {
  const toolLink = createBleToolLink();
  for (let index = 0; index < 5; index++) {
    startScan(toolLink).stopScan();
  }
  return startScan(toolLink);
};

it('scans for the tool service with duplicates at low latency', () => {
  startScan();

  expect(nativeBle.startDeviceScan.mock.calls).toEqual([
    [['d6390001-b7de-41f9-bf18-d5f442599047'], {allowDuplicates: true, scanMode: 2}],
  ]);
});

it('reads the serial from the manufacturer data', () => {
  const {onAdvertisement} = startScan();

  emitAdvertisement({localName: 'CT-40A', name: 'Cached', manufacturerData: '//9TUDQwMDEwMQ=='});

  expect(onAdvertisement.mock.calls).toEqual([
    [{id: 'tool-1', localName: 'CT-40A', cachedName: 'Cached', serial: 'SP400101', rssi: -60}],
  ]);
});

it.each([
  ['is missing', null],
  ['has only the company id', '//8='],
  ['has another company id', 'TABTUDQwMDEwMQ=='],
])('reports no serial when the manufacturer data %s', (_, manufacturerData) => {
  const {onAdvertisement} = startScan();

  emitAdvertisement({manufacturerData});

  expect(onAdvertisement).toHaveBeenCalledWith(expect.objectContaining({serial: null}));
});

it('reports RSSI 127 as unavailable', () => {
  const {onAdvertisement} = startScan();

  emitAdvertisement({rssi: 127});

  expect(onAdvertisement).toHaveBeenCalledWith(expect.objectContaining({rssi: null}));
});

it.each([
  [601, 'LOCATION_OFF'],
  [600, 'SCAN_FAILED'],
])('reports errorCode %i as %s', (errorCode, code) => {
  const {onError} = startScan();

  emitScanError(errorCode);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({code}));
});

it('reports each advertisement once in a scan that follows an error', () => {
  const {toolLink} = startScan();
  emitScanError(600);
  const {onAdvertisement} = startScan(toolLink);

  emitAdvertisement();

  expect(onAdvertisement).toHaveBeenCalledTimes(1);
});

it('keeps scanning for one caller when another stops', () => {
  const {toolLink, onAdvertisement} = startScan();
  startScan(toolLink).stopScan();

  emitAdvertisement();

  expect(onAdvertisement).toHaveBeenCalledTimes(1);
});

it('restarts the native scan after 4 minutes without duplicating its listener', () => {
  const {onAdvertisement} = startScan();

  jest.advanceTimersByTime(240_000);
  emitAdvertisement();

  expect(nativeBle.startDeviceScan).toHaveBeenCalledTimes(2);
  expect(onAdvertisement).toHaveBeenCalledTimes(1);
});

it('does not restart a stopped scan', () => {
  startScan().stopScan();

  jest.advanceTimersByTime(240_000);

  expect(radio.isScanning).toBe(false);
});

describeOnPlatform('android', () => {
  it('defers the sixth start until 30 s have passed', () => {
    startSixScans();

    jest.advanceTimersByTime(30_000);
    expect(radio.isScanning).toBe(false);
    jest.advanceTimersByTime(1000);
    expect(radio.isScanning).toBe(true);
  });

  it('discards a deferred start when the scan is stopped', () => {
    startSixScans().stopScan();

    jest.advanceTimersByTime(31_000);

    expect(radio.isScanning).toBe(false);
  });
});

describeOnPlatform('ios', () => {
  it('starts the sixth scan at once', () => {
    startSixScans();

    expect(radio.isScanning).toBe(true);
  });
});
