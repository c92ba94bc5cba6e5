import { findPass, PASSES } from '@/models/passes/catalog';
import { searchCorridor } from '@/models/routing/corridor';
import { getRunIndex } from '@/models/routing/runs';
import { createScope } from '@/models/routing/scope';
import { createTimedScope } from '@/models/routing/timedScope';
import { createTradeOffFinder } from '@/models/routing/tradeOffs';
import { getPrepaidFares, listDistinctPrepayments } from '@/models/segments/prepayments';
import { getSingleFares } from '@/models/segments/runFares';
import { runTask } from '@/utils/task';

const getFares = (run, prepayment) => getPrepaidFares(run).get(prepayment) ?? getSingleFares(run);

function estimateYen(serviceId, stationIds, prepayment = null) {
  const run = getRunIndex().runs.find(({ pattern }) => pattern.service.id === serviceId);
  const stopIndexes = stationIds.map((stationId) => run.stopIds.indexOf(stationId));
  const { startYen, endYen } = getFares(run, prepayment);
  return startYen[Math.min(...stopIndexes)] + endYen[Math.max(...stopIndexes)];
}

test.each([
  ['hikari-okayama', ['tokyo', 'kyoto'], null, 13850],
  ['hikari-okayama', ['tokyo', 'kyoto'], 'stopover_ticket', 5490],
  ['local.metro-ginza', ['asakusa', 'shibuya'], null, 260],
  ['local.sapporo-otaru-bus', ['sapporo', 'otaru'], null, 730],
])(
  'the estimate for %s between %j with the prepayment %s is within 10%% of ¥%i',
  (serviceId, stationIds, prepayment, yen) => {
    expect(Math.abs(estimateYen(serviceId, stationIds, prepayment) / yen - 1)).toBeLessThan(0.1);
  },
);

test('a pass leaves nothing to pay inside its area, and a new fare from its end', () => {
  const pass = findPass('kansai-hiroshima');
  expect(estimateYen('sakura', ['shin-osaka', 'hiroshima'], pass)).toBe(0);
  expect(estimateYen('sakura', ['shin-osaka', 'hakata'], pass)).toBe(estimateYen('sakura', ['hiroshima', 'hakata']));
});

test.each([
  ['karuizawa', 'nikko', 188],
  ['asakusa', 'yokohama', 90],
  ['kyoto', 'hiroshima', 160],
])(
  'from %s to %s, the distinct prepayments give every result that some pass gives',
  (fromStationId, toStationId, maxMinutes) => {
    const ends = { fromStationId, toStationId };
    const scope = createTimedScope(createScope(runTask(searchCorridor(ends))), maxMinutes);
    const listTradeOffs = createTradeOffFinder(ends, scope);
    const collectResults = (prepayments) =>
      new Set(
        [null, ...prepayments].map((prepayment) => JSON.stringify(listTradeOffs((run) => getFares(run, prepayment)))),
      );
    expect(collectResults(runTask(listDistinctPrepayments(scope)))).toEqual(
      collectResults(['stopover_ticket', ...PASSES]),
    );
  },
);
