import { countChanges } from '@/models/routing/routes';

import { getRecommended, HANEDA, listServiceIds, listTrainIds, NARITA } from './ask';

test.each([
  ['Hikari rather than Nozomi or local trains', 'tokyo', 'kyoto', ['hikari']],
  ['Hikari and Sakura rather than a direct Nozomi', 'kyoto', 'hiroshima', ['hikari', 'sakura']],
  ['Sakura rather than Mizuho', 'shin-osaka', 'kagoshima-chuo', ['sakura']],
  ['one Hikari rather than a change that saves ten minutes', 'kyoto', 'okayama', ['hikari']],
  ['one Hakutaka rather than a change at Nagano', 'takasaki', 'kanazawa', ['hakutaka']],
  ['Kodama where only some Hikari stop', 'tokyo', 'odawara', ['kodama']],
  ['the Tsurugi that meets the Thunderbird', 'kyoto', 'kanazawa', ['thunderbird', 'tsurugi']],
  ['the Relay Kamome that meets the Kamome', 'hakata', 'nagasaki', ['relay-kamome', 'kamome']],
  ['the direct Narita Express to Tokyo', NARITA, 'tokyo', ['narita-express']],
  ['the direct Narita Express to Shinjuku, although the Skyliner is faster', NARITA, 'shinjuku', ['narita-express']],
  ['the Skyliner to Ueno', NARITA, 'ueno', ['skyliner']],
  ['the Haruka from the airport to Kyoto', 'kansai-airport', 'kyoto', ['haruka']],
  ['the Fujikawa along the Minobu Line', 'shizuoka', 'kofu', ['fujikawa']],
  ['the Ashizuri to Shikoku’s south-west', 'kochi', 'nakamura', ['ashizuri']],
  ['expresses, not a line with three trains a day', 'niimi', 'hiroshima', ['yakumo', 'sakura']],
  ['the Romancecar to Hakone', 'shinjuku', 'hakone-yumoto', ['romancecar']],
  ['the frequent Hida from Nagoya, not the infrequent one from Toyama', 'tokyo', 'takayama', ['hikari', 'hida']],
  ['an infrequent express rather than a local train', 'toyama', 'takayama', ['hida']],
])('recommends %s', (_name, fromStationId, toStationId, expected) => {
  expect(listTrainIds(getRecommended(fromStationId, toStationId))).toEqual(expected);
});

test.each([
  ['tokyo', 'shinagawa'],
  ['tokyo', 'ueno'],
  ['tokyo', 'shinjuku'],
  ['tokyo', 'omiya-saitama'],
  ['tokyo', 'yokohama'],
  ['tokyo', 'shin-yokohama'],
  ['kyoto', 'osaka'],
  ['kyoto', 'shin-osaka'],
  ['shin-osaka', 'tennoji'],
])('recommends no surcharge train for the short ride from %s to %s', (fromStationId, toStationId) => {
  expect(listTrainIds(getRecommended(fromStationId, toStationId))).toEqual([]);
});

test('recommends the hourly Tobu express, not the one direct train a day from Shinjuku to Tobu-Nikko', () => {
  expect(listServiceIds(getRecommended('shinjuku', 'tobu-nikko'))).toContain('tobu-nikko-express');
});

test('does not ride one shinkansen across Tokyo to reach another', () => {
  expect(listTrainIds(getRecommended('ueno', 'kyoto'))).toEqual(['hikari']);
});

test('changes to a local train before the destination, and does not ride past it and back', () => {
  expect(getRecommended('kyoto', 'asagiri').route.rides.flatMap((ride) => ride.stopIds)).not.toContain('akashi');
});

test('takes the direct train across Kyushu, not two faster trains round it', () => {
  expect(countChanges(getRecommended('kumamoto', 'beppu').route)).toBe(0);
});

test('does not add a surcharge only to save one change', () => {
  expect(listTrainIds(getRecommended('shinjuku', 'katase-enoshima'))).toEqual([]);
});

test.each([
  [HANEDA, 'asakusa'],
  ['shinjuku', 'tokyo-teleport'],
  ['nezu', 'kameari'],
  ['ikebukuro', 'motomachi-chukagai'],
  ['hakata', 'karatsu'],
])('stays on a through train from %s to %s', (fromStationId, toStationId) => {
  expect(countChanges(getRecommended(fromStationId, toStationId).route)).toBe(0);
});

test('does not recommend two expresses where a way at half the price is as good', () => {
  expect(getRecommended('nagasaki', 'huis-ten-bosch').totalYen).toBeLessThanOrEqual(3300);
});

test('recommends the JR ferry to Miyajima', () => {
  expect(listServiceIds(getRecommended('hiroshima', 'miyajima-pier'))).toEqual([
    'sanyo-miyajima-local',
    'jr-miyajima-ferry',
  ]);
});

test.each([
  [NARITA, 'tokyo', 3140],
  ['tokyo', 'kyoto', 13850],
  ['kyoto', 'hiroshima', 11300],
  ['hiroshima', 'shin-osaka', 10420],
  ['shin-osaka', 'tokyo', 14400],
  ['kawaguchiko', 'kyoto', 2700 + 11310],
])('the recommended way from %s to %s costs its published ¥%i', (fromStationId, toStationId, expectedYen) => {
  expect(getRecommended(fromStationId, toStationId).totalYen).toBe(expectedYen);
});

test('an express is not infrequent where another one shares its route', () => {
  expect(getRecommended('araga-kashinokidai', 'shonai-dori').id).toContain('~kyoto~');
});
