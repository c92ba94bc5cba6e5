import { places } from '@/models/content/loader/places';
import { getNetwork } from '@/models/content/network';
import { createBackgroundTask } from '@/utils/backgroundTask';
import { createLazyGetter, memoizeByValue } from '@/utils/lazy';

import { getScript, type Script } from './keys';
import { listTerms, type Term } from './terms';

/** Terms by the first character of their keys. Each list is sorted by key. */
type TermsByInitial = Map<string, Term[]>;

const SCRIPTS: readonly Script[] = ['latin', 'han', 'hangul'];

/** Returns the index of the first of `terms` whose key is not less than `key`. */
function findLowerBound(terms: readonly Term[], key: string): number {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (terms[middle]!.key < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Yields after each station or place. */
function* insertTerms(termsByInitial: TermsByInitial, script: Script): Generator<void, void> {
  for (const target of [...places, ...getNetwork().stations.values()]) {
    for (const term of listTerms(target, script)) {
      const terms = termsByInitial.get(term.key.charAt(0));
      if (terms) terms.splice(findLowerBound(terms, term.key), 0, term);
      else termsByInitial.set(term.key.charAt(0), [term]);
    }
    yield;
  }
}

const getIndex = memoizeByValue((script: Script) => {
  const termsByInitial: TermsByInitial = new Map();
  return { termsByInitial, remainingSteps: insertTerms(termsByInitial, script) };
});

/** Lists the terms that start with the same character as `key`. It first finishes the index of that script. */
export function listTermsByInitial(key: string): readonly Term[] {
  const { termsByInitial, remainingSteps } = getIndex(getScript(key));
  while (!remainingSteps.next().done);
  return termsByInitial.get(key.charAt(0)) ?? [];
}

function listTermsInRange(startKey: string, endKey: string): Term[] {
  const terms = listTermsByInitial(startKey);
  return terms.slice(findLowerBound(terms, startKey), findLowerBound(terms, endKey));
}

export const listTermsByKey = (key: string) => listTermsInRange(key, `${key}\u0000`);

/** Lists the terms whose keys start with `prefix` and are longer. */
export const listTermsByPrefix = (prefix: string) => listTermsInRange(`${prefix}!`, `${prefix}\uffff`);

/** Returns the first key that starts with `prefix`, which is `prefix` itself if that is a key. */
export function findFirstKey(prefix: string): string | undefined {
  const terms = listTermsByInitial(prefix);
  const key = terms[findLowerBound(terms, prefix)]?.key;
  return key?.startsWith(prefix) ? key : undefined;
}

/** Builds whatever remains of every script's index, and yields after each station or place. */
export function* buildIndexes(): Generator<void, void> {
  for (const script of SCRIPTS) yield* getIndex(script).remainingSteps;
}

const getIndexTask = createLazyGetter(() => createBackgroundTask(buildIndexes()));

/** Builds the indexes in the background, ahead of the first keystroke. Returns a function that cancels the request. */
export function prepareStationSearch(): () => void {
  return getIndexTask().subscribe(() => {});
}
