import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildIndexSource, listIndexedDirectories } from './contentIndex';

for (const directory of listIndexedDirectories()) {
  writeFileSync(join(directory, 'index.ts'), buildIndexSource(directory));
}
