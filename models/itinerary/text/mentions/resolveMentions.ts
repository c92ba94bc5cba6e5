import { isPlace } from '@/models/content/search/places';
import { chooseCandidates } from '@/models/content/search/resolveNames';
import type { Candidate } from '@/models/content/search/types';

import { getSeparationKm, isAirport, isMajor, isTown, isWellKnown } from '../geography';
import { hasTag, isFollowedBy } from '../lexer/tags';
import { getMaxDistanceKm } from './plausibility';
import type { Mention, ResolvedMention } from './types';

interface Reading {
  mention: Mention;
  candidate: Candidate;
  maxDistanceKm: number;
}

/** How many mentions on either side can confirm a place. */
const NEIGHBOUR_COUNT = 6;
/** A mention that must itself be closer than this to another confirms nothing. */
const MIN_CONFIRMING_DISTANCE_KM = 60;
const MAX_CONFIRMED_DISTANCE_KM = 30;
/** A mention that may be this far from the others is clearly meant as a place, so it is reported if rejected. */
const MIN_STATED_DISTANCE_KM = 200;

/** A shortened name can be that of any place, and a misspelled one only that of a major place. */
const isAcceptableGuess = (candidate: Candidate) =>
  candidate.quality === 'abbreviated' ? isPlace(candidate.target) : isMajor(candidate);

function listReadings(mention: Mention, isHeadline: boolean): Reading[] {
  const readings = mention.lexeme
    .candidates!.filter(
      (candidate, index) => candidate.quality === 'exact' || (index === 0 && isAcceptableGuess(candidate)),
    )
    .map((candidate) => ({
      mention,
      candidate,
      maxDistanceKm: getMaxDistanceKm(mention, candidate, isHeadline),
    }))
    .filter(({ maxDistanceKm }) => maxDistanceKm > 0);
  // "Kobe Station" is not the main station of Kobe.
  const stations = isFollowedBy(mention, ['station'])
    ? readings.filter(({ candidate }) => !isPlace(candidate.target))
    : [];
  return stations.length > 0 ? stations : readings;
}

/** Lists the readings that can confirm the one at `index`. */
function listNeighbours(readings: readonly Reading[], index: number): Reading[] {
  const { mention, candidate, maxDistanceKm } = readings[index]!;
  // In "quieter than Osaka's Kaiyukan", the two names must not confirm each other.
  const canConfirm = (other: Reading) =>
    other.candidate.target !== candidate.target &&
    other.maxDistanceKm >=
      (other.mention.clause === mention.clause ? MIN_STATED_DISTANCE_KM : MIN_CONFIRMING_DISTANCE_KM);
  const earlierReadings = readings.slice(Math.max(index - NEIGHBOUR_COUNT, 0), index).filter(canConfirm);
  const laterReadings = readings.slice(index + 1, index + NEIGHBOUR_COUNT + 1).filter(canConfirm);

  // A later line confirms nothing that is named in passing, and no local station whose own line says where it is.
  const isInLine = (other: Reading) => other.mention.clause.line === mention.clause.line;
  const isInPassing =
    maxDistanceKm < MIN_STATED_DISTANCE_KM && (isTown(candidate) || hasTag(mention.lexeme, 'commonName'));
  const isLocatedByLine = !isWellKnown(candidate) && earlierReadings.some(isInLine);
  return [...earlierReadings, ...(isInPassing || isLocatedByLine ? laterReadings.filter(isInLine) : laterReadings)];
}

/** "Hokkaido" only introduces the places in it, unless it is all that a line says of where the traveller goes. */
function introducesRegion({ mention, candidate }: Reading, neighbours: readonly Reading[]): boolean {
  if (!hasTag(mention.lexeme, 'regionName') || isAirport(candidate)) return false;
  const innerReadings = neighbours.filter(
    (other) => other.candidate.station.prefecture === candidate.station.prefecture,
  );
  return innerReadings.some((other) => !mention.isDestination || other.mention.clause.line === mention.clause.line);
}

/** Returns null for a mention that is not worth reporting. */
function confirmReading(readings: readonly Reading[], index: number): ResolvedMention | null {
  const { mention, candidate, maxDistanceKm } = readings[index]!;

  const neighbours = listNeighbours(readings, index);
  if (introducesRegion(readings[index]!, neighbours)) return null;

  const distanceKm = Math.min(...neighbours.map((other) => getSeparationKm(other.candidate, candidate)));
  const isReported = maxDistanceKm >= MIN_STATED_DISTANCE_KM;
  const isPlausible = neighbours.length > 0 ? distanceKm <= maxDistanceKm : maxDistanceKm > MIN_CONFIRMING_DISTANCE_KM;
  if (!isPlausible && !isReported) return null;
  return {
    ...mention,
    candidate: isPlausible ? candidate : null,
    isIsolated: distanceKm > MAX_CONFIRMED_DISTANCE_KM,
    isIncidental: !isReported,
  };
}

/**
 * Chooses among namesakes by their neighbours, and rejects a place that is too far from them for the way that it is
 * named. A mention that is probably not a place has no entry. `headlines` are the first mentions of days and lines.
 */
export function resolveMentions(
  mentions: readonly Mention[],
  headlines: ReadonlySet<Mention>,
): Map<Mention, ResolvedMention> {
  const readingsByMention = mentions.map((mention) => listReadings(mention, headlines.has(mention)));
  const candidates = chooseCandidates(readingsByMention.map((options) => options.map(({ candidate }) => candidate)));
  const readings = readingsByMention.flatMap(
    (options, index) => options.find(({ candidate }) => candidate === candidates[index]) ?? [],
  );

  const resolvedMentions = new Map<Mention, ResolvedMention>();
  for (const mention of mentions) {
    const isUnknown = !mention.lexeme.candidates!.some(({ quality }) => quality === 'exact');
    if (isUnknown)
      resolvedMentions.set(mention, { ...mention, candidate: null, isIsolated: true, isIncidental: false });
  }
  readings.forEach(({ mention }, index) => {
    const resolvedMention = confirmReading(readings, index);
    if (resolvedMention) resolvedMentions.set(mention, resolvedMention);
  });
  return resolvedMentions;
}
