import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { memo } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Layout';
import { NoVerdictNotice } from '@/components/verdict/NoVerdictNotice';
import { VerdictNotices } from '@/components/verdict/VerdictNotices';
import { useLocale } from '@/hooks/useLocale';
import { usePlanActions } from '@/hooks/usePlanActions';
import { useTripAdvice } from '@/hooks/useTripAdvice';
import type { Trip } from '@/models/trips/records';
import type { VerdictNotice } from '@/models/trips/verdict/types';

import { PlanBanner } from './PlanBanner';
import { PlanOfferNotice } from './PlanOfferNotice';

/** These only tune the verdict's pass. A plan in use does not depend on it, so they stay on the Verdict screen then. */
const VERDICT_PASS_NOTICE_KINDS: readonly VerdictNotice['kind'][] = [
  'better_start',
  'shorter_pass',
  'longer_than_pass',
  'agency_price',
];

/** The answer at the top of a saved trip, with the way to act on it. */
export const TripBanner = memo(function TripBanner({ trip }: { trip: Trip }) {
  useLocale();
  const state = useTripAdvice(trip);
  const router = useRouter();
  const { adoptPlan, applyFix } = usePlanActions(trip.id);
  const { assessment, advice, isSearching } = state;
  if (assessment.kind !== 'judged') return <NoVerdictNotice assessment={assessment} />;
  const notices = assessment.decisiveNotices.filter(
    ({ kind }) => !trip.isPlanInUse || !VERDICT_PASS_NOTICE_KINDS.includes(kind),
  );
  return (
    <Column gap="sm">
      <PlanBanner state={state} verdict={assessment.verdict} settings={trip} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t`What to buy`}
          onPress={() => router.navigate({ pathname: '/trips/[tripId]/plan', params: { tripId: trip.id } })}
        />
        {!trip.isPlanInUse && (
          <Button
            variant="secondary"
            label={t`Use this plan`}
            disabled={!advice || isSearching}
            onPress={() => advice && adoptPlan(advice.best)}
          />
        )}
      </ButtonRow>
      {advice && <PlanOfferNotice trip={trip} advice={advice} />}
      <VerdictNotices notices={notices} onFix={applyFix} />
    </Column>
  );
});
