import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { buildOfficeEntry } from '@/components/ride/orderRequest';
import { buildStopoverRequest } from '@/components/ride/stopoverRequest';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import type { BilingualText } from '@/models/content/survival/types';
import type { OfficeOrders } from '@/models/guidance/checklist/types';

function BilingualBlock({ text: { ja, en } }: { text: BilingualText }) {
  // The Japanese is for staff, so a smaller variant offsets the traveller's large text.
  const japaneseVariant = useIsLargeText() ? 'small' : 'title';
  return (
    <Column gap="xs">
      <AppText variant={japaneseVariant} isJapanese>
        {ja}
      </AppText>
      <AppText variant="caption" isMuted>
        {en.replaceAll('\n', ' · ')}
      </AppText>
    </Column>
  );
}

/** Everything that a JR ticket office can still issue, in Japanese. It keeps the screen awake while it is mounted. */
export function TicketOfficeCard({ orders, onClose }: { orders: OfficeOrders; onClose: () => void }) {
  const services = useServices();
  useEffect(() => services.keepScreenAwake(), [services]);

  const title = t`For the JR ticket office`;
  const introduction = {
    en: t`I would like these tickets. Where there is no time, please show me the trains that have seats.`,
    ja: '以下のきっぷをお願いします。時刻のないものは、空席のある列車を教えてください。',
  };
  const entries = [...orders.stopoverTickets.map(buildStopoverRequest), ...orders.seatOrders.map(buildOfficeEntry)];
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen title={title} onClose={onClose}>
        <BilingualBlock text={introduction} />
        {entries.map((entry, index) => (
          <Card key={index}>
            <BilingualBlock text={entry} />
          </Card>
        ))}
      </Screen>
    </Overlay>
  );
}
