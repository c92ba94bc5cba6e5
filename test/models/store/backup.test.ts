import { serializeBackup } from '@/models/store/backupFormat';
import { applyImport, previewImport } from '@/models/store/backupImport';
import { readBackupFile } from '@/models/store/readBackupFile';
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

  test('a plan with two tickets for each of 200 legs keeps them all', async () => {
    const ticket = { kind: 'visitor_ticket', productId: 'haruka-one-way', startDate: '2027-03-05', isBought: true };
    const purchases = Array(400).fill(ticket);
    const oldSession = await openTestStore(createSeededStorage({ trips: [buildTrip({ purchases })] }));
    const session = await openTestStore();
    await importBackup(session, serializeBackup(oldSession.getSavedData()));
    expect(session.getSavedData().trips[0].purchases).toHaveLength(400);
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

  test.each([12, 53, 54, 56, 60])(
    'a second import adds nothing when a name of %i characters is taken',
    async (length) => {
      const name = 'x'.repeat(length);
      const text = backupText.replace('Autumn ideas', name);
      const session = await openTestStore(createSeededStorage({ trips: [buildTrip({ name })] }));
      await importBackup(session, text);
      await importBackup(session, text);
      expect(listNames(session)).toHaveLength(3);
    },
  );

  test('a second import adds nothing when the legs of the file are out of date order', async () => {
    const trips = backupV1.trips.map((trip) => ({ ...trip, legs: [...trip.legs].reverse() }));
    const session = await openTestStore();
    await importBackup(session, JSON.stringify({ ...backupV1, trips }));
    await importBackup(session, JSON.stringify({ ...backupV1, trips }));
    expect(listNames(session)).toHaveLength(2);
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
