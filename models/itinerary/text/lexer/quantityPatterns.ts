import { DAYS_PER_WEEK, ENGLISH_NUMBER, HAN_NUMBER, KOREAN_DAY_COUNT, parseNumeral } from './numerals';
import { createGroup, createPattern, createTagPattern, type Pattern } from './pattern';

const { raw } = String;

const AMOUNT = raw`\d{1,7}(?:[,.]\d{1,3}){0,2}`;
const UNIT = raw`(?:[ap]m|yen|jpy|usd|km|kg|hours?|hrs?|mins?|minutes)\b|日?[円圓]|日[元幣币]|[万萬만엔원倍]|[個个]?小[時时]|時間|시간|分[鐘钟]|公[里尺斤]`;
const COUNT = raw`(?<![a-z\d.])(${ENGLISH_NUMBER}|a couple of|a)(?:(?:[-–~]| or | to )\d\d?)?`;

function createDurationPattern(source: string, tag: 'nights' | 'days', factor = 1): Pattern {
  return createPattern(source, ([, count = '1']) => ({ tags: [tag], count: parseNumeral(count) * factor }));
}

/** These come first, so that no part of a time of day, a price or a measurement is read as a date. */
export const QUANTITY_PATTERNS = createGroup(
  /\d/,
  [
    raw`(?<![\d:T])\d\d?:\d\d(?::\d\d)?(?: ?[ap]m\b)?`,
    raw`(?<![a-z\d/.]|day )\d\d?(?:[點点時](?![間计計])|시(?=[에경쯤반]|[^가-힣]|$))(?: ?(?:[半반]|\d\d?[分분]))?`,
    raw`[¥￥$€£₩] ?${AMOUNT}k?`,
    raw`(?<![a-z\d/.]|day )${AMOUNT}(?:[hk]\b| ?(?:${UNIT}))`,
  ].map((source) => createTagPattern(source, 'quantity')),
);

/** "NH 212", "7C1691". Unlike the other patterns, it is case-sensitive. */
export const FLIGHT_NUMBER_PATTERNS = createGroup(/[A-Z]\d? ?\d\d/, [
  {
    regExp: /\b(?!AT|IN|OF|ON|TO|[DT]\d|\d[DN])(?:[A-Z][A-Z\d]|\d[A-Z]) ?\d{2,4}\b(?![/.-]\d)/g,
    read: () => ({ tags: ['quantity'] }),
  },
]);

const ENGLISH_DURATION_PATTERNS = createGroup(/\d ?[dn]|ni[gt]|nts?\b|sleep|day|week/i, [
  // 3 days 2 nights, 3D2N
  createDurationPattern(raw`(?<![a-z\d])\d\d? ?d(?:ays?)?[ ,/]{0,3}(\d\d?) ?n(?:ights?)?\b`, 'nights'),
  createDurationPattern(
    raw`${COUNT}[ -]?(?:(?:more|last|final|extra|full|single) )?(?:nights?|nites?|nts?|sleeps?)\b(?! (?:bus|train|market|view|out|tour|walk))`,
    'nights',
  ),
  createDurationPattern(raw`(?<![a-z\d])(\d\d?) ?n\b(?!['’])`, 'nights'),
  createDurationPattern(
    raw`(?<!half )${COUNT} (?:(?:more|full|whole) )?days?\b(?![ -](?:trips?|tours?|out|return)\b)`,
    'days',
  ),
  createDurationPattern(raw`(?<![a-z\d])(\d\d?)d(?:ays?)?\b`, 'days'),
  createDurationPattern(raw`${COUNT} weeks?\b`, 'days', DAYS_PER_WEEK),
]);

const CJK_NIGHT_COUNT_PATTERNS = createGroup(/[泊박夜晚밤]/, [
  // 三天兩夜, 2泊3日, 2박 3일
  createDurationPattern(raw`(?<!\d)${HAN_NUMBER} ?[天日] ?(${HAN_NUMBER}) ?[夜晚]`, 'nights'),
  createDurationPattern(raw`(?<!\d)(${HAN_NUMBER}) ?[連연]?[泊박](?: ?\d\d?[日일])?`, 'nights'),
  createDurationPattern(
    raw`(?<![\d週周期拜])(${HAN_NUMBER}) ?(?:[個个]晚上|晚(?![餐飯饭]|上(?!野|高地))|夜(?![景市行]))|하룻밤`,
    'nights',
  ),
]);

const CJK_DAY_COUNT_PATTERNS = createGroup(/[天日일]|하루|이틀|[사나]흘|닷새/, [
  createDurationPattern(
    raw`(?<![\d找抽挑選选排有中間间花留拿那這这])(${HAN_NUMBER}) ?(?:天(?![神守橋桥王滿满龍龙])|日間|일간)`,
    'days',
  ),
  createDurationPattern(raw`(?<!중 )(${KOREAN_DAY_COUNT})(?![카는]| ?종일)`, 'days'),
]);

export const NUMBER_PATTERNS = createGroup(/\d/, [
  createPattern(
    raw`(?<![a-z\d第]|terminal )[x×]?(\d\d?)(?: ?[-–~] ?(\d\d?)|[x×])?(?![a-z\d]|[,.]\d{3})`,
    ([, first, last]) => ({
      tags: ['number'],
      references: [first, last].flatMap((text) => (text ? { kind: 'day_number', dayNumber: parseNumeral(text) } : [])),
    }),
  ),
]);

export const DURATION_GROUPS = [ENGLISH_DURATION_PATTERNS, CJK_NIGHT_COUNT_PATTERNS, CJK_DAY_COUNT_PATTERNS];
