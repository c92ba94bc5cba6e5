import { toRomaji } from 'wanakana';

import { hangulSyllables } from '@/models/content/loader/search';

import { foldText } from './normalize';

const JR_READING = 'じぇいあーる';

/** A kana with the small kana that modifies it. */
const SYLLABLE = /.[ぁぃぅぇぉゃゅょ]?/g;

/** A syllable that ends in o or u, then the vowels that may only lengthen it. */
const LONG_VOWEL = /[おこごそぞとどのほぼぽもよょろ][うお]+|[うくぐすずつづぬふぶぷむゆゅる]う+/g;

/** Conjoining initials: ㅋ, ㅌ and ㅊ are ㄱ, ㄷ and ㅈ at the start of a name. */
const PLAIN_INITIALS: Partial<Record<string, string>> = { '\u110f': '\u1100', '\u1110': '\u1103', '\u110e': '\u110c' };

/** Hangul does not mark a long vowel. A vowel that `nameEn` spells out starts a new word, as in Maru-no-uchi. */
function removeLongVowels(reading: string, nameEn: string): string {
  const romanisation = foldText(nameEn);
  const hasVowelPair = /ou|oo|uu/.test(romanisation);
  // Iidabashi and Niigata have a long i. In Kii, each i is a word of its own.
  const shortenedReading = /\bii|nii/i.test(nameEn) ? reading.replace(/([いに])い/, '$1') : reading;
  return shortenedReading.replace(/ー/g, '').replace(LONG_VOWEL, (kana) => {
    const pair = kana.charAt(0) + kana.slice(-1);
    return hasVowelPair && romanisation.includes(toRomaji(pair)) ? pair : kana.charAt(0);
  });
}

function transcribeSyllable(syllable: string): string {
  return hangulSyllables[syllable] ?? [...syllable].map((kana) => hangulSyllables[kana] ?? kana).join('');
}

/** Transcribes a hiragana `reading` by South Korea's standard orthography for Japanese: とうきょう is 도쿄. */
export function transcribeToHangul(reading: string, nameEn: string): string {
  if (reading.startsWith(JR_READING)) return `JR ${transcribeToHangul(reading.slice(JR_READING.length), nameEn)}`;
  const letters = removeLongVowels(reading, nameEn).replace(SYLLABLE, transcribeSyllable).normalize('NFD');
  const initial = letters.charAt(0);
  return ((PLAIN_INITIALS[initial] ?? initial) + letters.slice(1)).normalize('NFC');
}
