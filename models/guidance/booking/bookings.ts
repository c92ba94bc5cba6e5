import { places } from '@/models/content/loader/places';
import { buildOrder, isHeldFromPreviousLeg, isReservedOnline } from '@/models/guidance/buySteps';
import { buildTicketedLeg, type TicketedLeg } from '@/models/guidance/ticketedLeg';
import { isBookableRide, listTrains } from '@/models/guidance/tickets';
import type { GuideOptions, Ticket } from '@/models/guidance/types';
import type { Ride } from '@/models/routing/types';
import { getFirstSection, groupRides, isJrRide, type RideGroup } from '@/models/tariff/rideGroups';
import type { EvaluatedLeg, EvaluatedPlan, RidePart } from '@/models/trips/evaluation/types';
import { groupBy, sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';

import { listAdvanceFares } from './advanceFares';
import { getOpening } from './openings';
import { hasReservedSeats, listSeatRisks } from './risks';
import { findRemoteSale, findSeatPurchase, findSeller } from './sellers';
import type { Booking, Opening, RemoteSale } from './types';

const getAirportStationIds = createLazyGetter(
  () => new Set(places.flatMap(({ kind, onward, stationIds }) => (kind === 'airport' && !onward ? stationIds : []))),
);

/** A JR ticket office sells every JR train, including one that runs on over another railway. */
function getOfficeId({ rides, firstRide }: RideGroup): string {
  return rides.some(isJrRide) ? 'jr' : getFirstSection(firstRide).operator.id;
}

/** Partitions the bookable ones of `rides` into runs that one ticket office sells. */
function listOfficeRuns(rides: readonly Ride[]): Ride[][] {
  const vehicles = groupRides(rides.filter(isBookableRide), (_group, ride) => ride.isThrough);
  const runs: Ride[][] = [];
  vehicles.forEach((vehicle, index) => {
    const continuesRun = index > 0 && getOfficeId(vehicles[index - 1]!) === getOfficeId(vehicle);
    if (continuesRun) runs.at(-1)!.push(...vehicle.rides);
    else runs.push([...vehicle.rides]);
  });
  return runs;
}

/** A private railway's express ticket is booked without its base fare, which a machine sells on the day. */
function isBookedWith(ticket: Ticket, parts: readonly RidePart[], isJr: boolean): boolean {
  const part = ticket.parts.find(({ ride }) => isBookableRide(ride));
  if (!part || !parts.includes(part) || ticket.kind === 'tax' || isHeldFromPreviousLeg(ticket)) return false;
  return ticket.kind !== 'fare' || isJr || !part.surcharge;
}

/** Partitions `parts` into those that share one express ticket or reservation. */
function groupBySeatTicket(parts: readonly RidePart[], tickets: readonly Ticket[]): RidePart[][] {
  const findSeatTicket = (part: RidePart) =>
    tickets.find((ticket) => ticket.trains.length > 0 && ticket.parts.includes(part));
  return [...groupBy(parts, (part) => findSeatTicket(part) ?? part).values()];
}

/** Two tickets for one seat, such as a pass and a ticket beyond its area, have to be issued together at an office. */
function describeSales(partGroups: readonly RidePart[][]): Pick<Booking, 'remoteSales' | 'canBookRemotely'> {
  if (partGroups.some(([firstPart]) => firstPart!.ride.isThrough)) return { remoteSales: [], canBookRemotely: false };
  const salesBySource = new Map<unknown, RemoteSale>();
  let canBookRemotely = true;
  for (const parts of partGroups) {
    const sale = findRemoteSale(parts);
    if (sale) salesBySource.set(sale.kind === 'seller' ? sale.seller : sale.purchase, sale);
    // The operator of a bus or boat takes bookings even where the content lacks its site.
    else if (parts[0]!.surcharge) canBookRemotely = false;
  }
  return { remoteSales: [...salesBySource.values()], canBookRemotely };
}

/** That a pass holder's seats open with all the others is recalled, not confirmed. */
function findOpening(parts: readonly RidePart[], date: IsoDate): Opening | null {
  const rule = findSeller(parts)?.opening;
  if (!rule) return null;
  return getOpening({ ...rule, isConfirmed: rule.isConfirmed && !parts.some(findSeatPurchase) }, date);
}

function hasThroughFare(partGroups: readonly RidePart[][], tickets: readonly Ticket[]): boolean {
  return partGroups
    .filter((parts) => findSeller(parts)?.eTicket)
    .some((parts) => tickets.some((ticket) => ticket.parts.includes(parts[0]!) && ticket.parts.length > parts.length));
}

function buildBooking(rides: readonly Ride[], ticketedLeg: TicketedLeg): Booking {
  const { leg, segment } = ticketedLeg.leg;
  const parts = ticketedLeg.leg.parts.filter(({ rideIndex }) => rides.includes(segment.route.rides[rideIndex]!));
  const isJr = rides.some(isJrRide);
  const tickets = ticketedLeg.tickets.filter((ticket) => isBookedWith(ticket, parts, isJr));
  const partGroups = groupBySeatTicket(parts, tickets);
  const trains = listTrains(parts, ticketedLeg);
  const risks = listSeatRisks(rides, leg.date);
  const couldReserve = parts.some(({ ride, seat }) => seat === 'unreserved' && hasReservedSeats(ride, leg.date));
  return {
    from: parts[0]!.from,
    to: parts.at(-1)!.to,
    firstRideIndex: parts[0]!.rideIndex,
    trains,
    operator: getFirstSection(rides[0]!).operator,
    isJr,
    order: buildOrder(tickets, parts, ticketedLeg),
    partyYen: sumBy(tickets, ({ partyYen }) => partyYen),
    isEstimate: tickets.some(({ isEstimate }) => isEstimate),
    seatPurchases: [...new Set(parts.flatMap((part) => findSeatPurchase(part) ?? []))],
    ...describeSales(partGroups),
    isOnlineOnly: parts[0]!.surcharge !== null && tickets.length > 0 && tickets.every(isReservedOnline),
    hasThroughFare: hasThroughFare(partGroups, tickets),
    opening: findOpening(partGroups[0]!, leg.date),
    risks,
    advisesReservedSeat: couldReserve && (risks.length > 0 || trains.some(({ needsBaggageSeat }) => needsBaggageSeat)),
    followsFlight: getAirportStationIds().has(segment.fromStationId),
    advanceFares: tickets
      .filter(({ kind }) => kind === 'express')
      .flatMap((ticket) => listAdvanceFares(ticket, segment))
      .sort((first, second) => first.adultYen - second.adultYen),
  };
}

/** Lists what can be booked for a leg, in travel order. An unreserved seat that a pass pays for usually needs nothing. */
export function listBookings(ticketedLeg: TicketedLeg): Booking[] {
  return listOfficeRuns(ticketedLeg.leg.segment.route.rides)
    .map((rides) => buildBooking(rides, ticketedLeg))
    .filter(({ order, advisesReservedSeat }) => order.tickets.length > 0 || advisesReservedSeat);
}

export function listLegBookings(leg: EvaluatedLeg, legIndex: number, options: GuideOptions): Booking[] {
  return leg.kind === 'route' ? listBookings(buildTicketedLeg(leg, legIndex, options)) : [];
}

/** Divides what `plan` leaves to pay into the bookings that cost money and the fares that are paid on the way. */
export function itemizeOwedFares(plan: EvaluatedPlan, options: GuideOptions) {
  const paidBookings = plan.legs
    .flatMap((leg, legIndex) => listLegBookings(leg, legIndex, options))
    .filter(({ partyYen }) => partyYen > 0);
  return { paidBookings, otherYen: plan.owedYen - sumBy(paidBookings, ({ partyYen }) => partyYen) };
}
