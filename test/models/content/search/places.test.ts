import {
  findCity,
  findLastStretch,
  findPlace,
  findStation,
  getLocality,
  getStation,
  isBase,
  listChoiceStationIds,
  listNearestStations,
} from '@/models/content';
import { places, prefecturesById, stationHints } from '@/models/content/loader/places';
import { translatedNames } from '@/models/content/loader/search';
import { getNetwork } from '@/models/content/network';
import placeIds from '@/test/fixtures/place-ids.json';
import { getDistanceKm } from '@/utils/distance';
import { getNameId } from '@/utils/nameId';

/** About half an hour on foot. */
const MAX_WALK_KM = 2;
const MAX_REGION_RADIUS_KM = 30;

const stations = [...getNetwork().stations.values()];

function listDistantStations(selectedPlaces, getLimitKm) {
  return selectedPlaces.flatMap((place) =>
    place.stationIds
      .filter((stationId) => getDistanceKm(place, getStation(stationId)) > getLimitKm(place))
      .map((stationId) => `${place.id}: ${stationId}`),
  );
}

describe('the content', () => {
  const reachedPlaces = places.filter((place) => !place.onward);

  // Trips store place ids, so the fixture is append-only.
  test('keeps every place id that a trip can have stored', () => {
    expect(placeIds.filter((id) => !findPlace(id))).toEqual([]);
  });

  test('has each of its place ids once in test/fixtures/place-ids.json', () => {
    expect(places.map(({ id }) => id).sort()).toEqual([...new Set(placeIds)].sort());
  });

  test('names only stations that exist', () => {
    const stationIds = [...places.flatMap((place) => place.stationIds), ...Object.keys(stationHints)];
    expect(stationIds.filter((stationId) => !findStation(stationId))).toEqual([]);
  });

  test('translates only names that exist', () => {
    const records = [...places, ...stations, ...prefecturesById.values()];
    const names = new Set(records.flatMap((record) => [record.nameJa, getNameId(record)]));
    expect(
      Object.values(translatedNames)
        .flatMap(Object.keys)
        .filter((name) => !names.has(name)),
    ).toEqual([]);
  });

  test('has the prefecture of every station', () => {
    expect(stations.filter(({ prefecture }) => !prefecturesById.has(prefecture)).map(({ id }) => id)).toEqual([]);
  });

  test('has at least 800 sights and districts', () => {
    expect(places.filter((place) => !isBase(place)).length).toBeGreaterThanOrEqual(800);
  });

  test('puts each sight, district and airport within a walk of all its stations, unless it has an onward mode', () => {
    const points = reachedPlaces.filter((place) => !isBase(place) || place.kind === 'airport');
    expect(listDistantStations(points, () => MAX_WALK_KM)).toEqual([]);
  });

  test('puts the stations of a city or resort inside it, or within a walk of it', () => {
    const towns = reachedPlaces.filter(({ kind }) => kind === 'city' || kind === 'resort');
    expect(listDistantStations(towns, ({ radiusKm = 0 }) => Math.max(radiusKm, MAX_WALK_KM))).toEqual([]);
  });

  test('gives no onward mode to a place that has a stop of its own', () => {
    const hasOwnStop = (place) => listNearestStations(place)[0].distanceKm < 0.25;
    expect(places.filter((place) => place.onward && hasOwnStop(place)).map(({ id }) => id)).toEqual([]);
  });

  test('puts the stations of a region near its position', () => {
    const regions = reachedPlaces.filter(({ kind }) => kind === 'region');
    expect(listDistantStations(regions, () => MAX_REGION_RADIUS_KM)).toEqual([]);
  });
});

test.each([
  ['umeda', 'Osaka'],
  ['shin-osaka', 'Osaka'],
  ['hakata', 'Fukuoka'],
  ['kokura', 'Kitakyushu'],
  ['sannomiya', 'Kobe'],
  ['saga-arashiyama', 'Kyoto'],
  ['uji-jr', 'Uji'],
  ['shinjuku', 'Tokyo'],
  ['gora', 'Hakone'],
  ['togendai', 'Hakone'],
  ['fukuchiyama', 'Kyoto Prefecture'],
])('%s is in %s', (stationId, expectedName) => {
  expect(getLocality(getStation(stationId)).nameEn).toBe(expectedName);
});

test('the city of a station is the place of that name', () => {
  expect(findCity(getStation('hakata'))).toBe(findPlace('fukuoka'));
});

describe('the last stretch', () => {
  test('is reported for a place beyond the network', () => {
    expect(findLastStretch({ stationId: 'naha-airport', placeId: 'ishigaki-island' }).mode).toBe('flight');
  });

  test.each([
    ['a sight that is a walk from its stop', { stationId: 'asakusa', placeId: 'senso-ji' }],
    ['a station', { stationId: 'naha-airport' }],
    ['an unknown place', { stationId: 'asakusa', placeId: 'atlantis' }],
  ])('is absent for %s', (_kind, choice) => {
    expect(findLastStretch(choice)).toBeNull();
  });
});

test.each([
  ['either station of Nikko', { stationId: 'tobu-nikko', placeId: 'nikko' }, ['tobu-nikko', 'nikko']],
  ['only a chosen station', { stationId: 'nikko' }, ['nikko']],
  [
    'only the chosen terminal',
    { stationId: 'haneda-airport-terminal-3', placeId: 'haneda-airport' },
    ['haneda-airport-terminal-3'],
  ],
])('a leg may use %s', (_rule, choice, expectedIds) => {
  expect(listChoiceStationIds(choice)).toEqual(expectedIds);
});

test('the nearest station to Kaminarimon is Asakusa', () => {
  expect(listNearestStations({ lat: 35.7111, lon: 139.7964 })[0].station.id).toBe('asakusa');
});

test('the nearest stations are the first eight of all stations by distance', () => {
  const position = { lat: 34.9949, lon: 135.785 };
  const distancesKm = stations
    .map((station) => getDistanceKm(position, station))
    .sort((first, second) => first - second);
  expect(listNearestStations(position).map(({ distanceKm }) => distanceKm)).toEqual(distancesKm.slice(0, 8));
});
