import { hasTag } from '../lexer/tags';
import type { Lexer } from '../lexer/types';
import { isPlaceName } from '../mentions/names';
import { findColumn } from '../vocabulary';
import type { Column } from '../vocabulary/types';

const MIN_KNOWN_HEADER_COUNT = 2;
const MIN_DAY_ROW_LENGTH = 3;
const DAY_COLUMNS: readonly Column[] = ['day', 'date', 'time'];
/** A few Latin words, or a few characters of another script, and then perhaps a unit in parentheses. */
const SHORT_HEADER = /^(?:[ -~]{1,24}|\**\D{1,5}\**)(?: ?[(（].{1,12})?$/;

export const isKnownHeader = (header: string) => SHORT_HEADER.test(header) && findColumn(header) !== undefined;

export function isHeaderRow(cells: readonly string[], splitLexemes: Lexer): boolean {
  const headers = cells.filter((header) => header !== '');
  const knownCount = headers.filter(isKnownHeader).length;
  if (knownCount < MIN_KNOWN_HEADER_COUNT || knownCount < headers.length / 2) return false;
  // "Day 1, hotel in Ueno" has the words of a header.
  return !splitLexemes(headers.join('\t')).some((lexeme) => hasTag(lexeme, 'time', 'nights') || isPlaceName(lexeme));
}

/** Says whether `cells` are days that are written alike. The first can be empty, or a header such as "Date". */
export function isRowOfDays(cells: readonly string[], splitLexemes: Lexer): boolean {
  const [first, ...others] = cells.filter((cell) => cell !== '');
  if (others.length < MIN_DAY_ROW_LENGTH - 1) return false;
  const hasDayHeader = isKnownHeader(first!) && !/\d/.test(first!) && DAY_COLUMNS.includes(findColumn(first!)!);
  const findKind = (cell: string) => {
    const [lexeme] = splitLexemes(cell);
    return hasDayHeader || hasTag(lexeme, 'time') ? lexeme?.references?.[0]?.kind : undefined;
  };
  const kind = findKind(others.at(-1)!);
  if (!kind || others.some((cell) => findKind(cell) !== kind)) return false;
  // Two dates after a name are a check-in and a check-out.
  return hasDayHeader || others.length >= MIN_DAY_ROW_LENGTH || findKind(first!) === kind;
}

export function listColumns(headers: readonly string[]): Column[] {
  const columns = headers.map((header) => (header === '#' ? 'day' : (findColumn(header) ?? 'plan')));
  const hasDates = columns.includes('date');
  return columns.map((column, index) => {
    if (headers[index] === '#' && (hasDates || columns.includes('nights'))) return 'ignored';
    if (column === 'time') return hasDates || columns.includes('day') ? 'ignored' : 'date';
    return column;
  });
}
