import * as fc from 'fast-check';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { searchCorridor } from '@/models/routing/corridor';
import { getGoalCosts } from '@/models/routing/goalCosts';
import { getGraph } from '@/models/routing/graph';
import { findLowerBounds } from '@/models/routing/lowerBounds';
import { getRunIndex } from '@/models/routing/runs';
import { searchPaths } from '@/models/routing/search';
import { createSearchSetup } from '@/models/routing/searchSetup';
import { INFINITE_COST, WEIGHTS } from '@/models/routing/weights';
import { runTask } from '@/utils/task';

const stationId = fc.constantFrom(...getRunIndex().stopsByStationId.keys());
const routeEnds = fc
  .noBias(fc.uniqueArray(stationId, { minLength: 2, maxLength: 2 }))
  .map(([fromStationId, toStationId]) => ({ fromStationId, toStationId }));

function findBestCost(query, { direction = 'forward', remainingCosts = undefined } = {}) {
  return runTask(searchPaths(createSearchSetup(query, direction), { remainingCosts })).bestPath?.cost;
}

/** Searches with ngraph.path, on a graph with a vertex for being on board in every hop and no pruning. */
function findReferenceCost(query) {
  const { entries, exits, excludedRuns } = createSearchSetup(query, 'forward');
  const { getHopCosts, transferCosts } = getGoalCosts(query);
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

  for (const { run, step, firstCall } of getGraph().directedRuns.filter((other) => !excludedRuns[other.index])) {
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
  for (const { directedRun, stopIndex, cost } of entries.filter((entry) => !excludedRuns[entry.directedRun.index])) {
    const { run, step } = directedRun;
    addRide('origin', cost + getStopCost(run, stopIndex, step), run, stopIndex, step);
  }
  for (const { directedRun, stopIndex, cost } of exits) {
    addAlighting('destination', cost, directedRun.run, stopIndex, -directedRun.step);
  }

  const vertices = aStar(graph, { oriented: true, distance: (_from, _to, link) => link.data }).find(
    'origin',
    'destination',
  );
  const cost = vertices
    .slice(1)
    .reduce((sum, vertex, index) => sum + graph.getLink(vertex.id, vertices[index].id).data, 0);
  return vertices.length > 0 && cost < INFINITE_COST ? cost : undefined;
}

test.each(['recommended', 'cheapest'])('the best %s cost is that of a plain search over every stop', (goal) => {
  for (const ends of fc.sample(routeEnds, { seed: goal.length, numRuns: 5 })) {
    expect(findBestCost({ ...ends, goal })).toBe(findReferenceCost({ ...ends, goal }));
  }
});

// The two searches scan and prune different parts of the graph, so they agree only if both are optimal.
test.each(['recommended', 'fastest', 'cheapest'])('the best %s cost is the same searched from either end', (goal) => {
  const property = fc.property(routeEnds, (ends) => {
    expect(findBestCost({ ...ends, goal }, { direction: 'backward' })).toBe(findBestCost({ ...ends, goal }));
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('no weight of the goal that gives the lower bounds exceeds the recommended one', () => {
  const names = Object.keys(WEIGHTS.easiest);
  expect(names.filter((name) => WEIGHTS.easiest[name] > WEIGHTS.recommended[name])).toEqual([]);
});

test('a region’s lower bound exceeds no cost from one of its stations', () => {
  const property = fc.property(stationId, (fromStationId) => {
    // A search for an unknown station labels the whole network.
    const query = { fromStationId, toStationId: 'unknown' };
    const { departureCosts } = runTask(searchPaths(createSearchSetup(query, 'forward')));
    const bounds = findLowerBounds([fromStationId], query).departureCosts;
    expect(departureCosts.findIndex((cost, node) => bounds[node] > cost)).toBe(-1);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a corridor’s lower bounds do not change the best cost of a dearer query', () => {
  const property = fc.property(routeEnds, (ends) => {
    const query = { ...ends, preferredRides: getNationalPassFilter() };
    expect(findBestCost(query, { remainingCosts: runTask(searchCorridor(ends))?.remainingCosts })).toBe(
      findBestCost(query),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
