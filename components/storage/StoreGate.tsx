import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { LoadingState } from '@/components/ui/LoadingState';
import { useStoreSession } from '@/hooks/useStoreSession';

import { UnreadableDataScreen } from './UnreadableDataScreen';

/** Renders `children` once the saved data is loaded, or the screen that explains why it could not be. */
export function StoreGate({ children }: { children: ReactNode }) {
  const { session, reopenStore } = useStoreSession();
  if (session.kind === 'opening') return <LoadingState />;
  if (session.kind !== 'ready') return <UnreadableDataScreen onRetry={reopenStore} />;
  return <Provider store={session.store}>{children}</Provider>;
}
