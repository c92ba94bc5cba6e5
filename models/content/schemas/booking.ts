import * as v from 'valibot';

import { SEATS } from '@/constants/tripOptions';

import {
  contentTextSchema,
  idListSchema,
  idSchema,
  isoDateSchema,
  nameSchema,
  periodSchema,
  positiveIntegerSchema,
  provenanceSchema,
  revisionSchema,
} from './common';
import { createPairTableSchema } from './fares';

/** `HH:MM`, Japan time. */
const timeSchema = v.pipe(v.string(), v.isoTime());

/** When sales start, counted back from the first day of use. `isConfirmed` is false for a recalled rule. */
const openingRuleSchema = v.union([
  v.strictObject({ monthsAhead: positiveIntegerSchema, time: v.optional(timeSchema), isConfirmed: v.boolean() }),
  v.strictObject({ daysAhead: positiveIntegerSchema, isConfirmed: v.boolean() }),
]);
export type OpeningRule = v.InferOutput<typeof openingRuleSchema>;

/**
 * A site that sells seats on the lines `lineIds` and on those of `operatorIds`. The first that matches a ride applies.
 * `isConfirmed` is false when no source says that it sells them.
 */
const sellerSchema = v.strictObject({
  ...provenanceSchema.entries,
  id: idSchema,
  name: contentTextSchema,
  url: v.pipe(v.string(), v.url(), v.startsWith('https://')),
  lineIds: v.optional(idListSchema),
  operatorIds: v.optional(idListSchema),
  /** What the gate reads in place of paper. An e-ticket always includes the base fare, and no connecting train. */
  eTicket: v.optional(v.picklist(['qr_or_ic_card', 'ic_card'])),
  opening: v.optional(openingRuleSchema),
  note: v.optional(contentTextSchema),
});
export type Seller = v.InferOutput<typeof sellerSchema>;

/** What is known of buying some passes or visitor tickets, beyond what their `delivery` implies. */
const productSalesSchema = v.strictObject({
  ...provenanceSchema.entries,
  familyIds: idListSchema,
  opening: v.optional(openingRuleSchema),
  collectionNote: v.optional(contentTextSchema),
  /** Present when its train seats can be reserved online. Without `sellerId`, that is on the product's own site. */
  onlineSeats: v.optional(
    v.strictObject({ sellerId: v.optional(idSchema), hasFee: v.optional(v.literal(true)), note: contentTextSchema }),
  ),
  /** How a holder books a bus, where that differs from buying a ticket. */
  busNoteByFamilyId: v.optional(v.record(idSchema, contentTextSchema)),
});
export type ProductSales = v.InferOutput<typeof productSalesSchema>;

/** A JR counter that hands over passes. */
const counterSchema = v.strictObject({
  ...provenanceSchema.entries,
  stationIds: idListSchema,
  closingTime: timeSchema,
});
export type Counter = v.InferOutput<typeof counterSchema>;

/** The one entry without `stationIds` applies to every other station. */
const icCardOutletSchema = v.strictObject({
  ...provenanceSchema.entries,
  stationIds: v.optional(idListSchema),
  note: contentTextSchema,
});
export type IcCardOutlet = v.InferOutput<typeof icCardOutletSchema>;

/** Trains and buses to book on the day that sales open. */
const sellOutSchema = v.strictObject({
  ...provenanceSchema.entries,
  trainIds: v.optional(idListSchema),
  lineIds: v.optional(idListSchema),
  note: contentTextSchema,
});
export type SellOut = v.InferOutput<typeof sellOutSchema>;

const baggageSchema = v.strictObject({
  /** On these lines, a bag whose three sides total more than `overCm` needs a special seat, or else costs `feeYen`. */
  oversized: v.strictObject({
    ...provenanceSchema.entries,
    lineIds: idListSchema,
    overCm: positiveIntegerSchema,
    feeYen: positiveIntegerSchema,
  }),
  forwarding: v.strictObject({ ...provenanceSchema.entries, note: contentTextSchema }),
});
export type BaggageRules = v.InferOutput<typeof baggageSchema>;

const advanceProductSchema = v.strictObject({
  name: nameSchema,
  /** The last day of sale, counted back from the ride. */
  daysAhead: positiveIntegerSchema,
  /** The smallest and largest party, inclusive. */
  travellerCountRange: v.optional(v.strictTuple([positiveIntegerSchema, positiveIntegerSchema])),
  /** `fares` are for one adult, base fare included, in either direction. */
  offers: v.array(
    v.strictObject({
      seat: v.picklist(SEATS),
      condition: contentTextSchema,
      fares: createPairTableSchema(positiveIntegerSchema),
    }),
  ),
});
export type AdvanceProduct = v.InferOutput<typeof advanceProductSchema>;

/** One revision of a seller's advance fares. */
const advanceTariffSchema = v.strictObject({
  ...revisionSchema.entries,
  sellerId: idSchema,
  /** A later ride's fare reads "about". */
  pricesKnownUntil: isoDateSchema,
  /** Sales end at this time on their last day. */
  closingTime: timeSchema,
  blackouts: v.array(periodSchema),
  /** After this date, the long holidays stand in for `blackouts`. */
  blackoutsKnownUntil: isoDateSchema,
  /** By the id of a station without listed fares, the station whose fares it is recalled to share. */
  assumedFareStationIds: v.record(idSchema, idSchema),
  products: v.array(advanceProductSchema),
});
export type AdvanceTariff = v.InferOutput<typeof advanceTariffSchema>;

export const fileSchemas = {
  'booking/advanceFares.json': v.array(advanceTariffSchema),
  'booking/baggage.json': baggageSchema,
  'booking/counters.json': v.array(counterSchema),
  'booking/icCardOutlets.json': v.array(icCardOutletSchema),
  'booking/productSales.json': v.array(productSalesSchema),
  'booking/sellers.json': v.array(sellerSchema),
  'booking/sellOuts.json': v.array(sellOutSchema),
};
