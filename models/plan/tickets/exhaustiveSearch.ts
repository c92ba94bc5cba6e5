/** Prices every ticket that a short trip allows, with every use of it. */

import { isJrBaseFare } from '@/models/passes/fares';
import { listSingleFares } from '@/models/passes/owedFares';
import type { PlanLeg } from '@/models/plan/problem/trip';
import { startChain } from '@/models/tariff/stopovers/chain';
import { listExtendedChains } from '@/models/tariff/stopovers/continuations';
import { getJunctionGraph } from '@/models/tariff/stopovers/junctionGraph';
import { getTrack, type Track } from '@/models/tariff/stopovers/track';
import { groupBy } from '@/utils/collections';
import { mapInSteps, type Task } from '@/utils/task';

import { getTrackKey, type JrJourney } from './journeys';
import { searchLocalBridge } from './localBridges';
import { listOffers, type TicketRoute } from './offers';
import { addOffer, type TicketSource, type Valuation } from './ticketSource';

const MAX_JOURNEY_COUNT = 30;
const MAX_ROUTE_COUNT = 450;

function listRiddenJourneys({ journeys }: TicketSource, { worths }: Valuation): JrJourney[] {
  return journeys.filter(({ right }) => worths[right.index]! > -Infinity);
}

/** A ride of the base route that no ticket pays for is included, because it can still make one last longer. */
function listLegTracks(leg: PlanLeg, journeys: readonly JrJourney[]): Track[] {
  const baseFares = leg.baseRoute ? listSingleFares(leg.baseRoute.datedRoute)!.filter(isJrBaseFare) : [];
  const journeyTracks = journeys.filter((journey) => journey.leg === leg).map(({ track }) => track);
  const tracks = baseFares.map(({ rides }) => getTrack(rides)).concat(journeyTracks);
  return [...groupBy(tracks, getTrackKey).values()].map((sameTracks) => sameTracks[0]!);
}

/** Returns null if there are more than `maxCount`. */
function* listRoutes(
  tracksByLeg: ReadonlyMap<PlanLeg, readonly Track[]>,
  { maxCount, hasLocalBridges }: { maxCount: number; hasLocalBridges: boolean },
): Task<TicketRoute[] | null> {
  const starts: TicketRoute[] = [];
  const routes: TicketRoute[] = [];
  for (const [leg, tracks] of tracksByLeg) {
    const earlierRoutes = starts.concat(routes).filter(({ chain }) => !chain.isClosed);
    for (const track of tracks) {
      starts.push({ chain: startChain(track), firstLeg: leg });
      for (const { chain: earlierChain, firstLeg } of earlierRoutes) {
        const bridge = hasLocalBridges ? yield* searchLocalBridge(earlierChain.ranges.at(-1)!.track, track) : null;
        for (const chain of listExtendedChains(earlierChain, track, bridge)) routes.push({ chain, firstLeg });
        if (routes.length > maxCount) return null;
      }
      yield;
    }
  }
  return routes;
}

/** Lists every route along the JR rides of two or more legs. Returns null if there are too many to price. */
export function* listAllRoutes(source: TicketSource, valuation: Valuation): Task<TicketRoute[] | null> {
  const journeys = listRiddenJourneys(source, valuation);
  if (journeys.length === 0) return [];
  if (journeys.length > MAX_JOURNEY_COUNT) return null;
  yield* getJunctionGraph.prepare();
  const tracksByLeg = new Map(source.legs.map((leg) => [leg, listLegTracks(leg, journeys)]));
  // Local bridges are slow to find, and multiply the routes.
  const areFew = yield* listRoutes(tracksByLeg, { maxCount: MAX_ROUTE_COUNT / 3, hasLocalBridges: false });
  return areFew && (yield* listRoutes(tracksByLeg, { maxCount: MAX_ROUTE_COUNT, hasLocalBridges: true }));
}

/**
 * Adds to `source` the tickets for `routes` that are within `maxSlack`, up to `maxCount` of them and the least slack first.
 * Returns false if it had them all.
 */
export function* addTicketsWithinSlack(
  source: TicketSource,
  routes: readonly TicketRoute[],
  valuation: Valuation,
  maxCount: number,
): Task<boolean> {
  const journeys = listRiddenJourneys(source, valuation);
  const query = { ...valuation, party: source.party, maySkipLegs: true };
  const offers = (yield* mapInSteps(routes, (route) => listOffers(route, journeys, query)))
    .flat()
    .sort((first, second) => first.slack - second.slack || first.unpaidTrackCount - second.unpaidTrackCount);
  let addedCount = 0;
  for (const offer of offers) {
    if (addedCount < maxCount && addOffer(source, offer)) addedCount++;
  }
  return addedCount > 0;
}
