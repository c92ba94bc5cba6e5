import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { NO_USAGE } from '@/models/passes/usage';
import type { Ride } from '@/models/routing/types';
import { formatSegmentId } from '@/models/segments/segmentId';
import { getTrack, type Track } from '@/models/tariff/stopovers/track';
import { sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { TicketChoice } from './legOptions';
import type { RightRegistry } from './rights';
import type { PlanLeg } from './trip';
import type { Offer, Option, Right } from './types';

/** A JR base fare of one leg that a new stopover ticket can replace. It stands for every train on its track. */
export interface JrJourney {
  leg: PlanLeg;
  right: Right;
  track: Track;
  fare: Fare;
  fareYen: number;
  datedRoute: DatedRoute;
}

const getTrackKey = memoizeByIdentity(
  ({ stationIds, addOnTenthsKm }: Track) => `${addOnTenthsKm.at(-1)} ${stationIds.join()}`,
);

export function formatJourneyId(rides: readonly Ride[]): string {
  const { fromStationId } = rides[0]!;
  return formatSegmentId({ fromStationId, toStationId: rides.at(-1)!.toStationId, rides, minutes: 0 });
}

/** Collects the distinct journeys of the legs' options. Its `listChoices` must be called in leg order. */
export function createJourneyCollector(party: Party, { getRight }: RightRegistry) {
  const journeys: JrJourney[] = [];
  const choicesByRight = new Map<Right, TicketChoice[]>();

  const getChoicesByFare = memoizeByIdentity((_leg: PlanLeg) => new Map<Fare, TicketChoice[]>());

  function addFare(leg: PlanLeg, fare: Fare, datedRoute: DatedRoute): TicketChoice[] {
    const track = getTrack(fare.rides);
    // What an under-six with a seat pays depends on the trains, and not only on the track.
    const right = getRight(leg.index, party.seatedInfants > 0 ? formatJourneyId(fare.rides) : getTrackKey(track));
    return getOrInsert(choicesByRight, right, () => {
      journeys.push({ leg, right, track, fare, fareYen: sumForParty(fare, party), datedRoute });
      return [{ need: { rights: [right], usage: NO_USAGE }, yen: 0 }];
    });
  }

  const listChoices = (leg: PlanLeg, fare: Fare, datedRoute: DatedRoute) =>
    getOrInsert(getChoicesByFare(leg), fare, () => addFare(leg, fare, datedRoute));
  return { journeys, listChoices };
}

/** Leaves out the journeys that exist only beside a pass or ticket that none of `offers` gives. */
export function* listUsableJourneys(
  journeys: readonly JrJourney[],
  options: readonly (readonly Option[])[],
  offers: readonly Offer[],
): Task<JrJourney[]> {
  const offeredRights = new Set(journeys.map(({ right }) => right));
  for (const { rights } of offers) for (const right of rights) offeredRights.add(right);
  const isUsable = ({ needs }: Option) => needs.every(({ rights }) => rights.some((right) => offeredRights.has(right)));
  const usableRights = new Set<Right>();
  for (const legOptions of options) {
    for (const { needs } of legOptions.filter(isUsable)) for (const { rights } of needs) usableRights.add(rights[0]!);
    yield;
  }
  return journeys.filter(({ right }) => usableRights.has(right));
}
