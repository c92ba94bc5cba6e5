import * as v from 'valibot';

import { SEATS } from '@/constants/tripOptions';

import { holidayPeakSchema } from './calendars';
import {
  contentTextSchema,
  idListSchema,
  idPairSchema,
  idSchema,
  periodSchema,
  positiveIntegerSchema,
  provenanceSchema,
  yenSchema,
} from './common';
import { amountSchema, bandListSchema, createPairTableSchema, tariffRevisionSchema } from './fares';

export interface RevisedRecord<Row> {
  id: string;
  revisions: Row[];
}

const createRevisedRecordSchema = (rowSchema: v.GenericSchema) =>
  v.strictObject({ id: idSchema, revisions: v.array(rowSchema) });

const yenByPairSchema = createPairTableSchema(yenSchema);

/** `isConfirmed` is false when the choice of the train's surcharge table is recalled. */
const trainSchema = v.strictObject({
  /** The `trainId` of its services. */
  id: idSchema,
  ...provenanceSchema.entries,
  seats: v.array(v.picklist(SEATS)),
  /** Dates on which the train has no unreserved cars. */
  allReservedPeriods: v.optional(v.array(periodSchema)),
  /** The holidays in which that is expected again, once the published periods have run out. */
  allReservedPeaks: v.optional(v.array(holidayPeakSchema)),
  /**
   * A limited express's table for each fare system: `jr` or an operator id. A through train omits a fare system whose
   * part is included in another's surcharge. Absent on a shinkansen.
   */
  expressTableIds: v.optional(v.record(idSchema, idSchema)),
  /** Absent on a train with one price all year. */
  calendarId: v.optional(idSchema),
  /** The Green charge on JR track. Required when `seats` includes `green`. */
  greenChargeId: v.optional(idSchema),
  /** True when a reserved or Green seat pays the shinkansen table's `fastAddOnYen`. */
  hasFastAddOn: v.optional(v.boolean()),
});
export type Train = v.InferOutput<typeof trainSchema>;

/** The direction in which half of an adult's price is rounded to 10 yen. */
const childRoundingSchema = v.picklist(['up', 'down']);
export type ChildRounding = v.InferOutput<typeof childRoundingSchema>;

const expressRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  childRounding: childRoundingSchema,
  /** The part of a band's price that an unreserved or Green ticket does not pay. Defaults to 0. */
  seatFeeYen: v.optional(yenSchema),
  /** What a railway other than JR adds for a Green seat on its part of a through train. */
  flatGreenCharge: v.optional(amountSchema),
  /** A reserved seat in the regular season, by operating distance. */
  bands: bandListSchema,
  /** Each replaces `bands` for `seat` on a ride between two of `stationIds`, if one of its own bands matches. */
  stretchRates: v.optional(
    v.array(
      v.strictObject({ stationIds: idListSchema, seat: v.picklist(['unreserved', 'reserved']), bands: bandListSchema }),
    ),
  ),
});
export type ExpressRevision = v.InferOutput<typeof expressRevisionSchema>;

/** `rows[id][i]` is the value between station `id` and `stationIds[i]`. A branch omits the rows of its main line. */
const triangularMatrixSchema = v.strictObject({
  /** In line order. */
  stationIds: idListSchema,
  rows: v.record(idSchema, v.array(yenSchema)),
});
export type TriangularMatrix = v.InferOutput<typeof triangularMatrixSchema>;

const shinkansenRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  seatFeeYen: yenSchema,
  /** A ticket that passes both of these stations contains two seat fees. */
  secondSeatFeeStationIds: v.optional(idPairSchema),
  /** The Green charge is due separately on each side of this station. */
  greenSplitStationId: v.optional(idSchema),
  /** A reserved seat on a standard train in the regular season. */
  reservedYen: triangularMatrixSchema,
  /** The pairs whose unreserved price is not `reservedYen` less its seat fees. */
  specialUnreservedYen: v.optional(yenByPairSchema),
  /** Lists only the stations where a train with `hasFastAddOn` calls. */
  fastAddOnYen: v.optional(triangularMatrixSchema),
  unconfirmedPairs: v.optional(createPairTableSchema(v.boolean())),
});
export type ShinkansenRevision = v.InferOutput<typeof shinkansenRevisionSchema>;

const greenChargeRevisionSchema = v.strictObject({ ...tariffRevisionSchema.entries, bands: bandListSchema });
export type GreenChargeRevision = v.InferOutput<typeof greenChargeRevisionSchema>;

/** A change between a limited express and a shinkansen that is sold as one discounted surcharge. */
const expressConnectionSchema = v.strictObject({
  stationId: idSchema,
  trainIds: idListSchema,
  /** The shinkansen ride must start and end at these stations. */
  shinkansenStationIds: idListSchema,
  revisions: v.array(
    v.strictObject({
      ...tariffRevisionSchema.entries,
      percent: positiveIntegerSchema,
      extraYen: v.optional(yenByPairSchema),
    }),
  ),
});
export type ExpressConnection = v.InferOutput<typeof expressConnectionSchema>;

/** A rise whose full table is unpublished. Once it is published, a revision of that table replaces this record. */
const announcedRiseSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  charge: v.picklist(['fast_add_on', 'green']),
  trainIds: idListSchema,
  lineIds: idListSchema,
  knownRiseYen: yenByPairSchema,
  /** Displayed for an affected pair that `knownRiseYen` lacks. */
  estimateReason: contentTextSchema,
});
export type AnnouncedRise = v.InferOutput<typeof announcedRiseSchema>;

const nozomiTicketSchema = v.strictObject({
  trainIds: idListSchema,
  revisions: v.array(
    v.strictObject({
      ...tariffRevisionSchema.entries,
      /** Each side of this station is priced separately. */
      splitStationId: idSchema,
      unconfirmedLineIds: idListSchema,
    }),
  ),
});
export type NozomiTicketRecord = v.InferOutput<typeof nozomiTicketSchema>;

export const fileSchemas = {
  'trains/*.json': trainSchema,
  'tariffs/expresses/*.json': createRevisedRecordSchema(expressRevisionSchema),
  'tariffs/shinkansen/*.json': createRevisedRecordSchema(shinkansenRevisionSchema),
  'tariffs/green-charges.json': v.array(createRevisedRecordSchema(greenChargeRevisionSchema)),
  'tariffs/express-connections.json': v.array(expressConnectionSchema),
  'tariffs/announced-rises.json': v.array(announcedRiseSchema),
  'tariffs/nozomi-ticket.json': nozomiTicketSchema,
};
