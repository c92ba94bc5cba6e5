import { memoizeByIdentity } from '@/utils/lazy';

import { getPlaceBonus, MATCH_COSTS } from './costs';
import { countBits, countEdits, getCharacterMask } from './editDistance';
import { isAscii } from './normalize';
import { getProminence, WELL_KNOWN_PROMINENCE } from './prominence';
import { getTerm, getTermTable, listTermsByKey, type TermTable } from './termIndex';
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

const listCharacterMasks = memoizeByIdentity(({ keys }: TermTable) => Int32Array.from(keys, getCharacterMask));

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

function findWholeMatch(term: Term, key: string, minEditCount: number): Candidate | null {
  const maxEditCount = getMaxEditCount(term, key);
  const editCount = minEditCount <= maxEditCount ? countEdits(key, term.key, maxEditCount, 'whole') : Infinity;
  return editCount <= maxEditCount ? createMisspelledCandidate(term, editCount) : null;
}

function findUnfinishedMatch(term: Term, key: string): Candidate | null {
  return countEdits(key, term.key, 1, 'prefix') === 1 ? createMisspelledCandidate(term, MAX_EDIT_COUNT + 1) : null;
}

/** Lists the targets that have a name of which `key` is a misspelling, whole or unfinished. */
export function listMisspelledMatches(key: string, state: TextState): Candidate[] {
  if (key.length < MIN_MISSPELLED_LENGTH) return [];
  const candidates = listKeysWithOtherInitial(key)
    .flatMap(listTermsByKey)
    .filter((term) => term.kind !== 'suffix')
    .map((term) => createMisspelledCandidate(term, 1));
  const mayBeUnfinished = state === 'typing' && key.length >= MIN_LOOSELY_MISSPELLED_LENGTH;
  const maxLength = mayBeUnfinished ? Infinity : key.length + MAX_EDIT_COUNT;
  const keyMask = getCharacterMask(key);
  const table = getTermTable(key);
  const masks = listCharacterMasks(table);
  for (let index = 0; index < masks.length; index++) {
    const { length } = table.keys[index]!;
    if (length > maxLength || length < key.length - MAX_EDIT_COUNT || table.kinds[index] === 'suffix') continue;
    const missingCount = countBits(keyMask & ~masks[index]!);
    if (missingCount > MAX_EDIT_COUNT) continue;

    // Each character that only one of the two keys has costs an edit.
    const minEditCount = Math.max(missingCount, countBits(masks[index]! & ~keyMask), Math.abs(length - key.length));
    const term = getTerm(table, index);
    const candidate = findWholeMatch(term, key, minEditCount) ?? (mayBeUnfinished && findUnfinishedMatch(term, key));
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
