import { buildRideParams, parseRideParams } from '@/utils/rideContext';

test('a ride survives the round trip through route parameters', () => {
  const ride = {
    train: { nameEn: 'Hikari', nameJa: 'ひかり' },
    from: { nameEn: 'Tokyo', nameJa: '東京' },
    to: { nameEn: 'Kyoto', nameJa: '京都' },
    time: '14:03',
    car: '7',
    seat: '12A',
  };
  expect(parseRideParams(buildRideParams(ride))).toEqual(ride);
});

test('a missing or empty field adds no parameter', () => {
  expect(buildRideParams({ car: '7', seat: '' })).toStrictEqual({ car: '7' });
});

test('a name without Japanese is used as it is', () => {
  expect(parseRideParams({ fromEn: 'Hotel Okura' }).from).toEqual({ nameEn: 'Hotel Okura', nameJa: 'Hotel Okura' });
});

test('a repeated or blank parameter is ignored', () => {
  expect(parseRideParams({ car: ['1', '2'], seat: ' ' })).toEqual({});
});
