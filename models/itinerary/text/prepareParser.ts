import { buildIndexes } from '@/models/content/search/termIndex';
import { createBackgroundTask } from '@/utils/backgroundTask';
import { createLazyGetter } from '@/utils/lazy';

import { compilePatterns } from './lexer/splitLexemes';
import { getHeaderTrie, getKeywordTrie } from './vocabulary';

export function* buildParser(): Generator<void, void> {
  yield* buildIndexes();
  yield* getKeywordTrie.prepare();
  yield* getHeaderTrie.prepare();
  yield* compilePatterns();
}

const getBuildTask = createLazyGetter(() => createBackgroundTask(buildParser()));

/** Builds the indexes of names and keywords in the background. Returns a function that cancels the request. */
export function prepareItineraryParser(): () => void {
  return getBuildTask().subscribe(() => {});
}
