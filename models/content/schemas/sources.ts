import * as v from 'valibot';

import { contentTextSchema, idSchema, nameSchema } from './common';

const sourceSchema = v.strictObject({
  id: idSchema,
  name: contentTextSchema,
  /** What the app takes from it, in the traveller's words. */
  usedFor: contentTextSchema,
  /** The address without a scheme. It is displayed, never fetched. */
  address: v.optional(nameSchema),
  /** The licence or copyright notice that the source asks for. */
  credit: v.optional(contentTextSchema),
});
export type Source = v.InferOutput<typeof sourceSchema>;

const sourceGroupSchema = v.strictObject({ title: contentTextSchema, sources: v.array(sourceSchema) });
export type SourceGroup = v.InferOutput<typeof sourceGroupSchema>;

export const fileSchemas = { 'sources/*.json': sourceGroupSchema };
