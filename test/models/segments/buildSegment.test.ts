import { getSegment } from '@/models/segments';

import { NARITA, OPTIONS } from './ask';

const HIKARI = 'tokyo~hikari-okayama~kyoto';
const NARITA_EXPRESS = `${NARITA}~narita-express-shinjuku~tokyo`;
const MIYAJIMA = 'hiroshima~sanyo-miyajima-local~miyajimaguchi~walk~miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier';
const SUBWAY = 'umeda~local.osaka-midosuji~namba';

const resolveId = (id, overrides = {}) => getSegment(id, { ...OPTIONS, ...overrides });

test.each([
  ['shinjuku~yamanote~shinagawa~hikari-okayama~kyoto', 'shinkansen'],
  [NARITA_EXPRESS, 'airport_express'],
  [MIYAJIMA, 'ferry'],
  [SUBWAY, 'subway'],
  ['shinjuku~azusa~matsumoto', 'rail'],
  ['matsumoto~local.matsumoto-takayama-bus~takayama', 'bus'],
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
