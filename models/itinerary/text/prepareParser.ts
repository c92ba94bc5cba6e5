import { buildIndexes } from '@/models/content/search/termIndex';
import { createBackgroundTask } from '@/utils/backgroundTask';
import { createLazyGetter } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { compilePatterns } from './lexer/splitLexemes';
import { parseInSteps } from './parseItinerary';
import { getHeaderTrie, getKeywordTrie } from './vocabulary';

/** An engine runs code several times slower at first, while it compiles it and fills its caches. */
const WARM_UP_TEXTS = [
  'Day 1',
  'Tokyo',
  'Day 1, Mon 5 April: land at Narita → Ueno\nDay 2: bus to Nikko, Kobe beef\nDay 3: Kyoto 2 nights (maybe Nara), Gion',
];

export function* buildParser(): Task<void> {
  yield* buildIndexes();
  yield* getKeywordTrie.prepare();
  yield* getHeaderTrie.prepare();
  yield* compilePatterns();
  for (const text of WARM_UP_TEXTS) yield* parseInSteps(text, { today: '2027-01-01' });
}

const getBuildTask = createLazyGetter(() => createBackgroundTask(buildParser()));

/** Builds the parser's indexes and warms it up in the background. Returns a function that cancels the request. */
export function prepareItineraryParser(): () => void {
  return getBuildTask().subscribe(() => {});
}
