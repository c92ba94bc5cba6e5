import { findRoute } from '@/models/routing/findRoute';

const describeRides = (route) => route.rides.map((ride) => `${ride.service.id}>${ride.toStationId}`);
const TOKYO_TO_KYOTO = { fromStationId: 'tokyo', toStationId: 'kyoto' };

test('rides the Nozomi when no filter rules it out', () => {
  expect(describeRides(findRoute(TOKYO_TO_KYOTO))).toEqual(['nozomi>kyoto']);
});

test('the cheapest goal avoids surcharges', () => {
  const { rides } = findRoute({ ...TOKYO_TO_KYOTO, goal: 'cheapest' });
  expect(rides.flatMap((ride) => ride.service.trainId ?? [])).toEqual([]);
});

test('rides nothing outside allowedRides', () => {
  const route = findRoute({ ...TOKYO_TO_KYOTO, allowedRides: (service) => service.trainId === 'kodama' });
  expect(describeRides(route)).toEqual(['kodama-tokaido>kyoto']);
});

test('returns null when allowedRides leaves a gap', () => {
  expect(
    findRoute({ ...TOKYO_TO_KYOTO, allowedRides: (_service, { operator }) => operator.id === 'jr-west' }),
  ).toBeNull();
});

test('changes onto preferredRides where they begin', () => {
  const route = findRoute({ ...TOKYO_TO_KYOTO, preferredRides: (_service, { line }) => line.id === 'jr-biwako' });
  expect(describeRides(route)).toEqual(['hikari-shin-osaka>maibara', 'special-rapid>kyoto']);
});

test('one through train can satisfy several requiredRides', () => {
  const requiredRides = ['keisei', 'toei', 'keikyu'].map((id) => (_service, section) => section.operator.id === id);
  const route = findRoute({
    fromStationId: 'narita-airport-terminal-1',
    toStationId: 'haneda-airport-terminal-3',
    requiredRides,
  });
  expect(describeRides(route)).toEqual([
    'access-express>oshiage',
    'access-express>sengakuji',
    'access-express>haneda-airport-terminal-3',
  ]);
});

test('does not alight where a train only picks up', () => {
  const allowedRides = (service, section) => service.id === 'skyliner' && section.line.id === 'keisei-main';
  expect(findRoute({ fromStationId: 'keisei-ueno', toStationId: 'nippori', allowedRides })).toBeNull();
});

test('changes at Hakone-Yumoto, where the mountain trains start', () => {
  const { rides } = findRoute({ fromStationId: 'odawara', toStationId: 'gora' });
  expect(rides.map((ride) => ride.toStationId)).toEqual(['hakone-yumoto', 'gora']);
});

test('changes at Tochomae between the two ends of the Oedo Line’s ring', () => {
  const route = findRoute({
    fromStationId: 'nakai',
    toStationId: 'higashi-shinjuku',
    allowedRides: (service) => service.id === 'oedo',
  });
  expect(describeRides(route)).toEqual(['oedo>tochomae', 'oedo>higashi-shinjuku']);
});

test('evaluates a filter only once for a section of a service', () => {
  const allowedRides = jest.fn(() => true);
  findRoute({ ...TOKYO_TO_KYOTO, allowedRides });
  allowedRides.mockClear();
  findRoute({ ...TOKYO_TO_KYOTO, allowedRides });
  expect(allowedRides).not.toHaveBeenCalled();
});

test('changes where two lines meet end to end', () => {
  const { rides } = findRoute({ fromStationId: 'namba-nankai', toStationId: 'koyasan' });
  expect(rides.map((ride) => ride.toStationId)).toEqual(['gokurakubashi', 'koyasan']);
});

test('boards no train at an excluded station', () => {
  const route = findRoute({
    fromStationId: 'tokyo',
    toStationId: 'takayama',
    excludedChangeStationIds: ['nagoya', 'toyama'],
  });
  expect(route.rides.map((ride) => ride.fromStationId).filter((id) => id === 'nagoya' || id === 'toyama')).toEqual([]);
});

test('changes trams at a stop where Hiroden gives a free transfer', () => {
  const { rides } = findRoute({ fromStationId: 'hiroshima-station-tram', toStationId: 'tera-machi' });
  expect(['kamiya-cho-nishi', 'tokaichi-machi']).toContain(rides[1].fromStationId);
});
