import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { closeShareSheet, shareSheet } from '@/test/support/native/fileSharing';
import { files } from '@/utils/device/files';

// expo-file-system runs on its own in-memory mock, which jest-expo installs.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => jest.requireActual('@/test/support/native/fileSharing'));

afterEach(closeShareSheet);

test.each([
  ['backup.json', 'application/json'],
  ['trip.ics', 'text/calendar'],
])('%s is shared as %s', (fileName, expectedMimeType) => {
  void files.exportTextFile(fileName, 'text');
  expect(shareSheet.request.mimeType).toBe(expectedMimeType);
});

test('a second export with the same name shares the new text', async () => {
  void files.exportTextFile('backup.json', 'first export');
  closeShareSheet();
  void files.exportTextFile('backup.json', 'second');
  expect(await new File(shareSheet.request.uri).text()).toBe('second');
});

test('a cancelled share is not a failure', async () => {
  const result = files.exportTextFile('backup.json', 'text');
  closeShareSheet();
  await expect(result).resolves.toBeUndefined();
});

test('an export while the share sheet is opening is not a failure', async () => {
  void files.exportTextFile('backup.json', 'text');
  await expect(files.exportTextFile('backup.json', 'text')).resolves.toBeUndefined();
});

test('with full storage an export rejects, and no empty file is shared', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC');
  });
  await expect(files.exportTextFile('backup.json', 'text')).rejects.toThrow('ENOSPC');
  expect(shareSheet.request).toBeNull();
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
