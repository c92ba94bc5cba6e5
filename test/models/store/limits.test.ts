import { serializeBackup } from '@/models/store/backupFormat';
import { applyImport, previewImport } from '@/models/store/backupImport';
import { readBackupFile } from '@/models/store/readBackupFile';
import { serializeSavedData } from '@/models/store/savedDataFormat';
import fixtureV1 from '@/test/fixtures/saved-data-v1.json';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { createTestServices } from '@/test/support/testServices';
import { buildPickedFile, createSeededStorage, fillStore, openTestStore } from '@/test/support/testStore';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const buildLegs = (count: number, overrides = {}) => Array.from({ length: count }, () => buildOwnFareLeg(overrides));

test('the 101st trip is refused', async () => {
  const { actions } = await openTestStore();
  const results = Array.from({ length: 101 }, () => actions.createTrip(buildTrip()));
  expect(results.slice(-2)).toMatchObject([{ kind: 'done' }, { reason: 'too_many_trips' }]);
});

test('the 200th leg is accepted', async () => {
  const { actions } = await openTestStore(createSeededStorage({ trips: [buildTrip()], legs: buildLegs(199) }));
  expect(actions.addLegs('trip-1', buildLegs(1)).kind).toBe('done');
});

test('two legs that would make 201 are both refused', async () => {
  const store = await openTestStore(createSeededStorage({ trips: [buildTrip()], legs: buildLegs(199) }));
  expect(store.actions.addLegs('trip-1', buildLegs(2)).reason).toBe('too_many_legs');
  expect(store.getSavedData().legsByTripId['trip-1']).toHaveLength(199);
});

/** Returns saved data of format version 1 with 100 trips, filled with legs up to `byteCount`. */
function buildVersion1Text(byteCount: number): string {
  const countBytes = (value) => Buffer.byteLength(JSON.stringify(value));
  const trips = Array.from({ length: 100 }, (_, index) => ({ ...fixtureV1.trips[0], id: `trip-${100 + index}` }));
  const buildStoredLeg = (tripId: string, index: number) => buildOwnFareLeg({ id: `${tripId}-${100 + index}`, tripId });
  const legCount = Math.floor((byteCount - countBytes(trips)) / (countBytes(buildStoredLeg('trip-100', 0)) + 1));
  const legsByTripId = Object.fromEntries(trips.map(({ id }) => [id, []]));
  for (let index = 0; index < legCount; index++) {
    const tripId = trips[index % 100].id;
    legsByTripId[tripId].push(buildStoredLeg(tripId, legsByTripId[tripId].length));
  }
  return JSON.stringify({ ...fixtureV1, trips, legsByTripId });
}

test('the byte limit is reached before the size that Android cannot read', async () => {
  const store = await openTestStore();
  expect(fillStore(store).reason).toBe('data_too_large');
  expect(Buffer.byteLength(serializeSavedData(store.getSavedData()))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('data at the size limit of format version 1 opens and can still be edited', async () => {
  const { actions } = await openTestStore(createSeededStorage(buildVersion1Text(1_500_000)));
  expect(actions.updateTrip('trip-100', { name: 'x'.repeat(60) }).kind).toBe('done');
});

test('the backup of data at the size limit of format version 1 imports whole', async () => {
  const fullStore = await openTestStore(createSeededStorage(buildVersion1Text(1_500_000)));
  const { backup, losses } = await readBackupFile(buildPickedFile(serializeBackup(fullStore.getSavedData())));
  const { store, getSavedData } = await openTestStore();
  applyImport(store, previewImport(getSavedData(), backup), createTestServices());
  expect([losses, getSavedData().trips.length]).toEqual([[], 100]);
});

test.each([
  ['a leg can be deleted', (actions) => actions.deleteLeg('a'), 'done'],
  ['a trip can be moved', (actions) => actions.updateTrip('trip-1', { startDate: '2028-01-01' }), 'done'],
  ['no leg can be added', (actions) => actions.addLegs('trip-1', buildLegs(1)), 'refused'],
])('over the size limit, %s', async (_name, editTrip, expectedKind) => {
  const trips = [buildTrip(), buildTrip({ id: 'trip-2', name: 'x'.repeat(1_700_000) })];
  const { actions } = await openTestStore(createSeededStorage({ trips, legs: [buildOwnFareLeg({ id: 'a' })] }));
  expect(editTrip(actions).kind).toBe(expectedKind);
});

test('a leg can be deleted from a trip that is over the limit', async () => {
  const store = await openTestStore(createSeededStorage({ trips: [buildTrip()], legs: buildLegs(250) }));
  store.actions.deleteLeg(store.getSavedData().legsByTripId['trip-1'][0].id);
  expect(store.getSavedData().legsByTripId['trip-1']).toHaveLength(249);
});
