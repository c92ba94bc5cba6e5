import { findStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { removeTrailingPinyin, removeZhuyin } from '@/utils/composingText';

import { listCandidates } from './candidates';
import { getDistanceCost } from './costs';
import { createChoice, findPlace, isPlace, listStations } from './places';
import { getStationSummary } from './summaries';
import type { Candidate, StationMatch } from './types';

const MAX_MATCH_COUNT = 10;

/** Reorders the exact matches among themselves, by their distance from the nearest of `contextStations`. */
function rankNamesakes(candidates: readonly Candidate[], contextStations: readonly Station[]): Candidate[] {
  const namesakes = candidates
    .filter(({ quality }) => quality === 'exact')
    .map((candidate) => {
      const distanceCosts = contextStations.map((station) => getDistanceCost(station, candidate.target));
      return { ...candidate, cost: candidate.cost + Math.min(...distanceCosts) };
    })
    .sort((first, second) => first.cost - second.cost);
  return candidates.map((candidate) => (candidate.quality === 'exact' ? namesakes.shift()! : candidate));
}

function createMatch({ target, quality }: Candidate, station: Station): StationMatch {
  // A traveller who picks from a list picks their terminal, which no other station of the airport can replace.
  const isTerminal = isPlace(target) && target.kind === 'airport' && target.stationIds.length > 1;
  const choice = createChoice(isTerminal ? station : target, station);
  const place = findPlace(choice.placeId) ?? null;
  return { ...getStationSummary(station), choice, place, isApproximate: quality === 'approximate' };
}

/** A later match adds nothing if it is the same station, alone or under the same name. */
function isRedundant(match: StationMatch, earlierMatch: StationMatch): boolean {
  const { station, place } = earlierMatch;
  return match.station === station && (!match.place || match.place.nameJa === (place ?? station).nameJa);
}

function listMatches(candidates: readonly Candidate[]): StationMatch[] {
  const matches: StationMatch[] = [];
  for (const candidate of candidates) {
    // Only an exact best candidate shows all its stations, so that they do not crowd out the others.
    const stations = candidate === candidates[0] && candidate.quality === 'exact' ? listStations(candidate.target) : [];
    for (const station of [candidate.station, ...stations]) {
      const match = createMatch(candidate, station);
      if (!matches.some((earlierMatch) => isRedundant(match, earlierMatch))) matches.push(match);
      if (matches.length === MAX_MATCH_COUNT) return matches;
    }
  }
  return matches;
}

/** Ignores what a Chinese keyboard is still composing. Letters after a Han character may also be part of a name. */
function listTypedCandidates(query: string): Candidate[] {
  const text = removeZhuyin(query);
  const candidates = listCandidates(text, 'typing');
  const convertedText = removeTrailingPinyin(text);
  const isMatched = candidates.some(({ quality }) => quality !== 'approximate');
  return isMatched || convertedText === text ? candidates : listCandidates(convertedText, 'typing');
}

/**
 * Ranks the stations and places for a name or station number, as a visitor would type it. Of namesakes, the one near
 * `contextStationIds`, the trip's other stops, ranks higher. Unknown ids are ignored.
 */
export function searchStations(query: string, contextStationIds: readonly string[] = []): StationMatch[] {
  const candidates = listTypedCandidates(query);
  const contextStations = [...new Set(contextStationIds)].flatMap((stationId) => findStation(stationId) ?? []);
  return listMatches(contextStations.length > 0 ? rankNamesakes(candidates, contextStations) : candidates);
}

/** Ranks only the stations whose own name or number matches `query`. */
export function searchStationsByName(query: string): StationMatch[] {
  return listMatches(listTypedCandidates(query).filter(({ target }) => !isPlace(target)));
}
