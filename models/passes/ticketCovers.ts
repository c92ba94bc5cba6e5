import { visitorTicketRecords } from '@/models/content/loader/products';
import type { TicketEndRecord } from '@/models/content/schemas/products';
import type { Ride, Service } from '@/models/routing/types';
import { getCityZone } from '@/models/tariff/jr/cityZones';
import { findRideLink } from '@/models/tariff/links';
import { memoizeByIdentity } from '@/utils/lazy';

import { getArea } from './areas';
import { listProducts } from './catalog';
import { COVER_LEVELS } from './coverage';
import type { Cover } from './covers';
import { type DatedRoute, memoizeByFares } from './datedRoute';
import type { TicketProduct, VisitorTicket } from './types';
import { DIRECTION_USAGES } from './usage';

/** False for a ride that `ticket` can pay for only as a connection. */
function isMainRide({ trainIds }: VisitorTicket, { service: { trainId } }: Pick<Ride, 'service'>): boolean {
  return trainId === null ? !trainIds : (trainIds?.includes(trainId) ?? false);
}

function isInArea({ area }: VisitorTicket, { sections }: Ride): boolean {
  return sections.every(getArea(area).includes);
}

function isAtEnd(end: TicketEndRecord | undefined, stationId: string): boolean {
  if (!end) return true;
  return ('cityZoneId' in end ? getCityZone(end.cityZoneId) : end).stationIds.includes(stationId);
}

/** Lists the indexes of the first main ride of `ticket` and of the rides that connect with it inside the gates. */
function listAllowedRideIndexes({ route: { rides }, seats }: DatedRoute, ticket: VisitorTicket): number[] {
  const isAllowed = rides.map(
    (ride, index) =>
      (isMainRide(ticket, ride) ? seats[index] !== 'green' : !ride.service.hasSurcharge) && isInArea(ticket, ride),
  );
  const mainIndex = rides.findIndex((ride, index) => isAllowed[index] && isMainRide(ticket, ride));
  if (mainIndex < 0) return [];
  const connectsToNext = (index: number) =>
    isAllowed[index] && isAllowed[index + 1] && rides[index]!.toStationId === rides[index + 1]!.fromStationId;
  const indexes = [mainIndex];
  while (connectsToNext(indexes[0]! - 1)) indexes.unshift(indexes[0]! - 1);
  while (connectsToNext(indexes.at(-1)!)) indexes.push(indexes.at(-1)! + 1);
  return indexes;
}

/** All the products of a ticket share the result. */
const getAllowedRideLister = memoizeByIdentity((ticket: VisitorTicket) =>
  memoizeByFares((datedRoute) => listAllowedRideIndexes(datedRoute, ticket)),
);

/**
 * A visitor ticket pays for whole rides only: the longest run of them from one of its ends to the other. Its main rides
 * must join the two ends themselves, so a connection can neither make a detour nor double back.
 */
export function listTicketCovers(datedRoute: DatedRoute, product: TicketProduct): Cover[] {
  const { rides } = datedRoute.route;
  const { from, to, isRoundTrip, family } = product;
  const indexes = getAllowedRideLister(family)(datedRoute);
  if (indexes.length === 0) return [];
  return [
    { start: from, end: to, usage: DIRECTION_USAGES.outbound },
    { start: to, end: from, usage: DIRECTION_USAGES[isRoundTrip ? 'inbound' : 'outbound'] },
  ].flatMap(({ start, end, usage }) => {
    const firstIndex = indexes.find((index) => isAtEnd(start, rides[index]!.fromStationId));
    const lastIndex = indexes.filter((index) => isAtEnd(end, rides[index]!.toStationId)).at(-1);
    if (firstIndex === undefined || lastIndex === undefined) return [];
    const mainRides = rides.slice(firstIndex, lastIndex + 1).filter((ride) => isMainRide(family, ride));
    if (mainRides.length === 0) return [];
    if (!isAtEnd(start, mainRides[0]!.fromStationId) || !isAtEnd(end, mainRides.at(-1)!.toStationId)) return [];
    const levels = datedRoute.spans.map(({ rideIndex }) =>
      firstIndex <= rideIndex && rideIndex <= lastIndex ? COVER_LEVELS.full : COVER_LEVELS.none,
    );
    return { entitlement: product, levels, usage, usesTravelDay: false, reservations: [] };
  });
}

/** Lists the tickets of which a ride on `service` may be a main ride. */
const listServiceTickets = memoizeByIdentity((service: Service) =>
  visitorTicketRecords.filter((ticket) => isMainRide(ticket, { service })),
);

/** Lists the products of the visitor tickets that pay for some of a route. */
export const listTicketProducts = memoizeByFares((datedRoute): readonly TicketProduct[] => {
  const tickets = datedRoute.route.rides
    .filter((ride) => ride.service.hasSurcharge || findRideLink(ride))
    .flatMap((ride) => listServiceTickets(ride.service).filter((ticket) => isInArea(ticket, ride)));
  if (tickets.length === 0) return [];
  return [...new Set(tickets)]
    .flatMap(listProducts)
    .filter((product) => product.kind === 'visitor_ticket')
    .filter((product) => listTicketCovers(datedRoute, product).length > 0);
});
