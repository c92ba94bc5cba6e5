import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNearbyStations } from '@/hooks/useNearbyStations';
import type { Station } from '@/models/content/types';

import { formatDistance } from './formatDistance';
import { NearbyFailureNotice } from './NearbyFailureNotice';
import { StationPicker } from './StationPicker';
import { StationRow } from './StationRow';
import { StationSearch } from './StationSearch';

const TITLE = 'Nearby station';

/** `toStationId` is the destination already chosen in the card checker, which a pick returns to. */
export function NearbyScreen({ toStationId }: { toStationId?: string }) {
  const router = useRouter();
  const { state, retryLocating } = useNearbyStations();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openChecker(station: Station) {
    setIsPickerOpen(false);
    router.dismissTo({ pathname: '/checker', params: { from: station.id, to: toStationId } });
  }

  if (state.kind !== 'locating' && state.kind !== 'found' && !isPickerOpen) {
    return (
      <Screen title={TITLE} hasOwnScroll>
        <StationSearch onPick={openChecker} intro={<NearbyFailureNotice failure={state} onRetry={retryLocating} />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button variant="secondary" icon={Search} label="Search by name" onPress={() => setIsPickerOpen(true)} />}
    >
      {state.kind === 'locating' && <LoadingState message="Finding your location…" />}
      {state.kind === 'found' && (
        <Section
          title="Which station are you starting from?"
          hint="Distances are in a straight line. Some small stations are not listed."
        >
          <ListCard>
            {state.stations.map((summary) => (
              <StationRow
                key={summary.station.id}
                summary={summary}
                detail={formatDistance(summary.distanceKm)}
                onPress={() => openChecker(summary.station)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {isPickerOpen && (
        <StationPicker title="Where from?" onPick={openChecker} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
