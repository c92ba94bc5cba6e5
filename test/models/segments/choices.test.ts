import { countChanges } from '@/models/routing/routes';
import { getSegment } from '@/models/segments';

import {
  HANEDA,
  listChoices,
  listSegments,
  listServiceIds,
  listTrainIds,
  NARITA,
  OPTIONS,
  searchSegments,
} from './ask';

const findTagged = (choices, tag) => choices.find(({ tags }) => tags.includes(tag)).segment;

test('lists the recommended way, then the fastest, then the cheapest', () => {
  const choices = listChoices('tokyo', 'kyoto').map(({ segment, tags }) => [listTrainIds(segment), tags]);
  expect(choices).toEqual([
    [['hikari'], ['recommended', 'best_on_pass']],
    [['nozomi'], ['fastest']],
    [[], ['cheapest']],
  ]);
});

test('finds a covered way when the recommended one is not on the pass', () => {
  const { rides } = findTagged(listChoices(HANEDA, 'shinagawa'), 'best_on_pass').route;
  expect(rides.map((ride) => ride.sections[0].operator.id)).toEqual(['tokyo-monorail', 'jr-east']);
});

test('tags no way as best on the pass when the pass covers none', () => {
  expect(listChoices('enoshima', 'hase').flatMap(({ tags }) => tags)).not.toContain('best_on_pass');
});

test.each([
  ['the Skyliner beside the Narita Express', NARITA, 'tokyo', ['skyliner', 'narita-express-shinjuku']],
  ['the Fuji Excursion beside the bus', 'shinjuku', 'kawaguchiko', ['fuji-excursion']],
  ['both Miyajima ferries', 'hiroshima', 'miyajima-pier', ['jr-miyajima-ferry', 'matsudai-ferry']],
  ['the monorail and Keikyu', HANEDA, 'tokyo', ['monorail-haneda-express', 'keikyu-airport']],
  ['the Hakutaka beside the Kagayaki', 'tokyo', 'kanazawa', ['kagayaki', 'hakutaka']],
])('offers %s', (_name, fromStationId, toStationId, expected) => {
  expect(listSegments(fromStationId, toStationId).flatMap(listServiceIds)).toEqual(expect.arrayContaining(expected));
});

test.each([
  ['maihama', HANEDA, 680],
  ['imadegawa', 'mitejima', 950],
  [NARITA, 'tokyo', 1200],
])('the cheapest way from %s to %s costs at most ¥%i', (fromId, toId, maxYen) => {
  expect(findTagged(listChoices(fromId, toId), 'cheapest').totalYen).toBeLessThanOrEqual(maxYen);
});

const getLowestYen = (...args) => Math.min(...listSegments(...args).map((segment) => segment.totalYen));

test.each([
  ['port-town-higashi', 'nagakute-kosenjo'],
  ['sannomiya', 'arima-onsen'],
])('a highway bus from %s to %s does not displace the cheaper trains', (fromId, toId) => {
  const { rides } = findTagged(listChoices(fromId, toId), 'cheapest').route;
  expect(rides.map((ride) => ride.service.mode)).not.toContain('highway_bus');
});

test('offers the stopping trains beside a highway bus that costs a little less', () => {
  expect(listSegments('nagoya', 'osaka').flatMap(listServiceIds)).toEqual(
    expect.arrayContaining(['local.osaka-nagoya-bus', 'special-rapid']),
  );
});

test.each([
  ['sapporo', 'otaru', 730],
  ['osaka', 'takamatsu', 4500],
])('offers the slow bus from %s to %s, which at ¥%i is the cheapest way', (fromId, toId, expectedYen) => {
  expect(getLowestYen(fromId, toId)).toBe(expectedYen);
});

test('offers no runner-up that is dearer and slower than a way with as many changes', () => {
  const knownWay = getSegment(
    'meitetsu-gifu~walk~gifu~tokaido-nagoya-rapid~nagoya~local.nagoya-higashiyama~fushimi-aichi~local.nagoya-tsurumai~hirabari',
    OPTIONS,
  );
  const isWorse = ({ totalYen, route }) =>
    totalYen > knownWay.totalYen &&
    route.minutes >= knownWay.route.minutes &&
    countChanges(route) >= countChanges(knownWay.route);
  expect(listSegments('meitetsu-gifu', 'hirabari').filter(isWorse)).toEqual([]);
});

test('a long journey boards the shinkansen where that costs less and takes no longer', () => {
  const { rides } = listSegments('omorimachi', 'rembo')[0].route;
  expect(rides.find((ride) => ride.service.kind === 'shinkansen').fromStationId).toBe('ueno');
});

test.each([
  ['nagoya', 'kyoto'],
  ['shin-osaka', 'hiroshima'],
])('offers the Nozomi from %s to %s, although it saves little time', (fromId, toId) => {
  expect(listSegments(fromId, toId).flatMap(listTrainIds)).toContain('nozomi');
});

test('does not offer the Mizuho beside a Nozomi at the same fare', () => {
  expect(listSegments('shin-osaka', 'hiroshima').flatMap(listTrainIds)).not.toContain('mizuho');
});

test('does not offer a change of shinkansen where the second train runs the whole way', () => {
  expect(listSegments('tokyo', 'sendai-miyagi').filter((segment) => listTrainIds(segment).length > 1)).toEqual([]);
});

test('does not offer the same two trains again with another change', () => {
  const trainLists = listSegments('tokyo', 'hiroshima').map((segment) => listTrainIds(segment).join());
  expect(trainLists.filter((trains) => trains === 'hikari,sakura')).toHaveLength(1);
});

test('does not offer a surcharge that saves no time', () => {
  expect(listSegments('kyoto', 'osaka').flatMap(listTrainIds)).toEqual([]);
});

test.each([
  ['the same station twice', 'tokyo', 'tokyo', { kind: 'same_station' }],
  ['an unknown station', 'tokyo', 'atlantis', { kind: 'unknown_station', stationId: 'atlantis' }],
  ['an island that nothing links', 'naha-airport', 'tokyo', { kind: 'no_route', reason: { kind: 'not_linked' } }],
])('reports %s', (_name, fromStationId, toStationId, expected) => {
  expect(searchSegments(fromStationId, toStationId)).toMatchObject(expected);
});
