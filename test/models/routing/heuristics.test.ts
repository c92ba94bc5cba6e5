import * as fc from 'fast-check';

import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { INFINITE_COST } from '@/models/routing/costs';
import { getGraph } from '@/models/routing/graph';
import { findHeuristic, getOriginCosts } from '@/models/routing/heuristics';
import { searchPaths } from '@/models/routing/search';
import { getQueryFilters, listOperatorIds } from '@/models/segments/queryFilters';

const stationId = fc.noBias(fc.constantFrom(...getGraph().nodesByStationId.keys()));
const stationPair = fc.uniqueArray(stationId, { minLength: 2, maxLength: 2 });

describe.each([
  ['every operator', undefined],
  ['JR', listOperatorIds('jr')],
])('on %s', (_name, operatorIds) => {
  const { allowedRides, recommendedRides } = getQueryFilters({ operatorIds });
  const variants = Object.entries({
    fastest: { goal: 'fastest', allowedRides },
    cheapest: { goal: 'cheapest' },
    'on-pass': { preferredRides: getNationalPassFilter() },
    'restricted-change': { excludedChangeStationIds: ['tokyo', 'shin-osaka', 'kyoto'] },
  });

  function createSteeredQuery(fromStationId, toStationId, variant) {
    const baseQuery = { fromStationId, toStationId, allowedRides: recommendedRides };
    const query = { ...baseQuery, ...variant };
    return { query, heuristic: findHeuristic(query, getOriginCosts(baseQuery, searchPaths(baseQuery))) };
  }

  test.each(variants)('the heuristic does not change the best %s cost', (_variantName, variant) => {
    const property = fc.property(stationPair, ([fromStationId, toStationId]) => {
      const { query, heuristic } = createSteeredQuery(fromStationId, toStationId, variant);
      expect(searchPaths(query, 'backward', heuristic).bestCost).toBe(searchPaths(query).bestCost);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test.each(variants)('no estimate exceeds the %s cost by more than the margin', (_variantName, variant) => {
    const property = fc.property(stationId, (fromStationId) => {
      // A search for an unknown station labels the whole network.
      const { query, heuristic } = createSteeredQuery(fromStationId, 'unknown', variant);
      const overestimatedNode = searchPaths(query).labels.departureCosts.findIndex(
        (cost, node) => cost < INFINITE_COST && heuristic.estimateCost(node) > cost + heuristic.margin,
      );
      expect(overestimatedNode).toBe(-1);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
