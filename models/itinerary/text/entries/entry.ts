import type { DayLabel } from '../labels/dayLabel';
import type { Line } from '../layout/types';
import { containsTag, isOnlyTime } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import type { Mention } from '../mentions/types';

/** A line with its labels and mentions. */
export interface Entry<Item extends Mention = Mention> {
  line: Line;
  clauses: readonly Clause[];
  /** The label that dates the whole line. It is also the first of `items`. */
  label: DayLabel | null;
  /** Each label precedes the mentions that it dates. */
  items: (DayLabel | Item)[];
}

export interface Sections<Item extends Mention = Mention> {
  /** The itinerary itself. */
  body: readonly Entry<Item>[];
  /** The title, introduction, advice and closing remarks. They can give the start date and the airports. */
  outerEntries: readonly Entry<Item>[];
  /** True when the body is a list of dated lines, rather than prose or a list of stays. */
  isDated: boolean;
}

/** Fewer lines than this are not a list. */
export const MIN_LIST_LENGTH = 2;

export function listEntryMentions<Item extends Mention>({ items }: Entry<Item>): Item[] {
  return items.filter((item): item is Item => item.kind === 'mention');
}

export const listEntryLabels = ({ items }: Entry) => items.filter((item) => item.kind === 'label');

export const entryHasTag = ({ clauses }: Entry, ...tags: Tag[]) =>
  clauses.some((clause) => containsTag(clause, ...tags));

/** The line below such a label is its day's plan. */
export const isBareLabel = (entry: Entry | undefined) => !!entry?.label && entry.clauses.every(isOnlyTime);

export const statesNights = (entry: Entry) => listEntryMentions(entry).some(({ nights }) => nights !== null);

/** Returns `entries` with each mention replaced by the result of `replace`, which can be a list or null. */
export function mapMentions<Item extends Mention, Result extends Mention>(
  entries: readonly Entry<Item>[],
  replace: (mention: Item, entryIndex: number, itemIndex: number) => Result | readonly Result[] | null,
): Entry<Result>[] {
  return entries.map((entry, entryIndex) => ({
    ...entry,
    items: entry.items.flatMap<DayLabel | Result>((item, itemIndex) =>
      item.kind === 'label' ? item : (replace(item, entryIndex, itemIndex) ?? []),
    ),
  }));
}

/** Returns `entries` with each mention that is a key of `replacements` replaced by its list. */
export function replaceMentions<Item extends Mention>(
  entries: readonly Entry<Item>[],
  replacements: ReadonlyMap<Item, readonly Item[]>,
): readonly Entry<Item>[] {
  return replacements.size > 0 ? mapMentions(entries, (mention) => replacements.get(mention) ?? mention) : entries;
}

export function removeMentions<Item extends Mention>(entries: readonly Entry<Item>[], mentions: readonly Item[]) {
  return replaceMentions(entries, new Map(mentions.map((mention) => [mention, []])));
}
