import { type DayLabel, namesDay } from '../labels/dayLabel';
import { findListNumber, listDayLabels } from '../labels/listDayLabels';
import { splitLines } from '../layout/splitLines';
import { markBareNumbers } from '../lexer/bareNumbers';
import { splitClauses } from '../lexer/splitClauses';
import { createLexer } from '../lexer/splitLexemes';
import { containsTag, hasTag } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { listMentions } from '../mentions/listMentions';
import type { Mention } from '../mentions/types';
import { markUnknownNames } from '../mentions/unknownNames';
import { mergeBookings } from './bookings';
import { applyCorrections } from './corrections';
import { type Entry, MIN_LIST_LENGTH, statesNights } from './entry';

function comparePositions(first: DayLabel | Mention, second: DayLabel | Mention): number {
  return first.clauseIndex - second.clauseIndex || first.index - second.index;
}

function isMonthHeading({ clauses, label }: Entry): boolean {
  const lexemes = clauses.flatMap((clause) => clause.lexemes);
  return (
    !label &&
    lexemes.every((lexeme) => hasTag(lexeme, 'time')) &&
    lexemes.some(({ references }) => references![0]!.kind === 'month')
  );
}

/**
 * The numbers of a list are days, or under a month its dates, unless its lines are dated or are stays with their
 * nights.
 */
function applyListNumbers(entries: Entry[]): Entry[] {
  const column = entries.some(isMonthHeading) ? 'date' : 'day';
  const numberedEntries = entries.filter(({ clauses }) => findListNumber(clauses, column));
  const countsDays =
    numberedEntries.length >= MIN_LIST_LENGTH &&
    entries.filter(({ label }) => label).length < MIN_LIST_LENGTH &&
    numberedEntries.filter(statesNights).length < numberedEntries.length / 2;
  if (!countsDays) return entries;
  return entries.map((entry) => {
    const label = findListNumber(entry.clauses, column);
    return label ? { ...entry, label, items: [label, ...entry.items] } : entry;
  });
}

/** "Tokyo 4 days, Hakone 1 day". */
function countsStaysInDays(clauses: readonly Clause[]): boolean {
  const durations = clauses
    .filter((clause) => containsTag(clause, 'days', 'nights'))
    .flatMap(({ lexemes }) => lexemes)
    .filter((lexeme) => hasTag(lexeme, 'days', 'nights'));
  return durations.length >= MIN_LIST_LENGTH && durations.every((lexeme) => hasTag(lexeme, 'days'));
}

export function listEntries(text: string): readonly Entry[] {
  const splitLexemes = createLexer();
  const lines = splitLines(text, splitLexemes);
  const clausesByLine = markBareNumbers(markUnknownNames(lines.map((line) => splitClauses(line, splitLexemes))));
  const countsInDays = countsStaysInDays(clausesByLine.flat());
  const entries = lines.map((line, index): Entry => {
    const clauses = clausesByLine[index]!;
    const labels = listDayLabels(clauses);
    const label = labels[0]?.isLeading && namesDay(labels[0]) ? labels[0] : null;
    return { line, clauses, label, items: [...labels, ...listMentions(clauses, countsInDays)].sort(comparePositions) };
  });
  return applyCorrections(applyListNumbers(mergeBookings(entries)));
}
