import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChecklistLinkRow } from '@/components/checklist/ChecklistLinkRow';
import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { NoVerdictNotice } from '@/components/verdict/NoVerdictNotice';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { usePlanActions } from '@/hooks/usePlanActions';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { type AdviceState, useTripAdvice } from '@/hooks/useTripAdvice';
import type { Leg, Trip } from '@/models/trips/records';

import { ChangedRoutes } from './ChangedRoutes';
import { PlanBanner } from './PlanBanner';
import { PlanOfferNotice } from './PlanOfferNotice';
import { PlanOptions } from './PlanOptions';
import { PreferenceField } from './PreferenceField';
import { RunnersUp } from './RunnersUp';
import { ShareTripButton } from './ShareTripButton';
import { ShoppingList } from './ShoppingList';

function PlanDetails({ trip, state }: { trip: Trip; state: AdviceState<Leg> }) {
  // Each control here starts a new search. The last answer stays in place meanwhile, inert, to keep the scroll offset.
  const [advice, setAdvice] = useState(state.isSearching ? null : state.advice);
  if (!state.isSearching && state.advice !== advice) setAdvice(state.advice);

  const isMounted = useDeferredMount();
  if (!advice || !isMounted) return null;
  return (
    <Column gap="lg" aria-busy={state.isSearching} style={state.isSearching && styles.inert}>
      <PlanOfferNotice trip={trip} advice={advice} />
      <Section title={t`What to buy`}>
        <ShoppingList trip={trip} plan={advice.followed} isFollowed />
        <ListCard>
          <ChecklistLinkRow trip={trip} />
        </ListCard>
        <ChangedRoutes plan={advice.followed} />
      </Section>
      <PreferenceField trip={trip} advice={advice} />
      <RunnersUp trip={trip} advice={advice} />
      <PlanOptions trip={trip} advice={advice} />
    </Column>
  );
}

function TripPlan({ trip }: { trip: Trip }) {
  const router = useRouter();
  const state = useTripAdvice(trip);
  const { adoptPlan } = usePlanActions(trip.id);
  const { assessment, advice, isSearching, hasFailed } = state;

  const footer =
    assessment.kind !== 'judged' || trip.isPlanInUse || hasFailed ? (
      <Button
        label={t`Go to the trip`}
        onPress={() => router.dismissTo({ pathname: '/trips/[tripId]', params: { tripId: trip.id } })}
      />
    ) : (
      <Button
        key="adopt"
        label={t`Use this plan`}
        disabled={isSearching}
        onPress={() => advice && adoptPlan(advice.best)}
      />
    );
  return (
    <Screen
      title={trip.isPlanInUse ? t`Your plan` : t`Best plan`}
      actions={<ShareTripButton trip={trip} />}
      footer={footer}
    >
      {assessment.kind === 'judged' ? (
        <PlanBanner state={state} verdict={assessment.verdict} settings={trip} />
      ) : (
        <NoVerdictNotice assessment={assessment} />
      )}
      <PlanDetails trip={trip} state={state} />
    </Screen>
  );
}

export function PlanScreen({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  const track = useTrack();
  useEffect(() => track({ name: 'plan_viewed' }), [track]);
  return trip ? <TripPlan trip={trip} /> : <MissingTripScreen />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
