import { readBackupFile, serializeBackup } from '@/models/store/backupFormat';
import { serializeSavedData } from '@/models/store/savedDataFormat';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { buildPickedFile, createSeededStorage, openTestStore } from '@/test/support/testStore';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const buildLegs = (count: number, overrides = {}) => Array.from({ length: count }, () => buildOwnFareLeg(overrides));

/** Adds trips of three-byte characters until one is refused. */
async function fillStore() {
  const store = await openTestStore();
  const endpoint = { stationId: null, name: '駅'.repeat(60) };
  const legs = buildLegs(200, { from: endpoint, to: endpoint });
  let result;
  do result = store.actions.createTrip(buildTrip(), legs);
  while (result.kind === 'done');
  return { ...store, refusal: result };
}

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

test('the byte limit is reached before the size that Android cannot read', async () => {
  const { refusal, getSavedData } = await fillStore();
  expect(refusal.reason).toBe('data_too_large');
  expect(Buffer.byteLength(serializeSavedData(getSavedData()))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('the backup of a full store is accepted', async () => {
  const { getSavedData } = await fillStore();
  expect((await readBackupFile(buildPickedFile(serializeBackup(getSavedData())))).kind).toBe('read');
});

test('a leg can be deleted from a trip that is over the limit', async () => {
  const store = await openTestStore(createSeededStorage({ trips: [buildTrip()], legs: buildLegs(250) }));
  store.actions.deleteLeg(store.getSavedData().legsByTripId['trip-1'][0].id);
  expect(store.getSavedData().legsByTripId['trip-1']).toHaveLength(249);
});
