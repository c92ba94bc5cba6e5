export interface BilingualText {
  en: string;
  ja: string;
}

export interface BilingualName {
  nameEn: string;
  nameJa: string;
}

/** What the full-screen staff card displays. */
export interface StaffMessage extends BilingualText {
  /** Likely replies for staff to point at. */
  answers?: readonly BilingualText[];
}

export type CategoryId =
  | 'lost-ticket'
  | 'gate-problem'
  | 'wrong-train'
  | 'missed-stop'
  | 'lost-belongings'
  | 'tickets-and-seats'
  | 'delays-and-disasters'
  | 'asking-for-help'
  | 'medical';

/** `en`, `ja` and `romaji` may each contain the slot `{station}`. */
export interface PhraseRecord extends BilingualText {
  /** Stored in users' data, so it never changes. */
  id: string;
  romaji: string;
  /** Keys of answers.json. */
  answerIds?: string[];
  /** Search terms that the displayed text lacks. */
  keywords?: string;
}

export interface Phrase extends PhraseRecord, StaffMessage {
  categoryId: CategoryId;
  hasStationSlot: boolean;
}

export interface GuideStep {
  title: string;
  text: string;
  phraseIds: string[];
  /** The emergency number that the step says to call. */
  numberId?: string;
}

export interface GuideRecord {
  /** Stored in users' data, so it never changes. */
  id: string;
  title: string;
  /** The one thing to know before the first step. */
  keyPoint: string;
  /** Users' data stores step indexes, so a new step is only ever appended. */
  steps: GuideStep[];
  notes: string[];
  /** Search terms that the title lacks. */
  keywords: string;
}

export interface Guide extends GuideRecord {
  categoryId: CategoryId;
}

export interface CategoryRecord {
  id: CategoryId;
  title: string;
  summary: string;
  guides: GuideRecord[];
  phrases: PhraseRecord[];
}

export interface Category extends CategoryRecord {
  guides: Guide[];
  phrases: Phrase[];
}

export interface Sign extends BilingualText {
  romaji: string;
  note?: string;
}

export interface SignGroup {
  title: string;
  signs: Sign[];
}

export interface EmergencyNumber {
  id: string;
  title: string;
  displayNumber: string;
  /** The part of the `tel:` URL after the scheme. */
  dialNumber: string;
  description: string;
  /** The phrase that asks someone else to make the call. */
  requestPhraseId: string;
}
