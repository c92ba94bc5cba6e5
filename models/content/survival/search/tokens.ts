import { groupBy } from '@/utils/collections';

/**
 * A token is a word in Latin letters, a number, or one character of any other script, since those may lack spaces. A
 * Korean word's last syllable keeps the space after it.
 */
const TOKEN = /[a-z]+|\d+|[가-힣] |\p{L}/gu;

export type Replacement = [expression: string[], replacement: string[]];

export const isCharacterToken = (token: string) => token.length === 1 && token > 'z';

const endsWord = (token: string) => token.endsWith(' ');

/** Discards case, character width, accents and punctuation. `rewriteText` receives the lower-case text. */
export function tokenize(text: string, rewriteText = (foldedText: string) => foldedText): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
  return rewriteText(foldedText).replace(/['’]/g, '').match(TOKEN) ?? [];
}

/**
 * Returns a function that replaces expressions in a list of tokens, longest first. Spaces between Korean words are
 * optional, but a word of two syllables never spans one: 나만 지금 does not contain 만지.
 */
export function createReplacer(replacements: readonly Replacement[]): (tokens: readonly string[]) => string[] {
  const longestFirst = [...replacements].sort(([first], [second]) => second.length - first.length);
  const replacementsByFirstToken = groupBy(longestFirst, ([expression]) => expression[0]?.trim());

  function findReplacement(tokens: readonly string[], startIndex: number): Replacement {
    const firstToken = tokens[startIndex]!;
    const isSplitWord = (expression: string[]) =>
      expression.length === 2 && endsWord(firstToken) && !endsWord(expression[0]!);
    const isMatch = ([expression]: Replacement) =>
      !isSplitWord(expression) &&
      expression.every((token, offset) => token.trim() === tokens[startIndex + offset]?.trim());
    return replacementsByFirstToken.get(firstToken.trim())?.find(isMatch) ?? [[firstToken], [firstToken]];
  }

  return (tokens) => {
    const replacedTokens: string[] = [];
    for (let index = 0; index < tokens.length;) {
      const [expression, replacement] = findReplacement(tokens, index);
      replacedTokens.push(...replacement);
      index += expression.length;
    }
    return replacedTokens;
  };
}
