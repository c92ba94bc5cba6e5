import type { Ride } from '@/models/routing/types';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { halveAmount } from '@/models/tariff/childFares';
import { toFareAmount } from '@/models/tariff/fareResults';
import { needsNozomiTicket, priceNozomiTicket } from '@/models/tariff/nozomiTicket';
import { priceSurcharges } from '@/models/tariff/surcharges';
import { isTaxedRide, priceTaxes } from '@/models/tariff/taxes';
import { getOrInsert } from '@/utils/lazy';

import { COVER_LEVELS } from './coverage';
import { type Combination, type Cover, createEmptyCombination } from './covers';
import { type DatedRoute, memoizeByFares } from './datedRoute';
import { type Fare, priceFares, type Pricer } from './fares';
import { sliceRoute, type Span } from './spans';

interface ChargeRule {
  /** A route owes the charge only if it has such a ride. */
  appliesTo: (ride: Ride) => boolean;
  isOwed: (level: number, span: Span) => boolean;
  price: Pricer;
}

const CHARGE_RULES: readonly ChargeRule[] = [
  { appliesTo: () => true, isOwed: (level) => level === COVER_LEVELS.none, price: priceBaseFares },
  {
    appliesTo: ({ service }) => service.hasSurcharge,
    isOwed: (level, { hasSurcharge }) => hasSurcharge && level <= COVER_LEVELS.baseFare,
    price: priceSurcharges,
  },
  {
    appliesTo: needsNozomiTicket,
    isOwed: (level) => level === COVER_LEVELS.allButNozomiTicket,
    price: priceNozomiTicket,
  },
  { appliesTo: isTaxedRide, isOwed: (level) => level < COVER_LEVELS.fullWithTax, price: priceTaxes },
];

function waiveFare(fare: Fare): Fare {
  const amount = toFareAmount({ yen: 0 });
  return { ...fare, estimateReasons: [], adult: amount, child: amount };
}

/** The fares under one rule, by the run of spans that they pay for. Null for a run without a price. */
interface RunCache {
  rule: ChargeRule;
  faresByRun: Map<number, Fare[] | null>;
}

const listRunCaches = memoizeByFares(({ route }: DatedRoute): RunCache[] =>
  CHARGE_RULES.filter((rule) => route.rides.some(rule.appliesTo)).map((rule) => ({ rule, faresByRun: new Map() })),
);

/** Prices `spans.slice(startIndex, endIndex)` as a route of their own. */
function priceRun(
  datedRoute: DatedRoute,
  { rule, faresByRun }: RunCache,
  startIndex: number,
  endIndex: number,
): Fare[] | null {
  const { route, spans } = datedRoute;
  return getOrInsert(faresByRun, endIndex * spans.length + startIndex, () => {
    const firstSpan = spans[startIndex]!;
    return priceFares(rule.price, sliceRoute(route, firstSpan, spans[endIndex - 1]!), firstSpan.rideIndex, datedRoute);
  });
}

function listReservationFees({ route }: DatedRoute, { reservations }: Cover): Fare[] {
  return reservations
    .filter(({ feeYen }) => feeYen > 0)
    .map(({ firstRideIndex, lastRideIndex, feeYen }) => ({
      kind: 'express',
      label: { kind: 'reservation_fee' },
      estimateReasons: [],
      adult: toFareAmount({ yen: feeYen }),
      child: toFareAmount(halveAmount({ yen: feeYen }, 'down')),
      rides: route.rides.slice(firstRideIndex, lastRideIndex + 1),
      firstRideIndex,
      hasReservedSeat: true,
    }));
}

/**
 * Lists what is left to pay after `combination`. Where a ride leaves the covered area, a separate ticket is priced
 * from the boundary station. Returns null if a ticket has no price.
 */
export function listOwedFares(datedRoute: DatedRoute, { covers, levels }: Combination): Fare[] | null {
  const { spans } = datedRoute;
  const fares: Fare[] = [];
  for (const cache of listRunCaches(datedRoute)) {
    const { isOwed } = cache.rule;
    let startIndex = 0;
    for (let endIndex = 0; endIndex <= spans.length; endIndex++) {
      if (endIndex < spans.length && isOwed(levels[endIndex]!, spans[endIndex]!)) continue;
      if (startIndex < endIndex) {
        const runFares = priceRun(datedRoute, cache, startIndex, endIndex);
        if (!runFares) return null;
        fares.push(...runFares);
      }
      startIndex = endIndex + 1;
    }
  }
  for (const cover of covers) if (cover.reservations.length > 0) fares.push(...listReservationFees(datedRoute, cover));
  return datedRoute.startsAtStopover
    ? fares.map((fare) => (fare.firstRideIndex === 0 ? waiveFare(fare) : fare))
    : fares;
}

/** Lists what a traveller without a pass pays. Returns null if a ticket has no price. */
export const listSingleFares = memoizeByFares((datedRoute): readonly Fare[] | null =>
  listOwedFares(datedRoute, createEmptyCombination(datedRoute)),
);
