import { getOrInsert } from '@/utils/lazy';

import { findCityOf, isAirport } from '../geography';
import { getFirstDayKey, namesDay } from '../labels/dayLabel';
import { containsTag, isFollowedBy, isLatin, isPrecededBy, isQuestion, MODE_TAGS, NOUN_TAGS } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import { isNegated } from '../mentions/exclusions';
import { findReading, listNames } from '../mentions/names';
import type { Mention, Name } from '../mentions/types';
import { type Entry, entryHasTag, listEntryLabels, listEntryMentions, replaceMentions } from './entry';

/** What a line changes in the text before its clause at `clauseIndex`. */
interface Correction {
  clauseIndex: number;
  /** Empty if it replaces a whole day. */
  oldNames: Name[];
  newMentions: Mention[];
}

/** "Fly out of Osaka instead of Tokyo" changes a ride, and no stop. */
const RIDE_TAGS: Tag[] = [...MODE_TAGS, 'arrival', 'departure', 'from'];
const BULLET = /^[-*•] |^・/;

/** "If it rains, skip Nara" and "Should we skip Nara?" decide nothing. */
const isHedged = (clause: Clause) =>
  containsTag(clause, 'condition', 'optional', 'optionalSuffix') || isQuestion(clause);

/** In "scrap the Kobe beef", the object is not Kobe. */
function isWholeObject(name: Name): boolean {
  if (isPrecededBy(name, ['at']) || containsTag(name.clause, ...RIDE_TAGS)) return false;
  return (
    isFollowedBy(name, ['copula']) ||
    !isFollowedBy(name, [...NOUN_TAGS, 'pass'], isLatin(name.lexeme) ? [] : ['filler'])
  );
}

/** Reads "actually, scrap Nara", "Kobe instead of Nara", "swap Nara for Kobe" and "Day 3 is now Kobe". */
function findCorrection(entry: Entry): Correction | null {
  const { clauses, line } = entry;
  // A bullet is a detail of its day, or a tip.
  const tags: Tag[] = BULLET.test(line.cells[0]!.text) ? ['correction'] : ['correction', 'cancellation', 'replacement'];
  const cueIndex = clauses.findIndex((clause) => containsTag(clause, ...tags));
  if (cueIndex < 0) return null;

  const names = listNames(clauses, 'place').filter((name) => name.clauseIndex >= cueIndex - 1 && isWholeObject(name));
  const negatedNames = names.filter(isNegated);
  const otherNames = names.filter((name) => name.clauseIndex >= cueIndex && !isNegated(name));
  const lastIndex = Math.max(cueIndex, negatedNames[0]?.clauseIndex ?? 0);
  if (clauses.slice(Math.max(cueIndex - 1, 0), lastIndex + 1).some(isHedged)) return null;

  const isReplacement = entryHasTag(entry, 'replacement');
  const oldNames =
    negatedNames.length === 0 && isReplacement && otherNames.length === 2 ? [otherNames.shift()!] : negatedNames;
  const newLexemes = new Set(isReplacement ? otherNames.map(({ lexeme }) => lexeme) : []);
  const newMentions = listEntryMentions(entry).filter(({ lexeme }) => newLexemes.has(lexeme));
  return oldNames.length + newMentions.length > 0 ? { clauseIndex: cueIndex, oldNames, newMentions } : null;
}

/** A mention is cancelled with its place, with the city around it, or with its day. */
function listKeys({ lexeme }: Mention, dayKey: string | undefined): unknown[] {
  const reading = findReading(lexeme);
  return !reading || isAirport(reading) ? [] : [reading.target, findCityOf(reading), dayKey].filter(Boolean);
}

/** Makes the places that a later line cancels optional, and puts their substitutes in their position. */
export function applyCorrections(entries: readonly Entry[]): readonly Entry[] {
  const corrections = entries.map(findCorrection);
  if (!corrections.some(Boolean)) return entries;
  const mentionsByKey = new Map<unknown, Set<Mention>>();
  const replacements = new Map<Mention, Mention[]>();
  let dayKey: string | undefined;

  function addItem(item: Entry['items'][number]) {
    if (item.kind === 'mention')
      listKeys(item, dayKey).forEach((key) => getOrInsert(mentionsByKey, key, () => new Set()).add(item));
    else if (namesDay(item)) dayKey = getFirstDayKey(item);
  }

  function applyCorrection(entry: Entry, { clauseIndex, oldNames, newMentions }: Correction) {
    const label = entry.label ?? listEntryLabels(entry).find((other) => other.clauseIndex >= clauseIndex);
    const ownDayKey = label && getFirstDayKey(label);
    const keys = oldNames.length > 0 ? oldNames.map(({ lexeme }) => findReading(lexeme)?.target) : [ownDayKey];
    const oldMentions = keys
      .flatMap((key) => [...(mentionsByKey.get(key) ?? [])])
      .filter((mention) => !replacements.has(mention) && (!label || mentionsByKey.get(ownDayKey)?.has(mention)));
    for (const mention of oldMentions) {
      replacements.set(mention, [{ ...mention, certainty: 'optional', isCancelled: true, nights: null }]);
    }

    const isOldName = ({ lexeme }: Mention) => oldNames.some((name) => name.lexeme === lexeme);
    const [first] = oldMentions;
    if (first) for (const mention of listEntryMentions(entry).filter(isOldName)) replacements.set(mention, []);
    if (!first || label) return;
    const { isDestination, isDayTrip, isEnRoute, overnight, nights } = first;
    const role = { isDestination, isDayTrip, isEnRoute, overnight, nights };
    const substitutes = newMentions.map((mention, index) => (index === 0 ? { ...mention, ...role } : mention));
    replacements.get(first)!.unshift(...substitutes);
    for (const mention of newMentions) replacements.set(mention, []);
  }

  entries.forEach((entry, index) => {
    const correction = corrections[index];
    const isEarlier = (item: Entry['items'][number]) => !correction || item.clauseIndex < correction.clauseIndex;
    entry.items.filter(isEarlier).forEach(addItem);
    if (correction) applyCorrection(entry, correction);
    entry.items.filter((item) => !isEarlier(item)).forEach(addItem);
  });
  return replaceMentions(entries, replacements);
}
