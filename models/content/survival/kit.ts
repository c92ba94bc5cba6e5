import {
  answerRecords,
  categoryRecords,
  emergencyNumbers,
  languageRequestRecords,
  responseRecords,
  signGroups,
} from '@/models/content/loader/survival';
import type { CategoryRecord, PhraseRecord } from '@/models/content/schemas/survival';
import { getRequired, indexById } from '@/utils/collections';
import type { ContentText } from '@/utils/i18n';
import { createLazyGetter } from '@/utils/lazy';

import type { Answer, Category, EmergencyNumber, Guide, Phrase, SignGroup } from './types';

const getAnswerIndex = createLazyGetter(() => new Map(Object.entries(answerRecords)));
const getResponseIndex = createLazyGetter(() => new Map(Object.entries(responseRecords)));

export function getAnswers(answerIds: readonly string[]): Answer[] {
  return answerIds.map((answerId) => {
    const { en, ja, responseIds } = getRequired(getAnswerIndex(), answerId);
    return { en, ja, responses: responseIds?.map((responseId) => getRequired(getResponseIndex(), responseId)) };
  });
}

function buildPhrase(record: PhraseRecord): Phrase {
  return {
    ...record,
    answers: getAnswers(record.answerIds ?? []),
    japaneseByLocale: Object.fromEntries(
      languageRequestRecords.map(({ locale, phrases }) => [locale, phrases[record.id]]),
    ),
  };
}

function buildCategory(record: CategoryRecord): Category {
  return { ...record, phrases: record.phrases.map(buildPhrase) };
}

export const listCategories = createLazyGetter((): readonly Category[] => categoryRecords.map(buildCategory));

export function listGuides(): Guide[] {
  return listCategories().flatMap((category) => category.guides);
}

export function listFirstAidGuides(): Guide[] {
  return listGuides().filter((guide) => guide.isFirstAid);
}

export function listPhrases(): Phrase[] {
  return listCategories().flatMap((category) => category.phrases);
}

const getGuideIndex = createLazyGetter(() => indexById(listGuides()));
const getPhraseIndex = createLazyGetter(() => indexById(listPhrases()));

export function findCategory(categoryId: string): Category | undefined {
  return listCategories().find((category) => category.id === categoryId);
}

export function findGuide(guideId: string): Guide | undefined {
  return getGuideIndex().get(guideId);
}

/** Lists all of a guide's text but its title. */
export function listGuideTexts({ keyPoint, steps, notes }: Guide): ContentText[] {
  return [keyPoint, ...steps.flatMap((step) => [step.title, step.text]), ...notes];
}

/** For ids from user data or a link, which may be unknown. */
export function findPhrase(phraseId: string): Phrase | undefined {
  return getPhraseIndex().get(phraseId);
}

/** For ids from bundled content. Throws if `phraseId` is unknown. */
export function getPhrase(phraseId: string): Phrase {
  return getRequired(getPhraseIndex(), phraseId);
}

export function listSignGroups(): readonly SignGroup[] {
  return signGroups;
}

export function listEmergencyNumbers(): readonly EmergencyNumber[] {
  return emergencyNumbers;
}
