import type { GenericWord } from '@/models/content/schemas/search';
import type { Station } from '@/models/content/types';
import { getDistanceKm } from '@/utils/distance';

import { findGenericWord, isPlaceType, isUnfinishedGenericWord, listFoldedSpellings } from './genericWords';
import type { NameSpan, TokenRange } from './nameSpans';
import { foldText, type Token } from './normalize';
import { getMainStation, isPlace } from './places';
import { listContextWords, listNameWords } from './targetWords';
import type { Target } from './types';

/** Consecutive tokens of a query, as a word that may accompany a name. */
export interface ExtraWord extends TokenRange {
  text: string;
  /** True when it ends the query, and so may be unfinished. */
  isLast: boolean;
  genericWord: GenericWord | undefined;
  /** What it denotes if it is a name itself. */
  targets: readonly Target[];
}

/** The most tokens of a generic word or a line's name. A span that is a name can be longer. */
const MAX_TOKEN_COUNT = 6;

const WORD_COSTS = { name: 1, context: 3, station: 6, generic: 16, neighbour: 25, unfinished: 36 };
const MAX_NEIGHBOUR_DISTANCE_KM = 10;
const MAX_SUBURB_DISTANCE_KM = 30;

/** Lists every run of `tokens` that could be an extra word, in order of `start`. */
export function listExtraWords(tokens: readonly Token[], spans: readonly NameSpan[]): ExtraWord[] {
  const words: ExtraWord[] = [];
  for (let start = 0; start < tokens.length; start++) {
    let text = '';
    for (let end = start + 1; end <= tokens.length; end++) {
      text += tokens[end - 1]!.text;
      const span = spans.find((other) => other.start === start && other.end === end);
      if (!span && end - start > MAX_TOKEN_COUNT) continue;
      const targets = span?.candidates.map(({ target }) => target) ?? [];
      words.push({ start, end, text, isLast: end === tokens.length, genericWord: findGenericWord(text), targets });
    }
  }
  return words;
}

/** "Temple" describes Tofukuji (東福寺) or any sight, but "Okazaki Castle" is not the city of Okazaki. */
function isOfPlaceType(target: Target, placeType: GenericWord): boolean {
  const kind = isPlace(target) ? target.kind : 'station';
  if (kind === 'sight' || (placeType.role === 'area' && (kind === 'resort' || kind === 'region'))) return true;
  const nameJa = foldText(target.nameJa);
  return listFoldedSpellings(placeType).some((spelling) => nameJa.endsWith(spelling));
}

function getExtentKm(target: Target): number {
  if (!isPlace(target)) return 0;
  return target.kind === 'region' ? Infinity : (target.radiusKm ?? 0);
}

/** Of two names in a query, such as "Shibuya, Tokyo", the wider one is context for the other. */
function getOtherNameCost(other: Target, target: Target): number {
  const distanceKm = getDistanceKm(other, target);
  if (getExtentKm(other) <= getExtentKm(target)) {
    if (other === target) return WORD_COSTS.name;
    return distanceKm <= MAX_NEIGHBOUR_DISTANCE_KM ? WORD_COSTS.neighbour : Infinity;
  }
  const isInSamePrefecture = getMainStation(other).prefecture === getMainStation(target).prefecture;
  return isInSamePrefecture || distanceKm <= MAX_SUBURB_DISTANCE_KM ? WORD_COSTS.context : Infinity;
}

/** Returns a function that gives the cost of a word beside a name of `target`, or Infinity if nothing explains it. */
export function createWordCostGetter(target: Target, station: Station): (word: ExtraWord) => number {
  const nameWords = target === station ? listNameWords(target) : [...listNameWords(target), ...listNameWords(station)];
  const contextWords = listContextWords(station);

  return ({ text, isLast, genericWord, targets }) => {
    const isSameWord = (other: string) => other === genericWord?.word || (isLast ? other.startsWith(text) : other === text);
    if (nameWords.some(isSameWord)) return WORD_COSTS.name;
    if (genericWord && isPlaceType(genericWord)) {
      return isOfPlaceType(target, genericWord) ? WORD_COSTS.generic : Infinity;
    }
    if (contextWords.some(isSameWord)) return WORD_COSTS.context;
    if (genericWord) return genericWord.role === 'station' ? WORD_COSTS.station : WORD_COSTS.generic;
    const unfinishedCost = isLast && isUnfinishedGenericWord(text) ? WORD_COSTS.unfinished : Infinity;
    return targets.reduce((cost, other) => Math.min(cost, getOtherNameCost(other, target)), unfinishedCost);
  };
}
