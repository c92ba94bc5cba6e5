import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationService, PositionResult } from '@/utils/ports';

import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './locationOptions';

async function readPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { kind: 'services_off' };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }));
  return { kind: 'found', coordinates: { lat: coords.latitude, lon: coords.longitude } };
}

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  // expo-location has no timeout option, and rejects when the system gives up on a fix.
  getPosition: () =>
    new Promise((resolve) => {
      const reportTimeout = () => resolve({ kind: 'timeout' });
      const timer = setTimeout(reportTimeout, POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve, reportTimeout)
        .finally(() => clearTimeout(timer));
    }),
  openSettings: () => openSettings(),
};
