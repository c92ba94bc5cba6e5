import { splitTokens, type Token } from '@/models/content/search/normalize';

export type Script = 'latin' | 'han' | 'hiragana' | 'katakana' | 'hangul';

/** A Latin word, or one character of another script. */
export interface Word extends Token {
  script: Script;
  /** True when it directly follows a character of the same script. */
  isAttached: boolean;
  followsHyphen: boolean;
}

export function getScript(character: string): Script {
  if (character < '\u3005') return 'latin';
  if (character >= '\u3041' && character <= '\u3096') return 'hiragana';
  if (character >= '\u30a1' && character <= '\u30fa') return 'katakana';
  return character >= '\uac00' && character <= '\ud7a3' ? 'hangul' : 'han';
}

export function splitWords(source: string): Word[] {
  let previous: Word | undefined;
  return splitTokens(source).map(({ text, startIndex, endIndex }) => {
    const script = getScript(source.charAt(startIndex));
    const isAttached = previous?.endIndex === startIndex && previous.script === script;
    const followsHyphen = script === 'latin' && source[startIndex - 1] === '-';
    previous = { text, startIndex, endIndex, script, isAttached, followsHyphen };
    return previous;
  });
}
