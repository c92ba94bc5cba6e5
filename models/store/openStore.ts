import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, persistStore } from 'redux-persist';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import type { KeyValueStorage } from '@/utils/ports';

import { type ReadFailure, readSavedData } from './readSavedData';
import { reduceSavedData, savedDataReloaded } from './savedDataReducer';
import { createSaveQueue, type SaveStatus } from './saveQueue';
import type { RootState, SavedData } from './types';

export interface StoreSession {
  kind: 'ready';
  store: Store<RootState>;
  getSaveStatus(): SaveStatus;
  subscribeToSaveStatus(listener: () => void): () => void;
  /** Writes unsaved edits immediately. It never rejects: the outcome is the save status. */
  saveEdits(): Promise<void>;
  /** Loads what another browser tab stored. Does nothing if there are unsaved edits, unless told to discard them. */
  reloadSavedData(options: { discardsUnsavedEdits: boolean }): Promise<ReadFailure | null>;
}

const rootReducer = combineReducers({ savedData: reduceSavedData });

/**
 * By default redux-persist treats a failed or slow read as empty storage and overwrites it. Here it rehydrates from
 * `savedData`, which is already validated, and its writes go through `saveEdits`.
 */
async function createPersistedStore(storage: KeyValueStorage, savedData: SavedData, saveEdits: () => Promise<void>) {
  const persistConfig = {
    key: SAVED_DATA_KEY,
    keyPrefix: '',
    timeout: 0,
    serialize: false,
    getStoredState: async () => ({ savedData }) as RootState & PersistedState,
    storage: { ...storage, setItem: saveEdits },
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // Both development checks traverse the whole state on every action, which is too slow at the storage limit.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}

/** Creates the store only after the stored data was read and validated, so a failure leaves that data untouched. */
export async function openStore(storage: KeyValueStorage): Promise<StoreSession | ReadFailure> {
  const initialRead = await readSavedData(storage);
  if (initialRead.kind !== 'read') return initialRead;

  const queue = createSaveQueue(storage, initialRead, () => store.getState().savedData);
  const store: Store<RootState> = await createPersistedStore(storage, initialRead.savedData, queue.saveEdits);

  return {
    kind: 'ready',
    store,
    getSaveStatus: queue.getStatus,
    subscribeToSaveStatus: queue.subscribeToStatus,
    saveEdits: queue.saveEdits,
    reloadSavedData: ({ discardsUnsavedEdits }) =>
      queue.enqueueTask(async () => {
        const result = await readSavedData(storage);
        if (queue.hasUnsavedEdits() && !discardsUnsavedEdits) return null;
        if (result.kind !== 'read') return result;
        store.dispatch(savedDataReloaded(result.savedData));
        queue.replaceSnapshot(result);
        return null;
      }),
  };
}

/** Returns an empty store that is never read from or written to storage, for use while the saved data is unavailable. */
export function createTemporaryStore(): Store<RootState> {
  return configureStore({ reducer: rootReducer });
}
