import type { LocationService } from '@/utils/ports';

const GINZA_CROSSING = { lat: 35.6712, lon: 139.765 };

/** Reports a position in Tokyo, so that the nearby stations can be developed outside Japan. */
export const fixedLocation: LocationService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getPosition: async () => ({ kind: 'found', coordinates: GINZA_CROSSING, accuracyMeters: 10 }),
  openSettings: null,
};
