import { writeFileSync } from 'node:fs';

import { buildHanVariants } from './hanVariants';

writeFileSync('assets/content/searchVariants/hanCharacters.json', `${JSON.stringify(buildHanVariants(), null, 2)}\n`);
