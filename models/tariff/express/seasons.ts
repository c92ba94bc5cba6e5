import calendarFiles from '@/assets/content/calendars/seasons';
import { findRevisionInForce } from '@/models/content/revisions';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { isInPeriods } from '@/models/tariff/lookups';
import { getRequired, indexById } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';

import type { CalendarRevision, RevisedRecord } from './records';
import type { Supplement } from './types';

interface SeasonAdjustment extends Supplement {
  /** Displayed text, such as "off-peak". Absent in the regular season. */
  name?: string;
}

const UNKNOWN_SEASON_REASON =
  'We don’t have the busy and quiet days for this date. This is the regular price: a seat can cost a few hundred yen more or less.';

const getCalendarsById = createLazyGetter(() => indexById<RevisedRecord<CalendarRevision>>(calendarFiles));

/** Returns the change to one seat fee on `date`. An unknown season is priced as the regular one. */
export function getSeasonAdjustment(calendarId: string | undefined, date: IsoDate): SeasonAdjustment {
  if (calendarId === undefined) return { yen: 0, estimateReasons: [] };
  const revision = findRevisionInForce(getRequired(getCalendarsById(), calendarId).revisions, date);
  if (!revision || date > revision.validUntil) return { yen: 0, estimateReasons: [UNKNOWN_SEASON_REASON] };
  const season = revision.seasons.find(({ periods }) => isInPeriods(periods, date));
  return {
    yen: season?.adjustmentYen ?? 0,
    estimateReasons: listEstimateReasons(revision, season),
    name: season?.name,
  };
}
