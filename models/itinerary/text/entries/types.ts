import type { DayLabel } from '../days/dayLabels';
import type { Line } from '../layout/types';
import type { Clause } from '../lexer/types';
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
  body: Entry<Item>[];
  /** The title, introduction, advice and closing remarks. They can give the start date and the airports. */
  margins: Entry<Item>[];
  /** True when the body is a list of dated lines, rather than prose or a list of stays. */
  isDated: boolean;
}
