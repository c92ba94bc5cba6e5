import { memoizeByValue } from '@/utils/lazy';

import type { SearchLanguage } from './types';

export type Analyzer = ReturnType<typeof createAnalyzer>;

/** A token is a word in Latin letters, a number, or one character of any other script, since those may lack spaces. */
const TOKEN = /[a-z]+|\d+|\p{L}/gu;

export const isCharacterToken = (token: string) => token.length === 1 && token > 'z';

export function splitList(list: string): string[] {
  return list.split(',').flatMap((item) => item.trim() || []);
}

/** Replaces each run of character tokens by its overlapping pairs. A run of one character is kept. */
function pairCharacters(tokens: readonly string[]): string[] {
  return tokens.flatMap((token, index) => {
    if (!isCharacterToken(token)) return token;
    const nextToken = tokens[index + 1] ?? '';
    if (isCharacterToken(nextToken)) return token + nextToken;
    return isCharacterToken(tokens[index - 1] ?? '') ? [] : token;
  });
}

/** Lists each pair of adjacent words as one term, so that word order and ignored words count: "no cash", "get to". */
export function listPairTerms(sequences: readonly string[][]): string[] {
  const pairs = sequences.flatMap((concepts) => concepts.slice(1).map((concept, index) => [concepts[index]!, concept]));
  return [...new Set(pairs.filter((pair) => !pair.every(isCharacterToken)).map((pair) => pair.join('+')))];
}

/** Builds the steps that turn text into search terms: tokens, then stems, then concepts, then terms. */
export function createAnalyzer({
  vocabulary,
  rewriteText = (text) => text,
  stemWord = (word) => word,
}: SearchLanguage) {
  /** Discards case, character width, accents and punctuation. */
  function splitTokens(text: string): string[] {
    const foldedText = text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFC')
      .toLowerCase();
    return rewriteText(foldedText).replace(/['’]/g, '').match(TOKEN) ?? [];
  }

  const baseWords = new Map(
    Object.entries(vocabulary.wordForms).flatMap(([base, forms]) => splitList(forms).map((form) => [form, base])),
  );
  // Beyond the content's own words, the cache grows by at most one short entry for each keystroke.
  const getStem = memoizeByValue((token: string) => stemWord(baseWords.get(token) ?? token));
  const fillers = new Set(splitList(vocabulary.fillers));
  const listStems = (tokens: readonly string[]) => tokens.filter((token) => !fillers.has(token)).map(getStem);
  const getExpressionKey = (expression: string) => listStems(splitTokens(expression)).join('_');

  const ignoredKeys = splitList(vocabulary.ignored).map(getExpressionKey);
  const synonymKeys = vocabulary.synonyms.map((group) => splitList(group).map(getExpressionKey));
  const conceptsByKey = new Map(
    [...ignoredKeys.map((key) => [key]), ...synonymKeys].flatMap((keys) => keys.map((key) => [key, `#${keys[0]}`])),
  );
  const ignoredConcepts = new Set(ignoredKeys.map((key) => `#${key}`));
  const maxExpressionLength = Math.max(1, ...[...conceptsByKey.keys()].map((key) => key.split('_').length));

  /** Replaces each known expression by its concept, longest first. Any other stem is its own concept. */
  function listConcepts(tokens: readonly string[]): string[] {
    const stems = listStems(tokens);
    const concepts: string[] = [];
    while (stems.length > 0) {
      let length = Math.min(maxExpressionLength, stems.length);
      while (length > 1 && !conceptsByKey.has(stems.slice(0, length).join('_'))) length--;
      const key = stems.splice(0, length).join('_');
      concepts.push(conceptsByKey.get(key) ?? key);
    }
    return concepts;
  }

  function listTerms(sequences: readonly string[][]): string[] {
    return [...new Set(sequences.flatMap(pairCharacters))].filter((term) => !ignoredConcepts.has(term));
  }

  /** Returns a predicate that says whether a query, given as sequences of concepts, matches one of `patterns`. */
  function compilePatterns(patterns: string) {
    const joinConcepts = (concepts: readonly string[]) => ` ${concepts.join(' ')} `;
    const alternatives = splitList(patterns).map((pattern) =>
      pattern.split('+').map((expression) => joinConcepts(listConcepts(splitTokens(expression)))),
    );
    return (sequences: readonly string[][]) => {
      const text = sequences.map(joinConcepts).join('|');
      return alternatives.some((expressions) => expressions.every((expression) => text.includes(expression)));
    };
  }

  return { splitTokens, getStem, getExpressionKey, listConcepts, listTerms, compilePatterns };
}
