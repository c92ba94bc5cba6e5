import { getPatterns } from '@/models/routing/patterns';
import { listOperatorIds, listTrainsBetween } from '@/models/segments';

import { getRecommended, listSegments, listTrainIds, NARITA, searchSegments } from './ask';

const listOperatorsRidden = (segment) => [
  ...new Set(segment.route.rides.flatMap((ride) => ride.sections.map((section) => section.operator.id))),
];

describe('operatorIds', () => {
  test.each([
    ['jr', ['jr-east']],
    ['subway', ['tokyo-metro']],
  ])('the %s group narrows the ride from Tokyo to Shinjuku', (group, expected) => {
    expect(listOperatorsRidden(getRecommended('tokyo', 'shinjuku', { operatorIds: listOperatorIds(group) }))).toEqual(
      expected,
    );
  });

  test('two named operators are both ridden', () => {
    const segment = getRecommended('shinjuku', 'asakusa', { operatorIds: ['tokyo-metro', 'toei'] });
    expect(listOperatorsRidden(segment).sort()).toEqual(['toei', 'tokyo-metro']);
  });

  test('the ride goes to the named station, not to one a walk away', () => {
    expect(getRecommended('oshiage', 'tokyo', { operatorIds: ['tokyo-metro'] }).steps.at(-1).kind).toBe('ride');
  });

  test('a change on foot that would start a second fare is avoided', () => {
    const segment = getRecommended('iidabashi', 'shinjuku-sanchome', { operatorIds: ['toei'] });
    expect(segment.fareParts).toHaveLength(1);
  });

  test('a station that the operator does not serve is reached on foot', () => {
    const segment = getRecommended('kyoto', 'umeda', { operatorIds: listOperatorIds('jr') });
    expect(segment.id).toBe('kyoto~special-rapid~osaka~walk~umeda');
  });

  test('operators that do not link the stations give a reason', () => {
    expect(searchSegments('tokyo', 'kyoto', { operatorIds: listOperatorIds('subway') })).toEqual({
      kind: 'no_route',
      reason: { kind: 'filtered_out' },
    });
  });
});

test('excludesExpress gives the best way without a surcharge', () => {
  expect(getRecommended('kyoto', 'himeji', { excludesExpress: true }).id).toBe('kyoto~special-rapid~himeji');
});

describe('empty trainIds', () => {
  test('gives both of Keisei’s routes without a surcharge', () => {
    const segments = listSegments(NARITA, 'keisei-ueno', { operatorIds: ['keisei'], trainIds: [] });
    expect(segments.map((segment) => segment.totalYen).sort()).toEqual([1060, 1280]);
  });

  test('gives the shortest route, not a faster one that doubles back', () => {
    const { route } = getRecommended('okayama', 'marugame', { trainIds: [] });
    expect(route.rides.flatMap((ride) => ride.stopIds)).not.toContain('sakaide');
  });
});

describe('trainIds', () => {
  test.each([
    ['even for a short ride', 'kyoto', 'shin-osaka', 'nozomi', ['kyoto', 'shin-osaka']],
    ['with a local connection at each end', 'shinjuku', 'osaka', 'hikari', ['shinagawa', 'shin-osaka']],
    ['as far as it usefully goes', NARITA, 'ikebukuro', 'narita-express', [NARITA, 'shinjuku']],
    ['to a stop that only some trains make', 'tokyo', 'himeji', 'nozomi', ['tokyo', 'himeji']],
  ])('rides the named train %s', (_name, fromStationId, toStationId, trainId, expected) => {
    const { route } = getRecommended(fromStationId, toStationId, { trainIds: [trainId] });
    const ride = route.rides.find(({ service }) => service.trainId === trainId);
    expect([ride.fromStationId, ride.toStationId]).toEqual(expected);
  });

  test('offers no way that leaves the named train early to save money', () => {
    const segments = listSegments('tokyo', 'kyoto', { trainIds: ['nozomi'] });
    expect(segments.map((segment) => segment.id)).toEqual(['tokyo~nozomi~kyoto']);
  });

  test('rides several named trains in travel order', () => {
    const segment = getRecommended('kanazawa', 'hakata', { trainIds: ['sakura', 'tsurugi', 'thunderbird'] });
    expect(listTrainIds(segment)).toEqual(['tsurugi', 'thunderbird', 'sakura']);
  });

  test('finds no route on a train that goes the other way', () => {
    expect(searchSegments('osaka', 'kyoto', { trainIds: ['hayabusa'] }).kind).toBe('no_route');
  });

  test('every surcharge train is ridden from end to end without a change', () => {
    const patterns = [...getPatterns().values()].filter(({ service }) => service.trainId !== null);
    const failingPatterns = patterns.filter(({ service, stops }) => {
      const search = searchSegments(stops[0].stationId, stops.at(-1).stationId, { trainIds: [service.trainId] });
      return search.kind !== 'found' || search.choices[0].segment.id.split('~').length !== 3;
    });
    expect(failingPatterns.map(({ service }) => service.id)).toEqual([]);
  });
});

describe('listTrainsBetween', () => {
  test('lists the trains that run between two cities, fastest first', () => {
    expect(listTrainsBetween('tokyo', 'kyoto').map((train) => train.nameEn)).toEqual(['Nozomi', 'Hikari', 'Kodama']);
  });

  test('includes a train that needs a local connection', () => {
    expect(listTrainsBetween('tokyo', 'hakone-yumoto').map((train) => train.trainId)).toContain('romancecar');
  });

  test.each([
    ['a ride across town', 'tokyo', 'shinjuku'],
    ['the same station twice', 'tokyo', 'tokyo'],
    ['an unknown station', 'tokyo', 'atlantis'],
  ])('lists nothing for %s', (_name, fromStationId, toStationId) => {
    expect(listTrainsBetween(fromStationId, toStationId)).toEqual([]);
  });
});
