import * as v from 'valibot';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import {
  MAX_ADULT_COUNT,
  MAX_CHILD_COUNT,
  MAX_NAME_LENGTH,
  MAX_OWN_FARE_YEN,
  MAX_RATE_TO_YEN,
  MIN_RATE_TO_YEN,
} from '@/constants/limits';
import { formatDate, isIsoDate } from '@/utils/dates';
import { formatYen } from '@/utils/money';
import { parseTypedNumber } from '@/utils/typedNumber';

import { tripFieldsSchema } from './savedDataSchema';

// The rules for what the user enters. Every message is displayed.

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
function createNameSchema(emptyMessage: string) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(/[^\s\p{Cf}]/u, emptyMessage),
    v.check((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  );
}

function createCountSchema(min: number, max: number, message: string) {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export const tripNameSchema = createNameSchema('Give your trip a name.');

/** The name of an own-fare leg's origin or destination. */
export const endpointNameSchema = createNameSchema('Enter the name of the place.');

export const travelDateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, 'Enter a real date, with its day, month and year.'),
  v.check(
    (date) => date >= FIRST_TRAVEL_DATE && date <= LAST_TRAVEL_DATE,
    `Choose a date from ${formatDate(FIRST_TRAVEL_DATE, 'dayMonthYear')} to ${formatDate(LAST_TRAVEL_DATE, 'dayMonthYear')}.`,
  ),
);

export const tripInputSchema = v.object({
  ...tripFieldsSchema.entries,
  name: tripNameSchema,
  startDate: travelDateSchema,
  passStartDate: v.nullable(travelDateSchema),
  adults: createCountSchema(1, MAX_ADULT_COUNT, `Choose from 1 to ${MAX_ADULT_COUNT} adults.`),
  children: createCountSchema(0, MAX_CHILD_COUNT, `Choose from 0 to ${MAX_CHILD_COUNT} children.`),
});

/** Converts a typed fare to whole yen. */
export const ownFareSchema = v.pipe(
  v.string(),
  v.transform((text) => {
    const result = parseTypedNumber(text, 'integer');
    return result.kind === 'number' ? result.value : NaN;
  }),
  v.number('Enter the fare in yen, such as 1,200.'),
  v.minValue(0, 'The fare cannot be below zero.'),
  v.maxValue(MAX_OWN_FARE_YEN, `Enter a fare of ${formatYen(MAX_OWN_FARE_YEN)} or less.`),
  v.integer('Enter whole yen, such as 1,200.'),
);

/** Like `ownFareSchema`, but converts blank text to null. */
export const optionalOwnFareSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || null),
  v.nullable(ownFareSchema),
);

export const currencyCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose your currency.'));

const RATE_RANGE_MESSAGE = `Enter a rate between ${MIN_RATE_TO_YEN} and ${MAX_RATE_TO_YEN}.`;

export const rateToYenSchema = v.pipe(
  v.number(),
  v.gtValue(0, 'The rate must be more than zero.'),
  v.minValue(MIN_RATE_TO_YEN, RATE_RANGE_MESSAGE),
  v.maxValue(MAX_RATE_TO_YEN, RATE_RANGE_MESSAGE),
);

/** Converts a typed exchange rate to yen per unit of the home currency. */
export const typedRateSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parseTypedNumber(dataset.value, 'decimal');
    if (result.kind === 'number') return result.value;
    addIssue({
      message:
        result.kind === 'ambiguous'
          ? `That could mean ${result.values.join(' or ')}. Type the one you mean, without the comma.`
          : 'Enter the rate as a number, such as 161.5.',
    });
    return NEVER;
  }),
  rateToYenSchema,
);

export const currencyInputSchema = v.object({ homeCurrency: currencyCodeSchema, rateToYen: typedRateSchema });
