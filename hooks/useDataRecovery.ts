import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { resetSavedData } from '@/models/store/damagedData';
import { buildRecoveredData, findRecovery } from '@/models/store/recoverSavedData';
import type { SavedData } from '@/models/store/types';

import { useServices } from './useServices';
import { useStoreState } from './useStoreState';

/** Returns what is intact in `damagedText`, and the two ways to replace it. */
export function useDataRecovery(damagedText: string) {
  const router = useRouter();
  const services = useServices();
  const { reopenStore } = useStoreState();
  const recovery = useMemo(() => findRecovery(damagedText), [damagedText]);
  // After a failed write the next attempt skips the copy, so that full storage cannot lock the user out.
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function replaceData(recoveredData?: SavedData) {
    try {
      await resetSavedData(services.storage, damagedText, { keepsCopy: !hasWriteFailed, recoveredData });
    } catch {
      return setHasWriteFailed(true);
    }
    // An open screen names a trip by an id that is no longer stored.
    if (router.canDismiss()) router.dismissAll();
    reopenStore();
  }

  return {
    recovery,
    hasWriteFailed,
    recoverData: () => recovery && replaceData(buildRecoveredData(recovery, services)),
    resetData: () => replaceData(),
  };
}
