import { parse } from 'papaparse';

import { isPlace } from '@/models/content/search/places';

import { splitLexemes } from '../lexer/splitLexemes';
import { hasTag } from '../lexer/tags';
import type { Lexeme } from '../lexer/types';
import { findColumn } from '../vocabulary';
import type { Column } from '../vocabulary/types';
import type { Cell } from './types';

interface Table {
  rows: Cell[][];
  /** The index of the first line after the table. */
  endIndex: number;
}

const DELIMITERS = ['\t', '|', '｜', ';', ',', '，'];
const MIN_KNOWN_HEADER_COUNT = 2;
/** A few Latin words, or a few characters of another script, and then perhaps a unit in parentheses. */
const SHORT_HEADER = /^(?:[ -~]{1,24}|\**\D{1,5}\**)(?: ?[(（].{1,12})?$/;
/** A quoted cell can hold this many line breaks. Beyond it, the quotation mark is taken to be unpaired. */
const MAX_CELL_LINE_COUNT = 10;

/** These columns are read first, so that a row reads "day, from, to, the rest" whatever its layout. */
const LEADING_COLUMNS: readonly Column[] = ['day', 'date', 'origin', 'destination', 'location'];

const splitRow = (row: string, delimiter: string) => parse<string[]>(row, { delimiter, newline: '\r' }).data[0] ?? [];

const isKnownHeader = (header: string) => SHORT_HEADER.test(header) && findColumn(header) !== undefined;

const isWellKnownName = ({ candidates }: Lexeme) => !!candidates?.some(({ target }) => isPlace(target));

/** Returns null unless `line` is a header row. */
function parseHeader(line: string, delimiter: string): Column[] | null {
  if (!line.includes(delimiter)) return null;
  const headers = splitRow(line, delimiter).map((header) => header.trim());
  const filledHeaders = headers.filter((header) => header !== '');
  const knownCount = filledHeaders.filter(isKnownHeader).length;
  if (knownCount < MIN_KNOWN_HEADER_COUNT || knownCount < filledHeaders.length / 2) return null;
  // "Day 1, hotel in Ueno" has the words of a header.
  if (splitLexemes(line).some((lexeme) => hasTag(lexeme, 'time', 'nights') || isWellKnownName(lexeme))) return null;

  const columns = headers.map((header) => (header === '#' ? 'day' : (findColumn(header) ?? 'plan')));
  const hasDates = columns.includes('date');
  return columns.map((column, index) => {
    if (headers[index] === '#' && (hasDates || columns.includes('nights'))) return 'ignored';
    if (column === 'time') return hasDates || columns.includes('day') ? 'ignored' : 'date';
    return column;
  });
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

function createCells(texts: readonly string[], columns: readonly Column[]): Cell[] {
  const cells = texts
    .map((text, index): Cell => ({ text: text.trim(), column: columns[index] ?? 'notes' }))
    .filter(({ text, column }) => text !== '' && column !== 'ignored');
  return [
    ...LEADING_COLUMNS.flatMap((column) => cells.filter((cell) => cell.column === column)),
    ...cells.filter((cell) => !LEADING_COLUMNS.includes(cell.column)),
  ];
}

/** Reads the table whose header is `lines[headerIndex]`, or returns null. Rows without a header are read as text. */
export function parseTable(lines: readonly string[], headerIndex: number): Table | null {
  for (const delimiter of DELIMITERS) {
    const columns = parseHeader(lines[headerIndex]!, delimiter);
    if (!columns) continue;
    const rows: Cell[][] = [];
    let index = headerIndex + 1;
    let endIndex = index;
    while (index < lines.length && (lines[index]!.includes(delimiter) || lines[index]!.trim() === '')) {
      const rowEnd = findRowEnd(lines, index);
      const cells = createCells(splitRow(lines.slice(index, rowEnd).join('\n'), delimiter), columns);
      if (cells.length > 0) {
        rows.push(cells);
        endIndex = rowEnd;
      }
      index = rowEnd;
    }
    if (rows.length > 0) return { rows, endIndex };
  }
  return null;
}
