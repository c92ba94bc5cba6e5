import { places } from '@/models/content/loader/places';
import { getNetwork } from '@/models/content/network';
import { createBackgroundTask } from '@/utils/backgroundTask';
import { createLazyGetter } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { getScript, type Script } from './keys';
import { listTerms, type Term } from './terms';

/** Terms by the first character of their keys. Each list is sorted by key. */
type TermsByInitial = Map<string, Term[]>;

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
function* buildIndex(script: Script): Task<TermsByInitial> {
  const termsByInitial: TermsByInitial = new Map();
  for (const target of [...places, ...getNetwork().stations.values()]) {
    for (const term of listTerms(target, script)) {
      const terms = termsByInitial.get(term.key.charAt(0));
      if (terms) terms.splice(findLowerBound(terms, term.key), 0, term);
      else termsByInitial.set(term.key.charAt(0), [term]);
    }
    yield;
  }
  // `slice` drops the spare capacity that `splice` reserves.
  termsByInitial.forEach((terms, initial) => termsByInitial.set(initial, terms.slice()));
  return termsByInitial;
}

const INDEX_GETTERS = {
  latin: createSteppedGetter(() => buildIndex('latin')),
  han: createSteppedGetter(() => buildIndex('han')),
  hangul: createSteppedGetter(() => buildIndex('hangul')),
};

/** Lists the terms that start with the same character as `key`. It first finishes the index of `script`. */
export function listTermsByInitial(key: string, script = getScript(key)): readonly Term[] {
  return INDEX_GETTERS[script]().get(key.charAt(0)) ?? [];
}

/** Returns the terms whose key is `key`, or null if no key even starts with it. */
export function lookUpKey(key: string, script: Script): Term[] | null {
  const terms = listTermsByInitial(key, script);
  const start = findLowerBound(terms, key);
  if (!terms[start]?.key.startsWith(key)) return null;
  let end = start;
  while (terms[end]?.key === key) end++;
  return terms.slice(start, end);
}

export const listTermsByKey = (key: string) => lookUpKey(key, getScript(key)) ?? [];

/** Lists the terms whose keys start with `prefix` and are longer. */
export function listTermsByPrefix(prefix: string): Term[] {
  const terms = listTermsByInitial(prefix);
  return terms.slice(findLowerBound(terms, `${prefix}!`), findLowerBound(terms, `${prefix}\uffff`));
}

/** Builds whatever remains of every script's index, and yields after each station or place. */
export function* buildIndexes(): Task<void> {
  for (const getIndex of Object.values(INDEX_GETTERS)) yield* getIndex.prepare();
}

const getIndexTask = createLazyGetter(() => createBackgroundTask(buildIndexes()));

/** Builds the indexes in the background, ahead of the first keystroke. Returns a function that cancels the request. */
export function prepareStationSearch(): () => void {
  return getIndexTask().subscribe(() => {});
}
