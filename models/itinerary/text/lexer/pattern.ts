import type { Meaning, Tag } from './types';

/** Replaces the characters that an earlier pattern has matched. */
export const MASK = '\0';

export interface Pattern {
  regExp: RegExp;
  /** `groups[0]` is the whole match. Returning null leaves the text to later patterns. */
  read: (groups: readonly (string | undefined)[]) => Meaning | null;
}

export function createPattern(source: string, read: Pattern['read']): Pattern {
  return { regExp: new RegExp(source, 'gi'), read };
}

export function createTagPattern(source: string, ...tags: Tag[]): Pattern {
  return createPattern(source, () => ({ tags }));
}
