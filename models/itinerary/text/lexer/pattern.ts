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
export function createGroup(trigger: RegExp, patterns: readonly Pattern[]) {
  return { trigger, patterns };
}

export function createTagPattern(source: string, ...tags: Tag[]): Pattern {
  return createPattern(source, () => ({ tags }));
}

export const createTime = (...references: TimeReference[]): Meaning => ({ tags: ['time'], references });
