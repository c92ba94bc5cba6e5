import * as v from 'valibot';

import { contentTextSchema, idSchema, nameSchema } from './common';

const placeNameSchema = v.strictObject({
  nameEn: nameSchema,
  nameJa: nameSchema,
  /** `nameJa` in hiragana. */
  reading: v.pipe(v.string(), v.regex(/^[\u3041-\u3096ー]+$/)),
});
/** The names of a station, place or prefecture. */
export type PlaceName = v.InferOutput<typeof placeNameSchema>;

const onwardModeSchema = v.picklist(['bus', 'ferry', 'ropeway', 'train', 'flight']);
export type OnwardMode = v.InferOutput<typeof onwardModeSchema>;

const placeSchema = v.strictObject({
  /** Stored in users' trips, so it never changes. */
  id: idSchema,
  /** A traveller stays in a city, resort or region, or at an airport. A district or a sight is visited from a base. */
  kind: v.picklist(['city', 'resort', 'region', 'airport', 'district', 'sight']),
  ...placeNameSchema.entries,
  /** The place's own position, not its station's. */
  lat: v.pipe(v.number(), v.minValue(24), v.maxValue(46)),
  lon: v.pipe(v.number(), v.minValue(122), v.maxValue(146)),
  /** A city or resort contains the stations of its prefecture within this distance of its position. */
  radiusKm: v.optional(v.pipe(v.number(), v.gtValue(0))),
  /** The most useful station first. Any of them serves the place. */
  stationIds: v.tupleWithRest([idSchema], idSchema),
  /** Present when the network does not hold the last stretch: the mode that continues from the stations. */
  onward: v.optional(onwardModeSchema),
  /** True for a place in many itineraries. It ranks ahead of its namesakes. */
  isMajor: v.optional(v.literal(true)),
  /** English and Japanese nicknames, codes and other spellings. They are searched, never displayed. */
  aliases: v.optional(v.array(nameSchema)),
  note: v.optional(contentTextSchema),
});
export type Place = v.InferOutput<typeof placeSchema>;

export const fileSchemas = {
  'places/*.json': v.array(placeSchema),
  /** `id` is a station's `prefecture`. */
  'prefectures.json': v.array(v.strictObject({ id: nameSchema, ...placeNameSchema.entries })),
  'stationHints.json': v.record(idSchema, contentTextSchema),
};
