import { sharesIssuer } from '@/models/passes/catalog';
import { type Combination, type Cover, listCombinations, listCovers } from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { type Fare, isJrBaseFare } from '@/models/passes/fares';
import { listOwedFares } from '@/models/passes/owedFares';
import type { Entitlement } from '@/models/passes/types';
import { getUsageKey } from '@/models/passes/usage';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { sumFares } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

/** The same cover from any one of `entitlements`. */
export interface SharedCover extends Cover {
  entitlements: Entitlement[];
}

/** One way to pay for a route with passes and visitor tickets. */
export interface RoutePayment {
  /** `savingYen` is how much more the route costs without that cover. */
  covers: readonly { cover: SharedCover; savingYen: number }[];
  owedYen: number;
  /** The owed fares that a stopover ticket can replace. */
  jrFares: readonly Fare[];
}

function listSharedCovers(datedRoute: DatedRoute, entitlements: readonly Entitlement[]): SharedCover[] {
  const coversByKey = new Map<string, SharedCover>();
  for (const entitlement of entitlements) {
    for (const cover of listCovers(datedRoute, entitlement)) {
      const key = `${cover.levels} ${getUsageKey(cover.usage)} ${cover.reservations.map(({ feeYen }) => feeYen)}`;
      const sharedCover = coversByKey.get(key);
      if (sharedCover) sharedCover.entitlements.push(entitlement);
      else coversByKey.set(key, { ...cover, entitlements: [entitlement] });
    }
  }
  return [...coversByKey.values()];
}

const canJoinTicket = memoizeByIdentity(
  (fare: Fare) => isJrBaseFare(fare) && sumRideTenthsKm(fare.rides) >= MIN_USE_TENTHS_KM,
);

function* buildPayments(
  datedRoute: DatedRoute,
  entitlements: readonly Entitlement[],
  boughtEntitlements: readonly Entitlement[],
  party: Party,
): Task<RoutePayment[]> {
  const canBeHeldTogether = (first: Entitlement, second: Entitlement) =>
    first !== second &&
    (!sharesIssuer(first, second) || (boughtEntitlements.includes(first) && boughtEntitlements.includes(second)));
  const combinations = listCombinations(datedRoute, listSharedCovers(datedRoute, entitlements), (first, second) =>
    first.entitlements.some((entitlement) =>
      second.entitlements.some((other) => canBeHeldTogether(entitlement, other)),
    ),
  );
  yield;

  // A combination is listed after each of its subsets.
  const owedYenByCombination = new Map<Combination, number>();
  function getYenWithout(covers: readonly SharedCover[], omitted: SharedCover): number {
    const subset = combinations.find(
      (other) =>
        other.covers.length === covers.length - 1 &&
        other.covers.every((cover) => cover !== omitted && covers.includes(cover)),
    );
    return owedYenByCombination.get(subset!) ?? Infinity;
  }

  const payments: RoutePayment[] = [];
  for (const combination of combinations) {
    const fares = listOwedFares(datedRoute, combination);
    if (!fares) continue;
    const owedYen = sumFares(fares, party);
    owedYenByCombination.set(combination, owedYen);
    const covers = combination.covers.map((cover) => ({
      cover,
      savingYen: getYenWithout(combination.covers, cover) - owedYen,
    }));
    if (covers.every(({ savingYen }) => savingYen > 0)) {
      payments.push({ covers, owedYen, jrFares: fares.filter(canJoinTicket) });
    }
    yield;
  }
  return payments;
}

/** The latest payments of each route, which serve again while an edit elsewhere leaves its arguments as they are. */
const latestPayments = new WeakMap<DatedRoute, { key: string; payments: RoutePayment[] }>();

/** Lists the ways to pay for a route in which every cover saves something, single fares first. */
export function* listRoutePayments(
  datedRoute: DatedRoute,
  entitlements: readonly Entitlement[],
  boughtEntitlements: readonly Entitlement[],
  party: Party,
): Task<readonly RoutePayment[]> {
  const { adults, children, infants, seatedInfants } = party;
  const ids = [...entitlements, ...boughtEntitlements].map(({ id }) => id);
  const key = `${adults} ${children} ${infants} ${seatedInfants} ${ids}`;
  const latest = latestPayments.get(datedRoute);
  if (latest?.key === key) return latest.payments;
  const payments = yield* buildPayments(datedRoute, entitlements, boughtEntitlements, party);
  latestPayments.set(datedRoute, { key, payments });
  return payments;
}
