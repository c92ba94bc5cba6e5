import { getPasses, type Pass } from '@/models/passes/catalog';
import { listWalkableStationIds } from '@/models/routing/walks';
import type { Segment } from '@/models/segments/types';
import type { PricedLeg } from '@/models/trips/types';

function isRidden(pass: Pass, { route }: Segment): boolean {
  const { all } = pass.getSections();
  return route.rides.some((ride) => ride.sections.some((section) => all.has(section)));
}

/** A city or private pass has to reach both ends of the leg. A JR pass has to reach an end or a stop on the way. */
export function isRerouteCandidate(pass: Pass, { fromStationId, toStationId, route }: Segment): boolean {
  const { stationIds } = pass.getSections();
  const isInArea = (stationId: string) => stationIds.has(stationId);
  const isNearArea = (stationId: string) => listWalkableStationIds(stationId).some(isInArea);
  if (pass.scope === 'city' || pass.scope === 'private') return isNearArea(fromStationId) && isNearArea(toStationId);
  return (
    route.rides.some((ride) => ride.stopIds.some(isInArea)) || isNearArea(fromStationId) || isNearArea(toStationId)
  );
}

/** Lists the passes that might pay for some of a leg. */
export function listCandidatePasses({ segment }: PricedLeg, allowsRerouting: boolean): Pass[] {
  return [...getPasses().values()].filter((pass) => {
    if (!segment) return pass.scope === 'national';
    return (allowsRerouting && isRerouteCandidate(pass, segment)) || isRidden(pass, segment);
  });
}
