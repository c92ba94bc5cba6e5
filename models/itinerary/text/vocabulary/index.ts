import { splitTokens, type Token } from '@/models/content/search/normalize';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { chinese } from './chinese';
import { english } from './english';
import { japanese } from './japanese';
import { korean } from './korean';
import type { Column, KeywordTag, Vocabulary } from './types';

/** People mix languages in one text, so all vocabularies apply at once. */
const VOCABULARIES = [english, chinese, korean, japanese];

/** The values of each phrase, by its folded tokens joined with spaces. A mere prefix of a phrase has no values. */
type PhraseTrie<Value> = ReadonlyMap<string, readonly Value[]>;

const NO_VALUES = [] as const;

/** Yields after each phrase. */
function* buildTrie<Value extends string>(tables: Partial<Record<Value, string>>[]): Task<PhraseTrie<Value>> {
  const trie = new Map<string, readonly Value[]>();
  for (const [value, phrases] of tables.flatMap((table) => Object.entries(table) as [Value, string | undefined][])) {
    // Most phrases have one value, and share this list.
    const onlyValue = [value];
    for (const phrase of phrases?.split(',') ?? []) {
      let key = '';
      for (const { text } of splitTokens(phrase)) {
        key = key ? `${key} ${text}` : text;
        if (!trie.has(key)) trie.set(key, NO_VALUES);
      }
      const values = trie.get(key)!;
      trie.set(key, values.length > 0 ? values.concat(value) : onlyValue);
      yield;
    }
  }
  return trie;
}

/** Lists the phrases of `trie` that start at `tokens[start]`, shortest first. `end` is exclusive. */
export function listTrieMatches<Value>(trie: PhraseTrie<Value>, tokens: readonly Token[], start: number) {
  const matches: { end: number; values: readonly Value[] }[] = [];
  let key = tokens[start]!.text;
  for (let end = start + 1; ; end++) {
    const values = trie.get(key);
    if (values?.length) matches.push({ end, values });
    if (!values || end === tokens.length) return matches;
    key += ` ${tokens[end]!.text}`;
  }
}

/** Returns the wider tags that some keywords have too. */
function listImpliedKeywords({ copula, number, longHaul, person }: Vocabulary['keywords']) {
  return [{ filler: copula }, { filler: number }, { abroad: longHaul }, { unknown: person }];
}

export const getKeywordTrie = createSteppedGetter(() =>
  buildTrie<KeywordTag | 'unknown'>(
    VOCABULARIES.flatMap(({ keywords }) => [keywords, ...listImpliedKeywords(keywords)]),
  ),
);

export const getHeaderTrie = createSteppedGetter(() =>
  buildTrie<Column>(VOCABULARIES.map(({ columnHeaders }) => columnHeaders)),
);

/** Returns the column of the last known phrase in `header`, outside parentheses: "Hotel cost (each)" is "Cost". */
export function findColumn(header: string): Column | undefined {
  const tokens = splitTokens(header.split(/[(（]/)[0]!);
  let column: Column | undefined;
  let start = 0;
  while (start < tokens.length) {
    const match = listTrieMatches(getHeaderTrie(), tokens, start).at(-1);
    column = match?.values[0] ?? column;
    start = match?.end ?? start + 1;
  }
  return column;
}
