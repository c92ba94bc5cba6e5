import { isDistinctRoute } from '@/models/routing/overlap';
import { countChanges } from '@/models/routing/routes';
import { minBy } from '@/utils/collections';

import { describePricedRoute, type PricedRoute } from './buildSegment';
import type { SegmentChoice, SegmentTag } from './types';

const MAX_CHOICE_COUNT = 6;

/** What a way must save, in time or money, to be worth offering, and again for each change of train that it adds. */
const MIN_SAVING_MINUTES = 4;
const MIN_SAVING_YEN = 30;
const MIN_SAVING_SHARE = 0.02;

/** A way may take this long, or this multiple of the recommended way's time if that is longer. */
const MAX_TRAVEL_MINUTES = 600;
const MAX_TRAVEL_TIME_FACTOR = 1.25;

/** A way that saves nothing may be this much slower than the recommended way. */
const COMPARABLE_TIME_FACTOR = 1.2;
const COMPARABLE_EXTRA_MINUTES = 10;

const getMinutes = (candidate: PricedRoute) => candidate.route.minutes;
const getTotalYen = (candidate: PricedRoute) => candidate.totalYen;
const getPassOwedYen = (candidate: PricedRoute) => candidate.passCharge.owedYen;

function countExtraChanges(candidate: PricedRoute, baseline: PricedRoute): number {
  return countChanges(candidate.route) - countChanges(baseline.route);
}

/** True if `candidate` saves enough time or money over `baseline` to justify the changes that it adds. */
function isImprovement(candidate: PricedRoute, baseline: PricedRoute): boolean {
  const multiplier = 1 + Math.max(0, countExtraChanges(candidate, baseline));
  // The visitor tax is owed in one direction only, and must not make the two directions' choices differ.
  const taxYen = baseline.fareParts.find((part) => part.kind === 'tax')?.yen ?? 0;
  const minSavingYen = multiplier * Math.max(MIN_SAVING_YEN, (baseline.totalYen - taxYen) * MIN_SAVING_SHARE);
  const minSavingMinutes = multiplier * Math.max(MIN_SAVING_MINUTES, getMinutes(baseline) * MIN_SAVING_SHARE);
  return (
    getMinutes(baseline) - getMinutes(candidate) >= minSavingMinutes ||
    baseline.totalYen - candidate.totalYen >= minSavingYen ||
    baseline.passCharge.owedYen - candidate.passCharge.owedYen >= multiplier * MIN_SAVING_YEN * 2
  );
}

function isComparable(candidate: PricedRoute, recommended: PricedRoute): boolean {
  const maxMinutes = getMinutes(recommended) * COMPARABLE_TIME_FACTOR + COMPARABLE_EXTRA_MINUTES;
  return getMinutes(candidate) <= maxMinutes && countExtraChanges(candidate, recommended) <= 1;
}

/** Keeps each candidate that improves on all those kept before it, or is a really different way of similar quality. */
function listWorthwhileCandidates(recommended: PricedRoute, others: readonly PricedRoute[]): PricedRoute[] {
  const maxMinutes = Math.max(MAX_TRAVEL_MINUTES, getMinutes(recommended) * MAX_TRAVEL_TIME_FACTOR);
  const kept = [recommended];
  for (const candidate of others.filter((other) => getMinutes(other) <= maxMinutes)) {
    const isReasonable = isImprovement(candidate, recommended) || isComparable(candidate, recommended);
    const isNew =
      kept.every((baseline) => isImprovement(candidate, baseline)) ||
      isDistinctRoute(
        candidate.route,
        kept.map(({ route }) => route),
      );
    if (isReasonable && isNew) kept.push(candidate);
  }
  return kept;
}

/** Orders and tags the ways to offer: recommended, fastest, cheapest, best on the pass, then the others. */
export function selectChoices(
  recommended: PricedRoute,
  others: readonly PricedRoute[],
): [SegmentChoice, ...SegmentChoice[]] {
  const candidates = listWorthwhileCandidates(recommended, others);
  const passCandidates = candidates.filter(
    ({ route, passCharge }) => route.rides.length > 0 && passCharge.coverage !== 'not_covered',
  );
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
