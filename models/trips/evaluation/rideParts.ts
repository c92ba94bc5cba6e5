import { getStation } from '@/models/content/network';
import { isPass } from '@/models/passes/catalog';
import { COVER_LEVELS } from '@/models/passes/coverage';
import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { sliceRoute, type Span } from '@/models/passes/spans';
import type { Ride } from '@/models/routing/types';
import { getRequired, minBy, sumBy } from '@/utils/collections';

import { findPayingTicket, includesRide } from './charges';
import type { Holding } from './holdings';
import type { HeldCover, LegPayment } from './legPayments';
import { type HeldPass, listRefusals } from './refusals';
import type { Charge, Payer, RidePart, ValidPurchase } from './types';

export interface PlanPurchases {
  byHolding: ReadonlyMap<Holding, ValidPurchase>;
  passes: readonly HeldPass[];
}

interface PaidLeg {
  legIndex: number;
  datedRoute: DatedRoute;
  payment: LegPayment;
  chargesByFare: ReadonlyMap<Fare, Charge>;
  purchases: PlanPurchases;
}

/** Consecutive spans of one ride that the same cover, or none, pays for at the same level. */
interface SpanGroup {
  rideIndex: number;
  spans: Span[];
  level: number;
  cover: HeldCover | undefined;
}

/** Where covers overlap, a visitor ticket pays, because it is used from end to end, and otherwise the widest pass. */
function groupSpans({ datedRoute, payment }: PaidLeg): SpanGroup[] {
  const rankCover = ({ entitlement, levels }: HeldCover) =>
    isPass(entitlement) ? -sumBy(levels, (level) => level) : -Infinity;
  const groups: SpanGroup[] = [];
  datedRoute.spans.forEach((span, index) => {
    const level = payment.levels[index]!;
    const covers = payment.covers.filter(({ levels }) => level > COVER_LEVELS.none && levels[index] === level);
    const cover = minBy(covers, rankCover);
    const group = groups.at(-1);
    if (group?.rideIndex === span.rideIndex && group.level === level && group.cover === cover) group.spans.push(span);
    else groups.push({ rideIndex: span.rideIndex, spans: [span], level, cover });
  });
  return groups;
}

/** Lists the fares that pay for `ride`, a slice of the ride at `rideIndex`. A through line's own fare comes first. */
function listRideFares({ fares }: LegPayment, rideIndex: number, ride: Ride): Fare[] {
  return fares
    .filter((fare) => fare.rides[rideIndex - fare.firstRideIndex]?.sections.includes(ride.sections[0]!))
    .sort((first, second) => first.rides.length - second.rides.length);
}

/** Divides the base fare `fare` on the ride at `rideIndex` among a stopover ticket and its side fares. */
function listBasePayers(fare: Fare, rideIndex: number, { payment, chargesByFare, purchases }: PaidLeg) {
  const describeFare = (owedFare: Fare) => {
    const payer: Payer = { kind: 'charge', charge: getRequired(chargesByFare, owedFare) };
    return { rides: owedFare.rides, firstRideIndex: owedFare.firstRideIndex, payer };
  };
  const ticket = findPayingTicket(payment, fare);
  const pieces = ticket
    ? [
        ...ticket.leadingFares.map(describeFare),
        { ...ticket, payer: { kind: 'purchase', purchase: getRequired(purchases.byHolding, ticket.holding) } as Payer },
        ...ticket.trailingFares.map(describeFare),
      ]
    : [describeFare(fare)];
  return pieces
    .filter((piece) => includesRide(piece, rideIndex))
    .map(({ rides, firstRideIndex, payer }) => ({ ride: rides[rideIndex - firstRideIndex]!, payer }));
}

function describeGroup({ rideIndex, spans, level, cover }: SpanGroup, leg: PaidLeg): RidePart[] {
  const { datedRoute, payment, chargesByFare, purchases, legIndex } = leg;
  const groupRide = sliceRoute(datedRoute.route, spans[0]!, spans.at(-1)!)[0]!;
  const { hasSurcharge } = groupRide.service;
  const fares = listRideFares(payment, rideIndex, groupRide);
  const coverPayer =
    cover && ({ kind: 'purchase', purchase: getRequired(purchases.byHolding, cover.holding) } as const);

  const seatCharges = fares
    .filter(({ kind }) => kind === 'express' || kind === 'green')
    .map((fare) => getRequired(chargesByFare, fare));
  const owesSurcharge = hasSurcharge && level <= COVER_LEVELS.baseFare;
  const expressCharge = owesSurcharge ? seatCharges.find(({ kind }) => kind === 'express') : undefined;
  const surchargePayer = expressCharge ? ({ kind: 'charge', charge: expressCharge } as const) : coverPayer;
  const sharedFields = {
    rideIndex,
    seat: datedRoute.seats[rideIndex]!,
    surcharge: (hasSurcharge && surchargePayer) || null,
    extraCharges: seatCharges.filter(({ label }) => label.kind !== 'surcharge'),
    refusals: cover && !owesSurcharge ? [] : listRefusals(purchases.passes, datedRoute, spans, legIndex),
  };

  const basePayers = coverPayer
    ? [{ ride: groupRide, payer: coverPayer }]
    : listBasePayers(
        fares.find(({ kind }) => kind === 'base')!,
        rideIndex,
        leg,
      );
  return basePayers.map(({ ride, payer }) => ({
    ...sharedFields,
    ride,
    from: getStation(ride.fromStationId),
    to: getStation(ride.toStationId),
    baseFare: payer,
  }));
}

export function listRideParts(leg: PaidLeg): RidePart[] {
  return groupSpans(leg).flatMap((group) => describeGroup(group, leg));
}
