import { FARES_AS_OF } from '@/constants/dataVersion';
import { getNetwork } from '@/models/content/network';
import { PASSES } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { getConnectionLookup } from '@/models/routing/connections';
import { getQueryCosts } from '@/models/routing/costs';
import { getGraph } from '@/models/routing/graph';
import { prepareLowerBounds } from '@/models/routing/lowerBounds';
import type { RouteQuery } from '@/models/routing/types';
import { prepareTariffs } from '@/models/tariff/warmUp';
import type { Task } from '@/utils/task';

import { priceRoute } from './buildSegment';
import { searchCandidateRoutes } from './candidates';
import { estimateFareRate } from './fareRates';
import { findSegments } from './findSegments';
import { getQueryFilters } from './queryFilters';
import type { SegmentQuery } from './types';

/** Its ways ride a subway, an express, a shinkansen and a bus, so pricing them builds most of the tariff indexes. */
const SAMPLE_QUERY: SegmentQuery = {
  fromStationId: 'tenjin',
  toStationId: 'nagasaki',
  date: FARES_AS_OF,
  seat: 'reserved',
  traveller: 'adult',
};

function* prepareCosts(query: Partial<RouteQuery>): Task<void> {
  yield;
  const getConnections = getConnectionLookup(getQueryCosts(query));
  for (const node of getGraph().nodes) {
    yield;
    getConnections(node);
  }
}

/** Builds, in short steps, the indexes that pricing a saved route with any pass would otherwise build. */
export function* preparePricing(): Task<void> {
  yield* getGraph.prepare();
  yield* prepareTariffs();
  for (const pass of PASSES) {
    yield;
    getPassFilter(pass);
  }
}

let isWarm = false;

/** Builds, in short steps, the indexes that the first `findSegments` call would otherwise build. */
export function* warmUp(): Task<void> {
  if (isWarm) return;
  yield* preparePricing();
  for (const line of getNetwork().lines.values()) {
    estimateFareRate(line);
    yield;
  }

  const allowedRides = getQueryFilters({}).recommendedRides;
  yield* prepareCosts({ allowedRides });
  yield* prepareCosts({ allowedRides, preferredRides: getNationalPassFilter() });
  yield* prepareCosts({ allowedRides, goal: 'cheapest', estimateFareRate });
  yield* prepareCosts({ goal: 'fastest' });
  yield* prepareCosts({ goal: 'easiest' });
  yield* prepareLowerBounds();
  for (const route of yield* searchCandidateRoutes(SAMPLE_QUERY)) {
    yield;
    priceRoute(route, SAMPLE_QUERY);
  }
  yield;
  findSegments(SAMPLE_QUERY);
  isWarm = true;
}
