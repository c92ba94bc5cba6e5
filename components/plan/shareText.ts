import { t } from '@lingui/core/macro';

import { formatLegName } from '@/components/legs/legText';
import { formatNationalPassName, formatOutcome, formatParty } from '@/components/verdict/verdictText';
import { formatPurchaseName } from '@/components/wording/productText';
import { FARES_AS_OF } from '@/constants/dataVersion';
import type { Engine } from '@/hooks/useEngine';
import type { PlanAdvice } from '@/models/plan/adviceTypes';
import type { EvaluatedLeg, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Trip } from '@/models/trips/records';
import type { JudgedTrip, TripAssessment } from '@/models/trips/verdict/types';
import { formatDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';
import { getPassWindow } from '@/utils/tripDates';

import { formatPlanName } from './planName';
import { formatPlanMargin, formatPlanSaving, formatPlanTotal, formatRideNames } from './planText';
import {
  describeCollection,
  describeSeller,
  describeStopovers,
  formatPurchaseDates,
  formatPurchasePrice,
} from './purchaseText';

type Lines = (string | null | false)[];

const formatItem = (name: string, total: string) => `• ${t`${name}: ${total}`}`;

const hasEstimatedCharge = (leg: EvaluatedLeg) =>
  leg.kind === 'route' && leg.charges.some((charge) => charge.estimateReasons.length > 0);

function formatOwedAmount(evaluatedLeg: EvaluatedLeg): string {
  const { owedYen, purchases } = evaluatedLeg;
  if (evaluatedLeg.hasNoFare) return t`No price`;
  const amount = formatFare(owedYen, hasEstimatedCharge(evaluatedLeg));
  if (purchases.length === 0) return amount;
  return owedYen === 0 ? t`Nothing more to pay` : t`${amount} more to pay`;
}

function formatLegLine(engine: Engine, evaluatedLeg: EvaluatedLeg): string {
  const { leg } = evaluatedLeg;
  const rideNames = evaluatedLeg.kind === 'route' && formatRideNames(evaluatedLeg.segment);
  const fields = [formatDate(leg.date), formatLegName(engine, leg), rideNames, formatOwedAmount(evaluatedLeg)];
  return `• ${fields.filter(Boolean).join(' · ')}`;
}

function listPurchaseLines(purchase: ValidPurchase): Lines {
  const details = [
    formatPurchaseDates(purchase),
    purchase.stored.isBought ? t`Already bought.` : describeSeller(purchase),
    purchase.kind === 'stopover_ticket'
      ? describeStopovers(purchase)
      : purchase.collection && describeCollection(purchase.collection),
  ];
  return [
    formatItem(formatPurchaseName(purchase), formatPurchasePrice(purchase)),
    ...details.map((line) => line && `  ${line}`),
  ];
}

function formatPlanHeading({ followed, inUse, status }: PlanAdvice): string {
  const total = formatPlanTotal(followed);
  if (inUse) return t`Our plan: ${total}`;
  return status === 'exact' ? t`Best plan: ${total}` : t`Best plan found: ${total}`;
}

function listPlanLines(advice: PlanAdvice): Lines {
  const plan = advice.followed;
  const owedName = plan.purchases.length > 0 ? t`Other fares, listed below` : formatPlanName(plan);
  return [
    formatPlanHeading(advice),
    formatPlanSaving(advice.followedSavingYen),
    formatPlanMargin(plan),
    ...plan.purchases.flatMap(listPurchaseLines),
    plan.owedYen > 0 && formatItem(owedName, formatFare(plan.owedYen, plan.legs.some(hasEstimatedCharge))),
  ];
}

function listVerdictLines(trip: Trip, { verdict, singleFares, nationalPass }: JudgedTrip): Lines {
  const outcome = formatOutcome(verdict.outcome);
  const pass = formatNationalPassName(trip);
  const day = formatDate(getPassWindow(trip).firstDate);
  return [
    t`Japan Rail Pass verdict: ${outcome}`,
    formatItem(t`Pay per ride`, formatPlanTotal(singleFares)),
    formatItem(t`${pass} from ${day}`, formatPlanTotal(nationalPass)),
  ];
}

/** Returns the trip as plain text. Its legs are those of the plan that it follows, and amounts are for the party. */
export function buildShareText(
  engine: Engine,
  trip: Trip,
  assessment: TripAssessment,
  advice: PlanAdvice | null,
): string {
  const startDay = formatDate(trip.startDate, 'full');
  const party = formatParty(trip);
  const faresDay = formatDate(FARES_AS_OF, 'dayMonthYear');
  const { legs } = advice?.followed ?? assessment.singleFares;
  const paragraphs: Lines[] = [
    [trip.name, t`From ${startDay}, for ${party}`],
    advice ? listPlanLines(advice) : [],
    legs.map((leg) => formatLegLine(engine, leg)),
    assessment.kind === 'judged' ? listVerdictLines(trip, assessment) : [],
    [t`Worked out with Tabifare, on the fares of ${faresDay}.`],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
