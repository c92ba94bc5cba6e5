import { readBackupFile, serializeBackup } from '@/models/store/backupFormat';
import { applyImport, previewImport } from '@/models/store/backupImport';
import backupV1 from '@/test/fixtures/backup-v1.json';
import backupV2 from '@/test/fixtures/backup-v2.json';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { createTestServices } from '@/test/support/testServices';
import { buildPickedFile, createSeededStorage, openTestStore } from '@/test/support/testStore';

const backupText = JSON.stringify(backupV1, null, 2);

const readBackupText = (text: string) => readBackupFile(buildPickedFile(text));
const listNames = (session) => session.getSavedData().trips.map(({ name }) => name);

async function importBackup(session, text = backupText) {
  const { backup } = await readBackupText(text);
  return applyImport(session.store, previewImport(session.getSavedData(), backup), createTestServices());
}

describe('reading a file', () => {
  test.each([
    ['a byte order mark', `\uFEFF${backupText}`],
    ['Windows line endings', backupText.replaceAll('\n', '\r\n')],
    ['no indentation', JSON.stringify(backupV1)],
  ])('%s makes no difference', async (_name, text) => {
    expect(await readBackupText(text)).toEqual(await readBackupText(backupText));
  });

  test.each([
    ['an empty file', ' \n', 'is empty'],
    ['a spreadsheet', 'from,to\nTokyo,Kyoto', 'not a Tabifare backup'],
    ['other JSON', '{"trips":[]}', 'not a Tabifare backup'],
    ['JSON null', 'null', 'not a Tabifare backup'],
    ['a truncated backup', backupText.slice(0, 500), 'cut off'],
    ['a newer backup', JSON.stringify({ ...backupV1, formatVersion: 999 }), 'newer version'],
    ['an impossible date', backupText.replace('2027-02-11', '2027-02-30'), 'leg 6 of trip 2'],
    ['a date in another century', backupText.replace('2027-02-11', '2207-02-11'), 'leg 6 of trip 2'],
    ['a fare above the limit', backupText.replace('1500', '1000001'), 'leg 6 of trip 2'],
    ['a trip without adults', backupText.replace('"adults": 1', '"adults": 0'), 'trip 1'],
    ['a rate of zero', backupText.replace('161.5', '0'), 'its currency'],
  ])('%s is refused with its cause', async (_name, text, expectedCause) => {
    expect(await readBackupText(text)).toEqual({ kind: 'refused', message: expect.stringContaining(expectedCause) });
  });

  test('an oversized file is refused without being read', async () => {
    const file = { byteCount: 5_000_001, readText: jest.fn() };
    expect((await readBackupFile(file)).message).toContain('too large');
    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe('importing', () => {
  test('format version 1 imports and exports with every field intact', async () => {
    const session = await openTestStore();
    await importBackup(session);
    const trips = backupV1.trips.map(({ allowsRerouting, ...fields }) => fields);
    expect(JSON.parse(serializeBackup(session.getSavedData()))).toMatchObject({ ...backupV1, formatVersion: 2, trips });
  });

  test('format version 2 imports and exports with every field intact', async () => {
    const session = await openTestStore();
    await importBackup(session, JSON.stringify(backupV2));
    expect(JSON.parse(serializeBackup(session.getSavedData()))).toEqual(backupV2);
  });

  test('a different trip with the same name is added as a copy', async () => {
    const storedTrip = buildTrip({ name: 'Autumn ideas' });
    const session = await openTestStore(createSeededStorage({ trips: [storedTrip], legs: [buildOwnFareLeg()] }));
    await importBackup(session);
    expect(session.getSavedData().trips).toMatchObject([
      { name: 'Autumn ideas (copy)' },
      { name: 'Family trip 日本' },
      storedTrip,
    ]);
  });

  test('a second import of the same file adds nothing', async () => {
    const session = await openTestStore(createSeededStorage({ trips: [buildTrip({ name: 'Autumn ideas' })] }));
    await importBackup(session);
    const firstResult = session.getSavedData();
    await importBackup(session);
    expect(session.getSavedData()).toEqual(firstResult);
  });

  test('an unedited duplicate of a stored trip is still added', async () => {
    const session = await openTestStore(createSeededStorage({ trips: [buildTrip()] }));
    const { tripId } = session.actions.duplicateTrip('trip-1');
    const text = serializeBackup(session.getSavedData());
    session.actions.deleteTrip(tripId);
    await importBackup(session, text);
    expect(listNames(session)).toEqual(['Spring (copy)', 'Spring']);
  });

  test('starred phrases are merged', async () => {
    const session = await openTestStore(createSeededStorage({ starredPhraseIds: ['own-phrase'] }));
    await importBackup(session);
    expect(session.getSavedData().starredPhraseIds).toEqual(['own-phrase', 'lost-ticket']);
  });

  test('a stored home currency is kept', async () => {
    const settings = { homeCurrency: 'GBP', rateToYen: 200 };
    const session = await openTestStore(createSeededStorage({ settings }));
    await importBackup(session);
    expect(session.getSavedData().settings).toMatchObject(settings);
  });

  test('an import that would exceed the trip limit changes nothing', async () => {
    const trips = Array.from({ length: 99 }, (_, index) => buildTrip({ id: `trip-${index}` }));
    const session = await openTestStore(createSeededStorage({ trips }));
    const originalData = session.getSavedData();
    expect((await importBackup(session)).reason).toBe('too_many_trips');
    expect(session.getSavedData()).toBe(originalData);
  });
});
