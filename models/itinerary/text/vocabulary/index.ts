import { splitTokens } from '@/models/content/search/normalize';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { chinese } from './chinese';
import { english } from './english';
import { japanese } from './japanese';
import { korean } from './korean';
import type { Column, KeywordTag, Vocabulary } from './types';

/** People mix languages in one text, so all vocabularies apply at once. */
const VOCABULARIES = [english, chinese, korean, japanese];

/** The values of each phrase, by its folded tokens joined with spaces. A mere prefix of a phrase has an empty list. */
type PhraseTrie<Value> = ReadonlyMap<string, readonly Value[]>;

/** Yields after each phrase. */
function* buildTrie<Value extends string>(tables: Partial<Record<Value, string>>[]): Task<PhraseTrie<Value>> {
  const trie = new Map<string, readonly Value[]>();
  for (const [value, phrases] of tables.flatMap((table) => Object.entries(table) as [Value, string | undefined][])) {
    for (const phrase of phrases?.split(',') ?? []) {
      let key = '';
      for (const { text } of splitTokens(phrase)) {
        key = key ? `${key} ${text}` : text;
        if (!trie.has(key)) trie.set(key, []);
      }
      trie.set(key, (trie.get(key) ?? []).concat(value));
      yield;
    }
  }
  return trie;
}

/** Returns the wider tags that some keywords have too. */
function getImpliedKeywords({ copula, longHaul, person }: Vocabulary['keywords']) {
  return { filler: copula, abroad: longHaul, unknown: person };
}

export const getKeywordTrie = createSteppedGetter(() =>
  buildTrie<KeywordTag | 'unknown'>(VOCABULARIES.flatMap(({ keywords }) => [keywords, getImpliedKeywords(keywords)])),
);

export const getHeaderTrie = createSteppedGetter(() =>
  buildTrie<Column>(VOCABULARIES.map(({ columnHeaders }) => columnHeaders)),
);

/** Returns the column of the last known phrase in `header`, outside parentheses: "Hotel cost (each)" is "Cost". */
export function findColumn(header: string): Column | undefined {
  const tokens = splitTokens(header.split(/[(（]/)[0]!);
  let column: Column | undefined;
  let phraseEnd = 0;
  for (let start = 0; start < tokens.length; start = Math.max(start + 1, phraseEnd)) {
    let key = tokens[start]!.text;
    for (let end = start + 1; getHeaderTrie().has(key); end++) {
      const [phraseColumn] = getHeaderTrie().get(key)!;
      if (phraseColumn) [column, phraseEnd] = [phraseColumn, end];
      key += ` ${tokens[end]?.text ?? ''}`;
    }
  }
  return column;
}
