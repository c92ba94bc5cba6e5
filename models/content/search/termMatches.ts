import { getPlaceBonus, MATCH_COSTS } from './costs';
import { countEdits, coversMask, getCharacterMask } from './editDistance';
import { findGenericWord } from './genericWords';
import type { Keys } from './keys';
import { isAscii } from './normalize';
import { getMainStation } from './places';
import { WELL_KNOWN_PROMINENCE } from './prominence';
import { selectLowest } from './selectLowest';
import { listTermsByInitial, listTermsByKey, listTermsByPrefix } from './termIndex';
import type { Term } from './terms';
import type { Candidate, MatchQuality } from './types';

/** Enough for a page of results after several terms of one target are merged. */
const MAX_PREFIX_MATCH_COUNT = 24;
/** Breaks ties in favour of the shorter name. */
const CHARACTER_COST = 0.01;

const EDIT_COST = 10;
const MAX_EDIT_COUNT = 2;
const MIN_MISSPELLED_LENGTH = 4;
/** A shorter key is one edit away from too many unrelated names, unless the initial and the length agree. */
const MIN_LOOSELY_MISSPELLED_LENGTH = 6;
const MIN_LENGTHS_FOR_TWO_EDITS = { wellKnown: 7, other: 9 };
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

function createCandidate({ target, prominence }: Term, matchCost: number, quality: MatchQuality): Candidate {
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

/** Lists the keys that are one edit away from `key`, where the edit changes the initial. */
function listKeysWithOtherInitial(key: string): string[] {
  if (!isAscii(key) || key.length < MIN_LOOSELY_MISSPELLED_LENGTH) return [];
  const tail = key.slice(1);
  const swappedKey = key.charAt(1) + key.charAt(0) + key.slice(2);
  return [tail, swappedKey, ...LATIN_LETTERS.flatMap((letter) => [letter + tail, letter + key])];
}

function createMisspelledCandidate(term: Term, editCount: number): Candidate {
  const cost = MATCH_COSTS.misspelled + editCount * EDIT_COST - getPlaceBonus(term.target) / 2;
  return createCandidate(term, cost, 'approximate');
}

function findMisspelledMatch(term: Term, key: string): Candidate | null {
  const minLength = MIN_LENGTHS_FOR_TWO_EDITS[term.prominence >= WELL_KNOWN_PROMINENCE ? 'wellKnown' : 'other'];
  const maxEditCount = key.length >= minLength ? MAX_EDIT_COUNT : 1;
  if (Math.abs(term.key.length - key.length) <= maxEditCount) {
    const editCount = countEdits(key, term.key, maxEditCount, 'whole');
    if (editCount <= maxEditCount) return createMisspelledCandidate(term, editCount);
  }
  const isUnfinished = key.length >= MIN_LOOSELY_MISSPELLED_LENGTH && countEdits(key, term.key, 1, 'prefix') === 1;
  return isUnfinished ? createMisspelledCandidate(term, MAX_EDIT_COUNT + 1) : null;
}

/** Lists the targets that have a name of which the literal key is a misspelling, whole or unfinished. */
export function listMisspelledMatches({ literalKey: key }: Keys): Candidate[] {
  if (key.length < MIN_MISSPELLED_LENGTH) return [];
  const candidates = listKeysWithOtherInitial(key)
    .flatMap(listTermsByKey)
    .filter((term) => term.kind !== 'suffix')
    .map((term) => createMisspelledCandidate(term, 1));
  const keyMask = getCharacterMask(key);
  for (const term of listTermsByInitial(key)) {
    if (term.kind === 'suffix' || !coversMask(term.characterMask, keyMask, MAX_EDIT_COUNT)) continue;
    const candidate = findMisspelledMatch(term, key);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
