import { taxes } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Ride } from '@/models/routing/types';
import { getRequired } from '@/utils/collections';

import { listEstimateReasons } from './estimates';
import { buildFare, EMPTY_FARE, mergeFares } from './fareResults';
import { createRideGroup } from './rideGroups';
import type { FareResult, SeatOptions } from './types';

const TAXES_BY_STATION_ID = new Map(taxes.map((tax) => [tax.arrivalStationId, tax]));

export function isTaxedRide({ toStationId }: Ride): boolean {
  return TAXES_BY_STATION_ID.has(toStationId);
}

/** Prices the taxes due on arrival at a station. A child pays them in full. */
export function priceTaxes(rides: readonly Ride[], { date }: SeatOptions): FareResult {
  return mergeFares(
    rides.filter(isTaxedRide).map((ride) => {
      const tax = getRequired(TAXES_BY_STATION_ID, ride.toStationId);
      const revision = findRevisionInForce(tax.revisions, date);
      if (!revision) return EMPTY_FARE;
      return buildFare(createRideGroup([ride], rides.indexOf(ride)), {
        kind: 'tax',
        label: { kind: 'named', name: tax.label },
        adult: { yen: revision.yen },
        child: { yen: revision.yen },
        estimateReasons: listEstimateReasons(revision),
      });
    }),
  );
}
