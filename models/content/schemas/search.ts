import * as v from 'valibot';

import { nameSchema } from './common';

const genericWordSchema = v.strictObject({
  /** In English and lower case. */
  word: nameSchema,
  /**
   * What the word does beside a name. `filler` and `neutral` change nothing, and a name may omit a `filler`. `station`
   * asks for a station. `sight` and `area` name a type of place: "Okazaki Castle" is not Okazaki. A `sight` word can
   * describe a sight, and an `area` word a resort or region too.
   */
  role: v.picklist(['filler', 'neutral', 'station', 'sight', 'area']),
  synonyms: v.optional(v.array(nameSchema)),
});
export type GenericWord = v.InferOutput<typeof genericWordSchema>;

/** Korean translates this ending of a name whose `nameEn` includes `english`. */
const koreanSuffixSchema = v.strictObject({ english: nameSchema, readings: v.array(nameSchema), korean: nameSchema });
export type KoreanSuffix = v.InferOutput<typeof koreanSuffixSchema>;

const replacementsSchema = v.record(nameSchema, nameSchema);

export const fileSchemas = {
  'searchVariants/chineseWords.json': replacementsSchema,
  'searchVariants/genericWords.json': v.array(genericWordSchema),
  'searchVariants/hanCharacters.json': replacementsSchema,
  'searchVariants/hangulSyllables.json': replacementsSchema,
  'searchVariants/koreanSuffixes.json': v.array(koreanSuffixSchema),
  'searchVariants/transliterations.json': replacementsSchema,
  'translatedNames/rules/hanForms.json': v.record(nameSchema, replacementsSchema),
  /** By `nameJa`, or by name id where that is ambiguous: the name to display, then other names to search. */
  'translatedNames/*.json': v.record(nameSchema, v.tupleWithRest([nameSchema], nameSchema)),
};
