import { z } from 'zod';

import { PASS_CLASSES, PASS_DAY_OPTIONS } from '@/constants/tripOptions';
import { findStation, searchStations } from '@/models/content';
import { findPlan } from '@/models/plan/findPlan';
import type { Plan } from '@/models/plan/types';
import { findSegments } from '@/models/segments';
import { judgeTrip, priceLeg } from '@/models/trips';
import type { PricedLeg, TripSettings } from '@/models/trips/types';
import { addIsoDays } from '@/utils/dates';

import { journeySchema } from './fields';

const legSchema = journeySchema.extend({ day: z.int().min(1) });

const questionSchema = z
  .object({
    startDate: z.iso.date(),
    passDays: z.literal(PASS_DAY_OPTIONS).default(7),
    passClass: z.enum(PASS_CLASSES).default('ordinary'),
    adults: z.int().min(0).default(1),
    children: z.int().min(0).default(0),
    legs: z.array(legSchema),
  })
  .refine(({ adults, children }) => adults + children > 0, '"adults" and "children" are both 0');

function findStationId(idOrQuery: string): string | undefined {
  return (findStation(idOrQuery) ?? searchStations(idOrQuery)[0]?.station)?.id;
}

/** Prices the leg on its recommended segment. Returns null if it has none. */
function priceAskedLeg(leg: z.infer<typeof legSchema>, settings: TripSettings): PricedLeg | null {
  const fromStationId = findStationId(leg.from);
  const toStationId = findStationId(leg.to);
  if (!fromStationId || !toStationId) return null;

  const journey = { fromStationId, toStationId, seat: leg.seat, date: addIsoDays(settings.startDate, leg.day - 1) };
  const search = findSegments({
    ...journey,
    operatorIds: leg.operators,
    trainIds: leg.trains,
    traveller: 'adult',
    passClass: settings.passClass,
  });
  if (search.kind !== 'found') return null;
  const price = priceLeg(
    { ...journey, kind: 'route', segmentId: search.choices[0].segment.id, isReturn: false },
    settings,
  );
  return price.kind === 'priced' ? price : null;
}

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
  const { legs, ...fields } = questionSchema.parse(question);
  const settings: TripSettings = { ...fields, passStartDate: null, allowsRerouting: true };
  const prices = legs.map((leg) => priceAskedLeg(leg, settings));
  const result = prices.every((price) => price !== null) ? judgeTrip(settings, prices) : null;
  const judgement = result?.kind === 'judged' ? result : null;
  return {
    legs: prices.map((price) => ({ totalYen: price?.adultYen ?? null, segmentId: price?.segment?.id ?? null })),
    verdict: judgement && judgement.verdict,
    plan: judgement && summarizePlan(findPlan(settings, judgement.legs)),
  };
}
