import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** A browser may refuse the wake lock. The screen then dims as usual, so both rejections are ignored. */
export function keepScreenAwake(): () => void {
  const tag = `wake-lock-${lockCount++}`;
  const activation = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
