import { hasTag, isFollowedBy, isPrecededBy } from '../lexer/tags';
import type { Clause, Lexeme, Tag } from '../lexer/types';
import type { Cue } from './cues';
import { isAirportName, NAME_EXTENSION_TAGS } from './movement';
import { findCaption } from './scope';
import type { Mention } from './types';

/** A number without a unit is a count of nights only up to this value. */
const MAX_BARE_NIGHTS = 14;

const STAY_PHRASE_TAGS: Tag[] = [...NAME_EXTENSION_TAGS, 'filler', 'overnight', 'at', 'atSuffix', 'toSuffix', 'on'];

/** Returns the name in the cue's own clause that it describes: "Tokyo 3 nights", "3 nights in Tokyo". */
function findDescribedMention(cue: Cue, isAvailable: (mention: Mention) => boolean): Mention | undefined {
  const isCandidate = (mention?: Mention): mention is Mention => mention?.clause === cue.clause && isAvailable(mention);
  const previous =
    isCandidate(cue.previous) && isPrecededBy(cue, ['place'], STAY_PHRASE_TAGS) ? cue.previous : undefined;
  const reachesNext = isFollowedBy(cue, ['place'], [...STAY_PHRASE_TAGS, 'unknown', 'nights']);
  const next = isCandidate(cue.next) && reachesNext ? cue.next : undefined;
  if (!previous || !next) return previous ?? next;
  const prefersNext = isFollowedBy(cue, ['at']) || isAirportName(previous.lexeme) || hasTag(cue.lexeme, 'overnight');
  return prefersNext ? next : previous;
}

/** "Kanazawa 2", "Kyoto (4)", "2 in Osaka". */
function isBareNightCount(cue: Cue): boolean {
  const { lexeme, lexemes, index, clause, previous } = cue;
  if (!hasTag(lexeme, 'number') || lexeme.count! < 1 || lexeme.count! > MAX_BARE_NIGHTS) return false;
  if (clause.cell.column === 'nights') return true;
  if (isFollowedBy(cue, ['at'], ['filler']) && isFollowedBy(cue, ['place'], ['at', 'filler']))
    return !isPrecededBy(cue, ['at', 'unknown']);
  if (lexemes[index - 1]?.text === 'for' && hasTag(lexemes[index - 2], 'place')) return !isFollowedBy(cue, ['unknown']);
  if (!previous || isAirportName(previous.lexeme) || previous.clause.cell !== clause.cell) return false;
  const endsItem = index === lexemes.length - 1 || isFollowedBy(cue, ['arrow', 'and', 'place']);
  const followsName =
    lexemes.length === 1 ? previous.clauses[previous.clauseIndex + 1] === clause : isPrecededBy(cue, ['place']);
  return endsItem && followsName;
}

/** "A day in Nara" is a day trip, unless the text counts every stay in days. */
function isSingleDay({ lexeme, clause }: Cue, countsInDays: boolean): boolean {
  return hasTag(lexeme, 'days') && lexeme.count === 1 && (!countsInDays || clause.isParenthetical);
}

function assignDuration(cue: Cue, countsInDays: boolean) {
  const isAvailable = (mention: Mention) => mention.nights === null;
  const described = findDescribedMention(cue, isAvailable);
  const startsItem = cue.clause.openingTags.includes('then') || isPrecededBy(cue, ['arrow'], STAY_PHRASE_TAGS);
  const detached = (startsItem ? [cue.next, cue.previous] : [cue.previous, cue.next]).find(
    (mention) => mention && isAvailable(mention) && (mention === cue.previous || isIntroducedBy(mention, cue.clause)),
  );
  const mention = described ?? detached;
  if (!mention) return;
  if (isSingleDay(cue, countsInDays)) {
    mention.isDayTrip = true;
  } else {
    mention.nights = cue.lexeme.count!;
    mention.overnight = described || mention.overnight === 'here' ? 'here' : 'nearby';
  }
}

/** "3 nights: Tokyo", but not "10 days: Tokyo, Kyoto", which is the length of the trip. */
function isIntroducedBy({ clauses, clauseIndex, clause }: Mention, cueClause: Clause): boolean {
  const hasOwnCount = clause.tags.has('nights') || clause.tags.has('days') || clause.tags.has('number');
  return (
    clauses[clauseIndex - 1] === cueClause &&
    cueClause.lexemes.length === 1 &&
    !hasOwnCount &&
    !clause.tags.has('arrow')
  );
}

function assignLodging(cue: Cue) {
  const { clause, previous, next } = cue;
  const described =
    findDescribedMention(cue, (mention) => !mention.isOrigin) ??
    (next && findCaption(next) === clause ? next : undefined);
  if (described) {
    described.overnight = 'here';
  } else if (previous && isAirportName(previous.lexeme) && clause.tags.has('airport') && !clause.tags.has('to')) {
    previous.overnight = 'here';
  } else if (previous && hasTag(cue.lexeme, 'overnight') && !clause.tags.has('flight')) {
    previous.overnight ??= 'nearby';
  }
}

/** Sets `overnight` and `nights` on the mentions that `cues` describe. `countsInDays` is true if the text gives its stays in days. */
export function assignOvernights(cues: readonly Cue[], countsInDays: boolean) {
  for (const cue of cues) {
    if (isPrecededBy(cue, ['negation'], ['filler']) || isFollowedBy(cue, ['pass'], ['rail', 'passQualifier'])) continue;
    if (hasTag(cue.lexeme, 'nights', 'days') || isBareNightCount(cue)) assignDuration(cue, countsInDays);
    else if (hasTag(cue.lexeme, 'overnight', 'lodging')) assignLodging(cue);
  }
}
