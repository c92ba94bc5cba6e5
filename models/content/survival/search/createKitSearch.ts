import MiniSearch from 'minisearch';

import { getRequired } from '@/utils/collections';

import { createAnalyzer, isCharacterToken, listPairTerms } from './analyzer';
import { listDocuments, NUMBERS_ID } from './documents';
import { createSpellingCorrector } from './spelling';
import type { KitMatches, SearchLanguage } from './types';

const FIELD_BOOSTS = { title: 1, keywords: 0.8, japanese: 0.8, body: 0.05 };

/** A guide links to its phrases, so it ranks above a phrase that matches equally well. */
const GUIDE_BOOST = 1.15;
const EMERGENCY_BOOST = 1.4;

/** Applies to the terms for people and to pairs of words. */
const WEAK_TERM_BOOST = 0.3;

/** An expression never spans two keywords or two clauses. */
const CLAUSE_SEPARATOR = /[,.\n]/;

/** BM25 with little length normalisation: a long list of keywords does not make each one less relevant. */
const BM25_PARAMETERS = { k: 1.2, b: 0.2, d: 0.5 };

/** A document is a match if it scores at least this fraction of the best score. */
const MIN_SCORE_RATIO = 0.3;
const MAX_ENTRY_COUNT = 12;
const MAX_SIGN_COUNT = 10;

/** Indexes the kit's text in the active language. The search returns null for a query that has no term yet ("my"). */
export function createKitSearch(language: SearchLanguage): (query: string) => KitMatches | null {
  const { vocabulary, keywords, emergencies } = language;
  const { splitTokens, getStem, listConcepts, listTerms, compilePatterns } = createAnalyzer(language);
  const documents = listDocuments().map((document) => ({ ...document, keywords: keywords[document.key] }));
  const documentsByKey = new Map(documents.map((document) => [document.key, document]));

  const parseText = (text: string) => text.split(CLAUSE_SEPARATOR).map((clause) => listConcepts(splitTokens(clause)));
  const personTerms = new Set(listTerms(parseText(vocabulary.people)));
  const isPersonTerm = (term: string) => personTerms.has(term);

  function getDocumentBoost(key: string): number {
    const { entry } = getRequired(documentsByKey, key);
    if (!entry || entry.kind === 'phrase') return 1;
    return key in emergencies ? EMERGENCY_BOOST : GUIDE_BOOST;
  }

  const index = new MiniSearch({
    idField: 'key',
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text, field) => {
      const sequences = parseText(text);
      const hasPairTerms = field === 'title' || field === 'keywords';
      return [...listTerms(sequences), ...(hasPairTerms ? listPairTerms(sequences) : [])];
    },
    searchOptions: {
      tokenize: (terms) => terms.split(' '),
      prefix: isCharacterToken,
      boost: FIELD_BOOSTS,
      boostDocument: getDocumentBoost,
      bm25: BM25_PARAMETERS,
    },
  });
  index.addAll(documents);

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

  function rankKeys(terms: readonly string[], pairTerms: readonly string[]): string[] {
    const namesOnlyPeople = terms.every(isPersonTerm);
    const results = index.search([...terms, ...pairTerms].join(' '), {
      boostTerm: (term) => (isPersonTerm(term) || pairTerms.includes(term) ? WEAK_TERM_BOOST : 1),
      filter: ({ queryTerms }) => namesOnlyPeople || !queryTerms.every(isPersonTerm),
    });
    // Something that the kit does not know has happened to someone.
    if (results.length === 0 && terms.some(isPersonTerm)) return [NUMBERS_ID];
    const minScore = (results[0]?.score ?? 0) * MIN_SCORE_RATIO;
    return results.filter(({ score }) => score >= minScore).map(({ id }) => id);
  }

  return (query) => {
    const sequences = parseQuery(query);
    const terms = listTerms(sequences);
    const emergencyKeys = emergencyRules.filter(({ matchesQuery }) => matchesQuery(sequences)).map(({ key }) => key);
    if (terms.length === 0 && emergencyKeys.length === 0) return null;

    const keys = new Set([...emergencyKeys, ...rankKeys(terms, listPairTerms(sequences))]);
    const matches = [...keys].map((key) => getRequired(documentsByKey, key));
    return {
      entries: matches.flatMap(({ entry }) => entry ?? []).slice(0, MAX_ENTRY_COUNT),
      signs: matches.flatMap(({ sign }) => sign ?? []).slice(0, MAX_SIGN_COUNT),
    };
  };
}
