import { type DayLabel, listReferences, namesDay } from '../days/dayLabels';
import { hasTag } from '../lexer/tags';
import { entryHasTag, listEntryLabels, listEntryMentions, MIN_LIST_LENGTH, statesNights } from './listEntries';
import type { Entry, Sections } from './types';

/** Lists a key for each day that `label` names, in the terms that count most. */
function listDayKeys(label: DayLabel): string[] {
  const dayNumbers = listReferences(label, 'day_number').map(({ dayNumber }) => `day ${dayNumber}`);
  const dates = listReferences(label, 'date').map((date) => date.ambiguousText ?? `date ${date.dayOfMonth}`);
  return [dayNumbers, dates].find((keys) => keys.length > 0) ?? label.references.map((item) => JSON.stringify(item));
}

const getLabelKey = (label: DayLabel) => listDayKeys(label)[0]!;

const hasDayNumber = ({ label }: Entry) => !!label && listReferences(label, 'day_number').length > 0;

const isRange = (label: DayLabel) => listDayKeys(label).length > 1;

/** "Tip: …", or a heading such as "A few tips". */
function isAdvice({ clauses: [clause], line, label }: Entry): boolean {
  if (!clause || label || !clause.tags.has('advice')) return false;
  return line.isHeading || clause.closingTags.includes('colon') || hasTag(clause.lexemes[0], 'advice');
}

/** Leaves out each line of advice, and each section of advice or of earlier days, up to the next new day or heading. */
function removeAdvice(entries: readonly Entry[]): Entry[] {
  const earlierKeys = new Set<string>();
  let isInAdvice = false;
  return entries.filter((entry, index) => {
    const { label, line } = entry;
    const nextLabel = entries[index + 1]?.label;
    const repeatsDays =
      !label &&
      !!nextLabel &&
      nextLabel.references[0]!.kind !== 'weekday' &&
      earlierKeys.has(getLabelKey(nextLabel)) &&
      earlierKeys.size > MIN_LIST_LENGTH &&
      !entryHasTag(entry, 'place', 'lodging', 'overnight', 'dayTrip', 'flight', 'filler');
    if (line.isHeading) isInAdvice = repeatsDays || (isAdvice(entry) && earlierKeys.size > 0);
    if (label && !earlierKeys.has(getLabelKey(label)) && !isRange(label)) isInAdvice = false;
    if (label) earlierKeys.add(getLabelKey(label));
    return !isInAdvice && !(isAdvice(entry) && !statesNights(entry));
  });
}

/** Returns the first dated line if it is a title, such as "Tokyo and Kyoto, 3–17 April", above the days themselves. */
function findDatedTitle([first, ...others]: readonly Entry[]): Entry | undefined {
  if (!first?.label) return undefined;
  if (!hasDayNumber(first) && others.every(hasDayNumber)) return first;
  const keys = listDayKeys(first.label);
  const otherKeys = others.flatMap(({ label }) => listDayKeys(label!));
  const followsItsText =
    !hasTag(first.clauses[0]?.lexemes[0], 'time', 'number') && hasTag(others[0]?.clauses[0]?.lexemes[0], 'time');
  const spansTrip = keys.length > 1 && keys.at(-1) === otherKeys.at(-1);
  return (spansTrip && others.length > 1) || (followsItsText && keys[0] === otherKeys[0]) ? first : undefined;
}

/** "KYOTO" or "Kyoto (4 nights)" above dated lines. */
function isBaseHeading(entry: Entry, next: Entry | undefined): boolean {
  const { label, line } = entry;
  const mentions = listEntryMentions(entry);
  if (label || !next?.label || mentions.length === 0 || !(line.startsParagraph || line.isHeading)) return false;
  if (mentions.some(({ isOrigin, gateway }) => isOrigin || gateway) || mentions.length > 2) return false;
  return (
    line.isHeading ||
    !next.line.startsParagraph ||
    (entry.clauses.every(({ tags }) => tags.size === 1 && !tags.has('unknown')) && !!statesNights(entry))
  );
}

/** Moves the base of each heading into the dated line below it. One such line alone, at the top, is a title. */
function mergeBaseHeadings(entries: readonly Entry[]): Entry[] {
  const headings = new Set(entries.filter((entry, index) => isBaseHeading(entry, entries[index + 1])));
  const firstDatedIndex = entries.findIndex(({ label }) => label);
  if (!entries.some((entry, index) => index > firstDatedIndex && headings.has(entry))) return [...entries];
  return entries.flatMap((entry, index) => {
    const heading = entries[index - 1];
    if (headings.has(entry)) return [];
    if (!heading || !headings.has(heading)) return entry;
    const base = { ...listEntryMentions(heading)[0]!, overnight: 'here' as const };
    return { ...entry, items: [entry.label!, base, ...entry.items.slice(1)] };
  });
}

/** "Then back to Tokyo", "→ KIX", "Day trips: Nikko". */
function continuesList(entry: Entry): boolean {
  const [clause] = entry.clauses;
  return (
    !!clause &&
    !clause.tags.has('arrival') &&
    (clause.openingTags.includes('then') || hasTag(clause.lexemes[0], 'arrow', 'to', 'dayTrip'))
  );
}

/** Returns the index after the lines of the last item. That item has no more paragraphs than the longest other one. */
function findListEnd(entries: readonly Entry[], itemIndexes: readonly number[]): number {
  const details = itemIndexes.slice(1).map((endIndex, index) => entries.slice(itemIndexes[index]! + 1, endIndex));
  const hasDetails = details.some((lines) => lines.length > 0);
  let remainingParagraphCount = details.reduce(
    (count, lines) => Math.max(count, lines.filter(({ line }) => line.startsParagraph).length),
    0,
  );
  const hasSubheadings = details.some((lines) => lines.some(({ line }) => line.isHeading));
  let endIndex = itemIndexes.at(-1)! + 1;
  for (let entry = entries[endIndex]; entry; entry = entries[++endIndex]) {
    if (continuesList(entry)) continue;
    if (entry.line.startsParagraph) remainingParagraphCount--;
    if (!hasDetails || remainingParagraphCount < 0 || (entry.line.isHeading && !hasSubheadings)) break;
  }
  return endIndex;
}

function selectList(entries: readonly Entry[], isItem: (entry: Entry) => boolean): Entry[] {
  const itemIndexes = entries.flatMap((entry, index) => (isItem(entry) ? index : []));
  if (itemIndexes.length < MIN_LIST_LENGTH) return [...entries];
  return entries.slice(itemIndexes[0], findListEnd(entries, itemIndexes));
}

function selectDatedLines(entries: readonly Entry[]): Entry[] {
  const datedEntries = entries.filter(({ label }) => label);
  const title = findDatedTitle(datedEntries);
  const labels = datedEntries.map(({ label }) => label!);
  const labelKeys = new Set(labels.map(getLabelKey));
  const hasDayNumbers = datedEntries.some(hasDayNumber);
  // A chat message can name a further day anywhere in its line.
  const addsDay = (label: DayLabel) => namesDay(label) && !isRange(label) && !labelKeys.has(getLabelKey(label));
  const isItem = (entry: Entry) =>
    !!entry.label || (!hasDayNumbers && entryHasTag(entry, 'place') && listEntryLabels(entry).some(addsDay));
  return selectList(mergeBaseHeadings(entries.filter((entry) => entry !== title)), isItem);
}

/** Separates the itinerary from the text around it. */
export function splitSections(entries: readonly Entry[]): Sections {
  const planEntries = removeAdvice(entries);
  const isDated = planEntries.filter(({ label }) => label).length >= MIN_LIST_LENGTH;
  const body = isDated
    ? selectDatedLines(planEntries)
    : selectList(planEntries, (entry) => statesNights(entry) || !!entry.label);
  const bodyLines = new Set(body.map(({ line }) => line));
  return { body, margins: entries.filter(({ line }) => !bodyLines.has(line)), isDated };
}
