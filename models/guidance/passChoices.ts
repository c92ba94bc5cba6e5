import { getPassFilter } from '@/models/passes/coverage';
import type { Pass } from '@/models/passes/types';
import { getRerouteEffortYen } from '@/models/plan/costs';
import { findRoute } from '@/models/routing/findRoute';
import type { Route } from '@/models/routing/types';
import { buildSegment } from '@/models/segments/buildSegment';
import { listClosedServices } from '@/models/segments/closures';
import { createRouteQuery } from '@/models/segments/queryFilters';
import type { Segment, SegmentChoice, SegmentQuery, SegmentTag } from '@/models/segments/types';
import { evaluateSegment } from '@/models/trips/evaluation/evaluateSegment';
import type { EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import type { Party } from '@/models/trips/records';
import { indexById, minBy } from '@/utils/collections';

const ONE_ADULT: Party = { adults: 1, children: 0, infants: 0, seatedInfants: 0 };

const MAX_CHOICE_COUNT = 6;

/** A way on the pass may take this many times as long as the recommended one, or this much longer. */
const MAX_TIME_FACTOR = 2;
const MAX_ADDED_MINUTES = 60;

/** Evaluates `segment` for one adult who holds the passes `passIds`. */
export function labelSegment(segment: Segment, passIds: readonly string[]): EvaluatedRouteLeg {
  return evaluateSegment(segment, passIds, ONE_ADULT);
}

function findPassSegment(query: SegmentQuery, pass: Pass): Segment | null {
  const closedServices = listClosedServices(query.date);
  const route = findRoute({ ...createRouteQuery(query), closedServices, preferredRides: getPassFilter(pass) });
  return route && buildSegment(route, query);
}

/** Weighs what is left to pay against the time and changes that the leg adds, as a Balanced plan does. */
function getBalancedCostYen({ segment: { route }, adultOwedYen }: EvaluatedRouteLeg, usualRoute: Route): number {
  return adultOwedYen + getRerouteEffortYen(usualRoute, route, ONE_ADULT);
}

/**
 * Orders and tags the `choices` of `query` for a holder of `passes`, which may be empty. A way on one of the passes is
 * added if it earns a tag.
 */
export function rankChoicesForPasses(
  choices: readonly SegmentChoice[],
  query: SegmentQuery,
  passes: readonly Pass[],
): SegmentChoice[] {
  const passIds = passes.map(({ id }) => id);
  const usual = labelSegment(choices[0]!.segment, passIds);
  const usualRoute = usual.segment.route;
  const passSegments = usual.adultOwedYen === 0 ? [] : passes.flatMap((pass) => findPassSegment(query, pass) ?? []);
  const maxMinutes = Math.max(usualRoute.minutes * MAX_TIME_FACTOR, usualRoute.minutes + MAX_ADDED_MINUTES);
  const legs = [...choices.map(({ segment }) => segment), ...passSegments]
    .filter(({ route }) => route.minutes <= maxMinutes)
    .map((segment) => labelSegment(segment, passIds));
  const passLegs = legs.filter(
    ({ purchases, adultOwedYen }) => purchases.length > 0 && adultOwedYen <= usual.adultOwedYen,
  );

  const recommended = minBy([usual, ...passLegs], (leg) => getBalancedCostYen(leg, usualRoute))!;
  // On a tie, the recommended way is also the best on the pass.
  passLegs.sort((first, second) => getBalancedCostYen(first, usualRoute) - getBalancedCostYen(second, usualRoute));
  const winners = new Map<SegmentTag, Segment | undefined>([
    ['recommended', recommended.segment],
    ['best_on_pass', minBy(passLegs, ({ adultOwedYen }) => adultOwedYen)?.segment],
  ]);
  for (const { segment, tags } of choices) {
    for (const tag of tags) if (!winners.has(tag)) winners.set(tag, segment);
  }
  const segments = indexById(
    [...winners.values(), ...choices.map(({ segment }) => segment)].filter((segment) => segment !== undefined),
  );
  return [...segments.values()].slice(0, MAX_CHOICE_COUNT).map((segment) => ({
    segment,
    tags: [...winners.keys()].filter((tag) => winners.get(tag)?.id === segment.id),
  }));
}
