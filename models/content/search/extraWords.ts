import type { GenericWord } from '@/models/content/schemas/search';
import { getDistanceKm } from '@/utils/distance';

import { findGenericWord, isPlaceType, listFoldedSpellings, listGenericWordsByPrefix } from './genericWords';
import type { NameSpan, TokenRange } from './nameSpans';
import { foldText, type Token } from './normalize';
import { getMainStation, isPlace } from './places';
import { listContextWords, listNameWords } from './targetWords';
import type { Candidate, Target, TextState } from './types';

/** Consecutive tokens of a query, as a word that may accompany a name. */
export interface ExtraWord extends TokenRange {
  text: string;
  /** True when it ends a query that is still being typed. */
  mayBeUnfinished: boolean;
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
export function listExtraWords(tokens: readonly Token[], spans: readonly NameSpan[], state: TextState): ExtraWord[] {
  const words: ExtraWord[] = [];
  for (let start = 0; start < tokens.length; start++) {
    let text = '';
    for (let end = start + 1; end <= tokens.length; end++) {
      text += tokens[end - 1]!.text;
      const span = spans.find((other) => other.start === start && other.end === end);
      if (!span && end - start > MAX_TOKEN_COUNT) continue;
      const targets = span?.candidates.map(({ target }) => target) ?? [];
      const mayBeUnfinished = state === 'typing' && end === tokens.length;
      words.push({ start, end, text, mayBeUnfinished, genericWord: findGenericWord(text), targets });
    }
  }
  return words;
}

/** "Temple" describes Tofukuji (東福寺) or any sight that is named in full, but "Okazaki Zoo" is not the city. */
function isOfPlaceType({ target, quality }: Candidate, placeType: GenericWord): boolean {
  const describedKinds = placeType.role === 'area' ? ['sight', 'resort', 'region'] : ['sight'];
  if (quality === 'exact' && isPlace(target) && describedKinds.includes(target.kind)) return true;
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

/** Returns a function that gives the cost of a word beside `candidate`, or Infinity if nothing explains the word. */
export function createWordCostGetter(candidate: Candidate): (word: ExtraWord) => number {
  const { target, station } = candidate;
  const nameWords = target === station ? listNameWords(target) : [...listNameWords(target), ...listNameWords(station)];
  const contextWords = listContextWords(station);
  const isAllowed = (word: GenericWord) => !isPlaceType(word) || isOfPlaceType(candidate, word);

  return ({ text, mayBeUnfinished, genericWord, targets }) => {
    const isSameWord = (other: string) =>
      other === genericWord?.word || (mayBeUnfinished ? other.startsWith(text) : other === text);
    if (nameWords.some(isSameWord)) return WORD_COSTS.name;
    if (genericWord && !isAllowed(genericWord)) return Infinity;
    if (contextWords.some(isSameWord)) return WORD_COSTS.context;
    if (genericWord) return genericWord.role === 'station' ? WORD_COSTS.station : WORD_COSTS.generic;
    const isUnfinished = mayBeUnfinished && listGenericWordsByPrefix(text).some(isAllowed);
    return Math.min(
      isUnfinished ? WORD_COSTS.unfinished : Infinity,
      ...targets.map((other) => getOtherNameCost(other, target)),
    );
  };
}
