import type { Ride } from '@/models/routing/types';
import type { IsoDate } from '@/utils/dates';

import { halveAmount } from './childFares';
import { findConnectionRate } from './express/connections';
import { priceGreenCharge } from './express/greenCharge';
import { continuesExpressTicket, findExpressRate } from './express/limitedExpress';
import { getSeasonAdjustment } from './express/seasons';
import { continuesShinkansenTicket, findFastAddOn, findShinkansenRate } from './express/shinkansen';
import type { SurchargeRate } from './express/types';
import { buildFare, buildUnpriced, EMPTY_FARE, mergeFares } from './fareResults';
import { findSubgroup, groupRides, isShinkansenRide, joinRideGroups, type RideGroup } from './rideGroups';
import { isForecastAllReserved, resolveSeat } from './seats';
import { joinAcrossThroughLines } from './throughLines';
import type { FareResult, SeatOptions } from './types';

const MISSING_SURCHARGE = { kind: 'any_surcharge' } as const;

interface SurchargeTicket {
  group: RideGroup;
  rate: SurchargeRate | undefined;
}

function listTickets(rides: readonly Ride[], { date }: SeatOptions): SurchargeTicket[] {
  const trainGroups = groupRides(
    rides,
    (group, ride) => continuesShinkansenTicket(group, ride, date) || continuesExpressTicket(group, ride),
  );
  const groups = joinAcrossThroughLines(trainGroups, (_arrival, departure) => departure.isThrough);
  const tickets: SurchargeTicket[] = [];
  groups.forEach((group, index) => {
    if (group.firstRide.service.trainId === null) return;
    const previousGroup = tickets.at(-1)?.group;
    const isAdjacent = previousGroup !== undefined && previousGroup === groups[index - 1];
    const connectionRate = isAdjacent && findConnectionRate(previousGroup, group, date);
    if (connectionRate) {
      tickets[tickets.length - 1] = { group: joinRideGroups(previousGroup, group), rate: connectionRate };
    } else {
      const findRate = isShinkansenRide(group.firstRide) ? findShinkansenRate : findExpressRate;
      tickets.push({ group, rate: findRate(group, date) });
    }
  });
  return tickets;
}

/** Returns what a reserved seat costs an adult on top of an unreserved one. */
function getReservationYen(group: RideGroup, rate: SurchargeRate, date: IsoDate): number {
  const seasonYen = getSeasonAdjustment(rate.calendarId, date).yen * rate.seatFeeCount;
  return rate.reservedYen + (findFastAddOn(group, date)?.yen ?? 0) + seasonYen - rate.unreservedYen;
}

/** An unreserved seat costs the same in every season and on every train. */
function priceUnreservedTicket(group: RideGroup, rate: SurchargeRate, { date }: SeatOptions): FareResult {
  const mayNeedReservation = group.rides.some((ride) => isForecastAllReserved(ride, date));
  const forecastMarginYen = mayNeedReservation ? getReservationYen(group, rate, date) : 0;
  const adult = { yen: rate.unreservedYen, forecastMarginYen };
  return buildFare(group, {
    kind: 'express',
    label: { kind: 'surcharge', surchargeKind: rate.kind, seat: 'unreserved', season: null },
    adult,
    child: halveAmount(adult, rate.childRounding),
    estimateReasons: rate.estimateReasons.concat(mayNeedReservation ? { kind: 'forecast_all_reserved' } : []),
  });
}

/** With a Green seat on any of the rides, the Green charge replaces the seat fees. */
function priceReservedTicket(group: RideGroup, rate: SurchargeRate, options: SeatOptions): FareResult {
  const { date, seat } = options;
  const fastAddOn = findFastAddOn(group, date);
  if (!fastAddOn) return buildUnpriced(group, MISSING_SURCHARGE);

  const adjustment = getSeasonAdjustment(rate.calendarId, date);
  const greenGroup = findSubgroup(group, (ride) => resolveSeat(ride, seat, date) === 'green');
  const regularYen = greenGroup ? rate.reservedYen - rate.seatFeesYen : rate.reservedYen;
  const yen = regularYen + fastAddOn.yen + adjustment.yen * rate.seatFeeCount;
  const adult = { yen, forecastMarginYen: adjustment.marginYen * rate.seatFeeCount };
  const expressFare = buildFare(group, {
    kind: 'express',
    label: {
      kind: 'surcharge',
      surchargeKind: rate.kind,
      seat: greenGroup ? 'green' : 'reserved',
      season: adjustment.season,
    },
    adult,
    child: halveAmount(adult, rate.childRounding),
    estimateReasons: rate.estimateReasons.concat(fastAddOn.estimateReasons, adjustment.estimateReasons),
  });
  if (!greenGroup) return expressFare;
  return mergeFares([expressFare, priceGreenCharge(greenGroup, rate, date)]);
}

function priceTicket({ group, rate }: SurchargeTicket, options: SeatOptions): FareResult {
  if (!rate) return buildUnpriced(group, MISSING_SURCHARGE);
  const isUnreserved = group.rides.every((ride) => resolveSeat(ride, options.seat, options.date) === 'unreserved');
  return isUnreserved ? priceUnreservedTicket(group, rate, options) : priceReservedTicket(group, rate, options);
}

/**
 * Prices the express and Green tickets of `rides`. It assumes that the traveller stays inside the gates at each change,
 * so the legs of a stopover ticket need one call each.
 */
export function priceSurcharges(rides: readonly Ride[], options: SeatOptions): FareResult {
  if (rides.every((ride) => ride.service.trainId === null)) return EMPTY_FARE;
  return mergeFares(listTickets(rides, options).map((ticket) => priceTicket(ticket, options)));
}
