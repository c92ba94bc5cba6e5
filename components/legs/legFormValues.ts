import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import type { EndpointPair } from '@/components/stations/EndpointPairFields';
import { findEndpoint } from '@/components/stations/findEndpoint';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { DEFAULT_SEATS, SEATS } from '@/constants/tripOptions';
import type { Engine } from '@/hooks/useEngine';
import type { LegRoutesInput } from '@/hooks/useLegRoutes';
import {
  endpointNameSchema,
  INPUT_ERRORS,
  optionalOwnFareSchema,
  ownFareSchema,
  travelDateSchema,
} from '@/models/store/inputSchemas';
import type { Leg, Trip } from '@/models/trips/types';

import type { LegPrefill } from './legPrefill';

const endpointSchema = v.nullable(v.object({ stationId: v.nullable(v.string()), name: endpointNameSchema }));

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
  // The own-fare fields keep their text, unvalidated, so that switching `kind` loses nothing.
  fareYen: v.string(),
  childFareYen: v.string(),
  isCoveredByPass: v.boolean(),
});

const ownFareFormSchema = v.object({
  ...routeFormSchema.entries,
  kind: v.literal('own_fare'),
  fareYen: ownFareSchema,
  childFareYen: optionalOwnFareSchema,
});

export const legFormSchema = v.pipe(
  v.variant('kind', [routeFormSchema, ownFareFormSchema]),
  v.forward(
    v.check(({ date, returnDate }) => returnDate === null || returnDate >= date, INPUT_ERRORS.returnBeforeOutbound),
    ['returnDate'],
  ),
);

export type LegFormValues = v.InferInput<typeof legFormSchema>;
export type ParsedLegForm = v.InferOutput<typeof legFormSchema>;
export type LegFormControl = Control<LegFormValues, unknown, ParsedLegForm>;

const BLANK_VALUES = { returnDate: null, segmentId: null, fareYen: '', childFareYen: '', isCoveredByPass: false };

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
    const from = findEndpoint(engine, leg.fromStationId);
    const to = findEndpoint(engine, leg.toStationId);
    return { ...BLANK_VALUES, kind, from, to, date, segmentId: leg.segmentId, seat: leg.seat };
  }
  return {
    ...BLANK_VALUES,
    kind,
    from: leg.from,
    to: leg.to,
    date,
    seat: DEFAULT_SEATS[trip.passClass],
    fareYen: String(leg.fareYen ?? ''),
    childFareYen: String(leg.childFareYen ?? ''),
    isCoveredByPass: leg.isCoveredByPass,
  };
}

/** A new leg starts where `lastLeg` ended, on its date, unless `prefill` names its origin. */
export function getNewLegValues(
  engine: Engine,
  trip: Trip,
  lastLeg: Leg | undefined,
  prefill: LegPrefill,
): LegFormValues {
  const lastDestination = lastLeg ? getSavedLegValues(engine, trip, lastLeg).to : null;
  const from = prefill.from === undefined ? lastDestination : findEndpoint(engine, prefill.from);
  const to = findEndpoint(engine, prefill.to);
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
export function getRoutesInput(values: LegFormValues, { passClass }: Trip): LegRoutesInput {
  const { kind, from, to, date, returnDate, seat, segmentId } = values;
  const isSearchable = kind === 'route' && isTravelDate(date);
  return {
    fromStationId: isSearchable && from ? from.stationId : null,
    toStationId: to?.stationId ?? null,
    date,
    returnDate: isTravelDate(returnDate) ? returnDate : null,
    seat,
    passClass,
    segmentId,
  };
}
