import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { deleteDamagedCopies, readDamagedCopies, resetSavedData } from '@/models/store/damagedData';
import { openStore } from '@/models/store/openStore';
import { buildTrip } from '@/test/support/savedData';
import { createSeededStorage, openTestStore } from '@/test/support/testStore';

const NEWER_TEXT = '{"formatVersion":999}';
const DAMAGED_TEXT = '{"formatVersion":1,"trips":[{"name":"Spr';

const createSpringStorage = () => createSeededStorage({ trips: [buildTrip()] });
const listNames = (savedData) => savedData.trips.map(({ name }) => name);
const listStoredNames = (storage) => listNames(JSON.parse(storage.items.get(SAVED_DATA_KEY)));

async function addTrip(session, name: string) {
  session.actions.createTrip(buildTrip({ name }));
  await jest.advanceTimersByTimeAsync(10);
}

function delayNextCall(storage, method: string, delayMs: number) {
  const originalMethod = storage[method];
  jest.spyOn(storage, method).mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return originalMethod(...parameters);
  });
}

jest.useFakeTimers();

describe('opening', () => {
  test('writes nothing until an edit', async () => {
    const storage = createSpringStorage();
    const setItem = jest.spyOn(storage, 'setItem');
    await openStore(storage);
    await jest.runAllTimersAsync();
    expect(setItem).not.toHaveBeenCalled();
  });

  test.each([
    ['corrupt', DAMAGED_TEXT],
    ['newer', NEWER_TEXT],
  ])('reports %s data and leaves it untouched', async (kind, text) => {
    const storage = createSeededStorage(text);
    expect(await openStore(storage)).toMatchObject({ kind });
    await jest.runAllTimersAsync();
    expect(storage.items.get(SAVED_DATA_KEY)).toBe(text);
  });

  test('reports a failed read and leaves the data untouched', async () => {
    const storage = createSpringStorage();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
    expect(await openStore(storage)).toEqual({ kind: 'unreadable' });
    await jest.runAllTimersAsync();
    expect(listStoredNames(storage)).toEqual(['Spring']);
  });

  test('waits for a read that takes a minute', async () => {
    const storage = createSpringStorage();
    delayNextCall(storage, 'getItem', 60_000);
    const opening = openTestStore(storage);
    await jest.runAllTimersAsync();
    expect(listNames((await opening).getSavedData())).toEqual(['Spring']);
  });
});

describe('saving', () => {
  test('saveEdits writes without waiting for a timer', async () => {
    const storage = createSpringStorage();
    const session = await openTestStore(storage);
    session.actions.deleteTrip('trip-1');
    await session.saveEdits();
    expect(listStoredNames(storage)).toEqual([]);
  });

  test('a failed write is reported, and a retry stores the edit', async () => {
    const storage = createSpringStorage();
    const session = await openTestStore(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Quota exceeded'));
    await addTrip(session, 'Summer');
    expect(session.getSaveStatus()).toBe('failed');

    await session.saveEdits();
    expect([session.getSaveStatus(), listStoredNames(storage)]).toEqual(['saved', ['Summer', 'Spring']]);
  });

  test('a slow write does not overwrite a later edit', async () => {
    const storage = createSpringStorage();
    const session = await openTestStore(storage);
    delayNextCall(storage, 'setItem', 5000);
    await addTrip(session, 'Summer');
    await addTrip(session, 'Autumn');
    await jest.runAllTimersAsync();
    expect(listStoredNames(storage)).toEqual(['Autumn', 'Summer', 'Spring']);
  });

  test('a write that was stored but rejected is not a conflict', async () => {
    const storage = createSpringStorage();
    const session = await openTestStore(storage);
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      storage.items.set(key, value);
      throw new Error('Manifest write failed');
    });
    await addTrip(session, 'Summer');
    await session.saveEdits();
    expect(session.getSaveStatus()).toBe('saved');
  });

  test('data that is damaged while the app runs is copied, then replaced from memory', async () => {
    const storage = createSpringStorage();
    const session = await openTestStore(storage);
    storage.items.set(SAVED_DATA_KEY, DAMAGED_TEXT);
    await addTrip(session, 'Summer');
    expect([await readDamagedCopies(storage), listStoredNames(storage)]).toEqual([
      [DAMAGED_TEXT],
      ['Summer', 'Spring'],
    ]);
  });
});

describe('two tabs', () => {
  async function openStaleSession() {
    const storage = createSpringStorage();
    const staleSession = await openTestStore(storage);
    await addTrip(await openTestStore(storage), 'Other tab');
    return { storage, staleSession };
  }

  test('a stale tab reports a conflict and leaves the stored data', async () => {
    const { storage, staleSession } = await openStaleSession();
    await addTrip(staleSession, 'Stale tab');
    expect([staleSession.getSaveStatus(), listStoredNames(storage)]).toEqual(['conflict', ['Other tab', 'Spring']]);
  });

  test('a tab can save again after a reload', async () => {
    const { storage, staleSession } = await openStaleSession();
    await staleSession.reloadSavedData({ discardsUnsavedEdits: false });
    await addTrip(staleSession, 'Reloaded tab');
    expect(listStoredNames(storage)).toEqual(['Reloaded tab', 'Other tab', 'Spring']);
  });

  test.each([
    [false, ['Stale tab', 'Spring']],
    [true, ['Other tab', 'Spring']],
  ])('a reload with discardsUnsavedEdits %s leaves %j', async (discardsUnsavedEdits, expectedNames) => {
    const { staleSession } = await openStaleSession();
    await addTrip(staleSession, 'Stale tab');
    await staleSession.reloadSavedData({ discardsUnsavedEdits });
    expect(listNames(staleSession.getSavedData())).toEqual(expectedNames);
  });

  test('data that a newer version wrote in another tab is not overwritten', async () => {
    const storage = createSpringStorage();
    const session = await openTestStore(storage);
    storage.items.set(SAVED_DATA_KEY, NEWER_TEXT);
    await addTrip(session, 'Summer');
    expect(storage.items.get(SAVED_DATA_KEY)).toBe(NEWER_TEXT);
  });
});

describe('resetting', () => {
  test('a second reset keeps the copy from the first', async () => {
    const storage = createSeededStorage('first');
    await resetSavedData(storage, 'first', { keepsCopy: true });
    storage.items.set(SAVED_DATA_KEY, 'second');
    await resetSavedData(storage, 'second', { keepsCopy: true });
    expect(await readDamagedCopies(storage)).toEqual(['first', 'second']);
  });

  test('nothing is removed if the copy cannot be written', async () => {
    const storage = createSeededStorage(DAMAGED_TEXT);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
    await expect(resetSavedData(storage, DAMAGED_TEXT, { keepsCopy: true })).rejects.toThrow('Quota exceeded');
    expect(storage.items.get(SAVED_DATA_KEY)).toBe(DAMAGED_TEXT);
  });

  test('data that another tab has stored since is not removed', async () => {
    const storage = createSpringStorage();
    await resetSavedData(storage, DAMAGED_TEXT, { keepsCopy: true });
    expect(listStoredNames(storage)).toEqual(['Spring']);
  });

  test('deleting the copies after a reset leaves storage empty', async () => {
    const storage = createSeededStorage(DAMAGED_TEXT);
    await resetSavedData(storage, DAMAGED_TEXT, { keepsCopy: true });
    await deleteDamagedCopies(storage);
    expect(storage.items.size).toBe(0);
  });
});
