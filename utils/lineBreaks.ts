import { getLanguage } from './languages';
import { memoizeByValue } from './lazy';

const NO_BREAK_SPACE = '\u00A0';

/** U+2060 has no width, and forbids a line break on either side of it. */
const WORD_JOINER = '\u2060';

/** A line can break on either side of a Han or Hangul character. */
const UNSPACED_BREAK = /(?<=.)(?=[\u4E00-\uD7A3])|(?<=[\u4E00-\uD7A3])(?=.)/g;

/** The space before a separator, which would otherwise start a line. */
const BEFORE_SEPARATOR = ' (?=[·›])';

const TELEPHONE_NUMBER = '\\+\\d+(?: \\d+)+';

const getUnbrokenPattern = memoizeByValue(
  (locale: string) =>
    new RegExp([BEFORE_SEPARATOR, TELEPHONE_NUMBER, ...getLanguage(locale).unbrokenPatterns].join('|'), 'g'),
);

/** Forbids a line break inside each part of `text` that matches one of the language's `unbrokenPatterns`. */
export function restrictLineBreaks(text: string, locale: string): string {
  return text.replace(getUnbrokenPattern(locale), (match) =>
    match.replaceAll(' ', NO_BREAK_SPACE).replace(UNSPACED_BREAK, WORD_JOINER),
  );
}
