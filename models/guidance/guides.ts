import { buildSegment } from '@/models/segments/buildSegment';
import type { Segment } from '@/models/segments/types';
import { evaluatePlan } from '@/models/trips/evaluation/evaluatePlan';
import { evaluateSegment } from '@/models/trips/evaluation/evaluateSegment';
import type { EvaluatedLeg, EvaluatedPlan, PlanTerms, ValidPurchase } from '@/models/trips/evaluation/types';

import { listBookings } from './booking/bookings';
import { findNozomiRoute } from './nozomiRoute';
import { listCollectionSteps } from './purchaseSteps';
import { listRouteSteps } from './routeSteps';
import { buildTicketedLeg } from './ticketedLeg';
import { listIcPaidAreas } from './tickets';
import { listTips } from './tips';
import type { GuideOptions, LegGuide, NozomiOffer, RideGuide } from './types';

function buildLegGuide(
  leg: EvaluatedLeg,
  legIndex: number,
  newPurchases: readonly ValidPurchase[],
  options: GuideOptions,
): LegGuide {
  if (leg.kind !== 'route')
    return { leg, steps: [{ kind: 'own_way', reason: leg.kind }], bookings: [], tips: [], hasIcChoice: false };
  const ticketedLeg = buildTicketedLeg(leg, legIndex, options);
  const steps = listRouteSteps(ticketedLeg, newPurchases);
  const hasIcChoice = listIcPaidAreas(ticketedLeg.areas, options.party).length > 0;
  return { leg, steps, bookings: listBookings(ticketedLeg), tips: listTips(ticketedLeg, steps), hasIcChoice };
}

function buildPlannedLegGuide(plan: EvaluatedPlan, legIndex: number, options: GuideOptions): LegGuide {
  const leg = plan.legs[legIndex];
  if (!leg) throw new RangeError(`legIndex ${legIndex} is outside a plan of ${plan.legs.length} legs`);
  const newPurchases = leg.purchases.filter(
    (purchase) => plan.legs.findIndex(({ purchases }) => purchases.includes(purchase)) === legIndex,
  );
  const guide = buildLegGuide(leg, legIndex, newPurchases, options);
  const steps = [
    ...listCollectionSteps(plan, legIndex, 'before_leg'),
    ...guide.steps,
    ...listCollectionSteps(plan, legIndex, 'after_leg'),
  ];
  return { ...guide, steps };
}

/** `buildGuide` evaluates the same leg on another segment. */
function findNozomiOffer({ leg }: LegGuide, buildGuide: (segment: Segment) => LegGuide): NozomiOffer | null {
  if (leg.kind !== 'route') return null;
  const nozomi = findNozomiRoute(leg.segment.route);
  const segment = nozomi && buildSegment(nozomi.route, leg.segment.options);
  if (!segment) return null;

  const guide = buildGuide(segment);
  const isRestricted =
    guide.leg.kind !== 'route' ||
    guide.leg.purchases.length < leg.purchases.length ||
    guide.leg.charges.some(({ label }) => label.kind === 'nozomi_ticket');
  if (isRestricted) return null;
  return {
    train: nozomi.service,
    addedYen: guide.leg.adultOwedYen - leg.adultOwedYen,
    savedMinutes: leg.segment.route.minutes - segment.route.minutes,
    isEstimate: segment.estimateReasons.length > 0,
    guide,
  };
}

/** Says how to ride one leg of `plan`, which was evaluated with `terms`, and what to collect before or after it. */
export function buildTripGuide(
  plan: EvaluatedPlan,
  legIndex: number,
  terms: PlanTerms,
  choices: Omit<GuideOptions, 'party'>,
): RideGuide {
  const options = { party: terms, ...choices };
  const guide = buildPlannedLegGuide(plan, legIndex, options);
  const nozomiOffer = findNozomiOffer(guide, (segment) => {
    const legs = plan.legs.map((evaluated, index) =>
      evaluated.kind === 'route'
        ? { ...evaluated.leg, plannedSegmentId: index === legIndex ? segment.id : evaluated.segment.id }
        : evaluated.leg,
    );
    const purchases = plan.purchases.map(({ stored }) => stored);
    return buildPlannedLegGuide(evaluatePlan(legs, purchases, terms), legIndex, options);
  });
  return { ...guide, nozomiOffer };
}

/** Says how to ride `segment` outside a trip, with the passes `passIds` in hand. */
export function buildSegmentGuide(segment: Segment, passIds: readonly string[], options: GuideOptions): RideGuide {
  const buildGuide = (ridden: Segment) =>
    buildLegGuide(evaluateSegment(ridden, passIds, options.party), 0, [], options);
  const guide = buildGuide(segment);
  return { ...guide, nozomiOffer: findNozomiOffer(guide, buildGuide) };
}
