import { plural, t } from '@lingui/core/macro';

import { AdviceVerdictLine } from '@/components/plan/AdviceVerdictLine';
import { BestBuyLine } from '@/components/plan/BestBuyLine';
import { formatPlanName } from '@/components/plan/planName';
import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { formatOutcome, formatParty } from '@/components/verdict/verdictText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { TripSettings } from '@/models/trips/records';
import type { UnjudgedTrip } from '@/models/trips/verdict/types';
import { formatDate } from '@/utils/dates';

/** In a shorter window the full summary would cover the stops. */
const MIN_HEIGHT_FOR_DETAILS = 640;

function explainMissingAnswer({ kind }: UnjudgedTrip): string {
  switch (kind) {
    case 'no_legs':
      return t`There is no travel to price yet. Add another stop to see what to buy.`;
    case 'no_fares':
      return t`We hold no fares for this travel, so there is nothing to compare. Add a stop, or save and enter them yourself.`;
    case 'unpriced_legs':
      return t`A saved route has no fare on its date, so there is no answer. Choose a route again for that leg.`;
  }
}

/** The best buy, the verdict and their assumptions, or the reason why there are none. */
export function AnswerSummary({ settings, state }: { settings: TripSettings; state: AdviceState }) {
  const hasDetails = !useIsShortWindow(MIN_HEIGHT_FOR_DETAILS);
  const { assessment, advice, isSearching } = state;
  if (assessment.kind !== 'judged') {
    const reason = explainMissingAnswer(assessment);
    return (
      <LiveRegion role="status" text={reason}>
        <AppText variant="caption">{reason}</AppText>
      </LiveRegion>
    );
  }

  const { outcome } = assessment.verdict;
  const day = formatDate(settings.startDate, 'dayMonth');
  const legCount = assessment.singleFares.omittedLegIndexes.length;
  const seats = settings.passClass === 'green' ? t`Green seats` : t`Reserved seats`;
  const details = [t`From ${day}`, formatParty(settings), seats];
  if (legCount > 0) details.push(plural(legCount, { one: '# fare not counted', other: '# fares not counted' }));
  return (
    <LiveRegion
      role="status"
      accessible
      text={advice && !isSearching ? formatPlanName(advice.followed) : formatOutcome(outcome)}
    >
      <BestBuyLine state={state} />
      <AdviceVerdictLine outcome={outcome} advice={advice} />
      {hasDetails && (
        <AppText variant="caption" isMuted>
          {details.join(' · ')}
        </AppText>
      )}
    </LiveRegion>
  );
}
