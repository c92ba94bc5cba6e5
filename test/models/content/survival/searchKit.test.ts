import * as fc from 'fast-check';

import { fillStationSlot, listCategories, listSignGroups, searchKit } from '@/models/content/survival';

const NO_MATCHES = { guides: [], phrases: [], signs: [] };

test.each([
  ['lost ticket', 'lost-paper-ticket'],
  ['lost tiket', 'lost-paper-ticket'],
  ['lost JR pass', 'lost-rail-pass'],
  ['lost kid', 'separated-from-child'],
  ['suica not working', 'gate-closed'],
  ['forgot my backpack', 'left-on-train'],
  ['big suitcase', 'oversized-baggage'],
  ['train canceled', 'train-delayed'],
  ['ambulence', 'call-ambulance'],
  ["can't breathe", 'call-ambulance'],
  ['earthq', 'earthquake'],
])('"%s" ranks the guide %s first', (query, guideId) => {
  expect(searchKit(query).guides[0].id).toBe(guideId);
});

test.each([
  ['Where is the restroom?', 'where-toilet'],
  ['bathr', 'where-toilet'],
  ['elevater', 'where-lift'],
  ['gate won’t open', 'gate-will-not-open'],
  ['arigatou', 'thank-you'],
  ['how much', 'how-much'],
  ['救急車', 'call-ambulance'],
])('"%s" ranks the phrase %s first', (query, phraseId) => {
  expect(searchKit(query).phrases[0].id).toBe(phraseId);
});

test.each([
  ['jiyūseki', '自由席'],
  ['jiyuuseki', '自由席'],
  ['jiyuseki', '自由席'],
  ['自由席', '自由席'],
  ['3番線', '番線'],
  ['ﾁｬｰｼﾞ', 'チャージ'],
])('"%s" ranks the sign %s first', (query, expectedSign) => {
  expect(searchKit(query).signs[0].ja).toBe(expectedSign);
});

test.each(['  Lost   Ticket ', 'ＬＯＳＴ　ＴＩＣＫＥＴ', 'I’ve lost my tickets!', 'lost tic'])(
  '"%s" gives the same result as "lost ticket"',
  (query) => {
    expect(searchKit(query)).toEqual(searchKit('lost ticket'));
  },
);

test.each(['', '???', 'asdfgh', 'sushi', '寿司', 'constructor'])('"%s" has no match', (query) => {
  expect(searchKit(query)).toEqual(NO_MATCHES);
});

test('every guide is found by its title', () => {
  const guides = listCategories().flatMap((category) => category.guides);
  expect(guides.filter((guide) => !searchKit(guide.title).guides.includes(guide))).toEqual([]);
});

test.each(['en', 'ja', 'romaji'])('every phrase is found by its %s text', (field) => {
  const phrases = listCategories().flatMap((category) => category.phrases);
  expect(phrases.filter((phrase) => !searchKit(fillStationSlot(phrase)[field]).phrases.includes(phrase))).toEqual([]);
});

test.each(['en', 'ja', 'romaji'])('every sign is found by its %s text', (field) => {
  const signs = listSignGroups().flatMap((group) => group.signs);
  expect(signs.filter((sign) => !searchKit(sign[field]).signs.includes(sign))).toEqual([]);
});

test('letter case and surrounding spaces never change the result', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      expect(searchKit(` ${query.toUpperCase()} `)).toEqual(searchKit(query));
    }),
    { seed: 1 },
  );
});
