import * as v from 'valibot';

import { findPlace, findStation, getStation, isBase, listChoiceStationIds, resolveNames } from '@/models/content';
import type { ResolvedName } from '@/models/content/search/resolveNames';
import { findPlaceSegments } from '@/models/segments';
import { listTravelModes } from '@/models/segments/modeRoutes';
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

/** Null for a name that is not covered. */
type LegEnd = ResolvedName | null;

/** `stationId` is where the route ends, which can be another station of the chosen place. */
function describeEnd(end: LegEnd, stationId?: string) {
  if (!end) return null;
  const { id, lat, lon } = getStation(stationId ?? end.choice.stationId);
  const place = findPlace(end.choice.placeId);
  return { id, lat, lon, placeId: place?.id, onward: place?.onward, isApproximate: end.isApproximate || undefined };
}

/** A ride between a sight and its own main station, such as Himeji Castle and Himeji, uses another of its stops. */
function listEndStationIds({ choice }: ResolvedName, otherEnd: ResolvedName): string[] {
  const stationIds = listChoiceStationIds(choice);
  const place = findPlace(choice.placeId);
  const needsOtherStop = place && !isBase(place) && choice.stationId === otherEnd.choice.stationId;
  return needsOtherStop && stationIds.length > 1 ? stationIds.slice(1) : stationIds;
}

function routeLeg(leg: AskedLeg, from: LegEnd, to: LegEnd, { startDate }: TripSettings): RoutedLeg {
  const { seat, mode } = leg;
  const date = addIsoDays(startDate, leg.day - 1);
  const search =
    from &&
    to &&
    findPlaceSegments({
      fromStationIds: listEndStationIds(from, to),
      toStationIds: listEndStationIds(to, from),
      date,
      seat,
      mode,
      operatorIds: leg.operators,
      trainIds: leg.trains,
      traveller: 'adult',
    });
  if (search?.kind !== 'found') {
    return {
      draft: null,
      answer: { totalYen: null, segmentId: null, from: describeEnd(from), to: describeEnd(to), modes: [] },
    };
  }

  const { id: segmentId, totalYen, fromStationId, toStationId, route } = search.choices[0].segment;
  const placeIds = { fromPlaceId: from?.choice.placeId, toPlaceId: to?.choice.placeId };
  return {
    draft: { kind: 'route', fromStationId, toStationId, ...placeIds, segmentId, seat, date, isReturn: false },
    answer: {
      totalYen,
      segmentId,
      from: describeEnd(from, fromStationId),
      to: describeEnd(to, toStationId),
      modes: listTravelModes(route),
    },
  };
}

/** Resolves the names of all `legs` together, and puts each leg on its recommended route. */
export function routeAskedLegs(legs: readonly AskedLeg[], settings: TripSettings): RoutedLeg[] {
  const names = legs.flatMap(({ from, to }) => [from, to]);
  const ends = resolveNames(names.map((name) => (findStation(name) ? { stationId: name } : name)));
  return legs.map((leg, index) => routeLeg(leg, ends[2 * index] ?? null, ends[2 * index + 1] ?? null, settings));
}
