import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { formatPurchaseName } from '@/components/wording/productText';
import { useEngine } from '@/hooks/useEngine';
import type { HeldPurchase } from '@/models/guidance/heldPasses';
import type { Segment } from '@/models/segments/types';

interface HeldTicketNoticeProps {
  heldPurchases: readonly HeldPurchase[];
  segment: Segment;
}

/** Warns against paying again for a ride that a trip's stopover or visitor ticket may pay for. */
export function HeldTicketNotice({ heldPurchases, segment }: HeldTicketNoticeProps) {
  const router = useRouter();
  const held = useEngine().findUsableTicket(heldPurchases, segment);
  if (!held) return null;
  return (
    <Notice
      tone="caution"
      title={formatPurchaseName(held.purchase)}
      message={t`This ticket from your trip may already pay for this ride. Follow the leg’s own steps, so that you don’t pay twice.`}
      action={{
        label: t`Open the trip`,
        onPress: () => router.navigate({ pathname: '/trips/[tripId]', params: { tripId: held.trip.id } }),
      }}
    />
  );
}
