import { readFileSync } from 'node:fs';

import { Converter } from 'opencc-js';

const SOURCE_PATH = 'assets/locales/zh-Hant/search.json';

/** Converts the survival kit's Chinese search file, which has every region's wording, to simplified characters. */
export function buildSimplifiedSearch(): object {
  const convertTraditional = Converter({ from: 'tw', to: 'cn' });
  return JSON.parse(convertTraditional(readFileSync(SOURCE_PATH, 'utf8')));
}
