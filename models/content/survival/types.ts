import type { Seat } from '@/constants/tripOptions';
import type { ServiceKind } from '@/models/content/records';
import type { IsoDate } from '@/utils/dates';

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
interface PhraseRecord extends BilingualText {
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

interface GuideRecord {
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
