import answerFile from '@/assets/content/survival/answers.json';
import categoryFiles from '@/assets/content/survival/categories';
import numberFile from '@/assets/content/survival/numbers.json';
import signFile from '@/assets/content/survival/signs.json';
import { getRequired, indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { hasStationSlot } from './stationSlot';
import type { BilingualText, Category, CategoryRecord, EmergencyNumber, Guide, Phrase, SignGroup } from './types';

const getAnswerIndex = createLazyGetter(() => new Map(Object.entries(answerFile)));

export function getAnswers(answerIds: readonly string[]): BilingualText[] {
  return answerIds.map((answerId) => getRequired(getAnswerIndex(), answerId));
}

function buildCategory(record: CategoryRecord): Category {
  return {
    ...record,
    guides: record.guides.map((guide) => ({ ...guide, categoryId: record.id })),
    phrases: record.phrases.map((phrase) => ({
      ...phrase,
      categoryId: record.id,
      answers: getAnswers(phrase.answerIds ?? []),
      hasStationSlot: hasStationSlot(phrase.ja),
    })),
  };
}

export const listCategories = createLazyGetter((): readonly Category[] => categoryFiles.map(buildCategory));

const getGuideIndex = createLazyGetter(() => indexById(listCategories().flatMap((category) => category.guides)));
const getPhraseIndex = createLazyGetter(() => indexById(listCategories().flatMap((category) => category.phrases)));

export function findCategory(categoryId: string): Category | undefined {
  return listCategories().find((category) => category.id === categoryId);
}

export function findGuide(guideId: string): Guide | undefined {
  return getGuideIndex().get(guideId);
}

/** Joins all of a guide's text but its title. */
export function getGuideBodyText({ keyPoint, steps, notes }: Guide): string {
  return [keyPoint, ...steps.flatMap((step) => [step.title, step.text]), ...notes].join('\n');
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
  return signFile;
}

export function listEmergencyNumbers(): readonly EmergencyNumber[] {
  return numberFile;
}
