import * as fc from 'fast-check';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { searchCorridor } from '@/models/routing/corridor';
import { getGoalCosts } from '@/models/routing/goalCosts';
import { getGraph } from '@/models/routing/graph';
import { createBoundedSetup } from '@/models/routing/lowerBounds';
import { isUsualService } from '@/models/routing/nozomi';
import { getRunIndex } from '@/models/routing/runs';
import { createScope } from '@/models/routing/scope';
import { findRouteInScope } from '@/models/routing/scopeSearch';
import { searchPaths } from '@/models/routing/search';
import { createSearchSetup } from '@/models/routing/searchSetup';
import { INFINITE_COST } from '@/models/routing/weights';
import { estimateFareRate } from '@/models/segments/fareRates';
import { memoizeByIdentity } from '@/utils/lazy';
import { runTask } from '@/utils/task';

const stationId = fc.constantFrom(...new Set(getRunIndex().runs.flatMap((run) => run.stopIds)));
const routeEnds = fc
  .noBias(fc.uniqueArray(stationId, { minLength: 2, maxLength: 2 }))
  .map(([fromStationId, toStationId]) => ({ fromStationId, toStationId }));

const search = (query, options) => runTask(searchPaths(runTask(createBoundedSetup(query)), options));

/** Uses no lower bounds, and neither tree prunes the other. */
const searchExhaustively = (query, extraCost) =>
  runTask(searchPaths(createSearchSetup(query), { isExhaustive: true, extraCost }));

/** Searches with ngraph.path, on a graph with a vertex for being on board in every hop and no pruning. */
function findReferenceCost(query) {
  const { forward, backward } = createSearchSetup(query);
  const { getAccessCost, transferCosts } = getGoalCosts(query);
  const getHopCosts = memoizeByIdentity(getGoalCosts(query).getHopCosts);
  const graph = createGraph({ multigraph: true });
  const getHop = (stopIndex, step) => (step > 0 ? stopIndex : stopIndex - 1);
  const getStopCost = (run, stopIndex, step) =>
    getHopCosts(run)[step > 0 ? 'firstStopCosts' : 'secondStopCosts'][getHop(stopIndex, step)];
  function addRide(fromVertex, cost, run, stopIndex, step) {
    const hop = getHop(stopIndex, step);
    const rideCost = getHopCosts(run).rideCosts[hop];
    if (rideCost !== undefined) graph.addLink(fromVertex, `${run.index} ${step} ${hop}`, cost + rideCost);
  }
  function addAlighting(toVertex, cost, run, stopIndex, step) {
    const stopCost = getStopCost(run, stopIndex, -step);
    if (stopCost !== undefined)
      graph.addLink(`${run.index} ${step} ${getHop(stopIndex, -step)}`, toVertex, cost + stopCost);
  }

  for (const { run, step, firstCall } of getGraph().directedRuns.filter(forward.isAvailable)) {
    run.stops.forEach((_stop, index) => addRide(`${run.index} ${step} ${getHop(index, -step)}`, 0, run, index, step));
    for (let call = firstCall; call; call = call.nextCall) {
      const { stopIndex } = call;
      addRide(`ready ${call.departureNode.index}`, getStopCost(run, stopIndex, step), run, stopIndex, step);
      addAlighting(`alighted ${call.arrivalNode.index}`, 0, run, stopIndex, step);
    }
  }
  for (const node of getGraph().nodes) {
    for (const { index, toNode } of node.transfers) {
      graph.addLink(`alighted ${node.index}`, `ready ${toNode.index}`, transferCosts[index]);
    }
  }
  for (const entry of forward.entries) {
    const { run, step } = entry.directedRun;
    addRide('origin', getAccessCost(entry) + getStopCost(run, entry.stopIndex, step), run, entry.stopIndex, step);
  }
  for (const exit of backward.entries) {
    addAlighting('destination', getAccessCost(exit), exit.directedRun.run, exit.stopIndex, -exit.directedRun.step);
  }

  const vertices = aStar(graph, { oriented: true, distance: (_from, _to, link) => link.data }).find(
    'origin',
    'destination',
  );
  const cost = vertices
    .slice(1)
    .reduce((sum, vertex, index) => sum + graph.getLink(vertex.id, vertices[index].id).data, 0);
  return vertices.length > 0 && cost < INFINITE_COST ? cost : INFINITE_COST;
}

test.each(['recommended', 'cheapest'])('the best %s cost is that of a plain search over every stop', (goal) => {
  for (const ends of fc.sample(routeEnds, { seed: goal.length, numRuns: 5 })) {
    expect(search({ ...ends, goal }).bestCost).toBe(findReferenceCost({ ...ends, goal }));
  }
});

test.each([{ goal: 'recommended' }, { goal: 'fastest' }, { goal: 'cheapest', estimateFareRate }])(
  'pruning does not change the best $goal cost',
  (goal) => {
    const property = fc.property(routeEnds, (ends) => {
      const query = { ...ends, ...goal, allowedRides: isUsualService };
      expect(search(query).bestCost).toBe(searchExhaustively(query).bestCost);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  },
);

test('the lower bounds, which leave out the Nozomi, do not hide it from a query that allows it', () => {
  const query = { fromStationId: 'nikko', toStationId: 'beppu' };
  expect(search(query).bestCost).toBe(searchExhaustively(query).bestCost);
});

test('pruning does not change the best cost with required rides', () => {
  const requiredRides = [(service) => service.kind === 'rapid', (_service, { operator }) => operator.group !== 'jr'];
  const property = fc.property(routeEnds, (ends) => {
    const query = { ...ends, requiredRides };
    expect(search(query).bestCost).toBe(searchExhaustively(query).bestCost);
  });
  fc.assert(property, { seed: 1, numRuns: 8 });
});

test('both trees are exact at every node of a route that costs at most 20 minutes more than the best', () => {
  const extraCost = 1200;
  const property = fc.property(routeEnds, (ends) => {
    const query = { ...ends, allowedRides: isUsualService };
    const listRouteCosts = ({ forward, backward, maxCost }) =>
      forward.arrivalCosts.map((cost, index) => Math.min(cost + backward.departureCosts[index], maxCost));
    const expectedCosts = listRouteCosts(searchExhaustively(query, extraCost));
    const costs = listRouteCosts(search(query, { extraCost }));
    expect(costs.findIndex((cost, index) => cost !== expectedCosts[index])).toBe(-1);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([{ goal: 'recommended' }, { goal: 'cheapest', estimateFareRate }])(
  'a region’s $goal bound exceeds no cost from one of its stations',
  (goal) => {
    const property = fc.property(stationId, (fromStationId) => {
      // A search for an unknown station labels the whole network.
      const query = { ...goal, fromStationId, toStationId: 'unknown', allowedRides: isUsualService };
      const { departureCosts } = searchExhaustively(query).forward;
      const bounds = runTask(createBoundedSetup(query)).forward.lowerBounds;
      expect(departureCosts.findIndex((cost, node) => bounds[node] * 60 > cost)).toBe(-1);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  },
);

test.each([
  ['asakusa', 'namba'],
  ['kamakura', 'kawagoe'],
  ['takayama', 'nagasaki'],
  ['mino-akasaka', 'nukanan'],
])('the scope from %s to %s holds the best route', (fromStationId, toStationId) => {
  const corridor = runTask(searchCorridor({ fromStationId, toStationId }));
  expect(findRouteInScope(corridor.query, createScope(corridor)).minutes).toBe(corridor.bestRoute.minutes);
});
