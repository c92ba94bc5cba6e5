import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect } from 'react';

import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useShowToast } from '@/hooks/useShowToast';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { useTripActions } from '@/hooks/useTripActions';
import { useTripPlan } from '@/hooks/useTripPlan';
import type { Trip } from '@/models/trips/types';

import { ComparedProducts } from './ComparedProducts';
import { PlanDays } from './PlanDays';
import { PlanSummary } from './PlanSummary';
import { RunnersUp } from './RunnersUp';
import { ShareTripButton } from './ShareTripButton';
import { ShoppingList } from './ShoppingList';

const NO_PLAN_TEXTS = {
  no_legs: {
    title: 'Add legs to see a plan',
    message: 'The plan works out which passes and tickets pay for your own journeys most cheaply.',
  },
  unpriced_legs: {
    title: 'Choose a route again',
    message: 'A leg of this trip has no fare. Pick a way to go for it to see the plan.',
  },
};

function TripPlan({ trip }: { trip: Trip }) {
  const router = useRouter();
  const { result, planState } = useTripPlan(trip);
  const { updateTrip } = useTripActions();
  const showToast = useShowToast();
  const areDetailsMounted = useDeferredMount();

  function setRerouting(allowsRerouting: boolean) {
    const update = updateTrip(trip.id, { preference: allowsRerouting ? 'balanced' : 'keep_routes' });
    if (update.kind === 'refused') showToast(update.message);
  }

  if (result.kind !== 'judged') {
    return (
      <EmptyState icon={ListChecks} {...NO_PLAN_TEXTS[result.kind]}>
        <Button label="Go to the trip" onPress={() => router.dismissTo(`/trips/${trip.id}`)} />
      </EmptyState>
    );
  }
  const plan = planState?.kind === 'done' ? planState.result : null;
  return (
    <>
      {plan && <PlanSummary plan={plan} trip={trip} judgement={result} />}
      {planState?.kind === 'running' && <LoadingState message="Comparing passes and tickets…" />}
      {planState?.kind === 'failed' && (
        <Notice
          tone="negative"
          title="The plan could not be worked out"
          message="Your trip is safe, and its verdict still holds."
        />
      )}
      <ListCard>
        <SwitchRow
          label="Change routes to suit a pass"
          hint="Adds at most 45 minutes to a leg, or a third of its time on a long one."
          value={trip.preference !== 'keep_routes'}
          onChange={setRerouting}
        />
      </ListCard>
      {plan && areDetailsMounted && (
        <>
          <ShoppingList plan={plan} trip={trip} verdict={result.verdict} />
          <PlanDays plan={plan} />
          <RunnersUp plan={plan} trip={trip} judgement={result} />
          <ComparedProducts />
        </>
      )}
    </>
  );
}

export function PlanScreen({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  const track = useTrack();
  useEffect(() => track({ name: 'plan_viewed' }), [track]);

  if (!trip) return <MissingTripScreen />;
  return (
    <Screen title="Cheapest plan" actions={<ShareTripButton trip={trip} />}>
      <TripPlan trip={trip} />
    </Screen>
  );
}
