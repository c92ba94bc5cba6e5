import { listExplainedMatches, listUnexplainedMatches, type ParsedQuery } from './embeddedMatches';
import { type ExtraWord, listExtraWords } from './extraWords';
import { findGenericWord } from './genericWords';
import { getKeys, type Keys } from './keys';
import { listMisspelledMatches } from './misspellings';
import { listNameSpans } from './nameSpans';
import { isAscii, splitTokens, type Token } from './normalize';
import { listStationNumberMatches } from './stationNumbers';
import { listNameWords } from './targetWords';
import { listExactMatches, listPartialMatches } from './termMatches';
import type { Candidate, Target, TextState } from './types';

/** Text with more tokens than this is not a name. */
const MAX_TOKEN_COUNT = 32;
/** A query that starts this many names is unfinished, rather than a name among other words. */
const MANY_MATCH_COUNT = 10;
/** A word with fewer matches than this, and none exact, is also tried as a misspelling. */
const FEW_MATCH_COUNT = 3;
const MIN_KEYWORD_LENGTH = 3;

/** "Station" typed without a space before it, as in "kyotoeki". */
const JOINED_STATION_WORD = /([a-z]{3})(eki|station)$/i;

/** Lists the candidates of each Latin word that is not generic, where they explain the query's other words. */
function listKeywordMatches(query: ParsedQuery, listWordCandidates: (keyword: ExtraWord) => Candidate[]): Candidate[] {
  return query.extraWords
    .filter(({ start, end, genericWord }) => end - start === 1 && !genericWord)
    .filter(({ text }) => text.length >= MIN_KEYWORD_LENGTH && isAscii(text))
    .flatMap((keyword) => listExplainedMatches(query, { ...keyword, candidates: listWordCandidates(keyword) }));
}

/** Lists the targets with `keyword` in a name, so that "Toyota museum" can omit the words between. */
function listKeywordCandidates({ text, mayBeUnfinished }: ExtraWord): Candidate[] {
  return listPartialMatches(getKeys([text])).flatMap((candidate) => {
    if (listNameWords(candidate.target).includes(text)) return { ...candidate, quality: 'abbreviated' as const };
    return mayBeUnfinished ? candidate : [];
  });
}

/** `partialMatches` are those of the whole query. Each looser reading is tried only if the others found nothing. */
function listMultiTokenMatches(
  tokens: readonly Token[],
  keys: Keys,
  state: TextState,
  partialMatches: Candidate[],
): Candidate[] {
  const spans = listNameSpans(tokens);
  const query = { tokens, extraWords: listExtraWords(tokens, spans, state) };
  const matches = [...partialMatches, ...spans.flatMap((span) => listExplainedMatches(query, span))];
  if (matches.length > 0) return matches;

  const keywordMatches = listKeywordMatches(query, listKeywordCandidates);
  if (keywordMatches.length > 0) return keywordMatches;

  return [
    ...listMisspelledMatches(keys.literalKey, state),
    ...listKeywordMatches(query, ({ text, mayBeUnfinished }) =>
      listMisspelledMatches(text, mayBeUnfinished ? 'typing' : 'complete'),
    ),
    ...spans.flatMap((span) => listUnexplainedMatches(query, span)),
  ];
}

function isGeneric(words: readonly string[]): boolean {
  const text = words.join('');
  return isAscii(text) ? words.every(findGenericWord) : findGenericWord(text) !== undefined;
}

function listMatches(tokens: readonly Token[], state: TextState): Candidate[] {
  const words = tokens.map((token) => token.text);
  const keys = getKeys(words);
  const exactMatches = [...listExactMatches(keys), ...listStationNumberMatches(keys.literalKey)];
  // Once complete, "the airport" is no particular airport.
  if (state === 'complete' && (exactMatches.length > 0 || isGeneric(words))) return exactMatches;

  const partialMatches = listPartialMatches(keys).filter(
    ({ quality }) => state === 'typing' || quality !== 'unfinished',
  );
  if (exactMatches.length > 0 || partialMatches.length >= MANY_MATCH_COUNT) return [...exactMatches, ...partialMatches];
  if (tokens.length > 1) return listMultiTokenMatches(tokens, keys, state, partialMatches);
  if (partialMatches.length >= FEW_MATCH_COUNT) return partialMatches;
  return [...partialMatches, ...listMisspelledMatches(keys.literalKey, state)];
}

/** Lists what `text` may denote, best first, with each target once. */
export function listCandidates(text: string, state: TextState): Candidate[] {
  const tokens = splitTokens(text.normalize('NFC').replace(JOINED_STATION_WORD, '$1 $2'));
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return [];
  const bestMatches = new Map<Target, Candidate>();
  for (const match of listMatches(tokens, state).sort((first, second) => first.cost - second.cost)) {
    if (!bestMatches.has(match.target)) bestMatches.set(match.target, match);
  }
  return [...bestMatches.values()];
}
