import { DAYS_PER_WEEK } from './numerals';
import { replaceLexemes } from './splitClauses';
import { containsTag, hasTag, isFollowedBy, isPrecededBy, type Position } from './tags';
import type { Clause, Lexeme, Meaning, Tag } from './types';

const MULTIPLIER = /^\d+[x×]$/i;
/** In Korean and Japanese, both "the 3rd" and "3 days". */
const DAY_OR_DAY_COUNT = /^\d[일日]$/;

const precedesPlace = (position: Position) => isFollowedBy(position, ['place'], ['to']);

/** Reads `text` as the days of the month that follow the date or month of `model`. */
function findDates(text: string, model: Lexeme | undefined): Meaning | null {
  const days = text.match(/\d+/g)!.map(Number);
  const previous = model?.references?.at(-1);
  const step = previous?.kind === 'date' ? days[0]! - previous.dayOfMonth : NaN;
  const isRange = days.length > 1;
  const continuesDates =
    (step >= (isRange ? 0 : 1) && step <= DAYS_PER_WEEK) || (isRange && previous?.kind === 'month');
  return continuesDates
    ? { tags: ['time'], references: days.map((dayOfMonth) => ({ kind: 'date', dayOfMonth })) }
    : null;
}

/** Returns what the number at `position` means in a series with `model`, the latest date or duration. */
function findMeaning(position: Position, startsLine: boolean, model: Lexeme | undefined): Meaning | null {
  const { text, tags, references } = position.lexemes[position.index]!;
  if (!/^\d/.test(text)) return null;
  const createDuration = (units: readonly Tag[]) => ({ tags: units, count: parseInt(text, 10), references: undefined });
  if (tags.includes('time')) {
    const isDuration =
      DAY_OR_DAY_COUNT.test(text) &&
      isPrecededBy(position, ['place'], ['atSuffix', 'toSuffix']) &&
      !hasTag(model, 'time');
    return isDuration ? createDuration(['days']) : null;
  }

  const startsItem = (position.index === 0 || isPrecededBy(position, ['and', 'arrow'])) && precedesPlace(position);
  if (startsItem && MULTIPLIER.test(text)) return createDuration(['nights']);
  if (startsItem && hasTag(model, 'nights', 'days')) return createDuration(model!.tags);
  const isTrailingRange = references!.length > 1 && isPrecededBy(position, ['place']);
  return startsItem || startsLine || isTrailingRange ? findDates(text, model) : null;
}

const isDate = ({ references }: Lexeme) => !!references?.some(({ kind }) => kind === 'date' || kind === 'month');

/**
 * Returns the clauses of each line, with the meaning of each number that continues a series: "Apr 17 Hiroshima,
 * 18 Miyajima", or "2 nights Osaka, 3 Kyoto".
 */
export function markBareNumbers(lines: readonly Clause[][]): Clause[][] {
  const replacements = new Map<Lexeme, Lexeme>();
  let model: Lexeme | undefined;

  function readLexeme(lexeme: Lexeme, position: Position, startsLine: boolean) {
    const meaning = hasTag(lexeme, 'number', 'time') && findMeaning(position, startsLine, model);
    if (meaning) {
      model = { ...lexeme, ...meaning };
      replacements.set(lexeme, model);
    } else if (isDate(lexeme) || (hasTag(lexeme, 'nights', 'days') && precedesPlace(position))) {
      model = lexeme;
    } else if (startsLine && hasTag(lexeme, 'number')) {
      // A numbered list starts.
      model = undefined;
    }
  }

  for (const clauses of lines) {
    for (const clause of clauses) {
      if (clause.line.kind === 'row' || !containsTag(clause, 'number', 'time', 'nights', 'days')) continue;
      const { lexemes } = clause;
      lexemes.forEach((lexeme, index) => readLexeme(lexeme, { lexemes, index }, index === 0 && clause === clauses[0]));
    }
  }
  return replaceLexemes(lines, replacements);
}
