import { findStation } from '@/models/content/network';
import { findCity } from '@/models/content/search/cities';
import { groupBy, minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import type { BilingualName } from '@/utils/i18n';

import { countNights } from './edits/stayLists';
import { findStopRecord, isAirport, isTown } from './stops';
import type { Stay, Stop } from './types';

/** The places that a trip is named after. */
export type TripOutline =
  | { kind: 'towns'; towns: readonly BilingualName[] }
  /** `via` and `to` are the town furthest from the first and the longest other stay, in the order of travel. */
  | { kind: 'tour'; from: BilingualName; to: BilingualName; via: BilingualName };

const MAX_LISTED_TOWN_COUNT = 4;

function findTown(stop: Stop) {
  const station = isTown(stop) ? undefined : findStation(stop.stationId ?? '');
  return (station && findCity(station)) ?? findStopRecord(stop);
}

export function outlineTrip(stays: readonly Stay[]): TripOutline {
  const namedStays = stays.filter((stay) => !isAirport(stay.base) && (stay.days.length > 0 || stay === stays.at(-1)));
  const staysByTown = groupBy(namedStays, ({ base }) => findTown(base));
  const towns = [...staysByTown.keys()].filter((town) => town !== undefined);
  const [from, ...laterTowns] = towns;
  if (!from || towns.length <= MAX_LISTED_TOWN_COUNT) return { kind: 'towns', towns };

  const furthestTown = minBy(laterTowns, (town) => -getDistanceKm(from, town));
  const otherTowns = laterTowns.filter((town) => town !== furthestTown);
  const longestStayTown = minBy(otherTowns, (town) => -countNights(staysByTown.get(town)!));
  const [via, to] = laterTowns.filter((town) => town === furthestTown || town === longestStayTown);
  return { kind: 'tour', from, to: to!, via: via! };
}
