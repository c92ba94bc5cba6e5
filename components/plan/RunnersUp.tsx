import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { AmountRow } from '@/components/verdict/AmountRow';
import { space } from '@/constants/theme';
import type { PaymentMix, Plan } from '@/models/plan/types';
import type { Judgement, Trip } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';
import { formatYen } from '@/utils/money';

import { ApplyPassButton } from './ApplyPassButton';
import { summarizePurchases } from './planText';

interface RunnerUpProps {
  title: string;
  detail: string;
  total: Pick<PaymentMix, 'totalYen' | 'estimateReasons'>;
  planYen: number;
  children?: ReactNode;
}

function RunnerUp({ title, detail, total: { totalYen, estimateReasons }, planYen, children }: RunnerUpProps) {
  const difference =
    totalYen > planYen ? `${formatYen(totalYen - planYen)} more than the plan` : 'The same as the plan';
  return (
    <Column gap="xs" style={styles.row}>
      <AmountRow
        label={title}
        hint={`${detail}. ${difference}.`}
        yen={totalYen}
        isEstimate={estimateReasons.length > 0}
      />
      {children}
    </Column>
  );
}

function describeSinglePass({ purchases, legs }: PaymentMix): string {
  const routes = legs.some((leg) => leg.reroute) ? ', with changed routes' : '';
  return `${summarizePurchases(purchases)}, from ${formatDate(purchases[0]!.startDate)}${routes}`;
}

export function RunnersUp({ plan, trip, judgement }: { plan: Plan; trip: Trip; judgement: Judgement }) {
  const { withoutPass, bestSinglePass, nationalOptions, totalYen } = plan;
  return (
    <Section
      title="Other ways to pay"
      hint={`Each is the cost of the whole trip.${bestSinglePass ? '' : ' No single pass pays for itself.'}`}
    >
      <ListCard>
        <RunnerUp
          title="No pass"
          detail={summarizePurchases(withoutPass.purchases)}
          total={withoutPass}
          planYen={totalYen}
        />
        {bestSinglePass && (
          <RunnerUp
            title="Best single pass"
            detail={describeSinglePass(bestSinglePass)}
            total={bestSinglePass}
            planYen={totalYen}
          />
        )}
        {nationalOptions.map(({ passDays, passStartDate, verdict }) => (
          <RunnerUp
            key={passDays}
            title={`${passDays}-day Japan Rail Pass`}
            detail={`From ${formatDate(passStartDate)}`}
            total={{
              totalYen: verdict.passPriceYen + verdict.uncoveredYen,
              estimateReasons: verdict.uncoveredYen > 0 ? judgement.estimateReasons : [],
            }}
            planYen={totalYen}
          >
            <ApplyPassButton
              trip={trip}
              pass={{ passDays, passStartDate, passClass: trip.passClass }}
              variant="link"
              appliedContent={<Badge icon={Check} label="Used in your verdict" />}
            />
          </RunnerUp>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
