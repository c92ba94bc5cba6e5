import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { AmountRow } from '@/components/verdict/AmountRow';
import type { TicketOrder } from '@/models/guidance/types';

import { startsHeadcount } from './orderRequest';
import { describeHeadcount } from './requestLines';
import { formatTicket, formatTrains } from './ticketText';

/** The tickets of `order`, with whom each is for and what it costs. */
export function OrderLines({ order }: { order: TicketOrder }) {
  return order.tickets.map((ticket, index) => (
    <Column key={index}>
      {startsHeadcount(order, index) && (
        <AppText variant="small" isMuted>
          {describeHeadcount(ticket).en}
        </AppText>
      )}
      <AmountRow
        label={formatTicket(ticket)}
        hint={formatTrains(ticket.trains).join('\n')}
        yen={ticket.partyYen}
        isEstimate={ticket.isEstimate}
      />
    </Column>
  ));
}
