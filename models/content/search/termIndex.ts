import { places } from '@/models/content/loader/places';
import { getNetwork } from '@/models/content/network';
import { createBackgroundTask } from '@/utils/backgroundTask';
import { findPartitionIndex } from '@/utils/collections';
import { createLazyGetter, getOrInsert, memoizeByIdentity } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { getScript, type Script } from './keys';
import { listTerms, type Term, TERM_KINDS } from './terms';
import type { Target } from './types';

/** Terms in order of key, with an array for each field. That takes less than half the memory of an object for each. */
export interface TermTable {
  keys: string[];
  kinds: Term['kind'][];
  targets: Target[];
}

/** A table until its first use, with its keys and its kinds each in one string. A user needs few of the tables. */
interface PackedTable {
  joinedKeys: string;
  /** A digit for each term: the index of its kind in `TERM_KINDS`. */
  kindDigits: string;
  targets: Target[];
}

/** The terms of one script, by the first character of their keys. */
type TermIndex = Map<string, PackedTable>;

const createTable = (): TermTable => ({ keys: [], kinds: [], targets: [] });

const EMPTY_TABLE = createTable();

const packTable = ({ keys, kinds, targets }: TermTable): PackedTable => ({
  joinedKeys: keys.join(' '),
  kindDigits: kinds.map((kind) => TERM_KINDS.indexOf(kind)).join(''),
  // `slice` drops the spare capacity that `splice` reserves.
  targets: targets.slice(),
});

const unpackTable = memoizeByIdentity(({ joinedKeys, kindDigits, targets }: PackedTable): TermTable => ({
  keys: joinedKeys.split(' '),
  kinds: kindDigits.split('').map((digit) => TERM_KINDS[Number(digit)]!),
  targets,
}));

/** Returns the index of the first of the sorted `keys` that is not less than `key`. */
function findLowerBound(keys: readonly string[], key: string): number {
  return findPartitionIndex(keys, (other) => other >= key);
}

function insertTerm({ keys, kinds, targets }: TermTable, { key, kind, target }: Term) {
  const index = findLowerBound(keys, key);
  // Namesakes share one string.
  keys.splice(index, 0, keys[index] === key ? keys[index] : key);
  kinds.splice(index, 0, kind);
  targets.splice(index, 0, target);
}

function* buildIndex(script: Script): Task<TermIndex> {
  yield* getNetwork.prepare();
  const tables = new Map<string, TermTable>();
  for (const target of [...places, ...getNetwork().stations.values()]) {
    for (const term of listTerms(target, script))
      insertTerm(getOrInsert(tables, term.key.charAt(0), createTable), term);
    yield;
  }
  const index: TermIndex = new Map();
  for (const [initial, table] of tables) {
    index.set(initial, packTable(table));
    yield;
  }
  return index;
}

const INDEX_GETTERS = {
  latin: createSteppedGetter(() => buildIndex('latin')),
  han: createSteppedGetter(() => buildIndex('han')),
  hangul: createSteppedGetter(() => buildIndex('hangul')),
};

/** Returns the terms that start with the same character as `key`. It first finishes the index of `script`. */
export function getTermTable(key: string, script = getScript(key)): TermTable {
  const table = INDEX_GETTERS[script]().get(key.charAt(0));
  return table ? unpackTable(table) : EMPTY_TABLE;
}

export function getTerm({ keys, kinds, targets }: TermTable, index: number): Term {
  return { key: keys[index]!, kind: kinds[index]!, target: targets[index]! };
}

function sliceTerms(table: TermTable, start: number, end: number): Term[] {
  const terms: Term[] = [];
  for (let index = start; index < end; index++) terms.push(getTerm(table, index));
  return terms;
}

/** Returns the terms whose key is `key`, or null if no key even starts with it. */
export function lookUpKey(key: string, script: Script): Term[] | null {
  const table = getTermTable(key, script);
  const start = findLowerBound(table.keys, key);
  if (!table.keys[start]?.startsWith(key)) return null;
  let end = start;
  while (table.keys[end] === key) end++;
  return sliceTerms(table, start, end);
}

export const listTermsByKey = (key: string) => lookUpKey(key, getScript(key)) ?? [];

/** Lists the terms whose keys start with `prefix` and are longer. */
export function listTermsByPrefix(prefix: string): Term[] {
  const table = getTermTable(prefix);
  return sliceTerms(table, findLowerBound(table.keys, `${prefix}!`), findLowerBound(table.keys, `${prefix}\uffff`));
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
