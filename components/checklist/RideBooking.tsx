import { t } from '@lingui/core/macro';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEngine } from '@/hooks/useEngine';
import { useToday } from '@/hooks/useToday';
import type { Booking } from '@/models/guidance/booking/types';
import { getLocalName, translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';
import { formatList } from '@/utils/text';

import { BookingDetails } from './BookingDetails';
import { formatAdvanceFare } from './bookingText';
import { type BookingProps, BookingWarnings } from './BookingWarnings';
import { formatBookingTitle } from './itemText';

function formatSellers({ remoteSales }: Booking): string | null {
  const names = remoteSales.flatMap((sale) => (sale.kind === 'seller' ? translateContent(sale.seller.name) : []));
  const sellers = formatList([...new Set(names)]);
  return sellers ? t`In person, or online from ${sellers}.` : null;
}

/** A booking that a ride still needs: its warnings, and a row that opens the ways to make it. */
export function RideBooking(props: BookingProps) {
  const { booking } = props;
  const [fare] = useEngine().listFaresOnSale(booking, useToday());
  const [isOpen, setIsOpen] = useState(false);
  const from = getLocalName(booking.from);
  const to = getLocalName(booking.to);
  return (
    <>
      <BookingWarnings {...props} />
      <ListCard>
        <ListRow
          icon={Store}
          title={booking.partyYen > 0 ? t`How to buy ${from} to ${to}` : t`How to reserve ${from} to ${to}`}
          subtitle={joinSentences(formatSellers(booking), fare && formatAdvanceFare(fare))}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={formatBookingTitle(booking)} onClose={() => setIsOpen(false)}>
          <BookingDetails {...props} />
        </Sheet>
      )}
    </>
  );
}
