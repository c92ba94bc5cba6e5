import type { YearlyPeriod } from '@/models/content/schemas/calendars';
import type { Suspension } from '@/models/content/schemas/services';
import type { Closure } from '@/models/segments/types';
import { formatDate } from '@/utils/dates';
import { getLocalName, i18n, translateContent } from '@/utils/i18n';

/** Any leap year, so that every day of a season exists in it. */
const LEAP_YEAR = 2028;

const formatMonthDay = (monthDay: string) => formatDate(`${LEAP_YEAR}-${monthDay}`, 'dayMonth');

export function formatSeasonDays([first, last]: YearlyPeriod): { firstDay: string; lastDay: string } {
  return { firstDay: formatMonthDay(first), lastDay: formatMonthDay(last) };
}

function formatSuspension(service: string, suspension: Suspension): string {
  const { firstDate, lastDate } = suspension;
  const reason = translateContent(suspension.reason);
  if (!lastDate) return i18n._('{service} is not running on this route. {reason}', { service, reason });
  return i18n._('{service} does not run from {firstDay} to {lastDay}. {reason}', {
    service,
    reason,
    firstDay: formatDate(firstDate, 'dayMonthYear'),
    lastDay: formatDate(lastDate, 'dayMonthYear'),
  });
}

/** Says when the service runs. */
export function formatClosure(closure: Closure): string {
  const service = getLocalName(closure.service);
  if (closure.kind === 'suspended') return formatSuspension(service, closure.suspension);
  const values = { service, ...formatSeasonDays(closure.season) };
  return closure.kind === 'out_of_season'
    ? i18n._('{service} runs on this route only from about {firstDay} to {lastDay}.', values)
    : i18n._('From {firstDay} to {lastDay}, {service} runs only at weekends and on public holidays.', values);
}
