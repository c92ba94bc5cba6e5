import * as v from 'valibot';

import { contentTextSchema, idListSchema, idSchema, positiveIntegerSchema, revisionSchema } from './common';
import { namedRecordSchema, serviceModeSchema } from './network';
import { operationSchema } from './services';

const fareRevisionSchema = v.strictObject({
  ...revisionSchema.entries,
  adultYen: positiveIntegerSchema,
  childYen: positiveIntegerSchema,
  /** Why the fare is not confirmed, where more is known than that. */
  estimateReason: v.optional(contentTextSchema),
});

/** The fare between any of `fromStationIds` and any of `toStationIds`, in either direction. */
const linkFareSchema = v.strictObject({
  fromStationIds: v.pipe(idListSchema, v.minLength(1)),
  toStationIds: v.pipe(idListSchema, v.minLength(1)),
  revisions: v.pipe(v.array(fareRevisionSchema), v.minLength(1)),
});
export type LinkFare = v.InferOutput<typeof linkFareSchema>;

/** A bus, ferry, ropeway or small railway that is priced by pair of stops. It is a line and its service in one. */
const linkSchema = v.strictObject({
  ...namedRecordSchema.entries,
  ...v.pick(operationSchema, ['calendar', 'reservation', 'notes']).entries,
  operatorId: idSchema,
  mode: serviceModeSchema,
  /** `minutes` is the running time from the first stop. */
  stops: v.pipe(
    v.array(v.strictObject({ stationId: idSchema, minutes: v.pipe(v.number(), v.integer(), v.minValue(0)) })),
    v.minLength(2),
  ),
  /** Departures a day in each direction. Absent if it runs continuously. */
  runsPerDay: v.optional(positiveIntegerSchema),
  /** Whether it takes Suica and the other national IC cards. */
  icCards: v.picklist(['accepted', 'refused', 'unknown']),
  /** False where most visitors make this journey another way. */
  isUsualWay: v.boolean(),
  /** The links of one scenic route share it. They serve only a journey that starts or ends on that route. */
  scenicRouteId: v.optional(idSchema),
  /** True if one ticket allows a stop on the way. */
  allowsStopover: v.optional(v.literal(true)),
  /** It carries passengers only between the pairs listed here. */
  fares: v.pipe(v.array(linkFareSchema), v.minLength(1)),
});
export type LinkRecord = v.InferOutput<typeof linkSchema>;

export const fileSchemas = { 'links/*.json': linkSchema };
