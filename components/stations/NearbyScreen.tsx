import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNearbyStations } from '@/hooks/useNearbyStations';
import type { PlaceChoice } from '@/models/content/search/types';

import { formatDistance, formatMaxDistance } from './formatDistance';
import { ApproximatePositionNotice, NearbyFailureNotice } from './NearbyNotices';
import { StationPicker } from './StationPicker';
import { StationRow } from './StationRow';
import { StationSearch } from './StationSearch';

function describeDistance(distanceKm: number, uncertaintyKm: number | null): string {
  if (uncertaintyKm === null) return formatDistance(distanceKm);
  const distance = formatMaxDistance(distanceKm + uncertaintyKm);
  return t`Within ${distance}`;
}

/** `toStationId` is the destination already chosen in the card checker, which a pick returns to. */
export function NearbyScreen({ toStationId }: { toStationId?: string }) {
  const router = useRouter();
  const { state, retryLocating } = useNearbyStations();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t`Nearby station`;

  function openChecker({ stationId }: PlaceChoice) {
    setIsPickerOpen(false);
    router.dismissTo({ pathname: '/checker', params: { from: stationId, to: toStationId } });
  }

  if (state.kind !== 'locating' && state.kind !== 'found' && !isPickerOpen) {
    return (
      <Screen title={title} hasOwnScroll>
        <StationSearch onChoose={openChecker} intro={<NearbyFailureNotice failure={state} onRetry={retryLocating} />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <Button variant="secondary" icon={Search} label={t`Search by name`} onPress={() => setIsPickerOpen(true)} />
      }
    >
      {state.kind === 'locating' && <LoadingState message={t`Finding your location…`} />}
      {state.kind === 'found' && (
        <Section
          title={t`Which station are you starting from?`}
          hint={t`Distances are in a straight line. Some small stations are not listed.`}
        >
          {state.uncertaintyKm !== null && <ApproximatePositionNotice uncertaintyKm={state.uncertaintyKm} />}
          <ListCard>
            {state.stations.map((summary) => (
              <StationRow
                key={summary.station.id}
                summary={summary}
                detail={describeDistance(summary.distanceKm, state.uncertaintyKm)}
                onPress={() => openChecker({ stationId: summary.station.id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {isPickerOpen && (
        <StationPicker title={t`Where from?`} onChoose={openChecker} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
