import * as v from 'valibot';

import { OWN_FARE_MODES, PASS_CLASSES, PASS_DAY_OPTIONS, PREFERENCES, SEATS } from '@/constants/tripOptions';
import type { Leg } from '@/models/trips/records';
import { indexById } from '@/utils/collections';
import { isIsoDate } from '@/utils/dates';

import type { SavedData } from './types';

// These schemas check structure only. Limits, the range of travel dates and the bundled content change between
// releases, and data that any release stored must stay valid. Input rules are in inputSchemas.ts.

const nonNegativeInteger = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const isoDateSchema = v.pipe(v.string(), v.check(isIsoDate));

const purchaseFields = { startDate: isoDateSchema, isBought: v.boolean() };

export const productPurchaseFields = {
  kind: v.picklist(['pass', 'visitor_ticket']),
  productId: v.string(),
  ...purchaseFields,
};

export const stopoverPurchaseFields = {
  kind: v.literal('stopover_ticket'),
  segmentIds: v.array(v.string()),
  ...purchaseFields,
};

const purchaseSchema = v.variant('kind', [v.object(productPurchaseFields), v.object(stopoverPurchaseFields)]);

export const tripFieldsSchema = v.object({
  name: v.string(),
  startDate: isoDateSchema,
  passDays: v.picklist(PASS_DAY_OPTIONS),
  passClass: v.picklist(PASS_CLASSES),
  passStartDate: v.nullable(isoDateSchema),
  adults: nonNegativeInteger,
  children: nonNegativeInteger,
  infants: nonNegativeInteger,
  seatedInfants: nonNegativeInteger,
  preference: v.picklist(PREFERENCES),
  livesInJapan: v.boolean(),
  purchases: v.array(purchaseSchema),
  isPlanInUse: v.boolean(),
  hasLargeSuitcase: v.nullable(v.boolean()),
  checklistTicks: v.record(v.string(), v.string()),
});

const endpointSchema = v.object({ stationId: v.nullable(v.string()), name: v.string() });

const commonDraftFields = {
  date: isoDateSchema,
  isReturn: v.boolean(),
  fromPlaceId: v.optional(v.string()),
  toPlaceId: v.optional(v.string()),
  departureTime: v.optional(v.string()),
  carNumber: v.optional(v.string()),
  seatNumber: v.optional(v.string()),
  note: v.optional(v.string()),
  isRidden: v.optional(v.boolean()),
};

export const routeDraftFields = {
  kind: v.literal('route'),
  ...commonDraftFields,
  fromStationId: v.string(),
  toStationId: v.string(),
  segmentId: v.string(),
  plannedSegmentId: v.optional(v.string()),
  seat: v.picklist(SEATS),
};

export const ownFareDraftFields = {
  kind: v.literal('own_fare'),
  ...commonDraftFields,
  from: endpointSchema,
  to: endpointSchema,
  mode: v.optional(v.picklist(OWN_FARE_MODES)),
  fareYen: v.nullable(nonNegativeInteger),
  childFareYen: v.nullable(nonNegativeInteger),
  isCoveredByPass: v.boolean(),
};

export const legDraftSchema = v.variant('kind', [v.object(routeDraftFields), v.object(ownFareDraftFields)]);

const storedLegFields = { id: v.string(), tripId: v.string(), order: nonNegativeInteger };

const legSchema = v.variant('kind', [
  v.object({ ...routeDraftFields, ...storedLegFields }),
  v.object({ ...ownFareDraftFields, ...storedLegFields }),
]);

export const savedDataFields = {
  trips: v.array(
    v.object({ ...tripFieldsSchema.entries, id: v.string(), createdAt: v.string(), updatedAt: v.string() }),
  ),
  legsByTripId: v.record(v.string(), v.array(legSchema)),
  starredPhraseIds: v.array(v.string()),
  guideProgress: v.record(v.string(), v.array(nonNegativeInteger)),
  settings: v.object({
    homeCurrency: v.nullable(v.string()),
    rateToYen: v.nullable(v.pipe(v.number(), v.gtValue(0))),
    showsHomeCurrency: v.boolean(),
    language: v.nullable(v.string()),
    passChoice: v.variant('kind', [
      v.object({ kind: v.picklist(['from_trips', 'no_pass']) }),
      v.object({ kind: v.literal('pass'), passId: v.string() }),
    ]),
    paysByIcCard: v.boolean(),
    analyticsOn: v.boolean(),
    dataVersion: v.string(),
  }),
  recentPairs: v.array(v.object({ fromStationId: v.string(), toStationId: v.string() })),
  wasLocationAsked: v.boolean(),
};

/** A leg that is not listed under the id of its trip would be stored but never shown. */
function hasConsistentIds({ trips, legsByTripId }: Pick<SavedData, 'trips' | 'legsByTripId'>): boolean {
  const tripsById = indexById(trips);
  const isConsistentList = ([tripId, legs]: [string, readonly Leg[]]) =>
    indexById(legs).size === legs.length && legs.every((leg) => leg.tripId === tripId && tripsById.has(tripId));
  return tripsById.size === trips.length && Object.entries(legsByTripId).every(isConsistentList);
}

export const savedDataSchema: v.GenericSchema<SavedData> = v.pipe(
  v.object(savedDataFields),
  v.check((savedData) => hasConsistentIds(savedData)),
);
