import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import type { KeyValueStorage } from '@/utils/ports';

import { resetSavedData } from './damagedData';
import type { Snapshot } from './readSavedData';
import { parseSavedData, serializeSavedData } from './savedDataFormat';
import type { SavedData } from './types';

/** `conflict`: another browser tab wrote since this one last read, so writing would erase its edit. */
export type SaveStatus = 'saved' | 'saving' | 'failed' | 'conflict';

/** Serializes access to the stored data, so that an older write cannot finish after a newer one. */
export function createSaveQueue(storage: KeyValueStorage, initialSnapshot: Snapshot, getSavedData: () => SavedData) {
  let snapshot = initialSnapshot;
  // A write can reach the disk and still reject.
  let attemptedText: string | null = null;
  let status: SaveStatus = 'saved';
  let lastTask: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();

  function setStatus(nextStatus: SaveStatus) {
    status = nextStatus;
    for (const listener of listeners) listener();
  }

  /** `task` must not reject. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result;
    return result;
  }

  function hasUnsavedEdits(): boolean {
    return getSavedData() !== snapshot.savedData;
  }

  async function writeUnsavedEdits(): Promise<SaveStatus> {
    while (hasUnsavedEdits()) {
      // A failure stays displayed until a write succeeds.
      if (status === 'saved') setStatus('saving');
      const storedText = await storage.getItem(SAVED_DATA_KEY);
      if (storedText !== null && storedText !== snapshot.text && storedText !== attemptedText) {
        if (parseSavedData(storedText).kind !== 'corrupt') return 'conflict';
        await resetSavedData(storage, storedText, { keepsCopy: true });
        // Another tab may have written during the reset, so the check runs again.
        continue;
      }
      snapshot = { ...snapshot, text: storedText };

      const savedData = getSavedData();
      attemptedText = serializeSavedData(savedData);
      await storage.setItem(SAVED_DATA_KEY, attemptedText);
      snapshot = { text: attemptedText, savedData };
    }
    return 'saved';
  }

  return {
    enqueueTask,
    hasUnsavedEdits,
    saveEdits: () => enqueueTask(() => writeUnsavedEdits().then(setStatus, () => setStatus('failed'))),
    replaceSnapshot(nextSnapshot: Snapshot) {
      snapshot = nextSnapshot;
      attemptedText = null;
      setStatus('saved');
    },
    getStatus: () => status,
    subscribeToStatus(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
