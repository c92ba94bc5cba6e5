import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from '@/utils/device/storage.web';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@/test/support/memoryStorage').createMemoryStorage(),
);

function installStorageManager() {
  globalThis.navigator = { storage: { persist: jest.fn(async () => true) } };
  return navigator.storage;
}

test('persistent storage is requested once, however many writes follow', async () => {
  const { persist } = installStorageManager();
  const storage = createStorage();
  await storage.setItem('key', 'first');
  await storage.setItem('key', 'second');
  expect(persist).toHaveBeenCalledTimes(1);
});

test('a read does not request persistent storage', async () => {
  const { persist } = installStorageManager();
  await createStorage().getItem('key');
  expect(persist).not.toHaveBeenCalled();
});

test('a write succeeds in a browser without a storage manager', async () => {
  globalThis.navigator = {};
  await createStorage().setItem('key', 'value');
  expect(await AsyncStorage.getItem('key')).toBe('value');
});
