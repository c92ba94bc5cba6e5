import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { Column } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { useStoreSession } from '@/hooks/useStoreSession';
import { useTheme } from '@/hooks/useTheme';

import { CorruptDataScreen } from './CorruptDataScreen';
import { SaveStatusFrame } from './SaveStatusFrame';
import { UnavailableDataScreen } from './UnavailableDataScreen';

/** Renders `children` once the saved data is loaded, or the screen that explains why it could not be. */
export function StoreGate({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const { session, reopenStore, discardUnsavedEdits } = useStoreSession();

  switch (session.kind) {
    case 'opening':
      return (
        <Column isFlexible style={{ backgroundColor: theme.background }}>
          <LoadingState />
        </Column>
      );
    case 'unreadable':
    case 'newer':
      return <UnavailableDataScreen cause={session.kind} onRetry={reopenStore} />;
    case 'corrupt':
      return <CorruptDataScreen damagedText={session.text} onReopen={reopenStore} />;
    case 'ready':
      return (
        <Provider store={session.store}>
          <SaveStatusFrame session={session} onDiscardUnsavedEdits={discardUnsavedEdits}>
            {children}
          </SaveStatusFrame>
        </Provider>
      );
  }
}
