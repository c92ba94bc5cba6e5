import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { FareText } from '@/components/segments/FareText';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Layout';
import { CostBars } from '@/components/verdict/CostBars';
import { TicketFrame } from '@/components/verdict/TicketFrame';
import { VerdictBars } from '@/components/verdict/VerdictBars';
import { formatNationalPassName, formatParty } from '@/components/verdict/verdictText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { PlanAdvice, PlanRole } from '@/models/plan/adviceTypes';
import type { TripSettings } from '@/models/trips/records';
import type { Verdict } from '@/models/trips/verdict/types';

import { AdviceVerdictLine } from './AdviceVerdictLine';
import { formatPlanName } from './planName';
import { formatPlanMargin, formatPlanSaving } from './planText';

export interface PlanTicketProps {
  state: AdviceState;
  verdict: Verdict;
  settings: TripSettings;
}

interface PlanPartProps {
  advice: PlanAdvice;
  settings: TripSettings;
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

function PlanSummary({ advice, settings }: PlanPartProps) {
  const { followed, followedSavingYen } = advice;
  // With large text, no larger variant fits a six-digit total and its unit on a 320-point screen.
  const totalVariant = useIsLargeText() ? 'heading' : 'largeTitle';
  const saving = formatPlanSaving(followedSavingYen);
  const margin = formatPlanMargin(followed);
  return (
    <>
      <AppText variant="caption">{formatCaption(advice, settings)}</AppText>
      <Heading>{formatPlanName(followed)}</Heading>
      <Row isWrapping style={styles.total}>
        <FareText yen={followed.totalYen} estimateReasons={followed.estimateReasons} variant={totalVariant} />
        <AppText variant="caption">{t`Whole trip`}</AppText>
      </Row>
      {saving !== null && <AppText variant="caption">{saving}</AppText>}
      {margin !== null && <AppText variant="caption">{margin}</AppText>}
    </>
  );
}

function PendingSummary({ hasFailed }: { hasFailed: boolean }) {
  return (
    <>
      <Heading>{hasFailed ? t`No plan could be worked out` : t`Finding your best buy…`}</Heading>
      <AppText variant="caption">
        {hasFailed ? t`Your trip is safe, and its verdict still holds.` : t`Comparing every pass and ticket.`}
      </AppText>
    </>
  );
}

function PlanBars({ advice, settings }: PlanPartProps) {
  const costs = advice.comparison.map(({ roles, plan }, index) => ({
    label: formatBarLabel(roles, settings),
    yen: plan.totalYen,
    isHighlighted: index === 0,
  }));
  return <CostBars costs={costs} />;
}

/** The plan to follow and its total, above a bar for each way to pay and the verdict, which does not wait for the plan. */
export function PlanTicket({ state: { advice, hasFailed }, verdict, settings }: PlanTicketProps) {
  const isSettled = advice && (advice.inUse || advice.status !== 'searching');
  const stub = (
    <>
      {advice ? (
        <PlanBars advice={advice} settings={settings} />
      ) : (
        <VerdictBars verdict={verdict} settings={settings} />
      )}
      <AdviceVerdictLine outcome={verdict.outcome} advice={advice} />
    </>
  );
  return (
    <TicketFrame tone={isSettled ? 'positive' : 'neutral'} stub={stub}>
      {advice ? <PlanSummary advice={advice} settings={settings} /> : <PendingSummary hasFailed={hasFailed} />}
    </TicketFrame>
  );
}

const styles = StyleSheet.create({
  total: { rowGap: 0 },
});
