import { getBoardingPlatforms } from '@/models/routing/platforms';
import { isShinkansenRide } from '@/models/tariff/rideGroups';
import type { EvaluatedRouteLeg, RidePart } from '@/models/trips/evaluation/types';

import { listPaidAreas, type PaidArea } from './paidAreas';
import { listTickets } from './tickets';
import type { FareItem, GuideOptions, Ticket } from './types';

/** An evaluated leg, with its charges gathered into the tickets that the traveller will hold. */
export interface TicketedLeg extends GuideOptions {
  leg: EvaluatedRouteLeg;
  legIndex: number;
  areas: readonly PaidArea[];
  tickets: readonly Ticket[];
  /** The part before which each ticket is bought. A ticket that is absent is paid for on board or on arrival. */
  salePoints: ReadonlyMap<Ticket, RidePart>;
}

const getPartFareSystemId = ({ ride }: RidePart) => getBoardingPlatforms(ride).fareSystemId;

/**
 * Returns the part before which to buy a ticket that is first needed on `part`: the first one boarded on the railway
 * that runs its train, without leaving the gates.
 */
export function getSalePoint({ parts }: PaidArea, part: RidePart): RidePart {
  const boardedParts = parts.slice(0, parts.indexOf(part) + 1).filter(({ ride }) => !ride.isThrough);
  const fareSystemId = getPartFareSystemId(boardedParts.at(-1)!);
  const isOnOtherRailway = boardedParts.map((other) => getPartFareSystemId(other) !== fareSystemId);
  return boardedParts[isOnOtherRailway.lastIndexOf(true) + 1]!;
}

/** A fare that starts inside the gates is paid on arrival, unless an express takes the traveller to an office anyway. */
function findTicketSalePoint({ kind, parts }: Ticket, areas: readonly PaidArea[]): RidePart | null {
  const firstPart = parts[0]!;
  const area = areas.find((candidate) => candidate.parts.includes(firstPart))!;
  const salePoint = getSalePoint(area, firstPart);
  if (kind !== 'fare') return salePoint;
  if (area.hasFareBox) return null;
  const isBoughtAhead =
    firstPart === area.parts[0] ||
    !area.hasGates ||
    parts.some(({ ride }) => isShinkansenRide(ride)) ||
    (salePoint === area.parts[0] && area.parts.some(({ ride }) => ride.service.hasSurcharge));
  return isBoughtAhead ? salePoint : null;
}

export function buildTicketedLeg(leg: EvaluatedRouteLeg, legIndex: number, options: GuideOptions): TicketedLeg {
  const areas = listPaidAreas(leg);
  const tickets = listTickets(leg, areas, options);
  const salePoints = new Map<Ticket, RidePart>();
  for (const ticket of tickets) {
    const salePoint = findTicketSalePoint(ticket, areas);
    if (salePoint) salePoints.set(ticket, salePoint);
  }
  return { ...options, leg, legIndex, areas, tickets, salePoints };
}

/** Lists what pays the base fare of `parts`, each item once. It is empty where an IC card pays. */
export function listBaseItems({ tickets }: TicketedLeg, parts: readonly RidePart[]): FareItem[] {
  const items = parts.flatMap((part): FareItem | FareItem[] =>
    part.baseFare.kind === 'purchase'
      ? part.baseFare.purchase
      : tickets.filter((ticket) => ticket.kind === 'fare' && ticket.parts.includes(part)),
  );
  return [...new Set(items)];
}

/** Lists the fares that start on `parts` and are not bought beforehand. */
export function listDueTickets({ tickets, salePoints }: TicketedLeg, parts: readonly RidePart[]): Ticket[] {
  return tickets.filter((ticket) => !salePoints.has(ticket) && parts.includes(ticket.parts[0]!));
}
