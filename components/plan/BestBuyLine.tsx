import { t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import type { AdviceState } from '@/hooks/useTripAdvice';

import { formatPlanName, formatPlanTotal } from './planText';

/** What to buy and its total, on one row. An interim best plan is not named, since it may change. */
export function BestBuyLine({ state: { advice, isSearching, hasFailed } }: { state: AdviceState }) {
  if (!advice || (isSearching && !advice.inUse)) {
    return <AppText isMuted>{hasFailed ? t`No plan could be worked out` : t`Finding your best buy…`}</AppText>;
  }
  return (
    <Row align="flex-start" gap="md">
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatPlanName(advice.followed)}
        </AppText>
      </Column>
      <AppText variant="heading">{formatPlanTotal(advice.followed)}</AppText>
    </Row>
  );
}
