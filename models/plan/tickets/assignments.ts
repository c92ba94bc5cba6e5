import { weighCost } from '@/models/plan/costs';
import type { StopoverTicket } from '@/models/tariff/stopovers/ticket';
import { listTicketUses } from '@/models/tariff/stopovers/uses';
import type { Party } from '@/models/trips/records';
import { getReplacementYen, splitFare } from '@/models/trips/stopoverFares';
import { sumBy } from '@/utils/collections';

import type { JrJourney } from './journeys';
import type { Valuation } from './ticketSource';

/**
 * The journeys of one leg, of which a ticket can have one. A plan with the ticket need not ride an `optional` one. It rides
 * a `ridden` one even at its full fare, and has a `paid` one on the ticket unless that has expired.
 */
export interface LegJourneys {
  journeys: readonly JrJourney[];
  requirement: 'optional' | 'ridden' | 'paid';
}

/** The journeys that go with one ticket, and what they leave to pay. */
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
  firstDay: number;
  party: Party;
  minGain: number;
}

const EMPTY_ASSIGNMENT: Assignment = {
  journeys: [],
  usedTenthsKm: 0,
  hasReservedSeat: false,
  sideFaresYen: 0,
  gain: 0,
};

/** Lists the ways to add `journey` to `assignment`, with what that leaves of the ticket. */
function listExtensions(
  assignment: Assignment,
  journey: JrJourney,
  requirement: LegJourneys['requirement'],
  { ticket, firstDay, party, preference, worths }: AssignmentQuery,
): Assignment[] {
  const { leg, right, track, fare, fareYen, throughLineYen, datedRoute } = journey;
  const extend = (yen: number, usedTenthsKm: number, hasReservedSeat: boolean): Assignment => ({
    journeys: assignment.journeys.concat(journey),
    usedTenthsKm,
    hasReservedSeat: assignment.hasReservedSeat || hasReservedSeat,
    sideFaresYen: assignment.sideFaresYen + yen,
    gain: assignment.gain + worths[right.index]! - weighCost({ yen, effortYen: 0 }, preference),
  });

  const isValid = leg.day >= firstDay && leg.day < firstDay + ticket.validDayCount;
  const mayPayFullFare = requirement === 'ridden' || (requirement === 'paid' && !isValid);
  const extensions = mayPayFullFare ? [extend(fareYen, assignment.usedTenthsKm, false)] : [];
  for (const use of isValid ? listTicketUses(ticket, track, assignment.usedTenthsKm) : []) {
    const split = splitFare(fare, use, datedRoute);
    const yen = split ? getReplacementYen(split, party) + throughLineYen : Infinity;
    if (split && yen < fareYen) extensions.push(extend(yen, use.usedTenthsKm, split.hasReservedSeat));
  }
  return extensions;
}

/** Lists the assignments that gain more than `minGain`. `legs` are in travel order. */
export function listAssignments(legs: readonly LegJourneys[], query: AssignmentQuery): Assignment[] {
  const { worths, minGain } = query;
  const getWorth = ({ right }: JrJourney) => worths[right.index]!;
  const getMaxGain = ({ journeys }: LegJourneys) => Math.max(0, ...journeys.map(getWorth));
  let maxLaterGain = sumBy(legs, getMaxGain);
  let assignments = [EMPTY_ASSIGNMENT];
  for (const leg of legs) {
    maxLaterGain -= getMaxGain(leg);
    const extensions = assignments.flatMap((assignment) =>
      leg.journeys
        .filter((journey) => assignment.gain + getWorth(journey) + maxLaterGain > minGain)
        .flatMap((journey) => listExtensions(assignment, journey, leg.requirement, query)),
    );
    const withoutLeg = leg.requirement === 'optional' ? assignments : [];
    assignments = withoutLeg.concat(extensions).filter(({ gain }) => gain + maxLaterGain > minGain);
  }
  return assignments;
}
