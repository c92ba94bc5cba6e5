import { shinkansenTables } from '@/models/content/loader/surcharges';
import { findRevisionInForce } from '@/models/content/revisions';
import type { ShinkansenRevision, TriangularMatrix } from '@/models/content/schemas/surcharges';
import type { Ride } from '@/models/routing/types';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { findPairValue } from '@/models/tariff/lookups';
import { findSubgroup, getFirstSection, isShinkansenRide, type RideGroup } from '@/models/tariff/rideGroups';
import type { IsoDate } from '@/utils/dates';
import { memoizeByValue } from '@/utils/lazy';

import { getAnnouncedRise } from './announcedRises';
import { findTrain } from './trains';
import type { Supplement, SurchargeRate } from './types';

function findMatrixValue(matrix: TriangularMatrix, stationId: string, otherStationId: string): number | undefined {
  const { stationIds, rows } = matrix;
  return rows[stationId]?.[stationIds.indexOf(otherStationId)] ?? rows[otherStationId]?.[stationIds.indexOf(stationId)];
}

const listTablesAt = memoizeByValue((stationId: string) =>
  shinkansenTables.filter(({ revisions }) =>
    revisions.some(({ reservedYen }) => reservedYen.stationIds.includes(stationId)),
  ),
);

/** Returns the reserved surcharge between two stations, and the revision of the table that lists them. */
export function findShinkansenPair(
  fromStationId: string,
  toStationId: string,
  date: IsoDate,
): { revision: ShinkansenRevision; reservedYen: number } | undefined {
  for (const table of listTablesAt(fromStationId)) {
    const revision = findRevisionInForce(table.revisions, date);
    const reservedYen = revision && findMatrixValue(revision.reservedYen, fromStationId, toStationId);
    if (reservedYen) return { revision, reservedYen };
  }
  return undefined;
}

/** One surcharge covers a change between shinkansen in the same direction, if a table lists the two ends. */
export function continuesShinkansenTicket({ firstRide, lastRide }: RideGroup, ride: Ride, date: IsoDate): boolean {
  if (!isShinkansenRide(lastRide) || !isShinkansenRide(ride)) return false;
  const isReversal = lastRide.sections.at(-1)?.fromStationId === getFirstSection(ride).toStationId;
  return (
    lastRide.toStationId === ride.fromStationId &&
    !isReversal &&
    findShinkansenPair(firstRide.fromStationId, ride.toStationId, date) !== undefined
  );
}

function countSeatFees(revision: ShinkansenRevision, fromStationId: string, toStationId: string): number {
  const { stationIds } = revision.reservedYen;
  const fromIndex = stationIds.indexOf(fromStationId);
  const toIndex = stationIds.indexOf(toStationId);
  const passedIds = stationIds.slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1);
  return revision.secondSeatFeeStationIds?.every((stationId) => passedIds.includes(stationId)) ? 2 : 1;
}

export function findShinkansenRate({ firstRide, lastRide }: RideGroup, date: IsoDate): SurchargeRate | undefined {
  const { fromStationId } = firstRide;
  const { toStationId } = lastRide;
  const pair = findShinkansenPair(fromStationId, toStationId, date);
  if (!pair) return undefined;

  const { revision, reservedYen } = pair;
  const seatFeeCount = countSeatFees(revision, fromStationId, toStationId);
  const seatFeesYen = revision.seatFeeYen * seatFeeCount;
  const specialUnreservedYen = findPairValue(revision.specialUnreservedYen, fromStationId, toStationId);
  const isConfirmed = !findPairValue(revision.unconfirmedPairs, fromStationId, toStationId);
  return {
    kind: 'shinkansen',
    reservedYen,
    unreservedYen: specialUnreservedYen ?? reservedYen - seatFeesYen,
    seatFeesYen,
    seatFeeCount,
    calendarId: findTrain(firstRide)?.calendarId,
    greenSplitStationId: revision.greenSplitStationId,
    childRounding: 'down',
    estimateReasons: listEstimateReasons(revision, { isConfirmed }),
  };
}

/**
 * Returns the add-on for the part of `group` that is on Nozomi, Mizuho, Hayabusa or Komachi. Returns undefined if that
 * part ends at a station where those trains do not call.
 */
export function findFastAddOn(group: RideGroup, date: IsoDate): Supplement | undefined {
  const fastGroup = findSubgroup(group, (ride) => findTrain(ride)?.hasFastAddOn === true);
  if (!fastGroup) return { yen: 0, estimateReasons: [] };

  const { fromStationId } = fastGroup.firstRide;
  const { toStationId } = fastGroup.lastRide;
  const matrix = findShinkansenPair(fromStationId, toStationId, date)?.revision.fastAddOnYen;
  const yen = matrix && findMatrixValue(matrix, fromStationId, toStationId);
  if (yen === undefined) return undefined;
  const rise = getAnnouncedRise('fast_add_on', fastGroup, date);
  return { yen: yen + rise.yen, estimateReasons: rise.estimateReasons };
}
