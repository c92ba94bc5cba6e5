import { isAirport } from '@/models/content/network';
import type { Station } from '@/models/content/types';

import type { DirectedRun } from './graph';
import { isExpressBus } from './modes';
import type { Run } from './runs';
import type { Direction, RouteQuery } from './types';

/** True if whether a route may ride `run` depends on the route's ends, direction or `closedServices`. */
export function isConditionalRun({ pattern: { service, link } }: Run): boolean {
  return service.isOneWay || service.calendar !== null || isExpressBus(service) || Boolean(link?.scenicRouteId);
}

const listLinks = ({ lines }: Station) => lines.flatMap((line) => line.link ?? []);

/**
 * Returns a function that says whether the query may ride a run, whatever its filters. `endStations` can be reached on
 * foot from its ends. A backward search rides against the traffic.
 */
export function createAvailabilityTest(query: RouteQuery, endStations: readonly Station[]) {
  const { allowsScenicRoutes, closedServices = [] } = query;
  const linkStations = endStations.filter(({ lines }) => lines.some((line) => line.link));
  const scenicRouteIds = linkStations.flatMap(listLinks).map((link) => link.scenicRouteId);
  const airportLinks = linkStations.filter(isAirport).flatMap(listLinks);

  return ({ run, step, isConditional }: DirectedRun, direction: Direction): boolean => {
    if (!isConditional) return true;
    const { service, link } = run.pattern;
    if (link && service.mode === 'airport_bus' && !airportLinks.includes(link)) return false;
    if (link?.scenicRouteId && !allowsScenicRoutes && !scenicRouteIds.includes(link.scenicRouteId)) return false;
    if (service.isOneWay && step !== (direction === 'forward' ? 1 : -1)) return false;
    return !closedServices.includes(service);
  };
}
