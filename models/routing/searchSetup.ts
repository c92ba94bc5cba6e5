import type { Station } from '@/models/content/types';
import { createLazyGetter } from '@/utils/lazy';

import { type CostTable, getQueryCosts } from './costs';
import { type Access, getDestination, getOrigin, listAccesses, listEndStations } from './ends';
import { type DirectedRun, getGraph, type Node } from './graph';
import type { Direction, RideFilter, RouteQuery } from './types';

/** A query in terms of the graph. */
export interface SearchSetup {
  costs: CostTable;
  entries: readonly Access[];
  /** The ways to leave the target, which a path rides in the opposite direction. */
  exits: readonly Access[];
  requiredRides: readonly RideFilter[];
  excludedRuns: readonly DirectedRun[];
  excludedChangeNodes: readonly Node[];
}

const getConditionalRuns = createLazyGetter(() =>
  getGraph()
    .directedRuns.map((directedRun) => {
      const { service, link } = directedRun.run.pattern;
      const airportLink = service.mode === 'airport_bus' ? link : null;
      return { directedRun, service, airportLink, scenicRouteId: link?.scenicRouteId };
    })
    .filter(
      ({ service, airportLink, scenicRouteId }) => service.isOneWay || service.calendar || airportLink || scenicRouteId,
    ),
);

/** Lists the runs that a search may not ride, whatever its filters. A backward search rides against the traffic. */
function listUnavailableRuns(query: RouteQuery, direction: Direction): DirectedRun[] {
  const endStations = listEndStations(query);
  const listLinks = ({ lines }: Station) => lines.flatMap((line) => line.link ?? []);
  const scenicRouteIds = endStations.flatMap(listLinks).map((link) => link.scenicRouteId);
  const airportLinks = endStations.filter((station) => station.area === 'airports').flatMap(listLinks);
  const oneWayStep = direction === 'forward' ? 1 : -1;
  return getConditionalRuns()
    .filter(({ directedRun, service, airportLink, scenicRouteId }) => {
      if (airportLink && !airportLinks.includes(airportLink)) return true;
      if (scenicRouteId && !query.allowsScenicRoutes && !scenicRouteIds.includes(scenicRouteId)) return true;
      return (service.isOneWay && directedRun.step !== oneWayStep) || query.closedServices?.includes(service);
    })
    .map(({ directedRun }) => directedRun);
}

/** A backward search starts at the query's destination. */
export function createSearchSetup(query: RouteQuery, direction: Direction): SearchSetup {
  const originAccesses = listAccesses(getOrigin(query), query);
  const destinationAccesses = listAccesses(getDestination(query), query);
  const { nodesByStationId } = getGraph();
  return {
    costs: getQueryCosts(query),
    entries: direction === 'forward' ? originAccesses : destinationAccesses,
    exits: direction === 'forward' ? destinationAccesses : originAccesses,
    requiredRides: query.requiredRides ?? [],
    excludedRuns: listUnavailableRuns(query, direction),
    excludedChangeNodes: query.excludedChangeStationIds?.flatMap((id) => nodesByStationId.get(id) ?? []) ?? [],
  };
}
