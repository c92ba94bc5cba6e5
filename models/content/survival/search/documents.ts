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

function buildNumbersDocument({ translateText }: SearchLanguage): SearchDocument {
  const numbers = listEmergencyNumbers();
  return {
    key: NUMBERS_ID,
    entry: { kind: 'numbers', id: NUMBERS_ID },
    title: numbers.map(({ title, displayNumber }) => `${translateText(title)} ${displayNumber}`).join('\n'),
  };
}

function buildGuideDocument(guide: Guide, { translateText }: SearchLanguage): SearchDocument {
  return {
    key: `guide/${guide.id}`,
    entry: { kind: 'guide', id: guide.id, guide },
    title: translateText(guide.title),
    body: listGuideTexts(guide)
      .map((text) => translateText(text))
      .join('\n'),
  };
}

function buildPhraseDocument(phrase: Phrase, { translateText }: SearchLanguage): SearchDocument {
  const { ja, romaji } = fillSlots(phrase);
  return {
    key: `phrase/${phrase.id}`,
    entry: { kind: 'phrase', id: phrase.id, phrase },
    title: translateText(phrase.en),
    japanese: `${ja} ${romaji}`,
  };
}

function buildSignDocument(sign: Sign, { translateText }: SearchLanguage): SearchDocument {
  return {
    key: `sign/${sign.ja}`,
    sign,
    title: translateText(sign.en),
    japanese: `${sign.ja} ${sign.romaji}`,
    body: sign.note && translateText(sign.note),
  };
}

/** Lists everything that the search can find, with its text in `language`. */
export function listDocuments(language: SearchLanguage): SearchDocument[] {
  const documents = [
    buildNumbersDocument(language),
    ...listGuides().map((guide) => buildGuideDocument(guide, language)),
    ...listPhrases().map((phrase) => buildPhraseDocument(phrase, language)),
    ...listSignGroups().flatMap((group) => group.signs.map((sign) => buildSignDocument(sign, language))),
  ];
  return documents.map((document) => ({ ...document, keywords: language.keywords[document.key] }));
}
