import QuickLRU from 'quick-lru';

import { seasonCalendars } from '@/models/content/loader/calendars';
import { findRevisionInForce } from '@/models/content/revisions';
import type { ForecastRule, SeasonRecord } from '@/models/content/schemas/calendars';
import { isInLongWeekend, isInYearlyPeriod, isPublicHoliday } from '@/models/tariff/holidays';
import { isInPeriods } from '@/models/tariff/lookups';
import type { Season } from '@/models/tariff/types';
import { getRequired, indexById } from '@/utils/collections';
import { addIsoDays, getWeekday, type IsoDate } from '@/utils/dates';
import { createLazyGetter, getOrInsert } from '@/utils/lazy';

import type { Supplement } from './types';

interface SeasonAdjustment extends Supplement {
  /** Null in the regular season. */
  season: Season | null;
  /** How far `yen` may be from the season that is published later. */
  marginYen: number;
}

/** The step between two seasons. A forecast is rarely wrong by more than one. */
const FORECAST_MARGIN_YEN = 200;
const MONDAY = 1;
const THURSDAY = 4;

const getCalendarsById = createLazyGetter(() => indexById(seasonCalendars));

const isMondayToThursday = (date: IsoDate) => getWeekday(date) >= MONDAY && getWeekday(date) <= THURSDAY;

const DAY_PREDICATES: Record<ForecastRule['days'], (date: IsoDate) => boolean> = {
  all: () => true,
  friday_to_sunday_or_long_weekend: (date) => !isMondayToThursday(date) || isInLongWeekend(date),
  long_weekend_or_its_eve: (date) => isInLongWeekend(date) || isInLongWeekend(addIsoDays(date, 1)),
  monday_to_thursday_except_holiday_or_its_eve: (date) =>
    isMondayToThursday(date) && !isPublicHoliday(date) && !isPublicHoliday(addIsoDays(date, 1)),
};

function buildAdjustment(record: SeasonRecord | undefined, isForecast: boolean): SeasonAdjustment {
  return {
    yen: record?.adjustmentYen ?? 0,
    season: record?.name ?? null,
    estimateReasons: isForecast ? [{ kind: 'forecast_season' }] : [],
    marginYen: isForecast ? FORECAST_MARGIN_YEN : 0,
  };
}

function findAdjustment(calendarId: string, date: IsoDate): SeasonAdjustment {
  const { revisions, forecast } = getRequired(getCalendarsById(), calendarId);
  const revision = findRevisionInForce(revisions, date);
  if (revision && date <= revision.validUntil) {
    const season = revision.seasons.find(({ periods }) => isInPeriods(periods, date));
    return buildAdjustment(season, !revision.isConfirmed || season?.isConfirmed === false);
  }
  const rule = forecast?.rules.find(
    ({ days, periods }) => periods.some((period) => isInYearlyPeriod(period, date)) && DAY_PREDICATES[days](date),
  );
  return buildAdjustment(rule, true);
}

const REGULAR_ADJUSTMENT = buildAdjustment(undefined, false);

const adjustmentCache = new QuickLRU<string, SeasonAdjustment>({ maxSize: 100 });

/** Returns the change to one seat fee on `date`: from the published calendar, or else from its forecast. */
export function getSeasonAdjustment(calendarId: string | undefined, date: IsoDate): SeasonAdjustment {
  if (calendarId === undefined) return REGULAR_ADJUSTMENT;
  return getOrInsert(adjustmentCache, `${calendarId} ${date}`, () => findAdjustment(calendarId, date));
}
