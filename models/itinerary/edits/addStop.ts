import { findStation } from '@/models/content/network';
import { findCity } from '@/models/content/search/cities';
import { findPlace } from '@/models/content/search/places';
import {
  areNearby,
  createPlaceStop,
  getStopDistanceKm,
  isAirport,
  isSamePlace,
  isSight,
  isTown,
} from '@/models/itinerary/stops';
import type { Stay, Stop } from '@/models/itinerary/types';
import { minBy } from '@/utils/collections';

import { countNights, mapDays, spliceItems } from './stayLists';

const DEFAULT_NIGHT_COUNT = 2;
const MAX_DEFAULT_VISITS_PER_DAY = 3;

/** A sight that is further than this from every base gets a base of its own. */
export const MAX_DAY_TRIP_KM = 200;

function createStay(base: Stop): Stay {
  const days = isAirport(base) ? [] : Array.from({ length: DEFAULT_NIGHT_COUNT }, () => []);
  return { base, days, hasDefaultNights: true };
}

/** Returns the offset of the day that suits `visit`, which is `days.length` if the stay needs another night. */
function chooseDayOffset({ base, days }: Stay, visit: Stop): number {
  const hasRoom = (visits: readonly Stop[]) => visits.length < MAX_DEFAULT_VISITS_PER_DAY;
  if (days.length === 1 && hasRoom(days[0]!) && areNearby(base, visit) && !isTown(visit)) return 0;

  // The day of arrival is left for travel.
  const findFullDay = (suits: (visits: readonly Stop[]) => boolean) =>
    [...days.keys()].find((offset) => offset > 0 && suits(days[offset]!));
  return (
    findFullDay((visits) => hasRoom(visits) && visits.some((other) => areNearby(other, visit))) ??
    findFullDay((visits) => visits.length === 0) ??
    days.length
  );
}

/** Adds `visits` to a day with visits near the first of them, else to a free day, else to a new day. */
export function scheduleVisits(stay: Stay, visits: readonly [Stop, ...Stop[]]): Stay {
  const dayOffset = chooseDayOffset(stay, visits[0]);
  return { ...stay, days: spliceItems(stay.days, dayOffset, 1, [...(stay.days[dayOffset] ?? []), ...visits]) };
}

/** A traveller can stay in a district, but visits a sight from its town. */
function createStayForSight(sight: Stop): Stay {
  const station = findStation(sight.stationId ?? '');
  const town = station && findPlace(sight.placeId)?.kind === 'sight' ? findCity(station) : undefined;
  return town ? scheduleVisits(createStay(createPlaceStop(town)), [sight]) : createStay(sight);
}

/** Returns the stay from which `stop` is visited, or undefined if it is a base itself. The later stay wins a tie. */
function findHostStay(stays: readonly Stay[], stop: Stop): Stay | undefined {
  if (isTown(stop) || isAirport(stop)) return undefined;
  const overnightStays = stays.filter(({ days }) => days.length > 0).reverse();
  if (!isSight(stop)) return overnightStays.find((stay) => stay === stays.at(-1) && areNearby(stay.base, stop));
  const getDistanceKm = ({ base }: Stay) => getStopDistanceKm(base, stop);
  return minBy(
    overnightStays.filter((stay) => getDistanceKm(stay) <= MAX_DAY_TRIP_KM),
    getDistanceKm,
  );
}

/** Returns `stays` itself if `stop` is the last base, to which each of its days returns already. */
export function addStop(stays: readonly Stay[], stop: Stop): readonly Stay[] {
  const lastStay = stays.at(-1);
  if (lastStay && isSamePlace(lastStay.base, stop)) return stays;
  const hostStay = findHostStay(stays, stop);
  if (hostStay) return stays.map((stay) => (stay === hostStay ? scheduleVisits(stay, [stop]) : stay));
  return [...stays, isSight(stop) ? createStayForSight(stop) : createStay(stop)];
}

/** A sight between two stays is a stop on the way. */
export function insertStop(stays: readonly Stay[], stayIndex: number, stop: Stop): Stay[] {
  return spliceItems(stays, stayIndex, 0, isSight(stop) ? { base: stop, days: [] } : createStay(stop));
}

/** After the last night, `visit` is a stop on the way to the trip's end or, if the trip ends at a base, a new day. */
export function addVisit(stays: readonly Stay[], dayIndex: number, visit: Stop): readonly Stay[] {
  const lastStay = stays.at(-1);
  if (!lastStay) return addStop(stays, visit);
  if (dayIndex < countNights(stays)) {
    return mapDays(stays, (visits, index) => (index === dayIndex ? [...visits, visit] : visits));
  }
  if (stays.length > 1 && lastStay.days.length === 0) {
    return spliceItems(stays, stays.length - 1, 0, { base: visit, days: [] });
  }
  return spliceItems(stays, stays.length - 1, 1, { ...lastStay, days: [...lastStay.days, [visit]] });
}
