import { translateContent } from '@/utils/i18n';
import { fillSlots } from '@/utils/phraseSlots';

import { listEmergencyNumbers, listGuides, listGuideTexts, listPhrases, listSignGroups } from '../kit';
import type { Guide, Phrase, Sign } from '../types';
import type { KitEntry, SearchLanguage } from './types';

/** Exactly one of `entry` and `sign` is present. */
export interface SearchDocument {
  /** Identifies the document in a language's keywords and emergencies. A guide and a phrase may share an id. */
  key: string;
  entry?: KitEntry;
  sign?: Sign;
  title: string;
  keywords?: string;
  japanese?: string;
  body?: string;
}

export const NUMBERS_ID = 'emergency-numbers';

function buildNumbersDocument(): SearchDocument {
  const numbers = listEmergencyNumbers();
  return {
    key: NUMBERS_ID,
    entry: { kind: 'numbers', id: NUMBERS_ID },
    title: numbers.map(({ title, displayNumber }) => `${translateContent(title)} ${displayNumber}`).join('\n'),
  };
}

function buildGuideDocument(guide: Guide): SearchDocument {
  return {
    key: `guide/${guide.id}`,
    entry: { kind: 'guide', id: guide.id, guide },
    title: translateContent(guide.title),
    body: listGuideTexts(guide)
      .map((text) => translateContent(text))
      .join('\n'),
  };
}

function buildPhraseDocument(phrase: Phrase): SearchDocument {
  const { en, ja, romaji } = fillSlots(phrase);
  return {
    key: `phrase/${phrase.id}`,
    entry: { kind: 'phrase', id: phrase.id, phrase },
    title: en,
    japanese: `${ja} ${romaji}`,
  };
}

function buildSignDocument(sign: Sign): SearchDocument {
  return {
    key: `sign/${sign.ja}`,
    sign,
    title: translateContent(sign.en),
    japanese: `${sign.ja} ${sign.romaji}`,
    body: sign.note && translateContent(sign.note),
  };
}

/** Lists everything that the search can find, with its text in the active language. */
export function listDocuments(keywords: SearchLanguage['keywords']): SearchDocument[] {
  const documents = [
    buildNumbersDocument(),
    ...listGuides().map(buildGuideDocument),
    ...listPhrases().map(buildPhraseDocument),
    ...listSignGroups().flatMap((group) => group.signs.map(buildSignDocument)),
  ];
  return documents.map((document) => ({ ...document, keywords: keywords[document.key] }));
}
