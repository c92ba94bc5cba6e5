import { hasLetterOrDigit } from '../layout/cleanText';
import type { Clause, Lexeme, Tag } from './types';
import { getScript } from './words';

export const MODE_TAGS: readonly Tag[] = ['rail', 'bus', 'ferry', 'car', 'flight'];
/** Words that extend a name, as in "Kyoto Station hotel". */
export const NAME_EXTENSION_TAGS: readonly Tag[] = ['station', 'airport', 'lodging', 'activity'];
export const NOUN_TAGS: readonly Tag[] = ['unknown', 'nonPlace', 'productSuffix', 'consumption', 'activity', 'lodging'];
export const PREPOSITION_TAGS: readonly Tag[] = ['at', 'atSuffix', 'to', 'toSuffix'];

/** Bounds every search from a lexeme, which keeps the time linear in a clause of any length. */
const MAX_SEARCH_DISTANCE = 12;

/** A lexeme of a clause. */
export interface Position {
  lexemes: readonly Lexeme[];
  index: number;
}

function sharesTag(lexeme: Lexeme, tags: readonly Tag[]): boolean {
  for (let index = 0; index < lexeme.tags.length; index++) if (tags.includes(lexeme.tags[index]!)) return true;
  return false;
}

/** Says whether `lexeme` exists and has any of `tags`. */
export const hasTag = (lexeme: Lexeme | undefined, ...tags: Tag[]) => !!lexeme && sharesTag(lexeme, tags);

/** Says whether `lexeme` exists and is the lower-case `word`, in any case. */
export const isWord = (lexeme: Lexeme | undefined, word: string) => lexeme?.text.toLowerCase() === word;

/** Says whether `clause` exists and a lexeme of it has any of `tags`. */
export const containsTag = (clause: Clause | undefined, ...tags: Tag[]) => tags.some((tag) => clause?.tags.has(tag));

export const isOnlyTime = ({ lexemes }: Clause) =>
  lexemes.every((lexeme) => hasTag(lexeme, 'time') || !hasLetterOrDigit(lexeme.text));

export const isQuestion = ({ tags, closingTags }: Clause) => tags.has('question') || closingTags.includes('question');

/** Says whether `lexeme` is in a script that puts spaces between words and its prepositions first. */
export const isLatin = ({ text }: Lexeme) => getScript(text.charAt(0)) === 'latin';

/** Returns the nearest lexeme in `direction` that has one of `tags`, if only `skippedTags` lie between. */
export function findTag(
  { lexemes, index }: Position,
  direction: 1 | -1,
  tags: readonly Tag[],
  skippedTags?: readonly Tag[],
): Position | null {
  for (let distance = 1; distance <= MAX_SEARCH_DISTANCE; distance++) {
    const lexeme = lexemes[index + distance * direction];
    if (!lexeme) break;
    if (sharesTag(lexeme, tags)) return { lexemes, index: index + distance * direction };
    if (!skippedTags || !sharesTag(lexeme, skippedTags)) break;
  }
  return null;
}

export function isPrecededBy(position: Position, tags: readonly Tag[], skippedTags?: readonly Tag[]): boolean {
  return findTag(position, -1, tags, skippedTags) !== null;
}

export function isFollowedBy(position: Position, tags: readonly Tag[], skippedTags?: readonly Tag[]): boolean {
  return findTag(position, 1, tags, skippedTags) !== null;
}
