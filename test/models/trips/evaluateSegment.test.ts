import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { getSegment } from '@/models/segments';
import { evaluateSegment } from '@/models/trips/evaluation/evaluateSegment';

const ORDINARY = 'japan-rail-pass-ordinary';
const GREEN = 'japan-rail-pass-green';
const HIKARI = 'tokyo~hikari-okayama~kyoto';
const NOZOMI = 'tokyo~nozomi~kyoto';
const SUBWAY = 'umeda~local.osaka-midosuji~namba';
const FERRY = 'miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier';

function evaluate(segmentId, passIds, { seat = 'reserved', ...party } = {}) {
  const segment = getSegment(segmentId, { date: '2027-03-05', seat, traveller: 'adult' });
  return evaluateSegment(segment, passIds, { ...TRIP_DEFAULTS, ...party });
}

const formatCharge = ({ from, to, partyYen }) => `${from.id}>${to.id} ${partyYen}`;

describe('a holder of the national pass', () => {
  test.each([
    ['a JR local train', 'tokyo~yamanote~ueno', ORDINARY, 'reserved', 'covered', 0],
    [
      'the Tokyo Monorail',
      'monorail-hamamatsucho~monorail-local~haneda-airport-terminal-3',
      ORDINARY,
      'reserved',
      'covered',
      0,
    ],
    ['a reserved Hikari seat', HIKARI, ORDINARY, 'reserved', 'covered', 0],
    ['a subway', SUBWAY, ORDINARY, 'reserved', 'not_covered', 240],
    ['a Nozomi', NOZOMI, ORDINARY, 'reserved', 'partial', 4960],
    [
      'a Nozomi for part of the way',
      'tokyo~hikari-okayama~shin-osaka~nozomi~hiroshima',
      ORDINARY,
      'reserved',
      'partial',
      4170,
    ],
    ['a Green seat with an ordinary pass', HIKARI, ORDINARY, 'green', 'partial', 10360],
    ['a Green seat with a Green pass', HIKARI, GREEN, 'green', 'covered', 0],
    ['a Green Nozomi seat with a Green pass', NOZOMI, GREEN, 'green', 'partial', 4960],
    [
      'a through train onto another railway',
      'shinjuku~fuji-excursion~kawaguchiko',
      ORDINARY,
      'reserved',
      'partial',
      1770,
    ],
    ['the ferry to Miyajima, with its tax', FERRY, ORDINARY, 'reserved', 'covered', 100],
    [
      'a Nozomi that is cheaper without the pass',
      'kyoto~nozomi~shin-osaka',
      ORDINARY,
      'unreserved',
      'not_covered',
      580 + 870,
    ],
  ])('on %s', (_name, segmentId, passId, seat, expectedChip, expectedYen) => {
    const { chips, owedYen } = evaluate(segmentId, [passId], { seat });
    expect([chips[1].kind, owedYen]).toEqual([expectedChip, expectedYen]);
  });

  test('pays half for a child’s Nozomi ticket', () => {
    const [{ label, adultYen, childYen }] = evaluate(NOZOMI, [ORDINARY], { children: 1 }).parts[0].extraCharges;
    expect([label.kind, adultYen, childYen]).toEqual(['nozomi_ticket', 4960, 2480]);
  });
});

test.each([
  ['other_operator', SUBWAY, ORDINARY, 'reserved'],
  ['outside_area', 'hakata~sakura~kokura', 'kyushu-north', 'reserved'],
  ['excluded_train', 'kanazawa~kagayaki~toyama', 'hokuriku', 'reserved'],
  ['excluded_train', 'kansai-airport~haruka~kyoto', 'kansai-mini', 'unreserved'],
  ['seat_class', HIKARI, ORDINARY, 'green'],
  ['no_saving', 'kyoto~nozomi~shin-osaka', ORDINARY, 'unreserved'],
])('the reason is %s on %s with %s', (expectedReason, segmentId, passId, seat) => {
  expect(evaluate(segmentId, [passId], { seat }).parts[0].refusals).toEqual([expectedReason]);
});

test('a ride is divided where it enters the area', () => {
  const { parts } = evaluate('tokyo~nozomi~hiroshima', ['kansai-hiroshima']);
  expect(parts.map(({ from, to, baseFare, surcharge }) => [from.id, to.id, baseFare.kind, surcharge.kind])).toEqual([
    ['tokyo', 'shin-osaka', 'charge', 'charge'],
    ['shin-osaka', 'hiroshima', 'purchase', 'purchase'],
  ]);
});

test('the part outside the area is priced as tickets of its own', () => {
  expect(evaluate('tokyo~nozomi~hiroshima', ['kansai-hiroshima']).charges.map(formatCharge)).toEqual([
    'tokyo>shin-osaka 8910',
    `tokyo>shin-osaka ${14720 - 8910}`,
  ]);
});

test('cover ends at the last stop inside the area, not at a boundary that the train passes', () => {
  expect(evaluate('tsuruga~kagayaki~nagano', ['kansai-hokuriku']).parts.map(({ to }) => to.id)).toEqual([
    'toyama',
    'nagano',
  ]);
});

test('two passes share a route', () => {
  const { purchases, owedYen } = evaluate('tokyo~yamanote~ueno~local.metro-ginza~asakusa', ['tokyo-subway', ORDINARY]);
  expect([purchases.map(({ product }) => product.family.id), owedYen]).toEqual([[ORDINARY, 'tokyo-subway'], 0]);
});

test('an unknown pass id counts as no pass', () => {
  expect(evaluate(HIKARI, ['withdrawn']).chips).toEqual([{ kind: 'ticket' }]);
});

test.each([
  ['a local fare', 'tokyo~local.jr-keiyo~maihama', [], ['ic']],
  ['a fare from the boundary', 'tokyo~local.jr-keiyo~maihama', ['tokunai'], ['boundary']],
  ['a shinkansen ride', HIKARI, [], ['shinkansen', 'surcharge']],
  ['an airport express', 'narita-airport-terminal-1~narita-express-shinjuku~shibuya', [], ['ic', 'surcharge']],
  ['a subway after a covered ride', 'kyoto~special-rapid~shin-osaka~local.osaka-midosuji~namba', [ORDINARY], ['ic']],
])('how %s is paid', (_name, segmentId, passIds, expected) => {
  expect(evaluate(segmentId, passIds).charges.map(({ payment }) => payment.reason?.kind ?? payment.kind)).toEqual(
    expected,
  );
});

describe('under-sixes', () => {
  test.each([
    ['two ride free with an adult', HIKARI, { infants: 2 }, 13850],
    ['a third pays as a child', HIKARI, { infants: 3 }, 13850 + 6920],
    ['a child takes two more', HIKARI, { children: 1, infants: 4 }, 13850 + 6920],
    ['a reserved seat costs the child fare', HIKARI, { seatedInfants: 1 }, 13850 + 6920],
    ['an unreserved seat is free', HIKARI, { seatedInfants: 1, seat: 'unreserved' }, 13320],
    ['a Green seat costs the whole Green charge', HIKARI, { seatedInfants: 1, seat: 'green' }, 18720 + 6660 + 5400],
    ['a subway is free', SUBWAY, { seatedInfants: 1 }, 240],
    ['none pays the visitor tax', FERRY, { infants: 3 }, 200 + 100 + 100],
  ])('%s', (_name, segmentId, overrides, expectedYen) => {
    expect(evaluate(segmentId, [], overrides).owedYen).toBe(expectedYen);
  });
});
