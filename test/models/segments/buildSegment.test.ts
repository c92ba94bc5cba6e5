import { formatChip } from '@/components/wording/chipText';
import { getSegment } from '@/models/segments';

import { NARITA, OPTIONS } from './ask';

const HIKARI = 'tokyo~hikari-okayama~kyoto';
const NARITA_EXPRESS = `${NARITA}~narita-express-shinjuku~tokyo`;
const MIYAJIMA = 'hiroshima~sanyo-miyajima-local~miyajimaguchi~walk~miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier';
const SUBWAY = 'umeda~local.osaka-midosuji~namba';

const resolveId = (id, overrides = {}) => getSegment(id, { ...OPTIONS, ...overrides });

test.each([
  ['tokyo~yamanote~ueno', ['IC card OK', 'Pass covers']],
  [SUBWAY, ['IC card OK', 'Not on pass']],
  [HIKARI, ['Ticket needed', 'Pass covers']],
  ['tokyo~nozomi~kyoto', ['Ticket needed', 'Pass + ¥4,960']],
  [NARITA_EXPRESS, ['IC + express ticket', 'Pass covers']],
  [MIYAJIMA, ['IC card OK', 'Pass covers']],
  ['osaka~walk~umeda', ['Walk, about 5 minutes']],
])('%s has the chips %j', (id, expected) => {
  expect(resolveId(id).chips.map(formatChip)).toEqual(expected);
});

test.each([
  ['shinjuku~yamanote~shinagawa~hikari-okayama~kyoto', 'shinkansen'],
  [NARITA_EXPRESS, 'airport_express'],
  [MIYAJIMA, 'ferry'],
  [SUBWAY, 'subway'],
  ['shinjuku~azusa~matsumoto', 'rail'],
  ['osaka~walk~umeda', 'walk'],
])('%s has the mode %s', (id, expected) => {
  expect(resolveId(id).mode).toBe(expected);
});

describe('seats', () => {
  test.each(['unreserved', 'reserved', 'green'])(
    'the fare and its supplement do not depend on a %s request',
    (seat) => {
      expect(resolveId(HIKARI, { seat })).toMatchObject({ seat, fareYen: 13320, reservedSupplementYen: 530 });
    },
  );

  test('an all-reserved train gives its nearest seat', () => {
    expect(resolveId(NARITA_EXPRESS, { seat: 'unreserved' })).toMatchObject({
      seats: ['reserved', 'green'],
      seat: 'reserved',
      fareYen: 3140,
      reservedSupplementYen: 0,
    });
  });

  test('a train without a surcharge has no seat choice', () => {
    expect(resolveId(SUBWAY)).toMatchObject({ seats: [], seat: null, reservedSupplementYen: null });
  });
});

describe('IC fare', () => {
  test('is given beside the paper fare', () => {
    expect(resolveId('yokohama~tokaido-local~tokyo')).toMatchObject({ totalYen: 530, icTotalYen: 528 });
  });

  test('is null where a card is not accepted', () => {
    expect(resolveId(HIKARI)).toMatchObject({ icAccepted: false, icTotalYen: null });
  });
});

describe('steps', () => {
  test('include the walk between two rides', () => {
    expect(resolveId(MIYAJIMA).steps.map((step) => step.kind)).toEqual(['ride', 'walk', 'ride']);
  });

  test('carry the line and its station numbers', () => {
    expect(resolveId('shinjuku~yamanote~shibuya').steps[0]).toMatchObject({
      lineName: 'Yamanote Line',
      operatorName: 'JR East',
      from: { nameJa: '新宿', number: 'JY17' },
      to: { number: 'JY20' },
    });
  });

  test('give each part of a through train its own coverage', () => {
    const { steps } = resolveId('shinjuku~fuji-excursion~kawaguchiko');
    expect(steps.map((step) => step.passCoverage)).toEqual(['covered', 'not_covered']);
  });

  test.each([
    ['tokyo~hikari-okayama~kyoto', 'okayama'],
    ['kyoto~hikari-okayama~nagoya', 'tokyo'],
    ['shinjuku~yamanote~harajuku', 'shibuya'],
    ['kanda~yamanote~yurakucho', 'tokyo'],
    ['tokyo~yamanote~yurakucho', 'shinagawa'],
    ['shinjuku~oedo~daimon', 'roppongi'],
  ])('%s is towards %s', (id, expected) => {
    expect(resolveId(id).steps[0].towards.stationId).toBe(expected);
  });
});
