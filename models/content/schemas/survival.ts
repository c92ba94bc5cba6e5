import * as v from 'valibot';

import { contentTextSchema, idListSchema, idSchema, nameSchema } from './common';

/** In a phrase or a response, every text may hold the slots of utils/phraseSlots.ts. */
const bilingualTextSchema = v.strictObject({ en: contentTextSchema, ja: nameSchema });

const phraseSchema = v.strictObject({
  /** Stored in users' data, so it never changes. */
  id: idSchema,
  ...bilingualTextSchema.entries,
  romaji: nameSchema,
  /** Keys of answers.json. */
  answerIds: v.optional(idListSchema),
});
export type PhraseRecord = v.InferOutput<typeof phraseSchema>;

/** One language's Japanese for the phrases that ask staff for a language, by phrase id. */
const languageRequestsSchema = v.strictObject({
  locale: nameSchema,
  phrases: v.record(idSchema, v.pick(phraseSchema, ['ja', 'romaji'])),
});
export type LanguageRequestsRecord = v.InferOutput<typeof languageRequestsSchema>;

const answerSchema = v.strictObject({
  ...bilingualTextSchema.entries,
  /** Keys of responses.json. Present when the answer asks the traveller something. */
  responseIds: v.optional(v.pipe(idListSchema, v.nonEmpty())),
});
export type AnswerRecord = v.InferOutput<typeof answerSchema>;

const guideStepSchema = v.strictObject({
  title: contentTextSchema,
  text: contentTextSchema,
  phraseIds: idListSchema,
  /** The emergency number that the step says to call. */
  numberId: v.optional(idSchema),
  /** Replaces the number's general request to make the call with one that says what is needed. */
  requestPhraseId: v.optional(idSchema),
});
export type GuideStep = v.InferOutput<typeof guideStepSchema>;

const guideSchema = v.strictObject({
  /** Stored in users' data, so it never changes. */
  id: idSchema,
  title: contentTextSchema,
  /** The emergency numbers screen links to the guide. */
  isFirstAid: v.optional(v.literal(true)),
  /** The one thing to know before the first step. */
  keyPoint: contentTextSchema,
  /** Users' data stores step indexes, so a new step is only ever appended. */
  steps: v.pipe(v.array(guideStepSchema), v.nonEmpty()),
  notes: v.array(contentTextSchema),
});
export type GuideRecord = v.InferOutput<typeof guideSchema>;

const categorySchema = v.strictObject({
  id: v.picklist([
    'lost-ticket',
    'gate-problem',
    'wrong-train',
    'missed-stop',
    'lost-belongings',
    'tickets-and-seats',
    'delays-and-disasters',
    'asking-for-help',
    'medical',
  ]),
  title: contentTextSchema,
  guides: v.array(guideSchema),
  phrases: v.array(phraseSchema),
});
export type CategoryRecord = v.InferOutput<typeof categorySchema>;

const signSchema = v.strictObject({
  ...bilingualTextSchema.entries,
  romaji: nameSchema,
  note: v.optional(contentTextSchema),
});
export type Sign = v.InferOutput<typeof signSchema>;

const signGroupSchema = v.strictObject({ title: contentTextSchema, signs: v.array(signSchema) });
export type SignGroup = v.InferOutput<typeof signGroupSchema>;

const emergencyNumberSchema = v.strictObject({
  id: idSchema,
  /** True for a line that sends no help. */
  isForAdvice: v.boolean(),
  title: contentTextSchema,
  displayNumber: nameSchema,
  /** The part of the `tel:` URL after the scheme. */
  dialNumber: v.pipe(v.string(), v.regex(/^\+?\d+$/)),
  description: contentTextSchema,
  /** The phrase that asks someone else to make the call. */
  requestPhraseId: idSchema,
});
export type EmergencyNumber = v.InferOutput<typeof emergencyNumberSchema>;

/** Words or expressions, separated by commas. */
const expressionListSchema = v.pipe(v.string(), v.regex(/^[^,+]+(, [^,+]+)*$/));

/**
 * Alternatives, separated by commas. Each is one or more expressions joined by " + ", which must all be in the query, or
 * "=" and an expression, which must be the whole query.
 */
const patternListSchema = v.pipe(v.string(), v.regex(/^[^,+]+((, | \+ )[^,+]+)*$/));

const vocabularySchema = v.strictObject({
  /** Words that are removed first, so that they may occur inside any expression. */
  fillers: expressionListSchema,
  /** Expressions that may be part of a synonym or a pattern, but are not search terms. */
  ignored: expressionListSchema,
  /** Terms that say whom a query is about, which says little of what is wrong. */
  people: expressionListSchema,
  /** Irregular forms and variant spellings, by the word that replaces them inside any expression. */
  wordForms: v.record(nameSchema, expressionListSchema),
  /** Each list becomes one term. The longest expression wins, so "passed out" never matches "pass". */
  synonyms: v.array(expressionListSchema),
  /** Terms that are added to a query that matches their patterns: "jacket" implies "belongings". */
  implications: v.record(nameSchema, patternListSchema),
});
export type Vocabulary = v.InferOutput<typeof vocabularySchema>;

/** The search.json of a language under assets/locales. English has a file for each entry. */
export const searchFileSchema = v.strictObject({
  vocabulary: vocabularySchema,
  keywords: v.record(nameSchema, expressionListSchema),
  emergencies: v.record(nameSchema, patternListSchema),
});

export const fileSchemas = {
  'survival/categories/*.json': categorySchema,
  'survival/languageRequests/*.json': languageRequestsSchema,
  'survival/answers.json': v.record(idSchema, answerSchema),
  'survival/responses.json': v.record(idSchema, bilingualTextSchema),
  'survival/signs.json': v.array(signGroupSchema),
  'survival/numbers.json': v.array(emergencyNumberSchema),
  'survival/search/en/words.json': vocabularySchema,
  'survival/search/en/keywords.json': searchFileSchema.entries.keywords,
  'survival/search/en/emergencies.json': searchFileSchema.entries.emergencies,
};
