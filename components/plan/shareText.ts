import { formatLegName } from '@/components/legs/legText';
import { formatParty, formatPassName, OUTCOME_LABELS } from '@/components/verdict/verdictText';
import { FARES_AS_OF } from '@/constants/dataVersion';
import type { Plan, PlanLeg } from '@/models/plan/types';
import type { Judgement, PricedLeg, Trip, TripResult, UnpricedLeg } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';
import { formatDate } from '@/utils/dates';
import { formatFare, formatYen } from '@/utils/money';
import { getPassWindow } from '@/utils/tripDates';

import { formatPurchaseDates, formatRerouteCost, formatTotal, listRerouteRides } from './planText';

type AssessedLeg = PricedLeg | UnpricedLeg;

const formatJourney = ({ leg, from, to }: AssessedLeg) => `${formatDate(leg.date)}: ${formatLegName({ from, to })}`;

function formatLegLine(leg: AssessedLeg): string {
  if (leg.kind === 'unpriced') return `• ${formatJourney(leg)}, no price`;
  const { segment, partyYen } = leg;
  const price = formatFare(partyYen, !!segment?.estimateReasons.length);
  return `• ${formatJourney(leg)}${segment ? ` (${segment.lineName})` : ''}, ${price}`;
}

function listVerdictLines(trip: Trip, { verdict, estimateReasons }: Judgement): string[] {
  const isEstimate = estimateReasons.length > 0;
  const pass = `${formatPassName(trip)} from ${formatDate(getPassWindow(trip).firstDate)}`;
  return [
    `Japan Rail Pass verdict: ${OUTCOME_LABELS[verdict.outcome]}`,
    `• Paying per ride: ${formatFare(verdict.payPerRideYen, isEstimate)}`,
    `• With a ${pass}: ${formatFare(verdict.passPriceYen + verdict.uncoveredYen, isEstimate)}`,
  ];
}

function listRerouteLines({ pricedLeg, reroute }: PlanLeg): string[] {
  if (!reroute) return [];
  return [
    `• Another route on ${formatJourney(pricedLeg)} (${formatRerouteCost(reroute)}). ${listRerouteRides(reroute).join('; ')}`,
  ];
}

function listPlanLines(plan: Plan): string[] {
  const owedYen = sumBy(plan.legs, (leg) => leg.owedYen);
  return [
    `${plan.isExact ? 'Cheapest plan' : 'Best plan found'}: ${formatTotal(plan)}`,
    ...plan.purchases.map(
      (purchase) => `• ${purchase.name}: ${formatTotal(purchase)}. ${formatPurchaseDates(purchase)}`,
    ),
    ...(owedYen > 0 ? [`• Fares to pay as you go: ${formatYen(owedYen)}`] : []),
    ...plan.legs.flatMap(listRerouteLines),
  ];
}

/** Returns the trip, its verdict and its plan as plain text. Amounts are for the whole party. */
export function buildShareText(
  trip: Trip,
  legs: readonly AssessedLeg[],
  result: TripResult,
  plan: Plan | null,
): string {
  const paragraphs = [
    [trip.name, `From ${formatDate(trip.startDate, 'full')}, for ${formatParty(trip)}`],
    legs.map(formatLegLine),
    result.kind === 'judged' ? listVerdictLines(trip, result) : [],
    plan ? listPlanLines(plan) : [],
    [`Worked out with Tabifare, on the fares of ${formatDate(FARES_AS_OF, 'dayMonthYear')}.`],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
