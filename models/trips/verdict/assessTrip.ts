import { FARES_KNOWN_UNTIL } from '@/constants/dataVersion';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';
import { countRangeDays, getDateSpan } from '@/utils/tripDates';

import { listRouteGaps } from './routeGaps';
import { listSeatNotices } from './seatNotices';
import type { TripAssessment, Verdict, VerdictNotice, VerdictTerms } from './types';
import { comparePlans, createVerdict, getVerdict } from './verdict';
import { listWindowNotices } from './windowNotices';
import { listBestWindows } from './windows';

function getAgencyVerdict(verdict: Verdict, { purchases: [purchase] }: EvaluatedPlan): Verdict {
  const sellers = purchase?.kind === 'pass' ? purchase.otherSellers : [];
  const agency = sellers.find(({ seller }) => seller === 'agency');
  return agency ? createVerdict(verdict.payPerRideYen, agency.partyYen, verdict.uncoveredYen) : verdict;
}

function isDecisive(notice: VerdictNotice): boolean {
  if (notice.kind === 'longer_than_pass') return notice.longerPass?.isAdvised ?? false;
  return notice.kind !== 'beyond_known_fares';
}

/** Judges the national pass for `legs`, which are in travel order. */
export function* assessInSteps<Input extends LegDraft>(
  legs: readonly Input[],
  terms: VerdictTerms,
): Task<TripAssessment<Input>> {
  const plans = yield* comparePlans(legs, terms);
  const { singleFares, nationalPass } = plans;
  const { omittedLegIndexes } = singleFares;
  const unpricedLegCount = singleFares.legs.filter(({ kind }) => kind === 'unpriced').length;
  const span = getDateSpan(legs.map(({ date }) => date));
  if (!span) return { ...plans, kind: 'no_legs', unpricedLegCount };
  if (unpricedLegCount > 0) return { ...plans, kind: 'unpriced_legs', unpricedLegCount };
  if (omittedLegIndexes.length === legs.length) return { ...plans, kind: 'no_fares', unpricedLegCount };

  const verdict = getVerdict(plans);
  const agencyVerdict = getAgencyVerdict(verdict, nationalPass);
  const windows = yield* listBestWindows(singleFares, terms);
  const notices = [
    ...(yield* listSeatNotices(singleFares, terms)),
    ...listWindowNotices(windows, verdict, countRangeDays(span), terms),
  ];
  if (agencyVerdict.outcome !== verdict.outcome) notices.push({ kind: 'agency_price', verdict: agencyVerdict });
  if (omittedLegIndexes.length > 0) notices.push({ kind: 'missing_fares', legIndexes: omittedLegIndexes });
  notices.push(...listRouteGaps(legs));
  if (span.lastDate > FARES_KNOWN_UNTIL) notices.push({ kind: 'beyond_known_fares' });
  return { ...plans, kind: 'judged', verdict, agencyVerdict, notices, decisiveNotices: notices.filter(isDecisive) };
}
