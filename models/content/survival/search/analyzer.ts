import { memoizeByValue } from '@/utils/lazy';
import { mapInSteps, type Task } from '@/utils/task';

import { createReplacer, isCharacterToken, type Replacement, tokenize } from './tokens';
import type { SearchLanguage } from './types';

export interface Analyzer {
  splitTokens: (text: string) => string[];
  getStem: (token: string) => string;
  getExpressionKey: (expression: string) => string;
  /** Replaces each known expression by its concept. Any other stem is its own concept. */
  listConcepts: (tokens: readonly string[]) => string[];
  listTerms: (sequences: readonly string[][]) => string[];
}

/** The concept of a synonym group or an ignored expression starts with "#". */
export const isListedConcept = (concept: string) => concept.startsWith('#');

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
export function* createAnalyzer({
  vocabulary,
  rewriteText,
  stemWord = (word) => word,
}: SearchLanguage): Task<Analyzer> {
  const splitTokens = (text: string) => tokenize(text, rewriteText);

  const replaceForms = createReplacer(
    Object.entries({ ...vocabulary.wordForms, '': vocabulary.fillers }).flatMap(([base, forms]) =>
      splitList(forms).map((form): Replacement => [splitTokens(form), splitTokens(base)]),
    ),
  );
  // Beyond the content's own words, the cache grows by at most one short entry for each keystroke.
  const getStem = memoizeByValue(stemWord);
  const listStems = (tokens: readonly string[]) => replaceForms(tokens).map(getStem);
  const joinStems = (stems: readonly string[]) => stems.map((stem) => stem.trim()).join('_');
  const getExpressionKey = (expression: string) => joinStems(listStems(splitTokens(expression)));

  const ignoredExpressions = splitList(vocabulary.ignored);
  const ignoredConcepts = new Set(ignoredExpressions.map((expression) => `#${getExpressionKey(expression)}`));
  const synonymGroups = yield* mapInSteps([...ignoredExpressions, ...vocabulary.synonyms], (group) => {
    const expressions = splitList(group).map((expression) => listStems(splitTokens(expression)));
    const concept = `#${joinStems(expressions[0]!)}`;
    return expressions.map((stems): Replacement => [stems, [concept]]);
  });
  const replaceSynonyms = createReplacer(synonymGroups.flat());

  function listConcepts(tokens: readonly string[]): string[] {
    return replaceSynonyms(listStems(tokens)).map((concept) => concept.trim());
  }

  function listTerms(sequences: readonly string[][]): string[] {
    return [...new Set(sequences.flatMap(pairCharacters))].filter((term) => !ignoredConcepts.has(term));
  }

  return { splitTokens, getStem, getExpressionKey, listConcepts, listTerms };
}
