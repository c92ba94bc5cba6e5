import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';

import { formatPlanName } from './planName';
import { formatPlanTotal } from './planText';

/** Returns the plan to follow. An interim best plan is not returned, since it may change. */
export function getSettledPlan({ advice, isSearching }: AdviceState): EvaluatedPlan | null {
  return advice && (advice.inUse || !isSearching) ? advice.followed : null;
}

export function PendingPlanText({ hasFailed }: { hasFailed: boolean }) {
  return <AppText isMuted>{hasFailed ? t`No plan could be worked out` : t`Finding your best buy…`}</AppText>;
}

/** What to buy and its total, on one row. */
export function BestBuyLine({ state }: { state: AdviceState }) {
  const plan = getSettledPlan(state);
  if (!plan) return <PendingPlanText hasFailed={state.hasFailed} />;
  return (
    <Row align="flex-start" gap="md" isWrapping style={styles.row}>
      <Column style={styles.name}>
        <AppText variant="bodyStrong">{formatPlanName(plan)}</AppText>
      </Column>
      <Column align="flex-end" style={styles.total}>
        <AppText variant="heading">{formatPlanTotal(plan)}</AppText>
        <AppText variant="small" isMuted>{t`Whole trip`}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 120 },
  total: { maxWidth: '100%', marginLeft: 'auto' },
});
