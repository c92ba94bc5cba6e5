/** The wording that the banner, the Plan screen and the shared text have in common. */

import { plural, t } from '@lingui/core/macro';

import type { Segment } from '@/models/segments/types';
import type { EvaluatedPlan, Reroute } from '@/models/trips/evaluation/types';
import { getLocalName } from '@/utils/i18n';
import { formatFare, formatYen } from '@/utils/money';
import { formatMinutes } from '@/utils/text';

export function formatPlanTotal({ totalYen, estimateReasons }: EvaluatedPlan): string {
  return formatFare(totalYen, estimateReasons.length > 0);
}

/** Returns null when the plan costs the same as single fares. */
export function formatPlanSaving(savingYen: number): string | null {
  if (savingYen === 0) return null;
  const amount = formatYen(Math.abs(savingYen));
  return savingYen > 0 ? t`Saves ${amount} against single fares` : t`Costs ${amount} more than single fares`;
}

/** Returns null when no reason for "about" has a known margin. */
export function formatPlanMargin({ marginYen }: EvaluatedPlan): string | null {
  const amount = formatYen(marginYen);
  return marginYen > 0 ? t`Seasonal seat prices could move the total by ${amount}.` : null;
}

/** Names the vehicles of a route in order: "Sonic › Kagoshima Line". */
export function formatRideNames({ steps }: Segment): string {
  return steps.flatMap((step) => (step.kind === 'ride' && !step.ride.isThrough ? getLocalName(step) : [])).join(' › ');
}

function formatAddedTime(addedMinutes: number): string {
  const time = formatMinutes(Math.abs(addedMinutes));
  if (addedMinutes === 0) return t`No slower`;
  return addedMinutes > 0 ? t`About ${time} longer` : t`About ${time} quicker`;
}

function formatAddedChanges(addedChangeCount: number): string {
  const changeCount = Math.abs(addedChangeCount);
  if (addedChangeCount === 0) return t`No extra change`;
  return addedChangeCount > 0
    ? plural(changeCount, { one: '# extra change', other: '# extra changes' })
    : plural(changeCount, { one: '# change fewer', other: '# changes fewer' });
}

export function formatRerouteCost({ addedMinutes, addedChangeCount }: Reroute): string {
  return `${formatAddedTime(addedMinutes)} · ${formatAddedChanges(addedChangeCount)}`;
}
