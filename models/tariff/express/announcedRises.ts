import { announcedRises } from '@/models/content/loader/surcharges';
import type { AnnouncedRise } from '@/models/content/schemas/surcharges';
import type { Ride } from '@/models/routing/types';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { findPairValue } from '@/models/tariff/lookups';
import type { RideGroup } from '@/models/tariff/rideGroups';
import type { IsoDate } from '@/utils/dates';

import { isOnTrain } from './trains';
import type { Supplement } from './types';

function affectsRide({ trainIds, lineIds }: AnnouncedRise, ride: Ride): boolean {
  return isOnTrain(ride, trainIds) && ride.sections.some(({ line }) => lineIds.includes(line.id));
}

/** Returns the rise in `charge` for the rides of `group`. A rise of unknown size adds 0 yen and a reason. */
export function getAnnouncedRise(charge: AnnouncedRise['charge'], group: RideGroup, date: IsoDate): Supplement {
  const rise = announcedRises.find(
    (candidate) =>
      candidate.charge === charge &&
      candidate.validFrom <= date &&
      group.rides.some((ride) => affectsRide(candidate, ride)),
  );
  if (!rise) return { yen: 0, estimateReasons: [] };
  const yen = findPairValue(rise.knownRiseYen, group.firstRide.fromStationId, group.lastRide.toStationId);
  return { yen: yen ?? 0, estimateReasons: listEstimateReasons(rise, { isConfirmed: yen !== undefined }) };
}
