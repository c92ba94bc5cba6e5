import { priceBaseFares } from '@/models/tariff/baseFare';
import { buildRides } from '@/test/support/rides';

import { getParts, getTotalIcYen, getTotalYen, priceWith } from './fares';

const priceRoute = (route) => priceWith(priceBaseFares, buildRides(route));

const listReasonKinds = (route) =>
  getParts(priceRoute(route)).flatMap((part) => part.estimateReasons.map(({ kind }) => kind));

describe('a change on Tokyo Metro at a station that costs more than the destination', () => {
  test.each([
    [
      'pays the higher fare outside the gates',
      'metro-ginza tameike-sanno>ueno, metro-hibiya ueno>kodemmacho',
      210,
      209,
    ],
    [
      'pays the higher fare between two stations',
      'metro-yurakucho senkawa>yurakucho, metro-chiyoda hibiya>yushima',
      260,
      252,
    ],
    [
      'pays the destination’s fare inside the gates',
      'metro-yurakucho senkawa>nagatacho, metro-hanzomon nagatacho>otemachi, metro-chiyoda otemachi>yushima',
      210,
      209,
    ],
  ])('%s', (_name, route, expectedYen, expectedIcYen) => {
    expect([getTotalYen(priceRoute(route)), getTotalIcYen(priceRoute(route))]).toEqual([expectedYen, expectedIcYen]);
  });
});

describe('a change outside the gates on Toei', () => {
  test('pays an estimate of the higher fare if its station costs more than the destination', () => {
    const route = 'toei-asakusa takanawadai>kuramae, toei-oedo kuramae>tsukishima';
    expect([getTotalYen(priceRoute(route)), listReasonKinds(route)]).toEqual([280, ['stated']]);
  });

  test('pays the destination’s confirmed fare otherwise', () => {
    const route = 'toei-asakusa oshiage>kuramae, toei-oedo kuramae>tsukishima';
    expect([getTotalYen(priceRoute(route)), listReasonKinds(route)]).toEqual([220, []]);
  });
});

test('a transfer ticket for Toei and Tokyo Metro costs at least the fare to the change', () => {
  const fare = priceRoute('toei-oedo nakai>daimon, toei-asakusa daimon>oshiage, metro-hanzomon oshiage>shibuya');
  expect([getTotalYen(fare), getTotalIcYen(fare)]).toEqual([330, 325]);
});

describe('a change of tram', () => {
  test('has a confirmed fare at a transfer stop', () => {
    expect(listReasonKinds('hiroden-7 yokogawa-eki>tokaichi-machi, hiroden-6 tokaichi-machi>tate-machi')).toEqual([]);
  });

  test('has an estimated fare at any other stop', () => {
    const route = 'hiroden-7 yokogawa-eki>honkawa-cho, hiroden-6 honkawa-cho>tate-machi';
    expect(listReasonKinds(route)).toEqual(['unconfirmed_tram_transfer']);
  });
});

describe('a ride across two railways', () => {
  test('has an estimated fare if it is short on both', () => {
    const route = 'tobu-oshiage hikifune>oshiage, metro-hanzomon oshiage>kinshicho';
    expect(listReasonKinds(route)).toEqual(['short_transfer_discount']);
  });

  test.each([
    ['it is long on one', 'tobu-oshiage hikifune>oshiage, metro-hanzomon oshiage>shibuya'],
    ['its discount is known', 'metro-ginza ginza>shimbashi, toei-asakusa shimbashi>daimon'],
    ['JR and a subway have separate gates', 'jr-yamanote harajuku>shibuya, metro-ginza shibuya>omote-sando'],
  ])('has a confirmed fare if %s', (_name, route) => {
    expect(listReasonKinds(route)).toEqual([]);
  });
});
