import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind } from '@/utils/ports';

const IOS_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

// These need no VIBRATE permission, follow the user's touch feedback setting, and exist on every Android version.
const ANDROID_EFFECTS: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  lift: Haptics.AndroidHaptics.Long_Press,
  drop: Haptics.AndroidHaptics.Context_Click,
};

/** A failure is ignored: the screen shows the same feedback. */
export function playHaptic(kind: HapticKind): void {
  const playback =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[kind]) : IOS_EFFECTS[kind]();
  playback.catch(() => {});
}
