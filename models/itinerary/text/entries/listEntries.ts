import { type DayLabel, findListNumber, listDayLabels, namesDay } from '../days/dayLabels';
import { splitLines } from '../layout/splitLines';
import { splitClauses } from '../lexer/splitClauses';
import { hasTag } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import { listMentions } from '../mentions/listMentions';
import type { Mention } from '../mentions/types';
import { createUnknownNameMarker } from '../mentions/unknownNames';
import type { Entry } from './types';

/** Fewer lines than this are not a list. */
export const MIN_LIST_LENGTH = 2;

export function listEntryMentions<Item extends Mention>({ items }: Entry<Item>): Item[] {
  return items.filter((item): item is Item => item.kind === 'mention');
}

export const listEntryLabels = ({ items }: Entry) => items.filter((item) => item.kind === 'label');

export const entryHasTag = ({ clauses }: Entry, ...tags: Tag[]) =>
  clauses.some((clause) => tags.some((tag) => clause.tags.has(tag)));

export const statesNights = (entry: Entry) => listEntryMentions(entry).some(({ nights }) => nights !== null);

function comparePositions(first: DayLabel | Mention, second: DayLabel | Mention): number {
  return first.clauseIndex - second.clauseIndex || first.index - second.index;
}

/** The numbers of a list count days, unless its lines are dated or are stays with their nights. */
function applyListNumbers(entries: Entry[]): Entry[] {
  const numberedEntries = entries.filter(({ clauses }) => findListNumber(clauses));
  const countsDays =
    numberedEntries.length >= MIN_LIST_LENGTH &&
    entries.filter(({ label }) => label).length < MIN_LIST_LENGTH &&
    numberedEntries.filter(statesNights).length < numberedEntries.length / 2;
  if (!countsDays) return entries;
  return entries.map((entry) => {
    const label = findListNumber(entry.clauses);
    return label ? { ...entry, label, items: [label, ...entry.items] } : entry;
  });
}

/** "Tokyo 4 days, Hakone 1 day". */
function countsStaysInDays(clauses: readonly Clause[]): boolean {
  const durations = clauses.flatMap(({ lexemes }) => lexemes).filter((lexeme) => hasTag(lexeme, 'days', 'nights'));
  return durations.length >= MIN_LIST_LENGTH && durations.every((lexeme) => hasTag(lexeme, 'days'));
}

export function listEntries(text: string): Entry[] {
  const markUnknownNames = createUnknownNameMarker();
  const lines = splitLines(text).map((line) => ({ line, clauses: markUnknownNames(splitClauses(line)) }));
  const countsInDays = countsStaysInDays(lines.flatMap(({ clauses }) => clauses));
  const entries = lines.map(({ line, clauses }): Entry => {
    const labels = listDayLabels(clauses);
    const label = labels[0]?.isLeading && namesDay(labels[0]) ? labels[0] : null;
    return { line, clauses, label, items: [...labels, ...listMentions(clauses, countsInDays)].sort(comparePositions) };
  });
  return applyListNumbers(entries);
}
