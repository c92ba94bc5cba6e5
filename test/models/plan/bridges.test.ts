import * as fc from 'fast-check';

import { findRoute } from '@/models/routing/findRoute';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { findBridgeTrack, getDistanceFinder } from '@/models/tariff/stopovers/bridges';
import { getJunctionGraph } from '@/models/tariff/stopovers/junctionGraph';

const isJr = (_service, { operator, line }) => operator.group === 'jr' && !line.link;

const stationArbitrary = fc.noBias(fc.constantFrom(...getJunctionGraph().patternsByStationId.keys()));
const PAIRS = fc.sample(fc.uniqueArray(stationArbitrary, { minLength: 2, maxLength: 2 }), { seed: 1, numRuns: 20 });

test.each([
  ['between two junctions', 'kyoto', 'shin-osaka', 390],
  ['between two stations of one branch', 'tofukuji', 'inari', 16],
  ['round a loop line', 'gotanda', 'harajuku', 55],
  ['to a station that only the shinkansen serves', 'kyoto', 'shin-kobe', 759],
  ['along parallel lines', 'okayama', 'hiroshima', 1613],
])('a bridge %s is one ride of the published length', (_name, fromId, toId, expectedTenthsKm) => {
  const { rides } = findBridgeTrack(fromId, toId);
  expect([rides.length, sumRideTenthsKm(rides)]).toEqual([1, expectedTenthsKm]);
});

test('there is no bridge to a station without JR trains', () => {
  expect(findBridgeTrack('kyoto', 'namba-nankai')).toBeNull();
});

test.each(PAIRS)('the track of the bridge from %s to %s has its ends and its length', (fromId, toId) => {
  const { stationIds, totalTenthsKm } = findBridgeTrack(fromId, toId);
  expect([stationIds[0], stationIds.at(-1), totalTenthsKm]).toEqual([fromId, toId, getDistanceFinder(fromId)(toId)]);
});

test('no JR route without a walk is shorter than the bridge', () => {
  const shorterPairs = PAIRS.filter(([fromStationId, toStationId]) => {
    const { rides } = findRoute({ fromStationId, toStationId, goal: 'shortest', allowedRides: isJr });
    const arrivalIds = [fromStationId, ...rides.map((ride) => ride.toStationId)];
    const hasWalk = arrivalIds.some((stationId, index) => stationId !== (rides[index]?.fromStationId ?? toStationId));
    return !hasWalk && sumRideTenthsKm(rides) < getDistanceFinder(fromStationId)(toStationId);
  });
  expect(shorterPairs).toEqual([]);
});
