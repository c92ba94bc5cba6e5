import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '@/utils/device/files';

// expo-file-system runs on its own in-memory mock, which jest-expo installs.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a second export with the same name shares the new text', async () => {
  await files.exportTextFile('backup.json', 'first export');
  await files.exportTextFile('backup.json', 'second');
  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('second');
});

test('a picked file reports its size in bytes and its text', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('東京');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  const pickedFile = await files.pickTextFile();
  expect([pickedFile.byteCount, await pickedFile.readText()]).toEqual([6, '東京']);
});

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickTextFile()).toBeNull();
});
