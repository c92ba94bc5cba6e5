import { getPassFilter } from '@/models/passes/coverage';
import type { Pass } from '@/models/passes/types';
import { findRoute } from '@/models/routing/findRoute';
import { buildSegment } from '@/models/segments/buildSegment';
import { listClosedServices } from '@/models/segments/closures';
import { createRouteQuery } from '@/models/segments/queryFilters';
import type { Segment, SegmentChoice, SegmentQuery, SegmentTag } from '@/models/segments/types';
import { evaluateSegment } from '@/models/trips/evaluation/evaluateSegment';
import type { EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import type { Party } from '@/models/trips/records';
import { minBy } from '@/utils/collections';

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

/**
 * Orders and tags the `choices` of `query` for a holder of `passes`, which may be empty. The way that leaves least to
 * pay comes first, and is added if the search lacks it.
 */
export function rankWaysForPasses(
  choices: readonly SegmentChoice[],
  query: SegmentQuery,
  passes: readonly Pass[],
): SegmentChoice[] {
  const passIds = passes.map(({ id }) => id);
  const usual = labelSegment(choices[0]!.segment, passIds);
  const { minutes } = usual.segment.route;
  const passSegments = usual.adultOwedYen === 0 ? [] : passes.flatMap((pass) => findPassSegment(query, pass) ?? []);
  const candidates = [...choices.map(({ segment }) => segment), ...passSegments]
    .filter(({ route }) => route.minutes <= Math.max(minutes * MAX_TIME_FACTOR, minutes + MAX_ADDED_MINUTES))
    .map((segment) => labelSegment(segment, passIds))
    .filter(({ purchases, adultOwedYen }) => purchases.length > 0 && adultOwedYen <= usual.adultOwedYen);
  const best = minBy(candidates, ({ adultOwedYen }) => adultOwedYen)?.segment;

  const movedTags: SegmentTag[] = best ? ['recommended', 'best_on_pass'] : ['best_on_pass'];
  const others = choices.map(({ segment, tags }) => ({
    segment,
    tags: tags.filter((tag) => !movedTags.includes(tag)),
  }));
  if (!best) return others;
  const ownTags = others.find(({ segment }) => segment.id === best.id)?.tags ?? [];
  return [
    { segment: best, tags: [...movedTags, ...ownTags] },
    ...others.filter(({ segment }) => segment.id !== best.id),
  ].slice(0, MAX_CHOICE_COUNT);
}
