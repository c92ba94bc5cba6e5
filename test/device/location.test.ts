import * as Location from 'expo-location';

import { location } from '@/utils/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const KYOTO_POSITION = { coords: { latitude: 34.9858, longitude: 135.7588 } };
const KYOTO_RESULT = { kind: 'found', coordinates: { lat: 34.9858, lon: 135.7588 } };

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test('reading the permission does not request it', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await location.getPermission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a recent cached position is returned without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(KYOTO_POSITION);
  expect(await location.getPosition()).toEqual(KYOTO_RESULT);
});

test('without a cached position a new fix is returned', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(KYOTO_POSITION);
  expect(await location.getPosition()).toEqual(KYOTO_RESULT);
});

test('disabled location services are reported', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getPosition()).toEqual({ kind: 'services_off' });
});

test('a fix that never arrives times out after 15 seconds', async () => {
  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ kind: 'timeout' });
});

test('a fix that the system rejects is reported as a timeout', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await location.getPosition()).toEqual({ kind: 'timeout' });
});
