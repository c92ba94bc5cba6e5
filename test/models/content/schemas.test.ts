import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as v from 'valibot';

import { matchesPattern } from '@/dev/content/fileSchemas';

const fileSchemas = readdirSync('models/content/schemas').flatMap((name) =>
  Object.entries(createRequire(__filename)(`@/models/content/schemas/${name}`).fileSchemas ?? {}),
);

const contentFiles = readdirSync('assets/content', { recursive: true }).filter((file) => file.endsWith('.json'));

const listFiles = (pattern) => contentFiles.filter((file) => matchesPattern(file, pattern));

function listIssues(file, schema) {
  const { issues = [] } = v.safeParse(schema, JSON.parse(readFileSync(`assets/content/${file}`, 'utf8')));
  return issues.map((issue) => `${file}, ${v.getDotPath(issue)}: ${issue.message}`);
}

test.each(fileSchemas)('%s matches its schema', (pattern, schema) => {
  const files = listFiles(pattern);
  expect(files).not.toHaveLength(0);
  expect(files.flatMap((file) => listIssues(file, schema))).toEqual([]);
});

test('every content file has a schema', () => {
  const checkedFiles = new Set(fileSchemas.flatMap(([pattern]) => listFiles(pattern)));
  expect(contentFiles.filter((file) => !checkedFiles.has(file))).toEqual([]);
});

/** Lists the `type` of `schema` and of every schema inside it. */
function listSchemaTypes(schema) {
  const { entries = {}, options = [], items = [], item, wrapped, value } = schema;
  const children = [...Object.values(entries), ...options, ...items, item, wrapped, value];
  return [schema.type, ...children.filter((child) => child?.kind === 'schema').flatMap(listSchemaTypes)];
}

test('no schema accepts an unknown key', () => {
  const isLenient = ([, schema]) => listSchemaTypes(schema).some((type) => ['object', 'loose_object'].includes(type));
  expect(fileSchemas.filter(isLenient).map(([pattern]) => pattern)).toEqual([]);
});
