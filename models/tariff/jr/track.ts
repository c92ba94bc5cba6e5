import { routeRules, suburbanAreaRecords } from '@/models/content/loader/tariffs';
import { getNetwork } from '@/models/content/network';
import type { JrFareLink } from '@/models/content/schemas/jrFares';
import type { Line, Section } from '@/models/content/types';
import type { Ride } from '@/models/routing/types';
import { FareGraph } from '@/models/tariff/fareGraph';
import { getPathStationId, joinPaths, type Path } from '@/models/tariff/paths';
import type { RideGroup } from '@/models/tariff/rideGroups';
import { getRequired, sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

/** A section, the part of one between two stations that it passes, or a fare link, which has no `line`. */
export interface TrackEdge extends Omit<Section, 'line'> {
  line: Line | null;
}

export type TrackPath = Path<TrackEdge>;

export function isShinkansenEdge({ line }: TrackEdge): boolean {
  return line?.mode === 'shinkansen';
}

export function convertLink({ stationIds, tenthsKm, operatorId, isInOsakaZone = false }: JrFareLink): TrackEdge {
  return {
    line: null,
    operator: getRequired(getNetwork().operators, operatorId),
    fromStationId: stationIds[0],
    toStationId: stationIds[1],
    tenthsKm,
    fareTenthsKm: tenthsKm,
    isLocalClass: false,
    isInOsakaZone,
    isKmSourced: true,
  };
}

function* buildTrackGraph(): Task<FareGraph<TrackEdge>> {
  const graph = new FareGraph<TrackEdge>();
  for (const { forwardSections } of getNetwork().lines.values()) {
    if (forwardSections[0]?.operator.group !== 'jr') continue;
    graph.addEdges(forwardSections);
    yield;
  }
  for (const { links } of [routeRules, ...suburbanAreaRecords]) graph.addEdges(links.map(convertLink));
  return graph;
}

/** The graph of all JR track. */
export const getTrackGraph = createSteppedGetter(buildTrackGraph);

export function getOperatingTenthsKm({ edges }: TrackPath): number {
  let tenthsKm = 0;
  for (let index = 0; index < edges.length; index++) tenthsKm += edges[index]!.tenthsKm;
  return tenthsKm;
}

export function getFareTenthsKm(path: TrackPath): number {
  return sumBy(path.edges, (edge) => edge.fareTenthsKm);
}

/** Lists those of `stationIds` that JR track joins to a station outside them. */
export const listBoundaryIds = memoizeByIdentity((stationIds: ReadonlySet<string>) =>
  [...stationIds].filter((stationId) =>
    getTrackGraph()
      .listNeighborIds(stationId)
      .some((id) => !stationIds.has(id)),
  ),
);

/**
 * Returns the edge or edges of `section`, in the direction of travel. Several lines list the same track with different
 * stops, and JR treats a shinkansen as the older line beside it. A path of the same length between the ends of
 * `section` is that same track, and reveals the stations that it passes.
 */
const expandSection = memoizeByIdentity((section: Section): TrackEdge | TrackEdge[] => {
  // A through line joins two parts of a JR ticket, and adds nothing to its distance.
  if (section.operator.group !== 'jr') return { ...section, tenthsKm: 0, fareTenthsKm: 0 };
  const graph = getTrackGraph();
  if (!graph.isJunction(section.fromStationId) && !graph.isJunction(section.toStationId)) return section;

  const path = graph.getPath(section.fromStationId, section.toStationId);
  if (path.edges.length === 1 || getOperatingTenthsKm(path) !== section.tenthsKm) return section;
  return path.edges.map((edge, index) => ({
    ...edge,
    line: section.line,
    operator: section.operator,
    fromStationId: getPathStationId(path, index),
    toStationId: getPathStationId(path, index + 1),
  }));
});

const getRidePath = memoizeByIdentity(({ fromStationId, sections }: Ride): TrackPath => {
  const edges = new Array<TrackEdge>().concat(...sections.map(expandSection));
  return { stationIds: [fromStationId].concat(edges.map((edge) => edge.toStationId)), edges };
});

/** Returns the track of connecting JR rides, with every station that they pass. */
export function getRiddenPath({ rides }: RideGroup): TrackPath {
  return rides.map(getRidePath).reduce(joinPaths);
}
