import { t } from '@lingui/core/macro';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import {
  MAX_BOOKING_FIELD_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OWN_FARE_YEN,
  MAX_RATE_TO_YEN,
  MIN_RATE_TO_YEN,
} from '@/constants/limits';
import type { InputError } from '@/models/store/inputSchemas';
import { formatDate } from '@/utils/dates';
import { formatYen } from '@/utils/money';

function describeErrorCode(code: InputError): string {
  switch (code) {
    case 'trip_name_empty':
      return t`Give your trip a name.`;
    case 'place_name_empty':
      return t`Enter the name of the place.`;
    case 'name_too_long':
      return t`Use ${MAX_NAME_LENGTH} characters or fewer.`;
    case 'date_invalid':
      return t`Enter a real date, with its day, month and year.`;
    case 'date_out_of_range': {
      const firstDay = formatDate(FIRST_TRAVEL_DATE, 'dayMonthYear');
      const lastDay = formatDate(LAST_TRAVEL_DATE, 'dayMonthYear');
      return t`Choose a date from ${firstDay} to ${lastDay}.`;
    }
    case 'return_before_outbound':
      return t`The return cannot be before the journey out.`;
    case 'time_invalid':
      return t`Enter a time such as 14:03.`;
    case 'booking_field_too_long':
      return t`Use ${MAX_BOOKING_FIELD_LENGTH} characters or fewer.`;
    case 'note_too_long':
      return t`Use ${MAX_NOTE_LENGTH} characters or fewer.`;
    case 'fare_invalid':
      return t`Enter the fare in yen, such as 1,200.`;
    case 'fare_negative':
      return t`The fare cannot be below zero.`;
    case 'fare_too_high': {
      const maxFare = formatYen(MAX_OWN_FARE_YEN);
      return t`Enter a fare of ${maxFare} or less.`;
    }
    case 'fare_fractional':
      return t`Enter whole yen, such as 1,200.`;
    case 'currency_missing':
      return t`Choose your currency.`;
    case 'rate_invalid':
      return t`Enter the rate as a number, such as 161.5.`;
    case 'rate_ambiguous':
      return t`That comma could mark decimals or thousands. Use a point for decimals, or leave the comma out.`;
    case 'rate_not_positive':
      return t`The rate must be more than zero.`;
    case 'rate_out_of_range':
      return t`Enter a rate between ${MIN_RATE_TO_YEN} and ${MAX_RATE_TO_YEN}.`;
  }
}

/** `error` is a form's field error or a validation issue, from a schema of models/store/inputSchemas.ts. */
export function describeInputError(error: { message?: string } | undefined): string | undefined {
  return error && describeErrorCode(error.message as InputError);
}
