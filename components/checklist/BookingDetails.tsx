import { t } from '@lingui/core/macro';
import BadgeJapaneseYen from 'lucide-react-native/icons/badge-japanese-yen';
import { Fragment } from 'react';

import { formatOrderAdvice } from '@/components/ride/buyText';
import { OrderLines } from '@/components/ride/OrderLines';
import { buildOrderRequest } from '@/components/ride/orderRequest';
import { StaffRequestButton } from '@/components/ride/StaffRequestButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { WebsiteButton } from '@/components/ui/WebsiteButton';
import { useEngine } from '@/hooks/useEngine';
import { useToday } from '@/hooks/useToday';
import type { Booking, RemoteSale } from '@/models/guidance/booking/types';
import { formatDate } from '@/utils/dates';
import { translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';

import { describeAdvanceFare, describeRemoteSale, describeStationSale } from './bookingDetailText';
import { type BookingProps, BookingWarnings } from './BookingWarnings';
import { describeOpening } from './japanTimeText';

function SaleLink({ sale }: { sale: RemoteSale }) {
  if (sale.kind === 'purchase') return sale.url && <WebsiteButton label={t`Official page`} url={sale.url} />;
  const seller = translateContent(sale.seller.name);
  return <WebsiteButton label={t`Open ${seller}`} url={sale.seller.url} />;
}

function AdvanceFares({ booking }: { booking: Booking }) {
  const fares = useEngine().listFaresOnSale(booking, useToday());
  if (fares.length === 0) return null;
  return (
    <Section title={t`Advance fares`} hint={t`Their seats are limited, so no total counts on them.`}>
      {fares.map((fare, index) => (
        <Notice key={index} tone="positive" icon={BadgeJapaneseYen} {...describeAdvanceFare(fare)} />
      ))}
    </Section>
  );
}

/** What `booking` is for, when it goes on sale, and each way to get it. */
export function BookingDetails({ booking, onReserveSeat }: BookingProps) {
  const today = useToday();
  const { order, opening, remoteSales, followsFlight } = booking;
  const advice = joinSentences(
    order.tickets.length > 0 && order.shownPurchases.length > 0 && formatOrderAdvice(order),
    opening && describeOpening(opening, today),
    followsFlight && t`Your flight may be late, so book after you land or leave plenty of time.`,
  );
  return (
    <>
      <Column gap="xs">
        <AppText variant="bodyStrong">{formatDate(order.date, 'full')}</AppText>
        <OrderLines order={order} />
      </Column>
      <BookingWarnings booking={booking} onReserveSeat={onReserveSeat} />
      {advice ? <AppText>{advice}</AppText> : null}
      {remoteSales.length > 0 && (
        <Section title={t`From anywhere`}>
          {remoteSales.map((sale, index) => (
            <Fragment key={index}>
              <AppText>{describeRemoteSale(sale)}</AppText>
              <SaleLink sale={sale} />
            </Fragment>
          ))}
        </Section>
      )}
      <AdvanceFares booking={booking} />
      {!booking.isOnlineOnly && (
        <Section title={t`In person`}>
          <AppText>{describeStationSale(booking)}</AppText>
          {order.tickets.length > 0 && (
            <StaffRequestButton label={t`Show to staff`} request={buildOrderRequest(order)} />
          )}
        </Section>
      )}
    </>
  );
}
