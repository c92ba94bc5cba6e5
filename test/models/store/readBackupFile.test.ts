import { joinDamagedCopies } from '@/models/store/damagedData';
import { readBackupFile } from '@/models/store/readBackupFile';
import backupV1 from '@/test/fixtures/backup-v1.json';
import backupV2 from '@/test/fixtures/backup-v2.json';
import { buildOwnFareLeg, buildStoredText, buildTrip } from '@/test/support/savedData';
import { buildPickedFile } from '@/test/support/testStore';

const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);
const LOOPING_SEGMENT_ID = `tokyo${'~local.jr-yamanote~ueno~local.jr-yamanote~tokyo'.repeat(200)}`;
const ROUTE = { kind: 'route', fromStationId: 'tokyo', toStationId: 'ueno', segmentId: 'a-route', seat: 'reserved' };
const PASS = { kind: 'pass', productId: 'a-pass', startDate: '2027-02-05', isBought: true };

const readText = (text: string) => readBackupFile(buildPickedFile(text));
const readTrips = (trips: object[]) => readText(JSON.stringify({ ...backupV2, trips }));
const buildDamagedCopy = (name: string) =>
  buildStoredText({ trips: [buildTrip({ name })], legs: [buildOwnFareLeg()], guideProgress: { 'a-guide': [null] } });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['Windows line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['no indentation', JSON.stringify(backupV1)],
])('%s makes no difference', async (_name, text) => {
  expect(await readText(text)).toEqual({ ...(await readText(BACKUP_TEXT)), kind: 'read', losses: [] });
});

describe('a file is refused', () => {
  test.each([
    ['if it is empty', ' \n', 'empty'],
    ['if it is a spreadsheet', 'from,to\nTokyo,Kyoto', 'other_format'],
    ['if it is other JSON', '{"trips":[]}', 'other_format'],
    ['if it is cut off before its first trip', BACKUP_TEXT.slice(0, 90), 'damaged'],
    ['if it has a syntax error', BACKUP_TEXT.replace('"adults":', '"adults"'), 'damaged'],
    ['if it is a newer backup', JSON.stringify({ ...backupV1, formatVersion: 999 }), 'newer'],
    ['if it is newer saved data', '{"formatVersion":999,"trips":[]}', 'newer'],
  ])('%s', async (_name, text, expectedReason) => {
    expect(await readText(text)).toEqual({ kind: 'file_refused', reason: expectedReason });
  });

  test.each([
    ['101 trips', Array(101).fill({})],
    ['a trip of 201 legs', [{ legs: Array(201).fill({}) }]],
  ])('if it holds %s', async (_name, trips) => {
    expect((await readTrips(trips)).reason).toBe('over_limits');
  });

  test('without being read if it is too large', async () => {
    const file = { byteCount: 5_000_001, readText: jest.fn() };
    expect((await readBackupFile(file)).reason).toBe('too_large');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('without being parsed if it holds 4.8 MB of empty legs', async () => {
    const text = `{"format":"tabifare-backup","formatVersion":2,"trips":[{"legs":[${'{},'.repeat(1_600_000)}{}]}]}`;
    const parseJson = jest.spyOn(JSON, 'parse');
    expect((await readText(text)).reason).toBe('over_limits');
    expect(parseJson).not.toHaveBeenCalled();
  });
});

describe('an invalid part is left out and listed', () => {
  const lostSixthLeg = { kind: 'legs', tripName: 'Family trip 日本', legNumbers: [6] };

  test.each([
    ['an impossible date', BACKUP_TEXT.replace('2027-02-11', '2027-02-30'), lostSixthLeg],
    ['a date in another century', BACKUP_TEXT.replace('2027-02-11', '2207-02-11'), lostSixthLeg],
    ['a fare above the limit', BACKUP_TEXT.replace('1500', '1000001'), lostSixthLeg],
    [
      'no adults',
      BACKUP_TEXT.replace('"adults": 1', '"adults": 0'),
      { kind: 'trip_details', tripName: 'Autumn ideas' },
    ],
    ['a rate of zero', BACKUP_TEXT.replace('161.5', '0'), { kind: 'currency' }],
    ['a null starred phrase', BACKUP_TEXT.replace('"lost-ticket"', 'null'), { kind: 'starred_phrases' }],
  ])('%s', async (_name, text, expectedLoss) => {
    const { backup, losses } = await readText(text);
    expect([backup.trips.length, losses]).toEqual([2, [expectedLoss]]);
  });

  test.each([
    ['a segment id that loops 200 times', { ...ROUTE, segmentId: LOOPING_SEGMENT_ID }, 'legs'],
    ['a planned segment id that loops 200 times', { ...ROUTE, plannedSegmentId: LOOPING_SEGMENT_ID }, 'leg_details'],
    ['an overlong station id', { ...ROUTE, toStationId: 'x'.repeat(101) }, 'legs'],
    ['an overlong endpoint name', { to: { stationId: null, name: 'x'.repeat(201) } }, 'legs'],
    ['an overlong place id', { toPlaceId: 'x'.repeat(101) }, 'leg_details'],
    ['an overlong note', { note: 'x'.repeat(1001) }, 'leg_details'],
    ['an overlong seat number', { seatNumber: 'x'.repeat(101) }, 'leg_details'],
    ['an impossible departure time', { departureTime: '25:61' }, 'leg_details'],
  ])('%s', async (_name, legFields, expectedKind) => {
    const { backup, losses } = await readTrips([{ ...buildTrip(), legs: [buildOwnFareLeg(legFields)] }]);
    expect(losses).toMatchObject([{ kind: expectedKind }]);
    expect(backup.trips[0].legs).not.toMatchObject([legFields]);
  });

  test.each([
    ['1,001 purchases', { purchases: Array(1001).fill(PASS) }],
    ['a purchase in another century', { purchases: [{ ...PASS, startDate: '2207-02-05' }] }],
    [
      'a ticket that loops 200 times',
      { purchases: [{ ...PASS, kind: 'stopover_ticket', segmentIds: [LOOPING_SEGMENT_ID] }] },
    ],
    ['1,001 ticks', { checklistTicks: { ...Array(1001).fill('') } }],
    ['an overlong tick', { checklistTicks: { item: 'x'.repeat(4001) } }],
    ['a million under-sixes', { infants: 1_000_000 }],
  ])('%s', async (_name, tripFields) => {
    const { backup, losses } = await readTrips([{ ...buildTrip(tripFields), legs: [] }]);
    expect(losses).toEqual([{ kind: 'trip_details', tripName: 'Spring' }]);
    expect(backup.trips[0]).not.toMatchObject(tripFields);
  });

  test('the end of a file that is cut off', async () => {
    const { backup, losses } = await readText(BACKUP_TEXT.slice(0, BACKUP_TEXT.indexOf('Family trip')));
    expect([backup.trips.map(({ name }) => name), losses[0]]).toEqual([['Autumn ideas'], { kind: 'end_of_data' }]);
  });
});

describe('exported damaged data', () => {
  test('gives its intact trips with their legs', async () => {
    const { backup } = await readText(buildDamagedCopy('Spring'));
    expect(backup.trips).toMatchObject([{ name: 'Spring', legs: [{ fareYen: 2800 }] }]);
  });

  test('gives the trips of every kept copy', async () => {
    const copies = [buildDamagedCopy('Spring').slice(0, -30), buildDamagedCopy('Autumn')];
    const { backup } = await readText(joinDamagedCopies(copies));
    expect(backup.trips.map(({ name }) => name)).toEqual(['Spring', 'Autumn']);
  });

  test('lists a copy in which nothing can be read', async () => {
    const { losses } = await readText(joinDamagedCopies(['not JSON', buildDamagedCopy('Autumn')]));
    expect(losses).toContainEqual({ kind: 'copy' });
  });
});
