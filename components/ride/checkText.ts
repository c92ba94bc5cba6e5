/** Words for the steps at a gate or a vehicle's door. */
import { t } from '@lingui/core/macro';

import { formatIcRefusal } from '@/components/wording/paymentText';
import type { CheckNote, DoorStep, ETicketNote, GateStep, Ticket } from '@/models/guidance/types';
import { getLocalName } from '@/utils/i18n';
import { formatFare } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';

import { describeHeadcount } from './requestLines';
import { formatItems } from './ticketText';

function formatETicketNote(note: ETicketNote): string {
  switch (note.kind) {
    case 'e_ticket':
      return note.acceptsQrCode
        ? t`With an e-ticket: each traveller scans their QR code or taps their linked IC card. Never insert the printed seat slip.`
        : t`With an e-ticket: each traveller taps their linked IC card.`;
    case 'e_ticket_transfer':
      if (!note.connectsByIcCard) {
        return joinSentences(
          t`With an e-ticket: put the other train’s paper ticket in first, then tap your linked IC card.`,
          note.acceptsQrCode && t`With a QR code, use the staffed gate.`,
        );
      }
      return joinSentences(
        t`With an e-ticket: tap your linked IC card once.`,
        note.acceptsQrCode && t`With a QR code, you usually scan it first, then tap your IC card.`,
      );
    case 'e_ticket_connection':
      return note.connectsByIcCard
        ? t`An e-ticket covers only the bullet train. With one, tap your IC card here: the linked one, if you linked one.`
        : t`An e-ticket covers only the bullet train. With one, you need a separate paper ticket here.`;
  }
}

export function formatCheckNote(note: CheckNote): string {
  switch (note.kind) {
    case 'dont_tap':
      return note.refusal
        ? joinSentences(t`Don’t tap your IC card.`, formatIcRefusal(note.refusal))
        : t`Don’t tap your IC card: you would pay twice.`;
    case 'tapped_in': {
      const station = getLocalName(note.station);
      return t`Tapped in at ${station} after all? Paper first, then tap the same card here.`;
    }
    case 'orange_gate':
      return t`Use an orange gate: the others keep the ticket. Enter the next gate within 60 minutes.`;
    case 'may_be_refused':
      return t`If the gate closes, show both to staff.`;
    case 'may_stop_short':
      return t`If the machine sold no ticket this far, pay the rest at a fare adjustment machine first.`;
    case 'keep_return_ticket':
      return t`Keep the return ticket for the way back.`;
    case 'before_stopover':
      return t`Keep the ticket. It also takes you on after your stop.`;
    case 'after_stopover':
      return t`This is the ticket that brought you here. Don’t pay again.`;
    case 'includes_tax':
      return t`The visitor tax is included.`;
    case 'transfer_ticket':
      return t`Ask for a transfer ticket (“norikae-ken”), so that you pay only once.`;
    case 'paid_on_each_tram':
      return t`In cash, each tram takes its own fare. The amount at the last stop is the total for all of them.`;
    default:
      return formatETicketNote(note);
  }
}

export function formatGateTitle({ gate, ...step }: GateStep): string {
  const station = getLocalName(step.station);
  const signs = getLocalName(step.signs);
  if (gate === 'entry') return t`${signs} gate at ${station}`;
  return gate === 'transfer' ? t`Transfer gate at ${station}` : t`Way out at ${station}`;
}

function formatInsertion(step: GateStep): string {
  const items = formatItems(step.items);
  const returnedItems = formatItems(step.returnedItems);
  const returnedCount = step.returnedItems.length;
  if (step.items.length === 1) {
    return returnedCount === 1
      ? t`Put ${items} in the slot, and take it back.`
      : t`Put ${items} in the slot. The gate keeps it.`;
  }
  if (returnedCount === 0) return t`Put ${items} in the slot together. The gate keeps them.`;
  return returnedCount === step.items.length
    ? t`Put ${items} in the slot together, and take them back.`
    : t`Put ${items} in the slot together, and take back ${returnedItems}.`;
}

function formatDueFare(ticket: Ticket): string {
  const amount = formatFare(ticket.partyYen, ticket.isEstimate);
  const party = describeHeadcount(ticket).en;
  const from = getLocalName(ticket.from);
  const to = getLocalName(ticket.to);
  return t`Pay the fare from ${from} to ${to} in cash: ${amount} for ${party}.`;
}

function formatGateAction(step: GateStep): string {
  const items = formatItems(step.items);
  const returnedItems = formatItems(step.returnedItems);
  switch (step.action) {
    case 'tap':
      return step.gate === 'entry' ? t`Tap your IC card on the reader.` : t`Tap the same card again.`;
    case 'insert':
      return formatInsertion(step);
    case 'scan':
      return t`Open ${items} on your phone, and hold its QR code to the gate’s reader.`;
    case 'show':
      return joinSentences(
        step.items.length > 0 ? t`Use the staffed gate, and show ${items}.` : t`Use the staffed gate.`,
        ...step.dueTickets.map(formatDueFare),
        step.gate !== 'entry' && step.returnedItems.some(({ kind }) => kind === 'fare') && t`Keep ${returnedItems}.`,
        step.returnedItems.length === 0 && step.items.length > 0 && t`Staff keep the tickets, which end here.`,
      );
  }
}

export function formatGateText(step: GateStep): string {
  if (step.gate !== 'transfer') return formatGateAction(step);
  const line = getLocalName(step.signs);
  return joinSentences(
    step.isShinkansen
      ? t`Follow the transfer signs to the ${line}, not the exit.`
      : t`Follow the transfer signs to the other lines, not the exit.`,
    formatGateAction(step),
  );
}

/** Returns the warning for an exit gate that returns a stopover ticket, or null for any other gate. */
export function formatStopoverWarning({ gate, returnedItems }: GateStep): { title: string; message: string } | null {
  const tickets = returnedItems.filter(({ kind }) => kind === 'stopover_ticket');
  if (gate !== 'exit' || tickets.length === 0) return null;
  const items = formatItems(tickets);
  return {
    title: t`Keep ${items}`,
    message: t`It pays for a later ride too. If in doubt, say “tochū gesha” (stopover) at the staffed gate.`,
  };
}

export function formatDoorTitle({ door }: DoorStep): string {
  return { boarding: t`As you get on`, changing: t`As you change`, alighting: t`As you get off` }[door];
}

const hasDriver = ({ mode }: DoorStep) => mode === 'tram' || mode.endsWith('_bus');

function formatDoorTap(step: DoorStep): string {
  const { door } = step;
  if (door === 'changing') return t`Tap as you get off, and as you get on the next one. The card pays only one fare.`;
  if (door === 'alighting') return t`Tap your IC card on the reader by the driver or staff.`;
  return hasDriver(step)
    ? t`Tap your IC card on the reader. If the driver asks, tap again as you get off.`
    : t`Pay with your IC card, at the boarding gate or the ticket window.`;
}

export function formatDoorText(step: DoorStep): string {
  const items = formatItems(step.items);
  switch (step.action) {
    case 'tap_in':
      return t`If there is a reader at the door, tap your IC card. You usually pay as you get off.`;
    case 'take_slip':
      return t`If a machine at the door offers a numbered slip, take one. Fares are usually checked as you get off.`;
    case 'tap':
      return formatDoorTap(step);
    case 'show':
      return hasDriver(step) ? t`Show ${items} to the driver or staff.` : t`Show ${items} at the boarding gate.`;
    case 'pay':
      return joinSentences(
        step.items.length > 0 && t`Show ${items} to the driver or staff.`,
        ...step.dueTickets.map(formatDueFare),
        t`Use exact coins: the machine usually changes only ¥1,000 notes.`,
      );
  }
}
