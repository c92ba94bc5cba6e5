import { useEffect, useState } from 'react';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { openStore, type StoreSession } from '@/models/store/openStore';
import type { ReadFailure } from '@/models/store/readSavedData';

import { useServices } from './useServices';

export type SessionState = { kind: 'opening' } | StoreSession | ReadFailure;

const LAUNCH_TIMEOUT_MS = 2000;

/** Opens the store, saves when the app leaves the foreground, and loads what other browser tabs write. */
export function useStoreSession() {
  const services = useServices();
  const [session, setSession] = useState<SessionState>({ kind: 'opening' });
  // The first screen waits for the first read, but only until a timeout, so that a read that hangs cannot hide the kit.
  const [isLaunching, setIsLaunching] = useState(true);

  useEffect(() => {
    if (session.kind !== 'opening') return;
    let isCurrent = true;
    const launchTimer = setTimeout(() => setIsLaunching(false), LAUNCH_TIMEOUT_MS);
    void openStore(services.storage).then((result) => {
      if (!isCurrent) return;
      setSession(result);
      setIsLaunching(false);
    });
    return () => {
      isCurrent = false;
      clearTimeout(launchTimer);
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

  return { session, isLaunching, reopenStore: () => setSession({ kind: 'opening' }), discardUnsavedEdits };
}
