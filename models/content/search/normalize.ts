import { disassemble } from 'es-hangul';

import { hanVariants, transliterations } from '@/models/content/loader/search';
import { createLazyGetter, memoizeByValue } from '@/utils/lazy';

import { createReplacer } from './replacer';

/** A word or, in Chinese, Japanese and Korean, whose words run together, one character. */
export interface Token {
  /** The result of `foldText`. */
  text: string;
  /** The token's range in the source text. */
  startIndex: number;
  endIndex: number;
}

/** Han characters and their repetition mark, kana of both widths, Hangul syllables and Hangul letters. */
const CJK_RANGES =
  '\\u3005\\u3041-\\u3096\\u30a1-\\u30fa\\u3131-\\u3163\\u4e00-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\uff66-\\uff9d';
/** Long-vowel and voicing marks, which belong to the kana before them. */
const KANA_MARKS = '\\u3099\\u309a\\u30fc\\uff70\\uff9e\\uff9f';
const TOKEN = new RegExp(`[${CJK_RANGES}][${KANA_MARKS}]*|(?:(?![${CJK_RANGES}])[\\p{L}\\p{N}\\p{M}])+`, 'gu');

const CYRILLIC_TO_THAI = /[\u0400-\u0e7f]/;

/** The distance from each hiragana to its katakana in Unicode. */
const KATAKANA_OFFSET = 0x60;

const transliterate = createReplacer(transliterations);

const getSimplifiedForms = createLazyGetter(() => {
  const simplifiedForms = new Map<string, string>();
  for (const [simplifiedForm, variants] of Object.entries(hanVariants)) {
    for (const variant of variants) simplifiedForms.set(variant, simplifiedForm);
  }
  return simplifiedForms;
});

export const isAscii = (text: string) => !/[^ -~]/.test(text);

/** The cache holds at most the 65,536 UTF-16 code units. */
const foldCharacter = memoizeByValue((character: string) => {
  if (/[\u3131-\u3163\uac00-\ud7a3]/.test(character)) return disassemble(character);
  const letters = character
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|ー/gu, '')
    .replace(/[\u30a1-\u30f6]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET));
  return isAscii(letters) ? letters : (getSimplifiedForms().get(letters) ?? letters);
});

/**
 * Discards case, width, accents, spaces and punctuation. Katakana becomes hiragana, Han characters become simplified,
 * and Hangul becomes its letters in typing order, so that a half-typed syllable is a prefix of the finished name.
 */
export function foldText(text: string): string {
  if (text.length === 1) return foldCharacter(text);
  if (isAscii(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, '');
  // NFKC on the whole text would turn a lone Hangul letter into a conjoining one.
  const composedText = text.replace(/[\uff66-\uff9f]+/g, (halfWidthKana) => halfWidthKana.normalize('NFKC'));
  return composedText.normalize('NFC').split('').map(foldCharacter).join('');
}

export function splitTokens(text: string): Token[] {
  const tokens: Token[] = [];
  function addToken(word: string, { 0: source, index: startIndex }: RegExpExecArray) {
    const foldedText = foldText(word);
    if (foldedText !== '') tokens.push({ text: foldedText, startIndex, endIndex: startIndex + source.length });
  }

  const needsTransliteration = CYRILLIC_TO_THAI.test(text);
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    // One run of Thai letters can hold several words.
    if (needsTransliteration)
      for (const word of transliterate(match[0].toLowerCase()).split(' ')) addToken(word, match);
    else addToken(match[0], match);
  }
  return tokens;
}

/** Splits a bundled name at spaces and hyphens. It is much faster than `splitTokens`, and gives the same keys. */
export function splitName(name: string): string[] {
  return name
    .split(/[ '’-]/)
    .map(foldText)
    .filter((word) => word !== '');
}
