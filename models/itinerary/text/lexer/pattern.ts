import type { Meaning, Tag, TimeReference } from './types';

/** Replaces the characters that an earlier pattern has matched. */
export const MASK = '\0';

/** The whole match, then each capturing group. */
export type Groups = readonly (string | undefined)[];

export interface Pattern {
  regExp: RegExp;
  /** Returning null leaves the text to later patterns. */
  read: (groups: Groups) => Meaning | null;
}

export function createPattern(source: string, read: Pattern['read']): Pattern {
  return { regExp: new RegExp(source, 'gi'), read };
}

/** `trigger` matches a part of every match of `patterns`, so that a text without it needs only one search. */
export const createGroup = (trigger: RegExp, patterns: readonly Pattern[]) => ({ trigger, patterns });

export function createTagPattern(source: string, ...tags: Tag[]): Pattern {
  return createPattern(source, () => ({ tags }));
}

export const createTime = (...references: TimeReference[]): Meaning => ({ tags: ['time'], references });

// Sources of regular expressions that the patterns of days and dates share.

const { raw } = String;

export const MONTH_NAME = raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;

/** Asserts the start of a word or number. */
export const START = raw`(?<![a-z\d])`;

/** Joins the two ends of a range. */
export const THROUGH = raw` ?(?:[-–—~〜&+、至到]|to|and|through|thru|till|until) ?`;

/** Asserts that the number before it is not the start of a date, a time or a count. */
export const NUMBER_END = raw`(?![\d月월]|[:/.]\d|[a-z]| ?(?:nights|nts|days|hours?|hrs?|min|[ap]m)\b|[晚泊박](?![上餐]))`;

/** Also asserts that the number is not "1 night", or the start of "3 April". */
export const RANGE_END = raw`${NUMBER_END}(?! ?(?:night\b|day\b|${MONTH_NAME}))`;
