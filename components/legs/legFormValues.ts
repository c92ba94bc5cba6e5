import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import type { EndpointPair } from '@/components/stations/EndpointPairFields';
import { findEndpoint } from '@/components/stations/findEndpoint';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { DEFAULT_SEATS, OWN_FARE_MODES, SEATS } from '@/constants/tripOptions';
import type { Engine } from '@/hooks/useEngine';
import type { LegRoutesInput } from '@/hooks/useLegRoutes';
import type { LastStretch } from '@/models/content/search/types';
import type { Segment } from '@/models/segments/types';
import { endpointNameSchema, INPUT_ERRORS, optionalOwnFareSchema, travelDateSchema } from '@/models/store/inputSchemas';
import type { Leg, Trip } from '@/models/trips/records';

import type { LegPrefill } from './legPrefill';

const endpointSchema = v.nullable(
  v.object({ stationId: v.nullable(v.string()), name: endpointNameSchema, placeId: v.optional(v.string()) }),
);

const routeFormSchema = v.object({
  kind: v.literal('route'),
  from: endpointSchema,
  to: endpointSchema,
  date: travelDateSchema,
  /** Null without a return journey. */
  returnDate: v.nullable(travelDateSchema),
  /** Null until the user picks a route, which selects the first one. */
  segmentId: v.nullable(v.string()),
  seat: v.picklist(SEATS),
  /** The fare between each end's station and its place. Null until the user asks to enter it. */
  stretchFares: v.object({ from: v.nullable(optionalOwnFareSchema), to: v.nullable(optionalOwnFareSchema) }),
  // The fields of the other `kind` keep their text, unvalidated, so that switching loses nothing.
  fareYen: v.string(),
  childFareYen: v.string(),
  /** True for a leg that was stored without a fare, which may stay so. */
  isFareOptional: v.boolean(),
  mode: v.nullable(v.picklist(OWN_FARE_MODES)),
  isCoveredByPass: v.boolean(),
});

const ownFareFormSchema = v.object({
  ...routeFormSchema.entries,
  kind: v.literal('own_fare'),
  stretchFares: v.object({ from: v.nullable(v.string()), to: v.nullable(v.string()) }),
  fareYen: optionalOwnFareSchema,
  childFareYen: optionalOwnFareSchema,
});

export const legFormSchema = v.pipe(
  v.variant('kind', [routeFormSchema, ownFareFormSchema]),
  v.forward(
    v.check(({ date, returnDate }) => returnDate === null || returnDate >= date, INPUT_ERRORS.returnBeforeOutbound),
    ['returnDate'],
  ),
  v.forward(
    v.check(({ fareYen, isFareOptional }) => fareYen !== null || isFareOptional, INPUT_ERRORS.fareInvalid),
    ['fareYen'],
  ),
);

export type LegFormValues = v.InferInput<typeof legFormSchema>;
export type ParsedLegForm = v.InferOutput<typeof legFormSchema>;
export type LegFormControl = Control<LegFormValues, unknown, ParsedLegForm>;

export type LegEnd = keyof EndpointPair;

export interface EndStretch {
  end: LegEnd;
  stretch: LastStretch;
}

const LEG_ENDS: readonly LegEnd[] = ['from', 'to'];

const BLANK_VALUES = {
  returnDate: null,
  segmentId: null,
  stretchFares: { from: null, to: null },
  fareYen: '',
  childFareYen: '',
  isFareOptional: false,
  mode: null,
  isCoveredByPass: false,
};

export function hasSameEnds(first: EndpointPair, second: EndpointPair): boolean {
  return LEG_ENDS.every(
    (end) => first[end]?.stationId === second[end]?.stationId && first[end]?.name === second[end]?.name,
  );
}

/** A typed fare stays with its place: it survives a swap, and a change of the other end. */
export function getStretchFares(values: LegFormValues, newEndpoints: EndpointPair): LegFormValues['stretchFares'] {
  function findFare(newEnd: LegEnd): string | null {
    const oldEnd = LEG_ENDS.find((end) => values[end]?.placeId === newEndpoints[newEnd]?.placeId);
    return oldEnd ? values.stretchFares[oldEnd] : null;
  }
  return { from: findFare('from'), to: findFare('to') };
}

export function listLastStretches(engine: Engine, endpoints: EndpointPair, segment: Segment): EndStretch[] {
  return LEG_ENDS.flatMap((end) => {
    const stationId = end === 'from' ? segment.fromStationId : segment.toStationId;
    const stretch = engine.findLastStretch({ stationId, placeId: endpoints[end]?.placeId });
    return stretch ? { end, stretch } : [];
  });
}

export function hasTypedName({ from, to }: EndpointPair): boolean {
  return from?.stationId === null || to?.stationId === null;
}

/** A typed name needs an own fare. Replacing it with a station returns to routes, unless a fare has been typed. */
export function getKindForEndpoints(values: LegFormValues, newEndpoints: EndpointPair): LegFormValues['kind'] {
  if (hasTypedName(newEndpoints)) return 'own_fare';
  return hasTypedName(values) && values.fareYen === '' ? 'route' : values.kind;
}

export function getSavedLegValues(engine: Engine, trip: Trip, leg: Leg): LegFormValues {
  const { kind, date } = leg;
  if (kind === 'route') {
    const from = findEndpoint(engine, leg.fromStationId, leg.fromPlaceId);
    const to = findEndpoint(engine, leg.toStationId, leg.toPlaceId);
    return { ...BLANK_VALUES, kind, from, to, date, segmentId: leg.segmentId, seat: leg.seat };
  }
  return {
    ...BLANK_VALUES,
    kind,
    from: { ...leg.from, placeId: leg.fromPlaceId },
    to: { ...leg.to, placeId: leg.toPlaceId },
    date,
    seat: DEFAULT_SEATS[trip.passClass],
    fareYen: String(leg.fareYen ?? ''),
    childFareYen: String(leg.childFareYen ?? ''),
    isFareOptional: leg.fareYen === null,
    mode: leg.mode ?? null,
    isCoveredByPass: leg.isCoveredByPass,
  };
}

/** A town is left from its usual station, whichever of its stations the traveller arrived at. */
function findNextOrigin(engine: Engine, destination: EndpointPair['to']): EndpointPair['from'] {
  const place = engine.findPlace(destination?.placeId);
  return place?.kind === 'city' ? findEndpoint(engine, place.stationIds[0], place.id) : destination;
}

/** A new leg starts where `lastLeg` ended, on its date, unless `prefill` names its origin. */
export function getNewLegValues(
  engine: Engine,
  trip: Trip,
  lastLeg: Leg | undefined,
  prefill: LegPrefill,
): LegFormValues {
  const lastDestination = lastLeg ? findNextOrigin(engine, getSavedLegValues(engine, trip, lastLeg).to) : null;
  const from = prefill.from === undefined ? lastDestination : findEndpoint(engine, prefill.from, prefill.fromPlaceId);
  const to = findEndpoint(engine, prefill.to, prefill.toPlaceId);
  return {
    ...BLANK_VALUES,
    kind: hasTypedName({ from, to }) ? 'own_fare' : 'route',
    from,
    to,
    date: lastLeg?.date ?? trip.startDate,
    segmentId: prefill.segmentId ?? null,
    seat: SEATS.find((seat) => seat === prefill.seat) ?? DEFAULT_SEATS[trip.passClass],
  };
}

/** An own fare or an invalid date gives a null `fromStationId`, which disables the search. */
export function getRoutesInput(values: LegFormValues, keptReturn: Leg | null): LegRoutesInput {
  const { kind, from, to, date, returnDate, seat, segmentId } = values;
  const isSearchable = kind === 'route' && isTravelDate(date);
  return {
    fromStationId: isSearchable && from ? from.stationId : null,
    toStationId: to?.stationId ?? null,
    fromPlaceId: from?.placeId,
    toPlaceId: to?.placeId,
    date,
    returnDate: !keptReturn && isTravelDate(returnDate) ? returnDate : null,
    seat,
    segmentId,
  };
}
