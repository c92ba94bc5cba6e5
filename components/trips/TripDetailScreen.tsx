import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SuggestionsButton } from '@/components/itinerary/SuggestionsButton';
import { ChecklistLinkRow } from '@/components/checklist/ChecklistLinkRow';
import { LegList } from '@/components/legs/LegList';
import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { ShareTripButton } from '@/components/plan/ShareTripButton';
import { TripBanner } from '@/components/plan/TripBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { formatNationalPassName } from '@/components/verdict/verdictText';
import { explainIcCard, explainSeat } from '@/components/wording/termText';
import { MAX_COLUMN_WIDTH, space } from '@/constants/theme';
import { SEATS } from '@/constants/tripOptions';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useDayFolding } from '@/hooks/useDayFolding';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import { useLegs } from '@/hooks/useLegs';
import { useLocale } from '@/hooks/useLocale';
import { useReportEdit } from '@/hooks/useReportEdit';
import { useSavedData } from '@/hooks/useSavedData';
import { useTrip } from '@/hooks/useTrip';
import { useTripActions } from '@/hooks/useTripActions';
import { useTripAdvice } from '@/hooks/useTripAdvice';
import { useItineraryGetter } from '@/hooks/useTripItinerary';
import type { Suggestion } from '@/models/itinerary/suggestions/types';
import { selectLegs, selectTrip } from '@/models/store/selectors';
import type { Trip } from '@/models/trips/records';
import { joinSentences } from '@/utils/sentences';
import { estimateWidthEm } from '@/utils/textWidth';
import { formatDateRange, getPassWindow } from '@/utils/tripDates';

import { TripPricingBoundary } from './TripPricingBoundary';

/** The width that the back button and two actions take from the navigation bar. */
const BAR_BUTTONS_WIDTH = 160;

interface TripContentProps {
  trip: Trip;
  nameHeading: ReactNode;
  onEditDays: () => void;
}

/** A phone's navigation bar truncates a title that does not fit on one line. */
function useFitsNavigationBar(title: string): boolean {
  const barWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
  const fontSize = TEXT_VARIANTS.heading.size * useFontScale();
  return estimateWidthEm(title) * fontSize <= barWidth - BAR_BUTTONS_WIDTH;
}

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

const LegListHelp = memo(function LegListHelp({ tripId }: { tripId: string }) {
  useLocale();
  const legs = useLegs(tripId);
  const chosenSeats = SEATS.filter((seat) => legs.some((leg) => leg.kind === 'route' && leg.seat === seat));
  return (
    <Column gap="sm" style={styles.inset}>
      <AppText variant="caption" isMuted>
        {t`Fares are for one adult. Tap a day for its legs. Tap a leg to see how to ride it, drag its handle to move it, or swipe left to delete it.`}
      </AppText>
      <AppText variant="caption" isMuted>
        {joinSentences(explainIcCard(), ...chosenSeats.map(explainSeat))}
      </AppText>
    </Column>
  );
});

function TripSuggestions({ trip }: { trip: Trip }) {
  const engine = useEngine();
  const getItinerary = useItineraryGetter(trip);
  const state = useTripAdvice(trip);
  const { editTrip } = useTripActions();
  const reportEdit = useReportEdit();

  function applySuggestion(suggestion: Suggestion, message: string) {
    const result = editTrip(trip.id, (saved) => engine.buildSuggestionEdit(saved, suggestion));
    reportEdit(result, message);
  }

  return <SuggestionsButton getItinerary={getItinerary} trip={trip} state={state} onApply={applySuggestion} />;
}

/** Memoised, so that folding a day does not render them again. */
const TripLinks = memo(function TripLinks({ trip }: { trip: Trip }) {
  return (
    <>
      <ListCard>
        <ChecklistLinkRow trip={trip} />
      </ListCard>
      <TripSuggestions trip={trip} />
    </>
  );
});

function TripDays({ trip, nameHeading, onEditDays }: TripContentProps) {
  const folding = useDayFolding(useLegs(trip.id));

  // The checklist and the list's gesture handlers take several frames, so the banner is drawn first.
  if (!useDeferredMount()) {
    return (
      <Column gap="sm" style={styles.inset}>
        {nameHeading}
        <TripBanner trip={trip} />
      </Column>
    );
  }

  const header = (
    <Column gap="sm" style={styles.inset}>
      {nameHeading}
      <TripBanner trip={trip} />
      <TripLinks trip={trip} />
      <Column style={styles.listTitle}>
        <Row gap="lg" isWrapping style={styles.titleRow}>
          <Heading style={styles.heading}>{t`Itinerary`}</Heading>
          <Button
            variant="link"
            label={folding.isAllUnfolded ? t`Fold all` : t`Unfold all`}
            onPress={folding.toggleAll}
          />
          <Button variant="link" icon={CalendarDays} label={t`Edit days`} onPress={onEditDays} />
        </Row>
        {folding.isAnyUnfolded && <ChipCaption trip={trip} />}
      </Column>
    </Column>
  );
  return <LegList trip={trip} folding={folding} header={header} footer={<LegListHelp tripId={trip.id} />} />;
}

function EmptyTrip({ trip, nameHeading, onEditDays }: TripContentProps) {
  return (
    <>
      {nameHeading}
      <TripBanner trip={trip} />
      <EmptyState
        icon={TrainFront}
        title={t`No legs yet`}
        message={t`Name the places you will visit and Tabifare adds the legs, or add each leg yourself.`}
      >
        <Button variant="secondary" icon={CalendarDays} label={t`Add your stops`} onPress={onEditDays} />
      </EmptyState>
    </>
  );
}

/** Subscribes to the trip, so that an edit renders neither the screen's frame nor the navigation bar again. */
function WithTrip({ tripId, render }: { tripId: string; render: (trip: Trip) => ReactNode }) {
  const trip = useTrip(tripId);
  return trip && render(trip);
}

export function TripDetailScreen({ tripId }: { tripId: string }) {
  const router = useRouter();
  const name = useSavedData((savedData) => selectTrip(savedData, tripId)?.name);
  const hasLegs = useSavedData((savedData) => selectLegs(savedData, tripId).length > 0);
  const isNameInBar = useFitsNavigationBar(name ?? '');
  if (name === undefined) return <MissingTripScreen />;

  const openTripScreen = (path: 'edit' | 'days' | 'verdict' | 'legs/new') =>
    router.navigate({ pathname: `/trips/[tripId]/${path}`, params: { tripId } });

  const headerActions = (
    <>
      <WithTrip
        tripId={tripId}
        render={(trip) => (
          <TripPricingBoundary trip={trip} fallback={null}>
            <ShareTripButton trip={trip} />
          </TripPricingBoundary>
        )}
      />
      <IconButton icon={Pencil} label={t`Edit trip`} onPress={() => openTripScreen('edit')} />
    </>
  );
  const footer = (
    <ButtonRow>
      {hasLegs && <Button variant="secondary" label={t`View verdict`} onPress={() => openTripScreen('verdict')} />}
      <Button label={t`Add leg`} icon={Plus} onPress={() => openTripScreen('legs/new')} />
    </ButtonRow>
  );
  const Content = hasLegs ? TripDays : EmptyTrip;
  const nameHeading = !isNameInBar && <Heading>{name}</Heading>;
  return (
    <Screen title={isNameInBar ? name : t`Trip`} actions={headerActions} footer={footer} hasOwnScroll={hasLegs}>
      <WithTrip
        tripId={tripId}
        render={(trip) => (
          <TripPricingBoundary trip={trip}>
            <Content trip={trip} nameHeading={nameHeading} onEditDays={() => openTripScreen('days')} />
          </TripPricingBoundary>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm },
  listTitle: { paddingBottom: space.sm },
  titleRow: { rowGap: 0 },
  heading: { flexGrow: 1 },
});
