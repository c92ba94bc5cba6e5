import { openStore } from '@/models/store/openStore';
import { SAVED_DATA_KEY } from '@/models/store/savedDataFormat';
import { createTripActions } from '@/models/store/tripActions';

import { createMemoryStorage } from './memoryStorage';
import { buildStoredText, type SavedDataParts } from './savedData';
import { createTestServices } from './testServices';

export function createSeededStorage(savedData: SavedDataParts | string = {}) {
  return createMemoryStorage({ [SAVED_DATA_KEY]: buildStoredText(savedData) });
}

/** Opens a store on `storage`, and throws if its data does not load. */
export async function openTestStore(storage = createMemoryStorage(), services = createTestServices()) {
  const session = await openStore(storage);
  if (session.kind !== 'ready') throw new Error(`openStore returned "${session.kind}"`);
  return {
    ...session,
    actions: createTripActions(session.store, services),
    getSavedData: () => session.store.getState().savedData,
  };
}

export function buildPickedFile(text: string) {
  return { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
}
