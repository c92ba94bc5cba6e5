import { t } from '@lingui/core/macro';

import { BestBuyLine } from '@/components/plan/BestBuyLine';
import { formatPlanName } from '@/components/plan/planText';
import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { VerdictLine } from '@/components/verdict/VerdictLine';
import { formatOutcome, formatParty } from '@/components/verdict/verdictText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { TripSettings } from '@/models/trips/records';
import type { Outcome } from '@/models/trips/verdict/types';
import { formatDate } from '@/utils/dates';

interface QuickSummaryProps {
  settings: TripSettings;
  state: AdviceState;
  outcome: Outcome;
}

/** In a shorter window the full summary would cover the stops. */
const MIN_HEIGHT_FOR_DETAILS = 640;

/** The best buy, the verdict and their assumptions, which stay in view while stops are tapped. */
export function QuickSummary({ settings, state, outcome }: QuickSummaryProps) {
  const hasDetails = !useIsShortWindow(MIN_HEIGHT_FOR_DETAILS);
  const day = formatDate(settings.startDate, 'dayMonth');
  const seats = settings.passClass === 'green' ? t`Green seats` : t`Reserved seats`;
  return (
    <LiveRegion
      role="status"
      accessible
      text={state.advice && !state.isSearching ? formatPlanName(state.advice.best) : formatOutcome(outcome)}
    >
      <BestBuyLine state={state} />
      <VerdictLine outcome={outcome} />
      {hasDetails && (
        <AppText variant="caption" isMuted>
          {[t`From ${day}`, formatParty(settings), seats].join(' · ')}
        </AppText>
      )}
    </LiveRegion>
  );
}
