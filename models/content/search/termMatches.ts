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

/**
 * Returns the targets that have a name with one of `keys`, best first, and whether a longer name starts with one. A
 * target can occur twice.
 */
export function lookUpName(keys: Keys): { candidates: Candidate[]; isPrefix: boolean } {
  const result = { candidates: [] as Candidate[], isPrefix: false };
  listDistinctKeys(keys).forEach((key) => {
    const { terms, isPrefix } = lookUpKey(key, keys.script);
    result.isPrefix ||= isPrefix;
    terms.forEach((term) => {
      if (term.kind === 'suffix') return;
      const matchCost = term.kind !== 'loose' && key === keys.literalKey ? MATCH_COSTS.literal : MATCH_COSTS.respelled;
      result.candidates.push(createCandidate(term, matchCost - getPlaceBonus(term.target), 'exact'));
    });
  });
  result.candidates.sort((first, second) => first.cost - second.cost);
  return result;
}

export const listExactMatches = (keys: Keys) => lookUpName(keys).candidates;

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
