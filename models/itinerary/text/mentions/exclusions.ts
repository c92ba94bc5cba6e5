import {
  containsTag,
  findTag,
  isFollowedBy,
  isLatin,
  isPrecededBy,
  isWord,
  MODE_TAGS,
  NOUN_TAGS,
  PREPOSITION_TAGS,
} from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import { findCaption, isTownName } from './names';
import { isInPrefixScope, isInSuffixScope, PREFIX_SCOPE_TAGS } from './scope';
import type { Mention, Name } from './types';

const ADDRESS_TAGS: Tag[] = ['filler', 'to', 'from', 'fromSuffix', 'at', 'lodging', 'place', 'unknown'];
const TRANSFER_TAGS: Tag[] = [...PREFIX_SCOPE_TAGS, ...MODE_TAGS];
/** "Change to the Marine Liner at Okayama". */
const TRAIN_NAME_TAGS: Tag[] = [...TRANSFER_TAGS, 'unknown', 'productSuffix'];
const SOURCED_TAGS: Tag[] = [...NOUN_TAGS, 'luggage', 'send', 'transfer'];
const VERB_TAGS: Tag[] = ['to', 'at', 'overnight', 'filler'];
const ASIDE_TAGS: Tag[] = [...PREPOSITION_TAGS, ...MODE_TAGS, 'filler', 'unknown', 'place', 'and', 'or', 'activity'];

/** "Crab from Hokkaido", "a friend from Kobe". */
function isSource({ lexeme, lexemes, index, clause }: Mention): boolean {
  if (!isWord(lexemes[index - 1], 'from') || !isTownName(lexeme) || containsTag(clause, ...MODE_TAGS)) return false;
  const goesOn = isFollowedBy({ lexemes, index }, ['place', 'abroad'], ['to', 'arrow', 'filler', 'station']);
  return !goesOn && isPrecededBy({ lexemes, index: index - 1 }, SOURCED_TAGS, ['filler', 'arrival']);
}

/** "Send the suitcases on to Kyoto", "Bags: Nagoya → Tokyo", 하카타 호텔로 캐리어 택배. */
function isLuggageAddress(mention: Mention): boolean {
  const { clause, lexeme, lexemes } = mention;
  if (!clause.tags.has('luggage')) return containsTag(findCaption(mention), 'luggage');
  const isSubject = isLatin(lexeme) && isFollowedBy({ lexemes, index: -1 }, ['luggage', 'send'], ['unknown', 'time']);
  if (!clause.tags.has('send') && !(isSubject && mention.isDestination)) return false;

  const routeStart = findTag(mention, -1, ['place'], ['arrow']) ?? mention;
  const particle = findTag(mention, 1, ['toSuffix'], ['filler', 'lodging', 'overnight']);
  return (
    isPrecededBy(routeStart, ['luggage', 'send'], isSubject ? [...ADDRESS_TAGS, 'arrow'] : ADDRESS_TAGS) ||
    (!!particle && isFollowedBy(particle, ['luggage'], ['filler']))
  );
}

/** "Change at Nagoya", 大月换乘. */
function isTransfer(mention: Mention): boolean {
  if (mention.isDestination || mention.gateway) return false;
  if (isFollowedBy(mention, ['transferSuffix'], ['place', 'and', 'station', 'atSuffix'])) return !mention.isOrigin;
  return isInPrefixScope(mention, 'transfer', isPrecededBy(mention, ['at']) ? TRAIN_NAME_TAGS : TRANSFER_TAGS);
}

export function isNegated(name: Name): boolean {
  // Chinese negates the verb after its topic: 大阪就不住了.
  const isTopic = !isLatin(name.lexeme) && !isPrecededBy(name, ['to', 'overnight']);
  const negation = isTopic && findTag(name, 1, ['negation'], ['filler']);
  if (negation && isFollowedBy(negation, VERB_TAGS)) return !isFollowedBy(negation, [...NOUN_TAGS, 'place'], VERB_TAGS);
  return isInPrefixScope(name, 'negation') || isInSuffixScope(name, 'negationSuffix');
}

/** "We saw Nara last time", "pack for Kyoto tomorrow". */
function isAside(mention: Mention): boolean {
  if (!mention.clause.tags.has('aside')) return false;
  return isPrecededBy(mention, ['aside'], ASIDE_TAGS) || isFollowedBy(mention, ['aside'], ASIDE_TAGS);
}

export const isTicketPurchase = (clause: Clause) =>
  clause.tags.has('ticket') && containsTag(clause, 'consumption', 'aside');

/** "Buy the tickets to Tokyo". A sight's tickets are bought at its door. */
const isOnTicket = ({ clause, lexeme }: Mention) => isTicketPurchase(clause) && isTownName(lexeme);

/** "The Shimoda-bound train", 大分方面. */
export function isDirection(mention: Mention): boolean {
  return isPrecededBy(mention, ['towards']) || isFollowedBy(mention, ['towardsSuffix']);
}

const EXCLUSION_RULES = [isSource, isLuggageAddress, isTransfer, isNegated, isAside, isOnTicket];

/** Says whether the words around `mention` show that the traveller does not stop at that place. */
export const isExcluded = (mention: Mention) => EXCLUSION_RULES.some((appliesTo) => appliesTo(mention));
