/** Distances are integer tenths of a km. */
import * as v from 'valibot';

import { contentTextSchema, idListSchema, idPairSchema, idSchema, nameSchema, positiveIntegerSchema } from './common';

/** The ids of stations, lines and services are stored in users' trips, so they never change. */
export const namedRecordSchema = v.strictObject({ id: idSchema, nameEn: nameSchema, nameJa: nameSchema });

const operatorSchema = v.strictObject({
  ...namedRecordSchema.entries,
  /** `jr` is the six JR railways, which share one fare system. JR's ferry and buses are `other`. */
  group: v.picklist(['jr', 'subway', 'other']),
});
export type Operator = v.InferOutput<typeof operatorSchema>;

const areaSchema = v.picklist([
  'tokyo',
  'airports',
  'kansai',
  'kyoto',
  'osaka',
  'hiroshima',
  'hokkaido',
  'tohoku',
  'kanto',
  'chubu',
  'chugoku',
  'shikoku',
  'kyushu',
  'okinawa',
]);

const stationSchema = v.strictObject({
  ...namedRecordSchema.entries,
  /** The name in hiragana. */
  reading: v.pipe(v.string(), v.regex(/^[ぁ-ゖー・]+$/)),
  lat: v.pipe(v.number(), v.minValue(24), v.maxValue(46)),
  lon: v.pipe(v.number(), v.minValue(122), v.maxValue(146)),
  area: areaSchema,
});
export type StationRecord = v.InferOutput<typeof stationSchema>;

const prefectureSchema = v.strictObject({ prefecture: nameSchema, stations: v.array(stationSchema) });
export type PrefectureRecord = v.InferOutput<typeof prefectureSchema>;

/** The kind of vehicle, which decides how to board and pay. A `boat` is a fast or sightseeing one. */
export const serviceModeSchema = v.picklist([
  'rail',
  'tram',
  'funicular',
  'ropeway',
  'local_bus',
  'highway_bus',
  'airport_bus',
  'ferry',
  'boat',
]);
export type ServiceMode = v.InferOutput<typeof serviceModeSchema>;

/** The modes beyond `ServiceMode` are kinds of `rail`. */
const lineModeSchema = v.picklist([
  ...serviceModeSchema.options,
  'shinkansen',
  'mini_shinkansen',
  'subway',
  'monorail',
  'guideway',
]);
export type LineMode = v.InferOutput<typeof lineModeSchema>;

/** `operatorId`, `isLocalClass` and `isInOsakaZone` describe the track from the previous stop to this one. */
const stopSchema = v.strictObject({
  stationId: idSchema,
  /** Operating distance from the line's first stop. */
  tenthsKm: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** Fare-calculation distance from the line's first stop. Defaults to `tenthsKm`. */
  fareTenthsKm: v.optional(positiveIntegerSchema),
  /** The station number on this line, such as "JY17". */
  number: v.optional(v.pipe(v.string(), v.regex(/^[A-Za-z]*\d+(-\d|[A-Z])?$/))),
  /** Defaults to the line's `operatorId`. */
  operatorId: v.optional(idSchema),
  isLocalClass: v.optional(v.boolean()),
  isInOsakaZone: v.optional(v.boolean()),
  /** Absent when `tenthsKm` was read in a source. */
  kmBasis: v.optional(v.picklist(['recalled', 'estimated'])),
});
export type StopRecord = v.InferOutput<typeof stopSchema>;

const lineSchema = v.strictObject({
  ...namedRecordSchema.entries,
  operatorId: idSchema,
  mode: lineModeSchema,
  color: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
  /** A loop repeats its first station as its last stop. */
  isLoop: v.optional(v.boolean()),
  /** Vehicles run only in the order of `stops`. */
  isOneWay: v.optional(v.boolean()),
  stops: v.pipe(v.array(stopSchema), v.minLength(2)),
});
export type LineRecord = v.InferOutput<typeof lineSchema>;

const walkSchema = v.strictObject({
  stationIds: idPairSchema,
  meters: positiveIntegerSchema,
  /** The operator whose ticket holds across the walk, or the two whose transfer discount does. */
  throughFareOperatorIds: v.optional(idListSchema),
});
export type WalkRecord = v.InferOutput<typeof walkSchema>;

/** Platforms that are a long walk from the other platforms of their station. */
const remotePlatformSchema = v.strictObject({
  stationId: idSchema,
  /** A train uses these platforms if its line is in `lineIds` or its service is in `serviceIds`. */
  lineIds: v.optional(idListSchema),
  serviceIds: v.optional(idListSchema),
  meters: positiveIntegerSchema,
  note: contentTextSchema,
});
export type RemotePlatformRecord = v.InferOutput<typeof remotePlatformSchema>;

export const fileSchemas = {
  'operators.json': v.array(operatorSchema),
  'stations/*.json': prefectureSchema,
  'lines/*.json': lineSchema,
  'transfers.json': v.strictObject({ remotePlatforms: v.array(remotePlatformSchema), walks: v.array(walkSchema) }),
};
