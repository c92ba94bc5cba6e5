import * as fc from 'fast-check';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import { getPatterns } from '@/models/routing/patterns';
import { getSegment, reverseSegmentId } from '@/models/segments';
import storedServiceStops from '@/test/fixtures/stored-service-stops.json';

import { OPTIONS } from './ask';

// Users' trips store ids like these. Add rows, but never edit an id.
test.each([
  ['tokyo~hikari-okayama~kyoto', 13850],
  ['tokyo~nozomi~shin-osaka', 14720],
  ['kyoto~hikari-okayama~shin-osaka~sakura~hiroshima', 11300],
  ['narita-airport-terminal-1~narita-express-shinjuku~tokyo', 3140],
  ['narita-airport-terminal-1~access-express~haneda-airport-terminal-1-2', 1850],
  ['umeda~local.osaka-midosuji~tennoji', 290],
  ['ueno~yamanote~harajuku', 260],
  ['ueno~local.jr-yamanote~harajuku', 260],
  ['hiroshima~sanyo-miyajima-local~miyajimaguchi~walk~miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier', 720],
  ['osaka~walk~umeda', 0],
])('the saved id %s resolves to ¥%i', (id, totalYen) => {
  expect(getSegment(id, OPTIONS)).toMatchObject({ id, totalYen });
});

// The fixture holds the stops of each service in a released version. Add to it, but never remove a stop.
test.each([FIRST_TRAVEL_DATE, '2027-08-11', LAST_TRAVEL_DATE])(
  'a ride to every stored stop is priced on %s',
  (date) => {
    const ids = Object.entries(storedServiceStops).flatMap(([serviceId, stops]) => {
      const stopIds = stops.split(' ');
      const getFartherEndId = (index) => stopIds.at(index < stopIds.length / 2 ? -1 : 0);
      return stopIds.map((stopId, index) => `${getFartherEndId(index)}~${serviceId}~${stopId}`);
    });
    expect(ids.filter((id) => !getSegment(id, { ...OPTIONS, date }))).toEqual([]);
  },
);

test.each([
  ['an id that loops 200 times', `${'tokyo~yamanote~ueno~yamanote~'.repeat(200)}shinjuku`],
  ['a ride against a one-way line', 'naka-koen~local.port-liner-loop~shimin-hiroba'],
  ['an empty id', ''],
  ['a lone station', 'tokyo'],
  ['a missing destination', 'tokyo~nozomi'],
  ['an unknown service', 'tokyo~maglev~nagoya'],
  ['an unknown station', 'tokyo~nozomi~atlantis'],
  ['a station that the train passes', 'tokyo~nozomi~shizuoka'],
  ['a ride between two pick-up-only stops', 'keisei-ueno~skyliner~nippori'],
  ['a walk that does not exist', 'tokyo~walk~kyoto'],
  ['a walk through an unknown station', 'osaka~walk~atlantis~walk~umeda'],
  ['a ride to its own start', 'tokyo~yamanote~tokyo'],
])('%s resolves to null', (_name, id) => {
  expect(getSegment(id, OPTIONS)).toBeNull();
});

test('any sequence of tokens resolves to null or to a segment with the same id', () => {
  const token = fc.constantFrom('tokyo', 'shinagawa', 'otemachi', 'nozomi', 'yamanote', 'walk', '', '__proto__');
  const property = fc.property(fc.array(token, { maxLength: 7 }), (tokens) => {
    const id = tokens.join('~');
    expect([undefined, id]).toContain(getSegment(id, OPTIONS)?.id);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('reverses the order of trains and walks', () => {
  expect(reverseSegmentId('kyoto~special-rapid~osaka~walk~umeda')).toBe('umeda~walk~osaka~special-rapid~kyoto');
});

test('no service or station id collides with the format', () => {
  const ids = [...getPatterns().values()].flatMap(({ service, stops }) => [
    service.id,
    ...stops.map((stop) => stop.stationId),
  ]);
  expect(ids.filter((id) => id.includes('~') || id === 'walk')).toEqual([]);
});
