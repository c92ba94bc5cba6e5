import * as v from 'valibot';

import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { PASS_CLASSES, PASS_DAY_OPTIONS } from '@/constants/tripOptions';
import { findPlan } from '@/models/plan/legacy/findPlan';
import type { Plan } from '@/models/plan/types';
import { judgeTrip, priceLeg } from '@/models/trips';
import type { TripSettings } from '@/models/trips/types';

import { dateSchema } from './fields';
import { askedLegSchema, routeAskedLegs } from './tripLegs';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const questionSchema = v.pipe(
  v.object({
    startDate: dateSchema,
    passDays: v.optional(v.picklist(PASS_DAY_OPTIONS), 7),
    passClass: v.optional(v.picklist(PASS_CLASSES), 'ordinary'),
    adults: v.optional(countSchema, 1),
    children: v.optional(countSchema, 0),
    legs: v.array(askedLegSchema),
  }),
  v.check(({ adults, children }) => adults + children > 0, '"adults" and "children" are both 0'),
);

function summarizePlan({ totalYen, isExact, purchases, legs }: Plan) {
  return {
    totalYen,
    isExact,
    passes: purchases
      .filter((purchase) => purchase.kind === 'pass')
      .map(({ productId, startDate }) => ({ id: productId, startDate })),
    tickets: purchases.filter(({ kind }) => kind !== 'pass').map(({ name, startDate }) => ({ name, startDate })),
    legs: legs.map(({ owedYen, reroute }) => ({ owedYen, reroute })),
  };
}

export function answerTrip(question: unknown) {
  const { legs, ...fields } = v.parse(questionSchema, question);
  const settings: TripSettings = { ...TRIP_DEFAULTS, ...fields };
  const routedLegs = routeAskedLegs(legs, settings);
  const prices = routedLegs.map(({ draft }) => draft && priceLeg(draft, settings));
  const result = prices.every((price) => price !== null) ? judgeTrip(settings, prices) : null;
  const judgement = result?.kind === 'judged' ? result : null;
  return {
    legs: routedLegs.map(({ answer }) => answer),
    verdict: judgement && judgement.verdict,
    plan: judgement && summarizePlan(findPlan(settings, judgement.legs)),
  };
}
