import MiniSearch from 'minisearch';

import { getRequired } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { type Analyzer, listPairTerms } from './analyzer';
import { NUMBERS_ID, type SearchDocument } from './documents';
import { isCharacterToken } from './tokens';
import type { SearchLanguage } from './types';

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

/** After the first few, a document is a match if it scores at least this fraction of the best score. */
const MIN_SCORE_RATIO = 0.3;
const MIN_RESULT_COUNT = 3;

/** Indexes the documents. Returns a function that ranks their keys for a query, given as sequences of concepts. */
export function* createRanker(
  documentsByKey: ReadonlyMap<string, SearchDocument>,
  { vocabulary, emergencies }: SearchLanguage,
  { splitTokens, listConcepts, listTerms }: Analyzer,
): Task<(sequences: readonly string[][]) => string[]> {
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
  for (const document of documentsByKey.values()) {
    index.add(document);
    yield;
  }

  return (sequences) => {
    const terms = listTerms(sequences);
    const pairTerms = listPairTerms(sequences);
    const namesOnlyPeople = terms.every(isPersonTerm);
    const isWeakTerm = (term: string) => isPersonTerm(term) || pairTerms.includes(term);
    const results = index.search([...terms, ...pairTerms].join(' '), {
      boostTerm: (term) => (isWeakTerm(term) ? WEAK_TERM_BOOST : 1),
      filter: ({ queryTerms }) => namesOnlyPeople || !queryTerms.every(isPersonTerm),
    });
    const minScore = (results[0]?.score ?? 0) * MIN_SCORE_RATIO;
    const keys = results.filter(({ score }, rank) => rank < MIN_RESULT_COUNT || score >= minScore).map(({ id }) => id);
    // A query about a person whose other terms are all unknown may describe an emergency.
    const isUnrecognized = !namesOnlyPeople && results.every(({ queryTerms }) => queryTerms.every(isWeakTerm));
    return isUnrecognized && terms.some(isPersonTerm) ? [NUMBERS_ID, ...keys] : keys;
  };
}
