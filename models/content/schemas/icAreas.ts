import * as v from 'valibot';

import { contentTextSchema, idListSchema, idSchema, positiveIntegerSchema, provenanceSchema } from './common';
import { lineRangeSchema } from './fares';

const stationIdsByTrainSchema = v.record(idSchema, idListSchema);

/** The longest journey that a card pays for, by its shortest route, and the exceptions. */
const distanceLimitSchema = v.strictObject({
  upToKm: positiveIntegerSchema,
  /** A journey with both ends in this suburban area is exempt. */
  exemptSuburbanAreaId: idSchema,
  /** A journey between two stops of one train, or between one of them and the suburban area, is exempt. */
  exemptStopIdsByTrain: stationIdsByTrainSchema,
  /** For these trains, only a journey between two of the stops is exempt. */
  betweenStopsOnlyByTrain: stationIdsByTrainSchema,
});
export type IcDistanceLimit = v.InferOutput<typeof distanceLimitSchema>;

/** The JR stations between which an IC card can pay. A station in no area is taken to have no reader. */
const icAreaSchema = v.strictObject({
  id: idSchema,
  /** Displayed between "the" and "area". */
  name: contentTextSchema,
  ...provenanceSchema.entries,
  /** Every stop of these is a member. */
  lines: v.array(lineRangeSchema),
  /** Other track that a route may pass without leaving the area. Its stops are not members. */
  passThroughLines: v.optional(v.array(lineRangeSchema)),
  /** Members that are not on `lines`. */
  stationIds: v.optional(idListSchema),
  /** By train id: stations that are members only for passengers of that train. */
  stationIdsByTrain: v.optional(stationIdsByTrainSchema),
  distanceLimit: v.optional(distanceLimitSchema),
});
export type IcAreaRecord = v.InferOutput<typeof icAreaSchema>;

export const fileSchemas = { 'ic-areas/*.json': icAreaSchema };
