import { type Coordinates, getDistanceKm } from '@/utils/distance';

import { isBase, isPlace } from './places';
import type { Target } from './types';

/**
 * A candidate's cost is one of these, less its prominence (up to 10) and, for a whole name, its place bonus (up to 12).
 * `respelled` exceeds their sum, so that a name spelled exactly as typed always comes first.
 */
export const MATCH_COSTS = {
  literal: 0,
  respelled: 23,
  amongWords: 25,
  namePrefix: 40,
  /** The start of an alias, of another spelling or of a later word. */
  otherPrefix: 46,
  misspelled: 70,
  amongUnexplainedWords: 100,
};

/** A whole name means a place sooner than a station: "Kobe" is the city, whose main station is Sannomiya. */
export function getPlaceBonus(target: Target): number {
  if (!isPlace(target)) return 0;
  return isBase(target) ? 12 : 6;
}

/**
 * The cost of a candidate's distance from another stop of the trip: 3 at 10 km, 10 at 100 km and 20 at 1,000 km. A local
 * station thus displaces a distant district of the same name, but not a major city.
 */
export function getDistanceCost(from: Coordinates, to: Coordinates): number {
  return 3 * Math.log2(1 + getDistanceKm(from, to) / 10);
}
