import { useEffect } from 'react';
import { Platform } from 'react-native';

export interface BlockedExit {
  resume: () => void;
}

/**
 * Cancels a browser's Back and Forward, which `usePreventRemove` does not see, and passes them to `onBlock`. It has no
 * effect on a phone, or in a browser without the Navigation API.
 */
export function usePreventBrowserBack(isEnabled: boolean, onBlock: (exit: BlockedExit) => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web' || !window.navigation) return;

    function blockTraversal(event: NavigateEvent) {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      const { key } = event.destination;
      onBlock({ resume: () => window.navigation.traverseTo(key) });
    }

    window.navigation.addEventListener('navigate', blockTraversal);
    return () => window.navigation.removeEventListener('navigate', blockTraversal);
  }, [isEnabled, onBlock]);
}
