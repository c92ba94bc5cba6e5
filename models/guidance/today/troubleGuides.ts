import { findNozomiRoute } from '@/models/guidance/nozomiRoute';
import { isNationalProduct } from '@/models/passes/nationalPass';
import { ridesNozomiOrMizuho } from '@/models/routing/nozomi';
import { isShinkansenRide } from '@/models/tariff/rideGroups';
import type { EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import type { RideContext } from '@/utils/rideContext';

import { findMainVehicle, listVehicles, type Vehicle } from './vehicles';

interface RideTrouble {
  ride: RideContext & Required<Pick<RideContext, 'train' | 'from' | 'to'>>;
  /** True for the ride that the leg's own time, car and seat describe. */
  isMain: boolean;
  guideIds: readonly string[];
}

/** Lists the ids of the Survival kit's guides that fit `vehicle`, a part of `leg`. The likeliest troubles come first. */
function listGuideIds({ parts, segment }: EvaluatedRouteLeg, vehicle: Vehicle): string[] {
  const ride = vehicle.rides[0]!;
  const { baseFare, surcharge, seat } = parts.find(({ rideIndex }) => segment.route.rides[rideIndex] === ride)!;
  const purchase = baseFare.kind === 'purchase' ? baseFare.purchase : null;
  const isTrain = ride.service.mode === 'rail';
  const acceptsIcCard = baseFare.kind === 'charge' && baseFare.charge.payment.kind === 'ic';
  const hasNationalPass = purchase?.kind === 'pass' && isNationalProduct(purchase.product);
  const hasNozomi = ridesNozomiOrMizuho(segment.route) || findNozomiRoute(segment.route) !== null;
  const isRelevant = {
    'gate-closed': isTrain,
    'missed-reserved-train': seat === 'reserved' || seat === 'green',
    'train-delayed': isTrain,
    'wrong-train': isTrain,
    'missed-stop': isTrain,
    'left-on-train': isTrain || ride.service.mode === 'tram',
    'nozomi-with-pass': hasNationalPass && isShinkansenRide(ride) && hasNozomi,
    'wrong-seat-or-car': surcharge !== null,
    'shinkansen-gate': isShinkansenRide(ride),
    'lost-paper-ticket': purchase?.kind !== 'pass',
    'lost-rail-pass': hasNationalPass,
    'lost-ic-card': acceptsIcCard,
    'fare-adjustment': isTrain && acceptsIcCard,
    'find-help': true,
  };
  return Object.entries(isRelevant).flatMap(([guideId, fits]) => (fits ? guideId : []));
}

/** Lists, for each vehicle of `leg`, the guides that fit it and what their phrases can say about it. */
export function listRideTroubles(leg: EvaluatedRouteLeg): RideTrouble[] {
  const { departureTime: time, carNumber: car, seatNumber: seat } = leg.leg;
  const mainRide = findMainVehicle(leg.segment)?.rides[0];
  return listVehicles(leg.segment).map((vehicle) => {
    const isMain = vehicle.rides[0] === mainRide;
    const ride = { train: vehicle, from: vehicle.from, to: vehicle.to, ...(isMain && { time, car, seat }) };
    return { ride, isMain, guideIds: listGuideIds(leg, vehicle) };
  });
}
