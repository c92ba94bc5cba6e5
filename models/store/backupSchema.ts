import * as v from 'valibot';

import {
  MAX_BOOKING_FIELD_LENGTH,
  MAX_ID_LENGTH,
  MAX_LEGS_PER_TRIP,
  MAX_NOTE_LENGTH,
  MAX_OWN_FARE_YEN,
  MAX_PURCHASES_PER_TRIP,
  MAX_SEGMENT_ID_LENGTH,
  MAX_TICK_TEXT_LENGTH,
  MAX_TICKS_PER_TRIP,
} from '@/constants/limits';

import { currencyCodeSchema, rateToYenSchema, tripInputSchema } from './inputSchemas';
import {
  isoDateSchema,
  ownFareDraftFields,
  productPurchaseFields,
  routeDraftFields,
  stopoverPurchaseFields,
} from './savedDataSchema';

// The stored shapes with a bound on every value, for data that the app may not have written.

/** Above the name limit, because an endpoint can also hold the name of a station or place. */
const MAX_ENDPOINT_NAME_LENGTH = 200;

const createTextSchema = (maxLength: number) => v.pipe(v.string(), v.maxLength(maxLength));

export const idSchema = createTextSchema(MAX_ID_LENGTH);
const segmentIdSchema = createTextSchema(MAX_SEGMENT_ID_LENGTH);
const tickTextSchema = createTextSchema(MAX_TICK_TEXT_LENGTH);

/** Wider than the travel dates of any release, so that past trips import, but it rejects a mistyped century. */
const dateSchema = v.pipe(isoDateSchema, v.minValue('2010-01-01'), v.maxValue('2059-12-31'));

const fareSchema = v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_OWN_FARE_YEN)));
const endpointSchema = v.object({ stationId: v.nullable(idSchema), name: createTextSchema(MAX_ENDPOINT_NAME_LENGTH) });

const commonOptionalFields = {
  fromPlaceId: v.optional(idSchema),
  toPlaceId: v.optional(idSchema),
  departureTime: v.optional(v.pipe(v.string(), v.isoTime())),
  carNumber: v.optional(createTextSchema(MAX_BOOKING_FIELD_LENGTH)),
  seatNumber: v.optional(createTextSchema(MAX_BOOKING_FIELD_LENGTH)),
  note: v.optional(createTextSchema(MAX_NOTE_LENGTH)),
};

const routeLegSchema = v.object({
  ...routeDraftFields,
  ...commonOptionalFields,
  date: dateSchema,
  fromStationId: idSchema,
  toStationId: idSchema,
  segmentId: segmentIdSchema,
  plannedSegmentId: v.optional(segmentIdSchema),
});

const ownFareLegSchema = v.object({
  ...ownFareDraftFields,
  ...commonOptionalFields,
  date: dateSchema,
  from: endpointSchema,
  to: endpointSchema,
  fareYen: fareSchema,
  childFareYen: fareSchema,
});

export const backupLegSchema = v.variant('kind', [routeLegSchema, ownFareLegSchema]);

/** The fields of either kind of leg. */
export const backupLegFields = { ...routeLegSchema.entries, ...ownFareLegSchema.entries, kind: v.string() };

export const backupPurchaseSchema = v.variant('kind', [
  v.object({ ...productPurchaseFields, productId: idSchema, startDate: dateSchema }),
  v.object({
    ...stopoverPurchaseFields,
    segmentIds: v.pipe(v.array(segmentIdSchema), v.maxLength(MAX_LEGS_PER_TRIP)),
    startDate: dateSchema,
  }),
]);

export const backupTripFieldsSchema = v.object({
  ...tripInputSchema.entries,
  startDate: dateSchema,
  passStartDate: v.nullable(dateSchema),
  purchases: v.pipe(v.array(backupPurchaseSchema), v.maxLength(MAX_PURCHASES_PER_TRIP)),
  checklistTicks: v.pipe(v.record(tickTextSchema, tickTextSchema), v.maxEntries(MAX_TICKS_PER_TRIP)),
});

export const backupCurrencySchema = v.nullable(v.object({ code: currencyCodeSchema, rateToYen: rateToYenSchema }));
