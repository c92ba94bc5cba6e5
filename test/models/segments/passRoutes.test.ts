import { PASSES } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import { createPreferredRouteFinder } from '@/models/routing/preferredRoutes';
import { searchPassRoutes, searchPassScope } from '@/models/segments/passRoutes';
import { formatSegmentId } from '@/models/segments/segmentId';
import { runTask } from '@/utils/task';

test.each([
  ['karuizawa', 'nikko', 188],
  ['asakusa', 'yokohama', 90],
  ['kyoto', 'hiroshima', 160],
])('%s to %s has the routes that trying every pass gives', (fromStationId, toStationId, maxMinutes) => {
  const query = { fromStationId, toStationId, maxMinutes };
  const scope = runTask(searchPassScope(query));
  // A finder of its own keeps a pass from sharing another's search.
  const expectedRoutes = PASSES.flatMap((pass) => createPreferredRouteFinder(query, scope)(getPassFilter(pass)) ?? []);
  expect(new Set(runTask(searchPassRoutes(query)).map(formatSegmentId))).toEqual(
    new Set(expectedRoutes.map(formatSegmentId)),
  );
});

test('a pass for the Osaka area gets the rapid train as far as it reaches', () => {
  const routes = runTask(searchPassRoutes({ fromStationId: 'kyoto', toStationId: 'okayama', maxMinutes: 130 }));
  expect(routes.map(formatSegmentId)).toContainEqual(expect.stringContaining('kyoto~special-rapid~himeji'));
});
