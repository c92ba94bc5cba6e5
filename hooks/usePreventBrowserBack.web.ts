import { useEffect } from 'react';

import type { BlockedExit } from './usePreventBrowserBack';

/**
 * Cancels a browser's Back and Forward, which `usePreventRemove` does not see, and passes them to `onBlock`. It has no
 * effect in a browser without the Navigation API.
 */
export function usePreventBrowserBack(isEnabled: boolean, onBlock: (exit: BlockedExit) => void): void {
  useEffect(() => {
    if (!isEnabled || !window.navigation) return;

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
