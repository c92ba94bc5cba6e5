import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import type { KeyValueStorage } from '@/utils/ports';

import { parseSavedData } from './savedDataFormat';
import { createEmptySavedData } from './savedDataReducer';
import type { SavedData } from './types';

/** The stored text and the state that it encodes. `text` is null before the first write. */
export interface Snapshot {
  text: string | null;
  savedData: SavedData;
}

export type ReadFailure = { kind: 'unreadable' } | { kind: 'newer' } | { kind: 'corrupt'; text: string };

/** Reads and validates the stored data. It never writes. */
export async function readSavedData(storage: KeyValueStorage): Promise<({ kind: 'read' } & Snapshot) | ReadFailure> {
  let text: string | null;
  try {
    text = await storage.getItem(SAVED_DATA_KEY);
  } catch {
    return { kind: 'unreadable' };
  }
  if (text === null) return { kind: 'read', text, savedData: createEmptySavedData() };

  const result = parseSavedData(text);
  if (result.kind === 'parsed') return { kind: 'read', text, savedData: result.savedData };
  return result.kind === 'corrupt' ? { kind: 'corrupt', text } : result;
}
