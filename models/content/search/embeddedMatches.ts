import { minBy } from '@/utils/collections';

import { getPlaceBonus, MATCH_COSTS } from './costs';
import { createWordCostGetter, type ExtraWord } from './extraWords';
import type { NameSpan } from './nameSpans';
import { isAscii, type Token } from './normalize';
import { isPlace, listStations } from './places';
import type { Candidate } from './types';

export interface ParsedQuery {
  tokens: readonly Token[];
  extraWords: readonly ExtraWord[];
}

/** "Kobe Station" means the station of that name, not the city's main station. */
const PLACE_COST_BESIDE_STATION_WORD = 12;
const UNEXPLAINED_TOKEN_COST = 10;
const MIN_LENGTHS_AMONG_UNEXPLAINED_WORDS = { latinLetters: 4, otherTokens: 2 };

const isPhonetic = (token: Token) => /[\u3041-\u3096\u3131-\u3163]/.test(token.text);

/** Says whether the boundary before `tokens[index]` lies inside a word of kana or Hangul. */
function splitsWord(tokens: readonly Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index]];
  return !!previous && !!next && previous.endIndex === next.startIndex && isPhonetic(previous) && isPhonetic(next);
}

/** A short name occurs by chance in text that has nothing to do with it. */
function isDistinctive({ start, end }: NameSpan, tokens: readonly Token[]): boolean {
  const text = tokens.slice(start, end).reduce((joinedText, token) => joinedText + token.text, '');
  if (isAscii(text)) return text.length >= MIN_LENGTHS_AMONG_UNEXPLAINED_WORDS.latinLetters;
  const isWholeWord = !splitsWord(tokens, start) && !splitsWord(tokens, end);
  return isWholeWord && end - start >= MIN_LENGTHS_AMONG_UNEXPLAINED_WORDS.otherTokens;
}

/** Returns the least total cost of extra words that cover all tokens outside `span`, or Infinity if none do. */
function getRemainderCost(query: ParsedQuery, span: NameSpan, getWordCost: (word: ExtraWord) => number): number {
  // `costs[index]` is the least cost of the tokens before `index`.
  const costs = [0, ...query.tokens.map(() => Infinity)];
  const skipSpan = (index: number) => (index === span.start ? span.end : index);
  costs[skipSpan(0)] = 0;
  for (const word of query.extraWords) {
    const costBefore = costs[word.start]!;
    if (costBefore === Infinity || (word.start < span.end && word.end > span.start)) continue;
    const end = skipSpan(word.end);
    costs[end] = Math.min(costs[end]!, costBefore + getWordCost(word));
  }
  return costs[query.tokens.length]!;
}

function asksForStation({ extraWords }: ParsedQuery, span: NameSpan): boolean {
  return extraWords.some(
    ({ genericWord, start, end }) => genericWord?.role === 'station' && (end <= span.start || start >= span.end),
  );
}

/** Returns null unless the candidate explains every word outside `span`. */
function findExplainedMatch(query: ParsedQuery, span: NameSpan, candidate: Candidate): Candidate | null {
  const { target } = candidate;
  const prefersStation = isPlace(target) && asksForStation(query, span);
  const placeCost = prefersStation ? getPlaceBonus(target) + PLACE_COST_BESIDE_STATION_WORD : 0;
  const matches = listStations(target).map((station) => {
    const remainderCost = getRemainderCost(query, span, createWordCostGetter({ ...candidate, station }));
    return { ...candidate, station, cost: candidate.cost + MATCH_COSTS.amongWords + placeCost + remainderCost };
  });
  const bestMatch = minBy(matches, (match) => match.cost);
  return bestMatch && bestMatch.cost < Infinity ? bestMatch : null;
}

/** Lists the candidates of `span` that explain the query's other words: "Takayama Bus Terminal", "KIX terminal 2". */
export function listExplainedMatches(query: ParsedQuery, span: NameSpan): Candidate[] {
  return span.candidates.flatMap((candidate) => findExplainedMatch(query, span, candidate) ?? []);
}

/** Lists the candidates of `span` as guesses, whatever the query's other words: "Hotel Gracery Shinjuku". */
export function listUnexplainedMatches({ tokens }: ParsedQuery, span: NameSpan): Candidate[] {
  if (!isDistinctive(span, tokens)) return [];
  const cost = MATCH_COSTS.amongUnexplainedWords + (tokens.length - span.end + span.start) * UNEXPLAINED_TOKEN_COST;
  return span.candidates.map((candidate) => ({ ...candidate, cost: candidate.cost + cost, quality: 'approximate' }));
}
