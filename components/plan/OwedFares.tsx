import { plural, t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { AmountRow } from '@/components/verdict/AmountRow';
import { useEngine } from '@/hooks/useEngine';
import { useSettings } from '@/hooks/useSettings';
import type { Booking } from '@/models/guidance/booking/types';
import type { TicketOrder } from '@/models/guidance/types';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Trip } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';
import { formatDate } from '@/utils/dates';
import { getLocalName } from '@/utils/i18n';

const MAX_UNFOLDED_TICKET_COUNT = 2;

function describeOrder(order: TicketOrder): string {
  const day = formatDate(order.date);
  if (order.tickets.every(({ kind }) => kind === 'seat')) return t`Seat reservations for ${day}`;
  return order.tickets.some(({ kind }) => kind === 'fare') ? t`Tickets for ${day}` : t`Express tickets for ${day}`;
}

function TicketRow({ booking }: { booking: Booking }) {
  const from = getLocalName(booking.from);
  const to = getLocalName(booking.to);
  return (
    <AmountRow
      label={t`${from} to ${to}`}
      hint={describeOrder(booking.order)}
      yen={booking.partyYen}
      isEstimate={booking.isEstimate}
    />
  );
}

function TicketRows({ bookings }: { bookings: readonly Booking[] }) {
  const rows = bookings.map((booking, index) => <TicketRow key={index} booking={booking} />);
  const rideCount = bookings.length;
  if (rideCount <= MAX_UNFOLDED_TICKET_COUNT) return rows;
  return (
    <>
      <AmountRow
        label={plural(rideCount, { one: 'Tickets for # ride', other: 'Tickets for # rides' })}
        yen={sumBy(bookings, ({ partyYen }) => partyYen)}
        isEstimate={bookings.some(({ isEstimate }) => isEstimate)}
      />
      <Disclosure label={t`Each ticket’s price`}>{rows}</Disclosure>
    </>
  );
}

/** What `plan` leaves to pay: the express and bus tickets, and the sum of the other fares. */
export function OwedFares({ trip, plan }: { trip: Trip; plan: EvaluatedPlan }) {
  const { paysByIcCard } = useSettings().settings;
  const { paidBookings, otherYen } = useEngine().itemizeOwedFares(plan, { party: trip, paysByIcCard });
  if (paidBookings.length === 0 && (otherYen === 0 || plan.purchases.length === 0)) return null;
  return (
    <Card>
      <Column gap="sm">
        <TicketRows bookings={paidBookings} />
        {otherYen > 0 && <AmountRow label={t`Fares to pay as you go`} hint={t`Each leg says how.`} yen={otherYen} />}
      </Column>
    </Card>
  );
}
