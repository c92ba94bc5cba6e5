import { mapInSteps, type Task } from '@/utils/task';

import { type DayLabel, isWeekday, namesDay } from '../labels/dayLabel';
import { findListNumber, listDayLabels } from '../labels/listDayLabels';
import { splitLines } from '../layout/splitLines';
import { markBareNumbers } from '../lexer/bareNumbers';
import { splitClauses } from '../lexer/splitClauses';
import { createLexer } from '../lexer/splitLexemes';
import { containsTag, hasTag, isOnlyTime } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { listMentions } from '../mentions/listMentions';
import { isAirportName } from '../mentions/names';
import type { Mention } from '../mentions/types';
import { markUnknownNames } from '../mentions/unknownNames';
import { removePlanningDates } from './advice';
import { mergeBookings } from './bookings';
import { applyCorrections } from './corrections';
import { type Entry, MIN_LIST_LENGTH, replaceMentions, statesNights } from './entry';

function comparePositions(first: DayLabel | Mention, second: DayLabel | Mention): number {
  return first.clauseIndex - second.clauseIndex || first.index - second.index;
}

const isAboutLodging = (clause: Clause) =>
  clause.tags.has('overnight') &&
  !containsTag(clause, 'flight', 'negation', 'optional', 'condition', 'question', 'luggage');

const isMonthHeading = ({ clauses, label }: Entry) =>
  !label &&
  clauses.every(isOnlyTime) &&
  clauses[0]!.lexemes.some(({ references }) => references?.[0]!.kind === 'month');

/**
 * The numbers of a list are days, or under a month its dates, unless its lines are dated or are stays with their
 * nights.
 */
function applyListNumbers(entries: Entry[]): Entry[] {
  const column = entries.some(isMonthHeading) ? 'date' : 'day';
  const numberedEntries = entries.filter(
    ({ clauses }) => findListNumber(clauses, column) && !clauses.at(-1)!.closingTags.includes('question'),
  );
  const countsDays =
    numberedEntries.length >= MIN_LIST_LENGTH &&
    entries.filter(({ label }) => label && (column === 'day' || !isWeekday(label))).length < MIN_LIST_LENGTH &&
    numberedEntries.filter(statesNights).length < numberedEntries.length / 2;
  if (!countsDays) return entries;
  return entries.map((entry) => {
    const label = findListNumber(entry.clauses, column);
    return label ? { ...entry, label, items: [label, ...entry.items] } : entry;
  });
}

/** "Check in at the ryokan", on a line of its own, says that the night is spent near the day's latest place. */
function applyLodgingLines(entries: readonly Entry[]): readonly Entry[] {
  const replacements = new Map<Mention, Mention[]>();
  let latest: Mention | undefined;
  for (const { items, clauses } of entries) {
    const lastItem = items.at(-1);
    if (lastItem) latest = lastItem.kind === 'mention' ? lastItem : undefined;
    if (lastItem || !latest || latest.isDayTrip || isAirportName(latest.lexeme)) continue;
    if (clauses.some(isAboutLodging))
      replacements.set(latest, [{ ...latest, overnight: latest.overnight ?? 'nearby' }]);
  }
  return replaceMentions(entries, replacements);
}

/** "Tokyo 4 days, Hakone 1 day". */
function countsStaysInDays(clauses: readonly Clause[]): boolean {
  const durations = clauses
    .filter((clause) => containsTag(clause, 'days', 'nights') && !clause.tags.has('pass'))
    .flatMap(({ lexemes }) => lexemes)
    .filter((lexeme) => hasTag(lexeme, 'days', 'nights'));
  return durations.length >= MIN_LIST_LENGTH && durations.every((lexeme) => hasTag(lexeme, 'days'));
}

/** Appends each line that holds only a duration to the line of its place. Lines without clauses are left out. */
function joinDurationLines(lines: readonly Clause[][]): Clause[][] {
  const isDuration = ({ lexemes }: Clause) => lexemes.every((lexeme) => hasTag(lexeme, 'nights', 'days'));
  const continuesLine = (index: number) =>
    lines[index]?.length === 1 &&
    isDuration(lines[index][0]!) &&
    !!lines[index - 1]?.some(({ tags }) => tags.has('place'));
  return lines
    .map((clauses, index) => (continuesLine(index + 1) ? [...clauses, ...lines[index + 1]!] : clauses))
    .filter((clauses, index) => clauses.length > 0 && !continuesLine(index));
}

function createEntry(clauses: readonly Clause[], countsInDays: boolean): Entry {
  const labels = listDayLabels(clauses);
  const label = labels[0]?.isLeading && namesDay(labels[0]) ? labels[0] : null;
  const items = [...labels, ...listMentions(clauses, countsInDays)].sort(comparePositions);
  return { line: clauses[0]!.line, clauses, label, items };
}

export function* listEntries(text: string): Task<readonly Entry[]> {
  const splitLexemes = createLexer();
  const lines = yield* mapInSteps(splitLines(text, splitLexemes), (line) => splitClauses(line, splitLexemes));
  const clausesByLine = joinDurationLines(markBareNumbers(markUnknownNames(lines)));
  const countsInDays = countsStaysInDays(clausesByLine.flat());
  const entries = yield* mapInSteps(clausesByLine, (clauses) => createEntry(clauses, countsInDays));
  const datedEntries = applyListNumbers(mergeBookings(removePlanningDates(entries)));
  return applyCorrections(applyLodgingLines(datedEntries));
}
