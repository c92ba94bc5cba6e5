import { isSameSentence } from '../lexer/splitClauses';
import {
  containsTag,
  findTag,
  hasTag,
  isFollowedBy,
  isOnlyTime,
  isPrecededBy,
  MODE_TAGS,
  NAME_EXTENSION_TAGS,
  PREPOSITION_TAGS,
} from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import { type DayLabel, isWeekday, namesDay } from './dayLabel';

const EVENT_TAGS: Tag[] = ['nights', 'dayTrip', 'overnight', 'arrival', 'departure', 'consumption', ...MODE_TAGS];
const LINKING_TAGS: Tag[] = [...PREPOSITION_TAGS, 'filler', 'on', 'from'];
/** What can stand between a place and its date. */
const PHRASE_TAGS: Tag[] = [...EVENT_TAGS, ...NAME_EXTENSION_TAGS, ...LINKING_TAGS, 'unknown'];
const ANNOTATION_TAGS: Tag[] = ['openParenthesis', 'colon', 'dash'];

/** Says whether each date follows its place, as in "Tokyo 4/3–4/7 Kyoto 4/7–4/10". */
function hasTrailingDates({ lexemes }: Clause): boolean {
  const namesAndDates = lexemes.filter((lexeme) => hasTag(lexeme, 'place', 'time'));
  return hasTag(namesAndDates[0], 'place') && hasTag(namesAndDates.at(-1), 'time');
}

function moveToClause(label: DayLabel, clauseIndex: number, previousLabel: DayLabel | undefined): DayLabel {
  const index = previousLabel?.clauseIndex === clauseIndex ? previousLabel.index + 1 : 0;
  return { ...label, isLeading: !previousLabel && clauseIndex === 0, clauseIndex, index };
}

/** "Nara on Friday". The label dates its whole clause, unless that also holds an earlier date or stay. */
function moveWithinClause(label: DayLabel, previousLabel: DayLabel | undefined): DayLabel {
  const { clause, index } = label;
  const place = findTag({ lexemes: clause.lexemes, index }, -1, ['place'], PHRASE_TAGS);
  if (!place) return label;
  const followsStay =
    isPrecededBy(place, ['nights'], [...PHRASE_TAGS, 'place', 'and', 'arrow']) &&
    !isPrecededBy(place, ['nights'], ['at']);
  if (followsStay || previousLabel?.clause === clause) return { ...label, index: place.index };
  return moveToClause(label, label.clauseIndex, previousLabel);
}

/** Moves each label that is written after its place, as in "Nara on Friday" or "Tokyo (April 3–7)", before it. */
export function moveTrailingLabels(labels: readonly DayLabel[], clauses: readonly Clause[]): DayLabel[] {
  const lastPlaceIndex = clauses.map(({ tags }) => tags.has('place')).lastIndexOf(true);
  const hasStay = clauses.some((clause) => containsTag(clause, 'nights', 'days'));
  const trailingDateClauses = new Set(clauses.filter(hasTrailingDates));

  return labels.map((label, labelIndex) => {
    const { clause, clauseIndex, index } = label;
    if (label.isLeading || !namesDay(label) || lastPlaceIndex < 0) return label;
    const position = { lexemes: clause.lexemes, index };
    if (isPrecededBy(position, ['until'], ['filler'])) return { ...label, isCheckOut: true };

    const previousLabel = labels[labelIndex - 1];
    if (clause.tags.has('place')) {
      const precedesPlace = isFollowedBy(position, ['place'], [...PHRASE_TAGS, 'time', 'arrow', 'and']);
      const isTrailing =
        !precedesPlace || trailingDateClauses.has(clause) || isPrecededBy(position, ['on'], ['filler']);
      return isTrailing ? moveWithinClause(label, previousLabel) : label;
    }
    // In "Tokyo 3 nights, Kyoto 3. Home on 11 April", the date is that of the end.
    if (clause.tags.has('departure') && hasStay) return label;
    // "Nishiki (shut on Sunday)".
    if (isWeekday(label) && containsTag(clause, 'unknown', 'abroad', 'activity', 'negation')) return label;
    if (!previousLabel && clauseIndex > lastPlaceIndex) return moveToClause(label, 0, previousLabel);
    // "Tokyo, Sept 6-10."
    const endsSentence = isSameSentence(clause, clauses[clauseIndex - 1]) && clause.closingTags.includes('sentenceEnd');
    const isAnnotation =
      (endsSentence && isOnlyTime(clause)) || ANNOTATION_TAGS.some((tag) => clause.openingTags.includes(tag));
    const annotatesPlace =
      isAnnotation && !containsTag(clause, 'unknown', 'activity') && containsTag(clauses[clauseIndex - 1], 'place');
    return annotatesPlace ? moveToClause(label, clauseIndex - 1, previousLabel) : label;
  });
}
