import Info from 'lucide-react-native/icons/info';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Languages from 'lucide-react-native/icons/languages';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { StaffCard } from '@/components/survival/StaffCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FARES_AS_OF } from '@/constants/dataVersion';
import type { StopoverTicketPurchase } from '@/models/plan/types';
import type { Party } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';

import { PurchaseCard, PurchaseDetail } from './PurchaseCard';
import { buildStopoverRequest } from './stopoverRequest';

export function StopoverTicketCard({ ticket, party }: { ticket: StopoverTicketPurchase; party: Party }) {
  const [isStaffCardOpen, setIsStaffCardOpen] = useState(false);
  const stopoverNames = ticket.stopovers.map(({ nameEn }) => nameEn).join(', then ');
  return (
    <PurchaseCard purchase={ticket}>
      <AppText variant="caption">
        {`One JR ticket for the whole way costs less than one for each leg. You break the journey at ${stopoverNames}. It is the base fare only: bullet train and express surcharges are bought for each ride.`}
      </AppText>
      <PurchaseDetail
        icon={Store}
        text="At a JR ticket office, on paper. IC cards and online bullet train fares allow no stopover."
      />
      <PurchaseDetail
        icon={JapaneseYen}
        text={`Worked out from JR’s fare tables of ${formatDate(FARES_AS_OF, 'dayMonthYear')}.`}
      />
      <PurchaseDetail
        icon={Info}
        text="At a stopover, use the staffed gate and keep the ticket. You cannot go back along its route."
      />
      <Button
        variant="secondary"
        icon={Languages}
        label="Ask for it in Japanese"
        aria-label={`Ask for it in Japanese: ${ticket.name}`}
        onPress={() => setIsStaffCardOpen(true)}
      />
      {isStaffCardOpen && (
        <StaffCard {...buildStopoverRequest(ticket, party)} onClose={() => setIsStaffCardOpen(false)} />
      )}
    </PurchaseCard>
  );
}
