import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { openStore } from '@/models/store/openStore';
import { createTripActions } from '@/models/store/tripActions';

import { createMemoryStorage } from './memoryStorage';
import { buildOwnFareLeg, buildStoredText, buildTrip, type SavedDataParts } from './savedData';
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

/** Adds trips of three-byte characters until one is refused, and returns that refusal. */
export function fillStore({ actions }) {
  const endpoint = { stationId: null, name: '駅'.repeat(60) };
  const legs = Array(200).fill(buildOwnFareLeg({ from: endpoint, to: endpoint }));
  let result;
  do result = actions.createTrip(buildTrip(), legs);
  while (result.kind === 'done');
  return result;
}
