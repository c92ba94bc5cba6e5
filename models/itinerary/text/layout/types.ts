import type { Column } from '../vocabulary/types';

export interface Cell {
  text: string;
  column: Column;
}

/** A line of text, which is one `plan` cell, or a row of a table. */
export interface Line {
  cells: Cell[];
  /** True after a blank line, a rule or a table's header, and for the first line. */
  startsParagraph: boolean;
  /** True for a Markdown heading, a line in bold, and a line that ends in a colon. */
  isHeading: boolean;
  /** A `message` had the header that a chat app adds. */
  kind: 'text' | 'message' | 'row';
}
