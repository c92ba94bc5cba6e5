import * as v from 'valibot';

import { SEATS } from '@/constants/tripOptions';

import { monthDaySchema, yearlyPeriodSchema } from './calendars';
import {
  contentTextSchema,
  idListSchema,
  idPairSchema,
  idSchema,
  isoDateSchema,
  nameSchema,
  positiveIntegerSchema,
  revisionSchema,
} from './common';

/** The track of one line between two of its stations. On a loop, the shorter arc. */
const stretchSchema = v.strictObject({ lineId: idSchema, stationIds: idPairSchema });
export type StretchRecord = v.InferOutput<typeof stretchSchema>;

/** Another company's track, free only for a ride that starts and ends at two of `stationIds`, which are in line order. */
const passThroughSchema = v.strictObject({
  lineId: idSchema,
  stationIds: v.pipe(idListSchema, v.minLength(2)),
  /** Present when the ride must also connect with one of these lines. */
  onwardLineIds: v.optional(idListSchema),
});
export type PassThroughRecord = v.InferOutput<typeof passThroughSchema>;

/** A set of line sections: the union of the first four fields, minus `except`. */
const areaSchema = v.strictObject({
  /** The ids of shared areas under assets/content/passAreas. */
  areaIds: v.optional(idListSchema),
  /** Every section that these operators own, shinkansen included. */
  operatorIds: v.optional(idListSchema),
  lineIds: v.optional(idListSchema),
  stretches: v.optional(v.array(stretchSchema)),
  except: v.optional(v.array(stretchSchema)),
  passThroughs: v.optional(v.array(passThroughSchema)),
});
export type AreaRecord = v.InferOutput<typeof areaSchema>;

const sharedAreaSchema = v.strictObject({ id: idSchema, ...v.omit(areaSchema, ['except']).entries });
export type SharedAreaRecord = v.InferOutput<typeof sharedAreaSchema>;

const priceSchema = v.strictObject({
  ...revisionSchema.entries,
  seller: v.picklist(['official', 'agency', 'station']),
  adultYen: positiveIntegerSchema,
  childYen: positiveIntegerSchema,
  /** The number of independent sources that agree on `adultYen`. */
  sourceCount: positiveIntegerSchema,
  isChildPriceEstimated: v.optional(v.literal(true)),
  /** Why `isConfirmed` is false. Absent when the price was only not confirmed. */
  estimateReason: v.optional(contentTextSchema),
  /** Present on a price that can end at any time: the estimate reason while the product cannot be bought yet. */
  holdReason: v.optional(contentTextSchema),
});
export type PriceRecord = v.InferOutput<typeof priceSchema>;

/** One length, version or section of a pass or ticket. */
const productEntries = {
  /** Stored in users' trips, so it never changes. */
  id: idSchema,
  /** Consecutive calendar days. Legs have no times, so a product sold by the hour counts its whole days only. */
  days: positiveIntegerSchema,
  /** The last day on which it can start. */
  soldUntil: v.optional(isoDateSchema),
  /** The days of each year on which a seasonal product can start. */
  startSeason: v.optional(yearlyPeriodSchema),
  /** Present when it may have been withdrawn. A traveller can hold it, but no plan buys it. */
  isSaleUnconfirmed: v.optional(v.literal(true)),
  prices: v.pipe(v.array(priceSchema), v.nonEmpty()),
};

/** How the buyer gets what they use at the gate. */
const deliverySchema = v.variant('kind', [
  /** Paper, collected with a passport before the leg on which it is first used. */
  v.strictObject({
    kind: v.literal('collected'),
    stationIds: idListSchema,
    /** A plan relies on these only if `stationIds` is empty or the purchase is already bought. */
    unconfirmedStationIds: v.optional(idListSchema),
    /** Present when the issuer says that no other station hands it over. */
    isComplete: v.optional(v.literal(true)),
  }),
  /** Paper, on the day and where the ride starts. `machine` includes a ticket window or driver; `counter` takes a voucher. */
  v.strictObject({ kind: v.picklist(['machine', 'counter']) }),
  /** On the phone: a QR code for the gate's reader, or a screen to show to staff. */
  v.strictObject({ kind: v.picklist(['qr', 'screen']) }),
]);
export type Delivery = v.InferOutput<typeof deliverySchema>;

/** What a buyer needs to know about a pass or visitor ticket. */
const salesEntries = {
  id: idSchema,
  name: contentTextSchema,
  /** For the staff of a JR ticket office. Present when it pays for any part of a train that JR books. */
  nameJa: v.optional(nameSchema),
  summary: contentTextSchema,
  eligibility: v.picklist(['temporary_visitor', 'foreign_passport', 'anyone']),
  whereSold: contentTextSchema,
  url: v.pipe(v.string(), v.url(), v.startsWith('https://')),
  delivery: deliverySchema,
  notes: v.optional(v.array(contentTextSchema)),
};

const passProductSchema = v.strictObject({
  ...productEntries,
  hours: v.optional(positiveIntegerSchema),
  /** Absent when the product can start on any day. */
  dayType: v.optional(v.picklist(['weekday', 'weekend_or_holiday'])),
  /** Days of each year on which it can start whatever its `dayType`. */
  extraMonthDays: v.optional(v.array(monthDaySchema)),
});
export type PassProductRecord = v.InferOutput<typeof passProductSchema>;

const passSchema = v.strictObject({
  ...salesEntries,
  scope: v.picklist(['national', 'regional', 'city', 'private']),
  /** Two passes that share an issuer cannot be valid on the same day. */
  issuerIds: idListSchema,
  area: areaSchema,
  /** Sections that count only on a train that runs through from or to another operator. */
  throughTrainArea: v.optional(areaSchema),
  /** Track that can be ridden once in each direction, listed in the outbound direction. */
  roundTrip: v.optional(v.array(stretchSchema)),
  /** Present when it pays the Miyajima visitor tax on its ferry. */
  includesVisitorTax: v.optional(v.literal(true)),
  /** Present when it can be used on only so many of a product's `days`, which need not be consecutive. */
  maxTravelDays: v.optional(positiveIntegerSchema),
  /** Trains on which the pass pays nothing. */
  excludedTrainIds: v.optional(idListSchema),
  /** On any other train or seat in its area, the pass pays the base fare only. */
  surcharges: v.strictObject({
    /** The highest seat class included. */
    seat: v.picklist(SEATS),
    /** Absent when every train is included. */
    onlyTrainIds: v.optional(idListSchema),
    exceptTrainIds: v.optional(idListSchema),
    /** Present when the inbound ride of `roundTrip` includes no surcharge. */
    isOutboundOnly: v.optional(v.literal(true)),
    /** Trains that need the pass holders' Nozomi and Mizuho ticket. */
    nozomiTicketTrainIds: v.optional(idListSchema),
  }),
  /** Absent when reservations are unlimited. */
  reservations: v.optional(
    v.strictObject({
      /** The number of free reserved seats, one per train. */
      limit: positiveIntegerSchema,
      /** The price of each further reservation. Absent when the full surcharge is due. */
      feeYen: v.optional(positiveIntegerSchema),
      feeYenByTrainId: v.optional(v.record(idSchema, positiveIntegerSchema)),
    }),
  ),
  products: v.pipe(v.array(passProductSchema), v.nonEmpty()),
});
export type PassRecord = v.InferOutput<typeof passSchema>;

/** Some stations, or every station of a JR city zone. */
const ticketEndSchema = v.union([
  v.strictObject({ stationIds: idListSchema }),
  v.strictObject({ cityZoneId: idSchema }),
]);
export type TicketEndRecord = v.InferOutput<typeof ticketEndSchema>;

/** A one-way product is valid in either direction. A round trip starts at `from` and returns within `days`. */
const ticketProductSchema = v.strictObject({
  ...productEntries,
  /** Tells apart the products of a ticket that is sold for several sections. */
  section: v.optional(contentTextSchema),
  isRoundTrip: v.optional(v.literal(true)),
  from: ticketEndSchema,
  /** Absent when it can be any station of the ticket's area. */
  to: v.optional(ticketEndSchema),
});
export type TicketProductRecord = v.InferOutput<typeof ticketProductSchema>;

const visitorTicketSchema = v.strictObject({
  ...salesEntries,
  /**
   * It pays for ordinary seats on these trains, and for connections without a surcharge inside `area`. Absent on a
   * ticket for the bus, boat or ropeway that `area` names.
   */
  trainIds: v.optional(idListSchema),
  area: areaSchema,
  products: v.pipe(v.array(ticketProductSchema), v.nonEmpty()),
});
export type VisitorTicketRecord = v.InferOutput<typeof visitorTicketSchema>;

export const fileSchemas = {
  'passAreas/*.json': sharedAreaSchema,
  'passes/*.json': passSchema,
  'visitorTickets/*.json': visitorTicketSchema,
};
