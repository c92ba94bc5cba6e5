import Route from 'lucide-react-native/icons/route';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { CostBar } from '@/components/verdict/CostBar';
import { formatParty } from '@/components/verdict/verdictText';
import { formatEstimateReason } from '@/components/wording/fareText';
import { useTheme } from '@/hooks/useTheme';
import type { Plan } from '@/models/plan/types';
import type { Judgement, Trip } from '@/models/trips/types';
import { formatFare } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { formatTotal, summarizePurchases } from './planText';

interface PlanSummaryProps {
  plan: Plan;
  trip: Trip;
  judgement: Judgement;
}

export function PlanSummary({ plan, trip, judgement }: PlanSummaryProps) {
  const theme = useTheme();
  const { payPerRideYen, passPriceYen, uncoveredYen } = judgement.verdict;
  const comparisons = [
    { label: 'Pay per ride', yen: payPerRideYen },
    { label: `With your ${trip.passDays}-day Japan Rail Pass`, yen: passPriceYen + uncoveredYen },
  ];
  const maxYen = Math.max(...comparisons.map(({ yen }) => yen));
  const isEstimate = judgement.estimateReasons.length > 0;
  const rerouteCount = plan.legs.filter((leg) => leg.reroute).length;
  return (
    <Card>
      <Column gap="md">
        <Column gap="xxs">
          <AppText variant="label" isMuted>{`The whole trip, for ${formatParty(trip)}`}</AppText>
          <AppText variant="largeTitle">{formatTotal(plan)}</AppText>
          <HomeAmount yen={plan.totalYen} />
          <AppText>{summarizePurchases(plan.purchases)}</AppText>
        </Column>
        {rerouteCount > 0 && (
          <Badge tone="caution" icon={Route} label={`${formatCount(rerouteCount, 'leg')} on another route`} />
        )}
        <Divider />
        {comparisons.map(({ label, yen }) => (
          <Column key={label} gap="xs">
            <CostBar label={label} yen={yen} maxYen={maxYen} isEstimate={isEstimate} color={theme.borderStrong} />
            <AppText variant="label" color={theme.tones[yen > plan.totalYen ? 'positive' : 'neutral'].ink}>
              {yen > plan.totalYen
                ? `This plan saves ${formatFare(yen - plan.totalYen, isEstimate)}`
                : 'This plan costs the same'}
            </AppText>
          </Column>
        ))}
        {!plan.isExact && (
          <Notice
            title="Best found"
            message="This trip has too many combinations to try them all, so a cheaper one may exist."
          />
        )}
        {plan.estimateReasons.length > 0 && (
          <Notice
            tone="neutral"
            title="Why “about”?"
            message={plan.estimateReasons.map(formatEstimateReason).join(' ')}
          />
        )}
      </Column>
    </Card>
  );
}
