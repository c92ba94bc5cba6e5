import type { Seller } from '@/models/content/schemas/booking';
import type { Station } from '@/models/content/types';
import type { BookedTrain, TicketOrder } from '@/models/guidance/types';
import type { HolidayPeak } from '@/models/tariff/holidays';
import type { EvaluatedProduct } from '@/models/trips/evaluation/types';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName, ContentText } from '@/utils/i18n';

/** When sales start, in Japan time. */
export interface Opening {
  date: IsoDate;
  /** `HH:MM`. Null when the hour is not known. */
  time: string | null;
  isConfirmed: boolean;
}

/** A way to book without going to a station. */
export type RemoteSale =
  | { kind: 'seller'; seller: Seller }
  /** A seat that `purchase` pays for. `note` is null for a ticket on the phone that has no rule of its own. */
  | { kind: 'purchase'; purchase: EvaluatedProduct; note: ContentText | null; url: string | null; hasFee: boolean };

/** Why a seat may not be left on the day. */
export type SeatRisk =
  | { kind: 'sells_out'; note: ContentText }
  | { kind: 'peak'; peak: HolidayPeak }
  | { kind: 'all_reserved'; service: BilingualName; isForecast: boolean };

/** A fare with limited seats. It is shown as a possible saving, and counts in no total. Amounts are for one adult. */
export interface AdvanceFare {
  name: string;
  condition: ContentText;
  seller: Seller;
  from: Station;
  to: Station;
  adultYen: number;
  /** What the same ride adds to the leg's station fare. */
  stationYen: number;
  savingYen: number;
  isEstimate: boolean;
  isStationFareEstimate: boolean;
  /** Sales end at `closingTime` on `lastDate`, Japan time. */
  lastDate: IsoDate;
  closingTime: string;
  /** True on a long weekend, for which no source says whether the fare is sold. */
  mayBeBlackedOut: boolean;
}

/** The seats of one leg that one ticket office sells: those on JR, or on one other operator. */
export interface Booking {
  from: Station;
  to: Station;
  /** The index in the leg's route of the first ride that it books. */
  firstRideIndex: number;
  /** Never empty. */
  trains: readonly BookedTrain[];
  operator: BilingualName;
  isJr: boolean;
  /** Its `tickets` are empty where a pass pays for an unreserved seat. */
  order: TicketOrder;
  partyYen: number;
  isEstimate: boolean;
  /** The passes and visitor tickets that pay for the seats. */
  seatPurchases: readonly EvaluatedProduct[];
  remoteSales: readonly RemoteSale[];
  /** False if any of the seats is sold only at a station, as far as the content knows. */
  canBookRemotely: boolean;
  /** True for the seats of a pass or ticket on the phone, and for one that is paid for to keep a free reservation. */
  isOnlineOnly: boolean;
  /** True when the paper fare ticket also pays for a connecting train, which an e-ticket does not. */
  hasThroughFare: boolean;
  opening: Opening | null;
  /** The most serious first. */
  risks: readonly SeatRisk[];
  /** True when the leg has an unreserved seat, and a risk or a large suitcase calls for a reserved one. */
  advisesReservedSeat: boolean;
  /** True when the leg starts at an airport, so that a late flight could make the traveller miss the train. */
  followsFlight: boolean;
  /** The cheapest first. Those whose sales have ended are included. */
  advanceFares: readonly AdvanceFare[];
}
