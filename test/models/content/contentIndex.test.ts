import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildIndexSource, listIndexedDirectories } from '@/dev/content/contentIndex';

test.each(listIndexedDirectories())('the index of %s lists every JSON file', (directory) => {
  expect(readFileSync(join(directory, 'index.ts'), 'utf8')).toBe(buildIndexSource(directory));
});
