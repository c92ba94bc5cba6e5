import { gatesRecord } from '@/models/content/loader/gates';
import { getTariff } from '@/models/tariff/operators/tariffs';
import { getFirstSection } from '@/models/tariff/rideGroups';
import type { RidePart } from '@/models/trips/evaluation/types';

import { findAreaIcRefusal, isKeptForReturn } from './gateSteps';
import type { PaidArea } from './paidAreas';
import { listBaseItems, listDueTickets, type TicketedLeg } from './ticketedLeg';
import { findPaperReason } from './tickets';
import type { CheckNote, DoorStep, FareItem } from './types';

type FareCheck = Pick<DoorStep, 'action' | 'items' | 'dueTickets'>;

function paysOnAlighting({ parts, hasFareBox }: PaidArea): boolean {
  return hasFareBox && !gatesRecord.payOnBoardingLineIds.includes(getFirstSection(parts[0]!.ride).line.id);
}

function buildFareCheck(ticketedLeg: TicketedLeg, { parts }: PaidArea): FareCheck {
  const baseItems = listBaseItems(ticketedLeg, parts);
  const dueTickets = listDueTickets(ticketedLeg, parts);
  const isDue = (item: FareItem) => dueTickets.some((ticket) => ticket === item);
  const otherTickets = ticketedLeg.tickets.filter(
    (ticket) => ticket.kind !== 'fare' && parts.includes(ticket.parts[0]!),
  );
  const items = [...baseItems.filter((item) => !isDue(item)), ...otherTickets];
  if (baseItems.length === 0) return { action: 'tap', items, dueTickets };
  return { action: dueTickets.length > 0 ? 'pay' : 'show', items, dueTickets };
}

/** Lists what to know about an item that another leg uses too. */
function listSharedItemNotes(item: FareItem, ticketedLeg: TicketedLeg): CheckNote[] {
  if (isKeptForReturn(item, ticketedLeg)) return [{ kind: 'keep_return_ticket' }];
  const kind = item.kind === 'fare' && findPaperReason(item.charges)?.kind;
  return kind === 'before_stopover' || kind === 'after_stopover' ? [{ kind }] : [];
}

function listBoardingNotes(ticketedLeg: TicketedLeg, area: PaidArea, { action, items }: FareCheck): CheckNote[] {
  const { leg, paysByIcCard } = ticketedLeg;
  const { parts } = area;
  const notes = items.flatMap((item) => listSharedItemNotes(item, ticketedLeg));
  const isPrepaid = parts[0]!.baseFare.kind === 'purchase';
  if (paysByIcCard && (action === 'pay' || isPrepaid))
    notes.push({ kind: 'dont_tap', refusal: findAreaIcRefusal(area) });
  const hasTax = leg.charges.some(
    ({ kind, lastRideIndex }) => kind === 'tax' && lastRideIndex === parts.at(-1)!.rideIndex,
  );
  if (hasTax && !isPrepaid) notes.push({ kind: 'includes_tax' });
  return notes;
}

export function buildBoardingStep(ticketedLeg: TicketedLeg, area: PaidArea): DoorStep {
  const { from, ride } = area.parts[0]!;
  const fareCheck = buildFareCheck(ticketedLeg, area);
  const notes = listBoardingNotes(ticketedLeg, area, fareCheck);
  const step = { kind: 'door', door: 'boarding', mode: ride.service.mode, station: from, notes } as const;
  if (!paysOnAlighting(area)) return { ...step, ...fareCheck };
  return { ...step, action: fareCheck.action === 'tap' ? 'tap_in' : 'take_slip', items: [], dueTickets: [] };
}

/** Lists the parts of `area` that start with a change of vehicle. */
const listChanges = ({ parts }: PaidArea) => parts.slice(1).filter(({ ride }) => !ride.isThrough);

/** Describes getting off after `part`. Cash is paid on leaving the first vehicle, in return for a transfer ticket. */
function buildExitCheck(ticketedLeg: TicketedLeg, area: PaidArea, part: RidePart): FareCheck & Pick<DoorStep, 'notes'> {
  const fareCheck = buildFareCheck(ticketedLeg, area);
  const isLast = part === area.parts.at(-1);
  const [firstChange] = listChanges(area);
  if (fareCheck.action !== 'pay') return { ...fareCheck, notes: [] };
  if (firstChange && getTariff(part.ride).hasIcOnlyTransfers) {
    return { ...fareCheck, dueTickets: isLast ? fareCheck.dueTickets : [], notes: [{ kind: 'paid_on_each_tram' }] };
  }
  if (firstChange && area.parts.indexOf(part) >= area.parts.indexOf(firstChange)) {
    return { action: 'show', items: [...fareCheck.items, ...fareCheck.dueTickets], dueTickets: [], notes: [] };
  }
  const goesOn = !isLast || fareCheck.dueTickets.some(({ isTransfer }) => isTransfer);
  return { ...fareCheck, notes: goesOn ? [{ kind: 'transfer_ticket' }] : [] };
}

/** `part` is the last one of a vehicle. Returns null where the fare was taken on boarding. */
export function buildAlightingStep(ticketedLeg: TicketedLeg, area: PaidArea, part: RidePart): DoorStep | null {
  if (!paysOnAlighting(area)) return null;
  return {
    kind: 'door',
    door: part === area.parts.at(-1) ? 'alighting' : 'changing',
    mode: part.ride.service.mode,
    station: part.to,
    ...buildExitCheck(ticketedLeg, area, part),
  };
}
