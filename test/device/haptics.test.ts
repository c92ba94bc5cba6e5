import ExpoHaptics from 'expo-haptics/src/ExpoHaptics';

import { testOnAndroid, testOnIos } from '@/test/support/platformTests';
import { playHaptic } from '@/utils/device/haptics';

jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  __esModule: true,
  default: { selectionAsync: jest.fn(), impactAsync: jest.fn(), performHapticsAsync: jest.fn() },
}));

testOnAndroid('every haptic uses the one function that needs no VIBRATE permission', () => {
  ['selection', 'lift', 'drop'].forEach(playHaptic);
  expect(ExpoHaptics.performHapticsAsync.mock.calls).toEqual([['clock-tick'], ['long-press'], ['context-click']]);
});

testOnIos('a lift is a stronger impact than a drop', () => {
  ['lift', 'drop'].forEach(playHaptic);
  expect(ExpoHaptics.impactAsync.mock.calls).toEqual([['medium'], ['light']]);
});
