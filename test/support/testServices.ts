import type { AnalyticsEvent } from '@/utils/ports';

import { createMemoryStorage } from './memoryStorage';
import { TEST_NOW } from './testClock';

const TOKYO_STATION = { lat: 35.6812, lon: 139.7671 };

let idCount = 0;

/** Returns stand-ins for every device service. `location`, `speech` and `files` overrides are merged by method. */
export function createTestServices({ location = {}, speech = {}, files = {}, ...overrides }: Record<string, any> = {}) {
  const events: AnalyticsEvent[] = [];
  return {
    storage: createMemoryStorage(),
    location: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ kind: 'found', coordinates: TOKYO_STATION, accuracyMeters: 10 })),
      openSettings: jest.fn(async () => {}),
      ...location,
    },
    speech: {
      hasJapaneseVoice: jest.fn(async () => true),
      speakJapanese: jest.fn(async () => {}),
      stopSpeaking: jest.fn(),
      ...speech,
    },
    languages: { listTags: () => ['en-GB'], subscribe: () => () => {} },
    files: { exportTextFile: jest.fn(async () => {}), pickTextFile: jest.fn(async () => null), ...files },
    analytics: { events, track: (event: AnalyticsEvent) => void events.push(event) },
    createId: () => `id-${++idCount}`,
    getNow: () => TEST_NOW,
    isOnline: jest.fn(async () => true),
    openUrl: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    readClipboardText: jest.fn(async () => ''),
    shareText: jest.fn(async () => 'shared'),
    playHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    subscribeToBackground: jest.fn(() => () => {}),
    subscribeToExternalWrites: jest.fn(() => () => {}),
    ...overrides,
  };
}
