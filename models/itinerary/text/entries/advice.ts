import { getFirstDayKey, isRange, isWeekday } from '../labels/dayLabel';
import { hasTag } from '../lexer/tags';
import { type Entry, entryHasTag, MIN_LIST_LENGTH, statesNights } from './entry';

/** "Tip: …", or a heading such as "A few tips". */
export function isAdvice({ clauses: [clause], line, label }: Entry): boolean {
  if (!clause || label || !clause.tags.has('advice')) return false;
  return line.isHeading || clause.closingTags.includes('colon') || hasTag(clause.lexemes[0], 'advice');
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
    if (line.isHeading) {
      isInAdvice = earlierKeys.size > 0 && (isAdvice(entry) || startsReview(entry, entries[index + 1], earlierKeys));
    }
    if (label) {
      if (!earlierKeys.has(getFirstDayKey(label)) && !isRange(label)) isInAdvice = false;
      earlierKeys.add(getFirstDayKey(label));
    }
    return !isInAdvice && (!isAdvice(entry) || statesNights(entry));
  });
}
