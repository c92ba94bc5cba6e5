import * as v from 'valibot';

import { travelDateSchema } from '@/models/store/inputSchemas';
import type { IsoDate } from '@/utils/dates';

/** False for the incomplete or out-of-range values that a date field reports while it is being typed in. */
export function isTravelDate(date: string | null): date is IsoDate {
  return v.is(travelDateSchema, date);
}
