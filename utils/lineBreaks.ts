import { getLanguage } from './languages';
import { memoizeByValue } from './lazy';

/** U+2060 has no width, and forbids a line break on either side of it. */
const WORD_JOINER = '\u2060';

/** A digit before a Han or Hangul character. Chinese and Korean put no space between a figure and its unit. */
const DIGIT_AND_SHORT_UNIT = '\\d[\\u4E00-\\u9FFF\\uAC00-\\uD7A3]';

const getUnitPattern = memoizeByValue((locale: string) => {
  const longUnits = getLanguage(locale).longUnits.map((unit) => `\\d?${unit}`);
  return new RegExp([...longUnits, DIGIT_AND_SHORT_UNIT].join('|'), 'g');
});

/** Prevents a line break between a figure and its unit, and inside the unit. */
export function joinUnits(text: string, locale: string): string {
  return text.replace(getUnitPattern(locale), (match) => [...match].join(WORD_JOINER));
}
