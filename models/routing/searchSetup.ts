import QuickLRU from 'quick-lru';

import type { Station } from '@/models/content/types';
import { createLazyGetter, getOrInsert } from '@/utils/lazy';

import { type CostTable, getQueryCosts } from './costs';
import { type Access, getDestination, getOrigin, listAccesses, listEndStations } from './ends';
import { getGraph, type Node } from './graph';
import type { Direction, RideFilter, RouteQuery } from './types';

/** A query in terms of the graph. */
export interface SearchSetup {
  costs: CostTable;
  entries: readonly Access[];
  /** The ways to leave the target, which a path rides in the opposite direction. */
  exits: readonly Access[];
  requiredRides: readonly RideFilter[];
  /** By the index of a directed run: 1 if it is unavailable. */
  excludedRuns: Uint8Array;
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

// Most queries have the same unavailable runs.
const maskCache = new QuickLRU<string, Uint8Array>({ maxSize: 8 });

/** Marks the runs that a search may not ride, whatever its filters. A backward search rides against the traffic. */
export function markUnavailableRuns(query: RouteQuery, direction: Direction): Uint8Array {
  const { allowsScenicRoutes, closedServices = [] } = query;
  const endStations = listEndStations(query).filter(({ lines }) => lines.some((line) => line.link));
  const listLinks = ({ lines }: Station) => lines.flatMap((line) => line.link ?? []);
  const scenicRouteIds = endStations.flatMap(listLinks).flatMap((link) => link.scenicRouteId ?? []);
  const airportLinks = endStations.filter((station) => station.area === 'airports').flatMap(listLinks);
  const oneWayStep = direction === 'forward' ? 1 : -1;

  function buildMask(): Uint8Array {
    const mask = new Uint8Array(getGraph().directedRuns.length);
    for (const { directedRun, service, airportLink, scenicRouteId } of getConditionalRuns()) {
      const isUnavailable =
        (airportLink && !airportLinks.includes(airportLink)) ||
        (scenicRouteId && !allowsScenicRoutes && !scenicRouteIds.includes(scenicRouteId)) ||
        (service.isOneWay && directedRun.step !== oneWayStep) ||
        closedServices.includes(service);
      if (isUnavailable) mask[directedRun.index] = 1;
    }
    return mask;
  }

  const ids = [airportLinks, closedServices].map((records) => records.map(({ id }) => id));
  return getOrInsert(maskCache, [direction, allowsScenicRoutes, scenicRouteIds, ...ids].join(' '), buildMask);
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
    excludedRuns: markUnavailableRuns(query, direction),
    excludedChangeNodes: query.excludedChangeStationIds?.flatMap((id) => nodesByStationId.get(id) ?? []) ?? [],
  };
}
