import { useEffect, useState } from 'react';

/**
 * On unmount, returns a browser's focus to the element that had it before the first render. react-native-web's Modal
 * reads that element too late when a child has `autoFocus`.
 */
export function useRestoreFocus(): void {
  const [previousElement] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => previousElement?.focus({ preventScroll: true }), [previousElement]);
}
