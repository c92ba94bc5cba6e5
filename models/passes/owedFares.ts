import { priceBaseFares } from '@/models/tariff/baseFare';
import { getTravellerAmount } from '@/models/tariff/childFares';
import { priceNozomiTicket } from '@/models/tariff/nozomiTicket';
import { priceSurcharges } from '@/models/tariff/surcharges';
import { priceTaxes } from '@/models/tariff/taxes';
import { memoizeByIdentity } from '@/utils/lazy';

import { COVER_LEVELS } from './coverage';
import type { Combination, Cover } from './covers';
import type { DatedRoute } from './datedRoute';
import { type Fare, priceFares, type Pricer } from './fares';
import { sliceRoute } from './spans';

interface ChargeRule {
  name: string;
  isOwed: (level: number, hasSurcharge: boolean) => boolean;
  price: Pricer;
}

const CHARGE_RULES: readonly ChargeRule[] = [
  { name: 'base', isOwed: (level) => level === COVER_LEVELS.none, price: priceBaseFares },
  {
    name: 'surcharge',
    isOwed: (level, hasSurcharge) => hasSurcharge && level <= COVER_LEVELS.baseFare,
    price: priceSurcharges,
  },
  { name: 'nozomi', isOwed: (level) => level === COVER_LEVELS.allButNozomiTicket, price: priceNozomiTicket },
  { name: 'tax', isOwed: (level) => level < COVER_LEVELS.fullWithTax, price: priceTaxes },
];

const createAmount = (yen: number) => ({ yen, icYen: yen, forecastMarginYen: 0 });

function waiveFare(fare: Fare): Fare {
  return { ...fare, estimateReasons: [], adult: createAmount(0), getChild: () => createAmount(0) };
}

const getRunCache = memoizeByIdentity((_datedRoute: DatedRoute) => new Map<string, Fare[] | null>());

/** Prices the spans from `firstIndex` to `lastIndex` as a route of their own. */
function priceRun(datedRoute: DatedRoute, rule: ChargeRule, firstIndex: number, lastIndex: number): Fare[] | null {
  const cache = getRunCache(datedRoute);
  const key = `${rule.name} ${firstIndex} ${lastIndex}`;
  let fares = cache.get(key);
  if (fares === undefined) {
    const firstSpan = datedRoute.spans[firstIndex]!;
    const rides = sliceRoute(datedRoute.route, firstSpan, datedRoute.spans[lastIndex]!);
    fares = priceFares(rule.price, rides, firstSpan.rideIndex, datedRoute);
    cache.set(key, fares);
  }
  return fares;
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
  const { route, spans } = datedRoute;
  const fares: Fare[] = [];
  for (const rule of CHARGE_RULES) {
    const isOwed = spans.map((span, index) =>
      rule.isOwed(levels[index]!, route.rides[span.rideIndex]!.service.hasSurcharge),
    );
    let firstIndex = isOwed.indexOf(true);
    while (firstIndex >= 0) {
      const coveredIndex = isOwed.indexOf(false, firstIndex);
      const endIndex = coveredIndex < 0 ? spans.length : coveredIndex;
      const runFares = priceRun(datedRoute, rule, firstIndex, endIndex - 1);
      if (!runFares) return null;
      fares.push(...runFares);
      firstIndex = isOwed.indexOf(true, endIndex);
    }
  }
  for (const cover of covers) if (cover.reservations.length > 0) fares.push(...listReservationFees(datedRoute, cover));
  return datedRoute.startsAtStopover
    ? fares.map((fare) => (fare.firstRideIndex === 0 ? waiveFare(fare) : fare))
    : fares;
}
