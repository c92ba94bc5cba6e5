import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationService, PositionResult } from '@/utils/ports';

import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './locationOptions';

/** A cached position that is less accurate than this is used only if no new fix arrives. */
const MAX_CACHED_ACCURACY_METERS = 100;

/** Resolves to null without a fix. expo-location has no timeout option, and rejects when the system gives up. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

function toPositionResult(position: Location.LocationObject | null): PositionResult {
  if (!position) return { kind: 'timeout' };
  const { latitude, longitude, accuracy } = position.coords;
  return { kind: 'found', coordinates: { lat: latitude, lon: longitude }, accuracyMeters: accuracy ?? 0 };
}

export const location: LocationService = {
  async getPermission() {
    // Android reports an expired "Only this time" grant as denied, with `canAskAgain` set.
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) return { kind: 'services_off' };
    const cached = toPositionResult(await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }));
    if (cached.kind === 'found' && cached.accuracyMeters <= MAX_CACHED_ACCURACY_METERS) return cached;
    const fix = await requestFix();
    return fix ? toPositionResult(fix) : cached;
  },
  openSettings: () => openSettings(),
};
