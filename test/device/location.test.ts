import { buildKyotoPosition, phoneLocation, resetPhoneLocation } from '@/test/support/native/location';
import { location } from '@/utils/device/location';

jest.mock('expo-location/build/ExpoLocation', () => jest.requireActual('@/test/support/native/location'));

beforeEach(() => {
  jest.useFakeTimers();
  resetPhoneLocation();
});

async function getPositionAfter(durationMs) {
  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(durationMs);
  return result;
}

test('reading the permission shows no prompt', async () => {
  expect(await location.getPermission()).toBe('undetermined');
  expect(phoneLocation.promptCount).toBe(0);
});

test('an expired one-time grant can be asked for again', async () => {
  await location.requestPermission();
  phoneLocation.isGranted = false;
  expect(await location.getPermission()).toBe('undetermined');
});

test('a permission for which the system no longer prompts is denied', async () => {
  phoneLocation.isNextPromptAccepted = false;
  await location.requestPermission();
  await location.requestPermission();
  expect(await location.getPermission()).toBe('denied');
});

test('a recent, precise cached position is returned without waiting for a fix', async () => {
  phoneLocation.cachedPosition = buildKyotoPosition();
  expect(await location.getPosition()).toEqual({
    kind: 'found',
    coordinates: { lat: 34.9858, lon: 135.7588 },
    accuracyMeters: 10,
  });
});

test.each([
  ['five minutes old', { ageMs: 300_000 }],
  ['coarse', { accuracy: 2000 }],
])('a new fix replaces a cached position that is %s', async (_name, cachedOptions) => {
  phoneLocation.cachedPosition = buildKyotoPosition(cachedOptions);
  phoneLocation.nextFix = buildKyotoPosition({ accuracy: 5 });
  expect(await location.getPosition()).toMatchObject({ accuracyMeters: 5 });
});

test('a coarse cached position is returned, with its accuracy, if no fix arrives', async () => {
  phoneLocation.cachedPosition = buildKyotoPosition({ accuracy: 2000 });
  expect(await getPositionAfter(15_000)).toMatchObject({ kind: 'found', accuracyMeters: 2000 });
});

test('disabled location services are reported', async () => {
  phoneLocation.areServicesEnabled = false;
  expect(await location.getPosition()).toEqual({ kind: 'services_off' });
});

test('a fix that never arrives times out after 15 seconds', async () => {
  expect(await getPositionAfter(15_000)).toEqual({ kind: 'timeout' });
});

test('a fix that the system gives up on is reported as a timeout', async () => {
  phoneLocation.nextFix = new Error('Current location is unavailable');
  expect(await location.getPosition()).toEqual({ kind: 'timeout' });
});
