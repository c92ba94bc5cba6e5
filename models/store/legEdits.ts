import type { Endpoint, Leg, LegDraft } from '@/models/trips/records';

import { getChanges } from './changes';
import { replaceLeg } from './legOrder';
import { createLegRecord } from './tripRecords';
import type { LegEntry } from './types';

/** A leg, and the new legs that go directly before and after it. */
export interface JourneyDraft {
  precedingLegs: LegDraft[];
  leg: LegDraft;
  followingLegs: LegDraft[];
}

export interface RoundTrip<Journey> {
  outbound: Journey;
  /** Null without a return journey. */
  inbound: Journey | null;
}

export function listJourneyLegs(journey: JourneyDraft | null): LegDraft[] {
  return journey ? [...journey.precedingLegs, journey.leg, ...journey.followingLegs] : [];
}

/** Lists the origin and then the destination, without an end that is only a typed name. */
export function listLegStationIds(leg: Leg): string[] {
  if (leg.kind === 'route') return [leg.fromStationId, leg.toStationId];
  return [leg.from, leg.to].flatMap(({ stationId }) => stationId ?? []);
}

function getEndKeys(leg: LegDraft): [string, string] {
  const getKey = ({ stationId, name }: Endpoint) => stationId ?? name;
  return leg.kind === 'route' ? [leg.fromStationId, leg.toStationId] : [getKey(leg.from), getKey(leg.to)];
}

const isSamePlace = (firstId?: string, secondId?: string) => firstId !== undefined && firstId === secondId;

/** The two legs may use different stations of one place. */
function isReverse(first: LegDraft, second: LegDraft): boolean {
  const [firstFrom, firstTo] = getEndKeys(first);
  const [secondFrom, secondTo] = getEndKeys(second);
  return (
    (firstFrom === secondTo || isSamePlace(first.fromPlaceId, second.toPlaceId)) &&
    (firstTo === secondFrom || isSamePlace(first.toPlaceId, second.fromPlaceId))
  );
}

/** A return does not name its outbound leg. That is the nearest earlier one, with the reverse ends, that has none. */
export function listRoundTrips(legs: readonly Leg[]): RoundTrip<Leg>[] {
  const roundTrips: RoundTrip<Leg>[] = [];
  for (const leg of legs) {
    const openTrips = leg.isReturn
      ? roundTrips.filter(({ outbound, inbound }) => !inbound && isReverse(outbound, leg))
      : [];
    const nearestTrip = openTrips.at(-1);
    if (nearestTrip) nearestTrip.inbound = leg;
    else roundTrips.push({ outbound: leg, inbound: null });
  }
  return roundTrips;
}

/** Returns `draft` as the stored `leg`, with the fields of `leg` that the leg form does not edit. */
function replaceJourney(leg: Leg, draft: LegDraft): Leg {
  const { fromPlaceId, toPlaceId, ...otherFields } = leg;
  return {
    ...createLegRecord({ ...otherFields, ...draft, isReturn: leg.isReturn }, leg.id, leg.tripId),
    order: leg.order,
  };
}

/** Applies only what the form changed, the date or the journey, so that another tab's edit of the other is kept. */
function applyDraft(currentLeg: Leg, openedLeg: Leg, draft: LegDraft): Leg {
  const { date = currentLeg.date, ...journeyChanges } = getChanges(openedLeg, replaceJourney(openedLeg, draft));
  return { ...(Object.keys(journeyChanges).length > 0 ? replaceJourney(currentLeg, draft) : currentLeg), date };
}

/** Returns the trip's legs after the leg form, which was opened on `opened`, has saved `drafts`. */
export function applyRoundTripEdit(legs: readonly Leg[], opened: RoundTrip<Leg>, drafts: RoundTrip<JourneyDraft>) {
  function editJourney(entries: readonly LegEntry[], openedLeg: Leg | null, journey: JourneyDraft | null): LegEntry[] {
    const currentLeg = legs.find(({ id }) => id === openedLeg?.id);
    if (!openedLeg || !currentLeg) return [...entries, ...listJourneyLegs(journey)];
    if (!journey) return entries.filter(({ id }) => id !== currentLeg.id);
    const leg = applyDraft(currentLeg, openedLeg, journey.leg);
    return replaceLeg(entries, leg).flatMap((entry) => (entry === leg ? listJourneyLegs({ ...journey, leg }) : entry));
  }

  const entries = editJourney(legs, opened.outbound, drafts.outbound);
  // An outbound leg that moves becomes the last of its new date, so a return on that date is added again after it.
  const outboundDate = drafts.outbound.leg.date;
  const passesReturn = outboundDate !== opened.outbound.date && outboundDate === drafts.inbound?.leg.date;
  const returnId = passesReturn ? opened.inbound?.id : undefined;
  return editJourney(returnId ? entries.filter(({ id }) => id !== returnId) : entries, opened.inbound, drafts.inbound);
}
