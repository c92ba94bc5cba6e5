import { writeFileSync } from 'node:fs';

import { buildHanForms } from './hanForms';
import { buildHanVariants } from './hanVariants';
import { buildSimplifiedSearch } from './simplifiedSearch';

const writeJson = (path: string, value: object) => writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);

writeJson('assets/content/searchVariants/hanCharacters.json', buildHanVariants());
writeJson('assets/content/translatedNames/rules/hanForms.json', buildHanForms());
writeJson('assets/locales/zh-Hans/search.json', buildSimplifiedSearch());
