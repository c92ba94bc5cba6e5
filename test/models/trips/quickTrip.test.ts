import { COMMON_STOPS } from '@/constants/commonStops';
import { assessTrip, buildQuickTrip, createStop, listStopCities } from '@/models/trips';
import { listJourneys } from '@/models/trips/stops';

const assumptions = { startDate: '2027-03-05', adults: 1, children: 0, passClass: 'ordinary' };
const classicStops = ['narita-airport-terminal-1', 'tokyo', 'kyoto', 'hiroshima', 'osaka', 'tokyo'].map(createStop);

const createDayTrip = (stationId) => ({ ...createStop(stationId), isDayTrip: true });

function assessStops(stops) {
  const { legs, settings } = buildQuickTrip(stops, assumptions);
  return assessTrip(legs, { ...settings, today: settings.startDate });
}

function describeJourneys(stops) {
  return listJourneys(stops, '2027-03-01').map(
    ({ date, fromStationId, toStationId }) => `${date.slice(-2)} ${fromStationId}>${toStationId}`,
  );
}

test('an airport starts at no nights and a city at two', () => {
  expect(classicStops.map((stop) => stop.nights)).toEqual([0, 2, 2, 2, 2, 2]);
});

test('a day trip returns to its base on the day after arrival', () => {
  expect(describeJourneys([createStop('kyoto'), createDayTrip('nara'), createStop('tokyo')])).toEqual([
    '02 kyoto>nara',
    '02 nara>kyoto',
    '03 kyoto>tokyo',
  ]);
});

test('day trips never lengthen a stay', () => {
  const stops = [
    { ...createStop('kyoto'), nights: 1 },
    ...['nara', 'osaka', 'himeji'].map(createDayTrip),
    createStop('tokyo'),
  ];
  expect(describeJourneys(stops).at(-1)).toBe('02 kyoto>tokyo');
});

test('tapping the base again after a day trip adds no journey', () => {
  expect(describeJourneys([createStop('kyoto'), createDayTrip('nara'), createStop('kyoto')])).toHaveLength(2);
});

test('the classic stops cost 53,110 yen', () => {
  expect(assessStops(classicStops).verdict.payPerRideYen).toBe(53110);
});

test('the pass starts on the first shinkansen day when it cannot also cover the airport', () => {
  expect(buildQuickTrip(classicStops, assumptions).settings).toMatchObject({
    passDays: 7,
    passStartDate: '2027-03-07',
  });
});

test('a tour of every common stop has a verdict', () => {
  const stops = COMMON_STOPS.map(({ stationId }) => createStop(stationId));
  expect(assessStops(stops).kind).toBe('judged');
});

test('the cities of a trip leave out airports and repeats', () => {
  expect(listStopCities(classicStops).map(({ nameEn }) => nameEn)).toEqual(['Tokyo', 'Kyoto', 'Hiroshima', 'Osaka']);
});
