import type { Seat } from '@/constants/tripOptions';
import type { ServiceKind } from '@/models/content/records';
import type { AnswerRecord, CategoryRecord, GuideRecord, PhraseRecord } from '@/models/content/schemas/survival';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName } from '@/utils/i18n';
import type { PhraseTemplate } from '@/utils/phraseSlots';

export type { BilingualName };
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

export interface Phrase extends PhraseRecord {
  categoryId: CategoryId;
  answers: readonly Answer[];
}

export interface Guide extends GuideRecord {
  categoryId: CategoryId;
}

export interface Category extends CategoryRecord {
  guides: Guide[];
  phrases: Phrase[];
}

/** One ride of the traveller's leg. A segment's ride steps have this shape. */
export interface LegRide extends BilingualName {
  from: BilingualName;
  to: BilingualName;
  ride: { isThrough: boolean; service: { kind: ServiceKind; trainId: string | null } };
  /** Null on a train without a surcharge. */
  seat: Seat | null;
  passCoverage: 'covered' | 'partial' | 'not_covered';
}

export interface SeatRequestQuery {
  rides: readonly LegRide[];
  /** Each part of kind `base` is one basic fare ticket. */
  fareParts: readonly { kind: string; firstRideIndex: number }[];
  date: IsoDate;
  adults: number;
  children: number;
}

export interface SeatRequest extends StaffMessage {
  kind: 'tickets' | 'pass';
  /** The trains and stations, in English. */
  summary: string;
}
