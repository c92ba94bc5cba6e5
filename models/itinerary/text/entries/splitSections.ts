import { type DayLabel, getFirstDayKey, isRange, listDayKeys, listReferences, namesDay } from '../labels/dayLabel';
import { hasTag } from '../lexer/tags';
import { removeAdvice } from './advice';
import { mergeBaseHeadings } from './baseHeadings';
import {
  type Entry,
  entryHasTag,
  isBareLabel,
  listEntryLabels,
  MIN_LIST_LENGTH,
  type Sections,
  statesNights,
} from './entry';

const hasDayNumber = ({ label }: Entry) => !!label && listReferences(label, 'day_number').length > 0;

const startsWithLabel = (entry: Entry | undefined) => hasTag(entry?.clauses[0]?.lexemes[0], 'time', 'number');

/** Says whether the first dated line is a title, such as "Tokyo and Kyoto, 3–17 April", above the days themselves. */
function isDatedTitle(first: Entry, others: readonly Entry[]): boolean {
  if (!hasDayNumber(first) && others.every(hasDayNumber)) return true;
  const keys = listDayKeys(first.label!);
  const otherKeys = others.flatMap(({ label }) => listDayKeys(label!));
  const spansTrip = keys.length > 1 && keys.at(-1) === otherKeys.at(-1) && others.length >= MIN_LIST_LENGTH;
  return spansTrip || (keys[0] === otherKeys[0] && !startsWithLabel(first) && startsWithLabel(others[0]));
}

/** A further row of the table, "then back to Tokyo", "→ KIX", "Day trips: Nikko". */
function continuesList({ line, clauses }: Entry): boolean {
  const { openingTags, lexemes } = clauses[0]!;
  if (line.kind === 'row') return !line.startsParagraph;
  return openingTags.includes('then') || hasTag(lexemes[0], 'arrow', 'dayTrip');
}

/** Returns the index after the lines of the last item. That item has no more paragraphs than the longest other one. */
function findListEnd(entries: readonly Entry[], itemIndexes: readonly number[]): number {
  const details = itemIndexes.slice(1).map((endIndex, index) => entries.slice(itemIndexes[index]! + 1, endIndex));
  const hasDetails = details.some((lines) => lines.length > 0);
  const hasSubheadings = details.flat().some(({ line }) => line.isHeading);
  const maxParagraphCount = Math.max(
    ...details.map((lines) => lines.filter(({ line }) => line.startsParagraph).length),
  );

  let paragraphCount = 0;
  for (let index = itemIndexes.at(-1)! + 1; index < entries.length; index++) {
    if (continuesList(entries[index]!) || isBareLabel(entries[index - 1])) continue;
    const { startsParagraph, isHeading } = entries[index]!.line;
    if (startsParagraph) paragraphCount++;
    // In a list of single lines, a further line belongs to the last item only if it is as terse as they are.
    const isRemark = !hasDetails && entryHasTag(entries[index]!, 'unknown', 'copula');
    if (isRemark || paragraphCount > maxParagraphCount || (isHeading && !hasSubheadings)) return index;
  }
  return entries.length;
}

function selectList(entries: readonly Entry[], isItem: (entry: Entry) => boolean): readonly Entry[] {
  const itemIndexes = entries.flatMap((entry, index) => (isItem(entry) ? index : []));
  return itemIndexes.length < MIN_LIST_LENGTH
    ? entries
    : entries.slice(itemIndexes[0], findListEnd(entries, itemIndexes));
}

/** A chat message can name a place and its day anywhere in its line. */
function datesPlace(entry: Entry, earlierKeys: ReadonlySet<string>): boolean {
  const addsDay = (label: DayLabel) => namesDay(label) && !isRange(label) && !earlierKeys.has(getFirstDayKey(label));
  return !!entry.label || (entryHasTag(entry, 'place') && listEntryLabels(entry).some(addsDay));
}

function selectDatedLines(entries: readonly Entry[]): readonly Entry[] {
  const datedEntries = entries.filter(({ label }) => label);
  const title = isDatedTitle(datedEntries[0]!, datedEntries.slice(1)) ? datedEntries[0] : undefined;
  const labelKeys = new Set(datedEntries.map(({ label }) => getFirstDayKey(label!)));
  const countsDays = datedEntries.some(hasDayNumber);
  const isItem = (entry: Entry) => (countsDays ? !!entry.label : datesPlace(entry, labelKeys));
  return selectList(mergeBaseHeadings(entries.filter((entry) => entry !== title)), isItem);
}

/** Separates the itinerary from the text around it. */
export function splitSections(entries: readonly Entry[]): Sections {
  const planEntries = removeAdvice(entries);
  const isDated = planEntries.filter(({ label }) => label).length >= MIN_LIST_LENGTH;
  const body = isDated
    ? selectDatedLines(planEntries)
    : selectList(planEntries, (entry) => statesNights(entry) || datesPlace(entry, new Set()));
  const bodyLines = new Set(body.map(({ line }) => line));
  return { body, outerEntries: entries.filter(({ line }) => !bodyLines.has(line)), isDated };
}
