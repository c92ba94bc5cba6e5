import { z } from 'zod';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import {
  MAX_ADULT_COUNT,
  MAX_CHILD_COUNT,
  MAX_NAME_LENGTH,
  MAX_OWN_FARE_YEN,
  MAX_RATE_TO_YEN,
  MIN_RATE_TO_YEN,
} from '@/constants/limits';
import { formatDate } from '@/utils/dates';
import { formatYen } from '@/utils/money';
import { parseTypedNumber } from '@/utils/typedNumber';

import { tripFieldsSchema } from './savedDataSchema';

// The rules for what the user enters. Every message is displayed.

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
function createNameSchema(emptyMessage: string) {
  return z
    .string()
    .trim()
    .regex(/[^\s\p{Cf}]/u, emptyMessage)
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
}

export const tripNameSchema = createNameSchema('Give your trip a name.');

/** The name of an own-fare leg's origin or destination. */
export const endpointNameSchema = createNameSchema('Enter the name of the place.');

export const travelDateSchema = z.iso
  .date({ error: 'Enter a real date, with its day, month and year.', abort: true })
  .refine((date) => date >= FIRST_TRAVEL_DATE && date <= LAST_TRAVEL_DATE, {
    error: `Choose a date from ${formatDate(FIRST_TRAVEL_DATE, 'dayMonthYear')} to ${formatDate(LAST_TRAVEL_DATE, 'dayMonthYear')}.`,
  });

export const tripInputSchema = tripFieldsSchema.extend({
  name: tripNameSchema,
  startDate: travelDateSchema,
  passStartDate: travelDateSchema.nullable(),
  adults: z.int(`Choose from 1 to ${MAX_ADULT_COUNT} adults.`).min(1).max(MAX_ADULT_COUNT),
  children: z.int(`Choose from 0 to ${MAX_CHILD_COUNT} children.`).min(0).max(MAX_CHILD_COUNT),
});

/** Converts a typed fare to whole yen. */
export const ownFareSchema = z
  .string()
  .transform((text) => {
    const result = parseTypedNumber(text, 'integer');
    return result.kind === 'number' ? result.value : NaN;
  })
  .pipe(
    z
      .number('Enter the fare in yen, such as 1,200.')
      .min(0, 'The fare cannot be below zero.')
      .max(MAX_OWN_FARE_YEN, `Enter a fare of ${formatYen(MAX_OWN_FARE_YEN)} or less.`)
      .int('Enter whole yen, such as 1,200.'),
  );

/** Like `ownFareSchema`, but converts blank text to null. */
export const optionalOwnFareSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(ownFareSchema.nullable());

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/, 'Choose your currency.');

const RATE_RANGE_MESSAGE = `Enter a rate between ${MIN_RATE_TO_YEN} and ${MAX_RATE_TO_YEN}.`;

export const rateToYenSchema = z
  .number()
  .positive('The rate must be more than zero.')
  .min(MIN_RATE_TO_YEN, RATE_RANGE_MESSAGE)
  .max(MAX_RATE_TO_YEN, RATE_RANGE_MESSAGE);

/** Converts a typed exchange rate to yen per unit of the home currency. */
export const typedRateSchema = z
  .string()
  .transform((text, context) => {
    const result = parseTypedNumber(text, 'decimal');
    if (result.kind === 'number') return result.value;
    context.addIssue(
      result.kind === 'ambiguous'
        ? `That could mean ${result.values.join(' or ')}. Type the one you mean, without the comma.`
        : 'Enter the rate as a number, such as 161.5.',
    );
    return z.NEVER;
  })
  .pipe(rateToYenSchema);

export const currencyInputSchema = z.object({ homeCurrency: currencyCodeSchema, rateToYen: typedRateSchema });
