import { groupBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { getGuideBodyText, listCategories, listSignGroups } from './kit';
import { buildVocabulary, listMatchingTerms, listTerms } from './searchTerms';
import { fillStationSlot } from './stationSlot';
import type { Guide, Phrase, Sign } from './types';

interface KitMatches {
  guides: Guide[];
  phrases: Phrase[];
  signs: Sign[];
}

/** Exactly one of `guide`, `phrase` and `sign` is present. */
interface SearchDocument {
  guide?: Guide;
  phrase?: Phrase;
  sign?: Sign;
  title: string;
  aliases: string;
  body: string;
}

const FIELD_WEIGHTS = { title: 1, aliases: 0.85, body: 0.4 };

/** A document is a match if it scores at least this fraction of the best score. */
const MIN_SCORE_RATIO = 0.55;
const MAX_GUIDE_COUNT = 5;
const MAX_PHRASE_COUNT = 15;
const MAX_SIGN_COUNT = 10;

function listDocuments(): SearchDocument[] {
  const guides = listCategories().flatMap((category) => category.guides);
  const phrases = listCategories().flatMap((category) => category.phrases);
  const signs = listSignGroups().flatMap((group) => group.signs);
  return [
    ...guides.map((guide) => ({ guide, title: guide.title, aliases: guide.keywords, body: getGuideBodyText(guide) })),
    ...phrases.map((phrase) => {
      const { en, ja, romaji, keywords } = fillStationSlot(phrase);
      return { phrase, title: en, aliases: [ja, romaji, keywords].join(' '), body: '' };
    }),
    ...signs.map((sign) => ({ sign, title: sign.en, aliases: `${sign.ja} ${sign.romaji}`, body: sign.note ?? '' })),
  ];
}

function listPostings(document: SearchDocument) {
  return (['title', 'aliases', 'body'] as const).flatMap((field) =>
    listTerms(document[field]).map((term) => ({ term, document, weight: FIELD_WEIGHTS[field] })),
  );
}

const getSearchIndex = createLazyGetter(() => {
  const postingsByTerm = groupBy(listDocuments().flatMap(listPostings), (posting) => posting.term);
  return { postingsByTerm, vocabulary: buildVocabulary(postingsByTerm.keys()) };
});

/** Maps each document that matches `queryTerm` to the weight of its best matching field. */
function weighDocuments(queryTerm: string): Map<SearchDocument, number> {
  const { postingsByTerm, vocabulary } = getSearchIndex();
  const weights = new Map<SearchDocument, number>();
  for (const term of listMatchingTerms(queryTerm, vocabulary)) {
    for (const { document, weight } of postingsByTerm.get(term) ?? []) {
      weights.set(document, Math.max(weight, weights.get(document) ?? 0));
    }
  }
  return weights;
}

function rankDocuments(query: string): SearchDocument[] {
  const scores = new Map<SearchDocument, number>();
  for (const weights of listTerms(query).map(weighDocuments)) {
    // A term that matches few documents says more about the query than a common one.
    const rarity = 1 / Math.log2(2 + weights.size);
    for (const [document, weight] of weights) scores.set(document, (scores.get(document) ?? 0) + weight * rarity);
  }
  const minScore = Math.max(...scores.values()) * MIN_SCORE_RATIO;
  return [...scores]
    .map(([document, score]) => ({ document, score }))
    .filter(({ score }) => score >= minScore)
    .sort((left, right) => right.score - left.score || left.document.title.length - right.document.title.length)
    .map(({ document }) => document);
}

/** Searches the guides, phrases and signs in English, romaji or Japanese. Each list has its best match first. */
export function searchKit(query: string): KitMatches {
  const documents = rankDocuments(query);
  return {
    guides: documents.flatMap(({ guide }) => guide ?? []).slice(0, MAX_GUIDE_COUNT),
    phrases: documents.flatMap(({ phrase }) => phrase ?? []).slice(0, MAX_PHRASE_COUNT),
    signs: documents.flatMap(({ sign }) => sign ?? []).slice(0, MAX_SIGN_COUNT),
  };
}
