import type { Ride } from '@/models/routing/types';

import { getTravellerAmount } from './childFares';
import { findConnectionRate } from './express/connections';
import { priceGreenCharge } from './express/greenCharge';
import { continuesExpressTicket, findExpressRate } from './express/limitedExpress';
import { getSeasonAdjustment } from './express/seasons';
import { continuesShinkansenTicket, findFastAddOn, findShinkansenRate } from './express/shinkansen';
import type { SurchargeRate } from './express/types';
import { buildFare, buildUnpriced, EMPTY_FARE, mergeFares } from './fareResults';
import { findSubgroup, groupRides, isShinkansenRide, joinRideGroups, type RideGroup } from './rideGroups';
import { resolveSeat } from './seats';
import { joinAcrossThroughLines } from './throughLines';
import type { FareOptions, FareResult } from './types';

const CHARGE_NAME = 'surcharge for this train';

interface SurchargeTicket {
  group: RideGroup;
  rate: SurchargeRate | undefined;
}

function listTickets(rides: readonly Ride[], { date }: FareOptions): SurchargeTicket[] {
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

/** An unreserved seat costs the same in every season and on every train. */
function priceUnreservedTicket(group: RideGroup, rate: SurchargeRate, { traveller }: FareOptions): FareResult {
  return buildFare(group, {
    kind: 'express',
    label: `${rate.label}, unreserved`,
    amount: getTravellerAmount({ yen: rate.unreservedYen }, traveller, rate.childRounding),
    estimateReasons: rate.estimateReasons,
  });
}

/** With a Green seat on any of the rides, the Green charge replaces the seat fees. */
function priceReservedTicket(group: RideGroup, rate: SurchargeRate, options: FareOptions): FareResult {
  const { date, seat, traveller } = options;
  const fastAddOn = findFastAddOn(group, date);
  if (!fastAddOn) return buildUnpriced(group, CHARGE_NAME);

  const season = getSeasonAdjustment(rate.calendarId, date);
  const greenGroup = findSubgroup(group, (ride) => resolveSeat(ride, seat, date) === 'green');
  const regularYen = greenGroup ? rate.reservedYen - rate.seatFeesYen : rate.reservedYen;
  const yen = regularYen + fastAddOn.yen + season.yen * rate.seatFeeCount;
  const label = greenGroup ? rate.label : `${rate.label}, reserved`;
  const expressFare = buildFare(group, {
    kind: 'express',
    label: season.name ? `${label} (${season.name} day)` : label,
    amount: getTravellerAmount({ yen }, traveller, rate.childRounding),
    estimateReasons: rate.estimateReasons.concat(fastAddOn.estimateReasons, season.estimateReasons),
  });
  if (!greenGroup) return expressFare;
  return mergeFares([expressFare, priceGreenCharge(greenGroup, rate, date)]);
}

function priceTicket({ group, rate }: SurchargeTicket, options: FareOptions): FareResult {
  if (!rate) return buildUnpriced(group, CHARGE_NAME);
  const isUnreserved = group.rides.every((ride) => resolveSeat(ride, options.seat, options.date) === 'unreserved');
  return isUnreserved ? priceUnreservedTicket(group, rate, options) : priceReservedTicket(group, rate, options);
}

/**
 * Prices the express and Green tickets of `rides`. It assumes that the traveller stays inside the gates at each change,
 * so the legs of a stopover ticket need one call each.
 */
export function priceSurcharges(rides: readonly Ride[], options: FareOptions): FareResult {
  if (rides.every((ride) => ride.service.trainId === null)) return EMPTY_FARE;
  return mergeFares(listTickets(rides, options).map((ticket) => priceTicket(ticket, options)));
}
