import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';

import { formatLegName } from '@/components/legs/legText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { AmountRow } from '@/components/verdict/AmountRow';
import { DayStrip } from '@/components/verdict/DayStrip';
import { formatFareLabel } from '@/components/wording/fareText';
import type { Plan, PlanLeg, Purchase } from '@/models/plan/types';
import { formatDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';

import { formatRerouteCost, listRerouteRides } from './planText';
import { PURCHASE_TONES } from './PurchaseCard';

/** A long trip's legs are rendered a page at a time, so that the screen opens at once. */
const LEGS_PER_PAGE = 25;

function PlanLegCard({ leg, purchases }: { leg: PlanLeg; purchases: readonly Purchase[] }) {
  const { pricedLeg, charges, owedYen, reroute } = leg;
  const isEstimate = charges.some((charge) => charge.estimateReasons.length > 0);
  return (
    <Card>
      <Column gap="sm">
        <AmountRow
          isTotal
          label={formatLegName(pricedLeg)}
          hint={formatDate(pricedLeg.leg.date)}
          yen={owedYen}
          isEstimate={isEstimate}
        />
        {purchases.map(({ key, kind, name }) => (
          <Badge key={key} tone={PURCHASE_TONES[kind]} icon={Ticket} label={name} />
        ))}
        {reroute && (
          <Notice
            tone="caution"
            title={`Another route: ${formatRerouteCost(reroute)}`}
            message={listRerouteRides(reroute).join('\n')}
          />
        )}
        {charges.map(({ label, ends, yen, estimateReasons }, index) => (
          <AppText
            key={index}
            variant="caption"
            isMuted
          >{`${formatFareLabel(label)}${ends ? `, ${ends.join(' to ')}` : ''}: ${formatFare(yen, estimateReasons.length > 0)}`}</AppText>
        ))}
      </Column>
    </Card>
  );
}

export function PlanDays({ plan: { legs, purchases } }: { plan: Plan }) {
  const [visibleLegCount, setVisibleLegCount] = useState(LEGS_PER_PAGE);
  const bands = purchases
    .filter(({ kind }) => kind !== 'airport_ticket')
    .map(({ kind, name, startDate, endDate }) => ({
      label: name,
      tone: PURCHASE_TONES[kind],
      firstDate: startDate,
      lastDate: endDate,
    }));
  return (
    <Section title="Day by day" hint="What pays for each leg, and what you still pay on top.">
      {bands.length > 0 && <DayStrip legDates={legs.map(({ pricedLeg }) => pricedLeg.leg.date)} bands={bands} />}
      {legs.slice(0, visibleLegCount).map((leg, index) => (
        <PlanLegCard
          key={index}
          leg={leg}
          purchases={purchases.filter(({ legIndexes }) => legIndexes.includes(index))}
        />
      ))}
      {visibleLegCount < legs.length && (
        <Button
          variant="secondary"
          label="Show more legs"
          onPress={() => setVisibleLegCount(visibleLegCount + LEGS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
