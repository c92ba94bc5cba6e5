import { getFirstDayKey, isRange } from '../labels/dayLabel';
import { containsTag, hasTag, isOnlyTime } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { isTicketPurchase } from '../mentions/exclusions';
import { type Entry, entryHasTag, statesNights } from './entry';

/** "Tip: …", or a heading such as "A few tips". */
export function isAdvice({ clauses: [clause], line, label }: Entry): boolean {
  if (!clause || label || !clause.tags.has('advice')) return false;
  return line.isHeading || clause.closingTags.includes('colon') || hasTag(clause.lexemes[0], 'advice');
}

/** "Ghibli tickets go on sale", "last updated". */
const isAboutPlanning = (clause: Clause) =>
  isTicketPurchase(clause) || (clause.tags.has('aside') && !containsTag(clause, 'place', 'unknown', 'activity'));

/** Leaves out the lines whose dates are those of the planning. A dated line among the days is one of them. */
export function removePlanningDates(entries: readonly Entry[]): Entry[] {
  return entries.filter((entry, index) => {
    const { clauses, label } = entry;
    const isDay = !!label && index > 0 && index < entries.length - 1;
    if (isDay || !entryHasTag(entry, 'time') || clauses.every(isOnlyTime)) return true;
    return !clauses.every((clause) => isOnlyTime(clause) || isAboutPlanning(clause));
  });
}

const isHeading = ({ line, clauses }: Entry) =>
  line.isHeading || (clauses.length === 1 && clauses[0]!.lexemes.length === 1 && clauses[0]!.tags.has('advice'));

/** Leaves out each line of advice, and each section of advice up to the next new day or heading. */
export function removeAdvice(entries: readonly Entry[]): Entry[] {
  const earlierKeys = new Set<string>();
  let isInAdvice = false;
  return entries.filter((entry) => {
    const { label } = entry;
    if (isHeading(entry)) isInAdvice = earlierKeys.size > 0 && isAdvice(entry);
    if (label) {
      if (!earlierKeys.has(getFirstDayKey(label)) && !isRange(label)) isInAdvice = false;
      earlierKeys.add(getFirstDayKey(label));
    }
    return !isInAdvice && (!isAdvice(entry) || statesNights(entry));
  });
}
