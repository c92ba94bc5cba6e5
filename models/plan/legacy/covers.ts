import type { Section } from '@/models/content/types';
import { type AirportTicket, listAirportTickets, type Pass } from './catalog';
import { COVER_LEVELS, type CoverLevels, getPassLevels, type SeatOptions } from './coverage';
import type { ReservationRules } from '@/models/passes/records';
import type { Ride } from '@/models/routing/types';
import { resolveSeat } from '@/models/tariff/seats';
import { groupBy } from '@/utils/collections';

import type { Quota } from './problem';

export interface ReservationFee {
  ride: Ride;
  yenPerTraveller: number;
}

/** One way in which any one of `passes` pays for a route. */
interface PassCover {
  kind: 'pass';
  levels: CoverLevels;
  passes: readonly Pass[];
  quota: Quota | null;
  reservationFees: readonly ReservationFee[];
}

/** The rides of a route that any one of `tickets` pays for. */
interface AirportTicketCover {
  kind: 'airport_ticket';
  levels: CoverLevels;
  tickets: readonly AirportTicket[];
  rides: readonly Ride[];
}

export type Cover = PassCover | AirportTicketCover;

const ZERO_QUOTA: Quota = { reservations: 0, outboundRides: 0, inboundRides: 0 };

/** Lists each choice of which reserved seats of `cover` use up a free reservation and which are paid for. */
function listReservationChoices(
  cover: PassCover,
  rules: ReservationRules,
  rides: readonly Ride[],
  options: SeatOptions,
) {
  let covers = [cover];
  rides.forEach((ride, rideIndex) => {
    if (
      resolveSeat(ride, options.seat, options.date) !== 'reserved' ||
      !cover.levels[rideIndex]!.includes(COVER_LEVELS.full)
    )
      return;
    const feeYen = rules.feeYenByTrainId?.[ride.service.trainId!] ?? rules.feeYen;
    const reserveFreeSeat = ({ quota, ...rest }: PassCover): PassCover => ({
      ...rest,
      quota: { ...(quota ?? ZERO_QUOTA), reservations: (quota?.reservations ?? 0) + 1 },
    });
    const payForSeat = (base: PassCover): PassCover => {
      if (feeYen) return { ...base, reservationFees: [...base.reservationFees, { ride, yenPerTraveller: feeYen }] };
      const levels = [...base.levels];
      levels[rideIndex] = levels[rideIndex]!.map((level) => Math.min(level, COVER_LEVELS.baseFare));
      return { ...base, levels };
    };
    covers = covers.flatMap((base) => [reserveFreeSeat(base), payForSeat(base)]);
  });
  return covers;
}

function listCoversOfPass(pass: Pass, rides: readonly Ride[], options: SeatOptions): PassCover[] {
  const createCover = (quota: Quota | null, extraSections?: ReadonlySet<Section>): PassCover => {
    const levels = getPassLevels(pass, rides, options, extraSections);
    return { kind: 'pass', levels, passes: [pass], quota, reservationFees: [] };
  };
  const { roundTrip, reservations } = pass;
  const covers = [createCover(null)];
  if (roundTrip) {
    const { outbound, inbound } = pass.getSections();
    const isRidden = (area: ReadonlySet<Section>) =>
      rides.some((ride) => ride.sections.some((section) => area.has(section)));
    if (isRidden(outbound)) covers.push(createCover({ ...ZERO_QUOTA, outboundRides: 1 }, outbound));
    if (isRidden(inbound)) covers.push(createCover({ ...ZERO_QUOTA, inboundRides: 1 }, inbound));
  }
  return reservations ? covers.flatMap((cover) => listReservationChoices(cover, reservations, rides, options)) : covers;
}

/** Lists the distinct covers that `passes` give to `rides`. Passes with the same cover share one entry. */
export function listPassCovers(passes: readonly Pass[], rides: readonly Ride[], options: SeatOptions): PassCover[] {
  const covers = passes
    .flatMap((pass) => listCoversOfPass(pass, rides, options))
    .filter(({ levels }) => levels.some((rideLevels) => rideLevels.some((level) => level > COVER_LEVELS.none)));
  const groups = groupBy(covers, (cover) =>
    cover.quota || cover.reservationFees.length > 0 ? cover : cover.levels.join(),
  );
  return [...groups.values()].map((group) => ({ ...group[0]!, passes: group.flatMap((cover) => cover.passes) }));
}

/** Lists the airport train's ride and its connections inside the ticket's area. Empty if the ticket does not apply. */
function listTicketRides(ticket: AirportTicket, rides: readonly Ride[], options: SeatOptions, isFromAirport: boolean) {
  const ridesFromAirport = isFromAirport ? rides : [...rides].reverse();
  const getAirportEnd = (ride: Ride) => (isFromAirport ? ride.fromStationId : ride.toStationId);
  const getCityEnd = (ride: Ride) => (isFromAirport ? ride.toStationId : ride.fromStationId);
  const isInArea = (ride: Ride) => ride.sections.every((section) => ticket.sections.has(section));

  const trainRide = ridesFromAirport.find(
    (ride) => ride.service.trainId === ticket.trainId && ticket.airportStationIds.includes(getAirportEnd(ride)),
  );
  if (!trainRide || !isInArea(trainRide) || resolveSeat(trainRide, options.seat, options.date) === 'green') return [];
  const ticketRides = [trainRide];
  for (const ride of ridesFromAirport.slice(ridesFromAirport.indexOf(trainRide) + 1)) {
    const staysInsideGates = getAirportEnd(ride) === getCityEnd(ticketRides.at(-1)!);
    if (!staysInsideGates || ride.service.trainId !== null || !isInArea(ride)) break;
    ticketRides.push(ride);
  }
  return isFromAirport ? ticketRides : ticketRides.reverse();
}

export function listAirportTicketCovers(rides: readonly Ride[], options: SeatOptions): AirportTicketCover[] {
  const covers = listAirportTickets().flatMap((ticket) =>
    [true, false]
      .map((isFromAirport) => listTicketRides(ticket, rides, options, isFromAirport))
      .filter((ticketRides) => ticketRides.length > 0)
      .map((ticketRides): AirportTicketCover => {
        const getLevel = (ride: Ride) => (ticketRides.includes(ride) ? COVER_LEVELS.full : COVER_LEVELS.none);
        const levels = rides.map((ride) => ride.sections.map(() => getLevel(ride)));
        return { kind: 'airport_ticket', levels, tickets: [ticket], rides: ticketRides };
      }),
  );
  const groups = groupBy(covers, ({ levels }) => levels.join());
  return [...groups.values()].map((group) => ({ ...group[0]!, tickets: group.flatMap((cover) => cover.tickets) }));
}
