import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { NO_USAGE } from '@/models/passes/usage';
import type { TicketChoice } from '@/models/plan/problem/legOptions';
import type { RightRegistry } from '@/models/plan/problem/rights';
import type { PlanLeg } from '@/models/plan/problem/trip';
import type { Right } from '@/models/plan/problem/types';
import type { Ride } from '@/models/routing/types';
import { formatSegmentId } from '@/models/segments/segmentId';
import { getTrack, type Track } from '@/models/tariff/stopovers/track';
import { sumFares, sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { listThroughLineFares } from '@/models/trips/stopoverFares';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

/** A JR base fare of one leg that a new stopover ticket can replace. It stands for every train on its track. */
export interface JrJourney {
  leg: PlanLeg;
  right: Right;
  track: Track;
  fare: Fare;
  /** With `throughLineYen`, the fares of the through lines on its track. */
  fareYen: number;
  throughLineYen: number;
  datedRoute: DatedRoute;
}

/** Equal for tracks through the same stations on the same fare tables. */
export const getTrackKey = memoizeByIdentity(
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

  function listChoices(leg: PlanLeg, fare: Fare, datedRoute: DatedRoute): TicketChoice[] {
    const track = getTrack(fare.rides);
    // What an under-six with a seat pays depends on the trains, and not only on the track.
    const right = getRight(leg.index, party.seatedInfants > 0 ? formatJourneyId(fare.rides) : getTrackKey(track));
    return getOrInsert(choicesByRight, right, () => {
      const throughLineYen = sumFares(listThroughLineFares(fare.rides, datedRoute)!, party);
      const fareYen = sumForParty(fare, party) + throughLineYen;
      journeys.push({ leg, right, track, fare, fareYen, throughLineYen, datedRoute });
      return [{ need: { rights: [right], usage: NO_USAGE }, yen: -throughLineYen }];
    });
  }

  return { journeys, listChoices };
}
