import * as v from 'valibot';

import { findStation, searchStations } from '@/models/content';
import { findSegments } from '@/models/segments';
import type { LegDraft, TripSettings } from '@/models/trips/types';
import { addIsoDays } from '@/utils/dates';

import { journeySchema } from './fields';

export const askedLegSchema = v.object({
  ...journeySchema.entries,
  day: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

type AskedLeg = v.InferOutput<typeof askedLegSchema>;

interface RoutedLeg {
  /** Null if the leg has no priced route. */
  draft: LegDraft | null;
  /** The leg's entry in the answer. */
  answer: object;
}

const UNROUTED_LEG: RoutedLeg = { draft: null, answer: { totalYen: null, segmentId: null } };

function findStationId(idOrQuery: string): string | undefined {
  return (findStation(idOrQuery) ?? searchStations(idOrQuery)[0]?.station)?.id;
}

function routeLeg(leg: AskedLeg, { startDate, passClass }: TripSettings): RoutedLeg {
  const fromStationId = findStationId(leg.from);
  const toStationId = findStationId(leg.to);
  if (!fromStationId || !toStationId) return UNROUTED_LEG;

  const journey = { fromStationId, toStationId, seat: leg.seat, date: addIsoDays(startDate, leg.day - 1) };
  const search = findSegments({
    ...journey,
    operatorIds: leg.operators,
    trainIds: leg.trains,
    traveller: 'adult',
    passClass,
  });
  if (search.kind !== 'found') return UNROUTED_LEG;
  const { id: segmentId, totalYen } = search.choices[0].segment;
  return { draft: { ...journey, kind: 'route', segmentId, isReturn: false }, answer: { totalYen, segmentId } };
}

/** Puts each leg on its recommended route. */
export function routeAskedLegs(legs: readonly AskedLeg[], settings: TripSettings): RoutedLeg[] {
  return legs.map((leg) => routeLeg(leg, settings));
}
