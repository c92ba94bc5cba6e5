import type { Cell, Line } from '../layout/types';
import { hasTag } from './tags';
import type { Clause, Lexeme, Lexer, Tag } from './types';

const SEPARATOR_TAGS: Tag[] = ['comma', 'colon', 'sentenceEnd', 'openParenthesis', 'closeParenthesis', 'then', 'but'];

function createClause(lexemes: Lexeme[], context: Omit<Clause, 'lexemes' | 'tags'>): Clause {
  const tags = new Set<Tag>();
  for (const lexeme of lexemes) lexeme.tags.forEach((tag) => tags.add(tag));
  const { openingTags, closingTags, isParenthetical, sentenceIndex, cell, line } = context;
  return { lexemes, tags, openingTags, closingTags, isParenthetical, sentenceIndex, cell, line };
}

/** Returns the clauses of each line, with each lexeme that is a key of `replacements` replaced. */
export function replaceLexemes(lines: readonly Clause[][], replacements: ReadonlyMap<Lexeme, Lexeme>): Clause[][] {
  function replaceInClause(clause: Clause): Clause {
    if (!clause.lexemes.some((lexeme) => replacements.has(lexeme))) return clause;
    const lexemes = clause.lexemes.map((lexeme) => replacements.get(lexeme) ?? lexeme);
    return createClause(lexemes, clause);
  }
  return lines.map((clauses) => (replacements.size > 0 ? clauses.map(replaceInClause) : clauses));
}

export function isSameSentence(first: Clause, second: Clause | undefined): boolean {
  return first.cell === second?.cell && first.sentenceIndex === second.sentenceIndex;
}

/** A dash between two names is a route. Elsewhere it separates clauses. */
function isSeparator(lexemes: readonly Lexeme[], index: number): boolean {
  if (!hasTag(lexemes[index], 'dash')) return hasTag(lexemes[index], ...SEPARATOR_TAGS);
  return !hasTag(lexemes[index - 1], 'place', 'station', 'abroad') || !hasTag(lexemes[index + 1], 'place', 'abroad');
}

function splitCell(cell: Cell, line: Line, splitLexemes: Lexer): Clause[] {
  const lexemes = splitLexemes(cell.text).filter((lexeme) => !hasTag(lexeme, 'quantity'));
  const clauses: Clause[] = [];
  let openingTags: Tag[] = [];
  let depth = 0;
  let sentenceIndex = 0;
  let start = 0;
  for (let end = 0; end <= lexemes.length; end++) {
    if (end < lexemes.length && !isSeparator(lexemes, end)) continue;
    const closingTags = lexemes[end]?.tags ?? [];
    if (end > start) {
      const context = { openingTags, closingTags, isParenthetical: depth > 0, sentenceIndex, cell, line };
      clauses.push(createClause(lexemes.slice(start, end), context));
      openingTags = [];
    }
    openingTags.push(...closingTags.filter((tag) => !openingTags.includes(tag)));
    if (closingTags.includes('openParenthesis')) depth++;
    if (closingTags.includes('closeParenthesis')) depth = Math.max(depth - 1, 0);
    if (closingTags.includes('sentenceEnd') && depth === 0) sentenceIndex++;
    start = end + 1;
  }
  return clauses;
}

/** Splits `line` at its punctuation. Times of day and prices are left out. */
export function splitClauses(line: Line, splitLexemes: Lexer): Clause[] {
  return line.cells.flatMap((cell) => splitCell(cell, line, splitLexemes));
}
