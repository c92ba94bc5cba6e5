import { getChoiceId, listStops, parse } from './parsing';

const listStays = (text) =>
  parse(text)
    .stops.filter(({ role }) => role === 'stay')
    .map(({ day, choice }) => `${day} ${getChoiceId(choice)}`);

test.each([
  'Tokyo 3 nights, overnight in Hakone, Kyoto 3 nights',
  'After 3 nights in Tokyo we go to Hakone for the night, then three more in Kyoto',
  '3 nights tokyo / 1 hakone / 3 kyoto',
  'tokyo three nights, hakone one, kyoto three',
  '3 in Tokyo, 1 at a ryokan in Hakone, Kyoto next for 3',
  'Tokyo, Apr 13-16. Ueno once.\nHakone, Apr 16-17. Lake Ashi.\nKyoto, Apr 17-20. Gion twice.',
  '3x Tokyo, 1x Hakone, 3x Kyoto',
  'Tokyo – three nights. Hakone – one. Kyoto – three.',
  '7 nights: Tokyo (3), Hakone (1), Kyoto (3)',
  'Tokyo 3 nights, Hakone 1 night, Kyoto/Nara 3 nights',
  'Tokyo 3 nights, Hakone 1, Kyoto (Nara day trip) 3',
  'Tokyo 3 nights, Hakone 1, Kyotto 3',
  'Tokyo\n3 nights\nHakone\n1 night\nKyoto\n3 nights',
  'Tokyo\nApr 13 - 16\nHakone\nApr 16 - 17\nKyoto\nApr 17 - 20',
  'Tokyo\nTokyo\nTokyo\nHakone\nKyoto\nKyoto',
  'Tokyo 13-16 April, Hakone 16-17, Kyoto 17-20',
  'April 13 - Tokyo\n16 - Hakone\n17 - Kyoto',
  'Tokyo days 1-3, Hakone day 4, Kyoto days 5-7',
  'Tokyo from April 13 to 16, Hakone until the 17th and Kyoto until the 20th',
  'Tokyo:\nDay 1 Ueno\nDay 2 Ginza\nDay 3 rest\nHakone:\nDay 1 lake\nKyoto:\nDay 1 temples',
  'TOKYO\n13/4 museums\nHAKONE\n16/4 onsen\nKYOTO\n17/4 temples',
  'City,Days\nTokyo,3\nHakone,1\nKyoto,3',
  'City\tArrive\tDepart\nTokyo\t13 Apr\t16 Apr\nHakone\t16 Apr\t17 Apr\nKyoto\t17 Apr\t20 Apr',
  '前三晚住東京，第四晚箱根，後面三晚京都',
  '東京住3晚，第二天去鎌倉，再到箱根住1晚，京都3晚',
  '4/13-16東京，16-17箱根，17-20京都',
  '도쿄 3일 하코네 1일 교토 3일',
  '총 7박 8일이고 도쿄 3박, 하코네 1박, 교토 3박',
  '1泊目〜3泊目 東京\n4泊目 箱根\n5泊目 京都',
])('%j stays in Tokyo, from day 4 in Hakone and from day 5 in Kyoto', (text) => {
  expect(listStays(text)).toEqual(['1 tokyo', '4 hakone', '5 kyoto']);
});

test.each([
  'Flying into Narita on April 13th and out of KIX on the 18th.',
  'Arrive: NRT 13 April\nDepart: KIX 18 April',
  '去程 4/13 桃園→成田\n回程 4/18 關西→桃園',
  'In NRT, out KIX.',
  '나리타 IN 간사이 OUT',
])('the stays after the flights %j are counted from the arrival', (flights) => {
  expect(listStops(`${flights}\nTokyo 3 nights, Kyoto 2 nights`)).toEqual([
    '1 narita-airport',
    '1 tokyo',
    '4 kyoto',
    '6 kansai-airport',
  ]);
});

test('a hotel that only the introduction names is the base of every day', () => {
  expect(listStays('We stay in Hakata throughout.\n\nDay 1: Tenjin\nDay 2: Nagasaki\nDay 3: Kumamoto')).toEqual([
    '1 hakata',
  ]);
});

test.each([
  ['a region', 'Tokyo 3 nights, Kyushu 5 nights, Osaka 2', ['1 tokyo', '4 kyushu', '9 osaka']],
  [
    'the towns of a region',
    'Tokyo 3 nights, Kyushu 5 nights (Fukuoka 2, Beppu 3)',
    ['1 tokyo', '4 fukuoka', '6 beppu'],
  ],
  ['an island beyond the network', 'Naha 2 nights, Ishigaki 3 nights', ['1 naha', '3 ishigaki-island']],
  [
    'a town as long as the others together',
    'Tokyo 4 nights\nKyoto 2 nights\nOsaka 2 nights',
    ['1 tokyo', '5 kyoto', '7 osaka'],
  ],
  ['the district of a hotel', 'Osaka (Namba) 2n\nKoyasan 1n', ['1 namba', '3 mt-koya']],
  ['a last city without nights', 'Sendai 2 nights, Nikko 1, Tokyo the rest', ['1 sendai', '3 nikko', '4 tokyo']],
])('a list of stays keeps %s', (_name, text, expected) => {
  expect(listStays(text)).toEqual(expected);
});
