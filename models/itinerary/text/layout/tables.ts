import { parse } from 'papaparse';

import { MAX_BARE_NIGHTS } from '../lexer/numerals';
import { hasTag } from '../lexer/tags';
import type { Lexer } from '../lexer/types';
import type { Column } from '../vocabulary/types';
import { hasLetterOrDigit } from './cleanText';
import { isHeaderRow, isKnownHeader, isRowOfDays, listColumns } from './tableHeaders';
import type { Cell } from './types';

interface Table {
  rows: Cell[][];
  /** The index of the first line after the table. */
  endIndex: number;
}

interface SourceRow {
  texts: string[];
  /** The index of the first line after the row. */
  endIndex: number;
}

const DELIMITERS = ['\t', '|', '｜', ';', ',', '，'];
/** Sentences have the other delimiters too, as in "Monday Nara, Tuesday Kobe, Wednesday Uji". */
const GRID_DELIMITERS = ['\t', '|', '｜'];
const OUTER_BARS = /^ *[|｜]|[|｜] *$/g;
/** A quoted cell can hold this many line breaks. Beyond it, the quotation mark is taken to be unpaired. */
const MAX_CELL_LINE_COUNT = 10;

/** Day numbers, dates and weekdays. */
const MAX_HEADER_ROW_COUNT = 3;

/** These columns are read first, so that a row reads "day, from, to, the rest" whatever its layout. */
const LEADING_COLUMNS: readonly Column[] = ['day', 'date', 'origin', 'destination', 'location'];

function splitRow(row: string, delimiter: string): string[] {
  const [texts = []] = parse<string[]>(row.replace(OUTER_BARS, ''), { delimiter, newline: '\r' }).data;
  return texts.map((text) => text.trim());
}

/** Returns the index after the last line of the row at `startIndex`. */
function findRowEnd(lines: readonly string[], startIndex: number): number {
  let quoteCount = 0;
  for (const [offset, line] of lines.slice(startIndex, startIndex + MAX_CELL_LINE_COUNT).entries()) {
    quoteCount += line.split('"').length - 1;
    if (quoteCount % 2 === 0) return startIndex + offset + 1;
  }
  return startIndex + 1;
}

/** Yields the rows from `lines[startIndex]` up to the first line that has text but no `delimiter`. */
function* iterateRows(lines: readonly string[], startIndex: number, delimiter: string): Generator<SourceRow> {
  let index = startIndex;
  while (index < lines.length && (lines[index]!.includes(delimiter) || lines[index]!.trim() === '')) {
    const endIndex = findRowEnd(lines, index);
    const texts = splitRow(lines.slice(index, endIndex).join('\n'), delimiter);
    if (texts.some((text) => text !== '')) yield { texts, endIndex };
    index = endIndex;
  }
}

function createCells(texts: readonly string[], columns: readonly Column[]): Cell[] {
  const cells = texts
    .map((text, index): Cell => ({ text, column: columns[index] ?? 'notes' }))
    .filter(({ text, column }) => text !== '' && column !== 'ignored');
  return [
    ...LEADING_COLUMNS.flatMap((column) => cells.filter((cell) => cell.column === column)),
    ...cells.filter((cell) => !LEADING_COLUMNS.includes(cell.column)),
  ];
}

/** Under "Days", small numbers that do not ascend are the lengths of stays. */
function areDurations(texts: readonly string[]): boolean {
  const counts = texts.filter(hasLetterOrDigit).map(Number);
  return counts.every((count) => count <= MAX_BARE_NIGHTS) && counts.some((count, index) => count < counts[index - 1]!);
}

function createTable(headers: readonly string[], textRows: readonly string[][], endIndex: number): Table | null {
  const columns = listColumns(headers).map((column, index) =>
    column === 'day' && areDurations(textRows.map((texts) => texts[index] ?? '')) ? 'nights' : column,
  );
  const rows = textRows.map((texts) => createCells(texts, columns)).filter((cells) => cells.length > 0);
  return rows.length > 0 ? { rows, endIndex } : null;
}

/** Transposes a table whose first row, `dayTexts`, holds its days. It ends where the days of another week begin. */
function readDaysInColumns(dayTexts: string[], laterRows: Iterable<SourceRow>, splitLexemes: Lexer): Table | null {
  const grid = [dayTexts];
  let endIndex: number | undefined;
  for (const row of laterRows) {
    const holdsDays = isRowOfDays(row.texts, splitLexemes);
    if (holdsDays && (endIndex !== undefined || grid.length > MAX_HEADER_ROW_COUNT)) break;
    grid.push(row.texts);
    if (!holdsDays && row.texts.some(hasLetterOrDigit)) endIndex = row.endIndex;
  }
  if (endIndex === undefined) return null;

  const textRows = dayTexts.map((_text, index) => grid.map((texts) => texts[index] ?? ''));
  const hasHeaders = !hasTag(splitLexemes(dayTexts[0]!)[0], 'time');
  return createTable(hasHeaders ? textRows.shift()! : grid.map(() => ''), textRows, endIndex);
}

/** Reads the table whose header is `lines[headerIndex]`, or returns null. Rows without a header are read as text. */
export function parseTable(lines: readonly string[], headerIndex: number, splitLexemes: Lexer): Table | null {
  const line = lines[headerIndex]!;
  const delimiter = DELIMITERS.find((character) => line.includes(character));
  // Most lines with a comma start with their day, as no header does.
  if (!delimiter || (!GRID_DELIMITERS.includes(delimiter) && /\d/.test(line.slice(0, line.indexOf(delimiter)))))
    return null;
  const headers = splitRow(line, delimiter);
  const laterRows = iterateRows(lines, headerIndex + 1, delimiter);
  if (isHeaderRow(headers, splitLexemes)) {
    const rows = [...laterRows];
    const textRows = rows.map(({ texts }) => texts);
    return createTable(headers, textRows, rows.at(-1)?.endIndex ?? headerIndex);
  }
  const mayBeGrid = GRID_DELIMITERS.includes(delimiter) || headers[0] === '' || isKnownHeader(headers[0]!);
  return mayBeGrid && isRowOfDays(headers, splitLexemes) ? readDaysInColumns(headers, laterRows, splitLexemes) : null;
}
