import type { Station } from '@/models/content/types';

import { isSameWord } from './editDistance';
import { foldSpelling, splitWords } from './normalize';
import { getStationSummary } from './summaries';
import type { Term } from './terms';
import type { Place } from './types';

const WORD_COSTS = { name: 1, context: 12, generic: 16 };

const toFoldedWords = (text: string) => splitWords(text).map(foldSpelling);

/** Words that people add to a name without changing which station they mean. `splitWords` drops a complete "station". */
const GENERIC_WORDS = toFoldedWords(
  `japan jr train railway line subway metro shinkansen bullet stop exit gate east west north south main central downtown
  city town old village ward district area prefecture center centre shi ku in at near to from hotel temple shrine castle
  jinja jingu taisha dera ji jo onsen hot springs national park koen gardens market street dori museum tower island
  lake mt bay beach port pier ferry terminal bridge international intl the of and`,
).concat('station');

// These hold at most one entry for each bundled place or station.
const placeWordCache = new Map<Place, string[]>();
const stationWordCache = new Map<Station, { nameWords: string[]; contextWords: string[] }>();

function getStationWords(station: Station) {
  let stationWords = stationWordCache.get(station);
  if (!stationWords) {
    const { locality, lines } = getStationSummary(station);
    const context = [locality, station.area, ...lines.flatMap(({ name, number }) => [name, number])].join(' ');
    stationWords = { nameWords: toFoldedWords(station.nameEn), contextWords: [...new Set(toFoldedWords(context))] };
    stationWordCache.set(station, stationWords);
  }
  return stationWords;
}

function getPlaceWords(place: Place): string[] {
  const words = placeWordCache.get(place) ?? toFoldedWords([place.nameEn, place.aliases].flat().join(' '));
  placeWordCache.set(place, words);
  return words;
}

function includesWord(words: readonly string[], queryWord: string): boolean {
  return words.some((word) => word.startsWith(queryWord) || isSameWord(queryWord, word));
}

function getWordCost(queryWord: string, term: Term, station: Station): number {
  if (includesWord(term.words, queryWord)) return WORD_COSTS.name;
  const { nameWords, contextWords } = getStationWords(station);
  if (includesWord(nameWords, queryWord)) return WORD_COSTS.name;
  if (includesWord(contextWords, queryWord)) return WORD_COSTS.context;
  if (term.target.place && includesWord(getPlaceWords(term.target.place), queryWord)) return WORD_COSTS.context;
  return includesWord(GENERIC_WORDS, queryWord) ? WORD_COSTS.generic : Infinity;
}

/**
 * Scores the query's words outside the phrase that matched `term`. Each must be a word of the target's names, the station's
 * city, prefecture or line, or a generic word. Returns Infinity if one is none of these.
 */
export function getExtraWordsCost(extraWords: readonly string[], term: Term, station: Station): number {
  let cost = 0;
  for (const word of extraWords) {
    cost += getWordCost(word, term, station);
    if (cost === Infinity) break;
  }
  return cost;
}
