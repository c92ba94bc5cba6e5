import { isBase, isPlace } from '@/models/content/search/places';
import { getProminence } from '@/models/content/search/prominence';
import type { Candidate } from '@/models/content/search/types';

import { findCityOf, isMajor, isWellKnown } from '../geography';
import { hasTag } from '../lexer/tags';
import { getEvidence, isInHotelName, type PlaceClass } from './evidence';
import { isProse, isWholeItem, startsCell, startsClause } from './lists';
import { isInPrefixScope } from './scope';
import type { Evidence, Mention } from './types';

export interface Plausibility {
  evidence: Evidence;
  /** How far the place may be from the names around it. */
  maxDistanceKm: number;
  /** True when the name is surely a stop, so that it can confirm the names before it. */
  isAnchor: boolean;
}

const ANY = Infinity;

/** At 0, the name is not taken as a place at all. */
const MAX_DISTANCES_KM: Record<PlaceClass, Record<Evidence, number>> = {
  base: { stated: ANY, headline: ANY, topic: 200, listed: 200, located: 150, embedded: 80, modifier: 25 },
  majorSight: { stated: ANY, headline: ANY, topic: 400, listed: 150, located: 150, embedded: 80, modifier: 40 },
  sight: { stated: 250, headline: 200, topic: 200, listed: 80, located: 80, embedded: 40, modifier: 15 },
  localStation: { stated: 200, headline: 100, topic: 40, listed: 40, located: 20, embedded: 10, modifier: 0 },
};

const COMMON_NAME: Plausibility = { evidence: 'embedded', maxDistanceKm: 30, isAnchor: false };
const STATED_STAY: Plausibility = { evidence: 'stated', maxDistanceKm: Infinity, isAnchor: true };

const HUB_PROMINENCE = 4.5;
/** A shorter name of a local station is often an ordinary word or a person's name. */
const DISTINCTIVE_NAME = /.{7}|[\u4e00-\u9fff]{3}|[가-힣]{4}/;
/** Most pairs of Hangul syllables are also a Korean word. */
const KOREAN_WORD = /^[가-힣]{2}$/;
/** It is seen from afar more often than it is visited. */
const LANDMARK_ID = 'mt-fuji';

function getPlaceClass(candidate: Candidate, text: string): PlaceClass {
  const { target } = candidate;
  const isBasePlace = isPlace(target) && isBase(target);
  if (isMajor(candidate)) return isBasePlace ? 'base' : 'majorSight';
  if (KOREAN_WORD.test(text)) return 'localStation';
  if (isPlace(target)) return isBasePlace ? 'base' : 'sight';

  // Hakata and Tobu-Nikko stand for their towns.
  const city = findCityOf(candidate);
  if (getProminence(target) >= HUB_PROMINENCE || (city?.isMajor && target.nameEn.includes(city.nameEn))) return 'base';
  return isWellKnown(candidate) || DISTINCTIVE_NAME.test(text) ? 'sight' : 'localStation';
}

/** Says on what terms `candidate` is what `mention` means. Returns null if it is not, wherever it lies. */
export function findPlausibility(mention: Mention, candidate: Candidate, isFirstOfDay: boolean): Plausibility | null {
  const { lexeme, nights, overnight, isCancelled } = mention;
  if (isCancelled || (nights !== null && overnight === 'here' && !isInHotelName(mention))) return STATED_STAY;
  const placeClass = getPlaceClass(candidate, lexeme.text);
  const evidence = getEvidence(mention, placeClass, isFirstOfDay);
  const maxDistanceKm = MAX_DISTANCES_KM[placeClass][evidence];

  if (maxDistanceKm === 0 || (placeClass === 'localStation' && /^[a-z]/.test(lexeme.text))) return null;
  if (lexeme.candidates![0]!.target.id === LANDMARK_ID) {
    const isVisited =
      evidence === 'stated' || (startsCell(mention) && isFirstOfDay) || isInPrefixScope(mention, 'dayTrip');
    if (!isVisited) return null;
  }
  if (hasTag(lexeme, 'commonName')) return COMMON_NAME;
  const startsDay = evidence === 'headline' || evidence === 'topic';
  return { evidence, maxDistanceKm, isAnchor: evidence === 'stated' || (startsDay && placeClass !== 'localStation') };
}

/** Says whether `mention` is so probably meant as a stop that the traveller must be told if it is left out. */
export function isWorthReporting(
  mention: Mention,
  candidate: Candidate,
  { evidence, isAnchor }: Plausibility,
): boolean {
  const { lexeme, clause } = mention;
  if (isAnchor) return true;
  if (hasTag(lexeme, 'commonName', 'regionName')) return false;
  if (getPlaceClass(candidate, lexeme.text) === 'localStation')
    return isWholeItem(mention) && !KOREAN_WORD.test(lexeme.text);
  return evidence === 'located' || (startsClause(mention) && !isProse(clause) && !clause.tags.has('consumption'));
}
