import { type IsoDate, toIsoDate } from '@/utils/dates';

import { useServices } from './useServices';

/** Returns the date in the device's time zone, as of the current render. */
export function useToday(): IsoDate {
  return toIsoDate(useServices().getNow());
}
