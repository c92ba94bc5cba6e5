import type { Lexeme, Tag } from './types';

/** Says whether `lexeme` exists and has any of `tags`. */
export function hasTag(lexeme: Lexeme | undefined, ...tags: Tag[]): boolean {
  if (!lexeme) return false;
  for (const tag of lexeme.tags) if (tags.includes(tag)) return true;
  return false;
}

/** Says whether `lexeme` is in a script that puts spaces between words and its prepositions first. */
export const isLatin = ({ text }: Lexeme) => text.charAt(0) < '\u3005';

/** A lexeme of a clause. */
export interface Position {
  lexemes: readonly Lexeme[];
  index: number;
}

/** Bounds every search from a lexeme, which keeps the time linear in a clause of any length. */
const MAX_SEARCH_DISTANCE = 12;

/** Returns the nearest lexeme in `direction` that has one of `tags`, if only `skippedTags` lie between. */
export function findTag(
  { lexemes, index }: Position,
  direction: 1 | -1,
  tags: Tag[],
  skippedTags: Tag[],
): Position | null {
  for (let offset = direction; Math.abs(offset) <= MAX_SEARCH_DISTANCE; offset += direction) {
    const lexeme = lexemes[index + offset];
    if (hasTag(lexeme, ...tags)) return { lexemes, index: index + offset };
    if (!hasTag(lexeme, ...skippedTags)) break;
  }
  return null;
}

export function isPrecededBy(position: Position, tags: Tag[], skippedTags: Tag[] = []): boolean {
  return findTag(position, -1, tags, skippedTags) !== null;
}

export function isFollowedBy(position: Position, tags: Tag[], skippedTags: Tag[] = []): boolean {
  return findTag(position, 1, tags, skippedTags) !== null;
}

export const MODE_TAGS: readonly Tag[] = ['rail', 'bus', 'ferry', 'car', 'flight'];
