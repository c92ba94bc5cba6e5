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

const getMessage = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

describe('trip name', () => {
  test.each([
    ['\u3000 Spring ', 'Spring'],
    ['x'.repeat(60), 'x'.repeat(60)],
    ['🚄'.repeat(60), '🚄'.repeat(60)],
  ])('accepts %j', (text, expected) => {
    expect(v.parse(tripNameSchema, text)).toBe(expected);
  });

  test.each([
    ['  ', 'Give your trip a name.'],
    ['\u200B', 'Give your trip a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(getMessage(tripNameSchema, text)).toBe(expectedMessage);
  });
});

test.each([
  ['', 'real date'],
  ['2027-02-29', 'real date'],
  ['20277-02-05', 'real date'],
  ['0027-02-05', 'Choose a date from'],
  ['2207-02-05', 'Choose a date from'],
])('the travel date %j is rejected', (date, expectedMessage) => {
  expect(getMessage(travelDateSchema, date)).toContain(expectedMessage);
});

test.each([
  [{ adults: 0 }, 'Choose from 1 to 20 adults.'],
  [{ children: 21 }, 'Choose from 0 to 20 children.'],
])('the party %j is rejected', (party, expectedMessage) => {
  expect(getMessage(tripInputSchema, buildTrip(party))).toBe(expectedMessage);
});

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
    ['', 'Enter the fare in yen'],
    ['$12', 'Enter the fare in yen'],
    ['1e3', 'Enter the fare in yen'],
    ['1,20,0', 'Enter the fare in yen'],
    ['-5', 'below zero'],
    ['12.5', 'whole yen'],
    ['1,000,001', '¥1,000,000 or less'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(getMessage(ownFareSchema, text)).toContain(expectedMessage);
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
    ['', 'as a number'],
    ['161.5.2', 'as a number'],
    ['0', 'more than zero'],
    ['−161', 'more than zero'],
    ['1,615', '1.615 or 1615'],
    ['16150', 'between'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(getMessage(typedRateSchema, text)).toContain(expectedMessage);
  });
});
