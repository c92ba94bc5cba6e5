import { getPlaceBonus, MATCH_COSTS } from './costs';
import { countEdits, coversMask, getCharacterMask } from './editDistance';
import { isAscii } from './normalize';
import { getProminence, WELL_KNOWN_PROMINENCE } from './prominence';
import { listTermsByInitial, listTermsByKey } from './termIndex';
import { createCandidate } from './termMatches';
import type { Term } from './terms';
import type { Candidate, TextState } from './types';

const EDIT_COST = 10;
const MAX_EDIT_COUNT = 2;
const MIN_MISSPELLED_LENGTH = 4;
/** A shorter key is one edit away from too many unrelated names, unless the initial and the length agree. */
const MIN_LOOSELY_MISSPELLED_LENGTH = 6;
const MIN_LENGTHS_FOR_TWO_EDITS = { wellKnown: 7, other: 9 };
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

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

function getMaxEditCount(term: Term, key: string): number {
  const minLength =
    MIN_LENGTHS_FOR_TWO_EDITS[getProminence(term.target) >= WELL_KNOWN_PROMINENCE ? 'wellKnown' : 'other'];
  return key.length >= minLength ? MAX_EDIT_COUNT : 1;
}

function findMisspelledMatch(term: Term, key: string, keyMask: number, state: TextState): Candidate | null {
  const maxEditCount = getMaxEditCount(term, key);
  const isSimilar =
    Math.abs(term.key.length - key.length) <= maxEditCount &&
    coversMask(keyMask, term.characterMask, maxEditCount) &&
    coversMask(term.characterMask, keyMask, maxEditCount);
  if (isSimilar) {
    const editCount = countEdits(key, term.key, maxEditCount, 'whole');
    if (editCount <= maxEditCount) return createMisspelledCandidate(term, editCount);
  }
  if (state === 'complete' || key.length < MIN_LOOSELY_MISSPELLED_LENGTH) return null;
  const isUnfinished = countEdits(key, term.key, 1, 'prefix') === 1;
  return isUnfinished ? createMisspelledCandidate(term, MAX_EDIT_COUNT + 1) : null;
}

/** Lists the targets that have a name of which `key` is a misspelling, whole or unfinished. */
export function listMisspelledMatches(key: string, state: TextState): Candidate[] {
  if (key.length < MIN_MISSPELLED_LENGTH) return [];
  const candidates = listKeysWithOtherInitial(key)
    .flatMap(listTermsByKey)
    .filter((term) => term.kind !== 'suffix')
    .map((term) => createMisspelledCandidate(term, 1));
  const keyMask = getCharacterMask(key);
  const maxLength = state === 'complete' ? key.length + MAX_EDIT_COUNT : Infinity;
  for (const term of listTermsByInitial(key)) {
    if (term.key.length > maxLength || term.key.length < key.length - MAX_EDIT_COUNT) continue;
    if (term.kind === 'suffix' || !coversMask(term.characterMask, keyMask, MAX_EDIT_COUNT)) continue;
    const candidate = findMisspelledMatch(term, key, keyMask, state);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
