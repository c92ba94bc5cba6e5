import { searchCorridor } from '@/models/routing/corridor';
import { getRunningTenthsKm } from '@/models/routing/patterns';
import { createScope } from '@/models/routing/scope';
import { createTimedScope } from '@/models/routing/timedScope';
import { createTradeOffFinder } from '@/models/routing/tradeOffs';
import { runTask } from '@/utils/task';

const PAIRS = [
  ['narita-airport-terminal-1', 'ueno'],
  ['kyoto', 'himeji'],
  ['hakata', 'nagasaki'],
];

/** ¥10 a km, or ¥40 with a surcharge. */
const getYenPerTenthKm = ({ pattern }) => (pattern.service.hasSurcharge ? 4 : 1);

function getDistanceFares(run) {
  const endYen = run.stops.map(({ offset }) => getRunningTenthsKm(run.pattern, 0, offset) * getYenPerTenthKm(run));
  return { startYen: endYen.map((yen) => -yen), endYen, entryYen: endYen.map(() => 0) };
}

function search(fromStationId, toStationId, maxMinutes, getFares = getDistanceFares) {
  const ends = { fromStationId, toStationId };
  const scope = createTimedScope(createScope(runTask(searchCorridor(ends))), maxMinutes);
  return { scope, tradeOffs: createTradeOffFinder(ends, scope)(getFares) };
}

/** Tries every path of `scope`. */
function findLowestCost(scope, getEdgeCost, vertexIndex = scope.vertexCount - 1) {
  const edges = scope.edges.filter((edge) => edge.toIndex === vertexIndex);
  const costs = edges.map((edge) => getEdgeCost(edge) + findLowestCost(scope, getEdgeCost, edge.fromIndex));
  return vertexIndex === 0 ? 0 : Math.min(...costs);
}

test.each(PAIRS)(
  'from %s to %s, the best path at any value of time from ¥7.5 to ¥60 a minute is a trade-off',
  (...ends) => {
    const { scope, tradeOffs } = search(...ends, 1000);
    for (const secondsPerYen of [1, 4, 8]) {
      const getEdgeYen = ({ ride }) => (ride ? ride.tenthsKm * getYenPerTenthKm(ride.directedRun.run) : 0);
      const expectedCost = findLowestCost(scope, (edge) => edge.effortSeconds + getEdgeYen(edge) * secondsPerYen);
      expect(Math.min(...tradeOffs.map(({ effortSeconds, yen }) => effortSeconds + yen * secondsPerYen))).toBe(
        expectedCost,
      );
    }
  },
);

test.each(PAIRS)('from %s to %s, a trade-off takes the time of its route, apart from rounding', (...ends) => {
  const errors = search(...ends, 1000).tradeOffs.map(({ seconds, getRoute }) =>
    Math.abs(seconds / 60 - getRoute().minutes),
  );
  expect(errors.length).toBeGreaterThan(0);
  expect(Math.max(...errors)).toBeLessThan(2);
});

test('a time limit leaves only the dearer, faster path', () => {
  const listTrainIds = (maxMinutes) =>
    search('narita-airport-terminal-1', 'nippori', maxMinutes).tradeOffs.map(
      ({ getRoute }) => getRoute().rides[0].service.trainId,
    );
  expect(listTrainIds(50)).toEqual(['skyliner']);
  expect(listTrainIds(100)).toContain(null);
});

test('a change within one fare system pays no second entry charge', () => {
  const getFlatFares = ({ stops }) => ({
    startYen: stops.map(() => 100),
    endYen: stops.map(() => 100),
    entryYen: stops.map(() => 200),
  });
  const { tradeOffs } = search('kitaoji', 'nijojo-mae', 30, getFlatFares);
  expect(tradeOffs).toMatchObject([{ rideCount: 2, yen: 200 }]);
});
