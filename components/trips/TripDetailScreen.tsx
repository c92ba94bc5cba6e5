// Imports with bindings are evaluated on first use. These are evaluated when this screen is preloaded.
import 'react-native-gesture-handler';
import 'react-native-reanimated';

import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet } from 'react-native';

import { LegList } from '@/components/legs/LegList';
import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { ShareTripButton } from '@/components/plan/ShareTripButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { VerdictBanner } from '@/components/verdict/VerdictBanner';
import { formatPassName } from '@/components/verdict/verdictText';
import { IC_CARD_EXPLANATION, SEAT_EXPLANATIONS } from '@/constants/terms';
import { space } from '@/constants/theme';
import { SEATS } from '@/constants/tripOptions';
import { useLegs } from '@/hooks/useLegs';
import { useTrip } from '@/hooks/useTrip';
import type { Trip } from '@/models/trips/types';
import { joinSentences } from '@/utils/sentences';
import { formatDateRange, getPassWindow } from '@/utils/tripDates';

function TripOverview({ trip }: { trip: Trip }) {
  return (
    <Column gap="sm">
      <VerdictBanner trip={trip} />
      <AppText variant="caption" isMuted>
        {`${formatPassName(trip)} · ${formatDateRange(getPassWindow(trip))}`}
      </AppText>
    </Column>
  );
}

function LegListHelp({ tripId }: { tripId: string }) {
  const legs = useLegs(tripId);
  const chosenSeats = SEATS.filter((seat) => legs.some((leg) => leg.kind === 'route' && leg.seat === seat));
  return (
    <Column gap="sm" style={styles.inset}>
      <AppText variant="caption" isMuted>
        Fares are for one adult. Tap a leg to see how to ride it, drag its handle to move it, or swipe left to delete
        it.
      </AppText>
      <AppText variant="caption" isMuted>
        {joinSentences(IC_CARD_EXPLANATION, ...chosenSeats.map((seat) => SEAT_EXPLANATIONS[seat]))}
      </AppText>
    </Column>
  );
}

export function TripDetailScreen({ tripId }: { tripId: string }) {
  const router = useRouter();
  const trip = useTrip(tripId);
  const hasLegs = useLegs(tripId).length > 0;
  if (!trip) return <MissingTripScreen />;

  const openTripScreen = (path: 'edit' | 'verdict' | 'legs/new') =>
    router.navigate({ pathname: `/trips/[tripId]/${path}`, params: { tripId } });

  const headerActions = (
    <>
      <ShareTripButton trip={trip} />
      <IconButton icon={Pencil} label="Edit trip" onPress={() => openTripScreen('edit')} />
    </>
  );
  const footer = (
    <ButtonRow>
      {hasLegs && <Button variant="secondary" label="View verdict" onPress={() => openTripScreen('verdict')} />}
      <Button label="Add leg" icon={Plus} onPress={() => openTripScreen('legs/new')} />
    </ButtonRow>
  );
  return (
    <Screen title={trip.name} actions={headerActions} footer={footer} hasOwnScroll={hasLegs}>
      {hasLegs ? (
        <LegList
          trip={trip}
          header={
            <Column style={styles.inset}>
              <TripOverview trip={trip} />
            </Column>
          }
          footer={<LegListHelp tripId={tripId} />}
        />
      ) : (
        <>
          <TripOverview trip={trip} />
          <EmptyState
            icon={TrainFront}
            title="No legs yet"
            message="Start with the ride from the airport, then add each journey in turn."
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
