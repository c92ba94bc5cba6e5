import { useCallback } from 'react';

import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

/** Returns a function that opens a web page in the system browser, or says why it cannot. It resolves to true on success. */
export function useOpenLink(): (url: string) => Promise<boolean> {
  const services = useServices();
  const showToast = useShowToast();
  return useCallback(
    async (url) => {
      try {
        if (await services.isOnline()) {
          await services.openUrl(url);
          return true;
        }
        showToast('A connection is needed to open this page. Try again when you are online.');
      } catch {
        showToast(`The page could not be opened. Its address is ${url}`);
      }
      return false;
    },
    [services, showToast],
  );
}
