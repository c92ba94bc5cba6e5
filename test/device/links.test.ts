import ExpoNetwork from 'expo-network/build/ExpoNetwork';
import { Linking } from 'react-native';

import { openUrl } from '@/utils/device/links';
import { isOnline } from '@/utils/device/network';

jest.mock('expo-network/build/ExpoNetwork', () => ({ __esModule: true, default: { getNetworkStateAsync: jest.fn() } }));

/** Both systems reject a URL that no app opens, and deny `canOpenURL` for a scheme that the app does not declare. */
function installApps(schemes) {
  Linking.canOpenURL.mockResolvedValue(false);
  Linking.openURL.mockImplementation(async (url) => {
    if (!schemes.some((scheme) => url.startsWith(scheme))) throw new Error(`Unable to open URL: ${url}`);
    return true;
  });
}

test('a number goes to the phone app, though the app does not declare tel:', async () => {
  installApps(['https:', 'tel:']);
  await openUrl('tel:119');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:119');
});

test('dialling rejects on a tablet with no phone app', async () => {
  installApps(['https:']);
  await expect(openUrl('tel:119')).rejects.toThrow('tel:119');
});

// The states that NetworkModule.kt returns.
test.each([
  ['mobile data', { type: 'CELLULAR', isConnected: true, isInternetReachable: true }, true],
  ['Wi-Fi that the system has not validated', { type: 'WIFI', isConnected: true, isInternetReachable: false }, true],
  ['an unknown network', { type: 'UNKNOWN', isConnected: false, isInternetReachable: false }, true],
  ['airplane mode', { type: 'NONE', isConnected: false, isInternetReachable: false }, false],
])('%s, reported as %j, is online: %s', async (_name, networkState, expected) => {
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue(networkState);
  expect(await isOnline()).toBe(expected);
});

test('a network state that cannot be read is online', async () => {
  ExpoNetwork.getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));
  expect(await isOnline()).toBe(true);
});
