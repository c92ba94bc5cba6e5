import { isAscii } from '@/models/content/search/normalize';
import { isBase, isPlace } from '@/models/content/search/places';
import { getProminence, WELL_KNOWN_PROMINENCE } from '@/models/content/search/prominence';
import type { Target } from '@/models/content/search/types';

import { hasTag, isFollowedBy, isPrecededBy } from '../lexer/tags';
import type { Mention } from './types';

/**
 * How surely the text uses a name as a place. `stated`: it travels to or sleeps at it. `headline`: it is the first name of
 * a day or a line. `listed`: its clause has no unknown word. `prose`: it has. `compound`: an unknown word continues it.
 */
type Evidence = 'stated' | 'headline' | 'listed' | 'prose' | 'compound';

type Fame = 'base' | 'majorSight' | 'sight' | 'localStation';

/** A station this prominent, such as Hakata, stands for its town. */
const HUB_PROMINENCE = 4.5;
/** A shorter name of a local station is often an English word or a person's name. */
const MIN_DISTINCTIVE_LENGTH = 6;

/** How far a place may be from the names around it. At 0, the name is not taken as a place at all. */
const MAX_DISTANCES_KM: Record<Fame, Record<Evidence, number>> = {
  base: { stated: Infinity, headline: Infinity, listed: Infinity, prose: 150, compound: 25 },
  majorSight: { stated: Infinity, headline: Infinity, listed: 150, prose: 150, compound: 60 },
  sight: { stated: 250, headline: 200, listed: 80, prose: 60, compound: 30 },
  localStation: { stated: 200, headline: 100, listed: 20, prose: 10, compound: 0 },
};
const MAX_COMMON_NAME_DISTANCE_KM = 30;

/** It is seen from afar more often than it is visited. */
const LANDMARK_ID = 'mt-fuji';

function getFame(target: Target, text: string): Fame {
  const prominence = getProminence(target);
  if (isPlace(target) && target.isMajor) return isBase(target) ? 'base' : 'majorSight';
  // Most pairs of Hangul syllables are also a Korean word.
  if (prominence < WELL_KNOWN_PROMINENCE || /^[가-힣]{2}$/.test(text)) return 'localStation';
  return (isPlace(target) ? isBase(target) : prominence >= HUB_PROMINENCE) ? 'base' : 'sight';
}

function isCompound({ lexeme, lexemes, index }: Mention, fame: Fame): boolean {
  const [previous, next] = [lexemes[index - 1], lexemes[index + 1]];
  if (isAscii(lexeme.text)) return hasTag(next, 'unknown', 'nonPlace', 'productSuffix');
  const continuesWord =
    fame === 'localStation' && hasTag(previous, 'unknown') && previous?.endIndex === lexeme.startIndex;
  return continuesWord || (hasTag(next, 'unknown', 'productSuffix') && next?.startIndex === lexeme.endIndex);
}

function isStated(mention: Mention, fame: Fame): boolean {
  const { isOrigin, isDestination, isDayTrip, isEnRoute, overnight, gateway } = mention;
  if (isOrigin || isDestination || isDayTrip || isEnRoute || gateway !== null) return true;
  // "Hotel Okura" is not at Okura.
  if (overnight === 'here') return fame === 'base' || !isPrecededBy(mention, ['lodging']);
  return isPrecededBy(mention, ['dash']) || isFollowedBy(mention, ['station']);
}

function getEvidence(mention: Mention, fame: Fame, isHeadline: boolean): Evidence {
  const { clause, index, lexeme } = mention;
  if (!isCompound(mention, fame) || (fame === 'base' && (isStated(mention, fame) || isHeadline))) {
    if (isStated(mention, fame)) return 'stated';
    if (isHeadline) return 'headline';
    return clause.tags.has('unknown') ? 'prose' : 'listed';
  }
  const startsClause = index === 0 || isPrecededBy(mention, ['time', 'to']);
  if (isAscii(lexeme.text))
    return isHeadline && startsClause && lexeme.text.length >= MIN_DISTINCTIVE_LENGTH ? 'headline' : 'compound';
  // Without spaces between words, what follows a town is often a verb: 下午奈良餵鹿.
  return fame === 'base' && isPrecededBy(mention, ['filler', 'at']) ? 'prose' : 'compound';
}

/** Returns how far `target` may be from the names around `mention` and still be what it means. */
export function getMaxDistanceKm(mention: Mention, target: Target, isHeadline: boolean): number {
  const { lexeme, nights, overnight } = mention;
  if (nights !== null && overnight === 'here') return Infinity;
  const fame = getFame(target, lexeme.text);
  const evidence = getEvidence(mention, fame, isHeadline);
  if (fame === 'localStation' && /^[a-z]/.test(lexeme.text)) {
    if (lexeme.text.length < MIN_DISTINCTIVE_LENGTH || lexeme.text.includes(' ')) return 0;
  }
  if (
    target.id === LANDMARK_ID &&
    evidence !== 'stated' &&
    (evidence !== 'headline' || mention.clause.tags.has('unknown') || mention.clause.tags.has('activity'))
  )
    return 0;
  const maxDistanceKm = MAX_DISTANCES_KM[fame][evidence];
  return hasTag(lexeme, 'commonName') ? Math.min(maxDistanceKm, MAX_COMMON_NAME_DISTANCE_KM) : maxDistanceKm;
}
