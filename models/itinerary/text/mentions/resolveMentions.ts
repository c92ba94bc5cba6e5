import { isPlace } from '@/models/content/search/places';
import { chooseCandidates } from '@/models/content/search/resolveNames';
import type { Candidate } from '@/models/content/search/types';
import { createLazyGetter } from '@/utils/lazy';

import { getSeparationKm, isAirport, isMajor, isTown, isWellKnown } from '../geography';
import { hasTag, isFollowedBy } from '../lexer/tags';
import { startsClause } from './lists';
import { findPlausibility, isWorthReporting, type Plausibility } from './plausibility';
import type { Mention, ResolvedMention } from './types';
import { isAcceptableGuess } from './unknownNames';

interface Reading {
  mention: Mention;
  candidate: Candidate;
  plausibility: Plausibility;
}

/** How many mentions on either side can confirm a place. */
const NEIGHBOUR_COUNT = 6;
/** A mention that must itself be closer than this to another confirms nothing. */
const MIN_CONFIRMING_DISTANCE_KM = 60;
const MAX_CONFIRMED_DISTANCE_KM = 30;
/** Further than any usual day trip. */
const MIN_LONG_MOVE_KM = 350;
/** A mention that must be closer than this to the others is only named in passing. */
const MIN_STATED_DISTANCE_KM = 200;

function listReadings(mention: Mention, isHeadline: boolean): Reading[] {
  const readings = mention.lexeme
    .candidates!.filter(
      (candidate, index) =>
        candidate.quality === 'exact' || (index === 0 && isAcceptableGuess(mention.lexeme.text, candidate)),
    )
    .flatMap((candidate) => {
      const plausibility = findPlausibility(mention, candidate, isHeadline);
      return plausibility ? { mention, candidate, plausibility } : [];
    });
  // "Kobe Station" is not the main station of Kobe.
  const stations = isFollowedBy(mention, ['station'])
    ? readings.filter(({ candidate }) => !isPlace(candidate.target))
    : [];
  return stations.length > 0 ? stations : readings;
}

const isNearby = (first: Reading, second: Reading) =>
  getSeparationKm(first.candidate, second.candidate) <= MAX_CONFIRMED_DISTANCE_KM;

/** Lists the readings after `readings[index]`, up to the end of the next line that says where the traveller goes. */
function listLaterReadings(readings: readonly Reading[], index: number): Reading[] {
  const getLine = (reading: Reading | undefined) => reading?.mention.clause.line;
  const laterReadings = readings.slice(index + 1, index + 1 + NEIGHBOUR_COUNT);
  const anchor = laterReadings.find(
    (other) => other.plausibility.isAnchor && getLine(other) !== getLine(readings[index]),
  );
  return anchor ? laterReadings.slice(0, laterReadings.map(getLine).lastIndexOf(getLine(anchor)) + 1) : laterReadings;
}

/** Lists the readings that can confirm `reading`. */
function listNeighbours(reading: Reading, earlierReadings: Reading[], laterReadings: Reading[]): Reading[] {
  const { mention, candidate, plausibility } = reading;
  // In "quieter than Osaka's Kaiyukan", the two names must not confirm each other.
  const canConfirm = (other: Reading) =>
    (other.candidate.target !== candidate.target || mention.isOrigin || plausibility.isAnchor) &&
    other.plausibility.maxDistanceKm >=
      (other.mention.clause === mention.clause ? MIN_STATED_DISTANCE_KM : MIN_CONFIRMING_DISTANCE_KM);
  const neighbours = earlierReadings.filter(canConfirm).reverse();

  // A later line confirms nothing that is named in passing, and no local station whose own line says where it is.
  const isInLine = (other: Reading) => other.mention.clause.line === mention.clause.line;
  const isInPassing =
    plausibility.maxDistanceKm < MIN_STATED_DISTANCE_KM && (isTown(candidate) || hasTag(mention.lexeme, 'commonName'));
  const needsOwnLine = isInPassing || (!isWellKnown(candidate) && neighbours.some(isInLine));
  const isInSameList = (other: Reading) => other.plausibility.evidence === 'listed' && isNearby(reading, other);
  const canConfirmLater = (other: Reading) =>
    (!needsOwnLine || isInLine(other)) && canConfirm(other) && (other.plausibility.isAnchor || isInSameList(other));
  return neighbours.concat(laterReadings.filter(canConfirmLater));
}

/** "Hokkaido" only introduces the places in it, unless it is all that a line says of where the traveller goes. */
function introducesRegion({ mention, candidate }: Reading, neighbours: readonly Reading[]): boolean {
  if (isAirport(candidate)) return false;
  const innerReadings = neighbours.filter(
    (other) => other.candidate.station.prefecture === candidate.station.prefecture,
  );
  return innerReadings.some((other) => !mention.isDestination || other.mention.clause.line === mention.clause.line);
}

/** Says whether `reading` lies so near the way between `previous` and `next` that it need not be near either. */
function isOnTheWay(
  { mention, candidate, plausibility }: Reading,
  previous: Reading | undefined,
  next: Reading | undefined,
) {
  const { evidence, maxDistanceKm } = plausibility;
  if (evidence === 'embedded' || evidence === 'modifier' || !isWellKnown(candidate)) return false;
  if (!previous || !next)
    return evidence === 'topic' && isMajor(candidate) && (mention.isDestination || startsClause(mention));
  const detourKm =
    getSeparationKm(previous.candidate, candidate) +
    getSeparationKm(candidate, next.candidate) -
    getSeparationKm(previous.candidate, next.candidate);
  return detourKm <= (evidence === 'topic' ? 2 : 1) * maxDistanceKm;
}

/** Returns null for a mention that is not worth reporting. `earlierReadings` have been accepted. */
function confirmReading(
  reading: Reading,
  earlierReadings: Reading[],
  laterReadings: Reading[],
): ResolvedMention | null {
  const { mention, candidate, plausibility } = reading;
  const { maxDistanceKm } = plausibility;
  const getNeighbours = createLazyGetter(() => listNeighbours(reading, earlierReadings, laterReadings));
  if (hasTag(mention.lexeme, 'regionName') && introducesRegion(reading, getNeighbours())) return null;

  const isWithinReach = (other: Reading) => getSeparationKm(other.candidate, candidate) <= maxDistanceKm;
  const isOtherPlaceNearby = (other: Reading) =>
    other.candidate.target !== candidate.target && isNearby(reading, other);
  const isPlausible =
    maxDistanceKm === Infinity ||
    (getNeighbours().length > 0 ? getNeighbours().some(isWithinReach) : maxDistanceKm > MIN_CONFIRMING_DISTANCE_KM) ||
    isOnTheWay(
      reading,
      earlierReadings.at(-1),
      laterReadings.find((other) => other.plausibility.isAnchor),
    );
  if (!isPlausible && !isWorthReporting(mention, candidate, plausibility)) return null;
  return {
    ...mention,
    candidate: isPlausible ? candidate : null,
    certainty: isPlausible || plausibility.isAnchor ? mention.certainty : 'optional',
    isIsolated: !isMajor(candidate) && ![...earlierReadings, ...laterReadings].some(isOtherPlaceNearby),
    isIncidental: maxDistanceKm < MIN_STATED_DISTANCE_KM,
    evidence: plausibility.evidence,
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
      resolvedMentions.set(mention, {
        ...mention,
        candidate: null,
        isIsolated: true,
        isIncidental: false,
        evidence: 'stated',
      });
  }
  let acceptedReadings: Reading[] = [];
  readings.forEach((reading, index) => {
    const laterReadings = listLaterReadings(readings, index);
    const resolvedMention = confirmReading(reading, acceptedReadings, laterReadings);
    if (resolvedMention) resolvedMentions.set(reading.mention, resolvedMention);
    if (!resolvedMention?.candidate) return;
    // After a long move, the places before it say nothing of where the traveller is.
    const previous = acceptedReadings.at(-1);
    const hasMoved =
      !!previous &&
      !reading.mention.isDayTrip &&
      getSeparationKm(previous.candidate, reading.candidate) > MIN_LONG_MOVE_KM;
    acceptedReadings = hasMoved ? [reading] : [...acceptedReadings.slice(1 - NEIGHBOUR_COUNT), reading];
  });
  return resolvedMentions;
}
