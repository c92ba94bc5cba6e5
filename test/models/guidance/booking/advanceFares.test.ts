import { listFaresOnSale } from '@/models/guidance';

import { NATIONAL_PASS_ID } from '../guides';
import { getBooking } from './rideBookings';

const TOKYO_TO_HIROSHIMA = 'tokyo~hikari-okayama~shin-osaka~sakura~hiroshima';

const listFares = (...input) => getBooking(...input).advanceFares.map(({ name, adultYen }) => `${name} ${adultYen}`);

test('Tokyo to Hiroshima is ¥15,390 until 21 days before, against ¥18,910', () => {
  expect(getBooking(TOKYO_TO_HIROSHIMA).advanceFares[0]).toMatchObject({
    adultYen: 15_390,
    stationYen: 18_910,
    savingYen: 3520,
    lastDate: '2027-01-15',
    closingTime: '23:30',
    isEstimate: false,
  });
});

test('the booking’s own price stays the station fare', () => {
  expect(getBooking(TOKYO_TO_HIROSHIMA).partyYen).toBe(18_910);
});

test.each([
  ['2027-01-15', [15_390, 16_380]],
  ['2027-01-16', [16_380]],
  ['2027-01-30', []],
])('on %s, a ride on 5 February is on sale at %j', (today, prices) => {
  expect(listFaresOnSale(getBooking(TOKYO_TO_HIROSHIMA), today).map(({ adultYen }) => adultYen)).toEqual(prices);
});

test.each([
  ['one adult', 'kyoto>tokyo hikari', {}, ['Hayatoku 7 11940', 'Hayatoku 21 12430']],
  [
    'two adults',
    'tokyo>kyoto hikari',
    { adults: 2 },
    ['Family Hayatoku 7 11450', 'Hayatoku 7 11940', 'Hayatoku 21 12430'],
  ],
  ['seven adults', 'tokyo>kyoto hikari', { adults: 7 }, ['Hayatoku 7 11940', 'Hayatoku 21 12430']],
  ['a Green seat', 'tokyo>hiroshima nozomi', { seat: 'green' }, ['Hayatoku 3 22790']],
  ['an unreserved seat', 'tokyo>odawara kodama', { seat: 'unreserved' }, ['Hayatoku 1 2960']],
  ['a pair without any', 'shin-osaka>hiroshima sakura', {}, []],
  ['Golden Week', 'tokyo>kyoto hikari', { date: '2027-05-04' }, []],
  ['New Year', 'tokyo>kyoto hikari', { date: '2027-12-30' }, []],
  ['a ride on a pass', 'tokyo>kyoto hikari', { passId: NATIONAL_PASS_ID }, []],
])('the advance fares for %s', (_name, journey, options, fares) => {
  expect(listFares(journey, options)).toEqual(fares);
});

test('a local ride that the paper ticket includes comes off the saving', () => {
  const [{ stationYen }] = getBooking('tokyo~hikari-shin-osaka~kyoto~local.jr-nara~inari').advanceFares;
  expect(stationYen).toBe(13_850 - 150);
});

test('a fare for a ride after the rise of July 2027 is an estimate', () => {
  expect(getBooking('tokyo>kyoto hikari', { date: '2027-07-06' }).advanceFares[0].isEstimate).toBe(true);
});
