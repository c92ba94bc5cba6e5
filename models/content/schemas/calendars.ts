import * as v from 'valibot';

import { idSchema, isoDateSchema, periodSchema, provenanceSchema } from './common';
import { tariffRevisionSchema } from './fares';

export const monthDaySchema = v.pipe(v.string(), v.regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/));

/** The first and last day of a yearly period, inclusive, as `MM-DD`. It may run over the end of the year. */
export const yearlyPeriodSchema = v.strictTuple([monthDaySchema, monthDaySchema]);
export type YearlyPeriod = v.InferOutput<typeof yearlyPeriodSchema>;

/** The days on which trains fill up. */
export const holidayPeakSchema = v.picklist(['golden_week', 'obon', 'new_year', 'long_weekend']);

const holidayCalendarSchema = v.strictObject({
  ...provenanceSchema.entries,
  monthDaysByYear: v.record(v.pipe(v.string(), v.regex(/^\d{4}$/)), v.array(monthDaySchema)),
  longHolidays: v.strictObject({
    golden_week: yearlyPeriodSchema,
    obon: yearlyPeriodSchema,
    new_year: yearlyPeriodSchema,
  }),
});
export type HolidayCalendar = v.InferOutput<typeof holidayCalendarSchema>;

const seasonSchema = v.strictObject({
  name: v.picklist(['off-peak', 'peak', 'super-peak']),
  adjustmentYen: v.pipe(v.number(), v.integer()),
});
export type SeasonRecord = v.InferOutput<typeof seasonSchema>;

const calendarRevisionSchema = v.strictObject({
  ...tariffRevisionSchema.entries,
  validUntil: isoDateSchema,
  /** A date in none of the periods is in the regular season. */
  seasons: v.array(
    v.strictObject({ ...seasonSchema.entries, isConfirmed: v.optional(v.boolean()), periods: v.array(periodSchema) }),
  ),
});

const forecastRuleSchema = v.strictObject({
  ...seasonSchema.entries,
  days: v.picklist([
    'all',
    'friday_to_sunday_or_long_weekend',
    'long_weekend_or_its_eve',
    'monday_to_thursday_except_holiday_or_its_eve',
  ]),
  periods: v.array(yearlyPeriodSchema),
});
export type ForecastRule = v.InferOutput<typeof forecastRuleSchema>;

const calendarSchema = v.strictObject({
  id: idSchema,
  revisions: v.array(calendarRevisionSchema),
  /** For a date that no revision holds. The first rule that matches applies, and otherwise the regular season. */
  forecast: v.optional(v.strictObject({ ...provenanceSchema.entries, rules: v.array(forecastRuleSchema) })),
});
export type CalendarRecord = v.InferOutput<typeof calendarSchema>;

export const fileSchemas = {
  'calendars/public-holidays.json': holidayCalendarSchema,
  'calendars/seasons/*.json': calendarSchema,
};
