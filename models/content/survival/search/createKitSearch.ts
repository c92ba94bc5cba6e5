import { getRequired } from '@/utils/collections';

import { createAnalyzer } from './analyzer';
import { listDocuments } from './documents';
import { createRanker } from './ranking';
import { createSpellingCorrector } from './spelling';
import type { KitMatches, SearchLanguage } from './types';

const MAX_ENTRY_COUNT = 12;
const MAX_SIGN_COUNT = 10;

/** Indexes the kit's text in the active language. The search returns null for a query that has no term yet ("my"). */
export function createKitSearch(language: SearchLanguage): (query: string) => KitMatches | null {
  const { vocabulary, keywords, emergencies } = language;
  const analyzer = createAnalyzer(language);
  const { splitTokens, getStem, listConcepts, listTerms, compilePatterns } = analyzer;
  const documents = listDocuments(keywords);
  const documentsByKey = new Map(documents.map((document) => [document.key, document]));
  const rankKeys = createRanker(documentsByKey, language, analyzer);

  const knownTexts = [
    ...documents.flatMap(({ title, keywords, japanese, body }) => [title, keywords, japanese, body]),
    ...[vocabulary.wordForms, vocabulary.implications, emergencies].flatMap((lists) => Object.values(lists)),
    ...vocabulary.synonyms,
    vocabulary.fillers,
    vocabulary.ignored,
  ];
  const correctSpelling = createSpellingCorrector(splitTokens(knownTexts.join('\n')), getStem);

  const implications = Object.entries(vocabulary.implications).map(([impliedText, patterns]) => ({
    concepts: listConcepts(splitTokens(impliedText)),
    matchesQuery: compilePatterns(patterns),
  }));
  const emergencyRules = Object.entries(emergencies).map(([key, patterns]) => ({
    key,
    matchesQuery: compilePatterns(patterns),
  }));

  /** Returns the concepts of `query`, followed by each sequence of concepts that they imply. */
  function parseQuery(query: string): string[][] {
    const typedConcepts = listConcepts(correctSpelling(splitTokens(query)));
    const matchingImplications = implications.filter(({ matchesQuery }) => matchesQuery([typedConcepts]));
    return [typedConcepts, ...matchingImplications.map(({ concepts }) => concepts)];
  }

  return (query) => {
    const sequences = parseQuery(query);
    const emergencyKeys = emergencyRules.filter(({ matchesQuery }) => matchesQuery(sequences)).map(({ key }) => key);
    if (listTerms(sequences).length === 0 && emergencyKeys.length === 0) return null;

    const keys = new Set([...emergencyKeys, ...rankKeys(sequences)]);
    const matches = [...keys].map((key) => getRequired(documentsByKey, key));
    return {
      entries: matches.flatMap(({ entry }) => entry ?? []).slice(0, MAX_ENTRY_COUNT),
      signs: matches.flatMap(({ sign }) => sign ?? []).slice(0, MAX_SIGN_COUNT),
    };
  };
}
