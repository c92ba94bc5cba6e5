import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FareText } from '@/components/segments/FareText';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Layout';
import { CostBars } from '@/components/verdict/CostBars';
import { TicketFrame } from '@/components/verdict/TicketFrame';
import { formatNationalPassName, formatParty } from '@/components/verdict/verdictText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlanAdvice, PlanRole } from '@/models/plan/adviceTypes';
import type { TripSettings } from '@/models/trips/records';

import { formatPlanName } from './planName';
import { formatPlanMargin, formatPlanSaving } from './planText';

interface PlanTicketProps {
  advice: PlanAdvice;
  settings: TripSettings;
  /** Drawn below the bars. */
  children?: ReactNode;
}

function formatCaption({ inUse, status }: PlanAdvice, settings: TripSettings): string {
  const party = formatParty(settings);
  if (inUse) return t`Your plan, for ${party}`;
  if (status === 'searching') return t`Still comparing…`;
  return status === 'exact' ? t`Best buy for ${party}` : t`Best found for ${party}`;
}

/** A bar with several roles takes the name that says most about what it buys. */
function formatBarLabel(roles: readonly PlanRole[], settings: TripSettings): string {
  if (roles.includes('national_pass')) return formatNationalPassName(settings);
  if (roles.includes('single_fares')) return t`Pay per ride`;
  return roles.includes('in_use') ? t`Your plan` : t`Best plan`;
}

/** The plan to follow and its total, above a bar for each way to pay. */
export function PlanTicket({ advice, settings, children }: PlanTicketProps) {
  const { followed, followedSavingYen, comparison } = advice;
  // With large text, no larger variant fits a six-digit total and its unit on a 320-point screen.
  const totalVariant = useIsLargeText() ? 'heading' : 'largeTitle';
  const saving = formatPlanSaving(followedSavingYen);
  const margin = formatPlanMargin(followed);
  const costs = comparison.map(({ roles, plan }, index) => ({
    label: formatBarLabel(roles, settings),
    yen: plan.totalYen,
    isHighlighted: index === 0,
  }));
  const stub = (
    <>
      <CostBars costs={costs} />
      {children}
    </>
  );
  return (
    <TicketFrame tone={advice.inUse || advice.status !== 'searching' ? 'positive' : 'neutral'} stub={stub}>
      <AppText variant="caption">{formatCaption(advice, settings)}</AppText>
      <Heading>{formatPlanName(followed)}</Heading>
      <Row isWrapping style={styles.total}>
        <FareText yen={followed.totalYen} estimateReasons={followed.estimateReasons} variant={totalVariant} />
        <AppText variant="caption">{t`Whole trip`}</AppText>
      </Row>
      {saving !== null && <AppText variant="caption">{saving}</AppText>}
      {margin !== null && <AppText variant="caption">{margin}</AppText>}
    </TicketFrame>
  );
}

const styles = StyleSheet.create({
  total: { rowGap: 0 },
});
