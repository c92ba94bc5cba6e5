import { createLineLabel, type DayLabel } from '../labels/dayLabel';
import { hasTag } from '../lexer/tags';
import type { Lexeme } from '../lexer/types';
import { isAirportName, isPlaceName } from '../mentions/names';
import type { Mention } from '../mentions/types';
import { type Entry, entryHasTag, listEntryMentions } from './entry';

/** The lines of a hotel's confirmation from "Check-in" to the date after "Check-out". `end` is exclusive. */
interface BookedDates {
  label: DayLabel;
  start: number;
  end: number;
}

/** Each keyword, date and time of day can have a line of its own. */
const MAX_DATE_LINE_COUNT = 6;

/** Returns the dates and weekdays that directly follow the first of `lexemes` that has `tag`. */
function listTimesAfter(lexemes: readonly Lexeme[], tag: 'checkIn' | 'checkOut'): Lexeme[] {
  const start = lexemes.findIndex((lexeme, index) => hasTag(lexeme, 'time') && hasTag(lexemes[index - 1], tag));
  const end = lexemes.findIndex((lexeme, index) => index > start && !hasTag(lexeme, 'time'));
  return start < 0 ? [] : lexemes.slice(start, end < 0 ? undefined : end);
}

function findBookedDates(entries: readonly Entry[], start: number): BookedDates | null {
  const { clauses, label } = entries[start]!;
  // In "5 April: check in", the date after the keyword is that of the next day.
  if (!entryHasTag(entries[start]!, 'checkIn') || (label && hasTag(clauses[0]!.lexemes[0], 'time'))) return null;
  const lexemes: Lexeme[] = [];
  for (const [offset, entry] of entries.slice(start, start + MAX_DATE_LINE_COUNT).entries()) {
    lexemes.push(
      ...entry.clauses.flatMap((clause) => clause.lexemes).filter((lexeme) => !hasTag(lexeme, 'filler', 'on')),
    );
    const times = [listTimesAfter(lexemes, 'checkIn'), listTimesAfter(lexemes, 'checkOut')];
    if (times.some((list) => list.length === 0)) continue;
    const references = times.flat().flatMap((time) => time.references!);
    return { label: createLineLabel(references, clauses[0]!), start, end: start + offset + 1 };
  }
  return null;
}

/** Lists the lines from `entries[index]` on in `direction`, up to the next one with a date of its own. */
function listUndatedLines(entries: readonly Entry[], index: number, direction: 1 | -1): Entry[] {
  let end = index;
  while (entries[end] && !entries[end]!.label && !entryHasTag(entries[end]!, 'checkIn', 'checkOut')) end += direction;
  return direction === 1 ? entries.slice(index, end) : entries.slice(end + 1, index + 1);
}

/** A hotel's name and address go from the narrowest place to the widest, and hold namesakes of small stations. */
function findHotelPlace(mentions: readonly Mention[]): Mention | undefined {
  return mentions.find(({ lexeme }) => isPlaceName(lexeme) && !isAirportName(lexeme)) ?? mentions[0];
}

/** Makes one dated line of each hotel confirmation, which names the hotel above, beside or below its dates. */
export function mergeBookings(entries: readonly Entry[]): Entry[] {
  const replacements = new Map<Entry, Entry[]>();
  for (let index = 0; index < entries.length; index++) {
    const dates = findBookedDates(entries, index);
    if (!dates) continue;
    const { label, start, end } = dates;
    const dateLines = entries.slice(start, end);
    const hotelLines = [dateLines, listUndatedLines(entries, start - 1, -1), listUndatedLines(entries, end, 1)]
      .map((lines) => lines.filter((line) => !replacements.has(line) && listEntryMentions(line).length > 0))
      .find((lines) => lines.length > 0);
    if (!hotelLines) continue;

    const place = findHotelPlace(hotelLines.flatMap(listEntryMentions))!;
    const hotel: Mention = { ...place, isOrigin: false, isDestination: true, overnight: 'here', nights: null };
    for (const line of [...hotelLines, ...dateLines]) replacements.set(line, []);
    replacements.set(entries[start]!, [{ ...entries[start]!, label, items: [label, hotel] }]);
    index = end - 1;
  }
  return entries.flatMap((entry) => replacements.get(entry) ?? entry);
}
