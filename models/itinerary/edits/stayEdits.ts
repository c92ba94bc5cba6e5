import { areNearby, isAirport, isSamePlace } from '@/models/itinerary/stops';
import type { Stay, Stop } from '@/models/itinerary/types';

import { scheduleVisits } from './addStop';
import { moveItem, removeStays, spliceItems } from './stayLists';

/** Splits `stays` into runs that move as one: an overnight stay with the stops in its town on the way in and out. */
export function listStayGroups(stays: readonly Stay[]): Stay[][] {
  const belongsTo = (stop: Stay, host: Stay | undefined) =>
    host !== undefined && stop.days.length === 0 && !isAirport(stop.base) && areNearby(stop.base, host.base);
  const findHost = (group: readonly Stay[] = []) => group.find(({ days }) => days.length > 0);

  const groups: Stay[][] = [];
  for (const stay of stays) {
    const group = belongsTo(stay, findHost(groups.at(-1))) ? [...groups.pop()!, stay] : [stay];
    while (stay.days.length > 0 && groups.at(-1)?.every((other) => belongsTo(other, stay))) {
      group.unshift(...groups.pop()!);
    }
    groups.push(group);
  }
  return groups;
}

/** A stop on the way is a group of its own. */
function listGroupsAround(stays: readonly Stay[], stay: Stay) {
  const groups = stay.days.length > 0 ? listStayGroups(stays) : stays.map((other) => [other]);
  return { groups, groupIndex: groups.findIndex((group) => group.includes(stay)) };
}

export function moveStay(stays: readonly Stay[], stay: Stay, step: -1 | 1): readonly Stay[] {
  const { groups, groupIndex } = listGroupsAround(stays, stay);
  return groups[groupIndex + step] ? moveItem(groups, groupIndex, step).flat() : stays;
}

export function removeStay(stays: readonly Stay[], stay: Stay): Stay[] {
  const { groups, groupIndex } = listGroupsAround(stays, stay);
  const group = groups[groupIndex]!;
  return removeStays(stays, stays.indexOf(group[0]!), group.length);
}

export function addNight({ base, days }: Stay): Stay {
  return { base, days: [...days, []] };
}

/**
 * Removes the last free day or, without one, joins the last two days. The visits of an only night become stops on the
 * way, so no place is lost.
 */
export function removeNight({ base, days }: Stay): Stay[] {
  if (days.length <= 1) return [base, ...days.flat()].map((stop) => ({ base: stop, days: [] }));
  const freeDayOffset = days.map((visits) => visits.length).lastIndexOf(0);
  if (freeDayOffset !== -1) return [{ base, days: spliceItems(days, freeDayOffset, 1) }];
  return [{ base, days: [...days.slice(0, -2), days.slice(-2).flat()] }];
}

/** Returns the last overnight stay before that of `base`, from which `base` could be a day trip instead. */
export function findDayTripHost(stays: readonly Stay[], base: Stop): Stay | undefined {
  const stayIndex = stays.findIndex((stay) => stay.base === base);
  const host = stays.filter(({ days }, index) => index < stayIndex && days.length > 0).at(-1);
  return host && !isAirport(base) && !isSamePlace(host.base, base) ? host : undefined;
}

/** Nights that the traveller chose move to the host, so that later dates hold. Default nights are dropped. */
export function makeDayTrip(stays: readonly Stay[], stay: Stay): readonly Stay[] {
  const host = findDayTripHost(stays, stay.base);
  if (!host) return stays;
  const [firstVisits, ...laterDays] = stay.days;
  const newHost =
    firstVisits && !stay.hasDefaultNights
      ? { base: host.base, days: [...host.days, [stay.base, ...firstVisits], ...laterDays] }
      : scheduleVisits(host, [stay.base, ...stay.days.flat()]);
  return removeStays(spliceItems(stays, stays.indexOf(host), 1, newHost), stays.indexOf(stay), 1);
}
