import { addIsoDays } from '@/utils/dates';

import { HAN_NUMBER, parseNumeral } from './numerals';
import {
  createGroup,
  createPattern,
  createTagPattern,
  createTime,
  MONTH_NAME,
  NUMBER_END,
  RANGE_END,
  START,
  THROUGH,
} from './pattern';
import type { Meaning, TimeReference } from './types';

const { raw } = String;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const SPREADSHEET_EPOCH = '1899-12-30';
const MINGUO_EPOCH_YEAR = 1911;

// Each of these has one capturing group.
const MONTH = `(${MONTH_NAME})`;
const DAY_OF_MONTH = raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = raw`(?:,? (20\d\d)(?!\d))?`;

const parseMonth = (name = '') => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const parseYear = (text: string | undefined) => (text === undefined ? undefined : 2000 + (Number(text) % 100));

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

export const DATE_PATTERNS = createGroup(/[\d月월]/, [
  // 2027-04-05, 2027. 4. 5, and in Korean 27.04.05
  createPattern(
    raw`(?<!\d)(20\d\d|[23]\d(?=\.\d\d\.\d\d\W{0,3}[가-힣]))[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)(?:T[\d:.]{5,12}Z?|[–~〜-](\d\d?)${RANGE_END})?`,
    ([, year, month, firstDay, lastDay]) => createDates(year, Number(month), firstDay, lastDay),
  ),
  // 116/4/5, in Taiwan's Minguo calendar
  createPattern(raw`(?<![\d,.-])(11[5-9]|12\d)([/.])(\d\d?)\2(\d\d?)(?!\d)`, ([, year, , month, day]) =>
    createDates(String(MINGUO_EPOCH_YEAR + Number(year)), Number(month), day),
  ),
  // A cell that holds 20270405, or a spreadsheet's serial number of a day from 2025 to 2036.
  createPattern(raw`^(?:(20[23]\d)(\d\d)(\d\d)|4[6-9]\d{3})(?=$|[\t,;])`, ([text, ...parts]) => {
    const [year, month, day] = parts[0] ? parts : addIsoDays(SPREADSHEET_EPOCH, Number(text)).split('-');
    return createDates(year, Number(month), day);
  }),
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
  // 3–6 April, 5th of April 2027, 5. April
  createPattern(
    raw`${START}(?<![:/]|(?:${MONTHS.join('|')}) )${DAY_OF_MONTH}(?:${THROUGH}${DAY_OF_MONTH})?(?: of|\.(?! \w+ \d\d?\b))? ${MONTH}${YEAR}`,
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
    raw`(?=\d)(?<=^\W{0,6}|\0\W{0,4}|\.\d\d?\.? ?[-–—~〜] ?|^[a-z]{3} |[^ -~] ?[,(]?)(\d\d?)\.(\d\d?)(?!\d|\.\d)(?:[-–—~〜](\d\d?)${RANGE_END})?(?:[号號]|日(?![\u4e00-\u9fff]))?`,
    ([, first, second, lastDay]) => createNumericDate(`${first}.${second}`, first, second, undefined, lastDay),
  ),
]);

/** These follow the patterns of durations, which take the numbers that count days. */
export const PARTIAL_DATE_PATTERNS = createGroup(new RegExp(raw`[\d月월]|${MONTHS.join('|')}`, 'i'), [
  ...[
    raw`${START}(\d\d?)(?:st|nd|rd|th)?${THROUGH}(?:the )?(\d\d?)(?:st|nd|rd|th)\b`,
    raw`${START}(\d\d?)(?:st|nd|rd|th)\b(?! (?:station|floor|time|trip|visit|century|class|night|week|stop|birthday|anniversary))`,
    raw`(?<=\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)? )(\d\d?)${RANGE_END}`,
    raw`(?<![\dA-Z])(\d\d?)[日号號일]?(?:${THROUGH}(\d\d?))?[日号號일](?![線线館馆車车券권遊游]|出口|月台| ?패스)`,
  ].map((source) => createPattern(source, ([, first, last]) => createDates(undefined, undefined, first, last))),
  createPattern(raw`(?<![a-z])(?!(?<!in |of )may (?!20))${MONTH}`, ([, month]) =>
    createTime({ kind: 'month', month: parseMonth(month) }),
  ),
  createPattern(raw`(?<!\d)(1[0-2]|0?[1-9]|十[一二]?|[一二三四五六七八九])[月월]`, ([, month]) =>
    createTime({ kind: 'month', month: parseNumeral(month!) }),
  ),
  // These years are those of an earlier trip.
  createTagPattern(raw`\bin 20(?:[01]\d|2[0-5])\b`, 'aside'),
  createPattern(raw`${START}(20[23]\d)(?!\d)[年년]?`, ([, year]) => createTime({ kind: 'year', year: Number(year) })),
]);
