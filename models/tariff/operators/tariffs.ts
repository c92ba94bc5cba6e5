import { operatorTariffs } from '@/models/content/loader/tariffs';
import { getNetwork } from '@/models/content/network';
import type { FareLink } from '@/models/content/schemas/fares';
import type { FareScale, OperatorRevision, OperatorTariff } from '@/models/content/schemas/operatorFares';
import type { Line } from '@/models/content/types';
import type { Ride } from '@/models/routing/types';
import { FareGraph, type FareEdge } from '@/models/tariff/fareGraph';
import { getFirstSection } from '@/models/tariff/rideGroups';
import { getRequired, groupBy } from '@/utils/collections';
import { createLazyGetter, getOrInsert } from '@/utils/lazy';

const getTariffsByLineId = createLazyGetter(() => {
  const tariffsByOperatorId = groupBy(operatorTariffs, (tariff) => tariff.operatorId);
  const tariffsByLineId = new Map<string, OperatorTariff>();
  for (const line of getNetwork().lines.values()) {
    if (line.link) continue;
    const tariffs = tariffsByOperatorId.get(line.operatorId) ?? [];
    const tariff = tariffs.find(({ lineIds }) => lineIds?.includes(line.id)) ?? tariffs.find(({ lineIds }) => !lineIds);
    if (tariff) tariffsByLineId.set(line.id, tariff);
  }
  return tariffsByLineId;
});

const getLinesByTariff = createLazyGetter(() =>
  groupBy(getNetwork().lines.values(), (line) => getTariffsByLineId().get(line.id)),
);

/** Returns the tariff of a ride that is not on JR. */
export function getTariff(ride: Ride): OperatorTariff {
  return getRequired(getTariffsByLineId(), getFirstSection(ride).line.id);
}

export function getScale(revision: OperatorRevision, line: Line): FareScale {
  return revision.lineScales?.[line.id] ?? revision;
}

function findLink({ links }: OperatorTariff, stationId: string, otherStationId: string): FareLink | undefined {
  return links?.find(({ stationIds }) => stationIds.includes(stationId) && stationIds.includes(otherStationId));
}

export function isSameFareStation(tariff: OperatorTariff, stationId: string, otherStationId: string): boolean {
  return stationId === otherStationId || findLink(tariff, stationId, otherStationId)?.tenthsKm === 0;
}

/** Most networks are so small that a search is hardly worth keeping. */
const EDGES_PER_CACHED_SEARCH = 25;

function buildScaleGraph(tariff: OperatorTariff, revision: OperatorRevision, scale: FareScale): FareGraph<FareEdge> {
  const trackEdges = getRequired(getLinesByTariff(), tariff)
    .filter((line) => getScale(revision, line) === scale)
    .flatMap((line) => line.forwardSections)
    .filter((section) => !findLink(tariff, section.fromStationId, section.toStationId));
  const linkEdges = (tariff.links ?? []).map(({ stationIds: [fromStationId, toStationId], tenthsKm }): FareEdge => ({
    fromStationId,
    toStationId,
    fareTenthsKm: tenthsKm,
  }));
  const searchCacheSize = Math.max(2, Math.ceil(trackEdges.length / EDGES_PER_CACHED_SEARCH));
  return new FareGraph([...trackEdges, ...linkEdges], searchCacheSize);
}

/** Holds at most one graph for each scale of the bundled content. */
const graphsByScale = new Map<FareScale, FareGraph<FareEdge>>();

/** Returns the graph of the lines that `scale` prices. */
export function getScaleGraph(
  tariff: OperatorTariff,
  revision: OperatorRevision,
  scale: FareScale,
): FareGraph<FareEdge> {
  return getOrInsert(graphsByScale, scale, () => buildScaleGraph(tariff, revision, scale));
}
