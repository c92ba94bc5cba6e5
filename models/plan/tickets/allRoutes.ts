/** Every route that a new stopover ticket may have on a short trip. */

import { isJrBaseFare } from '@/models/passes/fares';
import { listSingleFares } from '@/models/passes/owedFares';
import type { PlanLeg } from '@/models/plan/problem/trip';
import { startChain } from '@/models/tariff/stopovers/chain';
import { listExtendedChains } from '@/models/tariff/stopovers/continuations';
import { getJunctionGraph } from '@/models/tariff/stopovers/junctionGraph';
import { getTrack, type Track } from '@/models/tariff/stopovers/track';
import { groupBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { getTrackKey, type JrJourney } from './journeys';
import { searchLocalBridge } from './localBridges';
import type { TicketRoute } from './offers';

const MAX_JOURNEY_COUNT = 30;
const MAX_ROUTE_COUNT = 450;

/** JR track that a leg can ride. */
interface LegTrack {
  leg: PlanLeg;
  track: Track;
  /** Empty if no ticket can pay for it. It can still make one last longer. */
  journeys: readonly JrJourney[];
  isOnBaseRoute: boolean;
}

export interface ListedRoute extends TicketRoute {
  /** What the route is made from, in leg order. */
  legTracks: readonly LegTrack[];
}

function listLegTracks(leg: PlanLeg, allJourneys: readonly JrJourney[]): LegTrack[] {
  const baseFares = leg.baseRoute ? listSingleFares(leg.baseRoute.datedRoute)!.filter(isJrBaseFare) : [];
  const baseTracks = baseFares.map(({ rides }) => getTrack(rides));
  const legJourneys = allJourneys.filter((journey) => journey.leg === leg);
  const tracksByKey = groupBy([...baseTracks, ...legJourneys.map(({ track }) => track)], getTrackKey);
  return Array.from(tracksByKey, ([key, [track]]) => ({
    leg,
    track: track!,
    journeys: legJourneys.filter((journey) => getTrackKey(journey.track) === key),
    isOnBaseRoute: baseTracks.includes(track!),
  }));
}

/** Returns null if there are more than `maxCount`. */
function* listRoutes(
  tracksByLeg: readonly (readonly LegTrack[])[],
  { maxCount, hasLocalBridges }: { maxCount: number; hasLocalBridges: boolean },
): Task<ListedRoute[] | null> {
  const starts: ListedRoute[] = [];
  const routes: ListedRoute[] = [];
  for (const legTracks of tracksByLeg) {
    const earlierRoutes = starts.concat(routes).filter(({ chain }) => !chain.isClosed);
    for (const legTrack of legTracks) {
      const { leg, track } = legTrack;
      starts.push({ chain: startChain(track), firstLeg: leg, legTracks: [legTrack] });
      for (const earlier of earlierRoutes) {
        const bridge = hasLocalBridges ? yield* searchLocalBridge(earlier.chain.ranges.at(-1)!.track, track) : null;
        for (const chain of listExtendedChains(earlier.chain, track, bridge)) {
          routes.push({ chain, firstLeg: earlier.firstLeg, legTracks: earlier.legTracks.concat(legTrack) });
        }
        if (routes.length > maxCount) return null;
        yield;
      }
    }
  }
  return routes;
}

/** Lists every route along `journeys` and the base routes of two or more legs. Returns null if there are too many to price. */
export function* listAllRoutes(legs: readonly PlanLeg[], journeys: readonly JrJourney[]): Task<ListedRoute[] | null> {
  if (journeys.length === 0) return [];
  if (journeys.length > MAX_JOURNEY_COUNT) return null;
  yield* getJunctionGraph.prepare();
  const tracksByLeg = legs.map((leg) => listLegTracks(leg, journeys));
  // Local bridges are slow to find, and multiply the routes.
  const plainRoutes = yield* listRoutes(tracksByLeg, { maxCount: MAX_ROUTE_COUNT / 3, hasLocalBridges: false });
  return plainRoutes && (yield* listRoutes(tracksByLeg, { maxCount: MAX_ROUTE_COUNT, hasLocalBridges: true }));
}
