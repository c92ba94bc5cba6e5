import type { LocationService } from '@/utils/ports';

import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './locationOptions';

// Calls the browser directly: expo-location's permission request waits for a position without a timeout.

function queryPosition(timeout: number): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout, maximumAge: MAX_POSITION_AGE_MS });
  });
}

export const location: LocationService = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    // A browser prompts only for a position request. The timeout starts once the user has answered.
    const result = await queryPosition(1);
    return 'code' in result && result.code === result.PERMISSION_DENIED ? 'denied' : 'granted';
  },
  async getPosition() {
    const result = await queryPosition(POSITION_TIMEOUT_MS);
    if ('code' in result) return { kind: result.code === result.TIMEOUT ? 'timeout' : 'services_off' };
    const { latitude, longitude, accuracy } = result.coords;
    return { kind: 'found', coordinates: { lat: latitude, lon: longitude }, accuracyMeters: accuracy };
  },
  openSettings: null,
};
