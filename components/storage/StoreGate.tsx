import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';

import { LanguageGate } from '@/components/navigation/LanguageGate';
import { Column } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { useStoreSession } from '@/hooks/useStoreSession';
import { StoreStateContext } from '@/hooks/useStoreState';
import { useTheme } from '@/hooks/useTheme';
import { createTemporaryStore } from '@/models/store/openStore';
import { createLazyGetter } from '@/utils/lazy';

import { SaveStatusFrame } from './SaveStatusFrame';

/**
 * Provides the store. While the saved data is unavailable it provides a temporary one, so that the screens that need no
 * saved data still work. `SavedDataGuard` replaces the others.
 */
export function StoreGate({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const { session, isLaunching, reopenStore, discardUnsavedEdits } = useStoreSession();
  const [getTemporaryStore] = useState(() => createLazyGetter(createTemporaryStore));
  const readySession = session.kind === 'ready' ? session : null;

  const launchScreen = (
    <Column isFlexible style={{ backgroundColor: theme.background }}>
      <LoadingState />
    </Column>
  );
  if (isLaunching) return launchScreen;
  return (
    <StoreStateContext value={{ session, reopenStore }}>
      <Provider store={readySession?.store ?? getTemporaryStore()}>
        <LanguageGate fallback={launchScreen}>
          <SaveStatusFrame session={readySession} onDiscardUnsavedEdits={discardUnsavedEdits}>
            {children}
          </SaveStatusFrame>
        </LanguageGate>
      </Provider>
    </StoreStateContext>
  );
}
