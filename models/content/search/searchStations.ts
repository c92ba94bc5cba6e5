import type { Station } from '@/models/content/types';
import { joinSentences } from '@/utils/sentences';

import { getExtraWordsCost } from './extraWords';
import { hasStationWord } from './normalize';
import { listPhrases, type Phrase } from './phrases';
import { isBase } from './places';
import { listStationsByNumber } from './stationNumbers';
import { getStationSummary } from './summaries';
import { listLiteralMatches, listMisspelledMatches, type MatchKind, type TermMatch } from './termMatches';
import { MAX_PROMINENCE } from './terms';
import type { OnwardMode, Place, StationMatch } from './types';

/** A station's best match so far. The lowest `cost` ranks first. `termMatch` is null for a station number. */
interface Candidate {
  station: Station;
  cost: number;
  termMatch: TermMatch | null;
}

const MAX_MATCH_COUNT = 10;
/** With fewer literal matches than this, and none exact, misspellings are tried too. */
const MIN_LITERAL_MATCH_COUNT = 3;

// Prominence is subtracted from these costs, so it reorders only matches that are within MAX_PROMINENCE of each other.
const MATCH_COSTS: Record<MatchKind, number> = { exact: 0, prefix: 20, word: 26, suffix: 70 };
const PARTIAL_PHRASE_COST = 30;
const MISSPELLING_COST = 50;
const EDIT_COST = 15;
const MISSPELLED_HUB_BONUS = 2;
const UNFINISHED_PLACE_COSTS = { hub: 1, sight: 5 };
const PLACE_STATION_ORDER_COSTS = { exact: 0.1, unfinished: 4 };

const ONWARD_LABELS: Record<OnwardMode, string> = {
  bus: 'bus',
  tram: 'tram',
  ferry: 'ferry',
  ropeway: 'ropeway',
  train: 'another train',
  flight: 'air',
};

function getTermCost({ term, kind, editCount }: TermMatch, prefersStations: boolean): number {
  const { place, prominence } = term.target;
  const matchCost = MATCH_COSTS[kind] + (editCount > 0 ? MISSPELLING_COST + editCount * EDIT_COST : 0);
  if (!place) return matchCost - prominence;
  if (kind !== 'exact') return matchCost - prominence + UNFINISHED_PLACE_COSTS[isBase(place) ? 'hub' : 'sight'];
  if (editCount > 0) return matchCost - prominence - (isBase(place) ? MISSPELLED_HUB_BONUS : 0);
  // "Kobe" means the city, whose centre is Sannomiya, but "Kobe Station" means the station of that name.
  return prefersStations ? matchCost : matchCost - MAX_PROMINENCE - prominence / MAX_PROMINENCE;
}

function rankCandidates(query: string): Candidate[] {
  const phrases = listPhrases(query);
  const prefersStations = hasStationWord(query);
  const candidates = new Map<Station, Candidate>(
    listStationsByNumber(query).map((station) => [station, { station, cost: -station.lines.length, termMatch: null }]),
  );

  function addCandidates({ extraWords }: Phrase, termMatches: readonly TermMatch[]) {
    for (const termMatch of termMatches) {
      const { term } = termMatch;
      const termCost = getTermCost(termMatch, prefersStations) + (extraWords.length > 0 ? PARTIAL_PHRASE_COST : 0);
      const orderCost = PLACE_STATION_ORDER_COSTS[termMatch.kind === 'exact' ? 'exact' : 'unfinished'];
      term.target.stations.forEach((station, index) => {
        const cost = termCost + index * orderCost + getExtraWordsCost(extraWords, term, station);
        if (cost < (candidates.get(station)?.cost ?? Infinity)) candidates.set(station, { station, cost, termMatch });
      });
    }
  }

  for (const phrase of phrases) addCandidates(phrase, listLiteralMatches(phrase));
  const isExact = ({ termMatch }: Candidate) => !termMatch || termMatch.kind === 'exact';
  if (candidates.size < MIN_LITERAL_MATCH_COUNT && ![...candidates.values()].some(isExact)) {
    for (const phrase of phrases) addCandidates(phrase, listMisspelledMatches(phrase));
  }
  return [...candidates.values()].sort((first, second) => first.cost - second.cost);
}

function getPlaceNote({ onward, note }: Place): string {
  const onwardNote = onward && `Continue by ${ONWARD_LABELS[onward]}: the fare shown is to the station.`;
  return joinSentences(onwardNote, note);
}

function toStationMatch({ station, termMatch }: Candidate): StationMatch {
  const choice = { stationId: station.id, placeId: termMatch?.term.target.place?.id };
  const summary = { ...getStationSummary(station), choice };
  const isApproximate = Boolean(termMatch?.editCount);
  const place = termMatch?.term.target.place;
  if (!place || isBase(place) || station.nearestCoveredStationId) return { ...summary, sightName: null, isApproximate };

  const sightName = place.nameEn;
  return { ...summary, sightName, note: getPlaceNote(place) || null, isApproximate };
}

/** Ranks the stations for a station name, station number, city, airport or sight, as a visitor would type it. */
export function searchStations(query: string): StationMatch[] {
  return rankCandidates(query).slice(0, MAX_MATCH_COUNT).map(toStationMatch);
}

/** Ranks only the stations whose own name or number matches `query`. */
export function searchStationsByName(query: string): StationMatch[] {
  return searchStations(`${query} station`).filter(({ choice }) => !choice.placeId);
}
