import * as v from 'valibot';

import { PASS_CLASSES, PASS_DAY_OPTIONS, SEATS } from '@/constants/tripOptions';
import { isIsoDate } from '@/utils/dates';

import type { SavedData } from './types';

// These schemas check structure only. Limits, the range of travel dates and the bundled content change between
// releases, and data that any release stored must stay valid. Input rules are in inputSchemas.ts.

const nonNegativeInteger = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const isoDateSchema = v.pipe(v.string(), v.check(isIsoDate));

export const tripFieldsSchema = v.object({
  name: v.string(),
  startDate: isoDateSchema,
  passDays: v.picklist(PASS_DAY_OPTIONS),
  passClass: v.picklist(PASS_CLASSES),
  passStartDate: v.nullable(isoDateSchema),
  adults: nonNegativeInteger,
  children: nonNegativeInteger,
  allowsRerouting: v.boolean(),
});

const endpointSchema = v.object({ stationId: v.nullable(v.string()), name: v.string() });

const commonDraftFields = {
  date: isoDateSchema,
  isReturn: v.boolean(),
};

const routeDraftFields = {
  kind: v.literal('route'),
  ...commonDraftFields,
  fromStationId: v.string(),
  toStationId: v.string(),
  segmentId: v.string(),
  seat: v.picklist(SEATS),
};

const ownFareDraftFields = {
  kind: v.literal('own_fare'),
  ...commonDraftFields,
  from: endpointSchema,
  to: endpointSchema,
  fareYen: nonNegativeInteger,
  childFareYen: v.nullable(nonNegativeInteger),
  isCoveredByPass: v.boolean(),
};

export const legDraftSchema = v.variant('kind', [v.object(routeDraftFields), v.object(ownFareDraftFields)]);

const storedLegFields = { id: v.string(), tripId: v.string(), order: nonNegativeInteger };

const legSchema = v.variant('kind', [
  v.object({ ...routeDraftFields, ...storedLegFields }),
  v.object({ ...ownFareDraftFields, ...storedLegFields }),
]);

export const savedDataSchema: v.GenericSchema<SavedData> = v.object({
  trips: v.array(
    v.object({ ...tripFieldsSchema.entries, id: v.string(), createdAt: v.string(), updatedAt: v.string() }),
  ),
  legsByTripId: v.record(v.string(), v.array(legSchema)),
  starredPhraseIds: v.array(v.string()),
  guideProgress: v.record(v.string(), v.array(nonNegativeInteger)),
  settings: v.object({
    homeCurrency: v.nullable(v.string()),
    rateToYen: v.nullable(v.pipe(v.number(), v.gtValue(0))),
    analyticsOn: v.boolean(),
    dataVersion: v.string(),
  }),
  recentPairs: v.array(v.object({ fromStationId: v.string(), toStationId: v.string() })),
  wasLocationAsked: v.boolean(),
});
