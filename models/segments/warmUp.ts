import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { getNetwork } from '@/models/content/network';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { getGoalCosts } from '@/models/routing/costs';
import { findRoute } from '@/models/routing/findRoute';
import { getGraph, getNodes } from '@/models/routing/graph';
import { getHops } from '@/models/routing/hops';
import { getPatterns } from '@/models/routing/patterns';
import { getStateGraph } from '@/models/routing/stateGraph';
import { getTrackGraph } from '@/models/tariff/jr/track';

import { createRouteQuery, listCandidateRoutes } from './candidates';
import { findSegments } from './findSegments';
import { listTrainsBetween } from './trains';
import type { SegmentQuery } from './types';

/** Its ways ride JR, a subway, private railways and expresses, so pricing them builds most of the tariff indexes. */
const SAMPLE_QUERY: SegmentQuery = {
  fromStationId: 'ginza',
  toStationId: 'odawara',
  date: FIRST_TRAVEL_DATE,
  seat: 'reserved',
  traveller: 'adult',
  passClass: 'ordinary',
};

/** Lists short tasks that, run in order, build the indexes that the first `findSegments` call would otherwise build. */
export function listWarmUpTasks(): (() => void)[] {
  return [
    getNetwork,
    getPatterns,
    getHops,
    getNodes,
    getGraph,
    getNationalPassFilter,
    getTrackGraph,
    () => getStateGraph(),
    () => getGoalCosts('recommended'),
    () => getGoalCosts('fastest'),
    () => findRoute({ ...createRouteQuery(SAMPLE_QUERY), goal: 'cheapest' }),
    () => findRoute({ ...createRouteQuery(SAMPLE_QUERY), preferredRides: getNationalPassFilter() }),
    () => listCandidateRoutes(SAMPLE_QUERY),
    () => findSegments(SAMPLE_QUERY),
    () => listTrainsBetween(SAMPLE_QUERY.fromStationId, SAMPLE_QUERY.toStationId),
  ];
}
