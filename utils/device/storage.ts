import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import type { KeyValueStorage } from '@/utils/ports';

/**
 * When iOS fails to read a value's file, AsyncStorage drops the key from its manifest in memory (`_getValueForKey` in
 * RNCAsyncStorage.mm). The key then reads as null, and the next write of any key can store that manifest. So after a
 * failed read of the saved data, this adapter never reports it as absent and writes nothing.
 */
export function createStorage(): KeyValueStorage {
  // Only this process writes, so a key is read once, and a read cannot fail while there are unsaved edits.
  const knownValues = new Map<string, string | null>();
  let isSavedDataUnreadable = false;

  async function readSavedData(): Promise<string | null> {
    try {
      const text = await AsyncStorage.getItem(SAVED_DATA_KEY);
      if (text === null && isSavedDataUnreadable) {
        // Only a new instance of the native module reads the manifest from the disk again.
        await reloadAppAsync('AsyncStorage dropped a key from its manifest');
        throw new Error(`"${SAVED_DATA_KEY}" is absent after a failed read`);
      }
      isSavedDataUnreadable = false;
      return text;
    } catch (error) {
      isSavedDataUnreadable = true;
      throw error;
    }
  }

  async function writeValue(key: string, value: string | null): Promise<void> {
    if (isSavedDataUnreadable) throw new Error(`"${key}" cannot be written while "${SAVED_DATA_KEY}" is unreadable`);
    await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
    knownValues.set(key, value);
  }

  return {
    async getItem(key) {
      if (!knownValues.has(key)) {
        knownValues.set(key, await (key === SAVED_DATA_KEY ? readSavedData() : AsyncStorage.getItem(key)));
      }
      return knownValues.get(key) ?? null;
    },
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
  };
}
