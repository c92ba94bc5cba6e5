import type { Preference } from '@/constants/tripOptions';
import type { PlanLeg } from '@/models/plan/problem/trip';
import type { Offer } from '@/models/plan/problem/types';
import { getDistanceFinder } from '@/models/tariff/stopovers/bridges';
import { MAX_ONE_DAY_TENTHS_KM } from '@/models/tariff/stopovers/ticket';
import type { Party } from '@/models/trips/records';
import { groupBy } from '@/utils/collections';

import type { JrJourney } from './journeys';

/** What new stopover tickets are made from. They are too many to list, so each search adds those that it could use. */
export interface TicketSource {
  legs: readonly PlanLeg[];
  /** In leg order. */
  journeys: readonly JrJourney[];
  party: Party;
  /** The cheapest known ticket for each set of journeys. */
  offersByKey: Map<string, Offer>;
}

/** A ticket's slack is its cost less the worths of its journeys, all as `weighCost` gives them for `preference`. */
export interface Valuation {
  preference: Preference;
  /** By right index: the most that a plan gains by having a journey on a ticket. -Infinity if no plan rides it. */
  worths: readonly number[];
  /** No ticket with this much slack is part of a cheaper plan than the best so far. */
  maxSlack: number;
}

/** Returns false, and adds nothing, if `source` has a ticket for the same journeys that costs no more. */
export function addOffer({ offersByKey }: TicketSource, offer: Offer): boolean {
  const key = offer.rights.map(({ index }) => index).join();
  const isCheapest = offer.yen < (offersByKey.get(key)?.yen ?? Infinity);
  if (isCheapest) offersByKey.set(key, offer);
  return isCheapest;
}

/**
 * True if over 100 km lie between the journeys of one leg and those of the next leg that has any. JR has many routes
 * across such a gap, and at most two are tried.
 */
export function hasLongGap({ journeys }: TicketSource): boolean {
  function isFar(earlier: JrJourney, later: JrJourney): boolean {
    const tenthsKm = getDistanceFinder(earlier.track.stationIds.at(-1)!)(later.track.stationIds[0]!);
    return tenthsKm > MAX_ONE_DAY_TENTHS_KM && tenthsKm < Infinity;
  }
  const journeysByLeg = [...groupBy(journeys, ({ leg }) => leg).values()];
  return journeysByLeg
    .slice(1)
    .some((laterJourneys, index) =>
      journeysByLeg[index]!.every((earlier) => laterJourneys.every((later) => isFar(earlier, later))),
    );
}
