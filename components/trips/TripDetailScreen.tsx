// Imports with bindings are evaluated on first use. These are evaluated when this screen is preloaded.
import 'react-native-gesture-handler';
import 'react-native-reanimated';

import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet } from 'react-native';

import { LegList } from '@/components/legs/LegList';
import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { ShareTripButton } from '@/components/plan/ShareTripButton';
import { TripBanner } from '@/components/plan/TripBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { formatNationalPassName } from '@/components/verdict/verdictText';
import { explainIcCard, explainSeat } from '@/components/wording/termText';
import { space } from '@/constants/theme';
import { SEATS } from '@/constants/tripOptions';
import { useLegs } from '@/hooks/useLegs';
import { useTrip } from '@/hooks/useTrip';
import type { Trip } from '@/models/trips/types';
import { joinSentences } from '@/utils/sentences';
import { formatDateRange, getPassWindow } from '@/utils/tripDates';

import { TripPricingBoundary } from './TripPricingBoundary';

/** Says which pass the legs' chips are about. With a plan in use, each chip names its own. */
function ChipCaption({ trip }: { trip: Trip }) {
  if (trip.isPlanInUse) return null;
  const pass = formatNationalPassName(trip);
  const dates = formatDateRange(getPassWindow(trip));
  return (
    <AppText variant="caption" isMuted>
      {t`Until you use a plan, “pass” below means the ${pass}, ${dates}.`}
    </AppText>
  );
}

function LegListHelp({ tripId }: { tripId: string }) {
  const legs = useLegs(tripId);
  const chosenSeats = SEATS.filter((seat) => legs.some((leg) => leg.kind === 'route' && leg.seat === seat));
  return (
    <Column gap="sm" style={styles.inset}>
      <AppText variant="caption" isMuted>
        {t`Fares are for one adult. Tap a leg to see how to ride it, drag its handle to move it, or swipe left to delete it.`}
      </AppText>
      <AppText variant="caption" isMuted>
        {joinSentences(explainIcCard(), ...chosenSeats.map(explainSeat))}
      </AppText>
    </Column>
  );
}

function TripContent({ trip }: { trip: Trip }) {
  if (useLegs(trip.id).length === 0) {
    return (
      <>
        <TripBanner trip={trip} />
        <EmptyState
          icon={TrainFront}
          title={t`No legs yet`}
          message={t`Start with the ride from the airport, then add each journey in turn.`}
        />
      </>
    );
  }
  const header = (
    <Column gap="sm" style={styles.inset}>
      <TripBanner trip={trip} />
      <ChipCaption trip={trip} />
    </Column>
  );
  return <LegList trip={trip} header={header} footer={<LegListHelp tripId={trip.id} />} />;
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
      <TripPricingBoundary trip={trip} fallback={null}>
        <ShareTripButton trip={trip} />
      </TripPricingBoundary>
      <IconButton icon={Pencil} label={t`Edit trip`} onPress={() => openTripScreen('edit')} />
    </>
  );
  const footer = (
    <ButtonRow>
      {hasLegs && <Button variant="secondary" label={t`View verdict`} onPress={() => openTripScreen('verdict')} />}
      <Button label={t`Add leg`} icon={Plus} onPress={() => openTripScreen('legs/new')} />
    </ButtonRow>
  );
  return (
    <Screen title={trip.name} actions={headerActions} footer={footer} hasOwnScroll={hasLegs}>
      <TripPricingBoundary trip={trip}>
        <TripContent trip={trip} />
      </TripPricingBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
