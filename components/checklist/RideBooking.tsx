import { t } from '@lingui/core/macro';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useEngine } from '@/hooks/useEngine';
import { useToday } from '@/hooks/useToday';
import type { Booking } from '@/models/guidance/booking/types';
import { translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';
import { formatList } from '@/utils/text';

import { BookingDetails } from './BookingDetails';
import { formatAdvanceFare } from './bookingText';
import type { BookingProps } from './BookingWarnings';
import { formatBookingTitle } from './itemText';

function formatSellers({ remoteSales }: Booking): string | null {
  const names = remoteSales.flatMap((sale) => (sale.kind === 'seller' ? translateContent(sale.seller.name) : []));
  const sellers = formatList([...new Set(names)]);
  return sellers ? t`Also sold online by ${sellers}.` : null;
}

/** Says where a ride can be booked ahead, with a link that opens the details. */
export function RideBooking(props: BookingProps) {
  const { booking } = props;
  const [fare] = useEngine().listFaresOnSale(booking, useToday());
  const [isOpen, setIsOpen] = useState(false);
  const offers = joinSentences(formatSellers(booking), fare && formatAdvanceFare(fare));
  return (
    <>
      {offers ? <AppText variant="caption">{offers}</AppText> : null}
      <Button variant="link" icon={Store} label={t`How to book ahead`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={formatBookingTitle(booking)} onClose={() => setIsOpen(false)}>
          <BookingDetails {...props} />
        </Sheet>
      )}
    </>
  );
}
