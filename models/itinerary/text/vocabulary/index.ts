import { splitTokens } from '@/models/content/search/normalize';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { chinese } from './chinese';
import { english } from './english';
import { japanese } from './japanese';
import { korean } from './korean';
import type { Column, KeywordTag } from './types';

/** People mix languages in one text, so all vocabularies apply at once. */
const VOCABULARIES = [english, chinese, korean, japanese];

/** A trie whose edges are folded tokens. */
interface PhraseNode<Value> {
  /** The values of the phrase that ends here. */
  values: Value[];
  children: Map<string, PhraseNode<Value>>;
}

/** Yields after each phrase. */
function* buildTrie<Value extends string>(tables: Partial<Record<Value, string>>[]): Task<PhraseNode<Value>> {
  const root: PhraseNode<Value> = { values: [], children: new Map() };
  for (const [value, phrases] of tables.flatMap((table) => Object.entries(table) as [Value, string][])) {
    for (const phrase of phrases.split(',')) {
      let node = root;
      for (const { text } of splitTokens(phrase)) {
        const child = node.children.get(text) ?? { values: [], children: new Map() };
        node.children.set(text, child);
        node = child;
      }
      node.values.push(value);
      yield;
    }
  }
  return root;
}

export const getKeywordTrie = createSteppedGetter(() =>
  buildTrie<KeywordTag>(VOCABULARIES.map(({ keywords }) => keywords)),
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
    let node: PhraseNode<Column> | undefined = getHeaderTrie();
    for (let index = start; node && index < tokens.length; index++) {
      node = node.children.get(tokens[index]!.text);
      if (node?.values[0]) [column, phraseEnd] = [node.values[0], index + 1];
    }
  }
  return column;
}
