import * as v from 'valibot';

import {
  idListSchema,
  idPairSchema,
  idSchema,
  nameSchema,
  positiveIntegerSchema,
  provenanceSchema,
  yenSchema,
} from './common';
import {
  addOnSchema,
  amountSchema,
  bandListSchema,
  createPairTableSchema,
  fareLinkSchema,
  lineRangeSchema,
  tariffRevisionSchema,
} from './fares';

/** A fixed price where converting local-line km tips a ride into the next band. Both distances are rounded up. */
const conversionFareSchema = v.strictObject({
  fareKm: positiveIntegerSchema,
  /** Absent when any operating distance matches. */
  operatingKm: v.optional(positiveIntegerSchema),
  isLocalOnly: v.optional(v.boolean()),
  yen: yenSchema,
});

const tableRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  trunkBands: bandListSchema,
  /** Absent for a company that prices local lines on `trunkBands`, by their converted distance. */
  localBands: v.optional(bandListSchema),
  conversionFares: v.optional(v.array(conversionFareSchema)),
});
export type JrTableRevision = v.InferOutput<typeof tableRevisionSchema>;

const tableSchema = v.strictObject({
  id: idSchema,
  operatorIds: idListSchema,
  revisions: v.array(tableRevisionSchema),
});
export type JrTable = v.InferOutput<typeof tableSchema>;

/** Final prices for rides along the direct line between two stations. */
const specialFareRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  /** These apply only to a ride that is wholly by shinkansen. */
  shinkansenFares: createPairTableSchema(amountSchema),
  fares: createPairTableSchema(amountSchema),
});
export type SpecialFareRevision = v.InferOutput<typeof specialFareRevisionSchema>;

const addOnRevisionSchema = v.strictObject({ ...tariffRevisionSchema.entries, addOns: v.array(addOnSchema) });
export type AddOnRevision = v.InferOutput<typeof addOnRevisionSchema>;

const barrierFreeRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  yen: yenSchema,
  /** A ride pays the charge if all of its stations are listed. */
  stationIds: idListSchema,
  /** The first station outside the area on each line that leaves it. */
  outerStationIds: idListSchema,
});
export type BarrierFreeRevision = v.InferOutput<typeof barrierFreeRevisionSchema>;

/** Trunk-line track between two stations that no line lists as adjacent stops. */
const jrFareLinkSchema = v.strictObject({
  ...fareLinkSchema.entries,
  operatorId: idSchema,
  isInOsakaZone: v.optional(v.boolean()),
});
export type JrFareLink = v.InferOutput<typeof jrFareLinkSchema>;

const routeRulesSchema = v.strictObject({
  ...provenanceSchema.entries,
  /** A route between `stationIds` through `detourStationId` is charged by the shortest route between them. */
  fixedRoutes: v.array(v.strictObject({ stationIds: idPairSchema, detourStationId: idSchema })),
  /**
   * Riding from the junction to the turn station and back is free for a ticket that passes through the junction or,
   * with `isFreeAtTicketEnd`, ends there. For one turn station, list the longest first.
   */
  doubleBacks: v.array(
    v.strictObject({
      junctionStationId: idSchema,
      turnStationId: idSchema,
      isFreeAtTicketEnd: v.optional(v.boolean()),
    }),
  ),
  /** On the track of `operatorId` between these stations, the shortest way is charged whichever is ridden. */
  centralTokyo: v.strictObject({ operatorId: idSchema, stationIds: idListSchema }),
  /** A ticket that ends at `stationId` and reaches `whenReachingStationId` is measured from an adjacent station. */
  endShifts: v.array(
    v.strictObject({ stationId: idSchema, measuredFromStationId: idSchema, whenReachingStationId: idSchema }),
  ),
  /** Stations that a line passes only for fare purposes, as the Sanyo Shinkansen passes Osaka. */
  links: v.array(jrFareLinkSchema),
});
export type RouteRules = v.InferOutput<typeof routeRulesSchema>;

const suburbanAreaSchema = v.strictObject({
  id: idSchema,
  ...provenanceSchema.entries,
  lines: v.array(lineRangeSchema),
  links: v.array(jrFareLinkSchema),
});
export type SuburbanAreaRecord = v.InferOutput<typeof suburbanAreaSchema>;

const cityZoneSchema = v.strictObject({
  id: idSchema,
  nameEn: nameSchema,
  /** The name printed on a ticket, such as 東京都区内. */
  nameJa: nameSchema,
  /** The zone applies when the operating distance from the city's center is over `overKm` and at most `upToKm`. */
  overKm: positiveIntegerSchema,
  upToKm: v.optional(positiveIntegerSchema),
  stationIds: idListSchema,
});
export type CityZone = v.InferOutput<typeof cityZoneSchema>;

const zonedCitySchema = v.strictObject({
  centerStationId: idSchema,
  /** Replaces the center for a route that leaves the city by shinkansen from this station. */
  shinkansenCenterStationId: v.optional(idSchema),
  /** Stations outside the zones that a route may pass without leaving the city. */
  passThroughStationIds: v.optional(idListSchema),
  zones: v.array(cityZoneSchema),
});
export type ZonedCityRecord = v.InferOutput<typeof zonedCitySchema>;

export const fileSchemas = {
  'tariffs/jr/tables/*.json': tableSchema,
  'tariffs/jr/special-fares.json': v.array(specialFareRevisionSchema),
  'tariffs/jr/add-ons.json': v.array(addOnRevisionSchema),
  'tariffs/jr/barrier-free-charge.json': v.array(barrierFreeRevisionSchema),
  'tariffs/jr/route-rules.json': routeRulesSchema,
  'tariffs/jr/suburban-areas/*.json': suburbanAreaSchema,
  'tariffs/jr/city-zones.json': v.strictObject({ ...provenanceSchema.entries, cities: v.array(zonedCitySchema) }),
};
