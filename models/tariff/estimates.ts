import type { Amount, TariffRevision } from '@/models/content/schemas/fares';
import type { Section } from '@/models/content/types';

import type { RideGroup } from './rideGroups';
import type { EstimateReason } from './types';

export const UNCONFIRMED_DISTANCE_REASON: EstimateReason = { kind: 'unconfirmed_distance' };

const TOLERANCE_TENTHS_KM = { recalled: 1, estimated: 5 };

/** Lists why `amount`, read from `revision`, is an estimate. */
export function listEstimateReasons(
  revision: TariffRevision,
  amount?: Pick<Amount, 'isConfirmed' | 'estimateReason'>,
): EstimateReason[] {
  if (revision.isConfirmed && amount?.isConfirmed !== false) return [];
  const text = amount?.estimateReason ?? revision.estimateReason;
  return [text ? { kind: 'stated', text } : { kind: 'unconfirmed_amount' }];
}

export function listDistinctReasons(reasons: readonly EstimateReason[]): readonly EstimateReason[] {
  if (reasons.length < 2) return reasons;
  const getKey = (reason: EstimateReason) => (reason.kind === 'stated' ? reason.text : reason.kind);
  return [...new Map(reasons.map((reason) => [getKey(reason), reason])).values()];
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
