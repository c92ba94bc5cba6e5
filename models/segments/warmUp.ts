import { FARES_AS_OF } from '@/constants/dataVersion';
import { getNetwork } from '@/models/content/network';
import { PASSES } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { getConnections } from '@/models/routing/connections';
import { getQueryCosts } from '@/models/routing/costs';
import { getGoalCosts } from '@/models/routing/goalCosts';
import { getGraph } from '@/models/routing/graph';
import { prepareLowerBounds } from '@/models/routing/lowerBounds';
import { getRunIndex } from '@/models/routing/runs';
import type { RouteQuery } from '@/models/routing/types';
import { prepareTariffs } from '@/models/tariff/warmUp';
import { mapInSteps, type Task } from '@/utils/task';

import { priceRoute } from './buildSegment';
import { searchCandidateRoutes } from './candidates';
import { estimateFareRate } from './fareRates';
import { findSegments } from './findSegments';
import { getPrepaidFares } from './prepayments';
import { getQueryFilters } from './queryFilters';
import { getSingleFares } from './runFares';
import type { SegmentQuery } from './types';

/** Its ways ride a subway, an express, a shinkansen and a bus, so pricing them builds most of the tariff indexes. */
const SAMPLE_QUERY: SegmentQuery = {
  fromStationId: 'tenjin',
  toStationId: 'nagasaki',
  date: FARES_AS_OF,
  seat: 'reserved',
  traveller: 'adult',
};

const GOAL_QUERIES: readonly Partial<RouteQuery>[] = [
  { goal: 'recommended' },
  { goal: 'fastest' },
  { goal: 'cheapest', estimateFareRate },
];

const ITEMS_PER_STEP = 20;

function* prepareCosts(query: Partial<RouteQuery>): Task<void> {
  yield;
  const { getRunCosts } = getQueryCosts(query);
  for (const directedRun of getGraph().directedRuns) {
    if (directedRun.index % ITEMS_PER_STEP === 0) yield;
    getRunCosts(directedRun);
  }
}

function* prepareConnections(query: Partial<RouteQuery>): Task<void> {
  yield* prepareCosts(query);
  const connections = getConnections(getQueryCosts(query));
  for (const node of getGraph().nodes) {
    if (node.index % ITEMS_PER_STEP === 0) yield;
    connections.prepare(node);
  }
}

let isPricingPrepared = false;

/** Builds, in short steps, the indexes that pricing a saved route with any pass would otherwise build. */
export function* preparePricing(): Task<void> {
  if (isPricingPrepared) return;
  yield* getGraph.prepare();
  yield* prepareTariffs();
  for (const pass of PASSES) {
    yield;
    getPassFilter(pass);
  }
  isPricingPrepared = true;
}

let isRoutingPrepared = false;

/** Builds, in short steps, the indexes that a route search cannot build in short steps itself. */
export function* prepareRouting(): Task<void> {
  if (isRoutingPrepared) return;
  yield* preparePricing();
  for (const line of getNetwork().lines.values()) {
    estimateFareRate(line);
    yield;
  }
  for (const query of GOAL_QUERIES) {
    getGoalCosts(query);
    yield;
  }
  isRoutingPrepared = true;
}

let isWarm = false;

/** Builds, in short steps, the indexes of the whole country, so that no search has to build any. */
export function* warmUp(): Task<void> {
  if (isWarm) return;
  yield* prepareRouting();
  const allowedRides = getQueryFilters({}).recommendedRides;
  yield* prepareConnections({ allowedRides });
  yield* prepareConnections({ allowedRides, preferredRides: getNationalPassFilter() });
  yield* prepareConnections({ allowedRides, goal: 'cheapest', estimateFareRate });
  yield* prepareCosts({ goal: 'fastest' });
  yield* prepareLowerBounds({ goal: 'recommended' });
  yield* mapInSteps(getRunIndex().runs, getSingleFares);
  yield* mapInSteps(getRunIndex().runs, getPrepaidFares);
  yield* prepareLowerBounds({ goal: 'cheapest', estimateFareRate });
  for (const route of yield* searchCandidateRoutes(SAMPLE_QUERY)) {
    yield;
    priceRoute(route, SAMPLE_QUERY);
  }
  yield;
  findSegments(SAMPLE_QUERY);
  isWarm = true;
}
