import { t } from '@lingui/core/macro';

import type { RideStep, SegmentStep } from '@/models/segments/types';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import { minBy, sumBy } from '@/utils/collections';
import { getLocalName } from '@/utils/i18n';
import { formatFare } from '@/utils/money';
import { formatMinutes } from '@/utils/text';

import { formatOwnFareMode } from './legText';

const MAX_NAMED_STOP_COUNT = 6;

/** Names stops in order. More than `MAX_NAMED_STOP_COUNT` end in a count of the rest. */
export function formatStopSequence(names: readonly string[]): string {
  const separator = '\u00A0› ';
  if (names.length <= MAX_NAMED_STOP_COUNT) return names.join(separator);
  const firstNames = names.slice(0, MAX_NAMED_STOP_COUNT - 1);
  const otherStopCount = names.length - firstNames.length;
  return [...firstNames, t`${otherStopCount} more stops`].join(separator);
}

/** Returns the longest express ride of `steps` or, without one, the longest ride. Undefined if there are no rides. */
function findMainRide(steps: readonly SegmentStep[]): RideStep | undefined {
  const rideSteps = steps.filter((step) => step.kind === 'ride');
  const expressSteps = rideSteps.filter(({ ride }) => ride.service.hasSurcharge);
  return minBy(expressSteps.length > 0 ? expressSteps : rideSteps, ({ ride }) => -ride.minutes);
}

export function findMainLineColor(evaluatedLeg: EvaluatedLeg): string | undefined {
  return evaluatedLeg.kind === 'route' ? findMainRide(evaluatedLeg.segment.steps)?.line.color : undefined;
}

export function formatMainRideName(steps: readonly SegmentStep[]): string {
  const mainRide = findMainRide(steps);
  return mainRide ? getLocalName(mainRide) : t`Walk`;
}

/** A forecast season touches most legs of a trip, so the trip's total says that once instead. */
export function listOwnEstimateReasons(evaluatedLeg: EvaluatedLeg) {
  const charges = evaluatedLeg.kind === 'route' ? evaluatedLeg.charges : [];
  return charges.flatMap((charge) => charge.estimateReasons).filter(({ kind }) => kind !== 'forecast_season');
}

/** Formats what one adult has left to pay on `legs`. Returns null if that is nothing and no purchase pays, or unknown. */
export function formatAdultTotal(legs: readonly EvaluatedLeg[]): string | null {
  const yen = sumBy(legs, (leg) => leg.adultOwedYen);
  if (yen > 0) return formatFare(yen, legs.flatMap(listOwnEstimateReasons).length > 0);
  return legs.some(({ purchases }) => purchases.length > 0) ? t`Covered` : null;
}

/** Names a leg's main vehicle and its time: "Hikari · 2 h 40 min". */
export function formatTransport(evaluatedLeg: EvaluatedLeg): string {
  if (evaluatedLeg.kind === 'unpriced') return t`Choose a route again`;
  if (evaluatedLeg.kind === 'own_fare') {
    const { mode } = evaluatedLeg.leg;
    return mode ? formatOwnFareMode(mode) : t`Fare entered by you`;
  }
  const { steps, route } = evaluatedLeg.segment;
  return `${formatMainRideName(steps)} · ${formatMinutes(route.minutes)}`;
}

/** Returns null if the leg needs nothing from the traveller. */
export function describeLegProblem(evaluatedLeg: EvaluatedLeg): string | null {
  if (evaluatedLeg.kind === 'unpriced') return t`Choose a route again`;
  if (evaluatedLeg.kind === 'route') return evaluatedLeg.segment.closure && t`Not running on this day`;
  const { fareYen, mode } = evaluatedLeg.leg;
  if (fareYen !== null) return null;
  return mode ? `${formatOwnFareMode(mode)} · ${t`No fare yet`}` : t`No fare yet`;
}
