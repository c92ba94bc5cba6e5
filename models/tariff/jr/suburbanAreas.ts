import { suburbanAreaRecords } from '@/models/content/loader/tariffs';
import type { SuburbanAreaRecord } from '@/models/content/schemas/jrFares';
import type { Section } from '@/models/content/types';
import type { Ride } from '@/models/routing/types';
import { FareGraph } from '@/models/tariff/fareGraph';
import { listRangeSections } from '@/models/tariff/lookups';
import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import { convertLink, type TrackEdge, type TrackPath } from './track';

/** An area (大都市近郊区間) inside which JR charges the cheapest route, whichever is ridden. */
export interface SuburbanArea {
  id: string;
  sections: ReadonlySet<Section>;
  getGraph: () => FareGraph<TrackEdge>;
  /** The area's track in the Osaka zone, and its local lines. A path within either has a fare table of its own. */
  getTableGraphs: () => FareGraph<TrackEdge>[];
}

function buildSuburbanArea({ id, lines, links }: SuburbanAreaRecord): SuburbanArea {
  const sections = new Set(lines.flatMap(listRangeSections));
  // Edges are undirected, so one direction of each section is enough.
  const listEdges = () => [
    ...[...sections].filter((section) => section.fromStationId < section.toStationId),
    ...links.map(convertLink),
  ];
  return {
    id,
    sections,
    getGraph: createLazyGetter(() => new FareGraph(listEdges())),
    getTableGraphs: createLazyGetter(() => [
      new FareGraph(listEdges().filter((edge) => edge.isInOsakaZone)),
      new FareGraph(listEdges().filter((edge) => edge.isLocalClass)),
    ]),
  };
}

export const getSuburbanAreas = createLazyGetter(() => suburbanAreaRecords.map(buildSuburbanArea));

const findRideArea = memoizeByIdentity(
  ({ sections }: Ride) =>
    getSuburbanAreas().find((area) =>
      sections.every((section) => area.sections.has(section.wholeSection ?? section)),
    ) ?? null,
);

/** Returns the area that holds every section of `rides`, which must not be empty. No section is in two areas. */
export function findSuburbanArea(rides: readonly Ride[]): SuburbanArea | undefined {
  const area = findRideArea(rides[0]!);
  return area && rides.every((ride) => findRideArea(ride) === area) ? area : undefined;
}

export function isInSuburbanArea(areaId: string, stationId: string): boolean {
  return getSuburbanAreas().some((area) => area.id === areaId && area.getGraph().hasStation(stationId));
}

/** Lists the shortest path on each table that can make a longer path cheaper than the area's shortest. */
export function listTablePaths(area: SuburbanArea, fromStationId: string, toStationId: string): TrackPath[] {
  if (fromStationId === toStationId) return [];
  // Both directions of travel take the same one of two equally short paths.
  const [firstId, lastId] = fromStationId < toStationId ? [fromStationId, toStationId] : [toStationId, fromStationId];
  return area
    .getTableGraphs()
    .filter((graph) => graph.hasPath(firstId, lastId))
    .map((graph) => graph.getPath(firstId, lastId));
}
