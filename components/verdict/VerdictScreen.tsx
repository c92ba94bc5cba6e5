import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { PlanLinkCard } from '@/components/plan/PlanLinkCard';
import { ShareTripButton } from '@/components/plan/ShareTripButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { usePlanActions } from '@/hooks/usePlanActions';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { type AdviceState, useTripAdvice } from '@/hooks/useTripAdvice';
import type { Trip } from '@/models/trips/records';
import type { JudgedTrip } from '@/models/trips/verdict/types';
import { groupBy } from '@/utils/collections';

import { BuyPassLink } from './BuyPassLink';
import { type ComparedLeg, DayBreakdown } from './DayBreakdown';
import { PassWindowStrip } from './PassWindowStrip';
import { NoVerdictNotice } from './NoVerdictNotice';
import { VerdictNotices } from './VerdictNotices';
import { VerdictSums } from './VerdictSums';
import { VerdictTicket } from './VerdictTicket';

function listComparedLegs({ singleFares, nationalPass }: JudgedTrip): ComparedLeg[] {
  return singleFares.legs.map(({ leg, owedYen }, index) => ({
    leg,
    fareYen: owedYen,
    uncoveredYen: nationalPass.legs[index]!.owedYen,
  }));
}

function VerdictDetails({ trip, assessment, state }: { trip: Trip; assessment: JudgedTrip; state: AdviceState }) {
  const track = useTrack();
  const { applyFix } = usePlanActions(trip.id);
  const areDaysMounted = useDeferredMount();
  const { outcome } = assessment.verdict;
  useEffect(() => track({ name: 'verdict_viewed', outcome }), [track, outcome]);

  const days = useMemo(() => [...groupBy(listComparedLegs(assessment), ({ leg }) => leg.date)], [assessment]);
  const legDates = useMemo(() => days.map(([date]) => date), [days]);
  const { advice } = state;
  // The pass can lead an unfinished search and then lose it.
  const isPassFollowed = advice?.status !== 'searching' && advice?.comparison[0]?.roles.includes('national_pass');
  const summary = (
    <Column gap="lg">
      <PlanLinkCard trip={trip} state={state} />
      <VerdictTicket settings={trip} verdict={assessment.verdict} />
      <VerdictNotices notices={assessment.notices} onFix={applyFix} />
      <BuyPassLink assessment={assessment} variant={isPassFollowed ? 'primary' : 'secondary'} />
      <VerdictSums assessment={assessment} />
      <Section title={t`Day by day`}>
        {areDaysMounted && <PassWindowStrip settings={trip} legDates={legDates} />}
      </Section>
    </Column>
  );

  return (
    <FlatList
      tabIndex={0}
      data={areDaysMounted ? days : []}
      keyExtractor={([date]) => date}
      renderItem={({ item: [date, legs] }) => <DayBreakdown settings={trip} date={date} legs={legs} />}
      initialNumToRender={1}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListHeaderComponent={summary}
      contentContainerStyle={styles.content}
    />
  );
}

function TripVerdict({ trip }: { trip: Trip }) {
  const router = useRouter();
  const state = useTripAdvice(trip);
  const { assessment } = state;

  if (assessment.kind !== 'judged') {
    return (
      <Screen title={t`Verdict`}>
        <NoVerdictNotice assessment={assessment} />
        <Button
          label={t`Go to the trip`}
          onPress={() => router.dismissTo({ pathname: '/trips/[tripId]', params: { tripId: trip.id } })}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t`Verdict`} hasOwnScroll actions={<ShareTripButton trip={trip} />}>
      <VerdictDetails trip={trip} assessment={assessment} state={state} />
    </Screen>
  );
}

export function VerdictScreen({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  return trip ? <TripVerdict trip={trip} /> : <MissingTripScreen />;
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.lg, paddingBottom: space.xl },
});
