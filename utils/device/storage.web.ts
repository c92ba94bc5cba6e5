import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/utils/ports';

export function createStorage(): KeyValueStorage {
  let hasRequestedPersistence = false;

  /** Asks the browser not to evict the data. Firefox shows a prompt, so this waits until there is data to keep. */
  function requestPersistence() {
    if (hasRequestedPersistence) return;
    hasRequestedPersistence = true;
    // `navigator.storage` is undefined over plain HTTP.
    void navigator.storage?.persist();
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value).then(requestPersistence),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
