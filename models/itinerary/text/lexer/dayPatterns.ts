import {
  ENGLISH_NUMBER,
  ENGLISH_ORDINAL,
  HAN_NUMBER,
  KOREAN_DAY_COUNT,
  KOREAN_ORDINAL,
  parseNumeral,
} from './numerals';
import { createGroup, createPattern, createTime, type Groups, NUMBER_END, RANGE_END, START, THROUGH } from './pattern';
import type { Meaning } from './types';

const { raw } = String;

/** From Sunday, the short forms in English, Japanese, Chinese and Korean. */
const WEEKDAYS = [
  'sun 日 天 일',
  'mon 月 一 월',
  'tue 火 二 화',
  'wed 水 三 수',
  'thu 木 四 목',
  'fri 金 五 금',
  'sat 土 六 토',
];

function readDayNumbers([text, first, last]: Groups): Meaning {
  const firstNumber = parseNumeral(first!);
  const lastNumber = parseNumeral(last ?? first!);
  const dayNumbers = lastNumber > firstNumber ? [firstNumber, lastNumber] : [firstNumber];
  const time = createTime(...dayNumbers.map((dayNumber) => ({ kind: 'day_number' as const, dayNumber })));
  return /night|[晚泊]/i.test(text!) ? { ...time, tags: ['time', 'overnight'] } : time;
}

function readWeekday([, name = '']: Groups): Meaning {
  const key = name.slice(0, 3).toLowerCase();
  return createTime({ kind: 'weekday', weekday: WEEKDAYS.findIndex((spellings) => spellings.includes(key)) });
}

const createDayNumberPattern = (source: string) => createPattern(source, readDayNumbers);
const createWeekdayPattern = (source: string) => createPattern(source, readWeekday);

const ENGLISH_DAY_NUMBER_PATTERNS = createGroup(
  /day|night|d[ -]?\d/i,
  [
    // "Day 1 - 3 temples" is not a range, so a range with spaces needs the plural or punctuation after it.
    raw`${START}(?:days|nights) ?(\d\d?)${THROUGH}(\d\d?)${RANGE_END}`,
    raw`${START}(?:day|d) ?(\d\d?)${THROUGH}(\d\d?)(?= ?[:(|)*]|$)${RANGE_END}`,
    // "Day 3", "Day one", "Day 1-3", but not "half day 2"
    raw`${START}(?<!\b(?:\d\d?|half|full|all|same|next|last|free|rest|per|the|a|one)[ -])day ?[#.-]?(${ENGLISH_NUMBER})(?!\d|[:/]\d\d)(?:[-–—~〜&+/](\d\d?)${RANGE_END})?`,
    // D3, D3-5
    raw`${START}d-?(\d\d?)(?![\da-z])(?:[-–—~〜&+](\d\d?)${RANGE_END})?`,
    // "Night 4" at the start of a clause
    raw`night(?<=(?:^\W{0,6}|, )night) (\d\d?)(?:[-–—~](\d\d?))?${NUMBER_END}`,
    raw`${START}(${ENGLISH_ORDINAL}) day\b(?! trip)`,
  ].map(createDayNumberPattern),
);

/** 第三天, 3日目, 3일차, 셋째 날, 이틀째. */
const CJK_DAY_NUMBER_PATTERNS = createGroup(
  /[第目차날째]/,
  [
    raw`第 ?(${HAN_NUMBER})(?:${THROUGH}第?(${HAN_NUMBER}))? ?[天日晚]`,
    raw`(?<!\d)(${HAN_NUMBER})(?:(?:${THROUGH}|[,・·])(${HAN_NUMBER}))? ?(?:[日泊]目(?![黑黒白])|일 ?차|일째)`,
    raw`(${KOREAN_ORDINAL})(?:째| ?번째)? ?날`,
    raw`(${KOREAN_DAY_COUNT})째`,
  ].map(createDayNumberPattern),
);

const RELATIVE_DAY_PATTERNS = createGroup(/day|morning|[+天日朝날]/i, [
  // A timetable's "06:15 (+1)".
  createPattern(raw`\+1(?<=[\0(] ?\+1)\b(?! ?n)`, () => ({
    tags: ['time', 'arrival'],
    references: [{ kind: 'next_day' }],
  })),
  createPattern('arrival day|初日|首日|抵[達达]日', () => createTime({ kind: 'day_number', dayNumber: 1 })),
  createPattern(raw`\b(?:(?:next|following) (?:day|morning)|day after)\b|[隔次翌][天日朝]|次の日|다음 ?날|이튿날`, () =>
    createTime({ kind: 'next_day' }),
  ),
  createPattern(raw`\b(?:last|final|departure) day\b|最[後后]一[天日]|最終日|마지막 ?날`, () =>
    createTime({ kind: 'last_day' }),
  ),
]);

export const ENGLISH_WEEKDAY_PATTERNS = createGroup(
  /\b(?:mon|tue|wed|thu|fri|sat|sun)/i,
  [
    raw`\b((?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri)\b`,
    // "Sat" and "sun" are English words too.
    raw`(?<!\b(?:the|we|i|some|of|rising|morning) )\b(sat|sun)\b(?![ -](?:route|plaza|hotel|beach|messe|sets?)\b)`,
  ].map(createWeekdayPattern),
);

export const CJK_WEEKDAY_PATTERNS = createGroup(
  /[一二三四五六日天月火水木金土월화수목금토일]/,
  [
    raw`(?:星期|禮拜|礼拜|[週周])([一二三四五六日天])`,
    raw`([月火水木金土日월화수목금토일])(?:曜日?|요일)`,
    // One character is a weekday in parentheses, or alone at the start of a line or after a date.
    raw`\(([一二三四五六日月火水木金土월화수목금토일])(?:・祝)?\)`,
    raw`([月火水木金土日월화수목금토일])(?<=(?:^|\0 ?).)(?=[\s:)|,]|$)`,
  ].map(createWeekdayPattern),
);

export const DAY_GROUPS = [RELATIVE_DAY_PATTERNS, ENGLISH_DAY_NUMBER_PATTERNS, CJK_DAY_NUMBER_PATTERNS];
