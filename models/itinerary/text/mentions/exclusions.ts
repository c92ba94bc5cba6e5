import { isTown } from '../geography';
import {
  containsTag,
  findTag,
  hasTag,
  isFollowedBy,
  isLatin,
  isPrecededBy,
  isWord,
  MODE_TAGS,
  PREPOSITION_TAGS,
} from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { findCaption, findReading, isAirportName } from './names';
import { isInPrefixScope, isInSuffixScope, PREFIX_SCOPE_TAGS } from './scope';
import type { Mention, Name } from './types';

const ADDRESS_TAGS: Tag[] = ['filler', 'to', 'from', 'fromSuffix', 'at', 'lodging', 'place', 'unknown'];
const TRANSFER_TAGS: Tag[] = [...PREFIX_SCOPE_TAGS, ...MODE_TAGS];
const ASIDE_TAGS: Tag[] = [...PREPOSITION_TAGS, 'filler', 'unknown', 'place', 'and', 'or', 'activity'];

/** "Crab from Hokkaido", "a friend from Kobe". */
function isSource(mention: Mention): boolean {
  const { lexeme, lexemes, index, clause } = mention;
  const followsFrom = index >= 2 && isWord(lexemes[index - 1], 'from') && !hasTag(lexemes[index - 2], 'time');
  if (!followsFrom || isAirportName(lexeme)) return false;
  const goesOn = isFollowedBy(mention, ['place', 'abroad'], ['to', 'arrow', 'filler', 'station', 'unknown']);
  if (goesOn || containsTag(clause, ...MODE_TAGS)) return false;
  return (
    hasTag(lexemes[index - 2], 'unknown') ||
    clause.tags.has('luggage') ||
    !containsTag(clause, 'to', 'arrow', 'arrival', 'departure')
  );
}

/** "Send the suitcases on to Kyoto", "Bags: Nagoya → Tokyo", 하카타 호텔로 캐리어 택배. */
function isLuggageAddress(mention: Mention): boolean {
  const { clause, lexeme, lexemes } = mention;
  if (findCaption(mention)?.tags.has('luggage')) return true;
  if (!clause.tags.has('luggage')) return false;
  const preposition = findTag(mention, -1, ['to', 'arrow']);
  const followsLuggage = !!preposition && isPrecededBy(preposition, ['luggage'], ['filler']);
  if (
    isLatin(lexeme) &&
    (hasTag(lexemes[0], 'luggage', 'send') || (followsLuggage && !containsTag(clause, 'and', ...MODE_TAGS)))
  ) {
    return (
      (mention.isDestination || clause.tags.has('send')) &&
      isPrecededBy(mention, ['luggage', 'send'], [...ADDRESS_TAGS, 'arrow'])
    );
  }
  if (!clause.tags.has('send')) return false;
  const routeStart = findTag(mention, -1, ['place'], ['arrow']) ?? mention;
  const particle = findTag(mention, 1, ['toSuffix'], ['filler', 'lodging', 'overnight']);
  return (
    isPrecededBy(routeStart, ['luggage', 'send'], ADDRESS_TAGS) ||
    (!!particle && isFollowedBy(particle, ['luggage'], ['filler']))
  );
}

/** "Change at Nagoya", 大月换乘. */
function isTransfer(mention: Mention): boolean {
  if (mention.isDestination || mention.gateway) return false;
  if (isFollowedBy(mention, ['transferSuffix'], ['place', 'and', 'station', 'atSuffix'])) return !mention.isOrigin;
  // "Change to the Marine Liner at Okayama".
  const namesTrain = isPrecededBy(mention, ['at']);
  return isInPrefixScope(
    mention,
    'transfer',
    namesTrain ? [...TRANSFER_TAGS, 'unknown', 'productSuffix'] : TRANSFER_TAGS,
  );
}

export function isNegated(name: Name): boolean {
  return isInPrefixScope(name, 'negation') || isInSuffixScope(name, 'negationSuffix');
}

/** "We saw Nara last time", "pack for Kyoto tomorrow". */
function isAside(mention: Mention): boolean {
  if (!mention.clause.tags.has('aside')) return false;
  return (
    isPrecededBy(mention, ['aside'], [...ASIDE_TAGS, ...MODE_TAGS]) || isFollowedBy(mention, ['aside'], ASIDE_TAGS)
  );
}

/** "Buy the tickets to Tokyo". A sight's tickets are bought at its door. */
function isOnTicket(mention: Mention): boolean {
  const { clause, lexeme } = mention;
  const reading = clause.tags.has('ticket') && containsTag(clause, 'consumption', 'aside') && findReading(lexeme);
  return (
    !!reading &&
    isTown(reading) &&
    (mention.isDestination || mention.isOrigin || isPrecededBy(mention, ['ticket'], ['filler']))
  );
}

/** "The Shimoda-bound train", 大分方面. */
export function isDirection(mention: Mention): boolean {
  return isPrecededBy(mention, ['towards']) || isFollowedBy(mention, ['towardsSuffix']);
}

const EXCLUSION_RULES = [isSource, isLuggageAddress, isTransfer, isNegated, isAside, isOnTicket];

/** Says whether the words around `mention` show that the traveller does not stop at that place. */
export const isExcluded = (mention: Mention) => EXCLUSION_RULES.some((appliesTo) => appliesTo(mention));
