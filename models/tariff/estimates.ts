import type { Section } from '@/models/content/types';

import type { Amount, TariffRevision } from './records';
import type { RideGroup } from './rideGroups';

const UNCONFIRMED_AMOUNT_REASON = 'We could not confirm this price against a published fare table.';

export const UNCONFIRMED_DISTANCE_REASON =
  'We could not confirm the exact length of this ride, and it is close to a step in the fare table.';

const TOLERANCE_TENTHS_KM = { recalled: 1, estimated: 5 };

/** Lists why `amount`, read from `revision`, is an estimate. */
export function listEstimateReasons(
  revision: TariffRevision,
  amount?: Pick<Amount, 'isConfirmed' | 'estimateReason'>,
): string[] {
  if (revision.isConfirmed && amount?.isConfirmed !== false) return [];
  return [amount?.estimateReason ?? revision.estimateReason ?? UNCONFIRMED_AMOUNT_REASON];
}

function getStopTolerance(section: Section | undefined, stationId: string): number {
  if (!section || section.isKmSourced) return 0;
  const kmBasis = section.line.stops.find((stop) => stop.stationId === stationId)?.kmBasis;
  return kmBasis ? TOLERANCE_TENTHS_KM[kmBasis] : 0;
}

/** Returns the possible error in the length of `group`. Errors at the stops between its ends cancel out. */
export function getToleranceTenthsKm({ firstRide, lastRide }: RideGroup): number {
  return Math.max(
    getStopTolerance(firstRide.sections[0], firstRide.fromStationId),
    getStopTolerance(lastRide.sections.at(-1), lastRide.toStationId),
  );
}
