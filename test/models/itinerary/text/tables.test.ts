import { findStop, listStops } from './parsing';

const ROWS = [
  ['Date', 'Plan', 'Transport', 'Dinner', 'Sleep'],
  ['2027-04-13', 'Haneda', 'train', 'Sendai', 'Ueno'],
  ['2027-04-16', 'Oshino Hakkai', 'bus', '', 'Kawaguchiko'],
];
const STOPS = ['1 haneda-airport', '1 ueno', '4 kawaguchiko', '4 oshino-hakkai'];

const joinRows = (rows, delimiter, lineBreak = '\n') => rows.map((row) => row.join(delimiter)).join(lineBreak);

const COLUMNS = ROWS[0].map((_header, index) => ROWS.map((row) => row[index]));

test.each([
  ['tabs', joinRows(ROWS, '\t')],
  ['commas', joinRows(ROWS, ',')],
  ['semicolons, a byte order mark and CRLF', `\ufeff${joinRows(ROWS, ';', '\r\n')}`],
  ['Markdown', `| ${joinRows([ROWS[0], ROWS[0].map(() => ':--'), ...ROWS.slice(1)], ' | ', ' |\n| ')} |`],
  ['quoted cells', `"${joinRows(ROWS, '","', '"\n"')}"`],
  ['a title and empty rows', `Spring\n\n${joinRows(ROWS, ',', '\n,,,,\n')}`],
  ['a cell with a comma and a line break', joinRows(ROWS, ',').replace('Haneda', '"Haneda, 15:00\nSIM card"')],
  [
    'the date in the last column',
    joinRows(
      ROWS.map(([date, ...cells]) => [...cells, date]),
      '\t',
    ),
  ],
  ['its days in columns', joinRows(COLUMNS, '\t')],
  ['its days in columns, and commas', joinRows(COLUMNS, ',')],
  [
    'its days in columns, in Markdown',
    `|${joinRows([COLUMNS[0], ['-', '-', '-'], ...COLUMNS.slice(1)], '|', '|\n|')}|`,
  ],
])('reads a table with %s', (_name, text) => {
  expect(listStops(text)).toEqual(STOPS);
});

test("the transport column gives the mode of the row's move", () => {
  expect(findStop(joinRows(ROWS, '\t'), 'kawaguchiko')).toMatchObject({ role: 'stay', mode: 'bus' });
});

test.each([
  'Day 1\tDay 2\tDay 3\nTokyo\tHakone\tKyoto',
  'Day\t1\t2\t3\nWeekday\tMon\tTue\tWed\nCity\tTokyo\tHakone\tKyoto',
  '\t第一天\t第二天\t第三天\n住宿\t東京\t箱根\t京都',
  '구분\t1일차\t2일차\t3일차\n숙소\t도쿄\t하코네\t교토',
  '\t1日目\t2日目\t3日目\n宿\t東京\t箱根\t京都',
])('reads the days in the columns of %j', (text) => {
  expect(listStops(text)).toEqual(['1 tokyo', '2 hakone', '3 kyoto']);
});

test('a second row of days starts the next week', () => {
  const text = 'Day 1\tDay 2\tDay 3\nTokyo\tHakone\tKyoto\nDay 4\tDay 5\tDay 6\nOsaka\tHimeji\tOkayama';
  expect(listStops(text).slice(2)).toEqual(['3 kyoto', '4 osaka', '5 himeji', '6 okayama']);
});

test('a row without a date continues the day above it', () => {
  expect(listStops('Day,Plan\n1,Tokyo\n2,Ueno\n,Asakusa')).toEqual(['1 tokyo', '2 ueno', '2 asakusa']);
});

test('a column of nights gives the days', () => {
  expect(listStops('City\tNights\nTokyo\t3\nKyoto\t2')).toEqual(['1 tokyo', '4 kyoto']);
});

test('a line of text with the words of a header is not a header', () => {
  expect(listStops('Day 1, hotel in Ueno\nDay 2, to Kyoto')).toEqual(['1 ueno', '2 kyoto']);
});
