import { ridesExpressBus } from '@/models/routing/modes';
import { isDistinctRoute } from '@/models/routing/overlap';
import { getFareSystemId } from '@/models/routing/platforms';
import { countChanges } from '@/models/routing/routes';
import { minBy } from '@/utils/collections';

import { selectBestValue } from './bestValue';
import { describePricedRoute, getUntaxedYen, type PricedRoute } from './buildSegment';
import { ridesNozomiOrMizuho } from '@/models/routing/nozomi';
import { estimateCoveredYen } from './passShare';
import { hasInfrequentRide } from './recommendation';
import type { RouteRequest, SegmentChoice, SegmentTag } from './types';

const MAX_CHOICE_COUNT = 6;
const CHANGE_EFFORT_MINUTES = 10;

/** What a way must save, in time or money, to be worth offering, and again for each change of train that it adds. */
const MIN_SAVING_MINUTES = 5;
const MIN_SAVING_YEN = 30;
const MIN_PASS_SAVING_YEN = 60;
const MIN_SAVING_SHARE = 0.04;

/** A different way that saves nothing may be this much slower or dearer than the recommended way. */
const COMPARABLE_PRICE_FACTOR = 1.25;
const COMPARABLE_MAX_EXTRA_YEN = 700;
const COMPARABLE_TIME_FACTOR = 1.5;
const COMPARABLE_MAX_EXTRA_MINUTES = 35;

/** A traveller may prefer another railway's simple way although it is dearer and slower. */
const MAX_SIMPLE_CHANGE_COUNT = 1;

const getRoute = (candidate: PricedRoute) => candidate.route;
const getMinutes = (candidate: PricedRoute) => candidate.route.minutes;
const getEffort = ({ route }: PricedRoute) => route.minutes + countChanges(route) * CHANGE_EFFORT_MINUTES;
const getTotalYen = (candidate: PricedRoute) => candidate.totalYen;
const getPassOwedYen = (candidate: PricedRoute) => getUntaxedYen(candidate) - estimateCoveredYen(candidate);

function countExtraChanges(candidate: PricedRoute, baseline: PricedRoute): number {
  return countChanges(candidate.route) - countChanges(baseline.route);
}

/** True if `candidate` saves enough time or money over `baseline` to justify the changes that it adds. */
function isImprovement(candidate: PricedRoute, baseline: PricedRoute): boolean {
  const multiplier = 1 + Math.max(0, countExtraChanges(candidate, baseline));
  // A bus can sell out, so trains that cost less than it are worth their changes.
  const replacesBus = ridesExpressBus(baseline.route) && !ridesExpressBus(candidate.route);
  const minSavingYen = replacesBus
    ? MIN_SAVING_YEN
    : multiplier * Math.max(MIN_SAVING_YEN, getUntaxedYen(baseline) * MIN_SAVING_SHARE);
  const minSavingMinutes = multiplier * Math.max(MIN_SAVING_MINUTES, getMinutes(baseline) * MIN_SAVING_SHARE);
  return (
    getMinutes(baseline) - getMinutes(candidate) >= minSavingMinutes ||
    baseline.totalYen - candidate.totalYen >= minSavingYen ||
    getPassOwedYen(baseline) - getPassOwedYen(candidate) >= multiplier * MIN_PASS_SAVING_YEN
  );
}

function isComparable(candidate: PricedRoute, recommended: PricedRoute): boolean {
  const minutes = getMinutes(recommended);
  const yen = getUntaxedYen(recommended);
  const maxExtraChangeCount = getMinutes(candidate) <= minutes ? 1 : 0;
  return (
    countExtraChanges(candidate, recommended) <= maxExtraChangeCount &&
    getMinutes(candidate) <= Math.min(minutes * COMPARABLE_TIME_FACTOR, minutes + COMPARABLE_MAX_EXTRA_MINUTES) &&
    getUntaxedYen(candidate) <= Math.min(yen * COMPARABLE_PRICE_FACTOR, yen + COMPARABLE_MAX_EXTRA_YEN)
  );
}

const formatFareSystemIds = ({ route }: PricedRoute) =>
  route.rides.map((ride) => getFareSystemId(ride.sections[0]!.operator)).join();

/** A way with changes, and with the operators and price of another, is the same journey on a similar train. */
function isDistinctCandidate(candidate: PricedRoute, kept: readonly PricedRoute[]): boolean {
  const isVariant = (other: PricedRoute) =>
    other.totalYen === candidate.totalYen && formatFareSystemIds(other) === formatFareSystemIds(candidate);
  if (countChanges(candidate.route) > 0 && kept.some(isVariant)) return false;
  return isDistinctRoute(candidate.route.rides, kept.map(getRoute));
}

/** True if `other` costs less than `candidate`, and is no worse in time, changes, frequency or use of the national pass. */
function isDominatedBy(candidate: PricedRoute, other: PricedRoute): boolean {
  return (
    getUntaxedYen(other) < getUntaxedYen(candidate) &&
    getMinutes(other) <= getMinutes(candidate) &&
    countExtraChanges(other, candidate) <= 0 &&
    (hasInfrequentRide(candidate.route) || !hasInfrequentRide(other.route)) &&
    getPassOwedYen(other) <= getPassOwedYen(candidate)
  );
}

/** Keeps each of `others` that improves on all those kept before it, or is a different way of similar quality. */
function listWorthwhileCandidates(recommended: PricedRoute, others: readonly PricedRoute[]): PricedRoute[] {
  const kept = [recommended];
  // The Nozomi is the most frequent train, so a traveller without a pass wants its price even where it saves little.
  const nozomiCandidate = [recommended, ...others].find(({ route }) => ridesNozomiOrMizuho(route));
  for (const candidate of others) {
    const isWorthwhile =
      candidate === nozomiCandidate ||
      kept.every((baseline) => isImprovement(candidate, baseline)) ||
      (isComparable(candidate, recommended) && isDistinctCandidate(candidate, kept));
    if (isWorthwhile) kept.push(candidate);
  }
  return kept.slice(1);
}

/** Orders and tags the ways to offer: recommended, fastest, cheapest, best on the pass, then the others. */
export function selectChoices(
  request: RouteRequest,
  routerChoice: PricedRoute,
  alternatives: readonly PricedRoute[],
): [SegmentChoice, ...SegmentChoice[]] {
  const recommended = selectBestValue(request, routerChoice, alternatives);
  const pricedRoutes = [routerChoice, ...alternatives];
  const isPointless = (candidate: PricedRoute) =>
    countChanges(candidate.route) > MAX_SIMPLE_CHANGE_COUNT &&
    pricedRoutes.some((other) => isDominatedBy(candidate, other));
  const others = pricedRoutes.filter((candidate) => candidate !== recommended && !isPointless(candidate));
  // On a tie, a tag goes to the recommended way and otherwise to the easier one.
  const candidates = [
    recommended,
    ...listWorthwhileCandidates(recommended, others).sort((first, second) => getEffort(first) - getEffort(second)),
  ];
  const passCandidates = candidates.filter((candidate) => estimateCoveredYen(candidate) > 0);
  const winners: [SegmentTag, PricedRoute | undefined][] = [
    ['recommended', recommended],
    ['fastest', minBy(candidates, getMinutes)],
    ['cheapest', minBy(candidates, getTotalYen)],
    ['best_on_pass', minBy(passCandidates, getPassOwedYen)],
  ];
  const createChoice = (candidate: PricedRoute): SegmentChoice => ({
    segment: describePricedRoute(candidate),
    tags: winners.filter(([, winner]) => winner === candidate).map(([tag]) => tag),
  });
  const orderedCandidates = [...new Set([...winners.flatMap(([, winner]) => winner ?? []), ...candidates])];
  return [createChoice(recommended), ...orderedCandidates.slice(1, MAX_CHOICE_COUNT).map(createChoice)];
}
