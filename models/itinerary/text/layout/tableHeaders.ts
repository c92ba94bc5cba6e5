import { isPlace } from '@/models/content/search/places';

import { hasTag } from '../lexer/tags';
import type { Lexeme, Lexer } from '../lexer/types';
import { findColumn } from '../vocabulary';
import type { Column } from '../vocabulary/types';

const MIN_KNOWN_HEADER_COUNT = 2;
const MIN_DAY_ROW_LENGTH = 3;
const DAY_COLUMNS: readonly Column[] = ['day', 'date', 'time'];
/** A few Latin words, or a few characters of another script, and then perhaps a unit in parentheses. */
const SHORT_HEADER = /^(?:[ -~]{1,24}|\**\D{1,5}\**)(?: ?[(（].{1,12})?$/;

export const isKnownHeader = (header: string) => SHORT_HEADER.test(header) && findColumn(header) !== undefined;

const isWellKnownName = ({ candidates }: Lexeme) => !!candidates?.some(({ target }) => isPlace(target));

export function isHeaderRow(cells: readonly string[], splitLexemes: Lexer): boolean {
  const headers = cells.filter((header) => header !== '');
  const knownCount = headers.filter(isKnownHeader).length;
  if (knownCount < MIN_KNOWN_HEADER_COUNT || knownCount < headers.length / 2) return false;
  // "Day 1, hotel in Ueno" has the words of a header.
  return !splitLexemes(headers.join('\t')).some(
    (lexeme) => hasTag(lexeme, 'time', 'nights') || isWellKnownName(lexeme),
  );
}

/** Says whether `cells` are days that are written alike. The first can be empty, or a header such as "Date". */
export function isRowOfDays(cells: readonly string[], splitLexemes: Lexer): boolean {
  const filledCells = cells.filter((cell) => cell !== '');
  if (filledCells.length < MIN_DAY_ROW_LENGTH) return false;
  const kind = splitLexemes(filledCells.at(-1)!)[0]?.references?.[0]?.kind;
  if (!kind) return false;

  const [first, ...others] = filledCells.map((cell) => splitLexemes(cell)[0]);
  const isAlike = (lexeme: Lexeme | undefined) => lexeme?.references?.[0]?.kind === kind;
  if (!others.every(isAlike)) return false;
  if (first?.references) return isAlike(first) && others.every((lexeme) => hasTag(lexeme, 'time'));
  // Two dates after a name are a check-in and a check-out.
  const hasDayHeader = DAY_COLUMNS.includes(findColumn(filledCells[0]!) ?? 'plan');
  return hasDayHeader || (others.length >= MIN_DAY_ROW_LENGTH && others.every((lexeme) => hasTag(lexeme, 'time')));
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
