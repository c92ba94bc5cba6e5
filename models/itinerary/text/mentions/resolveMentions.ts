import { isPlace } from '@/models/content/search/places';
import { chooseCandidates } from '@/models/content/search/resolveNames';
import type { Candidate } from '@/models/content/search/types';

import { getKmBetween } from '../geography';
import { isFollowedBy } from '../lexer/tags';
import { isKnownName } from './names';
import {
  type Context,
  introducesRegion,
  isIncidental,
  isIsolated,
  isPlausible,
  NEIGHBOUR_COUNT,
  type Reading,
} from './neighbours';
import { findPlausibility, isWorthReporting } from './plausibility';
import type { Mention, ResolvedMention } from './types';
import { isAcceptableGuess } from './unknownNames';

const MIN_LONG_MOVE_KM = 350;

const UNRECOGNIZED = { candidate: null, isIsolated: true, isIncidental: false, evidence: 'stated' } as const;

/** A place hides its own station of the same name, but "Kobe Station" is not the main station of Kobe. */
function listCandidates(mention: Mention): Candidate[] {
  const { text, candidates = [] } = mention.lexeme;
  const options = candidates.filter(
    (candidate, index) => candidate.quality === 'exact' || (index === 0 && isAcceptableGuess(text, candidate)),
  );
  if (options.length <= 1) return options;
  const stations = isFollowedBy(mention, ['station']) ? options.filter(({ target }) => !isPlace(target)) : [];
  if (stations.length > 0) return stations;
  return options.filter((option) => option === options.find(({ station }) => station === option.station));
}

function listReadings(mention: Mention, isHeadline: boolean): Reading[] {
  return listCandidates(mention).flatMap((candidate) => {
    const plausibility = findPlausibility(mention, candidate, isHeadline);
    return plausibility ? { mention, candidate, plausibility } : [];
  });
}

/** Returns null for a mention that is not worth reporting. */
function confirmReading(reading: Reading, context: Context): ResolvedMention | null {
  const { mention, candidate, plausibility } = reading;
  if (introducesRegion(reading, context)) return null;
  const isAccepted = isPlausible(reading, context);
  if (!isAccepted && !isWorthReporting(mention, candidate, plausibility)) return null;
  return {
    ...mention,
    candidate: isAccepted ? candidate : null,
    certainty: isAccepted || plausibility.isAnchor ? mention.certainty : 'optional',
    isIsolated: isAccepted && isIsolated(reading, context),
    isIncidental: isIncidental(reading),
    evidence: plausibility.evidence,
  };
}

/** After a move beyond any usual day trip, the places before it say nothing of where the traveller is. */
function addEarlierReading(earlier: readonly Reading[], reading: Reading): Reading[] {
  const hasMoved = earlier.length > 0 && getKmBetween(earlier.at(-1)!, reading) > MIN_LONG_MOVE_KM;
  return hasMoved ? [reading] : earlier.slice(1 - NEIGHBOUR_COUNT).concat(reading);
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
    if (!isKnownName(mention.lexeme)) resolvedMentions.set(mention, { ...mention, ...UNRECOGNIZED });
  }
  let earlier: Reading[] = [];
  readings.forEach((reading, index) => {
    const later = readings.slice(index + 1, index + 1 + NEIGHBOUR_COUNT);
    const resolvedMention = confirmReading(reading, { earlier, later });
    if (resolvedMention) resolvedMentions.set(reading.mention, resolvedMention);
    if (resolvedMention?.candidate) earlier = addEarlierReading(earlier, reading);
  });
  return resolvedMentions;
}
