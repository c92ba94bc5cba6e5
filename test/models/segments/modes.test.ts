import { findPlaceSegments, reverseSegmentId } from '@/models/segments';
import { listTravelModes } from '@/models/segments/modeRoutes';
import { parseSegmentId } from '@/models/segments/segmentId';

import { getRecommended, listSegments, listServiceIds, NARITA, OPTIONS } from './ask';

const SUMMER = { date: '2027-06-07' };

test.each([
  ['matsumoto', 'takayama', 4400],
  ['takayama', 'kanazawa', 4400],
  ['takayama', 'kamikochi', 1600 + 1500],
  ['tobu-nikko', 'chuzenji-onsen', 1250],
  ['okayama', 'naoshima-miyanoura', 590 + 370],
])('the usual way from %s to %s costs ¥%i', (fromId, toId, expectedYen) => {
  expect(getRecommended(fromId, toId, SUMMER).totalYen).toBe(expectedYen);
});

test.each([
  ['the Alpine Route', 'toyama', 'matsumoto', /murodo/],
  ['the Hakone ropeway', 'gora', 'gotemba', /ropeway/],
  ['two airport buses', 'kyoto', 'namba', /airport/],
])('does not offer %s as a short cut', (_name, fromId, toId, pattern) => {
  expect(listSegments(fromId, toId, SUMMER).flatMap(listServiceIds).join()).not.toMatch(pattern);
});

describe('mode', () => {
  test.each([
    ['bus', NARITA, 'tokyo', ['bus']],
    ['rail', 'shinjuku', 'kawaguchiko', ['rail']],
    ['ropeway', 'gora', 'moto-hakone', ['ropeway', 'ferry']],
    ['ropeway', 'toyama', 'matsumoto', ['rail', 'ropeway', 'bus']],
  ])('recommends a way by %s from %s to %s', (mode, fromId, toId, expectedModes) => {
    expect(listTravelModes(getRecommended(fromId, toId, { ...SUMMER, mode }).route)).toEqual(expectedModes);
  });

  test.each(['bus', 'ferry', 'tram', 'ropeway'])('keeps the usual way where %s would be a detour', (mode) => {
    expect(getRecommended('tokyo', 'niigata', { mode }).id).toBe(getRecommended('tokyo', 'niigata').id);
  });
});

describe('one-way lines', () => {
  test('the way back on a loop goes on round it', () => {
    const id = 'resort-gateway~disney-resort-line~tokyo-disneysea';
    const countStops = (segmentId) => parseSegmentId(segmentId).rides[0].stopIds.length;
    expect([countStops(id), countStops(reverseSegmentId(id))]).toEqual([4, 2]);
  });

  test('the way back from a line that is no loop takes another service', () => {
    expect(reverseSegmentId('shimin-hiroba~local.port-liner-loop~naka-koen')).toBe(
      'naka-koen~port-liner-local~shimin-hiroba',
    );
  });
});

describe('places with several stations', () => {
  const listDestinationIds = (fromStationIds, toStationIds) =>
    findPlaceSegments({ ...OPTIONS, fromStationIds, toStationIds }).choices.map(({ segment }) => segment.toStationId);

  test.each([
    ['tokyo', 'shin-osaka'],
    ['kyoto', 'osaka'],
  ])('from %s, Osaka is reached at %s', (fromId, expectedId) => {
    expect(listDestinationIds([fromId], ['osaka', 'shin-osaka'])[0]).toBe(expectedId);
  });

  test('a train that calls at two stations of a place is left at the usual one', () => {
    expect(listDestinationIds(['kyoto'], ['tokyo', 'shinagawa'])[0]).toBe('tokyo');
  });

  test('each way ends at its own railway’s station', () => {
    expect(new Set(listDestinationIds(['kyoto'], ['nara', 'kintetsu-nara']))).toEqual(
      new Set(['nara', 'kintetsu-nara']),
    );
  });

  test('a station of both places is not both ends', () => {
    expect(listDestinationIds(['shin-osaka'], ['osaka', 'shin-osaka'])[0]).toBe('osaka');
  });
});
