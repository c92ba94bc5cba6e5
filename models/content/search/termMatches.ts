import { getPlaceBonus, MATCH_COSTS } from './costs';
import { findGenericWord } from './genericWords';
import type { Keys } from './keys';
import { getMainStation } from './places';
import { selectLowest } from './selectLowest';
import { listTermsByKey, listTermsByPrefix } from './termIndex';
import type { Term } from './terms';
import type { Candidate, MatchQuality } from './types';

/** Enough for a page of results after several terms of one target are merged. */
const MAX_PREFIX_MATCH_COUNT = 24;
/** Breaks ties in favour of the shorter name. */
const CHARACTER_COST = 0.01;

export function createCandidate({ target, prominence }: Term, matchCost: number, quality: MatchQuality): Candidate {
  return { target, station: getMainStation(target), cost: matchCost - prominence, quality };
}

const listDistinctKeys = ({ literalKey, looseKey }: Keys) =>
  looseKey === literalKey || looseKey === '' ? [literalKey] : [literalKey, looseKey];

/** Lists the targets that have a name with one of `keys`. A target can occur twice. */
export function listExactMatches(keys: Keys): Candidate[] {
  const candidates: Candidate[] = [];
  for (const key of listDistinctKeys(keys)) {
    for (const term of listTermsByKey(key)) {
      if (term.kind === 'suffix') continue;
      const matchCost = term.kind !== 'loose' && key === keys.literalKey ? MATCH_COSTS.literal : MATCH_COSTS.respelled;
      candidates.push(createCandidate(term, matchCost - getPlaceBonus(term.target), 'exact'));
    }
  }
  return candidates;
}

/** Lists the most prominent targets that have one of `keys` at the start of a name, or of a later word of it. */
export function listPartialMatches(keys: Keys): Candidate[] {
  return listDistinctKeys(keys).flatMap((key) => {
    const nameCost = key === keys.literalKey ? MATCH_COSTS.namePrefix : MATCH_COSTS.otherPrefix;
    const getMatchCost = (term: Term) =>
      (term.kind === 'name' ? nameCost : MATCH_COSTS.otherPrefix) + term.key.length * CHARACTER_COST;
    const terms = listTermsByPrefix(key).concat(listTermsByKey(key).filter((term) => term.kind === 'suffix'));
    return selectLowest(terms, MAX_PREFIX_MATCH_COUNT, (term) => getMatchCost(term) - term.prominence).map((term) => {
      const remainder = term.key.slice(key.length);
      const isAbbreviated = remainder === '' || findGenericWord(remainder) !== undefined;
      return createCandidate(term, getMatchCost(term), isAbbreviated ? 'abbreviated' : 'unfinished');
    });
  });
}
