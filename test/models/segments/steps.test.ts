import { getSegment } from '@/models/segments';

import { OPTIONS } from './ask';

const listSteps = (id) => getSegment(id, OPTIONS).steps;
const listNotices = (id) => listSteps(id).flatMap((step) => step.notices ?? []);

test('a walk lies between two rides at different stations', () => {
  const id = 'kyoto~special-rapid~osaka~walk~umeda~local.osaka-midosuji~namba';
  expect(listSteps(id).map((step) => step.kind)).toEqual(['ride', 'walk', 'ride']);
});

test('a ride carries its line, operator and station numbers', () => {
  expect(listSteps('shinjuku~yamanote~shibuya')[0]).toMatchObject({
    line: { nameJa: '山手線' },
    operator: { nameEn: 'JR East' },
    from: { nameJa: '新宿', number: 'JY17' },
    to: { number: 'JY20' },
  });
});

test.each([
  ['tokyo~kagayaki~kanazawa', 'Hokuriku Shinkansen'],
  ['tokyo~asama~karuizawa', 'Hokuriku Shinkansen'],
  ['tokyo~toki~niigata', 'Joetsu Shinkansen'],
  ['tokyo~komachi~akita', 'Akita Shinkansen'],
  ['tokyo~nozomi~hakata', 'Tokaido Shinkansen'],
])('%s is signed as the %s', (id, expected) => {
  expect(listSteps(id)[0].line.nameEn).toBe(expected);
});

test('each part of a through stopping train takes the name of its line', () => {
  expect(listSteps('shinjuku~saikyo-rinkai~tokyo-teleport').map((step) => step.nameEn)).toEqual([
    'Saikyo Line',
    'Rinkai Line',
  ]);
});

test.each([
  ['tokyo~hikari-okayama~kyoto', 'okayama'],
  ['kyoto~hikari-okayama~nagoya', 'tokyo'],
  ['shinjuku~yamanote~harajuku', 'shibuya'],
  ['kanda~yamanote~yurakucho', 'tokyo'],
  ['tokyo~yamanote~yurakucho', 'shinagawa'],
  ['shinjuku~oedo~daimon', 'roppongi'],
  ['atami~tokaido-central-local~mishima', 'numazu'],
  ['fukuoka-airport~local.fukuoka-airport~hakata', 'meinohama'],
  ['okayama~local.jr-sanyo~niwase', 'kurashiki'],
])('%s is towards %s', (id, expected) => {
  expect(listSteps(id)[0].towards.stationId).toBe(expected);
});

test.each([
  ['a stop that only some trains make', 'tokyo~hikari-shin-osaka~odawara', { kind: 'occasional_stop' }],
  [
    'a train that divides',
    'osaka~kansai-airport-rapid~kansai-airport',
    { text: expect.stringContaining('front half') },
  ],
  ['a long change', 'ueno~yamanote~tokyo~local.jr-keiyo~maihama', { text: expect.stringContaining('Keiyo Line') }],
  ['a very long ride on local trains', 'atami~tokaido-central-local~nagoya', { kind: 'long_local_ride' }],
  ['a train that runs once a day', 'shinjuku~jr-tobu-nikko~tobu-nikko', { kind: 'few_runs', runsPerDay: 1 }],
  ['the sparse end of a frequent train', 'osaka~kuroshio~shingu', { kind: 'few_runs' }],
  ['a bus that must be booked', 'hakata~local.hakata-yufuin-bus~yufuin', { reservation: 'required' }],
  ['a one-way loop', 'resort-gateway~disney-resort-line~tokyo-disneysea', { kind: 'one_way' }],
])('gives notice of %s', (_name, id, expected) => {
  expect(listNotices(id)).toMatchObject([expected]);
});

test.each([
  ['an occasional stop along the way', 'tokyo~hikari-shin-osaka~kyoto'],
  ['a train that divides only in the other direction', 'kansai-airport~kansai-airport-rapid~osaka'],
  ['a sparse part beyond the ride', 'osaka~kuroshio~shirahama'],
])('gives no notice of %s', (_name, id) => {
  expect(listNotices(id)).toEqual([]);
});
