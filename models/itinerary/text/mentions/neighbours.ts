import type { Candidate } from '@/models/content/search/types';

import { getKmBetween, isAirport, isMajor, isTown, isWellKnown } from '../geography';
import { hasTag } from '../lexer/tags';
import { startsClause } from './lists';
import type { Plausibility } from './plausibility';
import type { Mention } from './types';

/** A mention with the candidate that was chosen for it. */
export interface Reading {
  mention: Mention;
  candidate: Candidate;
  plausibility: Plausibility;
}

/** The readings around another. `earlier` have been accepted. */
export interface Context {
  earlier: readonly Reading[];
  later: readonly Reading[];
}

/** How many mentions on either side can confirm a place. */
export const NEIGHBOUR_COUNT = 6;
/** A mention that must itself be closer than this to another confirms nothing. */
const MIN_CONFIRMING_DISTANCE_KM = 60;
const MAX_NEARBY_KM = 30;
const MAX_REGION_RADIUS_KM = 200;
/** A mention that must be closer than this to the others is only named in passing. */
const MIN_STATED_DISTANCE_KM = 200;

const getLine = (reading: Reading) => reading.mention.clause.line;

export const isIncidental = ({ plausibility }: Reading) => plausibility.maxDistanceKm < MIN_STATED_DISTANCE_KM;

/** Lists the readings that can confirm `reading`, the likeliest first. */
function listNeighbours(reading: Reading, { earlier, later }: Context): Reading[] {
  const { mention, candidate, plausibility } = reading;
  // In "quieter than Osaka's Kaiyukan", the two names must not confirm each other.
  const canConfirm = (other: Reading) =>
    (other.candidate.target !== candidate.target || mention.isOrigin || plausibility.isAnchor) &&
    other.plausibility.maxDistanceKm >=
      (other.mention.clause === mention.clause ? MIN_STATED_DISTANCE_KM : MIN_CONFIRMING_DISTANCE_KM);
  // Many towns have a railway museum, and the one meant is where the traveller has just arrived.
  const isCommonName = hasTag(mention.lexeme, 'commonName');
  const neighbours = earlier
    .filter(canConfirm)
    .reverse()
    .slice(0, isCommonName ? 1 : undefined);

  // A later line confirms nothing that is named in passing.
  const needsOwnLine = isIncidental(reading) && (isTown(candidate) || isCommonName);
  const anchors = later.filter((other) => other.plausibility.isAnchor && canConfirm(other));
  const nextLine = needsOwnLine ? undefined : anchors.map(getLine).find((line) => line !== getLine(reading));
  return neighbours.concat(
    anchors.filter((other) => getLine(other) === getLine(reading) || getLine(other) === nextLine),
  );
}

/** "Hokkaido" only introduces the places in it, unless it is a stay, or all that its line says of where one goes. */
export function introducesRegion(reading: Reading, context: Context): boolean {
  const { mention, candidate } = reading;
  if (!hasTag(mention.lexeme, 'regionName') || isAirport(candidate)) return false;
  if (mention.nights !== null && context.earlier.length > 0) {
    // "Kyushu 5 nights (Fukuoka 2, Beppu 3)".
    const next = context.later[0];
    return !!next?.mention.nights && getKmBetween(reading, next) <= MAX_REGION_RADIUS_KM;
  }
  return listNeighbours(reading, context)
    .filter((other) => getKmBetween(reading, other) <= MAX_REGION_RADIUS_KM)
    .some((other) => !mention.isDestination || getLine(other) === getLine(reading));
}

/** Says whether `reading` lies so near the way between the places before and after it that it need be near neither. */
function isOnTheWay(reading: Reading, { earlier, later }: Context): boolean {
  const { mention, candidate } = reading;
  const { evidence, maxDistanceKm } = reading.plausibility;
  if (evidence === 'embedded' || evidence === 'modifier' || !isWellKnown(candidate)) return false;

  const previous = earlier.at(-1);
  const next = later.find((other) => other.plausibility.isAnchor);
  if (!previous || !next) {
    return evidence === 'topic' && isMajor(candidate) && (mention.isDestination || startsClause(mention));
  }
  const detourKm = getKmBetween(previous, reading) + getKmBetween(reading, next) - getKmBetween(previous, next);
  // The topic of a day is worth the way there and back.
  return detourKm <= (evidence === 'topic' ? 2 : 1) * maxDistanceKm;
}

export function isPlausible(reading: Reading, context: Context): boolean {
  const { maxDistanceKm } = reading.plausibility;
  if (maxDistanceKm === Infinity) return true;
  const neighbours = listNeighbours(reading, context);
  if (neighbours.length === 0 && maxDistanceKm > MIN_CONFIRMING_DISTANCE_KM) return true;
  return neighbours.some((other) => getKmBetween(other, reading) <= maxDistanceKm) || isOnTheWay(reading, context);
}

/** Says whether `reading` is a minor place with no other name of the trip nearby. */
export function isIsolated(reading: Reading, { earlier, later }: Context): boolean {
  const isNearby = (other: Reading) =>
    other.candidate.target !== reading.candidate.target && getKmBetween(reading, other) <= MAX_NEARBY_KM;
  return !isMajor(reading.candidate) && !later.some(isNearby) && !earlier.some(isNearby);
}
