import { listExplainedMatches, listUnexplainedMatches, type ParsedQuery } from './embeddedMatches';
import { type ExtraWord, listExtraWords } from './extraWords';
import { findGenericWord } from './genericWords';
import { getKeys } from './keys';
import { listNameSpans } from './nameSpans';
import { isAscii, splitTokens, type Token } from './normalize';
import { listStationNumberMatches } from './stationNumbers';
import { listNameWords } from './targetWords';
import { listExactMatches, listMisspelledMatches, listPartialMatches } from './termMatches';
import type { Candidate, Target, TextState } from './types';

/** Text with more tokens than this is not a name. */
const MAX_TOKEN_COUNT = 32;
/** A query that starts this many names is unfinished, rather than a name among other words. */
const MANY_PARTIAL_MATCH_COUNT = 10;
/** A word with fewer matches than this, and none exact, is also tried as a misspelling. */
const FEW_MATCH_COUNT = 3;
const MIN_KEYWORD_LENGTH = 3;

/** "Station" typed without a space before it, as in "kyotoeki". */
const JOINED_STATION_WORD = /([a-z]{3})(eki|station)$/i;

/** Lists the Latin words of the query that could identify a name by themselves. */
function listKeywords({ extraWords }: ParsedQuery): ExtraWord[] {
  return extraWords.filter(
    ({ start, end, text, genericWord }) =>
      end - start === 1 && !genericWord && text.length >= MIN_KEYWORD_LENGTH && isAscii(text),
  );
}

/** Lists the targets with `keyword` in a name, so that "Toyota museum" can omit the words between. */
function listKeywordCandidates({ text, mayBeUnfinished }: ExtraWord): Candidate[] {
  return listPartialMatches(getKeys([text])).flatMap((candidate) => {
    if (listNameWords(candidate.target).includes(text)) return { ...candidate, quality: 'abbreviated' as const };
    return mayBeUnfinished ? candidate : [];
  });
}

/** Tries ever looser readings of the query, and stops at the first that gives a good match. */
function listMatches(tokens: readonly Token[], state: TextState): Candidate[] {
  const words = tokens.map((token) => token.text);
  const keys = getKeys(words);
  // Once complete, "the airport" is no particular airport.
  const isGeneric =
    findGenericWord(words.join('')) !== undefined || (isAscii(keys.literalKey) && words.every(findGenericWord));
  if (isGeneric && state === 'complete') return listExactMatches(keys);

  const matches = [
    ...listExactMatches(keys),
    ...listStationNumberMatches(keys.literalKey),
    ...listPartialMatches(keys).filter(({ quality }) => state === 'typing' || quality !== 'unfinished'),
  ];
  const hasExactMatch = () => matches.some(({ quality }) => quality === 'exact');
  if (hasExactMatch() || matches.length >= MANY_PARTIAL_MATCH_COUNT) return matches;
  if (tokens.length === 1)
    return matches.length >= FEW_MATCH_COUNT ? matches : [...matches, ...listMisspelledMatches(keys)];

  const spans = listNameSpans(tokens);
  const query = { tokens, extraWords: listExtraWords(tokens, spans, state) };
  const listKeywordMatches = (listWordCandidates: (keyword: ExtraWord) => Candidate[]) =>
    listKeywords(query).flatMap((keyword) =>
      listExplainedMatches(query, { ...keyword, candidates: listWordCandidates(keyword) }),
    );
  matches.push(...spans.flatMap((span) => listExplainedMatches(query, span)));
  if (matches.length === 0) matches.push(...listKeywordMatches(listKeywordCandidates));
  if (matches.length > 0) return matches;

  return [
    ...listMisspelledMatches(keys),
    ...listKeywordMatches(({ text }) => listMisspelledMatches(getKeys([text]))),
    ...spans.flatMap((span) => listUnexplainedMatches(query, span)),
  ];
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
