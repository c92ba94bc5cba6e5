import { englishSearchContent } from '@/models/content/loader/survival';
import { removeSlots } from '@/utils/phraseSlots';

import type { SearchLanguage } from './types';

/** One syllable that ends in a single consonant. Its final "e" is significant: "fare" is not "far". */
const SHORT_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function rewriteText(text: string): string {
  return text
    .replace(/['’](?:ll|re|ve|d|s|m)\b/g, '')
    .replace(/\bcan not\b|\bnot able to\b|\bunable to\b/g, 'cannot')
    .replace(
      /\b(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten)[ -]?(?:(?:year|yr|month)s?[ -]old|yo)\b/g,
      'child',
    )
    .replace(/\b(?:12|[1-4])(?:[:.]\d\d)? ?am\b/g, 'midnight');
}

function removeSuffix(word: string): string {
  const singular = word.replace(/(?<=..)ie[sd]$/, 'y').replace(/(?<=..[^s])s$/, '');
  const stem = singular.replace(/(?<=[aeiouy].*)(?:ing|(?<!e)ed|e)$/, '');
  return stem !== singular && SHORT_STEM.test(stem) ? `${stem}e` : stem;
}

/** Also folds what people often misspell: doubled consonants, "ph", and the long vowels of romaji ("jiyuuseki"). */
function stemWord(word: string): string {
  return removeSuffix(word)
    .replace(/([b-df-hj-np-tv-z])\1/g, '$1')
    .replace(/ph/g, 'f')
    .replace(/([ou])u/g, '$1');
}

export const ENGLISH: SearchLanguage = { ...englishSearchContent, translateText: removeSlots, rewriteText, stemWord };
