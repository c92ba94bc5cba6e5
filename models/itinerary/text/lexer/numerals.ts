const ENGLISH_CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const ENGLISH_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const KOREAN_ORDINALS = '첫 둘 셋 넷 다섯 여섯 일곱 여덟 아홉 열'.split(' ');
const KOREAN_DAY_COUNTS = '하루 이틀 사흘 나흘 닷새'.split(' ');
const HAN_DIGITS = [...'一二三四五六七八九'];

const VALUES = new Map<string, number>([
  ...[ENGLISH_CARDINALS, ENGLISH_ORDINALS, KOREAN_ORDINALS, KOREAN_DAY_COUNTS, HAN_DIGITS].flatMap((words) =>
    words.map((word, index) => [word, index + 1] as const),
  ),
  ...Object.entries({ a: 1, 'a couple of': 2, 兩: 2, 两: 2 }),
]);

export const DAYS_PER_WEEK = 7;

/** A number without a unit is a count of nights only up to this value. */
export const MAX_BARE_NIGHTS = 14;

// Sources of regular expressions, without capturing groups.
export const ENGLISH_NUMBER = String.raw`(?:\d\d?|(?:${ENGLISH_CARDINALS.join('|')})\b)`;
export const ENGLISH_ORDINAL = String.raw`(?:\d\d?(?:st|nd|rd|th)|${ENGLISH_ORDINALS.join('|')})`;
export const KOREAN_ORDINAL = `(?:${KOREAN_ORDINALS.join('|')})`;
export const KOREAN_DAY_COUNT = `(?:${KOREAN_DAY_COUNTS.join('|')})`;
export const HAN_NUMBER = String.raw`(?:\d\d?|[${HAN_DIGITS.join('')}十兩两]{1,3})`;

/** Returns the value of text that matches one of this module's patterns. */
export function parseNumeral(text: string): number {
  const digits = /\d+/.exec(text);
  if (digits) return Number(digits[0]);
  const [tens = '', units] = text.toLowerCase().split('十');
  if (units === undefined) return VALUES.get(tens) ?? VALUES.get(tens.charAt(0)) ?? 1;
  return (VALUES.get(tens) ?? 1) * 10 + (VALUES.get(units) ?? 0);
}
