import { useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { createDoubleTapFilter } from '@/utils/doubleTap';

type PressHandler = (event: GestureResponderEvent) => void;

const doubleTapFilter = createDoubleTapFilter();
let arePressesSuspended = false;

/** Makes every control ignore presses for `durationMs`, after a tap on a system view whose position is not known. */
export function suspendPresses(durationMs: number): void {
  arePressesSuspended = true;
  setTimeout(() => (arePressesSuspended = false), durationMs);
}

/**
 * Wraps a control's `onPress`, so that it ignores the second tap of a double tap that began on another control. A
 * control whose `actionKey` has changed counts as another.
 */
export function useGuardedPress(onPress: PressHandler | null | undefined, actionKey = ''): PressHandler {
  const controlId = useId() + actionKey;
  useLayoutEffect(() => {
    doubleTapFilter.recordChange(controlId);
    return () => doubleTapFilter.recordChange(controlId);
  }, [controlId]);

  return (event) => {
    if (arePressesSuspended) return;
    // A phone's touch has `timestamp`, and a browser's click has `timeStamp`. Its Enter key has no `nativeEvent`.
    const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent ?? {};
    // A press by a keyboard or a screen reader has no position.
    const isTap = Boolean(pageX || pageY);
    if (!isTap || doubleTapFilter.acceptTap({ controlId, x: pageX, y: pageY, timeMs: timestamp })) onPress?.(event);
  };
}
