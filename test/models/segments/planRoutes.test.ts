import * as fc from 'fast-check';

import { getNetwork } from '@/models/content/network';
import { listCandidateRoutes } from '@/models/segments/candidates';
import { searchPlanRoutes } from '@/models/segments/planRoutes';
import { formatSegmentId } from '@/models/segments/segmentId';
import { runTask } from '@/utils/task';

/** Searches in place of the recommended route, with the 45 minutes that a plan may add. */
function listRoutes(fromStationId, toStationId, options = {}) {
  const ends = { fromStationId, toStationId };
  const [{ minutes }] = listCandidateRoutes(ends);
  return runTask(searchPlanRoutes({ ...ends, ownMinutes: minutes, maxMinutes: minutes + 45, ...options }));
}

const listIds = (...args) => listRoutes(...args).map(formatSegmentId);

test('a pass for the Osaka area gets the rapid train as far as it reaches', () => {
  expect(listIds('kyoto', 'okayama', { maxMinutes: 130 })).toContainEqual(
    expect.stringContaining('kyoto~special-rapid~himeji'),
  );
});

test('each railway’s pass gets its own line, to whichever station of a place that serves', () => {
  const routes = listRoutes('kyoto', 'nara', { otherToStationIds: ['kintetsu-nara'] });
  expect(routes.map((route) => route.toStationId)).toEqual(expect.arrayContaining(['nara', 'kintetsu-nara']));
});

test('a pass replaces several rides of the best route at once', () => {
  const isOnNationalPass = ({ service, sections: [{ operator }] }) =>
    (operator.group === 'jr' || operator.id === 'tokyo-monorail') && !['nozomi', 'mizuho'].includes(service.trainId);
  const routes = listRoutes('haneda-airport-terminal-3', 'hiroshima');
  expect(routes.some(({ rides }) => rides.every(isOnNationalPass))).toBe(true);
});

test('the national pass gets the long way round a highway bus', () => {
  expect(listIds('sannomiya', 'ikenotani')).toContainEqual(expect.stringContaining('marine-liner'));
});

test('lists the cheap slow train only if it is within the time limit', () => {
  const ridesMainLine = (maxMinutes) =>
    listIds('narita-airport-terminal-1', 'nippori', { maxMinutes }).join().includes('keisei-limited-express');
  expect([50, 100].map(ridesMainLine)).toEqual([false, true]);
});

test('lists a bus that few visitors take if it saves enough', () => {
  expect(listIds('narita-airport-terminal-1', 'tokyo')).toContainEqual(expect.stringContaining('airport-tokyo-bus'));
});

test('lists the cheaper airport express for a leg that must keep one', () => {
  const ids = listIds('narita-airport-terminal-1', 'tokyo', { hasAirportExpress: true });
  expect(ids).toContainEqual(expect.stringContaining('skyliner'));
});

test('lists no slower train on the same track at the same fare', () => {
  expect(listIds('kyoto', 'himeji')).not.toContainEqual(expect.stringContaining('kyoto~local.jr-kyoto~'));
});

test('lists every route within the time limit from which the offered ways are chosen', () => {
  const stationId = fc.constantFrom(...getNetwork().stations.keys());
  const property = fc.property(fc.noBias(fc.uniqueArray(stationId, { minLength: 2, maxLength: 2 })), (stationIds) => {
    const [fromStationId, toStationId] = stationIds.sort();
    const offeredRoutes = listCandidateRoutes({ fromStationId, toStationId }).filter(({ rides }) => rides.length > 0);
    fc.pre(offeredRoutes.length > 0);
    const maxMinutes = Math.max(...offeredRoutes.map(({ minutes }) => minutes));
    expect(listIds(fromStationId, toStationId, { maxMinutes })).toEqual(
      expect.arrayContaining(offeredRoutes.map(formatSegmentId)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
