import hanVariantFile from '@/assets/content/searchVariants/hanCharacters.json';
import translationFile from '@/assets/content/searchVariants/translations.json';

/** Maps simplified and traditional Chinese characters to the forms that Japanese names use. */
const JAPANESE_HAN_FORMS: Partial<Record<string, string>> = hanVariantFile;

/** Maps Korean, Russian and Chinese words to English or Japanese ones. */
const TRANSLATIONS: Partial<Record<string, string>> = translationFile;
const TRANSLATED_WORD = new RegExp(
  Object.keys(TRANSLATIONS)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

const STATION_WORD =
  /\b(?:station|stn|sta|eki|gare(?: de)?|estacion(?: de)?|stazione(?: di)?|bahnhof)\b|駅(?=$|[\s,(])/g;

const WORD_SYNONYMS = new Map([
  ['mount', ['mt']],
  ...['kuko', 'kuukou', 'aeroport', 'aeroporto', 'aeropuerto', 'flughafen'].map((word): [string, string[]] => [
    word,
    ['airport'],
  ]),
  ['t1', ['terminal', '1']],
  ['t2', ['terminal', '2']],
  ['t3', ['terminal', '3']],
]);

/** The distance from each hiragana to its katakana in Unicode. */
const KATAKANA_OFFSET = 0x60;

const CHOME_READINGS = ['it', 'ni', 'san', 'yon', 'go', 'roku', 'nana', 'hat', 'kyu'];
const CHOME_NUMERALS = '一二三四五六七八九';

/** Maps other romanisations to Hepburn, and a spelled-out block number to its digit: "sanchome" is "3-chome". */
const SPELLING_VARIANTS = new Map([
  ...Object.entries({ si: 'shi', zi: 'ji', sy: 'sh', ty: 'ch', zy: 'j', jy: 'j' }),
  ...CHOME_READINGS.map((reading, index) => [`${reading}chome`, `${index + 1}chome`] as const),
]);
const SPELLING_VARIANT = new RegExp([...SPELLING_VARIANTS.keys()].join('|'), 'g');

export const isAscii = (text: string) => !/[^ -~]/.test(text);

function translateWord(word: string): string {
  const translation = TRANSLATIONS[word] ?? word;
  return isAscii(translation) ? ` ${translation} ` : translation;
}

/** Discards case, width, accents and the differences between scripts that write the same name. */
function foldCharacters(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]|ー/g, '')
      .normalize('NFC')
      .toLowerCase()
      .replace(TRANSLATED_WORD, translateWord)
      .replace(/\p{Script=Han}/gu, (character) => JAPANESE_HAN_FORMS[character] ?? character)
      // Optional characters: 市ヶ谷 is 市谷, 関西国際空港 is 関西空港, and 京都市 is 京都.
      .replace(
        /(?<=\p{Script=Han})[ヶケがッツ](?=\p{Script=Han}|$)|国際(?=空港)|(?<=\p{Script=Han}{2})[市区県都府]$/gu,
        '',
      )
      .replace(/お茶/g, '御茶')
      .replace(/[1-9](?=丁目)/g, (digit) => CHOME_NUMERALS.charAt(Number(digit) - 1))
      .replace(/(?<=[a-z])(?=[\u3040-\u9fff])/g, ' ')
      .replace(/[\u3041-\u3096]/g, (hiragana) => String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET))
  );
}

/** Says whether `text` includes "Station" or a translation of it. */
export function hasStationWord(text: string): boolean {
  return foldCharacters(text).search(STATION_WORD) >= 0;
}

/** Splits `text` into words of folded characters, without punctuation or the word "Station". */
export function splitWords(text: string): string[] {
  return foldCharacters(text)
    .replace(STATION_WORD, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '')
    .flatMap((word) => WORD_SYNONYMS.get(word) ?? word);
}

/** Gives the usual romanisations of a name one spelling: long vowels, doubled letters, m or n, and "G09" or "G9". */
export function foldSpelling(text: string): string {
  return text
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/ou|oh(?=[^aeiouy])/g, 'o')
    .replace(/([a-z])(?:\1+|0(?=\d))/g, '$1')
    .replace(SPELLING_VARIANT, (spelling) => SPELLING_VARIANTS.get(spelling) ?? spelling);
}

/** Lists the folded spelling and, if it differs, the original: an unfinished "Nam" begins "namba" but not "nanba". */
export function listSpellings(text: string): string[] {
  const foldedText = foldSpelling(text);
  return foldedText === text ? [text] : [foldedText, text];
}
