import { getPatterns } from '@/models/routing/patterns';
import type { Route, Service } from '@/models/routing/types';
import { isInYearlyPeriod, isWeekendOrHoliday } from '@/models/tariff/holidays';
import type { IsoDate } from '@/utils/dates';

import type { Closure } from './types';

function findServiceClosure(service: Service, date: IsoDate): Closure | null {
  if (!service.calendar) return null;
  const { season, weekendsOnlySeason, suspensions } = service.calendar;
  const suspension = suspensions?.find(({ firstDate, lastDate = date }) => firstDate <= date && date <= lastDate);
  if (suspension) return { kind: 'suspended', service, suspension };
  if (season && !isInYearlyPeriod(season, date)) return { kind: 'out_of_season', service, season };
  if (weekendsOnlySeason && isInYearlyPeriod(weekendsOnlySeason, date) && !isWeekendOrHoliday(date)) {
    return { kind: 'weekends_only', service, season: weekendsOnlySeason };
  }
  return null;
}

/** Returns why the first of the route's services that does not run on `date` is closed, or null if all run. */
export function findRouteClosure({ rides }: Route, date: IsoDate): Closure | null {
  for (const { service } of rides) {
    const closure = findServiceClosure(service, date);
    if (closure) return closure;
  }
  return null;
}

export function listClosedServices(date: IsoDate): Service[] {
  return [...getPatterns().values()]
    .map(({ service }) => service)
    .filter((service) => findServiceClosure(service, date));
}
