import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';

import { listFileSchemas, matchesPattern } from '@/dev/content/fileSchemas';
import { contentTextSchema } from '@/models/content/schemas/common';
import { createLazyGetter } from '@/utils/lazy';

/** The fields in which valibot's schemas hold other schemas. */
type NestedSchema = v.GenericSchema & {
  wrapped?: NestedSchema;
  options?: NestedSchema[];
  entries?: Record<string, NestedSchema>;
  items?: NestedSchema[];
  item?: NestedSchema;
  rest?: NestedSchema;
  value?: NestedSchema;
};

/** A string in a content file. */
export interface ContentString {
  text: string;
  /** The keys and indexes that lead to it. */
  path: string[];
  /** The object or array that holds it. */
  parent: Record<string, unknown>;
  /** True if its schema is `contentTextSchema`. */
  isContentText: boolean;
}

/** Unwraps an optional schema, and selects the option of a union that `value` matches. */
function resolveSchema(schema: NestedSchema, value: unknown): NestedSchema {
  const isUnion = schema.type === 'union' || schema.type === 'variant';
  const innerSchema = isUnion ? schema.options?.find((option) => v.is(option, value)) : schema.wrapped;
  return innerSchema ? resolveSchema(innerSchema, value) : schema;
}

function listStrings(parent: ContentString['parent'], parentSchema: NestedSchema, parentPath: string[]) {
  const { entries, items, item, rest, value: recordValue } = resolveSchema(parentSchema, parent);
  return Object.entries(parent).flatMap(([key, value]): ContentString[] => {
    const path = [...parentPath, key];
    const schema = entries?.[key] ?? items?.[Number(key)] ?? item ?? rest ?? recordValue;
    if (!schema) throw new Error(`No schema for the content field ${path.join('.')}`);
    if (typeof value === 'string') {
      return [{ text: value, path, parent, isContentText: resolveSchema(schema, value) === contentTextSchema }];
    }
    return value && typeof value === 'object' ? listStrings(value as ContentString['parent'], schema, path) : [];
  });
}

const getFileSchemas = createLazyGetter(listFileSchemas);

/** Lists every string of `file`, which is relative to assets/content, in the file's order. */
export async function listContentStrings(file: string): Promise<ContentString[]> {
  const [, schema] = (await getFileSchemas()).find(([pattern]) => matchesPattern(file, pattern)) ?? [];
  if (!schema) throw new Error(`No schema for the content file ${file}`);
  return listStrings(JSON.parse(readFileSync(join('assets/content', file), 'utf8')), schema, []);
}
