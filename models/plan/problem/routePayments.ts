import { sharesIssuer } from '@/models/passes/catalog';
import { type Cover, listCombinations, listCovers } from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { type Fare, isJrBaseFare } from '@/models/passes/fares';
import { listOwedFares } from '@/models/passes/owedFares';
import type { Entitlement } from '@/models/passes/types';
import { getUsageKey } from '@/models/passes/usage';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { listIcSavings, sumForgoneByCovers } from '@/models/trips/evaluation/icSavings';
import { sumFares } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

/** The same cover from any one of `entitlements`. */
export interface SharedCover extends Cover {
  entitlements: Entitlement[];
}

/** One way to pay for a route with passes and visitor tickets. */
export interface RoutePayment {
  /** `maxSavingYen` is the most that the route can cost more without that cover, whatever is on a stopover ticket. */
  covers: readonly { cover: SharedCover; maxSavingYen: number }[];
  /** With the IC card saving that the covers forgo. */
  owedYen: number;
  /** The owed fares that a stopover ticket can replace. */
  jrFares: readonly Fare[];
  jrFaresYen: number;
}

interface RoutePayments {
  payments: readonly RoutePayment[];
  /** False if the route has more than `maxCoversPerRoute` distinct covers. */
  isComplete: boolean;
}

export interface PaymentContext {
  party: Party;
  boughtEntitlements: readonly Entitlement[];
  /** The combinations of covers grow exponentially on a route across the whole country. */
  maxCoversPerRoute: number;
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

function listWidestCovers(covers: readonly SharedCover[], maxCount: number): readonly SharedCover[] {
  if (covers.length <= maxCount) return covers;
  const getWidth = ({ levels }: Cover) => sumBy(levels, (level) => level);
  return [...covers].sort((first, second) => getWidth(second) - getWidth(first)).slice(0, maxCount);
}

function* buildPayments(
  datedRoute: DatedRoute,
  entitlements: readonly Entitlement[],
  { party, boughtEntitlements, maxCoversPerRoute }: PaymentContext,
): Task<RoutePayments> {
  const canBeHeldTogether = (first: Entitlement, second: Entitlement) =>
    first !== second &&
    (!sharesIssuer(first, second) || (boughtEntitlements.includes(first) && boughtEntitlements.includes(second)));
  const allCovers = listSharedCovers(datedRoute, entitlements);
  const widestCovers = listWidestCovers(allCovers, maxCoversPerRoute);
  const combinations = listCombinations(datedRoute, widestCovers, (first, second) =>
    first.entitlements.some((entitlement) =>
      second.entitlements.some((other) => canBeHeldTogether(entitlement, other)),
    ),
  );

  // A combination is listed after each of its subsets. `maxCoversPerRoute` keeps a set of covers within a bit mask.
  const getBit = (cover: SharedCover) => 1 << widestCovers.indexOf(cover);
  const owedByMask = new Map<number, Pick<RoutePayment, 'owedYen' | 'jrFares'>>();
  const icSavings = listIcSavings(datedRoute, party);
  const payments: RoutePayment[] = [];
  for (const combination of combinations) {
    yield;
    const fares = listOwedFares(datedRoute, combination);
    if (!fares) continue;
    const owedYen = sumFares(fares, party) + sumForgoneByCovers(icSavings, combination.levels);
    const mask = sumBy(combination.covers, getBit);
    const jrFares = fares.filter(canJoinTicket);
    owedByMask.set(mask, { owedYen, jrFares });
    const covers = combination.covers.map((cover) => {
      const without = owedByMask.get(mask - getBit(cover));
      if (!without) return { cover, maxSavingYen: Infinity };
      // A fare from the edge of the cover can be on a ticket that the whole journey does not fit.
      const edgeFares = jrFares.filter((fare) => !without.jrFares.includes(fare));
      return { cover, maxSavingYen: without.owedYen - owedYen + sumFares(edgeFares, party) };
    });
    if (covers.every(({ maxSavingYen }) => maxSavingYen > 0)) {
      payments.push({ covers, owedYen, jrFares, jrFaresYen: sumFares(jrFares, party) });
    }
  }
  return { payments, isComplete: allCovers.length <= maxCoversPerRoute };
}

/** The latest payments of each route, which serve again while an edit elsewhere leaves its arguments as they are. */
const latestPayments = new WeakMap<DatedRoute, { key: string; result: RoutePayments }>();

/** Lists the ways to pay for a route in which every cover saves something, single fares first. */
export function* listRoutePayments(
  datedRoute: DatedRoute,
  entitlements: readonly Entitlement[],
  context: PaymentContext,
): Task<RoutePayments> {
  const { adults, children, infants, seatedInfants } = context.party;
  const ids = [entitlements, context.boughtEntitlements].map((list) => list.map(({ id }) => id));
  const key = [adults, children, infants, seatedInfants, context.maxCoversPerRoute, ...ids].join(' ');
  const latest = latestPayments.get(datedRoute);
  if (latest?.key === key) return latest.result;
  const result = yield* buildPayments(datedRoute, entitlements, context);
  latestPayments.set(datedRoute, { key, result });
  return result;
}
