import { getNetwork } from '@/models/content/network';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { getQueryCosts } from '@/models/routing/filters';
import { getGraph } from '@/models/routing/graph';
import { getHops } from '@/models/routing/hops';
import { getPatterns } from '@/models/routing/patterns';
import { getStateGraph } from '@/models/routing/stateGraph';
import { getIcAreas } from '@/models/tariff/jr/icAreas';
import { getSuburbanAreas } from '@/models/tariff/jr/suburbanAreas';
import { getTrackGraph } from '@/models/tariff/jr/track';

import { getQueryFilters } from './queryFilters';

/** Lists short tasks that, run in order, build the indexes that the first `findSegments` call would otherwise build. */
export function listWarmUpTasks(): (() => void)[] {
  return [
    getNetwork,
    getPatterns,
    getHops,
    getGraph,
    () => getStateGraph(),
    getNationalPassFilter,
    () => getQueryCosts({ goal: 'recommended', allowedRides: getQueryFilters({}).recommendedRides }),
    () => getQueryCosts({ goal: 'fastest', allowedRides: getQueryFilters({}).allowedRides }),
    () => getQueryCosts({ goal: 'cheapest', allowedRides: getQueryFilters({}).recommendedRides }),
    getTrackGraph,
    getSuburbanAreas,
    getIcAreas,
  ];
}
