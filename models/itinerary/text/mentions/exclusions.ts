import { isAscii } from '@/models/content/search/normalize';
import { isBase, isPlace } from '@/models/content/search/places';

import { isSameSentence } from '../lexer/splitClauses';
import { hasTag, isFollowedBy, isPrecededBy, MODE_TAGS } from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { isInPrefixScope, isInSuffixScope } from './scope';
import type { Movement, Name } from './types';

type MovedName = Name & Movement;

function isSightOrDistrict({ lexeme }: Name): boolean {
  const target = lexeme.candidates?.[0]?.target;
  return !!target && isPlace(target) && !isBase(target);
}

/** "Kobe beef", "the Nara Line", and any name in "buy Imabari towels" that an unknown word follows. */
function namesProduct(name: MovedName): boolean {
  if (isPrecededBy(name, ['to']) || isSightOrDistrict(name)) return false;
  const { lexemes, lexeme, index, clauses, clauseIndex, clause } = name;
  const label = clause.openingTags.includes('colon') ? clauses[clauseIndex - 1] : undefined;
  const isConsumed =
    isPrecededBy(name, ['consumption'], ['filler', 'at', 'atSuffix', 'unknown', 'place']) ||
    !!label?.tags.has('consumption');
  // Without a verb, 高松 うどん is a town and what one does there.
  const isCompound = isAscii(lexeme.text) || lexemes[index + 1]?.startIndex === lexeme.endIndex;
  const startsEntry = clauseIndex <= 1 && (index === 0 || isPrecededBy(name, ['time', 'arrow'], ['filler']));
  if (isFollowedBy(name, ['productSuffix'])) return isCompound || isConsumed || !startsEntry;
  const isPossessive = !isAscii(lexeme.text) && isFollowedBy(name, ['unknown', 'productSuffix'], ['filler']);
  return isConsumed && isCompound && (isFollowedBy(name, ['unknown', 'nonPlace']) || isPossessive);
}

/** "Hakone Free Pass", "Kansai-Hiroshima Area Pass". */
function namesPass(name: MovedName): boolean {
  return (
    !name.isDestination && isFollowedBy(name, ['pass'], ['passQualifier', 'place', 'dash', 'days', 'number', 'rail'])
  );
}

/** "Kansai" is the airport only where the text is about flying. */
function namesRegion(name: MovedName): boolean {
  const target = name.lexeme.candidates?.[0]?.target;
  if (!hasTag(name.lexeme, 'regionName') || !target || !isPlace(target) || target.kind !== 'airport') return false;
  return !name.gateway && !name.clause.tags.has('flight') && !name.clause.tags.has('arrow');
}

/** "Nagano" in "Hakuba (Nagano)" or 長野 白馬. */
function namesPrefecture(name: MovedName): boolean {
  const { lexeme, lexemes, index, clause, clauses, clauseIndex } = name;
  const isAlone = clause.isParenthetical && lexemes.length === 1;
  const neighbour = isAlone ? clauses[clauseIndex - 1]?.lexemes.at(-1) : lexemes[index + 1];
  const prefecture = neighbour?.candidates?.[0]?.station.prefecture;
  return (
    prefecture !== undefined &&
    prefecture === lexeme.candidates?.[0]?.target.nameEn &&
    (isAlone || (!isAscii(lexeme.text) && !isSightOrDistrict({ ...name, lexeme: neighbour! })))
  );
}

/** "Send the suitcases on to Kyoto", "Bags: Nagoya → Tokyo", 하카타 호텔로 캐리어 택배. */
function receivesLuggage(name: MovedName): boolean {
  const { clause, clauses, clauseIndex } = name;
  const label = clauses[clauseIndex - 1];
  if (isSameSentence(clause, label) && label.closingTags.includes('colon') && label.tags.has('luggage')) return true;
  if (!clause.tags.has('luggage')) return false;

  const addressTags: Tag[] = ['filler', 'to', 'from', 'fromSuffix', 'at', 'lodging', 'place', 'unknown'];
  if (hasTag(clause.lexemes[0], 'luggage') && isAscii(name.lexeme.text)) {
    return name.isDestination && isPrecededBy(name, ['luggage', 'send'], [...addressTags, 'arrow']);
  }
  if (!clause.tags.has('send')) return false;
  return (
    isPrecededBy(
      name,
      ['luggage', 'send'],
      isPrecededBy(name, ['place'], ['arrow']) ? [...addressTags, 'arrow'] : addressTags,
    ) ||
    (isFollowedBy(name, ['toSuffix'], ['filler', 'lodging', 'overnight']) &&
      isFollowedBy(name, ['luggage'], ['filler', 'lodging', 'overnight', 'toSuffix']))
  );
}

/** "Change at Nagoya", 大月换乘. */
function isTransfer(name: MovedName): boolean {
  if (name.isDestination || name.isOrigin || name.gateway) return false;
  const skippedTags: Tag[] = ['place', 'and', 'station', 'at', 'atSuffix'];
  return (
    isPrecededBy(name, ['transfer'], [...skippedTags, 'filler', ...MODE_TAGS]) ||
    isFollowedBy(name, ['transferSuffix'], skippedTags)
  );
}

function isNegated(name: MovedName): boolean {
  return isInPrefixScope(name, 'negation') || isInSuffixScope(name, 'negationSuffix');
}

/** "We saw Nara last time". The scope of the cue ends at an arrow or a length of stay. */
function isAside(name: MovedName): boolean {
  if (!name.clause.tags.has('aside')) return false;
  const skippedTags: Tag[] = [
    'filler',
    'unknown',
    'place',
    'and',
    'or',
    'at',
    'atSuffix',
    'to',
    'toSuffix',
    'activity',
  ];
  return isPrecededBy(name, ['aside'], [...skippedTags, ...MODE_TAGS]) || isFollowedBy(name, ['aside'], skippedTags);
}

const EXCLUSION_RULES = [
  namesProduct,
  namesPass,
  namesRegion,
  namesPrefecture,
  receivesLuggage,
  isTransfer,
  isNegated,
  isAside,
];

/** Says whether the words around `name` show that the traveller does not stop there. */
export function isExcluded(name: MovedName): boolean {
  return EXCLUSION_RULES.some((appliesTo) => appliesTo(name));
}
