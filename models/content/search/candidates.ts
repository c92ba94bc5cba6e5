import { MATCH_COSTS } from './costs';
import { listExplainedMatches, listUnexplainedMatches, type ParsedQuery } from './embeddedMatches';
import { listExtraWords } from './extraWords';
import { getKeys, type Keys } from './keys';
import { listNameSpans } from './nameSpans';
import { isAscii, splitTokens, type Token } from './normalize';
import { getProminence } from './prominence';
import { listStationsByNumber } from './stationNumbers';
import { listExactMatches, listMisspelledMatches, listPartialMatches } from './termMatches';
import type { Candidate, Target } from './types';

/** Text with more tokens than this is not a name. */
const MAX_TOKEN_COUNT = 32;
/** A query that starts this many names is unfinished, rather than a name among other words. */
const MANY_PARTIAL_MATCH_COUNT = 10;
/** With fewer matches than this, and none exact, misspellings are tried too. */
const FEW_MATCH_COUNT = 3;
const MIN_KEYWORD_LENGTH = 3;

/** "Station" typed without a space before it, as in "kyotoeki". */
const JOINED_STATION_WORD = /([a-z]{3})(eki|station)$/i;

const getTokenKeys = (tokens: readonly Token[]) => getKeys(tokens.map((token) => token.text));

/** Matches each word that is not generic with `listMatches`, and keeps the targets that explain the other words. */
function listKeywordMatches(query: ParsedQuery, listMatches: (keys: Keys) => Candidate[]): Candidate[] {
  return query.extraWords
    .filter(({ start, end, text, genericWord }) => {
      return end - start === 1 && !genericWord && text.length >= MIN_KEYWORD_LENGTH && isAscii(text);
    })
    .flatMap(({ start, end, text }) => listExplainedMatches(query, { start, end, candidates: listMatches(getKeys([text])) }));
}

/** Tries ever looser readings of the query, and stops at the first that gives a good match. */
function listMatches(tokens: readonly Token[]): Candidate[] {
  const keys = getTokenKeys(tokens);
  const matches = listExactMatches(keys);
  for (const station of listStationsByNumber(keys.literalKey)) {
    matches.push({ target: station, station, cost: MATCH_COSTS.literal - getProminence(station), quality: 'exact' });
  }
  const hasExactMatch = () => matches.some(({ quality }) => quality === 'exact');
  matches.push(...listPartialMatches(keys));
  if (hasExactMatch() || matches.length >= MANY_PARTIAL_MATCH_COUNT) return matches;

  const spans = tokens.length > 1 ? listNameSpans(tokens) : [];
  const query = { tokens, extraWords: tokens.length > 1 ? listExtraWords(tokens, spans) : [] };
  matches.push(...spans.flatMap((span) => listExplainedMatches(query, span)));
  if (matches.length === 0) matches.push(...listKeywordMatches(query, listPartialMatches));
  if (hasExactMatch() || matches.length >= FEW_MATCH_COUNT) return matches;

  return [
    ...matches,
    ...listMisspelledMatches(keys),
    ...listKeywordMatches(query, listMisspelledMatches),
    ...spans.flatMap((span) => listUnexplainedMatches(query, span)),
  ];
}

/** Lists what `text` may denote, best first, with each target once. */
export function listCandidates(text: string): Candidate[] {
  const tokens = splitTokens(text.normalize('NFC').replace(JOINED_STATION_WORD, '$1 $2'));
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return [];
  const bestMatches = new Map<Target, Candidate>();
  for (const match of listMatches(tokens).sort((first, second) => first.cost - second.cost)) {
    if (!bestMatches.has(match.target)) bestMatches.set(match.target, match);
  }
  return [...bestMatches.values()];
}
