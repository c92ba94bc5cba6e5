import type { AnswerRecord, CategoryRecord, GuideRecord, PhraseRecord } from '@/models/content/schemas/survival';
import type { PhraseTemplate } from '@/utils/phraseSlots';

export type { EmergencyNumber, GuideStep, Sign, SignGroup } from '@/models/content/schemas/survival';

/** `en` is already in the reader's language. */
export interface BilingualText {
  en: string;
  ja: string;
}

/** A reply that staff can point at. */
export interface Answer extends Omit<AnswerRecord, 'responseIds'> {
  /** What the traveller can show in return, if the reply is a question. */
  responses?: readonly PhraseTemplate[];
}

/** What the full-screen staff card displays. */
export interface StaffMessage extends BilingualText {
  answers?: readonly Answer[];
}

export type CategoryId = CategoryRecord['id'];

export interface Phrase extends PhraseRecord, Pick<PhraseTemplate, 'japaneseByLocale'> {
  answers: readonly Answer[];
}

export type Guide = GuideRecord;

export interface Category extends CategoryRecord {
  phrases: Phrase[];
}
