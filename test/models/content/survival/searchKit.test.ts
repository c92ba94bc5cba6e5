import * as fc from 'fast-check';

import { searchKit } from '@/models/content/survival';
import { findCategory, listGuides, listPhrases, listSignGroups } from '@/models/content/survival/kit';
import { fillSlots } from '@/utils/phraseSlots';

const listIds = (query) => searchKit(query).entries.map((entry) => entry.id);
const findFirstId = (query, kind) => searchKit(query).entries.find((entry) => entry.kind === kind).id;

test.each([
  ['lost ticket', 'lost-paper-ticket'],
  ['lost tiket', 'lost-paper-ticket'],
  ['lost JR pass', 'lost-rail-pass'],
  ['lost kid', 'separated-from-child'],
  ['suica not working', 'gate-closed'],
  ['forgot my backpack', 'left-on-train'],
  ['left my jacket', 'left-on-train'],
  ['big suitcase', 'oversized-baggage'],
  ['train canceled', 'train-delayed'],
  ['throwing up', 'feeling-ill'],
  ['tyfoon', 'typhoon'],
  ['earthq', 'earthquake'],
])('"%s" ranks the guide %s first', (query, guideId) => {
  expect(findFirstId(query, 'guide')).toBe(guideId);
});

test.each([
  ['Where is the restroom?', 'where-toilet'],
  ['bathr', 'where-toilet'],
  ['elevater', 'where-lift'],
  ['gate won’t open', 'gate-will-not-open'],
  ['arigatou', 'thank-you'],
  ['how much', 'how-much'],
  ['トイレ', 'where-toilet'],
])('"%s" ranks the phrase %s first', (query, phraseId) => {
  expect(findFirstId(query, 'phrase')).toBe(phraseId);
});

test.each([
  ['jiyūseki', '自由席'],
  ['jiyuuseki', '自由席'],
  ['jiyuseki', '自由席'],
  ['自由席', '自由席'],
  ['3番線', '番線'],
  ['駅', '駅'],
  ['ﾁｬｰｼﾞ', 'チャージ'],
])('"%s" ranks the sign %s first', (query, expectedSign) => {
  expect(searchKit(query).signs[0].ja).toBe(expectedSign);
});

describe('emergencies', () => {
  test.each([
    ['passed out', 'someone-collapsed'],
    ["won't wake up", 'someone-collapsed'],
    ['no pulse', 'someone-collapsed'],
    ['unresponsive', 'someone-collapsed'],
    ['not breathing', 'someone-collapsed'],
    ["can't breathe", 'call-ambulance'],
    ['ambulence', 'call-ambulance'],
    ['911', 'emergency-numbers'],
    ['119', 'emergency-numbers'],
    ['please help me', 'emergency-numbers'],
  ])('"%s" ranks %s above everything else', (query, expectedId) => {
    expect(listIds(query)[0]).toBe(expectedId);
  });

  test('an emergency outranks the title of any everyday guide in the same query', () => {
    const everydayGuides = listGuides().filter((guide) => !findCategory('medical').guides.includes(guide));
    const firstIds = everydayGuides.map((guide) => listIds(`${guide.title} and then collapsed`)[0]);
    expect(new Set(firstIds)).toEqual(new Set(['someone-collapsed']));
  });

  test.each([
    ['passed out', 'collect-pass'],
    ['my daughter lost her ticket', 'separated-from-child'],
    ['police box', 'emergency-numbers'],
    ['help with the ticket machine', 'emergency-numbers'],
    ['heat stroke', 'call-ambulance'],
  ])('a word inside the expression in "%s" does not rank %s first', (query, wrongId) => {
    expect(listIds(query)[0]).not.toBe(wrongId);
  });

  test('an unknown word about a person gives the emergency numbers', () => {
    expect(listIds('my dad is obtunded')).toEqual(['emergency-numbers']);
  });

  test('an unknown word with a medical ending gives the emergency numbers', () => {
    expect(listIds('diverticulitis')).toEqual(['emergency-numbers']);
  });
});

test.each(['  Lost   Ticket ', 'ＬＯＳＴ　ＴＩＣＫＥＴ', 'lost my tickets!', 'lost tic', 'lsot ticket', 'lostticket'])(
  '"%s" gives the same result as "lost ticket"',
  (query) => {
    expect(searchKit(query)).toEqual(searchKit('lost ticket'));
  },
);

test.each(['asdfgh', 'sushi', '寿司', 'constructor'])('"%s" has no match', (query) => {
  expect(searchKit(query)).toEqual({ entries: [], signs: [] });
});

test.each(['', '???', 'my', 'I have'])('"%s" has no search term', (query) => {
  expect(searchKit(query)).toBeNull();
});

test('every guide is among the first three matches of its title', () => {
  expect(listGuides().filter(({ id, title }) => !listIds(title).slice(0, 3).includes(id))).toEqual([]);
});

test.each(['en', 'ja', 'romaji'])('every phrase is found by its %s text', (field) => {
  expect(listPhrases().filter((phrase) => !listIds(fillSlots(phrase)[field]).includes(phrase.id))).toEqual([]);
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
