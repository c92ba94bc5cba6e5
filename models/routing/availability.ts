import { createLazyGetter } from '@/utils/lazy';

import { listEndLines } from './ends';
import { type DirectedRun, getGraph } from './graph';
import type { Direction, RouteQuery } from './types';

const getConditionalRuns = createLazyGetter(() =>
  getGraph().directedRuns.filter(
    ({ run: { pattern } }) => pattern.service.isOneWay || pattern.service.calendar || pattern.link?.scenicRouteId,
  ),
);

/** Lists the runs that a search may not ride, whatever its filters. A backward search rides against the traffic. */
export function listUnavailableRuns(query: RouteQuery, direction: Direction): DirectedRun[] {
  const endScenicRouteIds = listEndLines(query).map((line) => line.link?.scenicRouteId);
  const oneWayStep = direction === 'forward' ? 1 : -1;
  return getConditionalRuns().filter(({ run, step }) => {
    const { service, link } = run.pattern;
    if (service.isOneWay && step !== oneWayStep) return true;
    if (query.closedServices?.includes(service)) return true;
    const scenicRouteId = link?.scenicRouteId;
    return scenicRouteId !== undefined && !query.allowsScenicRoutes && !endScenicRouteIds.includes(scenicRouteId);
  });
}
