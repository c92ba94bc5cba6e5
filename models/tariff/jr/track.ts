import { routeRules, suburbanAreaRecords } from '@/models/content/loader/tariffs';
import { getNetwork } from '@/models/content/network';
import type { JrFareLink } from '@/models/content/schemas/jrFares';
import type { Section } from '@/models/content/types';
import type { Ride } from '@/models/routing/types';
import { FareGraph, type FareEdge } from '@/models/tariff/fareGraph';
import { getPathStationId, joinPaths, type Path } from '@/models/tariff/paths';
import type { RideGroup } from '@/models/tariff/rideGroups';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

export interface TrackEdge extends FareEdge {
  tenthsKm: number;
  operatorId: string;
  isLocalClass: boolean;
  isInOsakaZone: boolean;
  isInCentralTokyo: boolean;
  isShinkansen: boolean;
}

export type TrackPath = Path<TrackEdge>;

const CENTRAL_TOKYO_STATION_IDS = new Set(routeRules.centralTokyo.stationIds);

function isCentralTokyoTrack(operatorId: string, fromStationId: string, toStationId: string): boolean {
  return (
    operatorId === routeRules.centralTokyo.operatorId &&
    CENTRAL_TOKYO_STATION_IDS.has(fromStationId) &&
    CENTRAL_TOKYO_STATION_IDS.has(toStationId)
  );
}

function convertSection(section: Section): TrackEdge {
  return {
    fromStationId: section.fromStationId,
    toStationId: section.toStationId,
    tenthsKm: section.tenthsKm,
    fareTenthsKm: section.fareTenthsKm,
    operatorId: section.operator.id,
    isLocalClass: section.isLocalClass,
    isInOsakaZone: section.isInOsakaZone,
    isInCentralTokyo: isCentralTokyoTrack(section.operator.id, section.fromStationId, section.toStationId),
    isShinkansen: section.line.mode === 'shinkansen',
  };
}

function convertLink({ stationIds, tenthsKm, operatorId, isInOsakaZone = false }: JrFareLink): TrackEdge {
  return {
    fromStationId: stationIds[0],
    toStationId: stationIds[1],
    tenthsKm,
    fareTenthsKm: tenthsKm,
    operatorId,
    isLocalClass: false,
    isInOsakaZone,
    isInCentralTokyo: false,
    isShinkansen: false,
  };
}

export function buildTrackEdges(sections: readonly Section[], links: readonly JrFareLink[]): TrackEdge[] {
  return [...sections.map(convertSection), ...links.map(convertLink)];
}

function* buildTrackGraph(): Task<FareGraph<TrackEdge>> {
  const graph = new FareGraph<TrackEdge>();
  for (const { forwardSections } of getNetwork().lines.values()) {
    if (forwardSections[0]?.operator.group !== 'jr') continue;
    graph.addEdges(forwardSections.map(convertSection));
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

function isJunction(stationId: string): boolean {
  return getTrackGraph().listNeighborIds(stationId).length > 2;
}

/**
 * Lists the edges of `section`, each in the direction of travel. Several lines list the same track with different
 * stops, and JR treats a shinkansen as the older line beside it. A path of the same length between the ends of
 * `section` is that same track, and reveals the stations that it passes.
 */
const listSectionEdges = memoizeByIdentity((section: Section): TrackEdge[] => {
  const edge = convertSection(section);
  // A through line joins two parts of a JR ticket, and adds nothing to its distance.
  if (section.operator.group !== 'jr') return [{ ...edge, tenthsKm: 0, fareTenthsKm: 0 }];
  if (!isJunction(section.fromStationId) && !isJunction(section.toStationId)) return [edge];

  const path = getTrackGraph().getPath(section.fromStationId, section.toStationId);
  if (path.edges.length === 1 || getOperatingTenthsKm(path) !== section.tenthsKm) return [edge];
  return path.edges.map(({ tenthsKm, fareTenthsKm, isLocalClass, isInOsakaZone }, index) => ({
    fromStationId: getPathStationId(path, index),
    toStationId: getPathStationId(path, index + 1),
    tenthsKm,
    fareTenthsKm,
    operatorId: edge.operatorId,
    isLocalClass,
    isInOsakaZone,
    isInCentralTokyo: isCentralTokyoTrack(edge.operatorId, path.stationIds[index]!, path.stationIds[index + 1]!),
    isShinkansen: edge.isShinkansen,
  }));
});

const getRidePath = memoizeByIdentity(({ fromStationId, sections }: Ride): TrackPath => {
  const edges = new Array<TrackEdge>().concat(...sections.map(listSectionEdges));
  return { stationIds: [fromStationId].concat(edges.map((edge) => edge.toStationId)), edges };
});

/** Returns the track of connecting JR rides, with every station that they pass. */
export function getRiddenPath({ rides }: RideGroup): TrackPath {
  return rides.map(getRidePath).reduce(joinPaths);
}
