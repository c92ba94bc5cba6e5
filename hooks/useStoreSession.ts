import { useCallback, useEffect, useState } from 'react';

import { openStore, type StoreSession } from '@/models/store/openStore';
import type { ReadFailure } from '@/models/store/readSavedData';
import { SAVED_DATA_KEY } from '@/models/store/savedDataFormat';

import { useServices } from './useServices';

type SessionState = { kind: 'opening' } | StoreSession | ReadFailure;

/** Opens the store, saves when the app leaves the foreground, and loads what other browser tabs write. */
export function useStoreSession() {
  const services = useServices();
  const [session, setSession] = useState<SessionState>({ kind: 'opening' });

  useEffect(() => {
    if (session.kind !== 'opening') return;
    let isCurrent = true;
    void openStore(services.storage).then((result) => {
      if (isCurrent) setSession(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [session, services]);

  const reloadSavedData = useCallback(
    async (options: { discardsUnsavedEdits: boolean }) => {
      const failure = session.kind === 'ready' ? await session.reloadSavedData(options) : null;
      if (failure) setSession(failure);
    },
    [session],
  );

  useEffect(() => {
    if (session.kind === 'ready') return services.subscribeToBackground(session.saveEdits);
  }, [session, services]);

  useEffect(
    () => services.subscribeToExternalWrites(SAVED_DATA_KEY, () => reloadSavedData({ discardsUnsavedEdits: false })),
    [reloadSavedData, services],
  );

  return {
    session,
    reopenStore: () => setSession({ kind: 'opening' }),
    discardUnsavedEdits: () => reloadSavedData({ discardsUnsavedEdits: true }),
  };
}
