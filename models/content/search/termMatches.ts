import { getPlaceBonus, MATCH_COSTS } from './costs';
import { findGenericWord } from './genericWords';
import type { Keys } from './keys';
import { getMainStation } from './places';
import { getProminence } from './prominence';
import { selectLowest } from './selectLowest';
import { listTermsByKey, listTermsByPrefix, lookUpKey } from './termIndex';
import type { Term } from './terms';
import type { Candidate, MatchQuality } from './types';

/** Enough for a page of results after several terms of one target are merged. */
const MAX_PREFIX_MATCH_COUNT = 24;
/** Breaks ties in favour of the shorter name. */
const CHARACTER_COST = 0.01;

export function createCandidate({ target }: Term, matchCost: number, quality: MatchQuality): Candidate {
  return { target, station: getMainStation(target), cost: matchCost - getProminence(target), quality };
}

const listDistinctKeys = ({ literalKey, looseKey }: Keys) =>
  looseKey === literalKey || looseKey === '' ? [literalKey] : [literalKey, looseKey];

function addExactMatches(terms: readonly Term[] | null, isLiteralKey: boolean, candidates: Candidate[]) {
  terms?.forEach((term) => {
    if (term.kind === 'suffix') return;
    const matchCost = isLiteralKey && term.kind !== 'loose' ? MATCH_COSTS.literal : MATCH_COSTS.respelled;
    candidates.push(createCandidate(term, matchCost - getPlaceBonus(term.target), 'exact'));
  });
}

/**
 * Lists the targets that have a name with one of `keys`, best first. A target can occur twice. Returns null if no name
 * even starts with one of them.
 */
export function lookUpName({ script, literalKey, looseKey }: Keys): Candidate[] | null {
  const literalTerms = lookUpKey(literalKey, script);
  const looseTerms = looseKey === literalKey ? null : lookUpKey(looseKey, script);
  if (!literalTerms && !looseTerms) return null;
  const candidates: Candidate[] = [];
  addExactMatches(literalTerms, true, candidates);
  addExactMatches(looseTerms, false, candidates);
  return candidates.sort((first, second) => first.cost - second.cost);
}

export const listExactMatches = (keys: Keys) => lookUpName(keys) ?? [];

/** Lists the most prominent targets that have one of `keys` at the start of a name, or of a later word of it. */
export function listPartialMatches(keys: Keys): Candidate[] {
  return listDistinctKeys(keys).flatMap((key) => {
    const nameCost = key === keys.literalKey ? MATCH_COSTS.namePrefix : MATCH_COSTS.otherPrefix;
    const getMatchCost = (term: Term) =>
      (term.kind === 'name' ? nameCost : MATCH_COSTS.otherPrefix) + term.key.length * CHARACTER_COST;
    const terms = listTermsByPrefix(key).concat(listTermsByKey(key).filter((term) => term.kind === 'suffix'));
    return selectLowest(terms, MAX_PREFIX_MATCH_COUNT, (term) => getMatchCost(term) - getProminence(term.target)).map(
      (term) => {
        const remainder = term.key.slice(key.length);
        const isAbbreviated = remainder === '' || findGenericWord(remainder) !== undefined;
        return createCandidate(term, getMatchCost(term), isAbbreviated ? 'abbreviated' : 'unfinished');
      },
    );
  });
}
