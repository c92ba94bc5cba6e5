import { findStop, getChoiceId, listStops, parse } from './parsing';

const listRoles = (text) => parse(text).stops.map(({ choice, role }) => `${role} ${getChoiceId(choice)}`);

test.each([
  'Tokyo 3 nights, Kyoto 2 nights',
  '3 nights in Tokyo then two in Kyoto',
  'Tokyo (3N) → Kyoto (2N)',
  'Tokyo x3, Kyoto x2',
  '3 nights Tokyo, 2 Kyoto',
  'Tokyo: 3 days\nKyoto: 2 days',
  '東京住三晚，京都兩晚',
  '도쿄 3박 교토 2박',
  '東京3泊→京都2泊',
])('counts the nights of "%s"', (text) => {
  expect(parse(text).stops).toMatchObject([
    { choice: { placeId: 'tokyo' }, day: 1, role: 'stay', nights: 3, doubt: null },
    { choice: { placeId: 'kyoto' }, day: 4, role: 'stay', nights: 2, doubt: null },
  ]);
});

test.each([
  ['a stated day trip', 'Day trip to Nikko', 'Kyoto', 'visit'],
  ['a two-way arrow', 'Tokyo ↔ Nikko', 'Kyoto', 'visit'],
  ['a next day that leaves from the base', 'Nikko', 'Tokyo → Kyoto', 'visit'],
  ['a stated night', 'Nikko, ryokan', 'Asakusa', 'stay'],
  ['a next day in the same town', 'Nikko', 'Kegon Falls', 'stay'],
  ['a return on the next day', 'Nikko', 'back to Tokyo', 'stay'],
])('%s decides whether one sleeps there', (_name, secondDay, thirdDay, role) => {
  expect(findStop(`Day 1: Tokyo\nDay 2: ${secondDay}\nDay 3: ${thirdDay}`, 'nikko')).toMatchObject({
    role,
    doubt: null,
  });
});

test('a guessed day trip is flagged, and the way back is kept', () => {
  const text = 'Day 1: Tokyo\nDay 2: Nikko\nDay 3: Tokyo';
  expect(findStop(text, 'nikko').doubt).toEqual({ kind: 'role_assumed' });
  expect(listRoles(text)).toEqual(['stay tokyo', 'visit nikko', 'stay tokyo']);
});

test('sights in another city imply a stay there', () => {
  expect(findStop('Day 1: Tokyo\nDay 2: Kinkakuji\nDay 3: Fushimi Inari', 'kyoto')).toMatchObject({
    day: 2,
    role: 'stay',
    source: { name: 'Kinkakuji' },
    doubt: { kind: 'implied' },
  });
});

test('"fly home" implies the airport of arrival', () => {
  expect(parse('Day 1: Narita, hotel in Ueno\nDay 4: fly home').stops.at(-1)).toMatchObject({
    choice: { placeId: 'narita-airport' },
    day: 4,
    role: 'end',
    doubt: { kind: 'implied' },
  });
});

test('landing in a city implies its airport', () => {
  expect(parse('Land in Sapporo\nSapporo 3 nights\nHakodate 2 nights').stops[0]).toMatchObject({
    choice: { placeId: 'new-chitose-airport' },
    role: 'start',
    doubt: { kind: 'implied' },
  });
});

test.each([
  [
    'Day 1: land in Osaka, train to Kyoto\nDay 4: fly home from Osaka',
    ['1 kansai-airport', '1 kyoto', '4 kansai-airport'],
  ],
  ['Day 1: land in Fukuoka\nDay 3: Hiroshima 2 nights', ['1 fukuoka-airport', '1 fukuoka', '3 hiroshima']],
  ['Day 1: arrive in Sapporo\nDay 3: Hakodate 2 nights', ['1 sapporo', '3 hakodate']],
])('%j has an airport only where a flight is stated', (text, expected) => {
  expect(listStops(text)).toEqual(expected);
});

test('"fly home" implies no airport that is far away', () => {
  expect(listStops('Day 1: Narita, hotel in Ueno\nDay 2: Kyoto\nDay 4: fly home').at(-1)).toBe('2 kyoto');
});

test('airports in the introduction become the ends of the trip', () => {
  expect(listRoles('Flying into Narita, out of KIX. Tokyo 3 nights, Kyoto 2 nights')).toEqual([
    'start narita-airport',
    'stay tokyo',
    'stay kyoto',
    'end kansai-airport',
  ]);
});

test('a stop on the way precedes the stay that is written before it', () => {
  expect(listRoles('Day 1: Hiroshima\nDay 2: Osaka (2 nights), stopping at Himeji')).toEqual([
    'stay hiroshima',
    'visit himeji',
    'stay osaka',
  ]);
});

test('sights that are written before the hotel precede it', () => {
  expect(listRoles('Day 1: Haneda, Tokyo Tower, hotel in Ueno')).toEqual([
    'start haneda-airport',
    'visit tokyo-tower',
    'stay ueno',
  ]);
});

test('undated day trips take a full day of the stay each', () => {
  expect(parse('Kyoto 4 nights (day trips to Nara and Himeji)').stops.slice(1)).toMatchObject([
    { day: 2, role: 'visit', doubt: { kind: 'day_assumed' } },
    { day: 3, role: 'visit', doubt: { kind: 'day_assumed' } },
  ]);
});

test('a route without days gets two nights a town, flagged', () => {
  expect(parse('Tokyo → Hakone → Kyoto').stops.slice(1)).toMatchObject([
    { day: 3, doubt: { kind: 'day_assumed' } },
    { day: 5, doubt: { kind: 'day_assumed' } },
  ]);
});

test('a last stay of unknown length has no nights', () => {
  expect(findStop('Day 1: Tokyo\nDay 4: to Kyoto', 'kyoto')).toMatchObject({ role: 'stay', nights: null });
});

test('a region that one flies to is a stay', () => {
  expect(findStop('Oct 20: Hiroshima\nOct 22: fly to Okinawa\nOct 25: fly home from Naha', 'okinawa')).toMatchObject({
    role: 'stay',
    nights: 3,
    mode: 'flight',
  });
});

test.each([
  ['night bus Osaka → Fukuoka', 'bus'],
  ['to Fukuoka by ferry', 'ferry'],
  ['Fukuoka (rental car)', 'car'],
  ['fly to Fukuoka', 'flight'],
  ['搭巴士去福岡', 'bus'],
  ['페리로 후쿠오카', 'ferry'],
  ['飛行機で福岡へ', 'flight'],
  ['shinkansen to Fukuoka, bus to the hotel', null],
  ['to Fukuoka, car 7', null],
  ['to Fukuoka, evening flight', null],
])('"%s" has the mode %s', (words, mode) => {
  expect(findStop(`Day 1: Osaka\nDay 2: ${words}`, 'fukuoka').mode).toBe(mode);
});

test('two distant airports imply a flight', () => {
  expect(findStop('Day 1: Osaka\nDay 2: Itami → New Chitose → Sapporo', 'new-chitose-airport').mode).toBe('flight');
});

test('a route that stops counting nights goes on, and does not return', () => {
  expect(listRoles('Tokyo 3 nights, Hakone, Kyoto')).toEqual(['stay tokyo', 'stay hakone', 'stay kyoto']);
});

test('the last day keeps its details when no other day has any', () => {
  expect(listStops('Day 1: Tokyo\nDay 2: Kyoto\n- Gion')).toEqual(['1 tokyo', '2 kyoto', '2 gion']);
});

test.each([
  ['Tokyo 6 nights, day trips to Nikko, Mt Fuji and Kamakura', true],
  ['Tokyo 6 nights, day trip to Hakone, Mt Fuji views', false],
  ['Tokyo 6 nights, day trip to Hakone (Lake Ashi, Mt Fuji)', false],
])('%j visits Mt Fuji: %s', (text, expected) => {
  expect(findStop(text, 'mt-fuji') !== undefined).toBe(expected);
});

test.each([
  'Tokyo 3 nights, night bus to Kyoto, Kyoto 2 nights, Osaka 1 night',
  'Tokyo 3 nights, then the overnight bus to Kyoto (2 nights), Osaka 1 night',
  '東京3晚，搭夜巴去京都住2晚，大阪1晚',
  '도쿄 3박, 야간버스로 교토 2박, 오사카 1박',
  '東京3泊、夜行バスで京都2泊、大阪1泊',
])('"%s" leaves on day 4, and counts the night on board', (text) => {
  expect(findStop(text, 'kyoto')).toMatchObject({ day: 4, mode: 'bus' });
  expect(findStop(text, 'osaka').day).toBe(7);
});

test('a night bus ends where the next day starts', () => {
  const text = 'Day 1: Ueno, then the night bus from Shinjuku\nDay 2: Kyoto';
  expect(parse(text).stops.filter(({ mode }) => mode)).toMatchObject([{ choice: { placeId: 'kyoto' }, mode: 'bus' }]);
});

test.each(['From Tokyo we will also see Nikko', 'One of the Tokyo days is Nikko', '東京期間會去日光'])(
  '"%s" is a day trip from the earlier stay',
  (remark) => {
    expect(listStops(`Tokyo 4 nights, Kyoto 3 nights. ${remark}`)).toEqual(['1 tokyo', '2 nikko', '5 kyoto']);
  },
);
