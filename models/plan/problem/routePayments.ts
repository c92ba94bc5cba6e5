import { sharesIssuer } from '@/models/passes/catalog';
import { listCombinations } from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { type Fare, isJrBaseFare } from '@/models/passes/fares';
import { listOwedFares } from '@/models/passes/owedFares';
import type { Entitlement } from '@/models/passes/types';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { listIcSavings, sumForgoneByCovers } from '@/models/trips/evaluation/icSavings';
import { memoizeByPartyFares, sumFares } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { listSharedCovers, listWidestCovers, type SharedCover } from './sharedCovers';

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
  /** How many distinct covers they combine. */
  coverCount: number;
  /** False if the route has more distinct covers than that. */
  isComplete: boolean;
}

export interface PaymentContext {
  party: Party;
  boughtEntitlements: readonly Entitlement[];
  /** The combinations of covers grow exponentially on a route across the whole country. */
  maxCoversPerRoute: number;
}

/** A route across the whole country has hundreds of combinations, and each may need a fare of its own. */
const COMBINATIONS_PER_STEP = 8;

const canJoinTicket = memoizeByIdentity((fare: Fare) => sumRideTenthsKm(fare.rides) >= MIN_USE_TENTHS_KM);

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
  for (let index = 0; index < combinations.length; index++) {
    if (index % COMBINATIONS_PER_STEP === 1) yield;
    const combination = combinations[index]!;
    const fares = listOwedFares(datedRoute, combination);
    if (!fares) continue;
    const owedYen = sumFares(fares, party) + sumForgoneByCovers(icSavings, combination.levels);
    const mask = sumBy(combination.covers, getBit);
    const jrFares = fares.filter((fare) => isJrBaseFare(fare) && canJoinTicket(fare));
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
  return { payments, coverCount: widestCovers.length, isComplete: allCovers.length <= maxCoversPerRoute };
}

/** By the ids of the entitlements. */
const getPaymentCache = memoizeByPartyFares(() => new Map<string, RoutePayments>());

/** Lists the ways to pay for a route in which every cover saves something, single fares first. */
export function* listRoutePayments(
  datedRoute: DatedRoute,
  entitlements: readonly Entitlement[],
  context: PaymentContext,
): Task<RoutePayments> {
  const { party, boughtEntitlements, maxCoversPerRoute } = context;
  const cache = getPaymentCache(datedRoute, party);
  const key = entitlements.map((item) => (boughtEntitlements.includes(item) ? `bought ${item.id}` : item.id)).join();
  const cached = cache.get(key);
  const isSameResult = ({ coverCount, isComplete }: RoutePayments) =>
    isComplete ? coverCount <= maxCoversPerRoute : coverCount === maxCoversPerRoute;
  if (cached && isSameResult(cached)) return cached;
  const result = yield* buildPayments(datedRoute, entitlements, context);
  cache.set(key, result);
  return result;
}
