import { taxes } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Ride } from '@/models/routing/types';

import { listEstimateReasons } from './estimates';
import { buildFare, EMPTY_FARE, mergeFares } from './fareResults';
import { createRideGroup } from './rideGroups';
import type { FareOptions, FareResult } from './types';

/** Prices the taxes due on arrival at a station. A child pays them in full. */
export function priceTaxes(rides: readonly Ride[], { date }: FareOptions): FareResult {
  return mergeFares(
    rides.map((ride, index) => {
      const tax = taxes.find(({ arrivalStationId }) => arrivalStationId === ride.toStationId);
      const revision = tax && findRevisionInForce(tax.revisions, date);
      if (!revision) return EMPTY_FARE;
      return buildFare(createRideGroup([ride], index), {
        kind: 'tax',
        label: { kind: 'named', name: tax.label },
        amount: { yen: revision.yen },
        estimateReasons: listEstimateReasons(revision),
      });
    }),
  );
}
