import { findStop, getChoiceId, listStops, parse } from './parsing';

const createTrip = (remark) => `Day 1: Tokyo\nDay 2: Ueno, ${remark}\nDay 3: Hiroshima`;
const TRIP_STOPS = ['1 tokyo', '2 ueno', '3 hiroshima'];

test.each([
  'Kobe beef',
  'Nagoya-style wings',
  'lunch at Osaka Ohsho',
  'buy Imabari bathrobes',
  'crab from Hokkaido',
  'take the Nara Line',
  'buy the Hakone Free Pass',
  'the Sakura, ¥1,200, 09:30',
  'skip Nikko',
  'skipping Nikko, Kobe and Nara',
  'Nikko is out',
  'Nikko (cancelled)',
  '~~Nikko~~',
  'we saw Nara last time',
  'pack for Kyoto tomorrow',
  'send the suitcases on to Kyoto',
  'change at Nagoya',
  'my cousin in Nagoya',
  'our friends in Yokohama recommend it',
  'the train calls at Nagoya and Kyoto',
  '橫濱就不住了',
  '橫濱的朋友推薦的店',
  '요코하마 사는 친구',
  'big bags off to Kanazawa',
  'buy the tickets to Sendai',
  'the train does not stop at Nagoya',
  'see the road that linked Kyoto and Nikko',
  '買去仙台的車票',
  '晚餐吃神戶牛',
  '奈良不去了',
  '直島週一休館所以沒排',
  '行李寄到京都',
  '松本清買藥妝',
  '저녁은 삿포로 라멘',
  '닛코는 포기',
  '요코하마는 시간 되면',
  '캐리어는 교토 호텔로 택배',
  '교통 이동',
  '夕食は熊本の馬刺し',
  '日光はなし',
  '名古屋で乗り換え',
])('"%s" adds no stop', (remark) => {
  expect(listStops(createTrip(remark))).toEqual(TRIP_STOPS);
});

test.each([
  "don't miss Nikko",
  'Nikko, skip the museum',
  'send the bags ahead and go to Nikko',
  'lunch in Nikko',
  'visit my cousin in Nikko',
  'my sister and I go to Nikko',
  'collect bags → Nikko',
])('"%s" is a stop', (remark) => {
  expect(listStops(createTrip(remark))).toContain('2 nikko');
});

test.each([
  'maybe Nikko',
  'Nikko if sunny',
  'Nikko depending on the weather',
  'my boss loved Nikko',
  'or Nikko',
  '如果有時間去日光',
  '시간 되면 닛코',
  '日光は未定',
])('"%s" is offered on its day, not added', (remark) => {
  const { stops, omissions } = parse(createTrip(remark));
  expect(stops).toHaveLength(TRIP_STOPS.length);
  expect(omissions).toMatchObject([{ reason: 'optional', candidates: [{ placeId: 'nikko' }], day: 2 }]);
});

test.each([
  ['a hotel is in the town that ends its name', 'Hotel Nikko Osaka, 2 nights', ['1 osaka']],
  [
    "an airport's city is not a stop",
    'Land at Osaka (KIX), train to Kyoto for 2 nights',
    ['1 kansai-airport', '1 kyoto'],
  ],
  ['Kansai is a region where nobody flies', 'Kansai trip: Kyoto 2 nights', ['1 kyoto']],
  [
    'Songshan is not Matsuyama',
    'D1 松山→羽田，住上野\nD2 羽田→松山',
    ['1 haneda-airport', '1 ueno', '2 haneda-airport'],
  ],
  ['a hyphen joins two names', 'Day 1 Tokyo\nDay 2 Tokyo-Kyoto', ['1 tokyo', '2 kyoto']],
  ['advice is not read', 'Day 1 Tokyo\nTip: Nikko is best in autumn\nDay 2 Kyoto', ['1 tokyo', '2 kyoto']],
])('%s', (_name, text, expected) => {
  expect(listStops(text)).toEqual(expected);
});

test.each([
  ['Yokohama', 'yokohama-chinatown'],
  ['Nagasaki', 'nagasaki-chinatown'],
])('Chinatown after %s is the one in that city', (city, id) => {
  expect(listStops(`Day 1: ${city}\nDay 2: Chinatown`)).toContain(`2 ${id}`);
});

test('a misspelled city is a stop to check', () => {
  expect(findStop('Tokyo 3 nights, Hiroshma 2 nights', 'hiroshima')).toMatchObject({
    day: 4,
    source: { name: 'Hiroshma' },
    doubt: { kind: 'misspelled' },
  });
});

test('a misspelled city is found after any number of unknown names', () => {
  const syllables = ['ka', 'ki', 'ku', 'ke', 'ko', 'ma'];
  const names = syllables.flatMap((first) => syllables.map((second) => `Wapuzo${first}${second}`));
  expect(findStop(`Tokyo → ${names.join(' → ')} → Hiroshma`, 'hiroshima')).toBeDefined();
});

describe('a name that is not covered', () => {
  const text = 'Tokyo 3 nights, Wakapuzo 2 nights, Kyoto 2 nights';

  test('is reported on its day', () => {
    expect(parse(text).omissions).toMatchObject([{ reason: 'unrecognized', source: { name: 'Wakapuzo' }, day: 4 }]);
  });

  test('keeps its nights', () => {
    expect(listStops(text)).toEqual(['1 tokyo', '6 kyoto']);
  });
});

test('a minor sight far from the trip is reported, not added', () => {
  const { stops, omissions } = parse('Day 1: Fukuoka\nDay 2: Nijo Market\nDay 3: Nagasaki');
  expect(stops.map(({ choice }) => getChoiceId(choice))).toEqual(['fukuoka', 'nagasaki']);
  expect(omissions).toMatchObject([{ reason: 'distant', candidates: [{ placeId: 'nijo-market' }] }]);
});

test.each(['Kochi, Ioki', '高知、伊尾木'])('"%s" visits a local station 35 km away', (day) => {
  expect(listStops(`Day 1: Takamatsu\nDay 2: ${day}`)).toContain('2 ioki');
});

test.each(['Kochi, Kabe', '高知、可部'])('"%s" reports a local station 150 km away', (day) => {
  expect(parse(`Day 1: Takamatsu\nDay 2: ${day}`).omissions).toMatchObject([{ reason: 'distant', day: 2 }]);
});

test('the places that a description compares are not stops', () => {
  const text =
    'Day 1: Tokyo\nDay 2: Matsumoto\nIts keep is a national treasure, as are Hikone and Inuyama.\nDay 3: Kyoto';
  expect(listStops(text)).toEqual(['1 tokyo', '2 matsumoto', '3 kyoto']);
});

test("a train's terminus is not a stop", () => {
  expect(listStops('Day 1: Tokyo\nDay 2: to Atami, Odoriko bound for Shimoda')).toEqual(['1 tokyo', '2 atami']);
});

test('a town far from both ends of the day is a stop if it lies on the way', () => {
  expect(listStops('Day 1: Tokyo\nDay 2: Ueno, lunch in Nagoya\nDay 3: Hiroshima')).toContain('2 nagoya');
});

test('a town before an unknown word is offered, not added', () => {
  expect(parse(createTrip('Nikko marathon')).omissions).toMatchObject([{ reason: 'incidental', day: 2 }]);
});

test('a sight in the closing remarks is offered', () => {
  const { omissions } = parse('Tokyo 3 nights\nKyoto 3 nights\n\nEveryone tells us to see Kinkakuji.');
  expect(omissions).toMatchObject([{ reason: 'optional', candidates: [{ placeId: 'kinkaku-ji' }], day: 5 }]);
});

test('a town in the closing remarks is offered beside the nearest stay', () => {
  const { omissions } = parse('Tokyo 3 nights\nKyoto 3 nights\n\nEveryone tells us to see Nara.');
  expect(omissions).toMatchObject([{ reason: 'optional', candidates: [{ placeId: 'nara' }], day: 5 }]);
});

test('a stop keeps its words as written', () => {
  expect(findStop('Day 1: train to KYŌTO, then dinner', 'kyoto').source).toEqual({
    before: 'Day 1: train to ',
    name: 'KYŌTO',
    after: ', then dinner',
  });
});

test.each(['1. Is day 2 too full?\n2. Should we add Kochi on day 3?', '1. 第2天會不會太趕？\n2. 第3天要加高知嗎？'])(
  'the questions %j add no stop',
  (questions) => {
    expect(listStops(`Tokyo 3 nights, Kyoto 2 nights\n\n${questions}`)).toEqual(['1 tokyo', '4 kyoto']);
  },
);

test('a place that is proposed for a date is a tentative stop on that date', () => {
  const stop = findStop('14 May Osaka\nHimeji on the 15th?\n16 May Kyoto', 'himeji');
  expect(stop).toMatchObject({ day: 2, doubt: { kind: 'tentative' } });
});

test.each(['간사이 11시 도착', '關西 11點半 抵達'])('the time of day in "%s" does not hide the arrival', (arrival) => {
  expect(listStops(`D1 ${arrival}, Kyoto\nD2 Nara`)[0]).toBe('1 kansai-airport');
});

test('a relative who is all that a day names is visited', () => {
  expect(listStops('Day 1: Tokyo\nDay 2: my cousin in Nagoya')).toContain('2 nagoya');
});

test('the weather decides only the day of a day trip', () => {
  expect(listStops('Tokyo 3 nights (day trip to Nikko, depending on the weather)')).toContain('2 nikko');
});

test('a sight that gives a view is visited', () => {
  expect(listStops('Day 1: Hakodate, night view from Mt Hakodate')).toContain('1 mt-hakodate');
});

test('a line that a page has wrapped continues its sentence', () => {
  const text = 'Day 1: Kyoto\nYour luggage will be sent ahead to\nTokyo.\nDay 2: Hakone';
  expect(listStops(text)).toEqual(['1 kyoto', '2 hakone']);
});

test('the sender above a copied message is not a place', () => {
  expect(listStops('小林 21:02\n5月1号 熊本\n小林 21:03\n5月3号 福冈')).toEqual(['1 kumamoto', '3 fukuoka']);
});

test("a day's second row is not its headline", () => {
  expect(listStops('21 Feb: to Toyama\n21 Feb: Kanazawa Maimon Sushi')).toEqual(['1 toyama']);
});
