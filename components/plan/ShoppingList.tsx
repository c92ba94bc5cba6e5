import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { AmountRow } from '@/components/verdict/AmountRow';
import type { Plan } from '@/models/plan/types';
import type { Trip, Verdict } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';

import { ProductCard } from './ProductCard';
import { StopoverTicketCard } from './StopoverTicketCard';

interface ShoppingListProps {
  plan: Plan;
  trip: Trip;
  verdict: Verdict;
}

export function ShoppingList({ plan, trip, verdict }: ShoppingListProps) {
  const charges = plan.legs.flatMap((leg) => leg.charges);
  const isEstimate = charges.some((charge) => charge.estimateReasons.length > 0);
  return (
    <Section title="What to buy">
      {plan.purchases.length === 0 && (
        <Notice
          tone="positive"
          title="Nothing to buy ahead"
          message="No pass or special ticket saves money on this trip. Pay for each ride as you go."
        />
      )}
      {plan.purchases.map((purchase) =>
        purchase.kind === 'stopover_ticket' ? (
          <StopoverTicketCard key={purchase.key} ticket={purchase} party={trip} />
        ) : (
          <ProductCard key={purchase.key} purchase={purchase} trip={trip} verdict={verdict} />
        ),
      )}
      {plan.purchases.length > 0 && charges.length > 0 && (
        <Card>
          <AmountRow
            isTotal
            label="Fares to pay as you go"
            hint="Each one is listed under its leg, below."
            yen={sumBy(charges, ({ yen }) => yen)}
            isEstimate={isEstimate}
          />
        </Card>
      )}
    </Section>
  );
}
