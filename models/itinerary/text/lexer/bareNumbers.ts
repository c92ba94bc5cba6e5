import { replaceLexemes } from './splitClauses';
import { containsTag, hasTag, isFollowedBy } from './tags';
import type { Clause, Lexeme, Meaning } from './types';

const MAX_DATE_STEP_DAYS = 7;

/** Returns what `number` means if it is written like `model`, but without its month or unit. */
function findMeaning({ count = 0, text }: Lexeme, model: Lexeme): Meaning | null {
  if (hasTag(model, 'nights', 'days')) return { tags: model.tags, references: undefined };
  const date = model.references!.at(-1)!;
  if (date.kind !== 'date' || count <= date.dayOfMonth || count > date.dayOfMonth + MAX_DATE_STEP_DAYS) return null;
  return { tags: ['time'], references: text.match(/\d+/g)!.map((day) => ({ kind: 'date', dayOfMonth: Number(day) })) };
}

/**
 * Returns the clauses of each line, with the meaning of each number that continues a series: "Apr 17 Hiroshima,
 * 18 Miyajima", or "2 nights Osaka, 3 Kyoto".
 */
export function markBareNumbers(lines: readonly Clause[][]): Clause[][] {
  const replacements = new Map<Lexeme, Lexeme>();
  let model: Lexeme | undefined;
  for (const clause of lines.flat()) {
    const { lexemes } = clause;
    const precedesPlace = (index: number) => isFollowedBy({ lexemes, index }, ['place'], ['to']);
    const first = lexemes[0]!;
    if (hasTag(first, 'time')) {
      model = first;
    } else if (model && hasTag(first, 'number') && /^\d/.test(first.text) && precedesPlace(0)) {
      const meaning = findMeaning(first, model);
      model = meaning ? { ...first, ...meaning } : undefined;
      if (model) replacements.set(first, model);
    } else if (containsTag(clause, 'nights', 'days')) {
      model = lexemes.find((lexeme, index) => hasTag(lexeme, 'nights', 'days') && precedesPlace(index)) ?? model;
    }
  }
  return replaceLexemes(lines, replacements);
}
