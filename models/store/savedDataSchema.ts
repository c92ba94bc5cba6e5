import { z } from 'zod';

import { PASS_CLASSES, PASS_DAY_OPTIONS, SEATS } from '@/constants/tripOptions';

import type { SavedData } from './types';

// These schemas check structure only. Limits, the range of travel dates and the bundled content change between
// releases, and data that any release stored must stay valid. Input rules are in inputSchemas.ts.

const nonNegativeInteger = z.int().nonnegative();

export const tripFieldsSchema = z.object({
  name: z.string(),
  startDate: z.iso.date(),
  passDays: z.literal(PASS_DAY_OPTIONS),
  passClass: z.enum(PASS_CLASSES),
  passStartDate: z.iso.date().nullable(),
  adults: nonNegativeInteger,
  children: nonNegativeInteger,
  allowsRerouting: z.boolean(),
});

const endpointSchema = z.object({ stationId: z.string().nullable(), name: z.string() });

const routeDraftSchema = z.object({
  kind: z.literal('route'),
  date: z.iso.date(),
  isReturn: z.boolean(),
  fromStationId: z.string(),
  toStationId: z.string(),
  segmentId: z.string(),
  seat: z.enum(SEATS),
});

const ownFareDraftSchema = z.object({
  kind: z.literal('own_fare'),
  date: z.iso.date(),
  isReturn: z.boolean(),
  from: endpointSchema,
  to: endpointSchema,
  fareYen: nonNegativeInteger,
  childFareYen: nonNegativeInteger.nullable(),
  isCoveredByPass: z.boolean(),
});

export const legDraftSchema = z.discriminatedUnion('kind', [routeDraftSchema, ownFareDraftSchema]);

const storedLegFields = { id: z.string(), tripId: z.string(), order: nonNegativeInteger };

const legSchema = z.discriminatedUnion('kind', [
  routeDraftSchema.extend(storedLegFields),
  ownFareDraftSchema.extend(storedLegFields),
]);

export const savedDataSchema: z.ZodType<SavedData> = z.object({
  trips: z.array(tripFieldsSchema.extend({ id: z.string(), createdAt: z.string(), updatedAt: z.string() })),
  legsByTripId: z.record(z.string(), z.array(legSchema)),
  starredPhraseIds: z.array(z.string()),
  guideProgress: z.record(z.string(), z.array(nonNegativeInteger)),
  settings: z.object({
    homeCurrency: z.string().nullable(),
    rateToYen: z.number().positive().nullable(),
    analyticsOn: z.boolean(),
    dataVersion: z.string(),
  }),
  recentPairs: z.array(z.object({ fromStationId: z.string(), toStationId: z.string() })),
  wasLocationAsked: z.boolean(),
});
