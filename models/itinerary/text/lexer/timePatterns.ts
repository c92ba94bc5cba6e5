import {
  ENGLISH_NUMBER,
  ENGLISH_ORDINAL,
  HAN_NUMBER,
  KOREAN_DAY_COUNT,
  KOREAN_ORDINAL,
  parseNumeral,
} from './numerals';
import { createPattern, type Pattern } from './pattern';
import type { Meaning, TimeReference } from './types';

const { raw } = String;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
const WEEKDAYS = ['sun日天일', 'mon月一월', 'tue火二화', 'wed水三수', 'thu木四목', 'fri金五금', 'sat土六토'];

const START = raw`(?<![a-z\d])`;
const DAY_OF_MONTH = raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = raw`(?:,? (20\d\d)(?!\d))?`;
const THROUGH = raw` ?(?:[-–—~〜&+、至到]|to|and|through|thru|till|until) ?`;
/** Asserts that the number before it is not the start of a date, a time or a count. */
const NUMBER_END = raw`(?![\d月월]|[:/.]\d|[a-z]| ?(?:nights|nts|days|hours?|hrs?|min|[ap]m)\b|[晚泊박](?![上餐]))`;
const RANGE_END = raw`${NUMBER_END}(?! ?(?:night|day|${MONTHS.join('|')})\b| (?:january|february|march|april|june|july|august|sept|october|november|december))`;

const parseOptionalNumeral = (text: string | undefined) => (text === undefined ? undefined : parseNumeral(text));
const parseMonth = (name = '') => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const parseYear = (text: string | undefined) => (text === undefined ? undefined : 2000 + (Number(text) % 100));

const createTime = (...references: TimeReference[]): Meaning => ({ tags: ['time'], references });

function readDayNumbers([, first, last]: readonly (string | undefined)[]): Meaning {
  const firstNumber = parseNumeral(first!);
  const lastNumber = parseOptionalNumeral(last) ?? firstNumber;
  const dayNumbers = lastNumber > firstNumber ? [firstNumber, lastNumber] : [firstNumber];
  return createTime(...dayNumbers.map((dayNumber) => ({ kind: 'day_number' as const, dayNumber })));
}

/** The end of a range has no month of its own, so that "28–3" ends in the next month. */
function createDates(year?: string, month?: number, firstDay?: string, lastDay?: string): Meaning | null {
  const dayOfMonth = parseNumeral(firstDay!);
  if (dayOfMonth < 1 || dayOfMonth > 31 || (month !== undefined && (month < 1 || month > 12))) return null;
  return createTime({ kind: 'date', year: parseYear(year), month, dayOfMonth }, ...listRangeEnd(lastDay));
}

function listRangeEnd(lastDay: string | undefined): TimeReference[] {
  return lastDay === undefined ? [] : [{ kind: 'date', dayOfMonth: parseNumeral(lastDay) }];
}

function createNumericDate(text: string, first = '', second = '', year?: string, lastDay?: string): Meaning | null {
  const [month, dayOfMonth] = [Number(first), Number(second)];
  const isPossible = Math.min(month, dayOfMonth) >= 1 && Math.min(month, dayOfMonth) <= 12;
  if (!isPossible || Math.max(month, dayOfMonth) > 31) return null;
  return createTime(
    { kind: 'date', year: parseYear(year), month, dayOfMonth, ambiguousText: text },
    ...listRangeEnd(lastDay),
  );
}

function readWeekday([, name = '']: readonly (string | undefined)[]): Meaning {
  const key = name.slice(0, 3).toLowerCase();
  return createTime({ kind: 'weekday', weekday: WEEKDAYS.findIndex((spellings) => spellings.includes(key)) });
}

export const DAY_NUMBER_PATTERNS: readonly Pattern[] = [
  // "Day 1 - 3 temples" is not a range, so a range with spaces needs the plural or punctuation after it.
  raw`${START}(?:days|nights) ?(\d\d?)${THROUGH}(\d\d?)${RANGE_END}`,
  raw`${START}(?:day|d) ?(\d\d?)${THROUGH}(\d\d?)(?= ?[:(|)*]|$)${RANGE_END}`,
  raw`${START}(?<!(?:\d|half|full|all|same|next|last|free|rest|per|the|a|one)[ -])day ?[#.-]?(${ENGLISH_NUMBER})(?!\d|[:/]\d\d)(?:[-–—~〜&+/](\d\d?)${RANGE_END})?`,
  raw`${START}d-?(\d\d?)(?![\da-z])(?:[-–—~〜&+](\d\d?)${RANGE_END})?`,
  raw`(?<=^\W{0,6})night (\d\d?)(?:[-–—~](\d\d?))?${NUMBER_END}`,
  raw`${START}(${ENGLISH_ORDINAL}) day\b(?! trip)`,
  raw`第 ?(${HAN_NUMBER})(?:${THROUGH}第?(${HAN_NUMBER}))? ?[天日晚]`,
  raw`(?<!\d)(${HAN_NUMBER})(?:(?:${THROUGH}|[,・·])(${HAN_NUMBER}))? ?(?:日目|일 ?차|일째)`,
  raw`(${KOREAN_ORDINAL})(?:째| ?번째)? ?날`,
  raw`(${KOREAN_DAY_COUNT})째`,
].map((source) => createPattern(source, readDayNumbers));

export const RELATIVE_DAY_PATTERNS: readonly Pattern[] = [
  createPattern('初日|首日', () => createTime({ kind: 'day_number', dayNumber: 1 })),
  createPattern(raw`\b(?:(?:next|following) (?:day|morning)|day after)\b|[隔次翌][天日朝]|次の日|다음 ?날|이튿날`, () =>
    createTime({ kind: 'next_day' }),
  ),
  createPattern(raw`\b(?:last|final) day\b|最[後后]一[天日]|最終日|마지막 ?날`, () => createTime({ kind: 'last_day' })),
];

export const DATE_PATTERNS: readonly Pattern[] = [
  // 2027-04-05, 2027. 4. 5
  createPattern(
    raw`(?<!\d)(20\d\d)[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)(?:T[\d:.]{5,12}Z?|[–~〜-](\d\d?)${RANGE_END})?`,
    ([, year, month, firstDay, lastDay]) => createDates(year, Number(month), firstDay, lastDay),
  ),
  // 2027年4月5日, 4월 3일~6일
  createPattern(
    raw`(?<!\d)(?:((?:20)?\d\d) ?[年년] ?)?(${HAN_NUMBER}) ?[月월] ?(${HAN_NUMBER})(?![\d天泊박晚])(?: ?[日号號일])?(?:${THROUGH}(${HAN_NUMBER})${RANGE_END}(?![点點時시])[日号號일]?)?`,
    ([, year, month, firstDay, lastDay]) => createDates(year, parseNumeral(month!), firstDay, lastDay),
  ),
  // 13/02/2027, 5.4.27
  createPattern(raw`(?<![\d/.])(\d\d?)([-/.])(\d\d?)\2((?:20)?\d\d)(?!\d|[/.]\d)`, ([text, first, , second, year]) =>
    createNumericDate(text!, first, second, year),
  ),
  // 8-Mar-27, 08MAR
  createPattern(
    raw`${START}(\d\d?)([-/]?)${MONTH}(?:\2((?:20)?\d\d)(?![\d:]|-?[a-z]))?(?! \d\d?\b(?![:.]\d))`,
    ([, day, , month, year]) => createDates(year, parseMonth(month), day),
  ),
  // 3–6 April, 5th of April 2027
  createPattern(
    raw`${START}(?<![:/]|(?:${MONTHS.join('|')}) )${DAY_OF_MONTH}(?:${THROUGH}${DAY_OF_MONTH})?(?: of)? ${MONTH}${YEAR}`,
    ([, firstDay, lastDay, monthName, year]) => {
      const startsInPreviousMonth = Number(firstDay) > Number(lastDay);
      const month = startsInPreviousMonth ? parseMonth(monthName) - 1 || 12 : parseMonth(monthName);
      return createDates(year, month, firstDay, lastDay);
    },
  ),
  // April 5–10, 2027
  createPattern(
    raw`(?<![a-z])${MONTH}[.-]? ?(?:the )?${DAY_OF_MONTH}${NUMBER_END}(?:${THROUGH}${DAY_OF_MONTH}${RANGE_END})?${YEAR}`,
    ([, month, firstDay, lastDay, year]) => createDates(year, parseMonth(month), firstDay, lastDay),
  ),
  // 3-6/4
  createPattern(raw`(?<![\d/.])(\d\d?)[-–](\d\d?)/(\d\d?)(?![\d/])`, ([, firstDay, lastDay, month]) =>
    createDates(undefined, Number(month), firstDay, lastDay),
  ),
  // 4/5, 4/5-8
  createPattern(
    raw`(?<![\d/])(\d\d?)/(\d\d?)(?![\d/]| ?(?:day|hour|price)\b(?! trip))(?:[-–—~〜](\d\d?)${RANGE_END})?`,
    ([, first, second, lastDay]) => createNumericDate(`${first}/${second}`, first, second, undefined, lastDay),
  ),
  // 6.10 is a date at the start of a line, after another date, and in Chinese or Korean. Elsewhere it is a time.
  createPattern(
    raw`(?<=^\W{0,6}|\0\W{0,4}|\.\d\d?\.? ?[-–—~〜] ?|^[a-z]{3} |[^ -~] ?[,(]?)(\d\d?)\.(\d\d?)(?!\d|\.\d)(?:[-–—~〜](\d\d?)${RANGE_END})?[日号號]?`,
    ([, first, second, lastDay]) => createNumericDate(`${first}.${second}`, first, second, undefined, lastDay),
  ),
];

/** These follow the patterns of durations, which take the numbers that count days. */
export const PARTIAL_DATE_PATTERNS: readonly Pattern[] = [
  ...[
    raw`${START}(\d\d?)(?:st|nd|rd|th)?${THROUGH}(?:the )?(\d\d?)(?:st|nd|rd|th)\b`,
    raw`${START}(\d\d?)(?:st|nd|rd|th)\b(?! (?:station|floor|time|trip|visit|century|class|night|week|stop|birthday|anniversary))`,
    raw`(?<=\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)? )(\d\d?)${RANGE_END}`,
    raw`(?<![\dA-Z])(\d\d?)[日号號일]?(?:${THROUGH}(\d\d?))?[日号號일](?![線线館馆車车券권遊游]|出口|月台)`,
  ].map((source) => createPattern(source, ([, first, last]) => createDates(undefined, undefined, first, last))),
  createPattern(raw`(?<![a-z])(?!(?<!in |of )may (?!20))${MONTH}`, ([, month]) =>
    createTime({ kind: 'month', month: parseMonth(month) }),
  ),
  createPattern(raw`(?<!\d)(1[0-2]|0?[1-9]|十[一二]?|[一二三四五六七八九])[月월]`, ([, month]) =>
    createTime({ kind: 'month', month: parseNumeral(month!) }),
  ),
  createPattern(raw`${START}(20[23]\d)(?!\d)[年년]?`, ([, year]) => createTime({ kind: 'year', year: Number(year) })),
];

export const WEEKDAY_PATTERNS: readonly Pattern[] = [
  raw`\b((?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri)\b`,
  raw`(?<!\b(?:the|we|i|some|of|rising|morning|atami) )\b(sat|sun)\b(?![ -](?:route|plaza|hotel|beach|messe|sets?)\b)`,
  raw`(?:星期|禮拜|礼拜|[週周])([一二三四五六日天])`,
  raw`([月火水木金土日])曜日?`,
  raw`([월화수목금토일])요일`,
  // One character is a weekday in parentheses, or alone at the start of a line or after a date.
  raw`\(([一二三四五六日月火水木金土월화수목금토일])(?:・祝)?\)`,
  raw`(?<=^|\0 ?)([月火水木金土日월화수목금토일])(?=[ :)]|$)`,
].map((source) => createPattern(source, readWeekday));
