import { DAMAGED_COPY_KEY_PREFIX, SAVED_DATA_KEY } from '@/constants/storageKeys';
import type { KeyValueStorage } from '@/utils/ports';

import { serializeSavedData } from './savedDataFormat';
import type { SavedData } from './types';

/** Each copy has its own key, because two could exceed Android's limit for one value. Indexes are consecutive. */
function getCopyKey(index: number): string {
  return `${DAMAGED_COPY_KEY_PREFIX}${index}`;
}

/** Returns the copies of corrupt stored text, oldest first. */
export async function readDamagedCopies(storage: KeyValueStorage): Promise<string[]> {
  const copies: string[] = [];
  while (true) {
    const copy = await storage.getItem(getCopyKey(copies.length));
    if (copy === null) return copies;
    copies.push(copy);
  }
}

async function keepDamagedCopy(storage: KeyValueStorage, damagedText: string): Promise<void> {
  const copies = await readDamagedCopies(storage);
  if (!copies.includes(damagedText)) await storage.setItem(getCopyKey(copies.length), damagedText);
}

export async function deleteDamagedCopies(storage: KeyValueStorage): Promise<void> {
  const copyCount = (await readDamagedCopies(storage)).length;
  for (let index = copyCount - 1; index >= 0; index--) await storage.removeItem(getCopyKey(index));
}

/** Returns the text of the file that exports `copies`. Stored text holds no line break, so each copy is one line. */
export function joinDamagedCopies(copies: readonly string[]): string {
  return copies.join('\n');
}

/** Reverses `joinDamagedCopies`. Any other text is returned whole. */
export function splitDamagedCopies(text: string): string[] {
  return text.split(/\r?\n(?=\{"formatVersion")/);
}

interface ResetOptions {
  keepsCopy: boolean;
  /** Stored in place of the damaged data. */
  recoveredData?: SavedData;
}

/** Resets the saved data if it is still `damagedText`. Rejects, leaving it stored, if a write fails. */
export async function resetSavedData(storage: KeyValueStorage, damagedText: string, options: ResetOptions) {
  if (options.keepsCopy) await keepDamagedCopy(storage, damagedText);
  if ((await storage.getItem(SAVED_DATA_KEY)) !== damagedText) return;
  if (options.recoveredData) await storage.setItem(SAVED_DATA_KEY, serializeSavedData(options.recoveredData));
  else await storage.removeItem(SAVED_DATA_KEY);
}
