import { screen } from 'expo-router/testing-library';

import { buildKyotoPosition, phoneLocation, resetPhoneLocation } from '@/test/support/native/location';
import { renderApp } from '@/test/support/renderApp';
import { pressFirstControl } from '@/test/support/userEvents';
import { location as locationAdapter } from '@/utils/device/location';

jest.mock('expo-location/build/ExpoLocation', () => jest.requireActual('@/test/support/native/location'));

const renderNearby = (location = {}, url = '/nearby') => renderApp({ url, services: { location } });
const createRefusal = () => ({ requestPermission: jest.fn(async () => 'denied') });

test('the card checker does not ask for location', async () => {
  const { services } = await renderApp({ url: '/checker' });
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test('a nearby station becomes the origin in the card checker, which keeps its destination', async () => {
  const app = await renderNearby({}, '/nearby?to=kyoto');
  await pressFirstControl('Tokyo');
  expect(app.getPathnameWithParams()).toBe('/checker?from=tokyo&to=kyoto');
});

test('acceptance check 11: after a denial there is manual search and no second prompt, even after a restart', async () => {
  const { services, unmount, readSavedData } = await renderNearby(createRefusal());
  await readSavedData();
  unmount();
  await renderApp({ url: '/nearby', services });
  expect(screen.getByLabelText('Search stations')).toBeOnTheScreen();
  expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('after a denial a button opens the system settings', async () => {
  const { services } = await renderNearby(createRefusal());
  await pressFirstControl('Open settings');
  expect(services.location.openSettings).toHaveBeenCalledTimes(1);
});

test('permission granted in the settings after a denial is used', async () => {
  await renderApp({
    url: '/nearby',
    savedData: { wasLocationAsked: true },
    services: { location: { getPermission: async () => 'granted' } },
  });
  expect(screen.getByText('Which station are you starting from?')).toBeOnTheScreen();
});

test.each([
  [{ kind: 'services_off' }, 'Location is switched off'],
  [{ kind: 'timeout' }, 'Finding your location is taking too long'],
  [{ kind: 'found', coordinates: { lat: 51.5, lon: -0.1 } }, 'No covered station is near you'],
])('the position %j shows "%s"', async (position, expectedTitle) => {
  await renderNearby({ getPosition: async () => position });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('trying again after a timeout lists the stations', async () => {
  const getPosition = jest
    .fn()
    .mockResolvedValueOnce({ kind: 'timeout' })
    .mockResolvedValue({ kind: 'found', coordinates: { lat: 34.9858, lon: 135.7588 } });
  await renderNearby({ getPosition });
  await pressFirstControl('Try again');
  expect(screen.getByText('Which station are you starting from?')).toBeOnTheScreen();
});

test('a station can be searched for while the position is pending', async () => {
  await renderNearby({ getPosition: () => new Promise(() => {}) });
  await pressFirstControl('Search by name');
  expect(screen.getByLabelText('Search stations')).toBeOnTheScreen();
});

describe('on the phone’s location adapter', () => {
  /** Opens the screen and closes the app. Returns a function that opens it again after a restart. */
  async function visitNearby() {
    const { services, unmount, readSavedData } = await renderNearby(locationAdapter);
    await readSavedData();
    unmount();
    return () => renderApp({ url: '/nearby', services });
  }

  test('the prompt is shown again after a one-time grant has expired', async () => {
    resetPhoneLocation({ nextFix: buildKyotoPosition() });
    const revisitNearby = await visitNearby();
    phoneLocation.isGranted = false;
    await revisitNearby();
    expect(phoneLocation.promptCount).toBe(2);
    expect(screen.getByText('Which station are you starting from?')).toBeOnTheScreen();
  });

  test('acceptance check 11: a refused prompt is not shown again, though Android would allow it', async () => {
    resetPhoneLocation({ isNextPromptAccepted: false });
    const revisitNearby = await visitNearby();
    await revisitNearby();
    expect(phoneLocation.promptCount).toBe(1);
  });

  test('a position that may be 2 km out gives upper bounds, and no distance in metres', async () => {
    resetPhoneLocation({ nextFix: buildKyotoPosition({ accuracy: 2000 }) });
    await renderNearby(locationAdapter);
    expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Within/)[0]).toHaveTextContent('Within 3 km');
    expect(screen.queryByText(/\d m$/)).toBeNull();
  });
});
