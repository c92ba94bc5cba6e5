import { getStation } from '@/models/content/network';
import { COVER_LEVELS } from '@/models/passes/coverage';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { type Fare, isJrBaseFare } from '@/models/passes/fares';
import { getPayment } from '@/models/tariff/payment';
import { listGateToGateGroups } from '@/models/trips/gateGroups';
import { getFarePrice, sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { listSideFares } from '@/models/trips/stopoverFares';

import type { LegPayment } from './legPayments';
import type { Charge, ChargePayment, PaperReason } from './types';

export function includesRide({ rides, firstRideIndex }: Pick<Fare, 'rides' | 'firstRideIndex'>, rideIndex: number) {
  return rideIndex >= firstRideIndex && rideIndex < firstRideIndex + rides.length;
}

function getChargePayment(fare: Fare, datedRoute: DatedRoute, payment: LegPayment, party: Party): ChargePayment {
  const { route, spans, startsAtStopover, onwardStationId } = datedRoute;
  const requirePaper = (reason: PaperReason): ChargePayment => ({ kind: 'paper', reason });
  if (fare.kind === 'express' || fare.kind === 'green') return requirePaper({ kind: 'surcharge' });
  if (startsAtStopover && includesRide(fare, 0)) return requirePaper({ kind: 'after_stopover' });
  if (onwardStationId && includesRide(fare, route.rides.length - 1)) {
    return requirePaper({ kind: 'before_stopover', ticketTo: getStation(onwardStationId) });
  }

  const group = listGateToGateGroups(route).find((candidate) => includesRide(candidate, fare.firstRideIndex))!;
  if (payment.tickets.some((ticket) => includesRide(group, ticket.firstRideIndex))) {
    return requirePaper({ kind: 'side_fare' });
  }
  if (spans.some((span, index) => includesRide(group, span.rideIndex) && payment.levels[index]! > COVER_LEVELS.none)) {
    return requirePaper({ kind: 'boundary' });
  }
  const { reason } = getPayment(group.rides);
  if (reason) return requirePaper(reason);
  return { kind: 'ic', adultIcYen: fare.adult.icYen, partyIcYen: sumForParty(fare, party, 'icYen') };
}

/** Returns the stopover ticket that pays some of `fare`: a JR base fare, or that of a through line between JR rides. */
export function findPayingTicket({ tickets }: LegPayment, fare: Fare) {
  return tickets.find((ticket) =>
    isJrBaseFare(fare)
      ? ticket.replacedFare === fare
      : fare.kind === 'base' && includesRide(ticket, fare.firstRideIndex),
  );
}

export function listChargedFares(payment: LegPayment): readonly Fare[] {
  if (payment.tickets.length === 0) return payment.fares;
  return payment.fares.flatMap((fare) => {
    const ticket = findPayingTicket(payment, fare);
    if (!ticket) return fare;
    return isJrBaseFare(fare) ? listSideFares(ticket) : [];
  });
}

/** Returns the charge for each fare that `payment` leaves to pay. */
export function describeCharges(datedRoute: DatedRoute, payment: LegPayment, party: Party): Map<Fare, Charge> {
  return new Map(
    listChargedFares(payment).map((fare) => {
      const { kind, label, rides, firstRideIndex } = fare;
      const charge = {
        ...getFarePrice(fare, party),
        kind,
        label,
        from: getStation(rides[0]!.fromStationId),
        to: getStation(rides.at(-1)!.toStationId),
        firstRideIndex,
        lastRideIndex: firstRideIndex + rides.length - 1,
        payment: getChargePayment(fare, datedRoute, payment, party),
      };
      return [fare, charge];
    }),
  );
}
