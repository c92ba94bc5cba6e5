import { addIsoDays, countDaysBetween, type IsoDate } from './dates';

/** A pass that starts later than this was chosen for another start date than the one the form then showed. */
const MAX_PASS_OFFSET_DAYS = 30;

/** A pass start, and the trip's start date when it was saved or picked. */
interface PassStartChoice {
  startDate: IsoDate;
  passStartDate: IsoDate;
  isSaved: boolean;
}

/**
 * Returns the pass start for `newStartDate`: the same day of the trip, or null for the first. A pass start that was
 * picked before the start date stays where it is, if the trip still begins by then.
 */
export function followStartDate(choice: PassStartChoice, newStartDate: IsoDate): IsoDate | null {
  const { startDate, passStartDate, isSaved } = choice;
  const offsetDays = countDaysBetween(startDate, passStartDate);
  if (isSaved) return addIsoDays(newStartDate, offsetDays);
  if (startDate <= newStartDate && newStartDate <= passStartDate) return passStartDate;
  return offsetDays > 0 && offsetDays <= MAX_PASS_OFFSET_DAYS ? addIsoDays(newStartDate, offsetDays) : null;
}
