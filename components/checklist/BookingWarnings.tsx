import { t } from '@lingui/core/macro';
import Luggage from 'lucide-react-native/icons/luggage';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useEngine } from '@/hooks/useEngine';
import type { Booking } from '@/models/guidance/booking/types';
import { translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';

import { describeBaggageSeat, describeRisk } from './bookingDetailText';
import { needsBaggageSeat } from './bookingText';

export interface BookingProps {
  booking: Booking;
  /** Changes the leg's seat to a reserved one. Absent outside a trip. */
  onReserveSeat?: () => void;
}

export function BookingWarnings({ booking, onReserveSeat }: BookingProps) {
  const baggageRules = useEngine().getBaggageRules();
  const { risks, advisesReservedSeat } = booking;
  return (
    <>
      {risks.length > 0 && <Notice tone="caution" message={joinSentences(...risks.map(describeRisk))} />}
      {needsBaggageSeat(booking) && (
        <Notice
          tone="caution"
          icon={Luggage}
          message={joinSentences(describeBaggageSeat(baggageRules), translateContent(baggageRules.forwarding.note))}
        />
      )}
      {advisesReservedSeat && onReserveSeat && (
        <Button variant="secondary" label={t`Change this leg to reserved seats`} onPress={onReserveSeat} />
      )}
    </>
  );
}
