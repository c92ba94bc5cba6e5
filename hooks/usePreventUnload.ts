import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask for confirmation before it reloads or closes the tab. It has no effect on a phone. */
export function usePreventUnload(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return;
    const preventUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
