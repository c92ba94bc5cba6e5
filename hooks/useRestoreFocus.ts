import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On unmount, returns a browser's focus to the element that had it before the first render. react-native-web's Modal
 * reads that element too late when a child has `autoFocus`. It has no effect on a phone.
 */
export function useRestoreFocus(): void {
  const [previousElement] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null));
  useEffect(() => () => previousElement?.focus({ preventScroll: true }), [previousElement]);
}
