import type { Station } from '@/models/content/types';
import type { Booking, Opening } from '@/models/guidance/booking/types';
import type { TicketOrder } from '@/models/guidance/types';
import type {
  EvaluatedProduct,
  EvaluatedStopoverTicket,
  Headcount,
  ValidPurchase,
} from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName, ContentText } from '@/utils/i18n';

/** A trip without the fields that change while its checklist stays the same. */
export type ChecklistTerms = Omit<Trip, 'name' | 'updatedAt'>;

/** `first` is for seats that can sell out, and for what must be bought to book them. */
export type Stage = 'first' | 'ahead' | 'in_japan';

export type Action =
  | { kind: 'buy'; purchase: ValidPurchase }
  | {
      kind: 'collect';
      purchase: EvaluatedProduct;
      /** Null when the trip reaches no station that hands it over. */
      station: Station | null;
      /** `HH:MM`. Null when the counter's hours are not known. */
      closingTime: string | null;
      note: ContentText | null;
    }
  /** `station` is set when the seat is reserved on an earlier visit to a ticket office, on the item's `date`. */
  | { kind: 'book'; booking: Booking; station: Station | null }
  | { kind: 'book_flight'; to: BilingualName }
  /** `station` is null when the trip taps only on buses and trams, whose stops sell no card. */
  | { kind: 'get_ic_card'; station: Station | null; headcount: Headcount; note: ContentText };

export interface Schedule {
  stage: Stage;
  /** The day to do it. Before the trip, that is when sales open or, if that is not known, a month before it is needed. */
  date: IsoDate;
  opening: Opening | null;
  /** The index of the leg before which it is done. */
  legIndex: number;
}

/** An item before its tick is looked up. */
export type ItemDraft = Action &
  Schedule & {
    /** The first leg that cannot be ridden without it. */
    leg: Leg;
  };

export type ChecklistItem = ItemDraft & {
  key: string;
  /** Differs whenever the traveller would have to do the item differently. */
  fingerprint: string;
  /** The key under which its tick is stored, which is not `key` after the item has moved. Null without a tick. */
  tickKey: string | null;
  isDone: boolean;
  /** True when it has changed since it was ticked. Only a purchase, which stays bought, is then still done. */
  hasChanged: boolean;
  /** True once `leg` has been ridden, or its day has passed. */
  isPast: boolean;
};

export type ItemOfKind<Kind extends Action['kind']> = Extract<ChecklistItem, { kind: Kind }>;

export interface OfficeOrders {
  stopoverTickets: readonly EvaluatedStopoverTicket[];
  seatOrders: readonly TicketOrder[];
}
