import * as v from 'valibot';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import {
  MAX_ADULT_COUNT,
  MAX_CHILD_COUNT,
  MAX_INFANT_COUNT,
  MAX_NAME_LENGTH,
  MAX_OWN_FARE_YEN,
  MAX_RATE_TO_YEN,
  MIN_RATE_TO_YEN,
} from '@/constants/limits';
import { isIsoDate } from '@/utils/dates';
import { parseTypedNumber } from '@/utils/typedNumber';

import { tripFieldsSchema } from './savedDataSchema';

// The rules for what the user enters.

/** The `message` of a validation issue is one of these codes. `describeInputError` puts it into words. */
export const INPUT_ERRORS = {
  tripNameEmpty: 'trip_name_empty',
  placeNameEmpty: 'place_name_empty',
  nameTooLong: 'name_too_long',
  dateInvalid: 'date_invalid',
  dateOutOfRange: 'date_out_of_range',
  returnBeforeOutbound: 'return_before_outbound',
  timeInvalid: 'time_invalid',
  bookingFieldTooLong: 'booking_field_too_long',
  noteTooLong: 'note_too_long',
  fareInvalid: 'fare_invalid',
  fareNegative: 'fare_negative',
  fareTooHigh: 'fare_too_high',
  fareFractional: 'fare_fractional',
  currencyMissing: 'currency_missing',
  rateInvalid: 'rate_invalid',
  rateAmbiguous: 'rate_ambiguous',
  rateNotPositive: 'rate_not_positive',
  rateOutOfRange: 'rate_out_of_range',
} as const;

export type InputError = (typeof INPUT_ERRORS)[keyof typeof INPUT_ERRORS];

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
function createNameSchema(emptyError: InputError) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(/[^\s\p{Cf}]/u, emptyError),
    v.check((name) => [...name].length <= MAX_NAME_LENGTH, INPUT_ERRORS.nameTooLong),
  );
}

function createCountSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const tripNameSchema = createNameSchema(INPUT_ERRORS.tripNameEmpty);

/** The name of an own-fare leg's origin or destination. */
export const endpointNameSchema = createNameSchema(INPUT_ERRORS.placeNameEmpty);

export const travelDateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, INPUT_ERRORS.dateInvalid),
  v.check((date) => date >= FIRST_TRAVEL_DATE && date <= LAST_TRAVEL_DATE, INPUT_ERRORS.dateOutOfRange),
);

export const tripInputSchema = v.object({
  ...tripFieldsSchema.entries,
  name: tripNameSchema,
  startDate: travelDateSchema,
  passStartDate: v.nullable(travelDateSchema),
  adults: createCountSchema(1, MAX_ADULT_COUNT),
  children: createCountSchema(0, MAX_CHILD_COUNT),
  infants: createCountSchema(0, MAX_INFANT_COUNT),
  seatedInfants: createCountSchema(0, MAX_INFANT_COUNT),
});

/** Converts a typed fare to whole yen. */
export const ownFareSchema = v.pipe(
  v.string(),
  v.transform((text) => {
    const result = parseTypedNumber(text, 'integer');
    return result.kind === 'number' ? result.value : NaN;
  }),
  v.number(INPUT_ERRORS.fareInvalid),
  v.minValue(0, INPUT_ERRORS.fareNegative),
  v.maxValue(MAX_OWN_FARE_YEN, INPUT_ERRORS.fareTooHigh),
  v.integer(INPUT_ERRORS.fareFractional),
);

/** Like `ownFareSchema`, but converts blank text to null. */
export const optionalOwnFareSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || null),
  v.nullable(ownFareSchema),
);

export const currencyCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, INPUT_ERRORS.currencyMissing));

export const rateToYenSchema = v.pipe(
  v.number(),
  v.gtValue(0, INPUT_ERRORS.rateNotPositive),
  v.minValue(MIN_RATE_TO_YEN, INPUT_ERRORS.rateOutOfRange),
  v.maxValue(MAX_RATE_TO_YEN, INPUT_ERRORS.rateOutOfRange),
);

/** Converts a typed exchange rate to yen per unit of the home currency. */
export const typedRateSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parseTypedNumber(dataset.value, 'decimal');
    if (result.kind === 'number') return result.value;
    addIssue({ message: result.kind === 'ambiguous' ? INPUT_ERRORS.rateAmbiguous : INPUT_ERRORS.rateInvalid });
    return NEVER;
  }),
  rateToYenSchema,
);

export const currencyInputSchema = v.object({ homeCurrency: currencyCodeSchema, rateToYen: typedRateSchema });
