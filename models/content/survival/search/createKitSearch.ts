import { getRequired } from '@/utils/collections';
import { mapInSteps, type Task } from '@/utils/task';

import { createAnalyzer, isListedConcept } from './analyzer';
import { listDocuments, type SearchDocument } from './documents';
import { createHangulSpeller } from './hangulSpelling';
import { compilePatterns } from './patterns';
import { createRanker } from './ranking';
import { createSpellingCorrector } from './spelling';
import type { SearchLanguage } from './types';

interface SearchResult {
  /** The documents whose emergency patterns match, the most urgent first. */
  emergencies: SearchDocument[];
  ranked: SearchDocument[];
}

/** Indexes the kit's text in `language`. The search returns null for a query that has no term yet ("my"). */
export function* createKitSearch(language: SearchLanguage): Task<(query: string) => SearchResult | null> {
  const { vocabulary, emergencies } = language;
  const analyzer = yield* createAnalyzer(language);
  const { splitTokens, getStem, listConcepts, listTerms } = analyzer;
  const documents = listDocuments(language);
  const documentsByKey = new Map(documents.map((document) => [document.key, document]));
  const rankKeys = yield* createRanker(documentsByKey, language, analyzer);

  const knownTexts = [
    ...documents.flatMap(({ title, keywords, japanese, body }) => [title, keywords, japanese, body]),
    ...[vocabulary.wordForms, vocabulary.implications, emergencies].flatMap((lists) => Object.values(lists)),
    ...vocabulary.synonyms,
    vocabulary.fillers,
    vocabulary.ignored,
  ].filter((text) => text !== undefined);
  const knownTokens = yield* mapInSteps(knownTexts, splitTokens);
  const correctSpelling = createSpellingCorrector(knownTokens.flat(), getStem);
  yield;
  const hangulSpeller = yield* createHangulSpeller(knownTexts.join('\n'));

  const implications = yield* mapInSteps(Object.entries(vocabulary.implications), ([impliedText, patterns]) => ({
    concepts: listConcepts(splitTokens(impliedText)),
    matchesQuery: compilePatterns(patterns, analyzer),
  }));
  const emergencyRules = yield* mapInSteps(Object.entries(emergencies), ([key, patterns]) => ({
    key,
    matchesQuery: compilePatterns(patterns, analyzer),
  }));

  /** A Korean correction can change a valid word, so it applies only to a query that has no known concept. */
  function listTypedConcepts(query: string): string[] {
    const parseText = (text: string) => listConcepts(correctSpelling(splitTokens(text)));
    const completedQuery = hangulSpeller.completeLastWord(query.normalize('NFC'));
    const concepts = parseText(completedQuery);
    return listTerms([concepts]).some(isListedConcept)
      ? concepts
      : parseText(hangulSpeller.correctWords(completedQuery));
  }

  /** Returns the concepts of `query`, followed by each sequence of concepts that they imply. */
  function parseQuery(query: string): string[][] {
    const typedConcepts = listTypedConcepts(query);
    const matchingImplications = implications.filter(({ matchesQuery }) => matchesQuery([typedConcepts]));
    return [typedConcepts, ...matchingImplications.map(({ concepts }) => concepts)];
  }

  return (query) => {
    const sequences = parseQuery(query);
    const emergencyKeys = emergencyRules.filter(({ matchesQuery }) => matchesQuery(sequences)).map(({ key }) => key);
    if (listTerms(sequences).length === 0 && emergencyKeys.length === 0) return null;

    const getDocument = (key: string) => getRequired(documentsByKey, key);
    return { emergencies: emergencyKeys.map(getDocument), ranked: rankKeys(sequences).map(getDocument) };
  };
}
