import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { explainIcCard } from '@/components/wording/termText';
import type { Tip } from '@/models/guidance/types';
import type { EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import { sumBy } from '@/utils/collections';
import { formatFare, formatYen } from '@/utils/money';

import { FareBreakdown } from './FareBreakdown';

function formatTip(tip: Tip): string {
  switch (tip) {
    case 'ic_card':
      return explainIcCard();
    case 'child_ic_card':
      return t`A child pays the child fare only with a child’s IC card, issued on seeing a passport. Otherwise buy a child’s paper ticket.`;
    case 'bank_card':
      return t`A contactless bank card works too. Use a gate with the contactless symbol, and tap the same card in and out. It pays the adult paper fare, even for a child.`;
    case 'no_bank_card':
      return t`Don’t tap a bank card: as far as we know, part of this journey doesn’t take them.`;
    case 'arrived_by_ic_card':
      return t`If you reach the bullet train’s transfer gate on an IC card, put the paper in first, then tap the card.`;
    case 'combined_ticket':
      return t`The fare ticket and the express ticket may be printed as one.`;
    case 'qr_ticket':
      return t`Gates marked only “IC” have no slot. Hold a ticket with a QR code to the reader instead of inserting it.`;
    case 'passport':
      return t`Carry your passport: staff may ask to see it with a visitor’s pass or ticket.`;
    case 'no_gate':
      return t`A small station may have no gate or machine. Take a numbered slip as you board, and pay or show your ticket to the driver as you get off.`;
  }
}

function formatOwedSummary({ charges, owedYen }: EvaluatedRouteLeg): string {
  const amount = formatFare(
    owedYen,
    charges.some(({ estimateReasons }) => estimateReasons.length > 0),
  );
  const icYen = sumBy(charges, ({ payment, partyYen }) => (payment.kind === 'ic' ? payment.partyIcYen : partyYen));
  const icAmount = formatYen(icYen);
  if (owedYen === 0) return t`Nothing more to pay`;
  return icYen === owedYen ? t`To pay: ${amount}` : t`To pay: ${amount}, or ${icAmount} with an IC card`;
}

interface RideExtrasProps {
  leg: EvaluatedRouteLeg;
  tips: readonly Tip[];
  hasGates: boolean;
}

/** The fare and the caveats of a ride, each a tap away. */
export function RideExtras({ leg, tips, hasGates }: RideExtrasProps) {
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'fare' | 'tips' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Coins}
          title={t`The fare`}
          subtitle={formatOwedSummary(leg)}
          onPress={() => setOpenSheet('fare')}
        />
        {tips.length > 0 && <ListRow icon={Info} title={t`Good to know`} onPress={() => setOpenSheet('tips')} />}
        {hasGates && (
          <ListRow
            icon={LifeBuoy}
            title={t`What if the gate closes?`}
            onPress={() => router.navigate('/help/guides/gate-closed')}
          />
        )}
      </ListCard>
      {openSheet === 'fare' && (
        <Sheet title={t`The fare`} onClose={closeSheet}>
          <FareBreakdown leg={leg} />
        </Sheet>
      )}
      {openSheet === 'tips' && (
        <Sheet title={t`Good to know`} onClose={closeSheet}>
          {tips.map((tip) => (
            <AppText key={tip}>{formatTip(tip)}</AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
