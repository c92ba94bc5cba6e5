import { listDistinctReasons } from '@/models/tariff/estimates';

import { findBetterWindow } from './bestWindow';
import { listNotices } from './notices';
import type { LegDraft, PricedLeg, TripResult, TripSettings, UnpricedLeg } from './types';
import { calculateVerdict } from './legacyVerdict';

function listEstimateReasons(legs: readonly PricedLeg[]) {
  const reasons = legs.flatMap(({ segment }) =>
    segment ? [...segment.estimateReasons, ...segment.passEstimateReasons] : [],
  );
  return listDistinctReasons(reasons);
}

/** Judges the national pass for legs in travel order. One unpriced leg leaves the trip without an outcome. */
export function judgeTrip<Input extends LegDraft>(
  settings: TripSettings,
  legPrices: readonly (PricedLeg<Input> | UnpricedLeg<Input>)[],
): TripResult<Input> {
  if (legPrices.length === 0) return { kind: 'no_legs' };
  const legs = legPrices.filter((leg) => leg.kind === 'priced');
  if (legs.length < legPrices.length) return { kind: 'unpriced_legs', legCount: legPrices.length - legs.length };

  const verdict = calculateVerdict(settings, legs);
  return {
    kind: 'judged',
    legs,
    verdict,
    agencyVerdict: calculateVerdict(settings, legs, 'agency'),
    betterWindow: findBetterWindow(settings, legs, verdict),
    notices: listNotices(settings, legs),
    estimateReasons: listEstimateReasons(legs),
  };
}
