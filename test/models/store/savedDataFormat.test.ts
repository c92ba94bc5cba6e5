import * as fc from 'fast-check';

import { DATA_VERSION } from '@/constants/dataVersion';
import { parseSavedData, serializeSavedData } from '@/models/store/savedDataFormat';
import fixtureV1 from '@/test/fixtures/saved-data-v1.json';
import fixtureV2 from '@/test/fixtures/saved-data-v2.json';
import { buildLeg, buildOwnFareLeg, buildSavedData, buildStoredText, buildTrip } from '@/test/support/savedData';

const fixtureText = JSON.stringify(fixtureV1);

test('format version 1 parses with every field intact', () => {
  const { formatVersion, ...savedData } = fixtureV1;
  const trips = savedData.trips.map(({ allowsRerouting, ...fields }) => fields);
  expect(parseSavedData(fixtureText)).toMatchObject({ kind: 'parsed', savedData: { ...savedData, trips } });
});

test('the rerouting switch of format version 1 becomes a preference', () => {
  const { trips } = parseSavedData(fixtureText).savedData;
  expect(trips.map(({ preference }) => preference)).toEqual(['keep_routes', 'balanced']);
});

test('format version 2 parses with every field intact', () => {
  const { formatVersion, ...savedData } = fixtureV2;
  expect(parseSavedData(JSON.stringify(fixtureV2))).toEqual({ kind: 'parsed', savedData });
});

test('data outside the current limits, dates and content still parses', () => {
  const trip = buildTrip({ name: 'x'.repeat(500), startDate: '2019-01-01', adults: 99 });
  const leg = buildLeg({
    kind: 'route',
    fromStationId: 'a',
    toStationId: 'b',
    segmentId: 'a~removed~b',
    seat: 'green',
  });
  expect(parseSavedData(buildStoredText({ trips: [trip], legs: [leg] })).kind).toBe('parsed');
});

test('the serialized text is the plain JSON of the data, whatever its ids and names hold', () => {
  const textArbitrary = fc.string({ unit: 'binary', minLength: 1 });
  fc.assert(
    fc.property(fc.oneof(textArbitrary, fc.constant('"\\')), textArbitrary, (id, name) => {
      const savedData = buildSavedData({
        trips: [buildTrip({ id, name }), buildTrip()],
        legs: [buildOwnFareLeg({ tripId: id, note: name })],
        settings: { dataVersion: DATA_VERSION },
      });
      expect(serializeSavedData(savedData)).toBe(JSON.stringify({ formatVersion: 2, ...savedData }));
    }),
    { seed: 16 },
  );
});

test('serializing records the current data version', () => {
  const text = serializeSavedData(buildSavedData({ settings: { dataVersion: '2020.01' } }));
  expect(JSON.parse(text).settings.dataVersion).toBe(DATA_VERSION);
});

test('a higher format version is newer, whatever its shape', () => {
  expect(parseSavedData('{"formatVersion":999,"journeys":{}}')).toEqual({ kind: 'newer' });
});

test.each([
  ['empty text', ''],
  ['truncated JSON', fixtureText.slice(0, -20)],
  ['JSON null', 'null'],
  ['a JSON array', '[]'],
  ['a missing format version', JSON.stringify({ ...fixtureV1, formatVersion: undefined })],
  ['a slice of the wrong type', JSON.stringify({ ...fixtureV1, trips: {} })],
  ['an impossible date', fixtureText.replace('2027-02-05', '2027-02-30')],
])('%s is corrupt', (_name, text) => {
  expect(parseSavedData(text)).toEqual({ kind: 'corrupt' });
});
