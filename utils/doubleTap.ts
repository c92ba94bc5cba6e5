interface Tap {
  controlId: string;
  /** The position in the window, in points. */
  x: number;
  y: number;
  /** When the finger lifted, by the input device's clock, which a busy main thread does not delay. */
  timeMs: number;
}

/** The longest time from the end of a double tap's first tap to the end of its second. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

/** The greatest distance between the two taps of a double tap, in points. */
const DOUBLE_TAP_SLOP = 44;

/** The same for two controls that were both there for both taps, where the second tap may be aimed at a neighbour. */
const NEIGHBOUR_SLOP = 8;

/** Tells a deliberate tap from the second tap of a double tap that lands on another control than the first did. */
export function createDoubleTapFilter() {
  let previousTap: Tap | null = null;
  const changedControlIds = new Set<string>();

  function isUnintendedTap(tap: Tap): boolean {
    if (!previousTap || previousTap.controlId === tap.controlId) return false;
    const hasChanged = changedControlIds.has(tap.controlId) || changedControlIds.has(previousTap.controlId);
    const distance = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
    const isNear = distance < (hasChanged ? DOUBLE_TAP_SLOP : NEIGHBOUR_SLOP);
    return isNear && tap.timeMs - previousTap.timeMs < DOUBLE_TAP_TIMEOUT_MS;
  }

  /** Records that the control appeared or disappeared. */
  function recordChange(controlId: string): void {
    changedControlIds.add(controlId);
  }

  /** Returns whether `tap` counts. A rejected tap does not restart the timeout, so repeated taps get through. */
  function acceptTap(tap: Tap): boolean {
    if (isUnintendedTap(tap)) return false;
    previousTap = tap;
    changedControlIds.clear();
    return true;
  }

  return { recordChange, acceptTap };
}
