import * as v from 'valibot';

import { contentTextSchema, idListSchema, idPairSchema, idSchema, yenSchema } from './common';
import {
  addOnSchema,
  amountSchema,
  bandListSchema,
  createPairTableSchema,
  fareLinkSchema,
  tariffRevisionSchema,
} from './fares';

const fareScaleSchema = v.strictObject({
  /** A flat fare is one band without `upToKm`. */
  bands: bandListSchema,
  /** Final prices: no add-on applies to them. */
  specialFares: v.optional(createPairTableSchema(amountSchema)),
  addOns: v.optional(v.array(addOnSchema)),
  /** Each adds the band for the distance ridden on its `lineIds`. */
  distanceAddOns: v.optional(v.array(v.strictObject({ lineIds: idListSchema, bands: bandListSchema }))),
});
export type FareScale = v.InferOutput<typeof fareScaleSchema>;

const operatorRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  ...fareScaleSchema.entries,
  /** By line id. A stretch on such a line is priced on its own scale, and added to the rest of the same ticket. */
  lineScales: v.optional(v.record(idSchema, fareScaleSchema)),
  flatChildYen: v.optional(yenSchema),
  /** The `childIcYen` of every band and special fare. */
  flatChildIcYen: v.optional(yenSchema),
  /** An adult's IC card pays this much less than the paper fare. A child's pays half of that, rounded up to 10 yen. */
  icDiscountYen: v.optional(yenSchema),
});
export type OperatorRevision = v.InferOutput<typeof operatorRevisionSchema>;

const operatorTariffSchema = v.strictObject({
  id: idSchema,
  /** Displayed before "fare". */
  name: contentTextSchema,
  operatorId: idSchema,
  /** Restricts the tariff to these lines, which need a separate ticket from the operator's other lines. */
  lineIds: v.optional(idListSchema),
  /** True when JR sells one ticket for its own track on both sides of this railway (通過連絡運輸). */
  isJrThroughLine: v.optional(v.boolean()),
  acceptsIc: v.boolean(),
  /** The exceptions to `acceptsIc`. */
  nonIcStationIds: v.optional(idListSchema),
  /** True when a change of vehicle is free only with an IC card, so that cash pays a flat fare for each ride. */
  hasIcOnlyTransfers: v.optional(v.boolean()),
  /** The stops at which a change of tram is known to be free. Absent if every change is. */
  transferStationIds: v.optional(idListSchema),
  /** The stations at which a line has gates of its own, so that a change to or from it passes an exit gate. */
  separateGates: v.optional(v.array(v.strictObject({ lineId: idSchema, stationIds: idListSchema }))),
  /** Present if no source confirms that one of `separateGates` keeps a fare that exceeds the destination's. */
  gateFareEstimateReason: v.optional(contentTextSchema),
  /** Absent unless the gates are confirmed to take contactless bank cards. `{}` means every station. */
  bankCards: v.optional(
    v.strictObject({ onlyStationIds: v.optional(idListSchema), exceptStationIds: v.optional(idListSchema) }),
  ),
  /** Each link replaces any track between its stations. At 0 km, it makes them one station for a change of train. */
  links: v.optional(v.array(fareLinkSchema)),
  revisions: v.array(operatorRevisionSchema),
});
export type OperatorTariff = v.InferOutput<typeof operatorTariffSchema>;

const transferDiscountSchema = v.strictObject({
  label: contentTextSchema,
  tariffIds: idPairSchema,
  /** Station ids, in the order of `tariffIds`. */
  interchanges: v.array(idPairSchema),
  /** True when the two fares are those of the cheapest interchange, whichever is used. */
  usesCheapestInterchange: v.optional(v.boolean()),
  revisions: v.array(v.strictObject({ ...tariffRevisionSchema.entries, discountYen: yenSchema })),
});
export type TransferDiscount = v.InferOutput<typeof transferDiscountSchema>;

export const fileSchemas = {
  'tariffs/operators/*.json': operatorTariffSchema,
  'tariffs/transfer-discounts.json': v.array(transferDiscountSchema),
};
