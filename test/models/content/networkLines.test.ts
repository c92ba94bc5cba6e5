import transferFile from '@/assets/content/transfers.json';
import { getNetwork, getStation } from '@/models/content/network';
import { getDistanceKm } from '@/utils/distance';

const lines = [...getNetwork().lines.values()];
const stations = [...getNetwork().stations.values()];
const sections = lines.flatMap((line) => line.forwardSections);

const describeSection = (section) => `${section.line.id}: ${section.fromStationId} to ${section.toStationId}`;
const listMatchingSections = (predicate) => sections.filter(predicate).map(describeSection);
const listIds = (records) => records.map((record) => record.id);
const getStraightKm = (section) => getDistanceKm(getStation(section.fromStationId), getStation(section.toStationId));

describe('distances', () => {
  test('start at zero on every line', () => {
    expect(listIds(lines.filter((line) => line.stops[0].tenthsKm !== 0))).toEqual([]);
  });

  test('increase strictly along every line', () => {
    expect(listMatchingSections((section) => section.tenthsKm <= 0 || section.fareTenthsKm <= 0)).toEqual([]);
  });

  // Shinkansen and ferry distances are nominal, and a position is not the centre of its platform.
  test('are at most 1 km shorter than the straight line between the stations', () => {
    const isNominal = (section) => ['shinkansen', 'ferry'].includes(section.line.mode);
    const isTooShort = (section) => section.tenthsKm / 10 < getStraightKm(section) - 1;
    expect(listMatchingSections((section) => !isNominal(section) && isTooShort(section))).toEqual([]);
  });

  test('are at most twice the straight line plus 4 km, as on a switchback', () => {
    expect(listMatchingSections((section) => section.tenthsKm / 10 > 2 * getStraightKm(section) + 4)).toEqual([]);
  });

  test('of a local-class section convert at 1.1, within rounding', () => {
    const isMisconverted = (section) => Math.abs(section.fareTenthsKm - section.tenthsKm * 1.1) > 1.5;
    expect(listMatchingSections((section) => section.isLocalClass && isMisconverted(section))).toEqual([]);
  });

  test.each([
    ['shinkansen-tokaido', 552.6],
    ['shinkansen-tohoku', 713.7],
    ['jr-yamanote', 34.5],
    ['jr-osaka-loop', 21.7],
    ['jr-takayama', 225.8],
    ['jr-furano', 54.8],
    ['jr-soya', 259.4],
    ['jr-sekisho', 132.4],
    ['jr-gotemba', 60.2],
    ['jr-sangu', 29.1],
    ['jr-bantan', 65.7],
    ['jr-hakubi', 138.4],
    ['jr-kure', 87],
    ['jr-yamaguchi', 93.9],
    ['jr-kotoku', 74.5],
    ['jr-hohi', 148],
    ['jr-omura', 47.6],
    ['tokyo-monorail', 17.8],
    ['fujikyu', 26.6],
  ])('of %s add up to its published length, %d km', (lineId, expectedKm) => {
    expect(getNetwork().lines.get(lineId).stops.at(-1).tenthsKm / 10).toBe(expectedKm);
  });
});

describe('lines', () => {
  test('end at their first station exactly when they are loops', () => {
    const isClosed = (line) => line.stops[0].stationId === line.stops.at(-1).stationId;
    expect(listIds(lines.filter(isClosed))).toEqual(listIds(lines.filter((line) => line.isLoop)));
  });

  test('have local-class sections only on JR', () => {
    expect(listMatchingSections((section) => section.isLocalClass && section.operator.group !== 'jr')).toEqual([]);
  });
});

describe('stations', () => {
  test('on a line are all reachable from Tokyo, except those of Okinawa', () => {
    // A Set iterates over the entries added during iteration, which makes this a breadth-first search.
    const reachedIds = new Set(['tokyo']);
    for (const stationId of reachedIds) {
      const lineStopIds = getStation(stationId).lines.flatMap((line) => line.stops.map((stop) => stop.stationId));
      const walks = transferFile.walks.filter((walk) => walk.stationIds.includes(stationId));
      for (const id of [...lineStopIds, ...walks.flatMap((walk) => walk.stationIds)]) reachedIds.add(id);
    }
    const unreachedStations = stations.filter((station) => station.lines.length > 0 && !reachedIds.has(station.id));
    expect(listIds(unreachedStations.filter((station) => station.prefecture !== 'Okinawa'))).toEqual([]);
  });

  test('are each on a line', () => {
    expect(listIds(stations.filter((station) => station.lines.length === 0))).toEqual([]);
  });
});
