import { parseNumeral } from '../lexer/numerals';
import { containsTag, hasTag, isQuestion } from '../lexer/tags';
import type { Clause, Lexeme, Tag, TimeReference } from '../lexer/types';
import type { Column } from '../vocabulary/types';
import { createLineLabel, type DayLabel, isWeekday } from './dayLabel';
import { moveTrailingLabels } from './trailingLabels';

/** What can stand between the references of one label. */
const JOINING_TAGS: Tag[] = ['filler', 'on', 'to', 'until', 'and', 'arrow', 'fromSuffix', 'number'];
/** What can precede the label of a line. */
const INTRODUCTORY_TAGS: Tag[] = [...JOINING_TAGS, 'from', 'arrival', 'overnight', 'flight', 'rail'];

const joinsReferences = (lexeme: Lexeme) => hasTag(lexeme, ...JOINING_TAGS) && !hasTag(lexeme, 'arrival');

const introducesLabel = (lexeme: Lexeme) => hasTag(lexeme, ...INTRODUCTORY_TAGS) && !hasTag(lexeme, 'copula');

/** "Is day 4 too much?" dates nothing, but "Day 4 Nara?" and "Nara on the 15th?" do. */
function isAskedAbout(label: DayLabel): boolean {
  const { clause, index } = label;
  if (!isQuestion(clause) || containsTag(clause, 'nights', 'arrival')) return false;
  const proposesDay = index === 0 || (hasTag(clause.lexemes[0], 'place') && !isWeekday(label));
  return !proposesDay || containsTag(clause, 'question', 'unknown');
}

function findReferences(lexeme: Lexeme, column: Column): TimeReference[] | undefined {
  if (!hasTag(lexeme, 'number')) return lexeme.references;
  if (column === 'day') return lexeme.references ?? [{ kind: 'day_number', dayNumber: parseNumeral(lexeme.text) }];
  if (column !== 'date') return undefined;
  return lexeme.text.match(/\d+/g)?.map((digits) => ({ kind: 'date', dayOfMonth: Number(digits) }));
}

/** Groups the references of a line, with each label at the position where it is written. */
function groupReferences(clauses: readonly Clause[]): DayLabel[] {
  const labels: DayLabel[] = [];
  let isLabelOpen = false;
  let isLeading = true;
  clauses.forEach((clause, clauseIndex) => {
    const { column } = clause.cell;
    // "Nara on Tuesday, Wednesday Kobe" has two labels.
    if (!isLeading && clause.tags.has('place') && !clause.openingTags.includes('dash')) isLabelOpen = false;
    clause.lexemes.forEach((lexeme, index) => {
      const references = (lexeme.references || column === 'day') && findReferences(lexeme, column);
      if (references) {
        if (!isLabelOpen) labels.push({ kind: 'label', references: [], clause, isLeading, clauseIndex, index });
        labels.at(-1)!.references.push(...references);
        isLabelOpen = true;
      } else if (column !== 'day' && column !== 'date') {
        isLabelOpen &&= joinsReferences(lexeme);
        isLeading &&= labels.length === 0 ? introducesLabel(lexeme) : isLabelOpen;
      }
    });
  });
  return labels;
}

/** Lists the labels of a line, each at the position from which it applies. "Closed on Monday" has none. */
export function listDayLabels(clauses: readonly Clause[]): DayLabel[] {
  const labels = groupReferences(clauses).filter(
    (label) => (label.isLeading || !label.clause.tags.has('aside')) && !isAskedAbout(label),
  );
  return labels.every(({ isLeading }) => isLeading) ? labels : moveTrailingLabels(labels, clauses);
}

/** Returns the label that a line would have if its first number, as in "3. Nara", stood in `column`. */
export function findListNumber([clause]: readonly Clause[], column: 'day' | 'date'): DayLabel | null {
  const lexeme = clause!.lexemes[0]!;
  const isNumbered = hasTag(lexeme, 'number') && /^\d/.test(lexeme.text);
  return isNumbered ? createLineLabel(findReferences(lexeme, column)!, clause!) : null;
}
