import * as v from 'valibot';

import { MAX_BOOKING_FIELD_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { parseTypedTime } from '@/utils/typedTime';

import { INPUT_ERRORS } from './inputSchemas';

/** Blank text becomes undefined. `label` matches the word that a ticket prints beside the value, which screens add back. */
function createOptionalTextSchema(maxLength: number, error: string, label?: RegExp) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, error),
    v.transform((text) => (label ? text.replace(label, '') : text) || undefined),
  );
}

/** The traveller's own details of a leg, as they are typed. */
export const legBookingSchema = v.object({
  departureTime: v.pipe(
    v.string(),
    v.trim(),
    v.transform((text) => (text === '' ? undefined : parseTypedTime(text))),
    v.optional(v.string(INPUT_ERRORS.timeInvalid)),
  ),
  carNumber: createOptionalTextSchema(
    MAX_BOOKING_FIELD_LENGTH,
    INPUT_ERRORS.bookingFieldTooLong,
    /^car\s*(?=\d)|号車$/i,
  ),
  seatNumber: createOptionalTextSchema(MAX_BOOKING_FIELD_LENGTH, INPUT_ERRORS.bookingFieldTooLong, /^seats?\s*(?=\d)/i),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH, INPUT_ERRORS.noteTooLong),
});
