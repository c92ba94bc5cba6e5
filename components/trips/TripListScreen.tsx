import { t } from '@lingui/core/macro';
import { useRouter, useScrollToTop } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import { memo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { TodaySection } from '@/components/today/TodaySection';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useDeferredWhileCovered } from '@/hooks/useDeferredWhileCovered';
import { useLocale } from '@/hooks/useLocale';
import { useSavedData } from '@/hooks/useSavedData';
import { selectLegs } from '@/models/store/selectors';
import type { SavedData } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';

import { TripCard } from './TripCard';
import { TripMenu } from './TripMenu';
import { WelcomeCard } from './WelcomeCard';

interface TripCardsProps {
  savedData: SavedData;
  onOpenMenu: (trip: Trip) => void;
}

const TripCards = memo(function TripCards({ savedData, onOpenMenu }: TripCardsProps) {
  useLocale();
  const listRef = useRef<FlatList<Trip>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={savedData.trips}
      ListHeaderComponent={TodaySection}
      renderItem={({ item }) => <TripCard trip={item} legs={selectLegs(savedData, item.id)} onOpenMenu={onOpenMenu} />}
      // Each mounted card prices its whole trip, so few are mounted beyond the viewport.
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
});

function TripList() {
  const savedData = useDeferredWhileCovered(useSavedData((allData) => allData));
  const [menuTrip, setMenuTrip] = useState<Trip | null>(null);
  return (
    <>
      <TripCards savedData={savedData} onOpenMenu={setMenuTrip} />
      <TripMenu trip={menuTrip} onClose={() => setMenuTrip(null)} />
    </>
  );
}

export function TripListScreen() {
  const router = useRouter();
  const hasTrips = useSavedData(({ trips }) => trips.length > 0);

  const createTrip = () => router.navigate('/trips/new');
  const entryButtons = (
    <ButtonRow>
      <Button variant="secondary" label={t`Quick verdict`} icon={Zap} onPress={() => router.navigate('/quick')} />
      <Button label={t`Paste itinerary`} icon={ClipboardPaste} onPress={() => router.navigate('/paste')} />
    </ButtonRow>
  );

  if (!hasTrips) {
    return (
      <Screen title={t`Trips`} isRoot>
        <WelcomeCard>{entryButtons}</WelcomeCard>
        <EmptyState
          icon={Route}
          title={t`No trips yet`}
          message={t`Start with your itinerary above, or build a trip leg by leg.`}
        >
          <Button variant="secondary" label={t`Create trip`} icon={Plus} onPress={createTrip} />
        </EmptyState>
      </Screen>
    );
  }

  const createTripButton = <IconButton icon={Plus} label={t`Create trip`} onPress={createTrip} />;
  return (
    <Screen title={t`Trips`} isRoot hasOwnScroll actions={createTripButton} footer={entryButtons}>
      <TripList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingBottom: space.xs },
});
