/*
 * The schemas in this directory run only in tests. Source files take their types with `import type`, so that the app
 * neither bundles nor runs them. Each module's `fileSchemas` maps a path under assets/content to its schema.
 */
import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));

export const idListSchema = v.array(idSchema);

export const idPairSchema = v.strictTuple([idSchema, idSchema]);

/** A proper name, or other text that is displayed without translation. */
export const nameSchema = v.pipe(v.string(), v.nonEmpty());

/** English text that is displayed with `translateContent`. */
export const contentTextSchema = v.pipe(v.string(), v.nonEmpty());

export const isoDateSchema = v.pipe(v.string(), v.isoDate());

/** The first and last date, inclusive. */
export const periodSchema = v.strictTuple([isoDateSchema, isoDateSchema]);
export type Period = v.InferOutput<typeof periodSchema>;

export const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const yenSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The provenance of a rule that holds no amount, and so has no revisions. */
export const provenanceSchema = v.strictObject({
  /** The id of a `Source` under assets/content/sources. */
  sourceId: idSchema,
  checkedOn: isoDateSchema,
  /** False when a figure is recalled or estimated. Fares that use it are shown as "about ¥…". */
  isConfirmed: v.boolean(),
});

/** The provenance that every tariff, pass price and calendar carries. */
export const revisionSchema = v.strictObject({ validFrom: isoDateSchema, ...provenanceSchema.entries });
