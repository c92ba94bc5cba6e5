import { sumTenthsKm } from '@/models/content/lineSections';
import { expressTables } from '@/models/content/loader/surcharges';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Band } from '@/models/content/schemas/fares';
import type { ExpressRevision, RevisedRecord } from '@/models/content/schemas/surcharges';
import { getFareSystemId } from '@/models/routing/platforms';
import type { Ride } from '@/models/routing/types';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { getChargedTenthsKm } from '@/models/tariff/jr/routeRules';
import { findBand } from '@/models/tariff/lookups';
import { getFirstSection, isJrRide, type RideGroup } from '@/models/tariff/rideGroups';
import { getRequired, indexById } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';

import { findTrain } from './trains';
import type { SurchargeRate } from './types';

const getTablesById = createLazyGetter(() => indexById(expressTables));

function findTable(ride: Ride): RevisedRecord<ExpressRevision> | undefined {
  const fareSystemId = getFareSystemId(getFirstSection(ride).operator);
  const tableId = findTrain(ride)?.expressTableIds?.[fareSystemId];
  return tableId === undefined ? undefined : getRequired(getTablesById(), tableId);
}

/** Each ride has its own surcharge, except the part of a through train that has no table of its own. */
export function continuesExpressTicket({ lastRide }: RideGroup, ride: Ride): boolean {
  const { trainId } = ride.service;
  if (!ride.isThrough || trainId === null || trainId !== lastRide.service.trainId) return false;
  return !findTable(lastRide) !== !findTable(ride);
}

function findStretchBand(
  { stretchRates }: ExpressRevision,
  { firstRide, lastRide }: RideGroup,
  seat: 'unreserved' | 'reserved',
  tenthsKm: number,
): Band | undefined {
  const stretchRate = stretchRates?.find(
    (rate) =>
      rate.seat === seat &&
      rate.stationIds.includes(firstRide.fromStationId) &&
      rate.stationIds.includes(lastRide.toStationId),
  );
  return stretchRate && findBand(stretchRate.bands, tenthsKm);
}

export function findExpressRate(group: RideGroup, date: IsoDate): SurchargeRate | undefined {
  const ride = group.rides.find(findTable) ?? group.firstRide;
  const train = findTrain(ride);
  const revision = findRevisionInForce(findTable(ride)?.revisions ?? [], date);
  if (!train || !revision) return undefined;

  const tenthsKm =
    isJrRide(group.firstRide) && isJrRide(group.lastRide) ? getChargedTenthsKm(group) : sumTenthsKm(ride.sections);
  const band = findStretchBand(revision, group, 'reserved', tenthsKm) ?? findBand(revision.bands, tenthsKm);
  if (!band) return undefined;

  const { seatFeeYen = 0, childRounding, flatGreenCharge } = revision;
  return {
    kind: 'limited_express',
    reservedYen: band.yen,
    unreservedYen: findStretchBand(revision, group, 'unreserved', tenthsKm)?.yen ?? band.yen - seatFeeYen,
    seatFeesYen: seatFeeYen,
    seatFeeCount: 1,
    calendarId: train.calendarId,
    flatGreenCharge: flatGreenCharge && {
      yen: flatGreenCharge.yen,
      estimateReasons: listEstimateReasons(revision, flatGreenCharge),
    },
    childRounding,
    estimateReasons: listEstimateReasons(revision, train.isConfirmed ? band : train),
  };
}
