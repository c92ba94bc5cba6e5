import stationHints from '@/assets/content/stationHints.json';
import { findStation, getStation } from '@/models/content/network';
import { getCityName } from '@/models/content/search/cities';
import { listNearestStations } from '@/models/content/search/nearestStations';
import { searchStations } from '@/models/content/search/searchStations';
import { PLACES } from '@/models/content/search/places';

test('every name and alias of a place ranks its first station in the top three', () => {
  const missedNames = PLACES.flatMap(({ nameEn, aliases = [], stationIds }) =>
    [nameEn, ...aliases].filter(
      (name) =>
        !searchStations(name)
          .slice(0, 3)
          .some(({ station }) => station.id === stationIds[0]),
    ),
  );
  expect(missedNames).toEqual([]);
});

test('every hint belongs to a station', () => {
  expect(Object.keys(stationHints).filter((stationId) => !findStation(stationId))).toEqual([]);
});

test.each([
  ['umeda', 'Osaka'],
  ['namba', 'Osaka'],
  ['shin-osaka', 'Osaka'],
  ['hakata', 'Fukuoka'],
  ['kokura', 'Kitakyushu'],
  ['sannomiya', 'Kobe'],
  ['saga-arashiyama', 'Kyoto'],
  ['uji-jr', 'Uji'],
  ['shinjuku', 'Tokyo'],
  ['gora', 'Hakone'],
  ['fukuchiyama', 'Kyoto Prefecture'],
])('%s is in %s', (stationId, expectedName) => {
  expect(getCityName(getStation(stationId))).toBe(expectedName);
});

test('the nearest station to Senso-ji is Asakusa', () => {
  expect(listNearestStations({ lat: 35.7148, lon: 139.7967 })[0].station.id).toBe('asakusa');
});

test('the nearest stations exclude destinations without fares', () => {
  const stationIds = listNearestStations(getStation('shirakawa-go')).map(({ station }) => station.id);
  expect(stationIds).not.toContain('shirakawa-go');
});
