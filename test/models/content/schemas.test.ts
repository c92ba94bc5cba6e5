import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import * as v from 'valibot';

const fileSchemas = readdirSync('models/content/schemas').flatMap((name) =>
  Object.entries(require(`@/models/content/schemas/${name}`).fileSchemas ?? {}),
);

const contentFiles = readdirSync('assets/content', { recursive: true }).filter((file) => file.endsWith('.json'));

const listFiles = (pattern) => contentFiles.filter((file) => [file, `${dirname(file)}/*.json`].includes(pattern));

function listIssues(file, schema) {
  const { issues = [] } = v.safeParse(schema, JSON.parse(readFileSync(`assets/content/${file}`, 'utf8')));
  return issues.map((issue) => `${file}, ${v.getDotPath(issue)}: ${issue.message}`);
}

test.each(fileSchemas)('%s matches its schema', (pattern, schema) => {
  const files = listFiles(pattern);
  expect(files).not.toHaveLength(0);
  expect(files.flatMap((file) => listIssues(file, schema))).toEqual([]);
});
