import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useServices } from './useServices';

/** Opens a page in the system browser. `failureMessage` is displayed text that says why the last attempt failed. */
export function useOpenWebsite() {
  const { isOnline, openUrl } = useServices();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  /** Resolves to whether the page was opened. */
  async function openWebsite(url: string): Promise<boolean> {
    try {
      if (!(await isOnline())) {
        setFailureMessage(t`You are offline. A connection is needed to open the site.`);
        return false;
      }
      await openUrl(url);
      setFailureMessage(null);
      return true;
    } catch {
      setFailureMessage(t`Your browser did not open. The address is ${url}`);
      return false;
    }
  }

  return { openWebsite, failureMessage };
}
