import { readdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { GenericSchema } from 'valibot';

const SCHEMA_DIRECTORY = 'models/content/schemas';

/** Lists each path pattern under assets/content with its schema. */
export async function listFileSchemas(): Promise<[pattern: string, schema: GenericSchema][]> {
  const modules = await Promise.all(readdirSync(SCHEMA_DIRECTORY).map((name) => import(resolve(SCHEMA_DIRECTORY, name))));
  return modules.flatMap(({ fileSchemas = {} }) => Object.entries<GenericSchema>(fileSchemas));
}

/** `file` is relative to assets/content. */
export function matchesPattern(file: string, pattern: string): boolean {
  return pattern === file || pattern === `${dirname(file)}/*.json`;
}
