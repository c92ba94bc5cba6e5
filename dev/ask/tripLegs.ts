import * as v from 'valibot';

import {
  findLastStretch,
  findPlace,
  findStation,
  getStation,
  isBase,
  listChoiceStationIds,
  resolveNames,
} from '@/models/content';
import type { ResolvedName } from '@/models/content/search/resolveNames';
import { findPlaceSegments } from '@/models/segments';
import { listTravelModes } from '@/models/segments/modeRoutes';
import type { LegDraft, TripSettings } from '@/models/trips/records';
import { addIsoDays, type IsoDate } from '@/utils/dates';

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

/** Returns a free leg between two places that are a walk from the same stop, or null for any other pair. */
function draftWalk({ choice: from }: ResolvedName, { choice: to }: ResolvedName, date: IsoDate): LegDraft | null {
  const sharesStop = from.stationId === to.stationId && from.placeId !== to.placeId;
  if (!sharesStop || findLastStretch(from) || findLastStretch(to)) return null;
  const stop = { stationId: from.stationId, name: getStation(from.stationId).nameEn };
  return {
    kind: 'own_fare',
    from: stop,
    to: stop,
    fareYen: 0,
    childFareYen: null,
    isCoveredByPass: false,
    date,
    isReturn: false,
  };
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
    const draft = from && to && draftWalk(from, to, date);
    const ends = { from: describeEnd(from), to: describeEnd(to) };
    return { draft, answer: { totalYen: draft ? 0 : null, segmentId: null, ...ends, modes: [] } };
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
