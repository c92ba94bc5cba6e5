import { useEffect, useState } from 'react';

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

  useEffect(() => {
    if (session.kind === 'ready') return services.subscribeToBackground(session.saveEdits);
  }, [session, services]);

  useEffect(
    () =>
      services.subscribeToExternalWrites(SAVED_DATA_KEY, () => {
        // If the reload fails, the data in memory is still valid, and the next save handles the stored text.
        if (session.kind === 'ready') void session.reloadSavedData({ discardsUnsavedEdits: false });
        else setSession({ kind: 'opening' });
      }),
    [session, services],
  );

  async function discardUnsavedEdits() {
    if (session.kind !== 'ready') return;
    const failure = await session.reloadSavedData({ discardsUnsavedEdits: true });
    if (failure) setSession(failure);
  }

  return { session, reopenStore: () => setSession({ kind: 'opening' }), discardUnsavedEdits };
}
