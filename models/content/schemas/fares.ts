/** The values that several tariff files share. docs/fares.md describes the files. */
import * as v from 'valibot';

import {
  contentTextSchema,
  idListSchema,
  idPairSchema,
  idSchema,
  positiveIntegerSchema,
  revisionSchema,
  yenSchema,
} from './common';

export const tariffRevisionSchema = v.strictObject({
  ...revisionSchema.entries,
  /** Displayed in place of the default sentence when the revision, or the amount read from it, is unconfirmed. */
  estimateReason: v.optional(contentTextSchema),
});
export type TariffRevision = v.InferOutput<typeof tariffRevisionSchema>;

export const amountSchema = v.strictObject({
  yen: yenSchema,
  /** Present only where IC fares go by 1 yen. Otherwise a card pays the paper fare. */
  icYen: v.optional(yenSchema),
  /** False for a recalled amount in an otherwise confirmed revision. */
  isConfirmed: v.optional(v.boolean()),
  /** Takes precedence over the revision's `estimateReason`. */
  estimateReason: v.optional(contentTextSchema),
});
export type Amount = v.InferOutput<typeof amountSchema>;

const bandSchema = v.strictObject({
  ...amountSchema.entries,
  /** The inclusive upper limit of the journey's distance. Absent when there is none. */
  upToKm: v.optional(v.number()),
  /** What a child's IC card pays in place of half, on an operator other than JR. */
  childIcYen: v.optional(positiveIntegerSchema),
});
export type Band = v.InferOutput<typeof bandSchema>;

export const bandListSchema = v.array(bandSchema);

/** Values by two station ids. The order of the two stations is irrelevant. */
export type PairTable<Value> = Record<string, Record<string, Value>>;

export function createPairTableSchema<Schema extends v.GenericSchema>(valueSchema: Schema) {
  return v.record(idSchema, v.record(idSchema, valueSchema));
}

/** A route pays for the first of `stretches` whose `upToKm` it keeps to, and two of whose stations it includes. */
export const addOnSchema = v.strictObject({
  name: v.string(),
  stretches: v.array(v.strictObject({ ...bandSchema.entries, stationIds: v.pipe(idListSchema, v.minLength(2)) })),
});
export type AddOn = v.InferOutput<typeof addOnSchema>;

/** A whole line, or the part of it between `stationIds`. */
export const lineRangeSchema = v.strictObject({ lineId: idSchema, stationIds: v.optional(idPairSchema) });
export type LineRange = v.InferOutput<typeof lineRangeSchema>;

/** A fare distance between two stations. No train is routed over it. */
export const fareLinkSchema = v.strictObject({
  stationIds: idPairSchema,
  tenthsKm: v.pipe(v.number(), v.integer(), v.minValue(0)),
});
export type FareLink = v.InferOutput<typeof fareLinkSchema>;

const taxSchema = v.strictObject({
  label: contentTextSchema,
  arrivalStationId: idSchema,
  revisions: v.array(v.strictObject({ ...tariffRevisionSchema.entries, yen: yenSchema })),
});
export type TaxRecord = v.InferOutput<typeof taxSchema>;

export const fileSchemas = { 'tariffs/taxes.json': v.array(taxSchema) };
