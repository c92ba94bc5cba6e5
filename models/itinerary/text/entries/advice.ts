import { getFirstDayKey, isRange, isWeekday } from '../labels/dayLabel';
import { containsTag, hasTag, isOnlyTime } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { type Entry, entryHasTag, MIN_LIST_LENGTH, statesNights } from './entry';

/** "Tip: …", or a heading such as "A few tips". */
export function isAdvice({ clauses: [clause], line, label }: Entry): boolean {
  if (!clause || label || !clause.tags.has('advice')) return false;
  return line.isHeading || clause.closingTags.includes('colon') || hasTag(clause.lexemes[0], 'advice');
}

/** "Ghibli tickets go on sale", "last updated". */
function isAboutPlanning(clause: Clause): boolean {
  if (clause.tags.has('ticket')) return containsTag(clause, 'consumption', 'aside');
  return clause.tags.has('aside') && !containsTag(clause, 'place', 'unknown', 'activity');
}

/** Leaves out the lines whose dates are those of the planning. A dated line among the days is one of them. */
export function removePlanningDates(entries: readonly Entry[]): Entry[] {
  return entries.filter((entry, index) => {
    const { clauses, label } = entry;
    const isDay = !!label && index > 0 && index < entries.length - 1;
    if (isDay || !entryHasTag(entry, 'time') || clauses.every(isOnlyTime)) return true;
    return !clauses.every((clause) => isOnlyTime(clause) || isAboutPlanning(clause));
  });
}

/** Says whether `heading` starts a section that goes over earlier days, other than one of hotels or day trips. */
function startsReview(heading: Entry, next: Entry | undefined, earlierKeys: ReadonlySet<string>): boolean {
  const label = next?.label;
  if (heading.label || !label || earlierKeys.size <= MIN_LIST_LENGTH) return false;
  // A weekday recurs in the second week.
  const repeatsDay = earlierKeys.has(getFirstDayKey(label)) && !isWeekday(label);
  return repeatsDay && !entryHasTag(heading, 'place', 'lodging', 'overnight', 'dayTrip', 'flight', 'filler');
}

/** Leaves out each line of advice, and each section of advice up to the next new day or heading. */
export function removeAdvice(entries: readonly Entry[]): Entry[] {
  const earlierKeys = new Set<string>();
  let isInAdvice = false;
  return entries.filter((entry, index) => {
    const { label, line } = entry;
    if (line.isHeading || (isAdvice(entry) && entry.clauses.length === 1 && entry.clauses[0]!.lexemes.length === 1)) {
      isInAdvice = earlierKeys.size > 0 && (isAdvice(entry) || startsReview(entry, entries[index + 1], earlierKeys));
    }
    if (label) {
      if (!earlierKeys.has(getFirstDayKey(label)) && !isRange(label)) isInAdvice = false;
      earlierKeys.add(getFirstDayKey(label));
    }
    return !isInAdvice && (!isAdvice(entry) || statesNights(entry));
  });
}
