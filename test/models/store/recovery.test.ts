import * as fc from 'fast-check';

import { serializeBackup } from '@/models/store/backupFormat';
import { buildRecoveredData, findRecovery } from '@/models/store/recoverSavedData';
import { parseSavedData, serializeSavedData } from '@/models/store/savedDataFormat';
import fixtureV1 from '@/test/fixtures/saved-data-v1.json';
import fixtureV2 from '@/test/fixtures/saved-data-v2.json';
import { buildOwnFareLeg, buildStoredText, buildTrip } from '@/test/support/savedData';
import { createTestServices } from '@/test/support/testServices';

const PASS = { kind: 'pass', productId: 'a-pass', startDate: '2027-02-05', isBought: true };

const INTACT_TEXT = buildStoredText({
  trips: [buildTrip({ adults: 2, purchases: [PASS, PASS] }), buildTrip({ id: 'trip-2', name: 'Autumn' })],
  legs: [
    buildOwnFareLeg({ fareYen: 1, note: 'Gate 3' }),
    buildOwnFareLeg({ fareYen: 2 }),
    buildOwnFareLeg({ fareYen: 3, tripId: 'trip-2' }),
  ],
  starredPhraseIds: ['lost-ticket'],
  guideProgress: { 'a-guide': [0, 1] },
  settings: { homeCurrency: 'EUR', rateToYen: 161.5 },
});

function damageData(changeJson: (json) => unknown, text = INTACT_TEXT): string {
  const json = JSON.parse(text);
  changeJson(json);
  return JSON.stringify(json);
}

/** Each trip's name and the fares of its legs: "Spring 1 2, Autumn 3". */
function formatTrips({ trips }): string {
  return trips.map(({ name, legs }) => [name, ...legs.map(({ fareYen }) => fareYen)].join(' ')).join(', ');
}

/** Lists the path of every value in `json`. */
function listPaths(json, path = []) {
  if (typeof json !== 'object' || json === null) return [];
  return Object.keys(json).flatMap((key) => [[...path, key], ...listPaths(json[key], [...path, key])]);
}

const DAMAGE_CASES = [
  [
    'a null guide tick',
    damageData((json) => (json.guideProgress['a-guide'][0] = null)),
    'Spring 1 2, Autumn 3',
    [{ kind: 'guide_progress' }],
  ],
  ['a missing version number', damageData((json) => delete json.formatVersion), 'Spring 1 2, Autumn 3', []],
  ['a damaged trip key', INTACT_TEXT.replace('"trip-1":[', '"trip-x":['), 'Spring 1 2, Autumn 3', []],
  ['two damaged trip keys', INTACT_TEXT.replace(/"trip-(\d)":\[/g, '"x$1":['), 'Spring 1 2, Autumn 3', []],
  ['a damaged trip id', damageData((json) => (json.trips[0].id = 'trip-x')), 'Spring 1 2, Autumn 3', []],
  [
    'a leg that names another trip',
    damageData((json) => (json.legsByTripId['trip-1'][0].tripId = 'trip-2')),
    'Spring 1 2, Autumn 3',
    [],
  ],
  [
    'an impossible leg date',
    damageData((json) => (json.legsByTripId['trip-1'][1].date = '2027-02-30')),
    'Spring 1, Autumn 3',
    [{ kind: 'legs', tripName: 'Spring', legNumbers: [2] }],
  ],
  [
    'a note that is not text',
    damageData((json) => (json.legsByTripId['trip-1'][0].note = 3)),
    'Spring 1 2, Autumn 3',
    [{ kind: 'leg_details', tripName: 'Spring' }],
  ],
  [
    'a null start date',
    damageData((json) => (json.trips[1].startDate = null)),
    'Spring 1 2, Autumn 3',
    [{ kind: 'trip_details', tripName: 'Autumn' }],
  ],
  [
    'a null trip',
    damageData((json) => (json.trips[0] = null)),
    'Recovered trip 1 2, Autumn 3',
    [{ kind: 'trip_details', tripName: 'Recovered trip' }],
  ],
  [
    'legs without a trip',
    damageData((json) => json.trips.shift()),
    'Autumn 3, Recovered trip 1 2',
    [{ kind: 'trip_details', tripName: 'Recovered trip' }],
  ],
  [
    'a null leg list',
    damageData((json) => (json.legsByTripId['trip-1'] = null)),
    'Spring, Autumn 3',
    [{ kind: 'leg_list', tripName: 'Spring' }],
  ],
];

test.each(DAMAGE_CASES)('%s is reported as corrupt', (_name, text) => {
  expect(parseSavedData(text).kind).toBe('corrupt');
});

test.each(DAMAGE_CASES)('%s loses only what is listed', (_name, text, expectedTrips, expectedLosses) => {
  const recovery = findRecovery(text);
  expect([formatTrips(recovery), recovery.losses]).toEqual([expectedTrips, expectedLosses]);
});

test('a null guide tick leaves the other ticks', () => {
  const { otherData } = findRecovery(damageData((json) => (json.guideProgress['a-guide'][0] = null)));
  expect(otherData.guideProgress).toEqual({ 'a-guide': [1] });
});

test('a damaged purchase leaves the other purchases and fields', () => {
  const { trips } = findRecovery(damageData((json) => (json.trips[0].purchases[0].startDate = 'soon')));
  expect(trips[0]).toMatchObject({ adults: 2, purchases: [PASS] });
});

test('a damaged setting leaves the other settings', () => {
  const { otherData } = findRecovery(damageData((json) => (json.settings.analyticsOn = 'yes')));
  expect(otherData.settings).toMatchObject({ analyticsOn: false, homeCurrency: 'EUR', rateToYen: 161.5 });
});

test.each([
  ['a block of zero bytes', '\0'.repeat(512)],
  ['a lost quotation mark', 'settings"'],
])('%s after the legs leaves every trip', (_name, garbledText) => {
  const recovery = findRecovery(INTACT_TEXT.replace('"settings"', garbledText));
  expect([formatTrips(recovery), recovery.losses[0]]).toEqual(['Spring 1 2, Autumn 3', { kind: 'end_of_data' }]);
});

test('a number that is cut short is not taken for the value', () => {
  const { otherData } = findRecovery(INTACT_TEXT.slice(0, INTACT_TEXT.indexOf('161.5') + 2));
  expect(otherData.settings.rateToYen).toBeNull();
});

test.each([
  [1, fixtureV1],
  [2, fixtureV2],
])('the trips of format version %i are recovered with every field', (_version, fixture) => {
  const recovery = findRecovery(JSON.stringify({ ...fixture, guideProgress: null }));
  expect(serializeBackup(buildRecoveredData(recovery, createTestServices()))).toBe(
    serializeBackup(parseSavedData(JSON.stringify(fixture)).savedData),
  );
});

test.each(['', 'null', '{"trips":', 'not JSON'])('nothing is recovered from %j', (text) => {
  expect(findRecovery(text)).toBeNull();
});

test('text that is cut off anywhere keeps each leg that ends before the cut', () => {
  for (let length = INTACT_TEXT.indexOf('"legsByTripId"'); length < INTACT_TEXT.length; length++) {
    const text = INTACT_TEXT.slice(0, length);
    const { trips, losses } = findRecovery(text);
    const completeLegCount = text.match(/"isCoveredByPass":false[^}]*\}/g)?.length ?? 0;
    expect(trips.flatMap(({ legs }) => legs).length).toBeGreaterThanOrEqual(completeLegCount);
    expect(losses[0]).toEqual({ kind: 'end_of_data' });
  }
});

test('any one bad value leaves data that the next launch opens, with at most one trip fewer', () => {
  const paths = listPaths(fixtureV2).filter((path) => path.join() !== 'trips');
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.jsonValue({ maxDepth: 1 }), (path, value) => {
      const setValue = (json) => (path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value);
      const recovery = findRecovery(damageData(setValue, JSON.stringify(fixtureV2)));
      const { savedData } = parseSavedData(serializeSavedData(buildRecoveredData(recovery, createTestServices())));
      expect(savedData.trips.length).toBeGreaterThanOrEqual(fixtureV2.trips.length - 1);
    }),
    { seed: 4, numRuns: 400 },
  );
});
