import { useEffect, useState } from 'react';

import type { StoreSession } from '@/models/store/openStore';

type SaveProblem = 'slow' | 'failed' | 'conflict';

const SLOW_SAVE_THRESHOLD_MS = 1000;

/** Returns why the latest edits are not stored. Null when they are, or while a write is within its usual duration. */
export function useSaveProblem(session: StoreSession | null): SaveProblem | null {
  const [problem, setProblem] = useState<SaveProblem | null>(null);

  useEffect(() => {
    if (!session) return;
    let slowSaveTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = session.subscribeToSaveStatus(() => {
      const status = session.getSaveStatus();
      clearTimeout(slowSaveTimer);
      if (status === 'saving') slowSaveTimer = setTimeout(() => setProblem('slow'), SLOW_SAVE_THRESHOLD_MS);
      else setProblem(status === 'saved' ? null : status);
    });
    return () => {
      clearTimeout(slowSaveTimer);
      unsubscribe();
      setProblem(null);
    };
  }, [session]);

  return problem;
}
