import * as v from 'valibot';

import { yearlyPeriodSchema } from './calendars';
import { idPairSchema, positiveIntegerSchema, provenanceSchema } from './common';

const hoursSchema = v.pipe(v.number(), v.gtValue(0));

/** The usual price range of a flight or long-distance bus between two cities. Hours are door to door. */
const travelHintSchema = v.strictObject({
  ...provenanceSchema.entries,
  mode: v.picklist(['flight', 'night_bus', 'highway_bus']),
  /** A station in each city. */
  stationIds: idPairSchema,
  minYen: positiveIntegerSchema,
  maxYen: positiveIntegerSchema,
  minHours: hoursSchema,
  maxHours: hoursSchema,
  /** Absent if the range holds all year. */
  season: v.optional(yearlyPeriodSchema),
});
export type TravelHintRecord = v.InferOutput<typeof travelHintSchema>;

export const fileSchemas = { 'travelHints.json': v.array(travelHintSchema) };
