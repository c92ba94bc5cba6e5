import { listStops, parse } from './parsing';

test.each([
  ['2027-04-13', '2027-04-16'],
  ['2027. 4. 13.', '2027. 4. 16.'],
  ['13/04/2027', '16/04/2027'],
  ['116/4/13', '116.04.16'],
  ['4/13', '4/16'],
  ['4.13', '4.16'],
  ['13.4.', '16.4.'],
  ['13-Apr-27', '16-Apr-27'],
  ['13APR', '16APR'],
  ['13. April', '16. April'],
  ['Tuesday 13th of April', 'Friday 16th'],
  ['April 13, 2027', 'Apr. 16'],
  ['Tue 13 Apr', 'Fri'],
  ['4/13 (二)', '4/16 (五)'],
  ['４月１３日', '１６日'],
  ['四月十三號', '四月十六號'],
  ['4월 13일', '금요일'],
  ['46490\t', '46493\t'],
  ['20270413\t', '20270416\t'],
])('reads the dates %s and %s', (first, second) => {
  const text = `${first} Tokyo\n${second} Kyoto`;
  expect(parse(text).startDate).toEqual({ kind: 'known', date: '2027-04-13' });
  expect(listStops(text)).toEqual(['1 tokyo', '4 kyoto']);
});

test.each(['Apr 13–16', '13–16 April', '4/13-4/16', '4/13-16', '13-16/4', '4月13日至16日', '4월 13일~16일'])(
  'reads %s as three nights',
  (range) => {
    expect(parse(`${range} Tokyo\nApril 16 Narita`).stops[0]).toMatchObject({ day: 1, role: 'stay', nights: 3 });
  },
);

test.each([
  ['Day 1', 'Day 3'],
  ['DAY 01', 'DAY 03'],
  ['Day one', 'Day three'],
  ['D1', 'D3'],
  ['Days 1–2', 'Days 3–4'],
  ['1st day', '3rd day'],
  ['1.', '3.'],
  ['第一天', '第三天'],
  ['初日', '3日目'],
  ['1일차', '3일차'],
  ['첫날', '셋째 날'],
  ['Sat', 'Mon'],
  ['週六', '週一'],
])('counts days from %s to %s without a start date', (first, second) => {
  const text = `${first} Tokyo\n${second} Kyoto`;
  expect(parse(text).startDate).toEqual({ kind: 'absent' });
  expect(listStops(text)).toEqual(['1 tokyo', '3 kyoto']);
});

test.each([
  ['a day number before a month is not a date', 'Day 3 Apr 5: Tokyo', '2027-04-05'],
  ['a date that has passed is in the next year', 'Jan 2: Tokyo', '2028-01-02'],
  ['a trip that has just started stays in this year', 'Jan 7: Tokyo\nJan 10: Kyoto\nJan 13: Osaka', '2027-01-07'],
  ['a trip can cross the new year', 'Dec 30: Tokyo\nJan 2: Kyoto', '2027-12-30'],
  ['a year in the title applies to the days', 'Japan 2028\nMay 3: Tokyo\nMay 6: Kyoto', '2028-05-03'],
  ['the introduction gives the date of day 1', 'We land on 3 May.\n\nDay 1: Tokyo\nDay 2: Kyoto', '2027-05-03'],
  ['the day of the flight out is not day 1', 'May 2: London → Haneda\nMay 3: land, Ueno', '2027-05-03'],
  ['an overnight flight lands on the next day', 'May 2: overnight flight to Tokyo\nMay 3: Ueno', '2027-05-03'],
  ['the flight out can have a line of its own', 'May 2\nSydney → Singapore\nMay 3\nHaneda, Ueno', '2027-05-03'],
  ['in prose, the trip starts at its airport', 'We leave Sydney on 2 May and get to Haneda on the 3rd', '2027-05-03'],
  [
    'a flight number does not hide the date',
    'NH 212 02MAY LONDON - HANEDA (+1)\nNH 211 09MAY HANEDA - LONDON',
    '2027-05-03',
  ],
  ['a ticket sale weeks before is not day 1', 'April 10: Ghibli tickets\nMay 3: Tokyo\nMay 6: Kyoto', '2027-05-03'],
  ['a month heading dates numbers with weekdays', 'MAY\n3 Mon: Tokyo\n4 Tue: Kyoto', '2027-05-03'],
  ['"+1" is an arrival on the next day', 'May 2: LAX → HND 05:00 (+1)\nMay 5: Kyoto', '2027-05-03'],
  [
    'a booking deadline is not a travel date',
    'Free cancellation until 1 May\nMay 13: Tokyo\nMay 16: Kyoto',
    '2027-05-13',
  ],
  ["a message's timestamp is not a travel date", '[02/01/2027, 18:22:10] Sam: Tokyo on 13 May', '2027-05-13'],
  ['consecutive days decide that the month is first', '4/5 Tokyo\n4/6 Kyoto', '2027-04-05'],
  ['consecutive days decide that the day is first', '4/5 Tokyo\n5/5 Kyoto', '2027-05-04'],
  ['a weekday decides the order', 'Tue 4/5 Tokyo', '2027-05-04'],
  ['Chinese puts the month first', '4/5 東京住三晚', '2027-04-05'],
  ['a date that reads the same both ways is not ambiguous', '5/5 Tokyo', '2027-05-05'],
])('%s', (_name, text, date) => {
  expect(parse(text).startDate).toEqual({ kind: 'known', date });
});

describe('a date that nothing decides', () => {
  const text = 'Arrive 4/5, Tokyo 3 nights, Kyoto 2 nights';

  test('gives both readings', () => {
    expect(parse(text).startDate).toEqual({
      kind: 'ambiguous',
      text: '4/5',
      dates: { month_first: '2027-04-05', day_first: '2027-05-04' },
    });
  });

  test("follows the traveller's answer", () => {
    expect(parse(text, { dateOrder: 'day_first' }).startDate).toEqual({ kind: 'known', date: '2027-05-04' });
  });
});

test('an impossible date gives no start date', () => {
  expect(parse('February 30: Tokyo').startDate).toEqual({ kind: 'absent' });
});

test('"Sun Route Hotel" is not Sunday', () => {
  expect(listStops('Friday Haneda, Sun Route Hotel in Shinjuku. Saturday Kyoto').at(-1)).toBe('2 kyoto');
});

test.each([', ', '\n'])('a bare number after a date and %j is a later day of that month', (separator) => {
  expect(listStops(`Apr 17 Hiroshima${separator}18 Miyajima\nApr 19 Osaka`)).toEqual([
    '1 hiroshima',
    '2 miyajima',
    '3 osaka',
  ]);
});

test.each([
  ['4.13东京\n4.14日光', '2 nikko'],
  ['4月13日东京\n4月14日目黑川', '2 meguro-river'],
])('the date in %j leaves the name after it whole', (text, expected) => {
  expect(listStops(text)).toContain(expected);
});

test.each(['Buy Ghibli tickets on 10 March!', '3/10 記得搶吉卜力門票', '3월 10일 지브리 티켓 예매'])(
  '"%s" gives no start date',
  (errand) => {
    expect(parse(`Day 1: Tokyo\nDay 2: Kyoto\n${errand}`).startDate).toEqual({ kind: 'absent' });
  },
);

const listLines = (labels) =>
  ['Tokyo', 'Kyoto', 'Hiroshima'].map((town, index) => `${labels[index]} ${town}`).join('\n');

test.each([
  ['0429', '0501', '0503'],
  ['04-29', '05-01', '05-03'],
  ['29-4', '1-5', '3-5'],
])('%s, %s and %s are dates', (...labels) => {
  expect(parse(listLines(labels)).startDate).toEqual({ kind: 'known', date: '2027-04-29' });
  expect(listStops(listLines(labels))).toEqual(['1 tokyo', '3 kyoto', '5 hiroshima']);
});

test.each([
  ['0815', '1030', '1215'],
  ['1-3', '4-6', '7-9'],
])('%s, %s and %s are not dates', (...labels) => {
  expect(parse(listLines(labels)).startDate).toEqual({ kind: 'absent' });
});

test.each(['約 2.5 小時', '约 1.2 万元'])('the quantity "%s" is not a date', (quantity) => {
  expect(parse(`D1 東京\nD2 京都，${quantity}`).startDate).toEqual({ kind: 'absent' });
});
