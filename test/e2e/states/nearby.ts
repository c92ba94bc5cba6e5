import type { Page } from '@playwright/test';

import type { ScreenState } from '../support/screenState';
import { tapButton } from '../support/tripScreens';

/** `result` is a position's coordinates, or the code of a GeolocationPositionError. */
const openNearby = (result) => async (page: Page) => {
  await page.evaluate(({ coords, code }) => {
    navigator.permissions.query = async () => ({ state: code === 1 ? 'denied' : 'granted' });
    navigator.geolocation.getCurrentPosition = (onPosition, onError) =>
      coords ? onPosition({ coords }) : onError({ code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 });
  }, result);
  await tapButton(page, 'Nearby station');
};

// prettier-ignore
export const NEARBY_STATES: ScreenState[] = [
  { name: 'Nearby', url: '/checker', steps: [openNearby({ coords: { latitude: 35.7148, longitude: 139.7967 } })], text: 'Asakusa' },
  { name: 'Nearby, approximate', url: '/checker', steps: [openNearby({ coords: { latitude: 35.7148, longitude: 139.7967, accuracy: 2000 } })], text: 'Your location is approximate' },
  { name: 'Nearby, too far', url: '/checker', steps: [openNearby({ coords: { latitude: 51.5, longitude: 0 } })], text: 'No covered station' },
  { name: 'Nearby, denied', url: '/nearby', savedData: { wasLocationAsked: true }, text: 'see your location' },
  { name: 'Nearby, switched off', url: '/checker', steps: [openNearby({ code: 2 })], text: 'Location is switched off' },
  { name: 'Nearby, timeout', url: '/checker', steps: [openNearby({ code: 3 })], text: 'taking too long' },
  { name: 'Privacy policy', url: '/privacy', text: 'Deleting your data' },
];
