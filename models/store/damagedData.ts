import type { KeyValueStorage } from '@/utils/ports';

import { SAVED_DATA_KEY } from './savedDataFormat';

/** Each copy has its own key, because two could exceed Android's limit for one value. Indexes are consecutive. */
function getCopyKey(index: number): string {
  return `tabifare:damaged-data:${index}`;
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

/** Removes the saved data if it is still `damagedText`. Rejects, leaving it stored, if the copy cannot be written. */
export async function resetSavedData(storage: KeyValueStorage, damagedText: string, options: { keepsCopy: boolean }) {
  if (options.keepsCopy) await keepDamagedCopy(storage, damagedText);
  if ((await storage.getItem(SAVED_DATA_KEY)) === damagedText) await storage.removeItem(SAVED_DATA_KEY);
}
