import { findGenericWord, isPlaceType } from './genericWords';
import { isAscii } from './normalize';
import { createReplacer } from './replacer';

/** `han` is Chinese and Japanese, kana included. */
export type Script = 'latin' | 'han' | 'hangul';

/** The forms under which a name is indexed and a query is looked up. */
export interface Keys {
  script: Script;
  /** Keeps every distinction between two names, such as Shinano-Omachi and Shinanomachi. */
  literalKey: string;
  /** The same for all the usual spellings of one name. */
  looseKey: string;
}

const CHOME_READINGS = ['it', 'ni', 'san', 'yon', 'go', 'roku', 'nana', 'hat', 'kyu'];
const HAN_DIGITS = ['', ...'一二三四五六七八九'];

// Airports' names may omit this word. These are its folded forms.
const INTERNATIONAL_IN_HAN = '\u56fd\u9645';
const INTERNATIONAL_IN_HANGUL = 'ㄱㅜㄱㅈㅔ';

export function getScript(foldedText: string): Script {
  if (isAscii(foldedText)) return 'latin';
  return /[\u3131-\u3163]/.test(foldedText) ? 'hangul' : 'han';
}

/** Maps other romanisations to Hepburn, and a spelled-out block number to its digit: "sanchome" is "3-chome". */
const replaceRomanisation = createReplacer({
  ...{ si: 'shi', zi: 'ji', sy: 'sh', ty: 'ch', zy: 'j', jy: 'j', kio: 'kyo' },
  ...Object.fromEntries(CHOME_READINGS.map((reading, index) => [`${reading}chome`, `${index + 1}chome`])),
});

/** Gives the usual romanisations one spelling: long vowels, doubled letters, and m or n. */
export function foldRomanisation(text: string): string {
  return replaceRomanisation(
    text
      .replace(/m(?=[bmp])/g, 'n')
      .replace(/ou|oh(?=[^aeiouy])/g, 'o')
      .replace(/([a-z])\1+/g, '$1'),
  );
}

/** Drops fillers, and puts place types last and in English: "Castillo de Osaka" and "Osaka-jo" are "Osaka Castle". */
function getLooseLatinKey(words: readonly string[]): string {
  let name = '';
  let placeTypes = '';
  for (const word of words) {
    const genericWord = words.length > 1 ? findGenericWord(word) : undefined;
    if (genericWord && isPlaceType(genericWord)) placeTypes += genericWord.word;
    else if (genericWord?.role !== 'filler') name += word;
  }
  return foldRomanisation(name + placeTypes);
}

function toHanNumeral(digits: string): string {
  const tens = Math.floor(Number(digits) / 10);
  return `${tens > 1 ? HAN_DIGITS[tens] : ''}${tens > 0 ? '十' : ''}${HAN_DIGITS[Number(digits) % 10]}`;
}

const HAN_SPELLINGS = { 阪: '坂', 御: 'お', づ: 'ず', ぢ: 'じ', [INTERNATIONAL_IN_HAN]: '' };
const replaceHanSpelling = createReplacer(HAN_SPELLINGS);

const PARTICLES = '\u3096けがっつの之乃';
const PARTICLE_AFTER_HAN = new RegExp(`([\u4e00-\u9fff])[${PARTICLES}]`, 'g');
/** Most keys have none of these, and are their own loose keys. */
const VARIABLE_HAN_CHARACTER = new RegExp(`[${PARTICLES}${Object.keys(HAN_SPELLINGS).join('')}々0-9]`);

/** Drops the particles that Japanese may omit and Chinese does: 市ヶ谷 is 市谷, and 三ノ宮 is 三之宮 and 三宮. */
function getLooseHanKey(literalKey: string): string {
  if (!VARIABLE_HAN_CHARACTER.test(literalKey)) return literalKey;
  return replaceHanSpelling(
    literalKey.replace(PARTICLE_AFTER_HAN, '$1').replace(/(.)々/g, '$1$1').replace(/\d\d?/g, toHanNumeral),
  );
}

/** Spellings that never tell two Japanese names apart: 마쓰 and 마츠, 사까 and 사카, 니죠 and 니조. */
const replaceHangulSpelling = createReplacer({
  ...{ ㄲ: 'ㅋ', ㄸ: 'ㅌ', ㅃ: 'ㅍ', ㅉ: 'ㅊ', ㅆ: 'ㅅ', ㅐ: 'ㅔ' },
  ...{ ㅈㅑ: 'ㅈㅏ', ㅈㅠ: 'ㅈㅜ', ㅈㅛ: 'ㅈㅗ', ㅊㅑ: 'ㅊㅏ', ㅊㅠ: 'ㅊㅜ', ㅊㅛ: 'ㅊㅗ' },
});

const removeAspiration = createReplacer({ ㅋ: 'ㄱ', ㅌ: 'ㄷ', ㅍ: 'ㅂ', ㅊ: 'ㅈ' });

/** The standard spelling has a plain initial, as in 교토, and the popular one an aspirated initial, as in 쿄토. */
function getLiteralHangulKey(letters: string): string {
  const key = replaceHangulSpelling(letters.replace(/ㅆ(?=ㅡ|$)/g, 'ㅊ'));
  return removeAspiration(key.charAt(0)) + key.slice(1);
}

/** Discards "international", aspiration, doubled consonants, the spelling of ん, the silent ㅇ and long vowels. */
function getLooseHangulKey(literalKey: string): string {
  return removeAspiration(literalKey.replace(INTERNATIONAL_IN_HANGUL, ''))
    .replace(/[ㄱㅂㅅ](?=[ㄱ-ㅎ])/g, '')
    .replace(/[ㅁㅇ](?=[ㄱ-ㅎ])/g, 'ㄴ')
    .replace(/ㅇ/g, '')
    .replace(/([ㅗㅛ])[ㅗㅜ]+|([ㅜㅠ])ㅜ+|(ㅣ)ㅣ+/g, '$1$2$3');
}

/** `words` are folded. */
export function getKeys(words: readonly string[]): Keys {
  const text = words.join('');
  const script = getScript(text);
  switch (script) {
    case 'latin':
      return { script, literalKey: text, looseKey: getLooseLatinKey(words) };
    case 'han':
      return { script, literalKey: text, looseKey: getLooseHanKey(text) };
    case 'hangul': {
      const literalKey = getLiteralHangulKey(text);
      return { script, literalKey, looseKey: getLooseHangulKey(literalKey) };
    }
  }
}
