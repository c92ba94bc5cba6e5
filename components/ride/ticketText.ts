import { t } from '@lingui/core/macro';

import { formatShortPurchaseName } from '@/components/wording/chipText';
import type { Seat } from '@/constants/tripOptions';
import type { BookedTrain, FareItem, Ticket } from '@/models/guidance/types';
import { getLocalName } from '@/utils/i18n';
import { formatList } from '@/utils/text';

/** Names `item` inside a sentence. */
function formatItem(item: FareItem): string {
  switch (item.kind) {
    case 'fare':
      return item.parts[0]!.ride.service.mode === 'rail' ? t`the fare ticket` : t`the ticket`;
    case 'express':
      return t`the express ticket`;
    case 'nozomi':
      return t`the Nozomi or Mizuho ticket`;
    case 'seat':
      return t`the reservation`;
    case 'tax':
      return t`the tax ticket`;
    case 'stopover_ticket':
      return item.isCircular ? t`the circular ticket` : t`the stopover ticket`;
    default: {
      const name = formatShortPurchaseName(item);
      return t`the ${name}`;
    }
  }
}

/** Formats "the fare ticket and the express ticket". Two tickets of one kind make it "all your tickets". */
export function formatItems(items: readonly FareItem[]): string {
  const names = items.map(formatItem);
  if (new Set(names).size === names.length) return formatList(names);
  return formatList([
    ...items.filter((item) => 'stored' in item).map(formatItem),
    t`all your tickets for this journey`,
  ]);
}

export function formatTicket(ticket: Ticket): string {
  const from = getLocalName(ticket.from);
  const to = getLocalName(ticket.to);
  switch (ticket.kind) {
    case 'fare':
      if (ticket.isTransfer) return t`Transfer ticket, ${from} to ${to}`;
      return ticket.parts[0]!.ride.service.mode === 'rail'
        ? t`Fare ticket, ${from} to ${to}`
        : t`Ticket, ${from} to ${to}`;
    case 'express':
      return t`Express ticket, ${from} to ${to}`;
    case 'nozomi':
      return t`Nozomi or Mizuho ticket, ${from} to ${to}`;
    case 'seat':
      return t`Reservation, ${from} to ${to}`;
    case 'tax':
      return t`Visitor tax ticket`;
  }
}

function formatTrainSeat(train: string, seat: Seat | null): string {
  switch (seat) {
    case null:
      return train;
    case 'unreserved':
      return t`${train}, unreserved seat`;
    case 'reserved':
      return t`${train}, reserved seat`;
    case 'green':
      return t`${train}, Green Car`;
  }
}

function formatBaggageSeat(bookedTrain: BookedTrain): string {
  const train = getLocalName(bookedTrain);
  if (bookedTrain.seat === 'unreserved') return t`${train}, priced as unreserved, but needs an oversized-baggage seat`;
  return bookedTrain.seat === 'green'
    ? t`${train}, Green Car, oversized-baggage seat`
    : t`${train}, oversized-baggage seat`;
}

export function formatTrains(trains: readonly BookedTrain[]): string[] {
  return trains.map((train) => {
    const seat = train.needsBaggageSeat ? formatBaggageSeat(train) : formatTrainSeat(getLocalName(train), train.seat);
    const to = getLocalName(train.to);
    return trains.length > 1 ? t`${seat}, to ${to}` : seat;
  });
}
