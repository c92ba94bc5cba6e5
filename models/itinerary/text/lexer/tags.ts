import type { Lexeme, Tag } from './types';

/** Says whether `lexeme` exists and has any of `tags`. */
export function hasTag(lexeme: Lexeme | undefined, ...tags: Tag[]): boolean {
  if (!lexeme) return false;
  for (const tag of lexeme.tags) if (tags.includes(tag)) return true;
  return false;
}

/** Bounds every search from a lexeme, which keeps the time linear in a clause of any length. */
const MAX_SKIPPED_COUNT = 12;

/** Returns the index of the nearest lexeme in `direction` that has none of `skippedTags`. It can be out of range. */
export function skipLexemes(lexemes: readonly Lexeme[], index: number, direction: 1 | -1, skippedTags: Tag[]): number {
  let offset = 1;
  while (offset <= MAX_SKIPPED_COUNT && hasTag(lexemes[index + offset * direction], ...skippedTags)) offset++;
  return index + offset * direction;
}

function reachesTag(lexemes: readonly Lexeme[], index: number, direction: 1 | -1, tags: Tag[], skippedTags: Tag[]) {
  for (let offset = 1; offset <= MAX_SKIPPED_COUNT; offset++) {
    const lexeme = lexemes[index + offset * direction];
    if (hasTag(lexeme, ...tags)) return true;
    if (!hasTag(lexeme, ...skippedTags)) return false;
  }
  return false;
}

/** A lexeme of a clause. */
export interface Position {
  lexemes: readonly Lexeme[];
  index: number;
}

/** Says whether one of `tags` occurs before `position`, with only `skippedTags` between. */
export function isPrecededBy({ lexemes, index }: Position, tags: Tag[], skippedTags: Tag[] = []): boolean {
  return reachesTag(lexemes, index, -1, tags, skippedTags);
}

/** Says whether one of `tags` occurs after `position`, with only `skippedTags` between. */
export function isFollowedBy({ lexemes, index }: Position, tags: Tag[], skippedTags: Tag[] = []): boolean {
  return reachesTag(lexemes, index, 1, tags, skippedTags);
}

export const MODE_TAGS = ['rail', 'bus', 'ferry', 'car', 'flight'] as const satisfies Tag[];
