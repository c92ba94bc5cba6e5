import { hasTag, isFollowedBy, isPrecededBy } from '../lexer/tags';
import type { Clause, TimeReference } from '../lexer/types';

/** Consecutive references to one day or one range of days, such as "Day 1 - Fri, Dec 3". */
export interface DayLabel {
  kind: 'label';
  references: TimeReference[];
  /** The clause that holds its first reference. */
  clause: Clause;
  /** True when it dates its whole line. */
  isLeading: boolean;
  /** True for "until Sunday", which ends the stay before it. */
  isCheckOut?: boolean;
  /** It applies from this lexeme of this clause on. */
  clauseIndex: number;
  index: number;
}

/** "April 2027" names no day. */
export const namesDay = (label: DayLabel) => label.references.some(({ kind }) => kind !== 'month' && kind !== 'year');

export const isWeekday = (label: DayLabel) => label.references.every(({ kind }) => kind === 'weekday');

export const isRelative = (label: DayLabel) =>
  label.references.some(({ kind }) => kind === 'next_day' || kind === 'last_day');

export function listReferences<Kind extends TimeReference['kind']>(label: DayLabel, kind: Kind) {
  return label.references.filter((reference): reference is TimeReference & { kind: Kind } => reference.kind === kind);
}

/** Lists a key for each day that `label` names, to compare labels before the calendar is known. */
export function listDayKeys(label: DayLabel): string[] {
  const dayNumbers = listReferences(label, 'day_number').map(({ dayNumber }) => `day ${dayNumber}`);
  const dates = listReferences(label, 'date').map((date) => date.ambiguousText ?? `date ${date.dayOfMonth}`);
  return [dayNumbers, dates].find((keys) => keys.length > 0) ?? label.references.map((item) => JSON.stringify(item));
}

export const getFirstDayKey = (label: DayLabel) => listDayKeys(label)[0]!;

export const isRange = (label: DayLabel) => listDayKeys(label).length > 1;

/** Returns 1 for the date in "we leave London on 2 May", which is the day before the landing, and otherwise 0. */
export function countNightsInFlight(label: DayLabel): number {
  const { lexemes, tags } = label.clause;
  if (!tags.has('longHaul') || tags.has('arrival') || isRange(label)) return 0;
  const home = { lexemes, index: lexemes.findIndex((lexeme) => hasTag(lexeme, 'longHaul')) };
  const isFirstDate = lexemes.find(({ references }) => references)?.references![0] === label.references[0];
  return Number(isFirstDate && (isPrecededBy(home, ['from']) || isFollowedBy(home, ['to', 'arrow', 'dash'])));
}

export function createLineLabel(references: TimeReference[], clause: Clause): DayLabel {
  return { kind: 'label', references, clause, isLeading: true, clauseIndex: 0, index: 0 };
}
