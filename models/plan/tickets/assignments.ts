import { weighCost } from '@/models/plan/costs';
import type { StopoverTicket } from '@/models/tariff/stopovers/ticket';
import { listTicketUses } from '@/models/tariff/stopovers/uses';
import { sumFares } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { listSideFares, splitFare } from '@/models/trips/stopoverFares';
import { groupBy, sumBy } from '@/utils/collections';

import type { JrJourney } from './journeys';
import type { Valuation } from './ticketSource';

/** The journeys that one ticket pays for, wholly or in part. */
interface Assignment {
  journeys: readonly JrJourney[];
  usedTenthsKm: number;
  hasReservedSeat: boolean;
  sideFaresYen: number;
  /** The worths of the journeys less their side fares. */
  gain: number;
}

interface AssignmentQuery extends Pick<Valuation, 'preference' | 'worths'> {
  ticket: StopoverTicket;
  party: Party;
  minGain: number;
  maySkipLegs: boolean;
}

const EMPTY_ASSIGNMENT: Assignment = {
  journeys: [],
  usedTenthsKm: 0,
  hasReservedSeat: false,
  sideFaresYen: 0,
  gain: 0,
};

/** Lists the ways to put `journey` on what `assignment` leaves of the ticket. */
function listExtensions(assignment: Assignment, journey: JrJourney, query: AssignmentQuery): Assignment[] {
  const { right, track, fare, fareYen, datedRoute } = journey;
  const { ticket, party, preference, worths } = query;
  return listTicketUses(ticket, track, assignment.usedTenthsKm).flatMap((use) => {
    const split = splitFare(fare, use, datedRoute);
    if (!split) return [];
    const yen = sumFares(listSideFares(split), party);
    if (yen >= fareYen) return [];
    return {
      journeys: assignment.journeys.concat(journey),
      usedTenthsKm: use.usedTenthsKm,
      hasReservedSeat: assignment.hasReservedSeat || split.hasReservedSeat,
      sideFaresYen: assignment.sideFaresYen + yen,
      gain: assignment.gain + worths[right.index]! - weighCost({ yen, effortYen: 0 }, preference),
    };
  });
}

/** Lists the assignments of `journeys`, which are in leg order, that gain more than `minGain`. */
export function listAssignments(journeys: readonly JrJourney[], query: AssignmentQuery): Assignment[] {
  const { worths, minGain, maySkipLegs } = query;
  const getWorth = ({ right }: JrJourney) => worths[right.index]!;
  const getMaxGain = (legJourneys: readonly JrJourney[]) => Math.max(0, ...legJourneys.map(getWorth));
  const journeysByLeg = [...groupBy(journeys, ({ leg }) => leg).values()];
  let maxLaterGain = sumBy(journeysByLeg, getMaxGain);
  let assignments = [EMPTY_ASSIGNMENT];
  for (const legJourneys of journeysByLeg) {
    maxLaterGain -= getMaxGain(legJourneys);
    const extensions = assignments.flatMap((assignment) =>
      legJourneys
        .filter((journey) => assignment.gain + getWorth(journey) + maxLaterGain > minGain)
        .flatMap((journey) => listExtensions(assignment, journey, query)),
    );
    assignments = extensions.concat(maySkipLegs ? assignments : []).filter(({ gain }) => gain + maxLaterGain > minGain);
  }
  return assignments;
}
