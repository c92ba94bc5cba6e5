import { includesOperator } from '@/models/passes/areas';
import { findSurchargeRefusal } from '@/models/passes/coverage';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { isPassThroughRide, isThroughTrain } from '@/models/passes/passCovers';
import type { Span } from '@/models/passes/spans';
import type { Pass } from '@/models/passes/types';
import { addUsage, DIRECTION_USAGES, type Usage } from '@/models/passes/usage';
import { bypassesMachines } from '@/models/trips/machinePasses';
import { isInWindow } from '@/utils/tripDates';

import type { EvaluatedProduct, RefusalReason } from './types';

/** A pass of the plan, as it stands on one leg. */
export interface HeldPass {
  pass: Pass;
  purchase: EvaluatedProduct;
  firstLegIndex: number;
  /** What the whole trip uses of it. */
  usage: Usage;
}

/** The most relevant first. */
const REFUSAL_REASONS: readonly RefusalReason[] = [
  'excluded_train',
  'seat_class',
  'reservations_used',
  'round_trip_used',
  'travel_days_used',
  'pass_through_only',
  'not_collected',
  'no_saving',
  'outside_days',
  'outside_area',
  'other_operator',
];

export const rankRefusal = (reason: RefusalReason) => REFUSAL_REASONS.indexOf(reason);

function findReason(
  { pass, purchase, firstLegIndex, usage }: HeldPass,
  datedRoute: DatedRoute,
  spans: readonly Span[],
  legIndex: number,
): RefusalReason | null {
  const { route, seats, date } = datedRoute;
  const { rideIndex, startIndex } = spans[0]!;
  const ride = route.rides[rideIndex]!;
  const validSpan = spans.find(({ validities }) => validities.has(pass));
  const validity = validSpan?.validities.get(pass);
  if (!isInWindow(purchase, date)) return validity ? 'outside_days' : null;
  if (!validSpan) return includesOperator(pass, ride.sections[startIndex]!) ? 'outside_area' : 'other_operator';
  const isStillToBuy = !purchase.stored.isBought && legIndex < (purchase.legIndexes[0] ?? Infinity);
  if (legIndex < firstLegIndex || (isStillToBuy && bypassesMachines(pass, datedRoute))) return 'not_collected';
  if (validity === 'through_train' && !isThroughTrain(route, rideIndex)) return 'excluded_train';
  if (validity === 'pass_through' && !isPassThroughRide(route, validSpan, pass)) return 'pass_through_only';
  if (usage.travelDates.length === pass.maxTravelDays && !usage.travelDates.includes(date)) return 'travel_days_used';

  const surchargeRefusal = findSurchargeRefusal(pass, ride.service, seats[rideIndex]!, validity);
  const paysOnLeg = purchase.legIndexes.includes(legIndex);
  const isRoundTripUsed =
    (validity === 'outbound' || validity === 'inbound') &&
    !addUsage(pass, usage, DIRECTION_USAGES[validity], purchase.stored);
  if (isRoundTripUsed && !(paysOnLeg && surchargeRefusal)) return 'round_trip_used';
  if (surchargeRefusal) return surchargeRefusal;
  const hasNoReservation = seats[rideIndex] === 'reserved' && usage.reservations === pass.reservations?.limit;
  return hasNoReservation ? 'reservations_used' : 'no_saving';
}

/** Lists why each of `passes` leaves something to pay on `spans`, which are of one ride. */
export function listRefusals(
  passes: readonly HeldPass[],
  datedRoute: DatedRoute,
  spans: readonly Span[],
  legIndex: number,
): RefusalReason[] {
  return passes
    .flatMap((heldPass) => findReason(heldPass, datedRoute, spans, legIndex) ?? [])
    .sort((first, second) => rankRefusal(first) - rankRefusal(second));
}
