import { sumTenthsKm } from '@/models/content/lineSections';
import { getPasses, type Pass } from './catalog';
import { listWalkableStationIds } from '@/models/routing/walks';
import type { Segment } from '@/models/segments/types';
import { groupBy } from '@/utils/collections';

import { includesDay, listPayingWindows, type TripContext } from './passWindows';
import type { DatedLeg, PassWindow, Task } from './problem';

/** An estimate of the most that a reroute adds to the covered share of a leg that has an end outside the area. */
const MAX_REROUTED_SHARE = 0.25;

interface LegCandidates {
  /** The passes that may pay for some of the leg. */
  passes: Pass[];
  /** The subset of `passes` for which another route is sought. */
  reroutePasses: Pass[];
}

/** How far the area of a pass reaches into a leg. */
interface Reach {
  pass: Pass;
  canReroute: boolean;
  /** A generous estimate of the share of the leg's fare that the pass can pay, on any acceptable route. */
  share: number;
}

function listReaches({ fromStationId, toStationId, route }: Segment, allowsRerouting: boolean): Reach[] {
  const sections = route.rides.flatMap((ride) => ride.sections);
  const stopIds = route.rides.flatMap((ride) => ride.stopIds);
  const ends = [fromStationId, toStationId].map(listWalkableStationIds);
  const tenthsKm = sumTenthsKm(sections);
  if (tenthsKm === 0) return [];

  return [...getPasses().values()].flatMap((pass) => {
    const { all, stationIds } = pass.getSections();
    const isInArea = (stationId: string) => stationIds.has(stationId);
    const reachedEndCount = ends.filter((endIds) => endIds.some(isInArea)).length;
    if (reachedEndCount === 0 && !stopIds.some(isInArea)) return [];

    const isJrPass = pass.scope === 'national' || pass.scope === 'regional';
    const canReroute = allowsRerouting && (isJrPass || reachedEndCount === 2);
    // Between two stations of its area, a pass may cover a parallel line: the Tokaido Line beside the shinkansen.
    const firstIndex = sections.findIndex((section) => isInArea(section.fromStationId));
    const lastIndex = sections.map((section) => isInArea(section.toStationId)).lastIndexOf(true);
    const innerShare = firstIndex < 0 ? 0 : sumTenthsKm(sections.slice(firstIndex, lastIndex + 1)) / tenthsKm;
    const share = reachedEndCount === 2 ? 1 : Math.min(1, innerShare + MAX_REROUTED_SHARE);
    return canReroute || sections.some((section) => all.has(section)) ? { pass, canReroute, share } : [];
  });
}

function listOwnFareReaches(): Reach[] {
  const nationalPasses = [...getPasses().values()].filter(({ scope }) => scope === 'national');
  return nationalPasses.map((pass) => ({ pass, canReroute: false, share: 1 }));
}

/** Lists the candidates of each leg. A pass is left out where it would not pay even by making its legs free. */
export function* listCandidatePasses(legs: readonly DatedLeg[], trip: TripContext): Task<LegCandidates[]> {
  const uses = [];
  for (const [legIndex, { pricedLeg, day }] of legs.entries()) {
    const reaches = pricedLeg.segment
      ? listReaches(pricedLeg.segment, trip.preference !== 'keep_routes')
      : listOwnFareReaches();
    for (const reach of reaches) uses.push({ reach, legIndex, day, savingYen: pricedLeg.partyYen });
    yield;
  }

  const candidates = legs.map((): LegCandidates => ({ passes: [], reroutePasses: [] }));
  for (const [pass, passUses] of groupBy(uses, ({ reach }) => reach.pass)) {
    const likelySavings = passUses.map(({ reach, day, savingYen }) => ({ day, savingYen: savingYen * reach.share }));
    const possibleWindows = listPayingWindows(pass, passUses, trip);
    const likelyWindows = listPayingWindows(pass, likelySavings, trip);
    for (const { reach, legIndex, day } of passUses) {
      const includesLeg = (window: PassWindow) => includesDay(window, day);
      if (possibleWindows.some(includesLeg)) candidates[legIndex]!.passes.push(pass);
      if (reach.canReroute && likelyWindows.some(includesLeg)) candidates[legIndex]!.reroutePasses.push(pass);
    }
    yield;
  }
  return candidates;
}
