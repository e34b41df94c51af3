import {Linking, Platform} from 'react-native';

import {nativePermissions} from './mocks/nativeModules.js';
import {describeOnPlatform} from './platformTests.js';
import {bluetoothPermissions} from '../../src/adapters/bluetoothPermissions.js';

const {checkPermission, getPermissionKind, openSystemSettings, requestPermission} =
  bluetoothPermissions;

it("opens the app's settings page", async () => {
  await openSystemSettings('app');

  expect(nativePermissions.openSettings.mock.calls).toEqual([['application']]);
});

describeOnPlatform('android', () => {
  const SCAN = 'android.permission.BLUETOOTH_SCAN';
  const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
  const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

  /** `acceptedNames` are the permissions that the user grants when they are requested. */
  const setUpPhone = ({apiLevel = 31, grantedNames = [], acceptedNames = []}) => {
    const granted = new Set(grantedNames);
    const getStatuses = async names =>
      Object.fromEntries(names.map(name => [name, granted.has(name) ? 'granted' : 'denied']));
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    nativePermissions.checkMultiple.mockImplementation(getStatuses);
    nativePermissions.requestMultiple.mockImplementation(names => {
      names.filter(name => acceptedNames.includes(name)).forEach(name => granted.add(name));
      return getStatuses(names);
    });
  };

  it.each([
    [30, 'location'],
    [31, 'nearbyDevices'],
  ])('names the permission of API %i %s', (apiLevel, expectedKind) => {
    setUpPhone({apiLevel});

    expect(getPermissionKind()).toBe(expectedKind);
  });

  it.each([
    [30, [LOCATION]],
    [31, [SCAN, CONNECT]],
  ])('on API %i requests %j', async (apiLevel, expectedNames) => {
    setUpPhone({apiLevel, acceptedNames: expectedNames});

    expect(await requestPermission()).toBe(true);
    expect(nativePermissions.requestMultiple.mock.calls).toEqual([[expectedNames]]);
  });

  it('is not granted with SCAN alone', async () => {
    setUpPhone({grantedNames: [SCAN]});

    expect(await checkPermission()).toBe(false);
  });

  it('reports a refused request', async () => {
    setUpPhone({acceptedNames: []});

    expect(await requestPermission()).toBe(false);
  });

  it('does not request a granted permission', async () => {
    setUpPhone({grantedNames: [SCAN, CONNECT]});

    await requestPermission();

    expect(nativePermissions.requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s page with %s', async (page, expectedAction) => {
    Linking.sendIntent.mockResolvedValueOnce();

    await openSystemSettings(page);

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
  });

  it("opens the app's page when no activity handles the intent", async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

    await openSystemSettings('bluetooth');

    expect(nativePermissions.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', () => {
  it('checks the Bluetooth permission', async () => {
    await checkPermission();

    expect(nativePermissions.check.mock.calls).toEqual([['ios.permission.BLUETOOTH']]);
  });

  it.each(['denied', 'blocked', 'unavailable'])('is not granted with status %s', async status => {
    nativePermissions.check.mockResolvedValue(status);

    expect(await checkPermission()).toBe(false);
  });

  it('is granted when the request reports unavailable because the radio is off', async () => {
    nativePermissions.check.mockResolvedValueOnce('denied').mockResolvedValue('granted');
    nativePermissions.request.mockResolvedValue('unavailable');

    expect(await requestPermission()).toBe(true);
  });

  it("opens the app's page in place of the Bluetooth page", async () => {
    await openSystemSettings('bluetooth');

    expect(nativePermissions.openSettings.mock.calls).toEqual([['application']]);
  });
});
