import * as fc from 'fast-check';

import { getGraph } from '@/models/routing/graph';
import { searchPaths } from '@/models/routing/search';

const stationId = fc.constantFrom(...getGraph().nodesByStationId.keys());
const stationPair = fc.noBias(fc.uniqueArray(stationId, { minLength: 2, maxLength: 2 }));

// The two searches scan and prune different parts of the graph, so they agree only if both are optimal.
test.each(['recommended', 'fastest', 'cheapest'])('the best %s cost is the same from either end', (goal) => {
  const getBestCost = (fromStationId, toStationId) => searchPaths({ fromStationId, toStationId, goal }).bestPath?.cost;
  const property = fc.property(stationPair, ([firstId, secondId]) => {
    expect(getBestCost(firstId, secondId)).toBe(getBestCost(secondId, firstId));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
