import type { Seat } from '@/constants/tripOptions';
import type { ServiceMode } from '@/models/content/schemas/network';
import type { Reservation } from '@/models/content/schemas/services';
import type { Station } from '@/models/content/types';
import type { RideStep, WalkStep } from '@/models/segments/types';
import type { IcRefusal } from '@/models/tariff/types';
import type {
  Charge,
  EvaluatedLeg,
  EvaluatedProduct,
  EvaluatedStopoverTicket,
  Headcount,
  RidePart,
  ValidPurchase,
} from '@/models/trips/evaluation/types';
import type { Party } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName } from '@/utils/i18n';

import type { Booking } from './booking/types';

export interface GuideOptions {
  party: Party;
  /** Taps an IC card wherever one works, rather than buying a paper ticket. */
  paysByIcCard: boolean;
  /** Absent or null until the traveller has answered. */
  hasLargeSuitcase?: boolean | null;
}

/** One train or bus that a ticket names. `seat` is null on a bus or boat. */
export interface BookedTrain extends BilingualName {
  /** The id of the named train or, without one, of the service. */
  id: string;
  from: Station;
  to: Station;
  seat: Seat | null;
  /** True when the party's large suitcase is allowed on it only with an oversized-baggage seat. */
  needsBaggageSeat: boolean;
}

/** One ticket for each traveller that `Headcount` counts. */
export interface Ticket extends Headcount {
  /** `nozomi` is the pass holder's extra ticket, and `seat` a reservation made with a pass or visitor ticket. */
  kind: 'fare' | 'express' | 'nozomi' | 'seat' | 'tax';
  from: Station;
  to: Station;
  parts: readonly RidePart[];
  /** Empty for a `fare` or `tax` ticket. */
  trains: readonly BookedTrain[];
  /** Empty for a free reservation. */
  charges: readonly Charge[];
  /** True for a fare that goes on after an exit gate, or in a vehicle of another kind. */
  isTransfer: boolean;
  partyYen: number;
  isEstimate: boolean;
}

/** What a traveller holds and presents. An IC card is the action `tap`. */
export type FareItem = Ticket | ValidPurchase;

/** What one visit to a seller is for. A step and its staff card both read it. */
export interface TicketOrder {
  date: IsoDate;
  /** The traveller's own departure time, as `HH:MM`, if it is that of one of these trains. */
  departure: { station: Station; time: string } | null;
  tickets: readonly Ticket[];
  /** The purchases that the tickets are used with, which the seller needs to see. */
  shownPurchases: readonly ValidPurchase[];
  /** The under-sixes who need none of the tickets. */
  freeInfantCount: number;
}

/** Collecting, buying or activating a pass or visitor ticket. */
export interface ObtainStep {
  kind: 'obtain';
  purchase: EvaluatedProduct;
  /** Where to get it. Null for one on the phone, or one that the trip gives no chance to collect. */
  station: Station | null;
  /** True at the first use of a purchase that an earlier leg collects. */
  isReminder: boolean;
}

export interface BuyStopoverTicketStep {
  kind: 'buy_stopover_ticket';
  purchase: EvaluatedStopoverTicket;
  station: Station;
}

export interface BuyStep {
  kind: 'buy';
  order: TicketOrder;
  station: Station;
  operator: BilingualName;
  mode: ServiceMode;
  /** `office` is for a ticket from another station, which a machine may not sell. */
  seller: 'machine' | 'office_or_machine' | 'office' | 'online';
  reservation: Reservation;
  /** True when the checklist says that the traveller has the tickets already. */
  isBooked: boolean;
}

export type CheckNote =
  /** `refusal` is null when the items presented already pay for the ride. */
  | { kind: 'dont_tap'; refusal: IcRefusal | null }
  /** For someone who tapped in at `station` in spite of `dont_tap`: paper first, then tap. */
  | { kind: 'tapped_in'; station: Station }
  | { kind: 'orange_gate' | 'may_be_refused' | 'may_stop_short' | 'keep_return_ticket' | 'includes_tax' }
  /** A cash fare that goes on in another vehicle: the driver gives a transfer ticket, or each takes its own share. */
  | { kind: 'transfer_ticket' | 'paid_on_each_tram' }
  /** One ticket pays for this ride and for the next or previous leg's. */
  | { kind: 'before_stopover' | 'after_stopover' }
  | ETicketNote;

/**
 * For someone who booked the shinkansen as an e-ticket, which a linked IC card or a QR code stands for: at its own gate,
 * at the transfer gate, and at the gate of a connecting train.
 */
export type ETicketNote =
  | { kind: 'e_ticket'; acceptsQrCode: boolean }
  | { kind: 'e_ticket_transfer'; acceptsQrCode: boolean; connectsByIcCard: boolean }
  | { kind: 'e_ticket_connection'; connectsByIcCard: boolean };

interface CheckBase {
  station: Station;
  items: readonly FareItem[];
  /** The fares that are paid here, to staff or into the fare box. */
  dueTickets: readonly Ticket[];
  notes: readonly CheckNote[];
}

export interface GateStep extends CheckBase {
  kind: 'gate';
  gate: 'entry' | 'transfer' | 'exit';
  /** The operator or shinkansen line whose signs lead to the gate. */
  signs: BilingualName;
  /** Describes the train that an exit gate follows, or that another gate leads to. */
  isShinkansen: boolean;
  /** `show` is at the staffed gate. */
  action: 'tap' | 'insert' | 'scan' | 'show';
  /** The items that are needed again. The gate keeps the others. */
  returnedItems: readonly FareItem[];
}

/** Getting on or off a vehicle that has no gates. */
export interface DoorStep extends CheckBase {
  kind: 'door';
  /** `changing` is between two trams on one fare. */
  door: 'boarding' | 'changing' | 'alighting';
  mode: ServiceMode;
  /** `tap_in` and `take_slip` record the stop for a fare that is paid on alighting. `pay` may show items too. */
  action: 'tap_in' | 'take_slip' | 'tap' | 'show' | 'pay';
}

export type Frequency = { kind: 'frequent' } | { kind: 'daily'; runsPerDay: number };

export interface RideInstruction extends RideStep {
  /** True when the train continues onto the next ride's railway. */
  staysOnBoard: boolean;
  /** The trains, lines or operators that go the same way, and on which the pass in use is not enough. */
  excludedServices: readonly BilingualName[];
  /** How to pass the gates if the change to this ride leads outside them. Null if it cannot, or it does not matter. */
  outsideChange: 'tap' | 'orange_gate' | null;
  /** Null on a train, and where a notice already says it. */
  frequency: Frequency | null;
}

export interface WalkInstruction extends WalkStep {
  /** Tells apart two stations of the same name. Null when their names differ. */
  operators: { from: BilingualName; to: BilingualName } | null;
  /** True for a last walk to a station of the same name, which the traveller may not need. */
  isOptional: boolean;
}

/** A whole leg that has no route: the traveller entered its fare, or its route is gone. */
interface OwnWayStep {
  kind: 'own_way';
  reason: 'own_fare' | 'unpriced';
}

export type Step =
  OwnWayStep | ObtainStep | BuyStopoverTicketStep | BuyStep | GateStep | DoorStep | RideInstruction | WalkInstruction;

/** A caveat that is shown on request. */
export type Tip =
  | 'ic_card'
  | 'child_ic_card'
  | 'bank_card'
  | 'no_bank_card'
  | 'arrived_by_ic_card'
  | 'combined_ticket'
  | 'qr_ticket'
  | 'passport'
  | 'no_gate';

export interface LegGuide {
  leg: EvaluatedLeg;
  steps: readonly Step[];
  /** What is still to book. Their tickets are those of the buy steps. */
  bookings: readonly Booking[];
  tips: readonly Tip[];
  /** True if `paysByIcCard` changes how any fare is paid. */
  hasIcChoice: boolean;
}

/** The same leg on a Nozomi or Mizuho, where nothing that the traveller holds rules it out. */
export interface NozomiOffer {
  train: BilingualName;
  /** Against the leg's own train, for one adult. */
  addedYen: number;
  savedMinutes: number;
  isEstimate: boolean;
  guide: LegGuide;
}

export interface RideGuide extends LegGuide {
  nozomiOffer: NozomiOffer | null;
}
