import { type Seat, SEATS } from '@/constants/tripOptions';
import type { Route } from '@/models/routing/types';
import { collectEstimateReasons, sumFareYen } from '@/models/tariff/fareResults';
import { getPayment } from '@/models/tariff/payment';
import { priceRides } from '@/models/tariff/routeFare';
import { listSeats } from '@/models/tariff/seats';
import { priceSurcharges } from '@/models/tariff/surcharges';
import type { FareOptions, FarePart, MissingFare } from '@/models/tariff/types';
import { minBy, sumBy } from '@/utils/collections';

import { findRouteClosure } from './closures';
import { formatSegmentId } from './segmentId';
import { getSegmentMode } from './segmentMode';
import { listSteps } from './steps';
import type { Segment } from './types';

/** A route with the prices that ranking needs. */
export interface PricedRoute {
  kind: 'priced';
  route: Route;
  options: FareOptions;
  fareParts: readonly FarePart[];
  totalYen: number;
}

export function priceRoute(
  route: Route,
  { date, seat, traveller }: FareOptions,
): PricedRoute | { kind: 'unpriced'; reason: MissingFare } {
  const options = { date, seat, traveller };
  const fare = priceRides(route.rides, options);
  if (fare.kind === 'unpriced') return fare;
  return { kind: 'priced', route, options, fareParts: fare.parts, totalYen: sumFareYen(fare.parts) };
}

/** The visitor tax is owed in one direction only, and must not make the two directions' choices differ. */
export function getUntaxedYen({ fareParts }: PricedRoute): number {
  return sumBy(fareParts, (part) => (part.kind === 'tax' ? 0 : part.yen));
}

function priceSeats({
  route,
  options,
  fareParts,
  totalYen,
}: PricedRoute): Pick<Segment, 'seats' | 'seat' | 'fareYen' | 'reservedSupplementYen'> {
  const seats = listSeats(route.rides, options.date);
  const [cheapestSeat] = seats;
  if (!cheapestSeat) return { seats, seat: null, fareYen: totalYen, reservedSupplementYen: null };

  const pricedSeat = minBy(seats, (seat) => Math.abs(SEATS.indexOf(seat) - SEATS.indexOf(options.seat)))!;
  const seatIndependentYen = sumFareYen(fareParts.filter(({ kind }) => kind === 'base' || kind === 'tax'));
  function getSeatYen(seat: Seat): number {
    const surcharges = seat === pricedSeat ? null : priceSurcharges(route.rides, { date: options.date, seat });
    if (surcharges?.kind !== 'priced') return totalYen;
    return seatIndependentYen + sumBy(surcharges.parts, (part) => part[options.traveller].yen);
  }
  const fareYen = getSeatYen(cheapestSeat);
  const reservedSupplementYen = cheapestSeat === 'unreserved' ? getSeatYen('reserved') - fareYen : 0;
  return { seats, seat: pricedSeat, fareYen, reservedSupplementYen };
}

export function describePricedRoute(pricedRoute: PricedRoute): Segment {
  const { route, options, fareParts, totalYen } = pricedRoute;
  const payment = getPayment(route.rides);
  const icAccepted = route.rides.length > 0 && payment.kind !== 'ticket';
  const { seats, seat, fareYen, reservedSupplementYen } = priceSeats(pricedRoute);
  return {
    id: formatSegmentId(route),
    fromStationId: route.fromStationId,
    toStationId: route.toStationId,
    route,
    steps: listSteps(route, options),
    options,
    closure: findRouteClosure(route, options.date),
    mode: getSegmentMode(route.rides),
    fareYen,
    reservedSupplementYen,
    totalYen,
    icTotalYen: icAccepted ? sumBy(fareParts, (part) => part.icYen) : null,
    fareParts,
    estimateReasons: collectEstimateReasons(fareParts),
    seats,
    seat,
    icAccepted,
    payment,
  };
}

/** Prices and labels `route`. Returns null if any part of its fare is unknown. */
export function buildSegment(route: Route, options: FareOptions): Segment | null {
  const result = priceRoute(route, options);
  return result.kind === 'priced' ? describePricedRoute(result) : null;
}
