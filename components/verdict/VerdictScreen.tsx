import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { CheaperPlanNotice } from '@/components/plan/CheaperPlanNotice';
import { ShareTripButton } from '@/components/plan/ShareTripButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { useTripAssessment } from '@/hooks/useTripAssessment';
import type { Judgement, Trip } from '@/models/trips/types';
import { groupBy } from '@/utils/collections';

import { BetterWindowNotice } from './BetterWindowNotice';
import { BuyPassLink } from './BuyPassLink';
import { DayBreakdown } from './DayBreakdown';
import { NoVerdictNotice } from './NoVerdictNotice';
import { PassWindowStrip } from './PassWindowStrip';
import { TripNotices } from './TripNotices';
import { VerdictSums } from './VerdictSums';
import { VerdictTicket } from './VerdictTicket';

function VerdictDetails({ trip, judgement }: { trip: Trip; judgement: Judgement }) {
  const track = useTrack();
  const areDaysMounted = useDeferredMount();
  const { outcome } = judgement.verdict;
  useEffect(() => track({ name: 'verdict_viewed', outcome }), [track, outcome]);

  const summary = (
    <Column gap="lg">
      <VerdictTicket settings={trip} judgement={judgement} />
      <BetterWindowNotice trip={trip} judgement={judgement} />
      <CheaperPlanNotice settings={trip} judgement={judgement} tripId={trip.id} />
      <TripNotices notices={judgement.notices} />
      <BuyPassLink outcome={outcome} />
      <VerdictSums settings={trip} judgement={judgement} />
      <Section title="Day by day">
        {areDaysMounted && <PassWindowStrip settings={trip} legs={judgement.legs} />}
      </Section>
    </Column>
  );

  return (
    <FlatList
      tabIndex={0}
      data={[...groupBy(judgement.legs, ({ leg }) => leg.date)]}
      keyExtractor={([date]) => date}
      renderItem={({ item: [date, legs] }) => <DayBreakdown settings={trip} date={date} legs={legs} />}
      initialNumToRender={1}
      ListHeaderComponent={summary}
      contentContainerStyle={styles.content}
    />
  );
}

function TripVerdict({ trip }: { trip: Trip }) {
  const { result } = useTripAssessment(trip);
  const router = useRouter();

  if (result.kind !== 'judged') {
    return (
      <Screen title="Verdict">
        <NoVerdictNotice result={result} />
        <Button label="Go to the trip" onPress={() => router.dismissTo(`/trips/${trip.id}`)} />
      </Screen>
    );
  }
  return (
    <Screen title="Verdict" hasOwnScroll actions={<ShareTripButton trip={trip} />}>
      <VerdictDetails trip={trip} judgement={result} />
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
