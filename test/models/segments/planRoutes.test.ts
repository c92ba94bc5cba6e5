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
  const ordinaryRoutes = listRoutes('kyoto', 'osaka').filter(
    ({ rides }) => rides.length === 1 && !rides[0].service.hasSurcharge,
  );
  expect(ordinaryRoutes.map(formatSegmentId)).toEqual(['kyoto~special-rapid~osaka']);
});
