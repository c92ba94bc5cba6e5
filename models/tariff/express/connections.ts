import { expressConnections } from '@/models/content/loader/surcharges';
import { findRevisionInForce } from '@/models/content/revisions';
import type { ExpressConnection } from '@/models/content/schemas/surcharges';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { findPairValue } from '@/models/tariff/lookups';
import { isShinkansenRide, type RideGroup } from '@/models/tariff/rideGroups';
import type { IsoDate } from '@/utils/dates';

import { findExpressRate } from './limitedExpress';
import { findShinkansenRate } from './shinkansen';
import { isOnTrain } from './trains';
import type { SurchargeRate } from './types';

/** Takes `percent` of the price without its seat fee, rounded down to 10 yen. */
function getDiscountedYen({ reservedYen, seatFeesYen }: SurchargeRate, percent: number): number {
  return Math.floor(((reservedYen - seatFeesYen) * percent) / 100 / 10) * 10;
}

function isEligible(connection: ExpressConnection, express: RideGroup, shinkansen: RideGroup): boolean {
  return (
    isOnTrain(express.firstRide, connection.trainIds) &&
    isShinkansenRide(shinkansen.firstRide) &&
    connection.shinkansenStationIds.includes(shinkansen.firstRide.fromStationId) &&
    connection.shinkansenStationIds.includes(shinkansen.lastRide.toStationId)
  );
}

/** Returns the combined rate of two consecutive tickets that meet at Tsuruga or Takeo-Onsen. */
export function findConnectionRate(first: RideGroup, second: RideGroup, date: IsoDate): SurchargeRate | undefined {
  const connection = expressConnections.find(
    ({ stationId }) => stationId === first.lastRide.toStationId && stationId === second.firstRide.fromStationId,
  );
  if (!connection) return undefined;
  const [express, shinkansen] = isShinkansenRide(first.firstRide) ? [second, first] : [first, second];
  if (!isEligible(connection, express, shinkansen)) return undefined;

  const revision = findRevisionInForce(connection.revisions, date);
  const expressRate = findExpressRate(express, date);
  const shinkansenRate = findShinkansenRate(shinkansen, date);
  if (!revision || !expressRate || !shinkansenRate) return undefined;

  const extraYen = findPairValue(revision.extraYen, first.firstRide.fromStationId, second.lastRide.toStationId) ?? 0;
  const unreservedYen =
    getDiscountedYen(expressRate, revision.percent) + getDiscountedYen(shinkansenRate, revision.percent) + extraYen;
  return {
    ...expressRate,
    kind: 'connection',
    reservedYen: unreservedYen + expressRate.seatFeesYen,
    unreservedYen,
    greenSplitStationId: connection.stationId,
    estimateReasons: listEstimateReasons(revision).concat(expressRate.estimateReasons, shinkansenRate.estimateReasons),
  };
}
