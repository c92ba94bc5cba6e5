import * as v from 'valibot';

import {
  optionalOwnFareSchema,
  ownFareSchema,
  travelDateSchema,
  tripInputSchema,
  tripNameSchema,
  typedRateSchema,
} from '@/models/store/inputSchemas';
import { buildTrip } from '@/test/support/savedData';

const getErrorCode = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

describe('trip name', () => {
  test.each([
    ['\u3000 Spring ', 'Spring'],
    ['x'.repeat(60), 'x'.repeat(60)],
    ['🚄'.repeat(60), '🚄'.repeat(60)],
  ])('accepts %j', (text, expected) => {
    expect(v.parse(tripNameSchema, text)).toBe(expected);
  });

  test.each([
    ['  ', 'trip_name_empty'],
    ['\u200B', 'trip_name_empty'],
    ['x'.repeat(61), 'name_too_long'],
  ])('rejects %j', (text, expectedCode) => {
    expect(getErrorCode(tripNameSchema, text)).toBe(expectedCode);
  });
});

test.each([
  ['', 'date_invalid'],
  ['2027-02-29', 'date_invalid'],
  ['20277-02-05', 'date_invalid'],
  ['0027-02-05', 'date_out_of_range'],
  ['2207-02-05', 'date_out_of_range'],
])('the travel date %j is rejected', (date, expectedCode) => {
  expect(getErrorCode(travelDateSchema, date)).toBe(expectedCode);
});

test.each([{ adults: 0 }, { children: 21 }, { infants: 21 }, { seatedInfants: -1 }])(
  'the party %j is rejected',
  (party) => {
    expect(v.is(tripInputSchema, buildTrip(party))).toBe(false);
  },
);

describe('own fare', () => {
  test.each([
    '1200',
    '1,200',
    '1.200',
    '1 200',
    "1'200",
    '¥1200',
    '￥１，２００',
    '1200円',
    ' 1200 yen ',
    '1,200.00',
    '1.200,00',
  ])('reads %j as 1200', (text) => {
    expect(v.parse(ownFareSchema, text)).toBe(1200);
  });

  test.each([
    ['', 'fare_invalid'],
    ['$12', 'fare_invalid'],
    ['1e3', 'fare_invalid'],
    ['1,20,0', 'fare_invalid'],
    ['-5', 'fare_negative'],
    ['12.5', 'fare_fractional'],
    ['1,000,001', 'fare_too_high'],
  ])('rejects %j', (text, expectedCode) => {
    expect(getErrorCode(ownFareSchema, text)).toBe(expectedCode);
  });

  test('a blank optional fare is null', () => {
    expect(v.parse(optionalOwnFareSchema, ' ')).toBeNull();
  });
});

describe('exchange rate', () => {
  test.each([
    ['161.5', 161.5],
    ['161,5', 161.5],
    ['１６１．５', 161.5],
    ['１６１。５', 161.5],
    ['¥161.50', 161.5],
    ['1.785', 1.785],
    ['0,108', 0.108],
    ['.0095', 0.0095],
  ])('reads %j as %d', (text, expected) => {
    expect(v.parse(typedRateSchema, text)).toBe(expected);
  });

  test.each([
    ['', 'rate_invalid'],
    ['161.5.2', 'rate_invalid'],
    ['0', 'rate_not_positive'],
    ['−161', 'rate_not_positive'],
    ['1,615', 'rate_ambiguous'],
    ['16150', 'rate_out_of_range'],
  ])('rejects %j', (text, expectedCode) => {
    expect(getErrorCode(typedRateSchema, text)).toBe(expectedCode);
  });
});
