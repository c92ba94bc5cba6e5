import { findTag, hasTag, isFollowedBy, isPrecededBy, MODE_TAGS, type Position } from '../lexer/tags';
import type { Clause, Lexeme, Tag, TimeReference } from '../lexer/types';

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

interface LinePosition extends Position {
  lexeme: Lexeme;
  clause: Clause;
  clauseIndex: number;
}

/** What can stand between the references of one label. */
const JOINING_TAGS: Tag[] = ['filler', 'on', 'to', 'until', 'and', 'arrow', 'fromSuffix', 'number'];
/** What can precede the label of a line. */
const INTRODUCTORY_TAGS: Tag[] = [...JOINING_TAGS, 'from', 'arrival', 'overnight', 'flight', 'rail'];

/** What can stand between a place and its date. */
const PHRASE_TAGS: Tag[] = [
  'filler',
  'unknown',
  'on',
  'at',
  'atSuffix',
  'to',
  'toSuffix',
  'from',
  'nights',
  'dayTrip',
  'activity',
  'lodging',
  'overnight',
  'station',
  'airport',
  'arrival',
  'departure',
  'consumption',
  ...MODE_TAGS,
];

const isDayReference = ({ kind }: TimeReference) => kind !== 'month' && kind !== 'year';

export const namesDay = (label: DayLabel) => label.references.some(isDayReference);

export function listReferences<Kind extends TimeReference['kind']>(label: DayLabel, kind: Kind) {
  return label.references.filter((reference): reference is TimeReference & { kind: Kind } => reference.kind === kind);
}

function readReferences({ lexeme, clause }: LinePosition): TimeReference[] {
  const { column } = clause.cell;
  if (hasTag(lexeme, 'time') || (hasTag(lexeme, 'number') && column === 'day')) return lexeme.references!;
  return hasTag(lexeme, 'number') && column === 'date' ? [{ kind: 'date', dayOfMonth: lexeme.count! }] : [];
}

function listPositions(clauses: readonly Clause[]): LinePosition[] {
  return clauses.flatMap((clause, clauseIndex) =>
    clause.lexemes.map((lexeme, index) => ({ lexemes: clause.lexemes, index, lexeme, clause, clauseIndex })),
  );
}

/** Groups the references of a line, with each label at the position where it is written. */
function groupReferences(clauses: readonly Clause[]): DayLabel[] {
  const labels: DayLabel[] = [];
  let openLabel: DayLabel | undefined;
  let isLeading = true;
  for (const position of listPositions(clauses)) {
    const { lexeme, clause, clauseIndex, index } = position;
    const references = readReferences(position);
    // "Nara on Tuesday, Wednesday Kobe" has two labels.
    if (index === 0 && !isLeading && clause.tags.has('place') && !clause.openingTags.includes('dash'))
      openLabel = undefined;
    if (references.length > 0) {
      if (!openLabel)
        labels.push((openLabel = { kind: 'label', references: [], clause, isLeading, clauseIndex, index }));
      openLabel.references.push(...references);
    } else if (clause.cell.column !== 'day' && clause.cell.column !== 'date') {
      if (!hasTag(lexeme, ...JOINING_TAGS) || hasTag(lexeme, 'arrival')) openLabel = undefined;
      if (!hasTag(lexeme, ...INTRODUCTORY_TAGS) || hasTag(lexeme, 'copula') || (labels.length > 0 && !openLabel))
        isLeading = false;
    }
  }
  return labels;
}

/** Says whether each date follows its place, as in "Tokyo 4/3–4/7 Kyoto 4/7–4/10". */
function hasTrailingDates({ lexemes }: Clause): boolean {
  const namesAndDates = lexemes.filter((lexeme) => hasTag(lexeme, 'place', 'time'));
  return hasTag(namesAndDates[0], 'place') && hasTag(namesAndDates.at(-1), 'time');
}

/** Lists the labels of a line. A label that follows its place, as in "Nara on Friday", is moved before that place. */
export function listDayLabels(clauses: readonly Clause[]): DayLabel[] {
  const labels = groupReferences(clauses).filter(({ isLeading, clause }) => isLeading || !clause.tags.has('aside'));
  const hasPlace = clauses.map((clause) => clause.tags.has('place'));
  const [firstPlaceIndex, lastPlaceIndex] = [hasPlace.indexOf(true), hasPlace.lastIndexOf(true)];
  const hasStay = clauses.some(({ tags }) => tags.has('nights') || tags.has('days'));
  const trailingDateClauses = new Set(clauses.filter(hasTrailingDates));

  return labels.map((label, labelIndex) => {
    const { clause, clauseIndex, index } = label;
    const position = { lexemes: clause.lexemes, index };
    if (label.isLeading || !namesDay(label)) return label;
    if (isPrecededBy(position, ['until'], ['filler'])) return { ...label, isCheckOut: true };
    const previousLabel = labels[labelIndex - 1];
    const moveTo = (targetIndex: number): DayLabel => ({
      ...label,
      isLeading: !previousLabel && targetIndex === 0,
      clauseIndex: targetIndex,
      index: previousLabel?.clauseIndex === targetIndex ? previousLabel.index + 1 : 0,
    });

    if (hasPlace[clauseIndex]) {
      const place = findTag(position, -1, ['place'], PHRASE_TAGS);
      const endsClause =
        labels[labelIndex + 1]?.clause !== clause &&
        !isFollowedBy(position, ['place'], [...PHRASE_TAGS, 'time', 'arrow', 'and']);
      const followsPlace = trailingDateClauses.has(clause) || endsClause || isPrecededBy(position, ['on'], ['filler']);
      if (!place || !followsPlace) return label;
      const sharesClause =
        previousLabel?.clause === clause ||
        (isPrecededBy(place, ['nights'], [...PHRASE_TAGS, 'place', 'and', 'arrow']) &&
          !isPrecededBy(place, ['nights'], ['at']));
      return sharesClause ? { ...label, index: place.index } : moveTo(clauseIndex);
    }
    if ((clause.tags.has('departure') && hasStay) || firstPlaceIndex < 0 || firstPlaceIndex > clauseIndex) return label;
    if (!previousLabel && clauseIndex > lastPlaceIndex) return moveTo(0);
    const opensWith = (tag: Tag) => clause.openingTags.includes(tag);
    const annotatesPlace = opensWith('openParenthesis') || opensWith('colon') || opensWith('dash');
    return annotatesPlace && hasPlace[clauseIndex - 1] ? moveTo(clauseIndex - 1) : label;
  });
}

/** Returns the label that a line would have if its first number, as in "3. Nara", counted days. */
export function findListNumber([clause]: readonly Clause[]): DayLabel | null {
  const lexeme = clause?.lexemes[0];
  if (!clause || !lexeme || !hasTag(lexeme, 'number') || !/^\d/.test(lexeme.text)) return null;
  return { kind: 'label', references: lexeme.references!, clause, isLeading: true, clauseIndex: 0, index: 0 };
}
