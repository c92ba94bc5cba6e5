import { gatesRecord } from '@/models/content/loader/gates';
import { getDisplayedLine } from '@/models/segments/steps';
import { getPayment } from '@/models/tariff/payment';
import { getFirstSection, isJrRide, isShinkansenRide } from '@/models/tariff/rideGroups';
import type { IcRefusal } from '@/models/tariff/types';
import type { RidePart } from '@/models/trips/evaluation/types';

import { listETicketNotes } from './booking/eTicketNotes';
import type { PaidArea } from './paidAreas';
import { findDeliveryKind, isOnPhone } from './purchaseSteps';
import { listBaseItems, listDueTickets, type TicketedLeg } from './ticketedLeg';
import type { CheckNote, FareItem, GateStep } from './types';

export function hasOrangeGates({ ride }: RidePart): boolean {
  return gatesRecord.orangeGateOperatorIds.includes(getFirstSection(ride).operator.id);
}

function describeSigns({ ride }: RidePart): Pick<GateStep, 'signs' | 'isShinkansen'> {
  const isShinkansen = isShinkansenRide(ride);
  return { signs: isShinkansen ? getDisplayedLine(ride) : getFirstSection(ride).operator, isShinkansen };
}

/** Lists what a gate reads for `parts`. A limited express ticket and a seat ticket are for the conductor only. */
function listGateItems(ticketedLeg: TicketedLeg, parts: readonly RidePart[]): FareItem[] {
  const shinkansenParts = parts.filter(({ ride }) => isShinkansenRide(ride));
  const expressTickets = ticketedLeg.tickets
    .filter(({ kind }) => kind === 'express' || kind === 'nozomi')
    .filter((ticket) => shinkansenParts.some((part) => ticket.parts.includes(part)));
  const dueTickets: readonly FareItem[] = listDueTickets(ticketedLeg, parts);
  return [...listBaseItems(ticketedLeg, parts), ...expressTickets].filter((item) => !dueTickets.includes(item));
}

function isJrPass(item: FareItem): boolean {
  const family = 'product' in item ? item.product.family : null;
  return family !== null && 'scope' in family && (family.scope === 'national' || family.scope === 'regional');
}

/**
 * `baseItems` are those used since the entry gate. An automatic gate refuses a second one, which has no entry record,
 * and another railway's gate may refuse a JR pass.
 */
function getAction(items: readonly FareItem[], baseItems: readonly FareItem[], { ride }: RidePart): GateStep['action'] {
  if (baseItems.length === 0) return 'tap';
  if (baseItems.length > 1 || (items.some(isJrPass) && !isJrRide(ride))) return 'show';
  if (!items.some(isOnPhone)) return 'insert';
  return items.length === 1 && findDeliveryKind(items[0]!) === 'qr' ? 'scan' : 'show';
}

function isNeededAfter(item: FareItem, part: RidePart, ticketedLeg: TicketedLeg): boolean {
  const { leg, legIndex } = ticketedLeg;
  if (item.kind === 'pass' || (item.kind === 'stopover_ticket' && item.finalLegIndex !== legIndex)) return true;
  const laterParts = leg.parts.slice(leg.parts.indexOf(part) + 1);
  return 'parts' in item
    ? laterParts.some((laterPart) => item.parts.includes(laterPart))
    : listBaseItems(ticketedLeg, laterParts).includes(item);
}

/** No operator says that a gate reads a pass together with another ticket. */
function listRefusalNotes(items: readonly FareItem[], action: GateStep['action']): CheckNote[] {
  const isUncertain = action === 'insert' && items.length > 1 && items.some(({ kind }) => kind === 'pass');
  return isUncertain ? [{ kind: 'may_be_refused' }] : [];
}

/** Returns why an IC card cannot pay, or null if the ticket or pass in hand is reason enough not to tap. */
export function findAreaIcRefusal({ parts }: PaidArea): IcRefusal | null {
  if (parts.some(({ baseFare }) => baseFare.kind === 'purchase')) return null;
  const { reason } = getPayment(parts.map(({ ride }) => ride));
  return reason?.kind === 'shinkansen' ? null : reason;
}

export function buildEntryGate(ticketedLeg: TicketedLeg, area: PaidArea): GateStep {
  const part = area.parts[0]!;
  const items = listGateItems(ticketedLeg, [part]);
  const action = getAction(items, listBaseItems(ticketedLeg, [part]), part);
  const notes = listRefusalNotes(items, action);
  if (ticketedLeg.paysByIcCard && action !== 'tap' && !isShinkansenRide(part.ride)) {
    notes.push({ kind: 'dont_tap', refusal: findAreaIcRefusal(area) });
  }
  notes.push(...listETicketNotes(area, [part]));
  const location = { station: part.from, ...describeSigns(part) };
  return { kind: 'gate', gate: 'entry', ...location, action, items, returnedItems: items, dueTickets: [], notes };
}

/** `arrivingParts` are those ridden since the last gate. */
export function buildTransferGate(
  ticketedLeg: TicketedLeg,
  area: PaidArea,
  arrivingParts: readonly RidePart[],
  part: RidePart,
): GateStep {
  const earlierParts = area.parts.slice(0, area.parts.indexOf(part));
  const isPaidOnArrival = listDueTickets(ticketedLeg, [part]).length > 0;
  const baseItems = listBaseItems(ticketedLeg, isPaidOnArrival ? earlierParts : [...earlierParts, part]);
  const items = listGateItems(ticketedLeg, [...arrivingParts, part]);
  const action = getAction(items, baseItems, part);
  const notes = listRefusalNotes(items, action);
  const mayHaveTapped = getPayment(earlierParts.map(({ ride }) => ride)).kind !== 'ticket';
  if (ticketedLeg.paysByIcCard && mayHaveTapped && action === 'insert') {
    notes.push({ kind: 'tapped_in', station: area.parts[0]!.from });
  }
  notes.push(...listETicketNotes(area, [arrivingParts.at(-1)!, part]));
  return {
    kind: 'gate',
    gate: 'transfer',
    station: part.from,
    ...describeSigns(part),
    action,
    items,
    returnedItems: items.filter((item) => isNeededAfter(item, arrivingParts.at(-1)!, ticketedLeg)),
    dueTickets: listDueTickets(ticketedLeg, arrivingParts),
    notes,
  };
}

export function isKeptForReturn(item: FareItem, { legIndex }: TicketedLeg): boolean {
  return item.kind === 'visitor_ticket' && item.legIndexes.at(-1) !== legIndex;
}

function listExitNotes(items: readonly FareItem[], ticketedLeg: TicketedLeg): CheckNote[] {
  return items.flatMap((item): CheckNote | [] => {
    if (isKeptForReturn(item, ticketedLeg)) return { kind: 'keep_return_ticket' };
    const isLocalThroughTicket =
      item.kind === 'fare' && item.charges.length > 1 && item.parts.every(({ surcharge }) => !surcharge);
    return isLocalThroughTicket ? { kind: 'may_stop_short' } : [];
  });
}

/** `arrivingParts` are those ridden since the last gate. */
export function buildExitGate(ticketedLeg: TicketedLeg, area: PaidArea, arrivingParts: readonly RidePart[]): GateStep {
  const part = arrivingParts.at(-1)!;
  const items = listGateItems(ticketedLeg, arrivingParts);
  const returnedItems = items.filter((item) => isNeededAfter(item, part, ticketedLeg));
  // An ordinary exit gate keeps a transfer ticket.
  const keepsFareTicket = returnedItems.some(({ kind }) => kind === 'fare');
  const action =
    keepsFareTicket && !hasOrangeGates(part) ? 'show' : getAction(items, listBaseItems(ticketedLeg, area.parts), part);
  const notes = listExitNotes(items, ticketedLeg);
  if (keepsFareTicket && action === 'insert') notes.push({ kind: 'orange_gate' });
  notes.push(...listETicketNotes(area, [part]));
  return {
    kind: 'gate',
    gate: 'exit',
    station: part.to,
    ...describeSigns(part),
    action,
    items,
    returnedItems,
    dueTickets: listDueTickets(ticketedLeg, arrivingParts),
    notes,
  };
}
