import { priceBaseFares } from '@/models/tariff/baseFare';
import { getTravellerAmount } from '@/models/tariff/childFares';
import { priceNozomiTicket } from '@/models/tariff/nozomiTicket';
import { priceSurcharges } from '@/models/tariff/surcharges';
import { priceTaxes } from '@/models/tariff/taxes';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import { COVER_LEVELS } from './coverage';
import type { Combination, Cover } from './covers';
import type { DatedRoute } from './datedRoute';
import { type Fare, priceFares, type Pricer } from './fares';
import { sliceRoute, type Span } from './spans';

interface ChargeRule {
  isOwed: (level: number, span: Span) => boolean;
  price: Pricer;
}

const CHARGE_RULES: readonly ChargeRule[] = [
  { isOwed: (level) => level === COVER_LEVELS.none, price: priceBaseFares },
  {
    isOwed: (level, { hasSurcharge }) => hasSurcharge && level <= COVER_LEVELS.baseFare,
    price: priceSurcharges,
  },
  { isOwed: (level) => level === COVER_LEVELS.allButNozomiTicket, price: priceNozomiTicket },
  { isOwed: (level) => level < COVER_LEVELS.fullWithTax, price: priceTaxes },
];

const createAmount = (yen: number) => ({ yen, icYen: yen, forecastMarginYen: 0 });

function waiveFare(fare: Fare): Fare {
  return { ...fare, estimateReasons: [], adult: createAmount(0), getChild: () => createAmount(0) };
}

/** For each of `CHARGE_RULES`, the fares of the runs of spans that have been priced. */
const getRunCaches = memoizeByIdentity((_datedRoute: DatedRoute) =>
  CHARGE_RULES.map((rule) => ({ rule, faresByRun: new Map<number, Fare[] | null>() })),
);

/** Prices the spans from `firstIndex` to `lastIndex` as a route of their own. */
function priceRun(datedRoute: DatedRoute, rule: ChargeRule, firstIndex: number, lastIndex: number): Fare[] | null {
  const firstSpan = datedRoute.spans[firstIndex]!;
  const rides = sliceRoute(datedRoute.route, firstSpan, datedRoute.spans[lastIndex]!);
  return priceFares(rule.price, rides, firstSpan.rideIndex, datedRoute);
}

function listReservationFees({ route }: DatedRoute, { reservations }: Cover): Fare[] {
  return reservations
    .filter(({ feeYen }) => feeYen > 0)
    .map(({ firstRideIndex, lastRideIndex, feeYen }) => ({
      kind: 'express',
      label: { kind: 'reservation_fee' },
      estimateReasons: [],
      adult: createAmount(feeYen),
      getChild: () => createAmount(getTravellerAmount({ yen: feeYen }, 'child', 'down').yen),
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
  for (const { rule, faresByRun } of getRunCaches(datedRoute)) {
    let firstIndex = 0;
    for (let endIndex = 0; endIndex <= spans.length; endIndex++) {
      if (endIndex < spans.length && rule.isOwed(levels[endIndex]!, spans[endIndex]!)) continue;
      if (firstIndex < endIndex) {
        const key = endIndex * spans.length + firstIndex;
        const runFares = getOrInsert(faresByRun, key, () => priceRun(datedRoute, rule, firstIndex, endIndex - 1));
        if (!runFares) return null;
        fares.push(...runFares);
      }
      firstIndex = endIndex + 1;
    }
  }
  for (const cover of covers) if (cover.reservations.length > 0) fares.push(...listReservationFees(datedRoute, cover));
  return datedRoute.startsAtStopover
    ? fares.map((fare) => (fare.firstRideIndex === 0 ? waiveFare(fare) : fare))
    : fares;
}
