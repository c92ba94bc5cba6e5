import { globSync, readdirSync, readFileSync } from 'node:fs';
import * as v from 'valibot';

const fileSchemas = readdirSync('models/content/schemas').flatMap((name) =>
  Object.entries(require(`@/models/content/schemas/${name}`).fileSchemas ?? {}),
);

const listFiles = (pattern) => globSync(`assets/content/${pattern}`);

function listIssues(file, schema) {
  const { issues = [] } = v.safeParse(schema, JSON.parse(readFileSync(file, 'utf8')));
  return issues.map((issue) => `${file}, ${v.getDotPath(issue)}: ${issue.message}`);
}

test.each(fileSchemas)('%s matches its schema', (pattern, schema) => {
  const files = listFiles(pattern);
  expect(files).not.toHaveLength(0);
  expect(files.flatMap((file) => listIssues(file, schema))).toEqual([]);
});
