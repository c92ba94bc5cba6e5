import { Platform } from 'react-native';

// expo-location's native module. On Android, permissions follow PermissionsService.kt in expo-modules-core.

const INITIAL_STATE = {
  /** What the user answers to the next prompt. */
  isNextPromptAccepted: true,
  promptCount: 0,
  refusalCount: 0,
  /** A one-time grant expires when this is reset. */
  isGranted: false,
  areServicesEnabled: true,
  cachedPosition: null,
  /** A position, an Error with which the system gives up, or null for a fix that never arrives. */
  nextFix: null,
};

export const phoneLocation = { ...INITIAL_STATE };

export function resetPhoneLocation(overrides = {}) {
  Object.assign(phoneLocation, INITIAL_STATE, overrides);
}

export function buildKyotoPosition({ accuracy = 10, ageMs = 0 } = {}) {
  return { coords: { latitude: 34.9858, longitude: 135.7588, accuracy }, timestamp: Date.now() - ageMs };
}

function getPermissionResponse() {
  const { isGranted, promptCount, refusalCount } = phoneLocation;
  if (isGranted) return { status: 'granted', granted: true, canAskAgain: true };
  // Android reports any permission that was ever requested as denied, and stops prompting after a second refusal.
  const isDenied = Platform.OS === 'android' ? promptCount > 0 : refusalCount > 0;
  const canAskAgain = refusalCount < (Platform.OS === 'android' ? 2 : 1);
  return { status: isDenied ? 'denied' : 'undetermined', granted: false, canAskAgain };
}

export default {
  getForegroundPermissionsAsync: async () => getPermissionResponse(),
  async requestForegroundPermissionsAsync() {
    const { granted, canAskAgain } = getPermissionResponse();
    if (!granted && canAskAgain) {
      phoneLocation.promptCount += 1;
      if (phoneLocation.isNextPromptAccepted) phoneLocation.isGranted = true;
      else phoneLocation.refusalCount += 1;
    }
    return getPermissionResponse();
  },
  hasServicesEnabledAsync: async () => phoneLocation.areServicesEnabled,
  async getLastKnownPositionAsync({ maxAge = Infinity }) {
    const position = phoneLocation.cachedPosition;
    return position && Date.now() - position.timestamp <= maxAge ? position : null;
  },
  async getCurrentPositionAsync() {
    if (phoneLocation.nextFix instanceof Error) throw phoneLocation.nextFix;
    return phoneLocation.nextFix ?? new Promise(() => {});
  },
  addListener() {},
  removeListeners() {},
};
