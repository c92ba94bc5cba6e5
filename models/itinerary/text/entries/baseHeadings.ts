import { isRange, listReferences } from '../labels/dayLabel';
import { type Entry, entryHasTag, isBareLabel, listEntryMentions, statesNights } from './entry';

/** A base and its district. */
const MAX_NAME_COUNT = 2;
/** Capitals, or the word for "chapter". */
const HEADING_STYLE = /^[A-Z ]+$|[篇編편]$/;

/** "KYOTO" or "Kyoto (4 nights)" above dated lines. */
function isBaseHeading(entry: Entry, next: Entry | undefined, hasDatesBelow: boolean): boolean {
  const { label, line } = entry;
  const mentions = listEntryMentions(entry);
  if (label || !next?.label || mentions.length === 0 || mentions.length > MAX_NAME_COUNT) return false;
  if (mentions.some(({ isOrigin, gateway }) => isOrigin || gateway)) return false;
  const isBareStay = statesNights(entry) && !entryHasTag(entry, 'unknown', 'overnight', 'lodging');
  const startsSection = line.startsParagraph && (!next.line.startsParagraph || isBareStay);
  return hasDatesBelow || line.isHeading || startsSection || HEADING_STYLE.test(line.cells[0]!.text);
}

/** Says whether each date has a line of its own, below that of its place. */
function putsDatesBelowPlaces(entries: readonly Entry[]): boolean {
  const hasPlace = (entry: Entry | undefined) => !!entry && listEntryMentions(entry).length > 0;
  const dateIndexes = entries.flatMap(({ label }, index) => (label ? index : []));
  const alternates = dateIndexes.every((index) => !hasPlace(entries[index]) && hasPlace(entries[index - 1]));
  return alternates && isRange(entries[dateIndexes[0]!]!.label!) && !hasPlace(entries[dateIndexes.at(-1)! + 1]);
}

/** Numbers the days through, in a text that starts again at "Day 1" under each base. */
function continueDayNumbers(entries: readonly Entry[], areHeadings: readonly boolean[]): Entry[] {
  let offset = 0;
  let lastDay = 0;
  return entries.map((entry, index) => {
    const dayNumbers = entry.label ? listReferences(entry.label, 'day_number').map(({ dayNumber }) => dayNumber) : [];
    if (dayNumbers[0] === 1) offset = areHeadings[index - 1] ? lastDay : 0;
    lastDay = Math.max(lastDay, ...dayNumbers.map((dayNumber) => dayNumber + offset));
    if (offset === 0 || dayNumbers.length === 0) return entry;
    const references = dayNumbers.map((dayNumber) => ({ kind: 'day_number' as const, dayNumber: dayNumber + offset }));
    const label = { ...entry.label!, references };
    return { ...entry, label, items: [label, ...entry.items.slice(1)] };
  });
}

/** Moves the base of each heading into the dated line below it. One such line alone, at the top, is a title. */
export function mergeBaseHeadings(entries: readonly Entry[]): readonly Entry[] {
  const hasDatesBelow = putsDatesBelowPlaces(entries);
  const areHeadings = entries.map(
    (entry, index) =>
      isBaseHeading(entry, entries[index + 1], hasDatesBelow) && (hasDatesBelow || !isBareLabel(entries[index - 1])),
  );
  if (areHeadings.lastIndexOf(true) < entries.findIndex(({ label }) => label)) return entries;
  return continueDayNumbers(entries, areHeadings).flatMap((entry, index) => {
    if (areHeadings[index]) return [];
    if (!areHeadings[index - 1]) return entry;
    const base = { ...listEntryMentions(entries[index - 1]!)[0]!, overnight: 'here' as const };
    return { ...entry, items: [entry.label!, base, ...entry.items.slice(1)] };
  });
}
