import { useScrollToTop } from 'expo-router';
import { memo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { TodaySection } from '@/components/today/TodaySection';
import { space } from '@/constants/theme';
import { useDeferredWhileCovered } from '@/hooks/useDeferredWhileCovered';
import { useSavedData } from '@/hooks/useSavedData';
import { selectLegs } from '@/models/store/selectors';
import type { SavedData } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';

import { TripCard } from './TripCard';
import { TripMenu } from './TripMenu';

interface TripCardsProps {
  savedData: SavedData;
  onOpenMenu: (trip: Trip) => void;
}

/** Memoised, so that opening a trip's menu does not render the list again. */
const TripCards = memo(function TripCards({ savedData, onOpenMenu }: TripCardsProps) {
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

export function TripList() {
  const savedData = useDeferredWhileCovered(useSavedData((allData) => allData));
  const [menuTrip, setMenuTrip] = useState<Trip | null>(null);
  return (
    <>
      <TripCards savedData={savedData} onOpenMenu={setMenuTrip} />
      <TripMenu trip={menuTrip} onClose={() => setMenuTrip(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingBottom: space.xs },
});
