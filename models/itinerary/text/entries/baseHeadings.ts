import { type Entry, entryHasTag, listEntryMentions, statesNights } from './entry';

/** A base and its district. */
const MAX_NAME_COUNT = 2;

/** "KYOTO" or "Kyoto (4 nights)" above dated lines. */
function isBaseHeading(entry: Entry, next: Entry | undefined): boolean {
  const { label, line } = entry;
  const mentions = listEntryMentions(entry);
  if (label || !next?.label || mentions.length === 0 || mentions.length > MAX_NAME_COUNT) return false;
  if (mentions.some(({ isOrigin, gateway }) => isOrigin || gateway)) return false;
  const isBareStay = statesNights(entry) && !entryHasTag(entry, 'unknown', 'overnight', 'lodging');
  return line.isHeading || (line.startsParagraph && (!next.line.startsParagraph || isBareStay));
}

/** Moves the base of each heading into the dated line below it. One such line alone, at the top, is a title. */
export function mergeBaseHeadings(entries: readonly Entry[]): readonly Entry[] {
  const areHeadings = entries.map((entry, index) => isBaseHeading(entry, entries[index + 1]));
  if (areHeadings.lastIndexOf(true) < entries.findIndex(({ label }) => label)) return entries;
  return entries.flatMap((entry, index) => {
    if (areHeadings[index]) return [];
    if (!areHeadings[index - 1]) return entry;
    const base = { ...listEntryMentions(entries[index - 1]!)[0]!, overnight: 'here' as const };
    return { ...entry, items: [entry.label!, base, ...entry.items.slice(1)] };
  });
}
