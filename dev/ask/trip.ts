import * as v from 'valibot';

import { formatPurchaseName } from '@/components/wording/productText';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { PASS_CLASSES, PASS_DAY_OPTIONS, PREFERENCES } from '@/constants/tripOptions';
import { getStation } from '@/models/content/network';
import { searchAdvice } from '@/models/plan';
import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import { listBoardings } from '@/models/routing/routes';
import { assessInSteps } from '@/models/trips';
import type { EvaluatedLeg, EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import { countDaysBetween } from '@/utils/dates';
import { runTask } from '@/utils/task';

import { dateSchema } from './fields';
import { askedLegSchema, routeAskedLegs } from './tripLegs';

const NO_ANSWER = { verdict: null, plan: null };

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const questionSchema = v.pipe(
  v.object({
    startDate: dateSchema,
    passDays: v.optional(v.picklist(PASS_DAY_OPTIONS), 7),
    passClass: v.optional(v.picklist(PASS_CLASSES), 'ordinary'),
    adults: v.optional(countSchema, 1),
    children: v.optional(countSchema, 0),
    preference: v.optional(v.picklist(PREFERENCES), 'balanced'),
    legs: v.array(askedLegSchema),
  }),
  v.check(({ adults, children }) => adults + children > 0, '"adults" and "children" are both 0'),
);

function summarizeReroute({ segment: { route }, reroute }: EvaluatedRouteLeg) {
  if (!reroute) return null;
  const firstRides = route.rides.filter((ride) => !ride.isThrough);
  const rides = listBoardings(route).map(({ fromStationId, toStationId }, index) => ({
    trainName: firstRides[index]!.service.nameEn,
    fromName: getStation(fromStationId).nameEn,
    toName: getStation(toStationId).nameEn,
  }));
  return { rides, addedMinutes: reroute.addedMinutes, addedChangeCount: reroute.addedChangeCount };
}

function summarizeLeg(leg: EvaluatedLeg) {
  return {
    owedYen: leg.owedYen,
    reroute: leg.kind === 'route' ? summarizeReroute(leg) : null,
    passIds: leg.purchases.flatMap((purchase) => (purchase.kind === 'pass' ? purchase.product.id : [])),
  };
}

/** The plan's legs are in the order of `drafts`. */
function summarizePlan({ best, status }: PlanAdvice, drafts: readonly LegDraft[]) {
  return {
    totalYen: best.totalYen,
    isExact: status === 'exact',
    passes: best.purchases.flatMap((purchase) =>
      purchase.kind === 'pass' ? { id: purchase.product.id, startDate: purchase.firstDate } : [],
    ),
    tickets: best.purchases
      .filter(({ kind }) => kind !== 'pass')
      .map((purchase) => ({ name: formatPurchaseName(purchase), startDate: purchase.firstDate })),
    legs: drafts.map((draft) => summarizeLeg(best.legs.find(({ leg }) => leg === draft)!)),
  };
}

function judgeDrafts(drafts: readonly LegDraft[], terms: AdviceTerms) {
  const legs = [...drafts].sort((first, second) => countDaysBetween(second.date, first.date));
  const assessment = runTask(assessInSteps(legs, terms));
  if (assessment.kind !== 'judged') return NO_ANSWER;
  const { payPerRideYen, passPriceYen, uncoveredYen, savingYen, outcome } = assessment.verdict;
  return {
    verdict: { payPerRideYen, passPriceYen, uncoveredYen, savingYen, outcome },
    plan: summarizePlan(runTask(searchAdvice(legs, terms)), drafts),
  };
}

export function answerTrip(question: unknown) {
  const { legs, ...fields } = v.parse(questionSchema, question);
  const terms: AdviceTerms = { ...TRIP_DEFAULTS, ...fields, today: fields.startDate };
  const routedLegs = routeAskedLegs(legs, terms);
  const drafts = routedLegs.map(({ draft }) => draft);
  return {
    legs: routedLegs.map(({ answer }) => answer),
    ...(drafts.every((draft) => draft !== null) ? judgeDrafts(drafts, terms) : NO_ANSWER),
  };
}
