import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useServices } from './useServices';

type OpenFailure = { kind: 'offline' } | { kind: 'browser_error'; url: string };

function describeFailure(failure: OpenFailure): string {
  if (failure.kind === 'offline') return t`You are offline. A connection is needed to open the site.`;
  const { url } = failure;
  return t`Your browser did not open. The address is ${url}`;
}

/** Opens a page in the system browser. `failureMessage` is displayed text that says why the last attempt failed. */
export function useOpenWebsite() {
  const { isOnline, openUrl } = useServices();
  const [failure, setFailure] = useState<OpenFailure | null>(null);

  /** Resolves to whether the page was opened. */
  async function openWebsite(url: string): Promise<boolean> {
    try {
      if (!(await isOnline())) {
        setFailure({ kind: 'offline' });
        return false;
      }
      await openUrl(url);
      setFailure(null);
      return true;
    } catch {
      setFailure({ kind: 'browser_error', url });
      return false;
    }
  }

  return { openWebsite, failureMessage: failure && describeFailure(failure) };
}
